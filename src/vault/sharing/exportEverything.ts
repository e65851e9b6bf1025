import { estimateBackupBytes } from '@/formats/backup/writeBackup';
import { writeExport } from '@/formats/clearExport/writeExport';
import { localDate } from '@/model/calendar';
import type { Watch } from '@/model/collection';
import { checkFreeSpace } from '@/model/freeSpace';
import type { OutgoingLargeFile, TransferPorts } from '@/model/ports/transfer';
import { collectionOf } from '../backup/createBackup';
import type { OpenVault } from '../types';

export interface ClearExport {
  name: string;
  /** Written, but not yet offered. It is not sealed, so discard it as soon as it has left. */
  file: OutgoingLargeFile;
  /** How many documents and pages could not be read, and are missing from it. */
  damaged: number;
}

export async function exportEverything(
  vault: OpenVault,
  { createLargeFile }: Pick<TransferPorts, 'createLargeFile'>,
  watch: Watch = {},
): Promise<ClearExport> {
  const { clock, files } = vault.device;
  const collection = collectionOf(vault);
  checkFreeSpace(estimateBackupBytes(collection.documents), await files.freeBytes());
  const name = `documents-${localDate(clock.now())}.zip`;
  const file = await createLargeFile(name, 'application/zip');
  try {
    const damagedPages = await writeExport(vault.device, collection, file, watch);
    await file.finish();
    return {
      name,
      file,
      damaged: damagedPages.length + vault.snapshot.getState().damagedIds.length,
    };
  } catch (error) {
    await file.discard();
    throw error;
  }
}
