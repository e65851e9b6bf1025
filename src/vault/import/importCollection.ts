import { forEachPage, totalBytes, type Collection, type Watch } from '@/model/collection';
import { everyPage, isInUse, type Document } from '@/model/document';
import { hasCode } from '@/model/errors';
import { checkFreeSpace } from '@/model/freeSpace';
import { mapPages } from '@/model/merge';
import type { Page } from '@/model/page';
import { mapInSlices } from '@/model/slices';
import { derivedIntake, type DerivedIntake } from '../derived/carried';
import { forgetDerived } from '../derived/rows';
import { removePageFiles, writePageFile } from '../pageFiles';
import type { Snapshot } from '../snapshot';
import type { OpenVault } from '../types';
import { planImport, type ImportMode, type ImportPlan, type ImportSummary } from './planImport';

/** A document's sealed row, its copy in a bundle, its reminders, and the journal for all three. */
const BYTES_TO_A_ROW = 4096;

/**
 * All or nothing: new files are written beside the old ones, and one transaction switches over.
 * Only the pages that the vault will keep are read from the collection.
 */
export async function importCollection(
  vault: OpenVault,
  collection: Collection,
  mode: ImportMode,
  watch: Watch = {},
): Promise<ImportSummary> {
  const { crypto, files } = vault.device;

  // An incoming page goes by a ticket, which no path from outside can pass off as a vault's file.
  const waiting = new Map<string, Page>();
  const written = new Map<string, string>();
  const documents = await mapInSlices(collection.documents, (document) =>
    mapPages(document, (page) => {
      const ticket = `incoming/${waiting.size}`;
      waiting.set(ticket, page);
      return { ...page, filePath: ticket };
    }),
  );

  async function prepare(snapshot: Snapshot, derived?: DerivedIntake): Promise<ImportPlan> {
    const plan = await planImport(snapshot, { ...collection, documents }, mode, crypto.randomId);
    const pages = plan.change.documents
      .flatMap(everyPage)
      .filter(({ filePath }) => waiting.has(filePath) && !written.has(filePath));
    const rowBytes = plan.change.documents.length * BYTES_TO_A_ROW;
    const derivedBytes = ((collection.derivedBytes ?? 0) * pages.length) / (waiting.size || 1);
    checkFreeSpace(totalBytes(pages) + rowBytes + derivedBytes, await files.freeBytes());
    if (pages.length < waiting.size) await collection.authenticate?.(watch);
    await forEachPage(pages, watch, async ({ filePath: ticket }) => {
      const page = waiting.get(ticket) as Page;
      const [bytes, carried] = await Promise.all([
        collection.readPage(page),
        collection.readDerived?.(page),
      ]);
      const filePath = await writePageFile(vault, bytes);
      written.set(ticket, filePath);
      await derived?.add(filePath, carried);
    });
    await derived?.finish();
    await collection.authenticate?.({ signal: watch.signal });
    return plan;
  }

  const inUse = new Set<string>();
  const withFiles = (document: Document): Document =>
    mapPages(document, (page) => {
      const filePath = written.get(page.filePath) ?? page.filePath;
      inUse.add(filePath);
      return { ...page, filePath };
    });

  try {
    const before = vault.snapshot.getState();
    let plan = await prepare(before, derivedIntake(vault));
    await vault.commit(async (now) => {
      // Without derived rows this time: writing them would wait for this very commit.
      if (hasChanged(before, now)) plan = await prepare(now);
      return { ...plan.change, documents: await mapInSlices(plan.change.documents, withFiles) };
    });
    if (documents.some((document) => document.expiryDate && isInUse(document))) {
      void vault.reminders.askPermission();
    }
    return plan.summary;
  } catch (error) {
    // After any other failure the transaction may have gone through, so the next sweep decides.
    if (hasCode(error, 'disk-full')) inUse.clear();
    throw error;
  } finally {
    const unused = [...written.values()].filter((filePath) => !inUse.has(filePath));
    await removePageFiles(vault, unused);
    await vault.store.write(forgetDerived(unused)).catch(() => undefined);
  }
}

function hasChanged(before: Snapshot, now: Snapshot): boolean {
  return (['documents', 'deleted', 'categories'] as const).some(
    (list) => before[list] !== now[list],
  );
}
