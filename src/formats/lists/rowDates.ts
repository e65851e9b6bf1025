import { addPeriod, type CalendarDate, type Period } from '@/model/calendar';
import type { DocumentFields } from '@/model/document';
import { isBlank, isYes, periodIn } from './cellValues';
import type { ColumnDates } from './dayOrder';
import type { Role } from './list';
import type { Cell, RowCells } from './rowCells';

export interface DateLayout extends Pick<ColumnDates, 'dateAt'> {
  /** What a bare number counts, by column. */
  units: (Period['unit'] | undefined)[];
}

type Dates = Pick<
  DocumentFields,
  'expiryDate' | 'startDate' | 'term' | 'noticePeriod' | 'renewsItself'
>;

const DATE_ROLES: Role[] = ['expiryDate', 'startDate', 'term', 'noticePeriod'];

/** With `mayCount`, a start and a term stand in for an expiry that is left empty. */
export function takeDates(
  cells: RowCells,
  { dateAt, units }: DateLayout,
  mayCount: boolean,
): Dates {
  const date = ({ index, value }: Cell): CalendarDate | undefined => dateAt(index, value);
  const period = ({ index, value }: Cell): Period | undefined => periodIn(value, units[index]);
  cells.drop(({ role, value }) => DATE_ROLES.includes(role) && isBlank(value));
  // A "yes" stays as a detail, which tells why there is no date.
  cells.drop(({ role, value }) => role === 'neverExpires' && !isYes(value));
  const expires = !cells.has('neverExpires');

  const startDate = cells.take('startDate', date);
  const terms = inMonthsThenDays(cells.takeAll('term', period));
  let expiryDate = expires ? cells.take('expiryDate', date) : undefined;
  if (expires && !expiryDate) {
    cells.refuseUnread('expiryDate', 'row-no-date');
    if (terms.length > 0) cells.refuseUnread('startDate', 'row-no-date');
    if (startDate) cells.refuseUnread('term', 'row-no-term');
    const saysNever = cells.has('expiryDate');
    if (mayCount && !saysNever && startDate && terms.length > 0) {
      expiryDate = terms.reduce((from, each) => addPeriod(from, each), startDate);
    }
  }
  const term = terms.length === 1 ? terms[0] : undefined;
  const noticePeriod = cells.take('noticePeriod', period);
  const renewsItself = (term && cells.takeFlag('renewsItself')) || undefined;
  return { expiryDate, startDate, term, noticePeriod, renewsItself };
}

/** The parts of a term, with years and months as one so that a month's end can't drift. */
function inMonthsThenDays(parts: Period[]): Period[] {
  const long = parts.filter(({ unit }) => unit === 'year' || unit === 'month');
  const short = parts.filter((part) => !long.includes(part));
  const count = long.reduce((sum, part) => sum + part.count * (part.unit === 'year' ? 12 : 1), 0);
  return [...(long.length > 1 ? [{ count, unit: 'month' as const }] : long), ...short];
}
