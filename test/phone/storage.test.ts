import { readdirSync } from 'node:fs';
import { join, sep } from 'node:path';
import { Platform } from 'react-native';

import { storagePorts as storage } from '@/device/storage';
import { cryptoContract } from '@/vault/selfCheck/cryptoContracts';
import { databaseContract, filesContract } from '@/vault/selfCheck/storageContracts';

import { disk } from './support/disk';

beforeEach(async () => {
  await storage.eraseStorage();
  disk.wipe();
});

test.each(Object.entries({ ...cryptoContract, ...databaseContract, ...filesContract }))(
  '%s',
  (_promise, check) => check(storage),
);

test.each([0, 10])('with %i bytes free, a larger file is refused', async (freeBytes) => {
  disk.freeBytes = freeBytes;
  const write = storage.files.write('page', new Uint8Array(100));
  await expect(write).rejects.toMatchObject({ code: 'disk-full' });
});

test('on a full disk, a row is refused', async () => {
  const database = await storage.openDatabase();
  await database.exec('CREATE TABLE things (note)');
  disk.freeBytes = 0;
  const write = database.run('INSERT INTO things VALUES (?)', ['x']);
  await expect(write).rejects.toMatchObject({ code: 'disk-full' });
  await database.close();
});

test("the vault is one folder, which is kept out of iOS's backups", async () => {
  await (await storage.openDatabase()).close();
  await storage.files.write('page', Uint8Array.of(1));
  expect(readdirSync(disk.documents)).toEqual(['vault']);
  expect(disk.excludedFromBackup).toEqual(
    Platform.OS === 'ios' ? [join(disk.documents, 'vault', sep)] : [],
  );
});
