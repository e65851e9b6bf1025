import type { CalendarDate } from '@/model/calendar';
import { cleanCell, isBlank, unitNamedIn } from './cellValues';
import { countsRows, fits, holdsWording, isFlag, type Candidate } from './columnFits';
import { hintsFrom, namesNextTime, namesOtherDate, subjectOf } from './columnRoles';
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

/** Goes by each column's name, where its values bear the name out. `taken` roles are not given. */
export function matchColumns(
  names: string[],
  rows: Row[],
  today: CalendarDate,
  taken: Role[] = [],
): Column[] {
  const columns = names.map((name, index): Candidate => ({
    name,
    role: 'detail',
    values: firstValues(rows, index),
  }));
  const hints = columns
    .flatMap((column) => hintsFrom(column.name).map((hint) => ({ ...hint, column })))
    .filter(({ vague, column }) => !vague || hasValues(column))
    .filter((hint) => !taken.includes(hint.role) && fits(hint, hint.column, today))
    .sort((one, other) => one.rank - other.rank);

  // Where a start and a term give the expiry, "Next service" must not take its place.
  const canCount = ['startDate', 'term'].every((role) =>
    hints.some((hint) => hint.role === role && hasValues(hint.column)),
  );
  const usable = hints.filter(
    ({ vague, column }) => !(canCount && vague && namesNextTime(column.name)),
  );

  for (const role of ROLES_IN_TURN) {
    const named = usable.filter((hint) => hint.role === role).map(({ column }) => column);
    for (const column of chosenFor(role, named.filter(isFree))) column.role = role;
  }

  function fallBack(role: Role, column: Candidate | undefined): void {
    const isGiven = taken.includes(role) || columns.some((each) => each.role === role);
    if (column && !isGiven) column.role = role;
  }
  fallBack('title', likeliestTitle(columns, today));
  // Dates that are all unreadable must be reported, and not pass as extra details.
  fallBack('expiryDate', columns.filter(isFree).find(isNamedExpiry));
  return columns.map(({ name, role }) => ({ name, role }));
}

const isFree = ({ role }: Column): boolean => role === 'detail';
const hasValues = ({ values }: Candidate): boolean => values.length > 0;

const isNamedExpiry = ({ name, values }: Candidate): boolean =>
  !values.every(isFlag) &&
  hintsFrom(name).some(({ role, whole }) => role === 'expiryDate' && whole);

/** The first column, else the kind of document, else the owner, else wording that never repeats. */
function likeliestTitle(columns: Candidate[], today: CalendarDate): Candidate | undefined {
  const first = columns.find((column) => hasValues(column) && !countsRows(column.values));
  const worded = columns.filter((column) => holdsWording(column, today));
  return (
    worded.find((column) => column === first && isFree(column)) ??
    worded.find(({ role }) => role === 'category') ??
    worded.find(({ role }) => role === 'belongsTo') ??
    worded.filter(isFree).find(({ values }) => new Set(values).size === values.length)
  );
}

/** From the columns that could play the role, the surest first. */
function chosenFor(role: Role, columns: Candidate[]): Candidate[] {
  const best = columns.find(hasValues) ?? columns[0];
  if (!best) return [];
  if (role === 'term') return partsOfTerm(best, columns);
  return role === 'expiryDate' ? oneForEachSubject(best, columns) : [best];
}

/** A term may be spread over columns for years, months and days. */
function partsOfTerm(best: Candidate, columns: Candidate[]): Candidate[] {
  const stem = (name: string): string => name.replace(/\S+$/, '');
  const isPart = ({ name }: Column): boolean =>
    !!unitNamedIn(name) && stem(name) === stem(best.name);
  return isPart(best) ? columns.filter(isPart) : [best];
}

/** "Tax due" and "Insurance expiry" are two things. "Expiry date" and "Renewal date" are one. */
function oneForEachSubject(best: Candidate, columns: Candidate[]): Candidate[] {
  const others = columns.filter((column) => hasValues(column) && !namesOtherDate(column.name));
  const surestLast = [best, ...others].reverse();
  return [
    ...new Map(surestLast.map((each) => [subjectOf(each.name).toLowerCase(), each])).values(),
  ];
}

export function firstValues(rows: Row[], column: number, count = VALUES_TO_JUDGE_BY): string[] {
  const values: string[] = [];
  for (const { cells } of rows) {
    const value = cells[column] && cleanCell(cells[column]);
    if (value && !isBlank(value) && values.push(value) === count) break;
  }
  return values;
}
