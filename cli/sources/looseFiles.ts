import { createHash } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { parse } from 'node:path';
import type { Bytes } from '@/model/bytes';
import { categoryNamed, DEFAULT_CATEGORIES, type Category } from '@/model/category';
import { forEachPage } from '@/model/collection';
import type { Document } from '@/model/document';
import { STANDARD_LEAD_TIMES } from '@/model/leadTimes';
import { LIMITS } from '@/model/limits';
import { readIncoming, type PageFacts } from '@/model/pageFacts';
import type { Suggestions } from '@/model/suggestions';
import { tools } from '../backupFile';
import { withProgress } from '../progress';
import { describeFailure, warn } from '../terminal';
import type { FoundFile } from './findFiles';
import type { Source } from './source';

/** A document for each PDF or photo, titled after the file, in the category named by its folder. */
export async function looseFiles(found: FoundFile[], read: boolean): Promise<Source> {
  const files = new Map(found.map((file) => [file.path, file]));
  const categories = DEFAULT_CATEGORIES.map(newCategory);
  const documents = new Map<string, Document>();
  const skipped: Source['skipped'] = [];

  function categoryId(name: string): string {
    const category = categoryNamed(categories, name) ?? newCategory(name);
    if (!categories.includes(category)) categories.push(category);
    return category.id;
  }

  async function examine(file: FoundFile): Promise<PageFacts | { reason: string }> {
    const incoming = { name: file.path, size: file.sizeBytes, read: () => readUnchanged(file) };
    return readIncoming(tools, incoming).then(
      ({ facts }) => facts,
      (error: unknown) => ({ reason: describeFailure(error) }),
    );
  }

  function add(file: FoundFile, facts: PageFacts, suggested: Partial<Suggestions>): void {
    const { expiry, number, issuer, belongsTo } = suggested;
    // The id follows from the content and the times from the file, so that packing the same folder
    // again adds nothing in a merge, and undoes no edit.
    let id = idFrom(facts.sha256);
    while (documents.has(id)) id = idFrom(id);
    const modified = new Date(Math.min(file.modified.getTime(), Date.now())).toISOString();
    documents.set(id, {
      id,
      title: titleOf(file, suggested.title),
      categoryId: categoryId(
        shortened(file.folder ?? '', LIMITS.categoryName) || (suggested.category ?? 'Other'),
      ),
      ...{ number, issuer, belongsTo },
      ...(expiry && {
        expiryDate: expiry.date,
        startDate: expiry.startDate,
        term: expiry.term,
        dateUnchecked: true,
      }),
      ...STANDARD_LEAD_TIMES,
      createdAt: modified,
      updatedAt: modified,
      pages: [{ id: idFrom(`page ${id}`), filePath: file.path, ...facts }],
    });
  }

  await withProgress('Reading', (watch) =>
    forEachPage([...files.values()], watch, examine, async (result, file) => {
      if ('reason' in result) skipped.push({ place: file.path, ...result });
      else add(file, result, read ? await suggestionsOf(file, result) : {});
    }),
  );

  const used = new Set([...documents.values()].map((document) => document.categoryId));
  return {
    documents: [...documents.values()],
    categories: categories.filter(({ id }) => used.has(id)),
    skipped,
    readPage: (page) => readUnchanged(files.get(page.filePath) as FoundFile),
  };
}

async function suggestionsOf(file: FoundFile, { mime }: PageFacts): Promise<Partial<Suggestions>> {
  const { suggestionsFor } = await import('../suggestions');
  return suggestionsFor(await readUnchanged(file), mime).catch((error: unknown) => {
    warn(`Packed ${file.path} without reading it: ${describeFailure(error)}`);
    return {};
  });
}

const NAMED_BY_A_DEVICE = /^(img|dscn?|pxl|scan|image|photo)?[\d\s_.()-]*$/i;

function titleOf({ path }: FoundFile, suggested: string | undefined): string {
  const { name } = parse(path);
  return (
    shortened(NAMED_BY_A_DEVICE.test(name) ? (suggested ?? name) : name, LIMITS.title) || 'Untitled'
  );
}

/** A file is read twice, and its checksums come from the first time. */
async function readUnchanged({ path, sizeBytes, modified }: FoundFile): Promise<Bytes> {
  // A pipe or a device has no size, and reading it might never end.
  const bytes = sizeBytes > 0 ? await readFile(path) : Buffer.alloc(0);
  if (bytes.length !== sizeBytes || (await stat(path)).mtime.getTime() !== modified.getTime()) {
    throw new Error(`${path} changed while it was being packed.`);
  }
  return new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length);
}

function newCategory(name: string): Category {
  return { id: tools.crypto.randomId(), name, isSystem: false };
}

/** A version 8 UUID. */
function idFrom(text: string): string {
  const hash = createHash('sha256').update(text).digest('hex');
  return hash.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

function shortened(name: string, longest: number): string {
  // The cut may fall inside a character that takes two units.
  return name
    .normalize('NFC')
    .trim()
    .slice(0, longest)
    .replace(/\p{Cs}/gu, '')
    .trim();
}
