import { MEGABYTE } from '@/model/bytes';
import { VaultError } from '@/model/errors';
import type { IncomingFile } from '@/model/page';

/** A row with something in it. */
export interface Row {
  /** As a spreadsheet would number it. */
  number: number;
  cells: string[];
}

/** A CSV file, or one sheet of a workbook. */
export interface Table {
  name: string;
  rows: Row[];
  sheet?: string;
  hidden?: boolean;
}

/** What the owner can say that a column holds. */
export const CHOOSABLE_ROLES = [
  'title',
  'expiryDate',
  'category',
  'number',
  'issuer',
  'belongsTo',
  'notes',
  'startDate',
  'term',
  'noticePeriod',
  'detail',
  'ignore',
] as const;

export type Role =
  | (typeof CHOOSABLE_ROLES)[number]
  | 'neverExpires'
  | 'renewsItself'
  | 'archived'
  | 'reminders'
  | 'files'
  /** Several details in one cell, as in our own export. */
  | 'details'
  | 'record';

export interface Column {
  name: string;
  role: Role;
  /** By the owner, and so no guess. */
  chosen?: boolean;
}

/** A table whose header has been found. */
export interface List extends Table {
  columns: Column[];
}

export const hasColumn = ({ columns }: List, wanted: Role): boolean =>
  columns.some(({ role }) => role === wanted);

export const givesExpiry = (list: List): boolean =>
  hasColumn(list, 'expiryDate') || (hasColumn(list, 'startDate') && hasColumn(list, 'term'));

/** The column that had the role before becomes an extra detail, unless several can share it. */
export function withRole(list: List, index: number, role: Role): List {
  const holders = list.columns.filter((column) => column.role === role);
  const correctsGuess = holders.length === 1 && !holders[0]?.chosen;
  const isShared =
    role === 'notes' || role === 'ignore' || (role === 'expiryDate' && !correctsGuess);
  const columns = list.columns.map((column, each): Column => {
    if (each === index) return { ...column, role, chosen: true };
    return column.role === role && !isShared ? { ...column, role: 'detail' } : column;
  });
  return { ...list, columns };
}

/** A row, sheet or file that could not be taken. */
export interface Skipped {
  name: string;
  row?: number;
  reason: unknown;
}

/** The files that lie in a list's folder or zip, by their paths from the list. */
export interface Companions {
  paths(): Promise<string[]>;
  open(path: string): Promise<IncomingFile | undefined>;
}

export interface OpenedLists {
  lists: List[];
  skipped: Skipped[];
  companions: Companions;
}

/** All far above real use. They bound the time and memory that a file from outside can take. */
const LIST_LIMITS = {
  rows: 100_000 + 1,
  columns: 500,
  cells: 5_000_000,
  textBytes: 128 * MEGABYTE,
  /** A workbook's sheets unpacked, or a manifest, which holds the text of every page. */
  markupBytes: 256 * MEGABYTE,
} as const;

export function checkListLimit(limit: keyof typeof LIST_LIMITS, amount: number): void {
  if (amount > LIST_LIMITS[limit]) throw new VaultError('list-too-large');
}

export const isFilled = (cell: string | undefined): cell is string => !!cell?.trim();
