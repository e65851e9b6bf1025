import { collectEntries, openLists, readLists } from '@/formats/lists';
import { STANDARD_LEAD_TIMES } from '@/model/leadTimes';
import { importList } from '@/vault/import/importList';
import { tools } from '../../cli/backupFile';
import { inMemory } from './backups';

const today = '2027-01-07';

async function read(content, dateOrder) {
  const opened = await openLists(tools, { name: 'list', ...inMemory(Buffer.from(content)) });
  return { opened, ...(await readLists(opened.lists, { today, dateOrder })) };
}

/** The documents of a list, with each skipped row or file as "place code". */
export async function readList(content, dateOrder = undefined) {
  const { opened, entries, skipped, question } = await read(content, dateOrder);
  const destination = {
    categories: [],
    leadTimes: STANDARD_LEAD_TIMES,
    createdAt: `${today}T10:00:00.000Z`,
  };
  const collected = await collectEntries(tools, entries, opened.companions, destination);
  return {
    question,
    documents: collected.documents.map(({ categoryId, ...document }) => ({
      ...document,
      category: collected.categories.find(({ id }) => id === categoryId).name,
    })),
    skipped: [...opened.skipped, ...skipped, ...collected.skipped].map(
      ({ name, row, reason }) => `${row ?? name} ${reason.code}`,
    ),
  };
}

export async function importListInto(vault, content) {
  const { opened, entries } = await read(content, undefined);
  return importList(vault, entries, opened.companions);
}
