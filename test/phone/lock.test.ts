import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { device } from '@/device';

import { system } from './standIns/expo-notifications';
import { switcher } from './standIns/expo-screen-capture';
import { keychain, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from './standIns/expo-secure-store';
import { disk } from './support/disk';
import { become, launchApp, mountApp, press, SHARE_LINK, shareIn } from './support/launchApp';
import { plainCopy } from './support/plainCopy';
import { sensor } from './support/sensor';
import { sharedIn } from './support/sharedIn';

// The tests follow one phone through its day, so each starts where the last one ended.

const PDF = new TextEncoder().encode('%PDF-1.4\n%Zqpagemarker\nstartxref\n0\n%%EOF\n');
const TITLE = 'Zqtitlemarker';
const onAndroid = Platform.OS === 'android';

let hoursSlept = 0;
jest.spyOn(device.clock, 'now').mockImplementation(() => new Date(Date.now() + hoursSlept * 36e5));

/** No timer runs meanwhile. */
async function putPhoneAway() {
  await become('background');
  hoursSlept += 1;
}

async function enterPin() {
  for (const key of ['4', '8', '2', '1', 'Confirm PIN']) await press(key);
}

async function unlockByPin() {
  await screen.findByRole('heading', { name: 'Unlock' });
  expect(JSON.stringify(screen.toJSON())).not.toContain(TITLE);
  await enterPin();
}

const everythingOnDisk = () =>
  disk
    .filesIn(disk.root)
    .map((path) => readFileSync(path, 'latin1'))
    .join();

test('the keys stay on this phone, and the switcher sees nothing', async () => {
  sensor.enrolment = 1;
  await launchApp();
  await press('Settings', 'tab');
  await press(/Set a PIN/);
  await enterPin();
  await enterPin();
  await press('Use fingerprint');
  await screen.findByRole('button', { name: /Auto-lock/ });
  expect(sensor.prompts).toHaveLength(1);
  expect([...keychain.values()].map((item) => item.accessible)).toEqual(
    Array(2).fill(WHEN_UNLOCKED_THIS_DEVICE_ONLY),
  );

  await become('inactive');
  expect(screen.getByText('Document Expiry Vault')).toBeOnTheScreen();
  expect(switcher.blanked).toBe(true);
});

test('Unlock prompts once, and leads back to the form', async () => {
  mountApp();
  await press('Add document');
  fireEvent.changeText(await screen.findByLabelText('Title'), TITLE);
  await putPhoneAway();
  await become('active');
  expect((await screen.findByLabelText('Title')).props.value).toBe(TITLE);
  expect(sensor.prompts.slice(1)).toEqual(['Unlock your vault']);

  await press('Identity', 'radio');
  fireEvent.changeText(screen.getByLabelText('Expiry date'), '2099-05-14');
  // Android reports its permission dialog as time in the background.
  system.duringPrompt = async () => {
    await become(onAndroid ? 'background' : 'inactive');
    hoursSlept += 2 / 60;
    await become('active');
  };
  await press('Save');
  await waitFor(() => expect(system.pending).not.toEqual([]));
  expect(JSON.stringify(system.pending)).not.toContain(TITLE);
  await screen.findByRole('button', { name: 'Edit' });
  expect(sensor.prompts).toHaveLength(2);
});

test('a new finger falls back to the PIN, plain copies go, and a tapped reminder waits', async () => {
  mountApp();
  await screen.findByText(TITLE);
  const copies = [
    ...['Camera/a.jpg', 'DocumentPicker/a.pdf', 'ImageManipulator/a.jpg', 'plain/1/a.pdf'],
    'rn_image_picker_lib_temp_a.jpg',
  ].map((name) => fileURLToPath(plainCopy(PDF, disk.cache, name)));
  sensor.enrolment = 2;
  await putPhoneAway();
  await become('active');
  await screen.findByText(/biometrics on this device have changed/);
  await waitFor(() => expect(copies.filter(existsSync)).toEqual([]));

  await act(async () => system.tap(system.pending.find(({ content }) => content.data.documentId)));
  await unlockByPin();
  await screen.findByRole('button', { name: 'Edit' });
});

test('screens that Android makes anew in a living process are locked and blanked', async () => {
  mountApp();
  await screen.findByText(TITLE);
  await putPhoneAway();
  screen.unmount();
  if (onAndroid) switcher.blanked = false;

  mountApp();
  await unlockByPin();
  await screen.findByText(TITLE);
  expect(switcher.blanked).toBe(true);
});

test.each(['is locked', 'locks on return', 'is closed'])(
  'a file shared into an app that %s waits for Unlock',
  async (state) => {
    const file = { name: `Policy that ${state}.pdf`, bytes: PDF };
    mountApp();
    await screen.findByText(TITLE);
    if (state !== 'locks on return') await press('Lock now');
    await putPhoneAway();
    if (state === 'is closed') {
      screen.unmount();
      sharedIn.payloads = [file];
      mountApp(SHARE_LINK);
    } else {
      await shareIn(file);
    }

    await unlockByPin();
    await screen.findByDisplayValue(`Policy that ${state}`);
    await waitFor(() => expect(everythingOnDisk()).not.toMatch(/Zq\w+marker/));
  },
);
