import { MEGABYTE } from '@/model/bytes';
import type { Database, StoragePorts } from '@/model/ports/storage';

import { expectFailure, expectSame, type Contract } from './contract';

// These erase the storage that they are given, and each expects to find it empty.

async function withTable(
  storage: StoragePorts,
  work: (database: Database) => Promise<void>,
): Promise<void> {
  const database = await storage.openDatabase();
  try {
    await database.exec('CREATE TABLE IF NOT EXISTS things (id TEXT PRIMARY KEY, size, note)');
    await work(database);
  } finally {
    await database.close();
  }
}

function expectRows(storage: StoragePorts, rows: object[]): Promise<void> {
  return withTable(storage, async (database) =>
    expectSame(await database.all('SELECT * FROM things WHERE id > ? ORDER BY id', ['']), rows),
  );
}

const INSERT = 'INSERT INTO things VALUES (?, ?, ?)';

export const databaseContract: Contract<StoragePorts> = {
  async 'rows come back unchanged after reopening'(storage) {
    const rows = [
      { id: 'a', size: 1_799_312_400_000, note: `it's "Ид" 🛂` },
      { id: 'b', size: -0.5, note: null },
    ];
    await withTable(storage, async (database) => {
      for (const row of rows) await database.run(INSERT, Object.values(row));
    });
    await expectRows(storage, rows);
  },
  async 'a transaction that fails leaves nothing, and the next one works'(storage) {
    await withTable(storage, async (database) => {
      await database.exec('BEGIN');
      await database.run(INSERT, ['a', 1, null]);
      await expectFailure(database.run(INSERT, ['a', 2, null]));
      await database.exec('ROLLBACK; BEGIN');
      await database.run(INSERT, ['b', 3, null]);
      await database.exec('COMMIT');
    });
    await expectRows(storage, [{ id: 'b', size: 3, note: null }]);
  },
  async 'erasing removes every row and file'(storage) {
    await withTable(storage, (database) => database.run(INSERT, ['a', 1, null]));
    await storage.files.write('page', Uint8Array.of(1));
    await storage.eraseStorage();
    await expectRows(storage, []);
    expectSame(await storage.files.list(), []);
  },
};

export const filesContract: Contract<StoragePorts> = {
  async 'a large file comes back byte for byte'({ files, crypto }) {
    const page = new Uint8Array(5 * MEGABYTE).fill(7, MEGABYTE).subarray(5);
    await files.write('page', page);
    const read = await files.read('page');
    expectSame(read && (await crypto.sha256(read)), await crypto.sha256(page));
  },
  async 'a shorter file replaces a longer one whole'({ files }) {
    await files.write('page.thumbnail', Uint8Array.of(1, 2, 3));
    await files.write('page.thumbnail', Uint8Array.of(4));
    expectSame(await files.read('page.thumbnail'), Uint8Array.of(4));
    expectSame(await files.list(), ['page.thumbnail']);
  },
  async 'a removed file is missing, and can be removed again'({ files }) {
    await files.write('page', Uint8Array.of(1));
    await files.remove('page');
    await files.remove('page');
    expectSame(await files.read('page'), undefined);
  },
  async 'free space is known'({ files }) {
    expectSame((await files.freeBytes()) > 0, true);
  },
};
