import { cleanCell } from './cellValues';
import { headerScore, hintsFrom, labelOf } from './columnRoles';
import { isFilled, type Row } from './list';

/** The header's row, with the one above or below where "Validity" stands over "From" and "To". */
export function headerRowsAt(rows: Row[], place: number): Row[] {
  const [above, row, below] = [rows[place - 1], rows[place] as Row, rows[place + 1]];
  if (below && spans(row, below)) return [row, below];
  return above && spans(above, row) && needs(row, above) ? [above, row] : [row];
}

const namesExpiry = (name: string): boolean =>
  hintsFrom(name).some(({ role, whole }) => whole && role === 'expiryDate');

/** Whether one name of the upper row stands over two known names of the lower. */
function spans(upper: Row, lower: Row): boolean {
  const isName = (index: number): boolean => headerScore([lower.cells[index] ?? '']) > 0;
  const isGroup = (cell: string, index: number): boolean =>
    isFilled(cell) && !isFilled(upper.cells[index + 1]) && isName(index) && isName(index + 1);
  const hasValues = [...upper.cells, ...lower.cells].some((cell) => /\d\d/.test(cell));
  return (
    lower.number === upper.number + 1 &&
    !hasValues &&
    lower.cells.some(namesExpiry) &&
    upper.cells.some(isGroup)
  );
}

/** A header that is complete in itself has a mere title above it. */
function needs({ cells }: Row, upper: Row): boolean {
  const names = cells.filter(isFilled);
  const isNamedAbove = (name: string, index: number): boolean =>
    headerScore([name]) > 0 && (!isFilled(cells[index]) || cells[index] === name);
  const isIncomplete = new Set(names).size < names.length || upper.cells.some(isNamedAbove);
  return isIncomplete && upper.cells.filter(isFilled).length > 1;
}

export function columnNames(header: Row[], width: number): string[] {
  const [upper = [], lower = []] = header.map(({ cells }) =>
    cells.slice(0, width).map((cell) => cleanCell(cell).replace(/\s+/g, ' ')),
  );
  let group = '';
  const names = Array.from({ length: width }, (_, index) => {
    const part = lower[index] ?? '';
    group = upper[index] || (part && group);
    return group === part ? part : `${group} ${part}`.trim();
  });
  const inCapitals = names.every((name) => name === name.toUpperCase());
  return withExpiriesToldApart(names).map(
    (name, index) => labelOf(inCapitals ? name.toLowerCase() : name) || letterOf(index),
  );
}

/** In "Passport, Expiry, Visa, Expiry", each date belongs to the column before it. */
function withExpiriesToldApart(names: string[]): string[] {
  const isRepeated = (name: string): boolean => names.indexOf(name) < names.lastIndexOf(name);
  return names.map((name, index) =>
    index > 0 && isRepeated(name) && namesExpiry(name)
      ? `${names[index - 1]} ${name}`.trim()
      : name,
  );
}

/** As a spreadsheet heads its columns. */
function letterOf(index: number): string {
  const last = (10 + (index % 26)).toString(36).toUpperCase();
  return index < 26 ? last : letterOf(Math.floor(index / 26) - 1) + last;
}
