import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { nodeStorage } from '@/device/storage/node';
import { cryptoContract } from '@/vault/selfCheck/cryptoContracts';
import { databaseContract, filesContract } from '@/vault/selfCheck/storageContracts';

const folder = mkdtempSync(join(tmpdir(), 'vault-storage-'));
const storage = nodeStorage(folder);

beforeEach(() => storage.eraseStorage());
afterAll(() => rmSync(folder, { recursive: true }));

test.each(Object.entries({ ...cryptoContract, ...databaseContract, ...filesContract }))(
  '%s',
  (_promise, check) => check(storage),
);

test('a database that can grow no more says that the disk is full', async () => {
  const database = await storage.openDatabase();
  await database.exec('CREATE TABLE things (note); PRAGMA max_page_count = 3');
  const write = database.run('INSERT INTO things VALUES (?)', ['x'.repeat(100_000)]);
  await expect(write).rejects.toMatchObject({ code: 'disk-full' });
  await database.close();
});
