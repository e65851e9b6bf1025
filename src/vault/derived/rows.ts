import { everyPage } from '@/model/document';
import { hasCode } from '@/model/errors';
import { appearanceOf, type Page } from '@/model/page';
import { forRows, type Statement } from '../storage/store';
import type { OpenVault } from '../types';

/** What can be made again from a file, and so is sealed beside it but never backed up. */
export interface Derived {
  /** A JPEG in base64, or nothing where the file can't be drawn. */
  thumbnail: { jpeg?: string };
  /** The text of each sheet that has been read so far. */
  text: { sheets: string[]; finished: boolean };
}

type Kind = keyof Derived;

export function forgetDerived(filePaths: string[]): Statement[] {
  return forRows(
    `DELETE FROM derived
     WHERE kind IN ('thumbnail', 'text') AND filePath IN (SELECT value FROM json_each(?))`,
    filePaths,
  );
}

export async function filesWith(vault: OpenVault, kind: Kind): Promise<Set<string>> {
  const rows = await vault.store.query<{ filePath: string }>(
    'SELECT filePath FROM derived WHERE kind = ?',
    [kind],
  );
  return new Set(rows.map((row) => row.filePath));
}

/** By `filePath`. What is missing or damaged is left out. */
export async function readDerived<K extends Kind>(
  vault: OpenVault,
  kind: K,
  filePaths: string[],
): Promise<Map<string, Derived[K]>> {
  const rows = await vault.store.query<{ filePath: string; sealed: string }>(
    `SELECT filePath, sealed FROM derived
     WHERE kind = ? AND filePath IN (SELECT value FROM json_each(?))`,
    [kind, JSON.stringify(filePaths)],
  );
  const found = new Map<string, Derived[K]>();
  await Promise.all(
    rows.map(async ({ filePath, sealed }) => {
      const value = await vault.sealer.openValue<Derived[K]>(`${kind}/${filePath}`, sealed);
      if (value) found.set(filePath, value);
    }),
  );
  return found;
}

/** Stores nothing, and returns false, if the page changed or the vault locked in the meantime. */
export async function writeDerived<K extends Kind>(
  vault: OpenVault,
  kind: K,
  { documentId, page }: { documentId: string; page: Page },
  value: Derived[K],
): Promise<boolean> {
  const sealed = await vault.sealer.sealValue(`${kind}/${page.filePath}`, value);
  if (vault.closed.aborted) return false;
  return vault.store.exclusive(async (database) => {
    const document = vault.snapshot.getState().byId.get(documentId);
    const appearances = document ? everyPage(document).map(appearanceOf) : [];
    if (!appearances.includes(appearanceOf(page))) return false;
    await database.run('INSERT OR REPLACE INTO derived VALUES (?, ?, ?)', [
      page.filePath,
      kind,
      sealed,
    ]);
    return true;
  });
}

/** The fault lies in the file. Any other failure is tried again at the next start. */
export function wouldFailAgain(error: unknown): boolean {
  return hasCode(error, 'page-undrawable') || hasCode(error, 'pdf-needs-password');
}
