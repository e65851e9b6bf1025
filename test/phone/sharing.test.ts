import { existsSync } from 'node:fs';

import { removePlainCopies } from '@/device/lock/plainCopies';
import { sharingPorts } from '@/device/sharing';
import { VaultError } from '@/model/errors';

import { setStringAsync } from './standIns/expo-clipboard';
import { disk } from './support/disk';
import { shareSheet } from './support/shareSheet';

const { share, copyText } = sharingPorts;

const outgoing = (name: string, ...bytes: number[]) => ({
  name,
  mime: 'image/jpeg',
  read: async () => new Uint8Array(bytes),
});

const filesInCache = () => disk.filesIn(disk.cache);

jest.useFakeTimers();

beforeEach(() => {
  disk.wipe();
  Object.assign(shareSheet, { offers: [], answer: 'send' });
});

test('one file leaves under its own name, whatever signs that holds', async () => {
  const name = 'Паспорт [old] #1 100% ^.jpg';
  expect(await share([outgoing(name, 1, 2, 3)])).toBe('offered');
  expect(shareSheet.offers).toMatchObject([
    {
      library: 'expo-sharing',
      mimeType: 'image/jpeg',
      files: [{ name, bytes: Uint8Array.of(1, 2, 3) }],
    },
  ]);
});

test('several files leave in one sheet, and cancelling it is no failure', async () => {
  shareSheet.answer = 'cancel';
  await share([outgoing('Card 1.jpg', 1), outgoing('Card 2.jpg', 2)]);
  expect(shareSheet.offers).toMatchObject([
    {
      library: 'react-native-share',
      files: [
        { name: 'Card 1.jpg', bytes: Uint8Array.of(1) },
        { name: 'Card 2.jpg', bytes: Uint8Array.of(2) },
      ],
    },
  ]);
});

test('copies stay for the other app to read, until the sweep', async () => {
  await share([outgoing('Passport.jpg', 1)]);
  await share([outgoing('Passport.jpg', 2)]);
  const paths = new Set(shareSheet.offers.map(({ files }) => files[0]!.path));
  expect([...paths].map(existsSync)).toEqual([true, true]);

  await removePlainCopies();
  expect(filesInCache()).toEqual([]);
});

test('without a sweep they go after ten minutes', async () => {
  await share([outgoing('Passport.jpg', 1)]);
  jest.advanceTimersByTime(9 * 60_000);
  expect(filesInCache()).toHaveLength(1);
  jest.advanceTimersByTime(60_000);
  expect(filesInCache()).toEqual([]);
});

test.each([
  ['page-damaged', { read: () => Promise.reject(new VaultError('page-damaged')) }, () => {}],
  ['disk-full', {}, () => (disk.freeBytes = 1)],
  ['share-failed', {}, () => (shareSheet.answer = 'fail')],
])('after %s nothing has left and no copy stays', async (code, fault, arrange) => {
  arrange();
  const files = [outgoing('Card 1.jpg', 1), { ...outgoing('Card 2.jpg', 2, 2), ...fault }];
  await expect(share(files)).rejects.toMatchObject({ code });
  expect(shareSheet.offers).toEqual([]);
  expect(filesInCache()).toEqual([]);
});

test('a clipboard that refuses is not taken for one that copied', async () => {
  await copyText('HM-4471');
  expect(setStringAsync).toHaveBeenCalledWith('HM-4471');
  setStringAsync.mockResolvedValueOnce(false);
  await expect(copyText('HM-4471')).rejects.toMatchObject({ code: 'copy-failed' });
});
