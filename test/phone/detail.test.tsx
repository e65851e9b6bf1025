import { existsSync, readFileSync } from 'node:fs';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Linking } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { device as phone, views } from '@/device';
import { vaultWords } from '@/language/vaultWords';
import { addDays, localDate } from '@/model/calendar';
import { DocumentDetail } from '@/screens/detail/DocumentDetail';
import { AppContext, OpenVaultContext } from '@/screens/shared/vaultContext';
import { ViewsContext } from '@/screens/shared/viewsContext';
import { Room } from '@/screens/viewer/Room';
import { OverlayHost } from '@/ui';
import { createVault } from '@/vault/createVault';
import { writePageFile } from '@/vault/pageFiles';
import { saveDocument } from '@/vault/saveDocument';

import { system } from './standIns/expo-notifications';
import { pdfs } from './standIns/react-native-pdf';
import { disk } from './support/disk';

jest.mock('expo-router', () => ({
  useLocalSearchParams: () => ({ id: 'document' }),
  useIsFocused: () => true,
}));

const never = () => new Promise(() => {});
const deadEngine = { sheetSizes: never, render: never, thumbnail: never, forget: async () => {} };
const device = { ...phone, engine: deadEngine };
const insets = { top: 0, right: 0, bottom: 0, left: 0 };
const patience = { timeout: 60_000 };
let vault;

beforeEach(async () => {
  system.reset();
  Object.assign(pdfs, { sheets: 3, password: undefined });
  vault = createVault(device, vaultWords);
  await vault.start();
});

afterEach(async () => {
  if (!screen.isDetached) screen.unmount();
  await vault.deleteAllData();
  await vault.stop();
});

async function save(contents: string[], fields = {}) {
  const { open } = vault.state.getState();
  const pages = [];
  for (const content of contents) {
    const [kind, mime] = content.startsWith('%PDF')
      ? ['pdf', 'application/pdf']
      : ['image', 'image/jpeg'];
    const filePath = await writePageFile(open, new Uint8Array(Buffer.from(content)));
    pages.push({
      id: filePath,
      filePath,
      kind,
      mime,
      sizeBytes: content.length,
      crc32: 0,
      sha256: '',
    });
  }
  const categoryId = open.snapshot.getState().categories[0].id;
  await saveDocument(open, {
    id: 'document',
    pages,
    fields: { title: 'Lease', categoryId, reminderOffsets: [30, 7, 1], ...fields },
  });
  await vault.reminders.askPermission();
  await vault.reminders.settled();
  return pages;
}

async function showDetail() {
  render(
    <AppContext value={{ device, vault }}>
      <OpenVaultContext value={vault.state.getState().open}>
        <ViewsContext value={views}>
          <SafeAreaInsetsContext value={insets}>
            <OverlayHost>
              <DocumentDetail />
            </OverlayHost>
          </SafeAreaInsetsContext>
        </ViewsContext>
      </OpenVaultContext>
    </AppContext>,
  );
  await layOut();
}

async function layOut() {
  const layout = { width: 358, height: 148 };
  await act(async () => {
    for (const room of screen.UNSAFE_queryAllByType(Room)) {
      room.children[0].props.onLayout({ nativeEvent: { layout } });
    }
  });
}

async function press(name: string, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }, patience));
  await layOut();
}

const findText = (text: string | RegExp) => screen.findByText(text, {}, patience);
const pdfOnShow = (content: string) =>
  waitFor(() => {
    expect([...pdfs.views].map(({ path }) => readFileSync(path, 'utf8'))).toEqual([content]);
    return [...pdfs.views][0];
  }, patience);

describe('with the page engine dead', () => {
  test('a photo is shown from memory, and never cached on disk', async () => {
    await save(['a photo']);
    await showDetail();

    const image = await waitFor(() => screen.UNSAFE_getByType(Image), patience);
    expect(image.props).toMatchObject({
      source: `data:image/jpeg;base64,${btoa('a photo')}`,
      cachePolicy: 'none',
    });
  });

  test('two PDFs leaf as one, and each plain copy goes with its view', async () => {
    await save(['%PDF-first', '%PDF-second']);
    await showDetail();
    const small = await pdfOnShow('%PDF-first');
    expect(small.path.startsWith(disk.cache)).toBe(true);

    await press('Full screen');
    const first = await pdfOnShow('%PDF-first');
    await press('Next page');
    expect(first.page).toBe(2);
    act(() => first.setPage(3));
    await findText('3 of 4+');
    expect(first.loads).toBe(1);

    await press('Next page');
    const second = await pdfOnShow('%PDF-second');
    await findText('4 of 6');

    screen.unmount();
    expect([small, first, second].filter(({ path }) => existsSync(path))).toEqual([]);
  });

  test('a password is asked for, and remembered only once it has opened the PDF', async () => {
    pdfs.password = 'pässwört';
    await save(['%PDF-locked']);
    await showDetail();
    const remembered = () =>
      vault.state.getState().open.snapshot.getState().byId.get('document').pages[0].password;

    await press('Remember it in the vault', 'switch');
    fireEvent.changeText(screen.getByLabelText('Password'), 'wrong');
    await press('Open');
    await findText(/That password doesn't open it/);
    expect(remembered()).toBeUndefined();

    fireEvent.changeText(screen.getByLabelText('Password'), 'pässwört');
    await press('Open');
    await findText('1 of 3');
    await waitFor(() => expect(remembered()).toBe('pässwört'), patience);
  });

  test.each(['%PDF-lost', 'a lost photo'])('%s is reported as damaged', async (content) => {
    const [page] = await save([content]);
    await device.files.remove(page.filePath);
    await showDetail();
    expect(await findText(/This page is damaged/)).toBeOnTheScreen();
  });
});

describe('reminders', () => {
  const expiryDate = addDays(localDate(new Date()), 60);

  test("once refused, they lead to the system's settings", async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    system.answer = 'denied';
    await save([], { expiryDate });
    await vault.reminders.askPermission();
    await showDetail();

    await findText('Reminders off — enable notifications');
    await press('Open settings', 'link');
    expect(openSettings).toHaveBeenCalled();
    expect(screen.queryByText(/Next on/)).toBeNull();
  });

  test('those that the system has no room for are not shown as set', async () => {
    const capacity = jest.replaceProperty(device.notifications.queue, 'capacity', 2);
    await save([], { expiryDate });
    await showDetail();

    await findText(/Your phone holds only the soonest/);
    expect(screen.getAllByText('Not set yet')).toHaveLength(2);
    expect(screen.queryByText('Only while open')).toBeNull();
    capacity.restore();
  });
});
