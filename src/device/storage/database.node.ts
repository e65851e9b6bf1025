import { mkdir, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import sqlite from 'node-sqlite3-wasm';

import type { Database, SqlValue } from '@/model/ports/storage';

import { reportingDiskFull } from './diskFull';

export async function openNodeDatabase(path: string): Promise<Database> {
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  // The library locks by making this folder, which a stop in mid-write would leave there for good.
  await rm(`${path}.lock`, { recursive: true, force: true });
  const connection = new sqlite.Database(path);
  // Otherwise it makes and removes that folder for each query, and waits behind all other writes.
  connection.exec('PRAGMA locking_mode = EXCLUSIVE');

  return {
    exec: (script) => reportingDiskFull(() => connection.exec(script)),
    async run(sql, params) {
      await reportingDiskFull(() => connection.run(sql, params));
    },
    all: async <Row>(sql: string, params?: SqlValue[]) => connection.all(sql, params) as Row[],
    close: async () => connection.close(),
  };
}
