import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import type { StoragePorts } from '@/model/ports/storage';

import { nodeCrypto } from './crypto.node';
import { openNodeDatabase } from './database.node';
import { nodeEncoding } from './encoding.node';
import { nodeFiles } from './files.node';

/** Keeps a vault in `folder`, as `database/vault.db` and `files/`. */
export function nodeStorage(folder: string): StoragePorts {
  const databaseFolder = join(folder, 'database');
  const filesFolder = join(folder, 'files');

  return {
    openDatabase: () => openNodeDatabase(join(databaseFolder, 'vault.db')),
    async eraseStorage() {
      await rm(databaseFolder, { recursive: true, force: true });
      await rm(filesFolder, { recursive: true, force: true });
    },
    files: nodeFiles(filesFolder),
    crypto: nodeCrypto,
    encoding: nodeEncoding,
  };
}
