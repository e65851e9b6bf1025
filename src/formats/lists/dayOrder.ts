import type { CalendarDate } from '@/model/calendar';
import type { DateOrder, DateReading } from '@/model/dateSpelling';
import { mapInSlices } from '@/model/slices';
import { cleanCell, datesIn, expiriesIn } from './cellValues';
import type { List } from './list';

/** A column whose values all read both ways, with the first of them. */
export interface OpenOrder {
  name: string;
  column: string;
  row: number;
  value: string;
  readings: DateReading[];
}

export interface ColumnDates {
  /** Gives nothing for a cell that is no date. */
  dateAt(column: number, cell: string): CalendarDate | undefined;
  /** What the owner is asked. It stays set once they have answered. */
  question?: OpenOrder;
}

/**
 * Settles day or month first for each column of dates: by its own values, else by the owner's
 * answer, else by the list's other dates.
 */
export async function readDateColumns(
  { name, columns, rows }: List,
  today: CalendarDate,
  answer: DateOrder | undefined,
): Promise<ColumnDates> {
  const byColumn = new Map<number, Map<string, DateReading[]>>();
  const surveys = [];
  for (const [index, { name: column, role }] of columns.entries()) {
    if (role !== 'expiryDate' && role !== 'startDate') continue;
    const read = role === 'expiryDate' ? expiriesIn : datesIn;
    const known = new Map<string, DateReading[]>();
    byColumn.set(index, known);
    const survey = { index, shown: new Set<DateOrder>(), open: undefined as OpenOrder | undefined };
    await mapInSlices(rows, ({ number: row, cells }) => {
      const value = cleanCell(cells[index] ?? '');
      const readings = known.get(value) ?? read(value, today);
      known.set(value, readings);
      const [first, second] = readings;
      if (second) survey.open ??= { name, column, row, value, readings };
      else if (first && first.order !== 'unambiguous') survey.shown.add(first.order);
    });
    surveys.push(survey);
  }

  const ofTheList = soleOf(new Set(surveys.flatMap(({ shown }) => [...shown])));
  const orders = new Map(
    surveys.map(({ index, shown }) => [index, soleOf(shown) ?? answer ?? ofTheList]),
  );
  return {
    question: surveys.find(({ open, shown }) => open && !soleOf(shown) && !ofTheList)?.open,
    dateAt(column, cell) {
      const [first, second] = byColumn.get(column)?.get(cell) ?? [];
      return (second && second.order === orders.get(column) ? second : first)?.date;
    },
  };
}

function soleOf(orders: Set<DateOrder>): DateOrder | undefined {
  return orders.size === 1 ? [...orders][0] : undefined;
}
