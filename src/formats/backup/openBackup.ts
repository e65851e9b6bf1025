import { MEGABYTE, type Bytes } from '@/model/bytes';
import type { Instant } from '@/model/calendar';
import { forEachPage, type Collection, type Watch } from '@/model/collection';
import type { Document } from '@/model/document';
import { hasCode } from '@/model/errors';
import { matchCategories } from '@/model/matchCategories';
import { checkPages, type Page } from '@/model/page';
import { computeCrc32 } from '@/model/pageFacts';
import type { ByteSource } from '@/model/ports/transfer';
import { forEachInSlices, mapInSlices } from '@/model/slices';
import { readZip, type ZipEntry } from '../zip/readZip';
import { openChunks } from './chunks';
import { damaged } from './damage';
import { createDerivedReader } from './derived';
import { cipherFor, readHeader, type BackupTools } from './header';
import { checkLimit, checkPageLimits } from './limits';
import { validateRecords, type FileRecord, type PageRecord, type Records } from './records';
import { decodeRecords, RECORDS_PATH } from './recordsText';

/** Its categories have distinct names, Other is among them, and every document is in one. */
export interface Backup extends Collection {
  createdAt: Instant;
}

interface LocatedFile {
  record: FileRecord;
  entry: ZipEntry;
  sizeBytes: number;
}

interface OpeningOptions extends Watch {
  /** An import reads every page anyway, so a large file is checked then, through `authenticate`. */
  toImport?: boolean;
}

const BYTES_CHECKED_IN_A_MOMENT = 128 * MEGABYTE;

/** Reads every byte, so a backup that opens will restore. `file` must stay open for `readPage`. */
export async function openBackup(
  tools: BackupTools,
  file: ByteSource,
  password: string,
  { toImport, ...watch }: OpeningOptions = {},
): Promise<Backup> {
  const header = await readHeader(tools, file);
  const body = openChunks(header, await cipherFor(tools, header, password), file);
  const entries = await readZip(body).catch(asDamage);

  function entryAt(path: string): ZipEntry {
    const entry = entries.get(path);
    if (!entry) throw damaged(`The zip lacks ${path}`);
    return entry;
  }
  const read = async (path: string): Promise<Bytes> => entryAt(path).read().catch(asDamage);

  checkLimit('recordsBytes', entryAt(RECORDS_PATH).size);
  const parsed = await decodeRecords(tools.encoding, await read(RECORDS_PATH));
  const records = await validateRecords(parsed);
  const files = everyFile(records);
  checkPageLimits(files);

  const locate = (record: FileRecord): LocatedFile => {
    const { filePath, sizeBytes } = record;
    const entry = entryAt(filePath);
    if (entry.size !== sizeBytes) throw damaged(`${filePath} is not of its record's size`);
    return { record, entry, sizeBytes };
  };
  const located = await mapInSlices(files, locate);
  located.sort((one, other) => one.entry.offset - other.entry.offset);
  async function authenticate({ onProgress, signal }: Watch): Promise<void> {
    for (let checked = 0; checked < body.size; checked += MEGABYTE) {
      onProgress?.(checked, body.size);
      await body.checkUpTo(checked + MEGABYTE, signal);
    }
  }

  const checksLater =
    toImport && file.size > BYTES_CHECKED_IN_A_MOMENT && located.every(hasChecksums);
  if (!checksLater) {
    await forEachPage(
      located,
      watch,
      (each) => completeChecksums(tools, each),
      async (wasRead, { entry }) => {
        if (!wasRead) await entry.check().catch(asDamage);
        await body.checkUpTo(entry.offset + entry.size, watch.signal);
      },
    );
    await authenticate({ signal: watch.signal });
  }

  return {
    createdAt: header.createdAt,
    ...(await assemble(tools, records)),
    defaultLeadTimes: records.defaultLeadTimes,
    partial: records.partial,
    readPage: (page) => read(page.filePath),
    authenticate: checksLater ? authenticate : undefined,
    ...(await createDerivedReader(tools, entries, files)),
  };
}

function asDamage(error: unknown): never {
  throw hasCode(error, 'zip-unreadable') ? damaged(String(error.cause)) : error;
}

function everyFile({ pages, documents }: Records): FileRecord[] {
  const versions = documents.flatMap((document) => document.versions ?? []);
  return [...pages, ...versions.flatMap((version) => version.pages)];
}

/** They are believed: the cipher vouches for the bytes, and a CRC in JavaScript is slow on a phone. */
function hasChecksums({ record, entry }: Omit<LocatedFile, 'sizeBytes'>): boolean {
  return !!record.sha256 && record.crc32 === entry.crc32;
}

/** Makes the record a whole `Page`. Says whether its file had to be read for that. */
async function completeChecksums(
  { crypto }: BackupTools,
  { record, entry }: LocatedFile,
): Promise<boolean> {
  if (hasChecksums({ record, entry })) return false;
  const bytes = await entry.read().catch(asDamage);
  [record.sha256, record.crc32] = await Promise.all([crypto.sha256(bytes), computeCrc32(bytes)]);
  if (record.crc32 !== entry.crc32) throw damaged(`${record.filePath} fails its CRC-32`);
  return true;
}

async function assemble(
  { crypto }: BackupTools,
  records: Records,
): Promise<Pick<Backup, 'categories' | 'documents'>> {
  const pagesOf = new Map<string, PageRecord[]>();
  await forEachInSlices(records.documents, ({ id }) => pagesOf.set(id, []));
  if (pagesOf.size < records.documents.length) throw damaged('Two documents have one id');
  if (new Set(records.categories.map(({ id }) => id)).size < records.categories.length) {
    throw damaged('Two categories have one id');
  }
  await forEachInSlices(records.pages, (page) => {
    if (!pagesOf.get(page.documentId)?.push(page)) throw damaged(`Page ${page.id} has no document`);
  });

  const { categories, idFor } = matchCategories([], records.categories, crypto.randomId);
  const documents = await mapInSlices(records.documents, (record) => {
    const pages = (pagesOf.get(record.id) ?? [])
      .sort((one, other) => one.order - other.order)
      .map(({ documentId, order, ...page }) => page as Page);
    try {
      checkPages(pages);
      for (const version of record.versions ?? []) checkPages(version.pages);
    } catch {
      throw damaged(`Document ${record.id} has too many pages, or mixes a PDF with images`);
    }
    return { ...record, categoryId: idFor(record.categoryId), pages } as Document;
  });
  return { categories, documents };
}
