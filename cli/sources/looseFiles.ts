import { parse } from 'node:path';
import { categoryMaker } from '@/model/category';
import { forEachPage } from '@/model/collection';
import type { Document } from '@/model/document';
import { STANDARD_LEAD_TIMES } from '@/model/leadTimes';
import { LIMITS, shortened } from '@/model/limits';
import { readIncoming, type PageFacts } from '@/model/pageFacts';
import { stableIds } from '@/model/stableId';
import type { Suggestions } from '@/model/suggestions';
import { tools } from '../backupFile';
import { withProgress } from '../progress';
import { describeFailure, warn } from '../terminal';
import { asIncoming, savedAt, type FoundFile } from './findFiles';
import type { Source } from './source';

/** A document for each PDF or photo, titled after the file, in the category named by its folder. */
export async function looseFiles(found: FoundFile[], read: boolean): Promise<Source> {
  const files = new Map(found.map((file) => [file.path, file]));
  const categories = categoryMaker([], tools.crypto.randomId);
  const idFor = stableIds(tools);
  const documents: Document[] = [];
  const skipped: Source['skipped'] = [];

  const examine = (file: FoundFile): Promise<PageFacts | { reason: unknown }> =>
    readIncoming(tools, asIncoming(file)).then(
      ({ facts }) => facts,
      (reason: unknown) => ({ reason }),
    );

  async function add(
    file: FoundFile,
    facts: PageFacts,
    suggested: Partial<Suggestions>,
  ): Promise<void> {
    const { expiry, number, issuer, belongsTo } = suggested;
    // The id follows from the content and the times from the file, so that packing the same folder
    // again adds nothing in a merge, and undoes no edit.
    const id = await idFor(facts.sha256);
    const modified = savedAt(file);
    documents.push({
      id,
      title: titleOf(file, suggested.title),
      categoryId: categories.named(file.folder ?? suggested.category).id,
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
      pages: [{ id: await idFor(id), filePath: file.path, ...facts }],
    });
  }

  await withProgress('Reading', (watch) =>
    forEachPage([...files.values()], watch, examine, async (result, file) => {
      if ('reason' in result) skipped.push({ name: file.path, ...result });
      else await add(file, result, read ? await suggestionsOf(file, result) : {});
    }),
  );
  return {
    ...{ documents, skipped, categories: categories.used() },
    readPage: (page) => asIncoming(files.get(page.filePath) as FoundFile).read(),
  };
}

async function suggestionsOf(file: FoundFile, { mime }: PageFacts): Promise<Partial<Suggestions>> {
  const { suggestionsFor } = await import('../suggestions');
  return suggestionsFor(await asIncoming(file).read(), mime).catch((error: unknown) => {
    warn(`Packed ${file.path} without reading it: ${describeFailure(error)}`);
    return {};
  });
}

const NAMED_BY_A_DEVICE = /^(img|dscn?|pxl|scan|image|photo)?[\d\s_.()-]*$/i;

function titleOf({ path }: FoundFile, suggested: string | undefined): string {
  const name = parse(path).name.normalize('NFC');
  return (
    shortened(NAMED_BY_A_DEVICE.test(name) ? (suggested ?? name) : name, LIMITS.title) || 'Untitled'
  );
}
