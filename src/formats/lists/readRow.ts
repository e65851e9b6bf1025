import type { DocumentFields, ExtraDetail, LeadTimes } from '@/model/document';
import { VaultError } from '@/model/errors';
import { leadTimesOf } from '@/model/leadTimes';
import { LIMITS, shortened } from '@/model/limits';
import { documentFieldsSchema } from '@/model/schemas';
import { readDetails, readPeriods, unguardFormula } from '../clearExport/cells';
import { readVaultRecord, type VaultRecord } from '../clearExport/vaultRecord';
import { cleanCell, defaultCategoryCalled, numberIn } from './cellValues';
import { isFilled, type Column, type Role } from './list';
import { TOTAL } from './listWords';
import { isOneOf } from './phrases';
import { RowCells, type Cell } from './rowCells';
import { takeDates, type DateLayout } from './rowDates';
import type { View } from './severalExpiries';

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

/** Throws where the row can't be taken. Whatever has no field of its own becomes an extra detail. */
export function readRow(texts: string[], { columns, subject }: View, layout: DateLayout): Entry {
  if (texts.slice(columns.length).some(isFilled)) throw new VaultError('row-too-wide');
  const recordText = texts[columns.findIndex(({ role }) => role === 'record')];
  // A row with a record is from our own export, and comes back to the letter.
  const record = isFilled(recordText) ? readVaultRecord(recordText) : undefined;
  const cells = cellsOf(texts, columns, record ? asExported : cleanCell);

  const name = cells.takeText('title');
  if (!name) throw new VaultError('row-no-title');
  if (!record) refuseFurniture(name, cells, columns, layout);
  const title = subject ? `${name} – ${subject}` : name;
  const dates = takeDates(cells, layout, !record);
  const number = cells.take('number', ({ value }) => (record ? value : numberIn(value)));
  cells.refuseUnread('number', 'row-number-rounded');
  const [notes, ...moreNotes] = inParts(cells.takeAll('notes', ({ value }) => value).join('\n'));
  const reminders = cells.take('reminders', ({ value }) => readPeriods(value)) ?? (record && []);

  const entry: Entry = {
    fields: {
      title: shortened(title, LIMITS.title),
      ...dates,
      notes,
      number,
      issuer: cells.takeText('issuer'),
      belongsTo: cells.takeText('belongsTo'),
    },
    category: cells.takeText('category'),
    leadTimes: reminders && leadTimesOf(reminders),
    archived: cells.takeFlag('archived'),
    files: cells.takeText('files')?.split(/\r?\n/) ?? [],
    record,
  };
  const nameOf = (role: Role): string => columns.find((column) => column.role === role)?.name ?? '';
  entry.fields.details = takeDetails(cells, [
    ...(title === entry.fields.title ? [] : [{ label: nameOf('title'), value: title }]),
    ...moreNotes.map((value) => ({ label: nameOf('notes'), value })),
  ]);
  return checked(entry);
}

const asExported = (text: string): string => unguardFormula(text.trim());

function cellsOf(texts: string[], columns: Column[], clean: (text: string) => string): RowCells {
  const cells: Cell[] = [];
  columns.forEach(({ name, role }, index) => {
    const value = role !== 'ignore' && role !== 'record' && texts[index] && clean(texts[index]);
    if (value) cells.push({ name, role, index, value });
  });
  return new RowCells(cells);
}

const isTotal = isOneOf(TOTAL);
const RULED_LINE = /^[-=_*`#~. ]+$/;
/** "Cars:", "Updated: May", "* ask first", "--- Home ---". */
const REMARK = /^(\*|--|==)|:( |$)/;

/** Totals, headings and footnotes stand among the rows, but are no documents. */
function refuseFurniture(
  title: string,
  { left }: RowCells,
  columns: Column[],
  { dateAt }: DateLayout,
): void {
  const isDated = left.some(
    ({ role, index, value }) => role === 'expiryDate' && dateAt(index, value),
  );
  if (!isDated && isTotal(title)) throw new VaultError('row-total');
  if (left.length > 0) return;
  if (RULED_LINE.test(title)) throw new VaultError('row-no-title');
  // In a narrow list, a title by itself is nothing unusual.
  if (columns.length > 2 && (REMARK.test(title) || defaultCategoryCalled(title))) {
    throw new VaultError('row-remark');
  }
}

function takeDetails(cells: RowCells, overflow: ExtraDetail[]): ExtraDetail[] | undefined {
  const listed = cells.take('details', ({ value }) => readDetails(value)) ?? [];
  const unclaimed = cells.left.map(({ name, value }) => ({ label: name, value }));
  const details = [...listed, ...overflow, ...unclaimed].flatMap(({ label, value }) =>
    inParts(value).map((part) => ({ label, value: part })),
  );
  return details.length > 0 ? details : undefined;
}

/** A text too long for one field goes on in extra details. */
function inParts(text: string): string[] {
  const parts: string[] = [];
  for (let rest = text.trim(); rest; rest = rest.slice(parts.at(-1)?.length || 1).trimStart()) {
    parts.push(shortened(rest, LIMITS.notes));
  }
  return parts;
}

function checked(entry: Entry): Entry {
  const { fields, leadTimes = { reminderOffsets: [] } } = entry;
  const { error } = documentFieldsSchema.validate({ ...fields, ...leadTimes, categoryId: '?' });
  if (error) throw new VaultError('row-invalid', { problem: error.message });
  return entry;
}
