import { deleteDatabaseAsync } from 'expo-sqlite';

import type { StoragePorts } from '@/model/ports/storage';

import { browserFiles, removeBrowserFolder } from './browserFiles';
import { deviceCrypto } from './crypto';
import { encoding } from './encoding';
import { openExpoDatabase } from './expoDatabase';
import { listFilesInWorker } from './listFilesInWorker';
import { claimVault, takeOver } from './singleTab';

/** Keeps a vault under `name` in the origin's private file system. */
export function storageNamed(name: string): StoragePorts {
  const databaseName = `${name}.db`;

  return {
    async openDatabase() {
      await claimVault();
      return openExpoDatabase(databaseName);
    },
    async eraseStorage() {
      await claimVault();
      await deleteDatabaseAsync(databaseName);
      await removeBrowserFolder(name);
    },
    takeOver,
    files: { ...browserFiles(name), list: () => listFilesInWorker(name) },
    crypto: deviceCrypto,
    encoding,
  };
}
