import { forEachPage, stopIfAborted, type Collection, type Watch } from '@/model/collection';
import { everyPage, type Document } from '@/model/document';
import { hasCode } from '@/model/errors';
import { mapPages } from '@/model/merge';
import { pause } from '@/model/slices';
import { importCollection } from './import/importCollection';
import { readPageFile, writePageFile } from './pageFiles';
import type { Snapshot } from './snapshot';
import { everyBundle, readRows } from './storage/documentRows';
import type { OpenVault } from './types';

export interface VaultCheck {
  pagesRead: number;
  /** Files that are missing or changed, by `filePath`. */
  damagedFiles: ReadonlySet<string>;
}

/** Reads every row and every page. Rows that can't be read at all are the snapshot's `damagedIds`. */
export async function checkVault(vault: OpenVault, watch: Watch = {}): Promise<VaultCheck> {
  await rewriteDamagedRows(vault, watch.signal);
  const pages = [...vault.snapshot.getState().byId.values()].flatMap(everyPage);
  const damagedFiles = new Set<string>();
  await forEachPage(pages, watch, (page) =>
    readPageFile(vault, page).catch((error: unknown) => {
      if (!hasCode(error, 'page-damaged')) throw error;
      damagedFiles.add(page.filePath);
    }),
  );
  return { pagesRead: pages.length, damagedFiles };
}

export function documentsHolding({ byId }: Snapshot, filePaths: ReadonlySet<string>): Document[] {
  if (filePaths.size === 0) return [];
  return [...byId.values()].filter((document) =>
    everyPage(document).some((page) => filePaths.has(page.filePath)),
  );
}

/** A row may be damaged while its copy in a bundle is whole. That copy mends it. */
async function rewriteDamagedRows(vault: OpenVault, signal?: AbortSignal): Promise<void> {
  const { store, sealer } = vault;
  for (const bundle of await store.exclusive(everyBundle)) {
    stopIfAborted(signal);
    const rows = await store.exclusive((database) => readRows(database, sealer, [bundle]));
    await vault.commit(({ byId }) => ({
      documents: rows.flatMap(([id, document]) => (document ? [] : (byId.get(id) ?? []))),
    }));
    await pause();
  }
}

/** Takes from a backup only what is damaged here, so that no later edit is undone. */
export async function mendVault(
  vault: OpenVault,
  { damagedFiles }: VaultCheck,
  backup: Collection,
): Promise<void> {
  const { byId, damagedIds } = vault.snapshot.getState();
  const copies = new Map(backup.documents.flatMap(everyPage).map((page) => [page.sha256, page]));
  const mended = new Map<string, string>();
  for (const { filePath, sha256 } of [...byId.values()].flatMap(everyPage)) {
    const copy = damagedFiles.has(filePath) && !mended.has(filePath) && copies.get(sha256);
    if (copy) mended.set(filePath, await writePageFile(vault, await backup.readPage(copy)));
  }
  await vault.commit((snapshot) => ({
    documents: documentsHolding(snapshot, new Set(mended.keys())).map((document) =>
      mapPages(document, (page) => ({
        ...page,
        filePath: mended.get(page.filePath) ?? page.filePath,
      })),
    ),
  }));

  const documents = backup.documents.filter(({ id }) => damagedIds.includes(id));
  if (documents.length === 0) return;
  const categories = backup.categories.filter(({ id }) =>
    documents.some((document) => document.categoryId === id),
  );
  await importCollection(vault, { ...backup, documents, categories, partial: true }, 'merge');
}
