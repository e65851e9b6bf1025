import { cleanCell, isBlank, saysNoDate } from './cellValues';
import { subjectOf } from './columnRoles';
import { isFilled, type Column, type List } from './list';
import { wordsOf } from './phrases';

/** A list's columns, as one of a row's documents sees them. */
export interface View {
  columns: Column[];
  /** What tells the document from the row's others. */
  subject?: string;
}

/** A van's row with "Tax due" and "Insurance expiry" is two documents, so that both dates warn. */
export function viewsOfRows(columns: Column[]): (cells: string[]) => View[] {
  const whole = [{ columns }];
  const expiries = columns.flatMap(({ name, role }, index) =>
    role === 'expiryDate' ? { index, subject: subjectOf(name) } : [],
  );
  if (expiries.length < 2) return () => whole;

  // "Passport no." goes with "Passport expiry", and is not the visa's number.
  const owners = columns.map(({ name, role }, place) =>
    expiries.find(({ index, subject }) =>
      role === 'expiryDate' ? index === place : role !== 'title' && mentions(name, subject),
    ),
  );
  const filesAt = columns.findIndex(({ role }) => role === 'files');

  return (cells) => {
    // A file is one document, whatever its dates.
    if (isFilled(cells[filesAt])) return whole;
    const dated = new Set(expiries.filter(({ index }) => saysSomething(cells[index])));
    if (dated.size === 0) return whole;
    return [...dated].map((expiry) => ({
      subject: expiry.subject,
      columns: columns.map((column, place): Column => {
        const owner = owners[place] ?? expiry;
        if (owner === expiry || column.role === 'ignore') return column;
        return { ...column, role: dated.has(owner) ? 'ignore' : 'detail' };
      }),
    }));
  };
}

/** Without reading a date, so that too long a list is refused at once. */
export function mostDocumentsIn({ columns, rows }: List): number {
  const places = columns.flatMap(({ role }, index) => (role === 'expiryDate' ? index : []));
  return rows.reduce(
    (sum, { cells }) => sum + (places.filter((at) => isFilled(cells[at])).length || 1),
    0,
  );
}

const mentions = (name: string, subject: string): boolean =>
  ` ${wordsOf(name)} `.includes(` ${wordsOf(subject)} `);

function saysSomething(cell = ''): boolean {
  const value = cleanCell(cell);
  return !isBlank(value) && !saysNoDate(value);
}
