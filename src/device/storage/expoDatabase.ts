import { openDatabaseAsync } from 'expo-sqlite';

import type { Database } from '@/model/ports/storage';

import { reportingDiskFull } from './diskFull';

/** expo-sqlite, on a phone and in a browser. Only its async calls work in both. */
export async function openExpoDatabase(name: string, folder?: string): Promise<Database> {
  const connection = await openDatabaseAsync(name, { useNewConnection: true }, folder);

  return {
    exec: (script) => reportingDiskFull(() => connection.execAsync(script)),
    async run(sql, params = []) {
      const statement = await connection.prepareAsync(sql);
      try {
        await reportingDiskFull(() => statement.executeAsync(params));
      } finally {
        // Not `runAsync`: finalizing a failed statement fails too, and would hide the cause.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
    all: (sql, params = []) => connection.getAllAsync(sql, params),
    close: () => connection.closeAsync(),
  };
}
