import type { CalendarDate } from '@/model/calendar';
import {
  cleanCell,
  datesIn,
  isBlank,
  isNo,
  isYes,
  periodIn,
  saysNoDate,
  unitNamedIn,
} from './cellValues';
import { hintsFrom } from './columnRoles';
import type { Column, Role, Row } from './list';

const VALUES_TO_JUDGE_BY = 50;

/** Each takes the best column that is still free. */
const ROLES_IN_TURN: Role[] = [
  'record',
  'details',
  'reminders',
  'neverExpires',
  'renewsItself',
  'archived',
  'title',
  'noticePeriod',
  'expiryDate',
  'startDate',
  'term',
  'category',
  'belongsTo',
  'issuer',
  'number',
  'notes',
  'files',
];

interface Candidate extends Column {
  /** The first few that say something. */
  values: string[];
}

/** Goes by each column's name, where its values bear the name out. */
export function matchColumns(names: string[], rows: Row[], today: CalendarDate): Column[] {
  const columns = names.map((name, index): Candidate => ({
    name,
    role: 'detail',
    values: firstValues(rows, index),
  }));
  const hints = columns
    .flatMap((column) => hintsFrom(column.name).map((hint) => ({ ...hint, column })))
    .filter(({ role, column }) => fits(role, column, today))
    .sort((one, other) => one.rank - other.rank);

  for (const role of ROLES_IN_TURN) {
    const free = hints.filter((hint) => hint.role === role && hint.column.role === 'detail');
    for (const column of chosenFor(
      role,
      free.map((hint) => hint.column),
    ))
      column.role = role;
  }

  const has = (role: Role): boolean => columns.some((column) => column.role === role);
  const first = columns.find(({ values }) => values.length > 0 && !countsRows(values));
  if (!has('title') && first?.role === 'detail' && first.values.every(isWording(today))) {
    first.role = 'title';
  }
  // Dates that are all unreadable must be reported, and not pass as extra details.
  const unread = columns.find(
    ({ name, role, values }) =>
      role === 'detail' &&
      !values.every(isFlag) &&
      hintsFrom(name).some((hint) => hint.role === 'expiryDate' && hint.whole),
  );
  if (unread && !has('expiryDate')) unread.role = 'expiryDate';
  return columns.map(({ name, role }) => ({ name, role }));
}

/** From the columns that could play the role, the surest first. */
function chosenFor(role: Role, columns: Candidate[]): Candidate[] {
  const best = columns.find(({ values }) => values.length > 0) ?? columns[0];
  if (!best) return [];
  // A term may be spread over columns for years, months and days.
  const stem = (name: string): string => name.replace(/\S+$/, '');
  const isPart = ({ name }: Column): boolean =>
    !!unitNamedIn(name) && stem(name) === stem(best.name);
  return role === 'term' && isPart(best) ? columns.filter(isPart) : [best];
}

function fits(role: Role, { name, values }: Candidate, today: CalendarDate): boolean {
  const said = values.filter((value) => !saysNoDate(value));
  switch (role) {
    case 'expiryDate':
    case 'startDate':
      return said.length === 0
        ? !values.some(isFlag) && !unitNamedIn(name)
        : said.some((value) => datesIn(value, today).length > 0) && !said.some(isSmallNumber(name));
    case 'term':
    case 'noticePeriod':
      return said.length === 0 || said.some((value) => periodIn(value, 'year'));
    case 'neverExpires':
    case 'renewsItself':
    case 'archived':
      return values.every(isFlag);
    case 'files':
      return values.length === 0 || values.some((value) => /\.\w{3,4}$/.test(value));
    case 'title':
    case 'number':
      return !countsRows(values);
    default:
      return true;
  }
}

const isFlag = (value: string): boolean => isYes(value) || isNo(value);

/** Under "Purchase price", 39.95 shows that 12500 beside it is no date. */
function isSmallNumber(name: string): (value: string) => boolean {
  const isDateByName = hintsFrom(name).some(({ role, whole }) => whole && role.endsWith('Date'));
  return (value) => !isDateByName && /^-?([12]?\d{1,4})([.,]\d{1,2})?$/.test(value);
}

const isWording = (today: CalendarDate) => (value: string) =>
  /\p{L}/u.test(value) && datesIn(value, today).length === 0;

const countsRows = (values: string[]): boolean =>
  values.length > 1 && values.every((value, index) => value === String(index + 1));

export function firstValues(rows: Row[], column: number, count = VALUES_TO_JUDGE_BY): string[] {
  const values: string[] = [];
  for (const { cells } of rows) {
    const value = cells[column] && cleanCell(cells[column]);
    if (value && !isBlank(value) && values.push(value) === count) break;
  }
  return values;
}
