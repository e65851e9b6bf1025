import type { CalendarDate } from '@/model/calendar';
import { stopIfAborted, type Watch } from '@/model/collection';
import type { DateOrder } from '@/model/dateSpelling';
import { VaultError } from '@/model/errors';
import { mapInSlices } from '@/model/slices';
import { defaultCategoryCalled, unitNamedIn } from './cellValues';
import { readDateColumns, type OpenOrder } from './dayOrder';
import { checkListLimit, hasColumn, type Column, type List, type Skipped } from './list';
import { wordsOf } from './phrases';
import { readRow, type Entry } from './readRow';
import { mostDocumentsIn, viewsOfRows } from './severalExpiries';

export interface ListReading {
  entries: Entry[];
  skipped: Skipped[];
  /** Until it is answered there are no entries, since their dates would be guesses. */
  question?: OpenOrder;
}

export interface ReadingOptions extends Pick<Watch, 'signal'> {
  today: CalendarDate;
  /** For a column whose values don't settle it. */
  dateOrder?: DateOrder;
}

export async function readLists(lists: List[], options: ReadingOptions): Promise<ListReading> {
  const { today, dateOrder, signal } = options;
  const reading: ListReading = { entries: [], skipped: [] };
  checkSize(lists);
  for (const list of lists) {
    if (!hasColumn(list, 'title')) {
      reading.skipped.push({ name: list.name, reason: new VaultError('list-no-titles') });
      continue;
    }
    const { dateAt, question } = await readDateColumns(list, today, dateOrder);
    if (question && !dateOrder) return { entries: [], skipped: [], question };
    reading.question ??= question;

    const layout = { dateAt, units: list.columns.map(({ name }) => unitNamedIn(name)) };
    const viewsOf = viewsOfRows(list.columns);
    const categories = new Map<string | undefined, string | undefined>();
    await mapInSlices(list.rows, ({ number: row, cells }) => {
      stopIfAborted(signal);
      for (const view of viewsOf(cells)) {
        const { subject, columns } = view;
        if (!categories.has(subject)) categories.set(subject, categoryNamedIn(columns));
        try {
          const entry = readRow(cells, view, layout);
          reading.entries.push({ ...entry, category: entry.category ?? categories.get(subject) });
        } catch (reason) {
          if (!(reason instanceof VaultError)) throw reason;
          reading.skipped.push({ name: list.name, row, reason });
        }
      }
    });
  }
  return reading;
}

function checkSize(lists: List[]): void {
  let [rows, cells] = [1, 0];
  for (const list of lists) {
    const count = mostDocumentsIn(list);
    checkListLimit('rows', (rows += count));
    checkListLimit('cells', (cells += count * list.columns.length));
  }
}

/** A list with the column "Warranty expires" is one of warranties. */
function categoryNamedIn(columns: Column[]): string | undefined {
  return columns
    .filter(({ role }) => role === 'expiryDate' || role === 'term' || role === 'title')
    .flatMap(({ name }) => wordsOf(name).split(' '))
    .map(defaultCategoryCalled)
    .find(Boolean);
}
