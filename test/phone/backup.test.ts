import { randomBytes } from 'node:crypto';
import { mkdirSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { Platform } from 'react-native';

import { device } from '@/device';
import { openBackup } from '@/formats/backup/openBackup';
import { vaultWords } from '@/language/vaultWords';
import { backUpIfDue, turnOnAutomaticBackups } from '@/vault/backup/automatic';
import { createBackup } from '@/vault/backup/createBackup';
import { createVault } from '@/vault/createVault';
import { importCollection } from '@/vault/import/importCollection';

import { outsideBackup, PASSWORD, readFromOutside } from '../support/outsideBackup';
import { chooseFiles } from './standIns/expo-document-picker';
import { Directory } from './standIns/expo-file-system';
import { disk } from './support/disk';
import { shareSheet } from './support/shareSheet';

const pages = [randomBytes(1_300_000), randomBytes(90)];
const vault = createVault(device, vaultWords);
const open = () => vault.state.getState().open;
const cached = () => [disk.cache, disk.temporary].flatMap(disk.filesIn);
const holdsThePages = (path) =>
  Buffer.concat(readFromOutside(path).pagesOf('Passport')).equals(Buffer.concat(pages));

async function pickAndImport(bytes) {
  chooseFiles.mockResolvedValueOnce([{ name: 'My vault [1].vaultbackup', bytes }]);
  const before = cached().length;
  const file = await device.pickLargeFile();
  expect(cached()).toHaveLength(before + 1);
  // As at a lock between picking the file and typing its password.
  await device.removePlainCopies();
  await device.sweepTransfers();
  await importCollection(open(), await openBackup(device, file, PASSWORD), 'replace');
  await file.close();
}

async function shareBackup() {
  const { file } = await createBackup(open(), device, { password: PASSWORD });
  await file.offer();
  return shareSheet.offers.at(-1).files[0];
}

beforeEach(async () => {
  await vault.deleteAllData();
  await pickAndImport(outsideBackup([{ expiryDate: '2091-03-01', pages }], { deflate: true }));
});

afterEach(() => vault.stop());

test('a backup goes out through the share sheet and comes back through the picker', async () => {
  expect(cached()).toEqual([]);
  const shared = await shareBackup();
  expect(shared.name).toMatch(/^vault-[\d-]+\.vaultbackup$/);

  await vault.deleteAllData();
  expect([open().snapshot.getState().documents, cached()]).toEqual([[], []]);
  await pickAndImport(shared.bytes);

  expect(holdsThePages((await shareBackup()).path)).toBe(true);
  expect(
    await open().store.query("SELECT 1 FROM reminders WHERE state = 'scheduled'"),
  ).toHaveLength(3);
  expect(await device.pickLargeFile()).toBeUndefined();
});

test('a disk that fills up during a backup says so, and no file stays', async () => {
  const { freeBytes } = disk;
  const onProgress = () => void (disk.freeBytes = 0);
  await expect(createBackup(open(), device, { password: PASSWORD, onProgress })).rejects.toThrow(
    'disk-full',
  );
  disk.freeBytes = freeBytes;
  expect(cached()).toEqual([]);
});

test('automatic backups go to a chosen folder on Android, and are not offered on iOS', async () => {
  if (Platform.OS === 'ios') return expect(device.folders).toBeUndefined();
  const folder = join(disk.root, 'Backups');
  expect(await device.folders.choose()).toBeUndefined();
  Directory.pickDirectoryAsync.mockResolvedValueOnce(new Directory(pathToFileURL(folder).href));
  await turnOnAutomaticBackups(open(), await device.folders.choose(), PASSWORD);
  await expect(backUpIfDue(open(), device.folders)).rejects.toThrow('folder-unavailable');

  mkdirSync(folder);
  await backUpIfDue(open(), device.folders);

  expect(readdirSync(folder).map((name) => holdsThePages(join(folder, name)))).toEqual([true]);
  expect(cached()).toEqual([]);
});
