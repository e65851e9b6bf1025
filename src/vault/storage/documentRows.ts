import type { Document } from '@/model/document';
import type { Database } from '@/model/ports/storage';
import { mapInSlices } from '@/model/slices';
import { BUNDLE_SIZE } from './migrations';
import type { Sealer } from './sealer';
import { forRows, type Statement } from './store';

// Each document is one sealed row, so damage costs one document. Opening 10,000 rows one by one
// is slow, so start-up reads *bundles*: sealed copies of many rows at once. A trigger drops a
// bundle when one of its rows changes, and a bundle that is missing or damaged is read by its rows.

const rowLabel = (id: string): string => `document/${id}`;
const bundleLabel = (id: number): string => `bundle/${id}`;

const IN_BUNDLES = `json_each(?) JOIN documents
  ON n >= value * ${BUNDLE_SIZE} AND n < (value + 1) * ${BUNDLE_SIZE}`;

export async function putDocuments(sealer: Sealer, documents: Document[]): Promise<Statement[]> {
  return forRows(
    `INSERT INTO documents (id, sealed) SELECT value ->> 0, value ->> 1 FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET sealed = excluded.sealed`,
    await mapInSlices(documents, async (document) => [
      document.id,
      await sealer.sealValue(rowLabel(document.id), document),
    ]),
  );
}

export function eraseDocumentRows(ids: string[]): Statement[] {
  return forRows('DELETE FROM documents WHERE id IN (SELECT value FROM json_each(?))', ids);
}

export async function readDocuments(
  database: Database,
  sealer: Sealer,
): Promise<{ byId: Map<string, Document>; damagedIds: string[] }> {
  const byId = new Map<string, Document>();
  const unbundled = await missingBundles(database);
  const bundles = await database.all<{ id: number; sealed: string }>('SELECT * FROM bundles');
  await Promise.all(
    bundles.map(async ({ id, sealed }) => {
      const documents = await sealer.openValue<Document[]>(bundleLabel(id), sealed);
      if (!documents) unbundled.push(id);
      for (const document of documents ?? []) byId.set(document.id, document);
    }),
  );

  const damagedIds: string[] = [];
  for (const [id, document] of await readRows(database, sealer, unbundled)) {
    if (document) byId.set(id, document);
    else damagedIds.push(id);
  }
  return { byId, damagedIds };
}

/** The rows behind these bundles. A damaged one comes without its document. */
export async function readRows(
  database: Database,
  sealer: Sealer,
  bundleIds: number[],
): Promise<[string, Document | undefined][]> {
  if (bundleIds.length === 0) return [];
  const rows = await database.all<{ id: string; sealed: string }>(
    `SELECT documents.id, sealed FROM ${IN_BUNDLES}`,
    [JSON.stringify(bundleIds)],
  );
  return Promise.all(
    rows.map(async ({ id, sealed }) => [id, await sealer.openValue(rowLabel(id), sealed)]),
  );
}

export async function everyBundle(database: Database): Promise<number[]> {
  const [row] = await database.all<{ last: number | null }>('SELECT max(n) AS last FROM documents');
  const length = row?.last ? Math.floor(row.last / BUNDLE_SIZE) + 1 : 0;
  return Array.from({ length }, (_, id) => id);
}

export async function missingBundles(database: Database): Promise<number[]> {
  const rows = await database.all<{ id: number }>('SELECT id FROM bundles');
  const present = new Set(rows.map((row) => row.id));
  return (await everyBundle(database)).filter((id) => !present.has(id));
}

export async function writeBundle(
  database: Database,
  sealer: Sealer,
  id: number,
  byId: ReadonlyMap<string, Document>,
): Promise<void> {
  const rows = await database.all<{ id: string }>(`SELECT documents.id FROM ${IN_BUNDLES}`, [
    JSON.stringify([id]),
  ]);
  const documents = rows.map((row) => byId.get(row.id));
  // A bundle would hide a damaged row, and the sweep would then take its files.
  if (documents.includes(undefined)) return;
  const sealed = await sealer.sealValue(bundleLabel(id), documents);
  await database.run('INSERT OR REPLACE INTO bundles VALUES (?, ?)', [id, sealed]);
}
