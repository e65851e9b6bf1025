import type { CalendarDate } from '@/model/calendar';
import { VaultError } from '@/model/errors';
import { cleanCell, datesIn } from './cellValues';
import { headerScore, labelOf } from './columnRoles';
import { checkListLimit, isFilled, type List, type Row, type Skipped, type Table } from './list';
import { matchColumns } from './matchColumns';

const ROWS_TO_SEARCH = 50;

/** Passes over a title and other lines above the header. A table may also have no header. */
export function findHeader(table: Table, today: CalendarDate): { list: List; skipped: Skipped[] } {
  const filled = ({ cells }: Row): string[] => cells.filter(isFilled).map(cleanCell);
  const hasDate = (row: Row): boolean =>
    filled(row).some((cell) => datesIn(cell, today).length > 0);

  const top = table.rows.slice(0, ROWS_TO_SEARCH);
  for (const { cells } of top) checkListLimit('columns', usedWidth(cells));
  const fullest = Math.max(...top.map((row) => filled(row).length));
  const isFull = (row: Row): boolean => filled(row).length > fullest / 2;
  const firstFull = top.find(isFull);
  // One known word may be a value, unless its row is where a header would stand.
  const scores = top.map((row) => headerScore(row.cells) + (row === firstFull ? 0.5 : -1));
  const best = top[scores.indexOf(Math.max(...scores))];
  const header = best && (headerScore(best.cells) > 1 || !hasDate(best)) ? best : undefined;

  const start = header ? top.indexOf(header) + 1 : Math.max(0, top.findIndex(isFull));
  const rows = table.rows.slice(start).filter((row) => !header || !repeats(row, header));
  const width = rows.reduce((most, { cells }) => Math.max(most, usedWidth(cells)), 0);
  const cells = header?.cells.slice(0, Math.max(width, usedWidth(header.cells)));
  checkListLimit('columns', cells?.length ?? width);

  const reason = new VaultError('row-above-header');
  const stranded = top
    .slice(0, start)
    .filter((row) => row !== header && isFull(row) && hasDate(row));
  return {
    list: {
      ...table,
      rows,
      columns: matchColumns(namesFrom(cells ?? Array(width).fill('')), rows, today),
    },
    skipped: stranded.map(({ number }) => ({ name: table.name, row: number, reason })),
  };
}

const usedWidth = (cells: string[]): number => cells.findLastIndex(isFilled) + 1;

/** Lists that are kept for printing repeat their header. */
const repeats = (row: Row, header: Row): boolean =>
  header.cells.every((cell, index) => cell.trim() === (row.cells[index] ?? '').trim());

function namesFrom(header: string[]): string[] {
  const names = header.map((cell) => cleanCell(cell).replace(/\s+/g, ' '));
  const inCapitals = names.every((name) => name === name.toUpperCase());
  return names.map(
    (name, index) => labelOf(inCapitals ? name.toLowerCase() : name) || letterOf(index),
  );
}

/** As a spreadsheet heads its columns. */
function letterOf(index: number): string {
  const last = (10 + (index % 26)).toString(36).toUpperCase();
  return index < 26 ? last : letterOf(Math.floor(index / 26) - 1) + last;
}
