import type { Instant } from '@/model/calendar';
import { categoryMaker, categoryNamed, type Category } from '@/model/category';
import { forEachPage, type Collection, type Watch } from '@/model/collection';
import type { Document, LeadTimes } from '@/model/document';
import { VaultError } from '@/model/errors';
import { checkPages, type IncomingFile, type Page } from '@/model/page';
import { readIncoming, type PageFacts } from '@/model/pageFacts';
import { mapInSlices } from '@/model/slices';
import { stableIds } from '@/model/stableId';
import type { BackupTools } from '../backup/header';
import type { VaultRecord } from '../clearExport/vaultRecord';
import { defaultCategoryCalled } from './cellValues';
import type { Companions, Skipped } from './list';
import type { Entry } from './readRow';

/** The vault that the documents are for. */
export interface Destination {
  categories: readonly Category[];
  leadTimes: LeadTimes;
  createdAt: Instant;
}

export interface CollectedList extends Collection {
  /** The files that could not be taken. Their documents came without them. */
  skipped: Skipped[];
}

/** So that whatever the owner has done since outlasts another import of the same list. */
const NEVER_EDITED = new Date(0).toISOString();

/** Turns rows into documents, with the files that they name. */
export async function collectEntries(
  tools: BackupTools,
  entries: Entry[],
  companions: Companions,
  destination: Destination,
  watch: Watch = {},
): Promise<CollectedList> {
  const files = await examineFiles(tools, entries.flatMap(pathsOf), companions, watch);
  const categories = categoryMaker(destination.categories, tools.crypto.randomId);
  const idFor = stableIds(tools);
  const recordIds = new Set<string>();
  const skipped: Skipped[] = [];

  function categoryOf({ category = 'Other', record }: Entry): Category {
    const isExact = record ?? categoryNamed(destination.categories, category);
    return categories.named((!isExact && defaultCategoryCalled(category)) || category);
  }

  function pagesOf(named: VaultRecord['pages']): Page[] {
    const pages: Page[] = [];
    for (const { file: filePath, ...rest } of named) {
      const { facts, reason = new VaultError('list-file-missing') } = files.get(filePath) ?? {};
      try {
        if (!facts) throw reason;
        checkPages([...pages, facts]);
        pages.push({ ...rest, ...facts, filePath });
      } catch (error) {
        skipped.push({ name: filePath, reason: error });
      }
    }
    return pages;
  }

  async function newRecord(entry: Entry): Promise<VaultRecord> {
    // Notes and details don't count: a column such as "Days left" changes overnight.
    const { title, number, issuer, belongsTo, startDate, expiryDate } = entry.fields;
    const { createdAt } = destination;
    const identity = [title, entry.category, number, issuer, belongsTo, startDate, expiryDate];
    const id = await idFor(JSON.stringify([identity, entry.files]));
    const pages = entry.files.map(async (file) => ({ id: await idFor(id), file }));
    const archivedAt = entry.archived ? createdAt : undefined;
    return { id, createdAt, updatedAt: NEVER_EDITED, archivedAt, pages: await Promise.all(pages) };
  }

  const documents = await mapInSlices(entries, async (entry): Promise<Document> => {
    // A row of our export that was copied to start another must not take its place.
    const own = entry.record && !recordIds.has(entry.record.id) ? entry.record : undefined;
    if (own) recordIds.add(own.id);
    const record = own ?? (await newRecord(entry));
    const category = categoryOf(entry);
    return {
      ...entry.fields,
      ...(entry.leadTimes ?? category.leadTimes ?? destination.leadTimes),
      ...record,
      categoryId: category.id,
      pages: pagesOf(record.pages),
      versions: record.versions?.map((version) => ({ ...version, pages: pagesOf(version.pages) })),
    };
  });
  return {
    ...{ documents, skipped, categories: categories.used(), partial: true },
    readPage: (page) => (files.get(page.filePath) as Examined).file.read(),
  };
}

function pathsOf({ files, record }: Entry): string[] {
  const holders = record ? [record, ...(record.versions ?? [])] : [];
  return [...files, ...holders.flatMap(({ pages }) => pages.map(({ file }) => file))];
}

interface Examined {
  file: IncomingFile;
  sizeBytes: number;
  facts?: PageFacts;
  reason?: unknown;
}

async function examineFiles(
  tools: BackupTools,
  paths: string[],
  companions: Companions,
  watch: Watch,
): Promise<Map<string, Examined>> {
  const files = new Map<string, Examined>();
  await mapInSlices([...new Set(paths)], async (path) => {
    const file = await companions.open(path);
    if (file) files.set(path, { file, sizeBytes: file.size });
  });
  await forEachPage([...files.values()], watch, (each) =>
    readIncoming(tools, each.file).then(
      ({ facts }) => (each.facts = facts),
      (reason: unknown) => (each.reason = reason),
    ),
  );
  return files;
}
