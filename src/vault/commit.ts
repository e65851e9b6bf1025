import { everyPage } from '@/model/document';
import { appearanceOf, type Page } from '@/model/page';
import { forgetDerived } from './derived/rows';
import { draftPages, removePageFiles } from './pageFiles';
import { eraseReminders, replanReminders } from './reminders/replan';
import { applyChange, type Change, type Snapshot } from './snapshot';
import { eraseDocumentRows, putDocuments } from './storage/documentRows';
import { writeItems } from './storage/itemRows';
import { transact } from './storage/store';
import type { OpenVault } from './types';

/** Write queue → one transaction → publish the snapshot → reconcile → delete replaced files. */
export async function commit(
  vault: OpenVault,
  plan: Parameters<OpenVault['commit']>[0],
): Promise<void> {
  const unusedFiles = await vault.store.exclusive(async (database) => {
    const before = vault.snapshot.getState();
    const change = withDraftsErased(before, await plan(before));
    const { documents = [], erase = [], categories, drafts, values } = change;
    const earlierPages = pagesTouched(before, change);
    const laterPages = documents.flatMap(everyPage);

    await transact(database, [
      ...eraseDocumentRows(erase),
      ...(await putDocuments(vault.sealer, documents)),
      ...(await writeItems(vault.sealer, { category: categories, draft: drafts, value: values })),
      ...eraseReminders(erase),
      ...(await replanReminders(vault, database, documents)),
      ...forgetDerived(without(earlierPages, laterPages, appearanceOf).map(fileOf)),
    ]);

    const after = applyChange(before, change);
    vault.snapshot.setState(after, true);
    if (documents.length + erase.length > 0) void vault.reminders.reconcile();

    const kept = [...laterPages, ...draftPages(after)];
    return [
      ...without(earlierPages, kept),
      ...outsideDocuments(after, without(draftPages(before), kept)),
    ].map(fileOf);
  });
  await removePageFiles(vault, unusedFiles);
}

/** An abandoned edit would otherwise keep an erased document's fields and files. */
function withDraftsErased({ drafts }: Snapshot, change: Change): Change {
  const orphans = Object.values(drafts)
    .filter(({ documentId }) => documentId && change.erase?.includes(documentId))
    .map(({ id }) => [id, null]);
  if (orphans.length === 0) return change;
  return { ...change, drafts: { ...change.drafts, ...Object.fromEntries(orphans) } };
}

function pagesTouched({ byId }: Snapshot, { documents = [], erase = [] }: Change): Page[] {
  return [...erase, ...documents.map((document) => document.id)]
    .flatMap((id) => byId.get(id) ?? [])
    .flatMap(everyPage);
}

/** The draft of an edit shares files with its document, which must outlive the draft. */
function outsideDocuments({ byId }: Snapshot, pages: Page[]): Page[] {
  return pages.length === 0 ? pages : without(pages, [...byId.values()].flatMap(everyPage));
}

function without(pages: Page[], others: Page[], keyOf: (page: Page) => string = fileOf): Page[] {
  if (pages.length === 0) return pages;
  const keys = new Set(others.map(keyOf));
  return pages.filter((page) => !keys.has(keyOf(page)));
}

function fileOf(page: Page): string {
  return page.filePath;
}
