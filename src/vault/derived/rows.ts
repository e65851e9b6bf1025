import { everyPage } from '@/model/document';
import { hasCode } from '@/model/errors';
import { appearanceOf, type Page } from '@/model/page';
import type { Database } from '@/model/ports/storage';
import { pauseIfDue } from '@/model/slices';
import { perVault } from '../perVault';
import { forRows, sharingTurns, transact, type Statement } from '../storage/store';
import type { OpenVault } from '../types';

/** What can be made again from a file, and is sealed beside it. */
export interface Derived {
  /** A JPEG in base64, or nothing where the file can't be drawn. */
  thumbnail: { jpeg?: string };
  /** The text of each sheet that has been read so far. */
  text: { sheets: string[]; finished: boolean };
}

type Kind = keyof Derived;

export type DerivedRow = [filePath: string, kind: Kind, sealed: string];

const labelOf = (kind: Kind, filePath: string): string => `${kind}/${filePath}`;

export async function sealDerived<K extends Kind>(
  vault: OpenVault,
  kind: K,
  filePath: string,
  value: Derived[K],
): Promise<DerivedRow> {
  return [filePath, kind, await vault.sealer.sealValue(labelOf(kind, filePath), value)];
}

/** Not `forRows`: wrapping thumbnails in JSON would cost more than storing them. */
export function putDerived(rows: DerivedRow[]): Statement[] {
  if (rows.length === 0) return [];
  return [[`INSERT OR REPLACE INTO derived VALUES ${rows.map(() => '(?, ?, ?)')}`, rows.flat()]];
}

export function forgetDerived(filePaths: string[]): Statement[] {
  return forRows(
    `DELETE FROM derived
     WHERE kind IN ('thumbnail', 'text') AND filePath IN (SELECT value FROM json_each(?))`,
    filePaths,
  );
}

/** For what an import that was stopped has left behind. */
export function keepDerivedOnlyOf(database: Database, filePaths: string[]): Promise<void> {
  return database.run(
    `DELETE FROM derived WHERE rowid IN
       (SELECT rowid FROM derived WHERE filePath NOT IN (SELECT value FROM json_each(?)))`,
    [JSON.stringify(filePaths)],
  );
}

export async function derivedBytes(vault: OpenVault): Promise<number> {
  const [row] = await vault.store.query<{ bytes: number }>(
    'SELECT total(octet_length(sealed)) AS bytes FROM derived',
  );
  return row?.bytes ?? 0;
}

/** The `filePath` of each of these pages that has no such row. */
export async function filesLacking(
  vault: OpenVault,
  kind: Kind,
  pages: readonly Page[],
): Promise<Set<string>> {
  const rows = await vault.store.query<{ value: string }>(
    `SELECT value FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM derived WHERE kind = ? AND filePath = value)`,
    [JSON.stringify(pages.map((page) => page.filePath)), kind],
  );
  return new Set(rows.map((row) => row.value));
}

/** A screenful of rows asks for its thumbnails at once, and one query serves them all. */
const lookUpOf = perVault(({ store }) =>
  sharingTurns(store, async (database, wanted: [Kind, string][]) => {
    const rows = await database.all<{ kind: Kind; filePath: string; sealed: string }>(
      `SELECT kind, filePath, sealed FROM json_each(?)
       CROSS JOIN derived ON kind = value ->> 0 AND filePath = value ->> 1`,
      [JSON.stringify(wanted)],
    );
    return new Map(rows.map(({ kind, filePath, sealed }) => [labelOf(kind, filePath), sealed]));
  }),
);

async function readSealed(
  vault: OpenVault,
  kind: Kind,
  filePath: string,
): Promise<string | undefined> {
  return (await lookUpOf(vault)([kind, filePath])).get(labelOf(kind, filePath));
}

async function openDerived<K extends Kind>(
  vault: OpenVault,
  kind: K,
  filePath: string,
  sealed: string | undefined,
): Promise<Derived[K] | undefined> {
  return sealed ? vault.sealer.openValue(labelOf(kind, filePath), sealed) : undefined;
}

/** Nothing where it is missing or damaged. */
export async function readDerived<K extends Kind>(
  vault: OpenVault,
  kind: K,
  filePath: string,
): Promise<Derived[K] | undefined> {
  return openDerived(vault, kind, filePath, await readSealed(vault, kind, filePath));
}

/** Like `readDerived` for each page, with one query. It pauses, and stops if the vault locks. */
export async function forEachDerived<K extends Kind>(
  vault: OpenVault,
  kind: K,
  pages: readonly Page[],
  visit: (page: Page, value: Derived[K]) => void,
): Promise<void> {
  const rows = await Promise.all(
    pages.map(async (page) => ({ page, sealed: await readSealed(vault, kind, page.filePath) })),
  );
  for (const { page, sealed } of rows) {
    await pauseIfDue();
    if (vault.closed.aborted) return;
    const value = await openDerived(vault, kind, page.filePath, sealed);
    if (value) visit(page, value);
  }
}

/** Stores nothing, and returns false, if the page changed or the vault locked in the meantime. */
export async function writeDerived<K extends Kind>(
  vault: OpenVault,
  kind: K,
  { documentId, page }: { documentId: string; page: Page },
  value: Derived[K],
): Promise<boolean> {
  const row = await sealDerived(vault, kind, page.filePath, value);
  if (vault.closed.aborted) return false;
  return vault.store.exclusive(async (database) => {
    const document = vault.snapshot.getState().byId.get(documentId);
    const appearances = document ? everyPage(document).map(appearanceOf) : [];
    if (!appearances.includes(appearanceOf(page))) return false;
    await transact(database, putDerived([row]));
    return true;
  });
}

/** The fault lies in the file. Any other failure is tried again at the next start. */
export function wouldFailAgain(error: unknown): boolean {
  return hasCode(error, 'page-undrawable') || hasCode(error, 'pdf-needs-password');
}
