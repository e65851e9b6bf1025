import { makeBackupFile, type MakingWatch } from '@/formats/backup/makeBackupFile';
import { estimateBackupBytes } from '@/formats/backup/writeBackup';
import { localDate } from '@/model/calendar';
import { otherCategory } from '@/model/category';
import type { Collection } from '@/model/collection';
import { VaultError } from '@/model/errors';
import { checkFreeSpace } from '@/model/freeSpace';
import type { NewFile, OutgoingLargeFile, TransferPorts } from '@/model/ports/transfer';
import { defaultLeadTimes } from '../defaultLeadTimes';
import { derivedToCarry } from '../derived/carried';
import { derivedBytes } from '../derived/rows';
import { readPageFile } from '../pageFiles';
import type { OpenVault } from '../types';
import { marksOf, type BackupReceipt } from './lastBackup';
import { proofOf } from './passwordCheck';

export const BACKUP_EXTENSION = '.vaultbackup';

export interface CreatedBackup {
  name: string;
  /** Written and checked, but not yet offered. */
  file: OutgoingLargeFile;
  /** For `recordBackup`, once it is known that a backup of the whole vault was saved. */
  receipt: BackupReceipt;
}

export interface BackupRequest extends MakingWatch {
  password: string;
  /** Only these documents, as for a partner. */
  ids?: readonly string[];
}

export async function createBackup(
  vault: OpenVault,
  { createLargeFile }: Pick<TransferPorts, 'createLargeFile'>,
  request: BackupRequest,
): Promise<CreatedBackup> {
  const { clock, files } = vault.device;
  const { documents } = collectionOf(vault, request.ids);
  const carried = request.ids ? 0 : await derivedBytes(vault);
  checkFreeSpace(estimateBackupBytes(documents) + carried, await files.freeBytes());
  const name = `${request.ids ? 'documents' : 'vault'}-${localDate(clock.now())}${BACKUP_EXTENSION}`;
  const file = await createLargeFile(name, 'application/octet-stream');
  return { name, file, receipt: await backUpTo(vault, file, request) };
}

/** Removes the file again unless it was written whole and read back. */
export async function backUpTo(
  vault: OpenVault,
  file: NewFile,
  { password, ids, ...watch }: BackupRequest,
): Promise<BackupReceipt> {
  const collection = collectionOf(vault, ids);
  const before = vault.snapshot.getState();
  const [made, proof, marks] = await Promise.all([
    makeBackupFile(vault.device, collection, password, file, watch),
    proofOf(vault, password),
    marksOf(collection.documents),
  ]);
  // A page that an edit has just removed looks like a damaged one.
  if (made.incompleteIds.length > 0 && vault.snapshot.getState().documents !== before.documents) {
    await file.discard();
    throw new VaultError('backup-outdated');
  }
  return {
    madeAt: made.createdAt,
    documents: collection.documents.length,
    damaged: (ids ? 0 : before.damagedIds.length) + made.incompleteIds.length,
    sizeBytes: made.sizeBytes,
    marks,
    proof,
  };
}

/** The vault as it stands, without Recently deleted. */
export function collectionOf(vault: OpenVault, ids?: readonly string[]): Collection {
  const snapshot = vault.snapshot.getState();
  const chosen = ids && new Set(ids);
  const known = new Set(snapshot.categories.map(({ id }) => id));
  const otherId = otherCategory(snapshot.categories).id;
  const documents = snapshot.documents
    .filter(({ id }) => chosen?.has(id) ?? true)
    .map((each) => (known.has(each.categoryId) ? each : { ...each, categoryId: otherId }));
  const readPage: Collection['readPage'] = (page) => readPageFile(vault, page);

  if (!chosen) {
    const { categories } = snapshot;
    return {
      documents,
      categories,
      defaultLeadTimes: defaultLeadTimes.read(snapshot),
      readPage,
      readDerived: (page) => derivedToCarry(vault, page),
    };
  }
  // A partner has no need to learn what other categories there are.
  const used = new Set(documents.map(({ categoryId }) => categoryId));
  const categories = snapshot.categories.filter(({ id }) => used.has(id));
  return { documents, categories, partial: true, readPage };
}
