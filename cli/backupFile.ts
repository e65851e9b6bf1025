import { statfs } from 'node:fs/promises';
import { nodeCrypto } from '@/device/storage/crypto.node';
import { nodeEncoding } from '@/device/storage/encoding.node';
import { openNodeFile } from '@/device/transfer/largeFiles.node';
import { readHeader, type BackupTools } from '@/formats/backup/header';
import { openBackup, type Backup } from '@/formats/backup/openBackup';
import { checkFreeSpace } from '@/model/freeSpace';
import { askPassword } from './password';
import { withProgress } from './progress';

export const tools: BackupTools = {
  crypto: nodeCrypto,
  encoding: nodeEncoding,
  clock: { now: () => new Date() },
};

/** Asks for the password and checks the whole file before `work` sees any of it. */
export async function withBackup(
  path: string,
  work: (backup: Backup) => void | Promise<void>,
): Promise<void> {
  const file = await openNodeFile(path);
  try {
    // Nobody should type a password for a file that is no backup.
    await readHeader(tools, file);
    const password = await askPassword();
    await work(await withProgress('Checking', (watch) => openBackup(tools, file, password, watch)));
  } finally {
    await file.close();
  }
}

export async function checkRoomIn(folder: string, neededBytes: number): Promise<void> {
  const { blocks, bavail, bsize } = await statfs(folder);
  // Some network and FUSE file systems report no size at all.
  if (blocks > 0) checkFreeSpace(neededBytes, bavail * bsize);
}
