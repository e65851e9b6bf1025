import { readFileSync } from 'node:fs';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';

import { device } from '@/device';
import { vaultWords } from '@/language/vaultWords';
import { createVault } from '@/vault/createVault';

import { pickDay } from './standIns/@react-native-community/datetimepicker';
import { lens } from './standIns/expo-camera';
import { chooseFiles } from './standIns/expo-document-picker';
import { choosePhotos } from './standIns/react-native-image-picker';
import { disk } from './support/disk';
import { become, launchApp, mountApp, press, shareIn } from './support/launchApp';
import { plainCopy } from './support/plainCopy';
import { sharedIn } from './support/sharedIn';

const MARKER = 'plain to see';
const file = (name, text) => ({ name, bytes: new Uint8Array(Buffer.from(text, 'latin1')) });
const photo = (name) => file(name, `\xff\xd8\xff\xda ${MARKER} ${name} \xff\xd9`);
const pdf = (name) => file(name, `%PDF-1.7 ${MARKER} %%EOF`);

const plainCopies = () =>
  disk.filesIn(disk.root).filter((path) => readFileSync(path).includes(MARKER));

/** Android's Back, or iOS's swipe. */
function goBack() {
  act(() => (Platform.OS === 'ios' ? router.back() : DeviceEventEmitter.emit('hardwareBackPress')));
}

test('pages come in from every source, and no plain copy stays behind', async () => {
  await launchApp();
  await press('Add document');

  lens.allowed = false;
  await press('Camera');
  await screen.findByRole('button', { name: 'Camera', disabled: true });
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  Object.assign(lens, { allowed: true, sees: photo('front').bytes });
  await press('Camera');
  await press('Take photo');
  choosePhotos.mockResolvedValueOnce([photo('back.jpg'), photo('visa.jpg')]);
  await press('Photos');
  await screen.findByText('Page 1 of 3');
  chooseFiles.mockResolvedValueOnce([pdf('policy.pdf')]);
  await press('PDF');
  await screen.findByText(/can't be mixed/);

  await press('Pick from a calendar');
  act(() => pickDay(2036, 2, 29));
  await screen.findByDisplayValue(/(29 Feb|Feb 29,) 2036/);

  goBack();
  await screen.findByRole('button', { name: 'Discard' });
  if (Platform.OS === 'android') {
    goBack();
    expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
    goBack();
  }
  await press('Discard');
  await screen.findByRole('button', { name: 'Add document' });

  await become('background');
  await shareIn(pdf('Boiler warranty.pdf'));
  await screen.findByDisplayValue('Boiler warranty');
  await waitFor(() => expect(plainCopies()).toEqual([]));
});

test('a process that is killed behind a picker loses no typing, and leaves no plain copy', async () => {
  mountApp();
  await press('Add document');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Passport');
  choosePhotos.mockReturnValueOnce(new Promise(() => {}));
  await press('Photos');
  plainCopy(photo('front').bytes, disk.cache, 'rn_image_picker_lib_temp_1.jpg');

  const restarted = createVault(device, vaultWords);
  await restarted.start();
  const { drafts } = restarted.state.getState().open.snapshot.getState();
  await restarted.stop();
  expect(drafts.add.values.title).toBe('Passport');
  expect(plainCopies()).toEqual([]);
});

test('a link that is shared in is never fetched', async () => {
  sharedIn.payloads = ['https://example.com/policy.pdf'];
  expect(await device.takeSharedFiles!()).toEqual([]);
  expect(sharedIn).toEqual({ payloads: [], fetched: [] });
});

test('a cancelled picker gives nothing, and a refused one says so', async () => {
  expect([await device.pickPhotos(20), await device.pickFiles(['application/pdf'])]).toEqual([
    [],
    [],
  ]);
  choosePhotos.mockResolvedValueOnce('permission');
  await expect(device.pickPhotos(20)).rejects.toThrow('photos-denied');
});
