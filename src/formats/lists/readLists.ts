import type { CalendarDate } from '@/model/calendar';
import { stopIfAborted, type Watch } from '@/model/collection';
import type { DateOrder } from '@/model/dateSpelling';
import { VaultError } from '@/model/errors';
import { mapInSlices } from '@/model/slices';
import { defaultCategoryCalled, unitNamedIn } from './cellValues';
import { readDateColumns, type OpenOrder } from './dayOrder';
import { checkListLimit, hasColumn, type List, type Skipped } from './list';
import { wordsOf } from './phrases';
import { readRow, type Entry } from './readRow';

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
  checkListLimit(
    'rows',
    lists.reduce((sum, { rows }) => sum + rows.length, 1),
  );
  for (const list of lists) {
    if (!hasColumn(list, 'title')) {
      reading.skipped.push({ name: list.name, reason: new VaultError('list-no-titles') });
      continue;
    }
    const { dateAt, question } = await readDateColumns(list, today, dateOrder);
    if (question && !dateOrder) return { entries: [], skipped: [], question };
    reading.question ??= question;

    const columns = list.columns.map((column) => ({ ...column, unit: unitNamedIn(column.name) }));
    const category = categoryOfWhole(list);
    await mapInSlices(list.rows, ({ number: row, cells }) => {
      stopIfAborted(signal);
      try {
        const content = readRow(cells, { columns, dateAt });
        reading.entries.push({ ...content, category: content.category ?? category });
      } catch (reason) {
        if (!(reason instanceof VaultError)) throw reason;
        reading.skipped.push({ name: list.name, row, reason });
      }
    });
  }
  return reading;
}

/** A list with the column "Warranty expires" is one of warranties. */
function categoryOfWhole({ columns }: List): string | undefined {
  return columns
    .filter(({ role }) => role === 'expiryDate' || role === 'term' || role === 'title')
    .flatMap(({ name }) => wordsOf(name).split(' '))
    .map(defaultCategoryCalled)
    .find(Boolean);
}
