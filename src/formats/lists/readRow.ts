import { addPeriod, type CalendarDate, type Period } from '@/model/calendar';
import type { DocumentFields, ExtraDetail, LeadTimes } from '@/model/document';
import { VaultError, type ErrorCode } from '@/model/errors';
import { leadTimesOf } from '@/model/leadTimes';
import { LIMITS, shortened } from '@/model/limits';
import { documentFieldsSchema } from '@/model/schemas';
import { readDetails, readPeriods, unguardFormula } from '../clearExport/cells';
import { readVaultRecord, type VaultRecord } from '../clearExport/vaultRecord';
import { cleanCell, isBlank, isYes, numberIn, periodIn, saysNoDate } from './cellValues';
import type { ColumnDates } from './dayOrder';
import { isFilled, type Column, type Role } from './list';
import { TOTAL } from './listWords';
import { isOneOf } from './phrases';

/** What one row says. */
export interface Entry {
  fields: Omit<DocumentFields, 'categoryId' | keyof LeadTimes>;
  category?: string;
  leadTimes?: LeadTimes;
  archived: boolean;
  /** Paths from the list's own folder. */
  files: string[];
  record?: VaultRecord;
}

export interface RowLayout extends Pick<ColumnDates, 'dateAt'> {
  columns: (Column & { unit?: Period['unit'] })[];
}

type Cell = RowLayout['columns'][number] & { index: number; value: string };

const isTotal = isOneOf(TOTAL);

/** Throws where the row can't be taken. Whatever has no field of its own becomes an extra detail. */
export function readRow(texts: string[], { columns, dateAt }: RowLayout): Entry {
  if (texts.slice(columns.length).some(isFilled)) throw new VaultError('row-too-wide');
  const recordText = texts[columns.findIndex(({ role }) => role === 'record')];
  const record = isFilled(recordText) ? readVaultRecord(recordText) : undefined;
  // Our own export comes back to the letter.
  const clean = record ? (text: string): string => unguardFormula(text.trim()) : cleanCell;
  const left = new Set<Cell>();
  columns.forEach((column, index) => {
    const value = texts[index] && column.role !== 'ignore' && clean(texts[index]);
    if (value && column.role !== 'record') left.add({ ...column, index, value });
  });

  /** Cells for which `read` gives nothing stay behind. */
  function take<Value>(role: Role, read: (cell: Cell) => Value | undefined, most = 1): Value[] {
    const values: Value[] = [];
    for (const cell of left) {
      const value = cell.role === role && values.length < most ? read(cell) : undefined;
      if (value !== undefined && left.delete(cell)) values.push(value);
    }
    return values;
  }
  const text = (role: Role): string | undefined => take(role, ({ value }) => value)[0];
  const flag = (role: Role): boolean => isYes(text(role) ?? '');
  function date(cell: Cell): CalendarDate | undefined {
    if (isBlank(cell.value)) left.delete(cell);
    return dateAt(cell.index, cell.value);
  }
  function period(cell: Cell): Period | undefined {
    if (isBlank(cell.value)) left.delete(cell);
    return periodIn(cell.value, cell.unit);
  }
  function refuseUnread(role: Role, code: ErrorCode): void {
    const cell = [...left].find((each) => each.role === role && !saysNoDate(each.value));
    if (cell) throw new VaultError(code, { column: cell.name, value: shortened(cell.value, 40) });
  }

  const title = text('title') ?? '';
  const isRule = !record && left.size === 0 && /^[-=_*`#~. ]+$/.test(title);
  if (!title || isRule) throw new VaultError('row-no-title');

  // A "no" is dropped and a "yes" stays as a detail, which tells why there is no date.
  take('neverExpires', ({ value }) => (isYes(value) ? undefined : value));
  const forLife = [...left].some(({ role }) => role === 'neverExpires');
  const [startDate] = take('startDate', date);
  const terms = inMonthsThenDays(take('term', period, Infinity));
  const [stated] = take('expiryDate', date);
  if (!stated && !forLife) {
    if (!record && isTotal(title)) throw new VaultError('row-total');
    refuseUnread('expiryDate', 'row-no-date');
    if (terms.length > 0) refuseUnread('startDate', 'row-no-date');
    if (startDate) refuseUnread('term', 'row-no-term');
  }
  const isOpen = record || [...left].some(({ role }) => role === 'expiryDate');
  const start = terms.length > 0 && !isOpen ? startDate : undefined;
  const counted = start && terms.reduce((from, each) => addPeriod(from, each), start);
  const term = terms.length === 1 ? terms[0] : undefined;

  const [number] = take('number', ({ value }) => (record ? value : numberIn(value)));
  refuseUnread('number', 'row-number-rounded');
  const [notes, ...moreNotes] = inParts(take('notes', ({ value }) => value, Infinity).join('\n'));
  const [periods = record && []] = take('reminders', ({ value }) => readPeriods(value));
  const content = {
    category: text('category'),
    leadTimes: periods && leadTimesOf(periods),
    archived: flag('archived'),
    files: text('files')?.split(/\r?\n/) ?? [],
    record,
  };
  const fields = {
    title: shortened(title, LIMITS.title),
    expiryDate: forLife ? undefined : (stated ?? counted),
    ...{ startDate, term, notes },
    number,
    issuer: text('issuer'),
    belongsTo: text('belongsTo'),
    noticePeriod: take('noticePeriod', period)[0],
    renewsItself: (term && flag('renewsItself')) || undefined,
  };
  const nameOf = (role: Role): string => columns.find((column) => column.role === role)?.name ?? '';
  const details: ExtraDetail[] = [
    ...(take('details', ({ value }) => readDetails(value))[0] ?? []),
    ...(title === fields.title ? [] : [{ label: nameOf('title'), value: title }]),
    ...moreNotes.map((value) => ({ label: nameOf('notes'), value })),
    ...[...left].map(({ name, value }) => ({ label: name, value })),
  ].flatMap(({ label, value }) => inParts(value).map((part) => ({ label, value: part })));
  return checked({ ...content, fields: { ...fields, details: details[0] && details } });
}

/** The parts of a term, with years and months as one so that a month's end can't drift. */
function inMonthsThenDays(parts: Period[]): Period[] {
  const long = parts.filter(({ unit }) => unit === 'year' || unit === 'month');
  const short = parts.filter((part) => !long.includes(part));
  const count = long.reduce((sum, part) => sum + part.count * (part.unit === 'year' ? 12 : 1), 0);
  return [...(long.length > 1 ? [{ count, unit: 'month' as const }] : long), ...short];
}

/** A text too long for one field goes on in extra details. */
function inParts(text: string): string[] {
  const parts: string[] = [];
  for (let rest = text.trim(); rest; rest = rest.slice(parts.at(-1)?.length || 1).trimStart()) {
    parts.push(shortened(rest, LIMITS.notes));
  }
  return parts;
}

function checked(content: Entry): Entry {
  const { fields, leadTimes = { reminderOffsets: [] } } = content;
  const { error } = documentFieldsSchema.validate({ ...fields, ...leadTimes, categoryId: '?' });
  if (error) throw new VaultError('row-invalid', { problem: error.message });
  return content;
}
