import type { Column } from '@/formats/lists';
import { placeOfSkipped } from '@/language/contents';
import type { Collection } from '@/model/collection';
import type { DateOrder } from '@/model/dateSpelling';
import { everyPage, type Document } from '@/model/document';
import { matchCategories } from '@/model/matchCategories';
import type { Page } from '@/model/page';
import { tools } from '../backupFile';
import { describeFailure, warn } from '../terminal';
import { findFiles } from './findFiles';
import { looseFiles } from './looseFiles';
import type { Source } from './source';

export interface GatherOptions {
  /** Whether dates are read from the pages. */
  read: boolean;
  dateOrder?: DateOrder;
  column?: Column[];
}

const MANIFEST = /(^|[/\\])manifest\.json$/;
const LIST = /\.(csv|tsv|tab|txt|xls[xm]?|ods|numbers|zip|json)$/i;

/** Turns what `pack` was given into one collection, and names all that it could not take. */
export async function gather(paths: string[], options: GatherOptions): Promise<Collection> {
  const files = new Set((await Promise.all(paths.map(findFiles))).flat());
  const sources: Source[] = [];
  for (const kind of [MANIFEST, LIST]) {
    for (const file of files) {
      if (!kind.test(file.path)) continue;
      const source = await (await import('./listFile')).listFile(file, options);
      sources.push(source);
      for (const other of files)
        if (other === file || source.claims(other.path)) files.delete(other);
    }
  }
  sources.push(await looseFiles([...files], options.read));

  for (const skipped of sources.flatMap((source) => source.skipped)) {
    warn(`Skipped ${placeOfSkipped(skipped)}: ${describeFailure(skipped.reason)}`);
  }
  const collection = joinCollections(sources);
  if (collection.documents.length === 0) throw new Error('Found no documents to pack.');
  return collection;
}

function joinCollections(collections: Collection[]): Collection {
  const documents = new Map<string, Document>();
  const owners = new Map<Page, Collection>();
  let categories: Collection['categories'] = [];
  for (const collection of collections) {
    const matched = matchCategories(categories, collection.categories, tools.crypto.randomId);
    categories = matched.categories;
    for (const document of collection.documents) {
      if (documents.has(document.id)) warn(`Skipped a repeat of ${document.title}.`);
      else
        documents.set(document.id, { ...document, categoryId: matched.idFor(document.categoryId) });
      for (const page of everyPage(document)) owners.set(page, collection);
    }
  }
  return {
    documents: [...documents.values()],
    categories,
    partial: true,
    readPage: (page) => (owners.get(page) as Collection).readPage(page),
  };
}
