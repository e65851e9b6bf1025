import type { CalendarDate } from '@/model/calendar';
import { VaultError } from '@/model/errors';
import { cleanCell, datesIn } from './cellValues';
import { headerScore } from './columnRoles';
import { columnNames, headerRowsAt } from './headerNames';
import { checkListLimit, isFilled, type List, type Row, type Skipped, type Table } from './list';
import { matchColumns } from './matchColumns';

const ROWS_TO_SEARCH = 50;

const filled = ({ cells }: Row): string[] => cells.filter(isFilled);
const usedWidth = ({ cells }: Row): number => cells.findLastIndex(isFilled) + 1;

/** Passes over a title and other lines above the header. A table may also have no header. */
export function findHeader(table: Table, today: CalendarDate): { list: List; skipped: Skipped[] } {
  for (const row of table.rows) checkListLimit('columns', usedWidth(row));
  const top = table.rows.slice(0, ROWS_TO_SEARCH);
  const fullest = Math.max(...top.map((row) => filled(row).length));
  const isFull = (row: Row): boolean => filled(row).length > fullest / 2;
  const hasDate = (row: Row): boolean =>
    filled(row).some((cell) => datesIn(cleanCell(cell), today).length > 0);

  const firstFull = Math.max(0, top.findIndex(isFull));
  const place = likeliestHeader(top, firstFull);
  const best = top[place];
  const isHeader = best && (headerScore(best.cells) > 1 || !hasDate(best));
  const header = isHeader ? headerRowsAt(top, place) : [];
  const start = isHeader ? top.findLastIndex((row) => header.includes(row)) + 1 : firstFull;

  const rows = table.rows.slice(start).filter((row) => !header.some((each) => repeats(row, each)));
  const used = [...header, ...rows].reduce((most, row) => Math.max(most, usedWidth(row)), 0);
  // A cell past the header's last separator comes from a shifted row, and makes no column.
  const width = isHeader
    ? Math.min(used, Math.max(...header.map(({ cells }) => cells.length)))
    : used;
  const columns = matchColumns(columnNames(header, width), rows, today);

  const reason = new VaultError('row-above-header');
  const skipped = top
    .slice(0, start)
    .filter((row) => !header.includes(row) && isFull(row) && hasDate(row))
    .map(({ number }) => ({ name: table.name, row: number, reason }));
  return { list: { ...table, rows, columns }, skipped };
}

/** One known word may be a value, unless its row is where a header would stand. */
function likeliestHeader(top: Row[], usualPlace: number): number {
  const scores = top.map(
    ({ cells }, place) => headerScore(cells) + (place === usualPlace ? 1.5 : 0),
  );
  return scores.indexOf(Math.max(...scores));
}

/** Lists that are kept for printing repeat their header. */
const repeats = (row: Row, header: Row): boolean =>
  header.cells.every((cell, index) => cell.trim() === (row.cells[index] ?? '').trim());

/** Two known words, such as "Insurance, Expired", can be a document. */
const NAMES_OF_A_NEW_HEADER = 3;

/** Parts a sheet where, after a gap or a caption, a table with other columns begins. */
export function stackedTables(table: Table): Table[] {
  const starts = [0];
  let header: Row | undefined;
  table.rows.forEach((row, place) => {
    const above = table.rows[place - 1];
    const isSetApart = !above || above.number < row.number - 1 || filled(above).length === 1;
    if (!isSetApart || filled(row).length < 2 || row.cells.some((cell) => /\d/.test(cell))) return;
    const needed = header ? Math.max(NAMES_OF_A_NEW_HEADER, filled(row).length / 2) : 2;
    if (headerScore(row.cells) < needed) return;
    if (header && !repeats(row, header)) starts.push(place);
    header = row;
  });
  return starts.map((start, index) => ({
    ...table,
    sheet: index === 0 ? table.sheet : `${table.sheet ?? table.name} (${index + 1})`,
    rows: table.rows.slice(start, starts[index + 1]),
  }));
}
