import type { Backup } from '@/formats/backup/openBackup';
import type { Watch } from '@/model/collection';
import { importCollection } from '../import/importCollection';
import type { ImportMode, ImportSummary } from '../import/planImport';
import type { OpenVault } from '../types';
import { lastBackup, marksOf, recordBackup } from './lastBackup';
import { proofOf } from './passwordCheck';

export interface RestoredBackup {
  backup: Backup;
  password: string;
  sizeBytes: number;
}

/** Imports it. On a new device it is then the last verified backup, and Home asks for no other. */
export async function restoreBackup(
  vault: OpenVault,
  restored: RestoredBackup,
  mode: ImportMode,
  watch: Watch,
): Promise<ImportSummary> {
  const summary = await importCollection(vault, restored.backup, mode, watch);
  const isOfAWholeVault = restored.backup.defaultLeadTimes !== undefined;
  if (isOfAWholeVault && !lastBackup.read(vault.snapshot.getState())) {
    // The import has happened, and must not be reported as failed.
    await adopt(vault, restored).catch(() => undefined);
  }
  return summary;
}

async function adopt(
  vault: OpenVault,
  { backup, password, sizeBytes }: RestoredBackup,
): Promise<void> {
  await recordBackup(vault, {
    madeAt: backup.createdAt,
    documents: backup.documents.length,
    damaged: 0,
    sizeBytes,
    marks: await marksOf(backup.documents),
    proof: await proofOf(vault, password),
  });
}
