import { deleteDatabaseAsync } from 'expo-sqlite';

import type { StoragePorts } from '@/model/ports/storage';

import { deviceCrypto } from './crypto';
import { encoding } from './encoding';
import { openExpoDatabase } from './expoDatabase';
import { claimVault, takeOver } from './singleTab';
import { createWorkerFiles } from './workerFiles';

/** Keeps a vault under `name` in the origin's private file system. */
export function storageNamed(name: string): StoragePorts {
  const databaseName = `${name}.db`;
  const files = createWorkerFiles(name);

  return {
    async openDatabase() {
      await claimVault();
      return openExpoDatabase(databaseName);
    },
    async eraseStorage() {
      await claimVault();
      await deleteDatabaseAsync(databaseName);
      await files.removeDirectory();
    },
    takeOver,
    files,
    crypto: deviceCrypto,
    encoding,
  };
}
