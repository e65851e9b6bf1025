import type { Bytes } from '@/model/bytes';
import type { Instant } from '@/model/calendar';
import { forEachPage, totalBytes, type Collection, type Watch } from '@/model/collection';
import { everyPage, type Document } from '@/model/document';
import { hasCode, VaultError } from '@/model/errors';
import { extensionOf } from '@/model/fileName';
import type { Page } from '@/model/page';
import { computeCrc32 } from '@/model/pageFacts';
import type { ByteSink } from '@/model/ports/transfer';
import { mapInSlices } from '@/model/slices';
import { createZipWriter } from '../zip/writeZip';
import { sealChunks } from './chunks';
import { addDerived } from './derived';
import { cipherFor, newHeader, type BackupTools } from './header';
import { checkLimit, checkPageLimits, isLongEnough } from './limits';
import type { Records } from './records';
import { encodeRecords, RECORDS_PATH } from './recordsText';

export interface WrittenBackup {
  createdAt: Instant;
  /** Documents that went in without a page, because its file is damaged. */
  incompleteIds: string[];
}

const BYTES_TO_A_RECORD = 1024;

/** A little more than the file will take. */
export function estimateBackupBytes(documents: readonly Document[]): number {
  const pages = documents.flatMap(everyPage);
  return totalBytes(pages) + (documents.length + pages.length) * BYTES_TO_A_RECORD;
}

export async function writeBackup(
  tools: BackupTools,
  collection: Collection,
  password: string,
  file: ByteSink,
  watch: Watch = {},
): Promise<WrittenBackup> {
  if (!isLongEnough(password)) throw new VaultError('backup-password-short');
  const pages = collection.documents.flatMap(everyPage);
  checkLimit('documents', collection.documents.length);
  checkPageLimits(pages);

  const header = newHeader(tools);
  const body = sealChunks(header, await cipherFor(tools, header, password), file);
  const zip = createZipWriter(tools.encoding, body, new Date(header.createdAt));

  // One damaged file must not keep the rest of the vault from being backed up.
  const readUnlessDamaged = (page: Page): Promise<Bytes | undefined> =>
    collection.readPage(page).catch((error: unknown) => {
      if (hasCode(error, 'page-damaged')) return undefined;
      throw error;
    });
  const paths = new Map<Page, string>();
  let count = 0;
  await forEachPage(
    pages,
    watch,
    (page) => Promise.all([readUnlessDamaged(page), collection.readDerived?.(page)]),
    async ([bytes, derived], page) => {
      if (!bytes) return;
      const path = `pages/${++count}.${extensionOf(page.mime)}`;
      paths.set(page, path);
      await zip.add(path, bytes, page.crc32);
      if (derived) await addDerived(tools, zip, path, derived);
    },
  );

  // The records come last, when it is known which pages went in.
  const records = await encodeRecords(tools.encoding, await recordsOf(collection, paths));
  checkLimit('recordsBytes', records.length);
  await zip.add(RECORDS_PATH, records, await computeCrc32(records));
  await zip.finish();
  await body.finish();

  const isIncomplete = (document: Document): boolean =>
    count < pages.length && everyPage(document).some((page) => !paths.has(page));
  return {
    createdAt: header.createdAt,
    incompleteIds: collection.documents.filter(isIncomplete).map(({ id }) => id),
  };
}

async function recordsOf(collection: Collection, paths: Map<Page, string>): Promise<Records> {
  const { categories, defaultLeadTimes, partial } = collection;
  const inZip = (pages: Page[]): Page[] =>
    pages.flatMap((page) => {
      const filePath = paths.get(page);
      return filePath ? [{ ...page, filePath }] : [];
    });

  const pages: Records['pages'] = [];
  const documents = await mapInSlices(collection.documents, ({ pages: own, ...document }) => {
    pages.push(...inZip(own).map((page, order) => ({ ...page, documentId: document.id, order })));
    const versions = document.versions?.map((each) => ({ ...each, pages: inZip(each.pages) }));
    return { ...document, versions };
  });
  return { documents, pages, categories, defaultLeadTimes, partial };
}
