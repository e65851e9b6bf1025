import { stopIfAborted, type Collection, type Watch } from '@/model/collection';
import { VaultError } from '@/model/errors';
import type { NewFile } from '@/model/ports/transfer';
import type { BackupTools } from './header';
import { openBackup } from './openBackup';
import { writeBackup, type WrittenBackup } from './writeBackup';

export interface MadeBackup extends WrittenBackup {
  sizeBytes: number;
}

export type MakingStep = 'encrypting' | 'checking';

export interface MakingWatch extends Pick<Watch, 'signal'> {
  /** In bytes, which each step counts afresh. */
  onProgress?(done: number, total: number, step: MakingStep): void;
}

/** Writes a backup and reads it back. A file that fails either step is removed. */
export async function makeBackupFile(
  tools: BackupTools,
  collection: Collection,
  password: string,
  file: NewFile,
  { onProgress, signal }: MakingWatch = {},
): Promise<MadeBackup> {
  const watch = (step: MakingStep): Watch => ({
    signal,
    onProgress: (done, total) => onProgress?.(done, total, step),
  });
  try {
    const written = await writeBackup(tools, collection, password, file, watch('encrypting'));
    await file.finish();
    const readBack = await file.reopen();
    try {
      await openBackup(tools, readBack, password, watch('checking'));
    } catch (error) {
      stopIfAborted(signal);
      throw new VaultError('backup-unverified', {}, error);
    } finally {
      await readBack.close();
    }
    return { ...written, sizeBytes: readBack.size };
  } catch (error) {
    await file.discard().catch(() => undefined);
    throw error;
  }
}
