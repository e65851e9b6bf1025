import { daysBetween, localDate, type CalendarDate, type Instant } from '@/model/calendar';
import type { Document } from '@/model/document';
import { forEachInSlices, mapInSlices } from '@/model/slices';
import { sealedValue } from '../sealedValue';
import type { OpenVault } from '../types';
import { passwordTypedAt, type PasswordProof } from './passwordCheck';

/** What the vault remembers of a backup that was read back. */
export interface BackupReceipt {
  madeAt: Instant;
  documents: number;
  /** Documents that are missing from it, wholly or in part, because they are damaged here. */
  damaged: number;
  sizeBytes: number;
  /** A short mark for each document. Times alone would miss an import of older documents. */
  marks: string;
  proof: PasswordProof;
}

/** The last backup of the whole vault that was verified and is known to be saved. */
export const lastBackup = sealedValue<BackupReceipt | undefined>('lastBackup', undefined);

/** For a backup whose password the owner has just typed, once it is known to be saved. */
export function recordBackup(vault: OpenVault, receipt: BackupReceipt): Promise<void> {
  return vault.commit(() => ({
    values: {
      ...lastBackup.entry(receipt),
      ...passwordTypedAt.entry(vault.device.clock.now().toISOString()),
    },
  }));
}

const NAME_LENGTH = 8;
const STAMP_LENGTH = 6;
const MARKS_TO_A_SLICE = 500;

const nameOf = ({ id }: Document): string => id.slice(-NAME_LENGTH).padStart(NAME_LENGTH);

/** A merge can add an earlier version and leave `updatedAt` as it was. */
const stampOf = ({ updatedAt, versions = [] }: Document): string =>
  (Date.parse(updatedAt) + versions.length)
    .toString(36)
    .slice(-STAMP_LENGTH)
    .padStart(STAMP_LENGTH);

const ownDocuments = (documents: readonly Document[]): Document[] =>
  documents.filter((document) => !document.sample);

export async function marksOf(documents: readonly Document[]): Promise<string> {
  const mark = (document: Document): string => nameOf(document) + stampOf(document);
  return (await mapInSlices(ownDocuments(documents), mark, MARKS_TO_A_SLICE)).join('');
}

export interface Changes {
  added: number;
  changed: number;
  removed: number;
}

/** Without a backup, every document counts as added. Sample documents never count. */
export async function changesSince(
  marks: string | undefined,
  documents: readonly Document[],
): Promise<Changes> {
  const [before, now] = [splitMarks(marks ?? ''), splitMarks(await marksOf(documents))];
  const backedUpMarks = new Set<string>();
  const backedUpNames = new Set<string>();
  await forEachInSlices(before, (mark) => {
    backedUpMarks.add(mark);
    backedUpNames.add(mark.slice(0, NAME_LENGTH));
  });

  let added = 0;
  let changed = 0;
  await forEachInSlices(now, (mark) => {
    if (!backedUpNames.has(mark.slice(0, NAME_LENGTH))) added += 1;
    else if (!backedUpMarks.has(mark)) changed += 1;
  });
  return { added, changed, removed: Math.max(0, before.length + added - now.length) };
}

const MARK = new RegExp(`.{${NAME_LENGTH + STAMP_LENGTH}}`, 'g');

function splitMarks(marks: string): string[] {
  return marks.match(MARK) ?? [];
}

const MANY_DOCUMENTS = 5;
const MANY_DAYS = 30;

/** Whether enough is at stake for a line on Home. `since` is the last backup, or the first document. */
export function isBackupDue(
  { added, changed }: Changes,
  since: Instant,
  today: CalendarDate,
): boolean {
  const waited = daysBetween(localDate(new Date(since)), today);
  return added + changed >= (waited >= MANY_DAYS ? 1 : MANY_DOCUMENTS);
}
