import { readFileSync } from 'node:fs';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import { device } from '@/device';

import { pickDay } from './standIns/@react-native-community/datetimepicker';
import { lens } from './standIns/expo-camera';
import { chooseFiles } from './standIns/expo-document-picker';
import { choosePhotos } from './standIns/react-native-image-picker';
import { disk } from './support/disk';
import { become, launchApp, press, shareIn } from './support/launchApp';
import { sharedIn } from './support/sharedIn';

const MARKER = 'plain to see';
const file = (name, text) => ({ name, bytes: new Uint8Array(Buffer.from(text, 'latin1')) });
const photo = (name) => file(name, `\xff\xd8\xff\xda ${MARKER} ${name} \xff\xd9`);
const pdf = (name) => file(name, `%PDF-1.7 ${MARKER} %%EOF`);

const plainCopies = () =>
  disk.filesIn(disk.root).filter((path) => readFileSync(path).includes(MARKER));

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

  // As Android's Back and iOS's swipe do.
  act(() => router.back());
  await press('Discard');
  await screen.findByRole('button', { name: 'Add document' });

  await become('background');
  await shareIn(pdf('Boiler warranty.pdf'));
  await screen.findByDisplayValue('Boiler warranty');
  await waitFor(() => expect(plainCopies()).toEqual([]));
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
