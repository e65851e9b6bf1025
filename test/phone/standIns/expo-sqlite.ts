import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { Database } from 'node-sqlite3-wasm';

import { disk } from '../support/disk';

type Values = (string | number | null)[];

function needRoom(sql: string) {
  if (disk.freeBytes === 0 && /\b(INSERT|UPDATE|CREATE)\b/i.test(sql)) {
    throw new Error('Error code 13: database or disk is full');
  }
}

export async function openDatabaseAsync(name: string, _options: object, folder: string) {
  // A phone's path starts with a slash, which Windows does not take before a drive's letter.
  const path = folder.replace(/^\/(?=\w:)/, '');
  mkdirSync(path, { recursive: true });
  const connection = new Database(join(path, name));

  return {
    async execAsync(script: string) {
      needRoom(script);
      connection.exec(script);
    },
    async prepareAsync(sql: string) {
      let failed = false;
      return {
        async executeAsync(values: Values) {
          failed = true;
          needRoom(sql);
          connection.run(sql, values);
          failed = false;
        },
        async finalizeAsync() {
          if (failed) throw new Error('Error finalizing statement');
        },
      };
    },
    getAllAsync: async (sql: string, values: Values) => connection.all(sql, values),
    closeAsync: async () => connection.close(),
  };
}
