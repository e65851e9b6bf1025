import { PERIOD_UNITS, type Period } from '@/model/calendar';
import type { ExtraDetail } from '@/model/document';

// Each way of writing a cell of index.csv stands beside its way back.

const FORMULA = /^'*[=+\-@\t\r]/;

/** A spreadsheet would run such a cell. A leading apostrophe keeps it text. */
export function guardFormula(cell: string): string {
  return FORMULA.test(cell) ? `'${cell}` : cell;
}

export function unguardFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
}

/** "6 months, 30 days" */
export function writePeriods(periods: Period[]): string {
  return periods.map(({ count, unit }) => `${count} ${unit}${count === 1 ? '' : 's'}`).join(', ');
}

const PERIOD = new RegExp(`^(\\d+) (${PERIOD_UNITS.join('|')})s?$`, 'i');

/** Gives nothing where the cell is no such list. */
export function readPeriods(cell: string): Period[] | undefined {
  const periods = cell.split(',').map((part) => {
    const [, count, unit] = PERIOD.exec(part.trim()) ?? [];
    return unit ? { count: Number(count), unit: unit.toLowerCase() as Period['unit'] } : undefined;
  });
  return periods.every((period) => period !== undefined) ? periods : undefined;
}

/** "Label: value" on a line each. What would not read back that way is quoted as in JSON. */
export function writeDetails(details: ExtraDetail[]): string {
  const quotedIf = (awkward: RegExp, text: string): string =>
    awkward.test(text) ? JSON.stringify(text) : text;
  return details
    .map(({ label, value }) => `${quotedIf(/^"|[:\r\n]/, label)}: ${quotedIf(/^"|[\r\n]/, value)}`)
    .join('\n');
}

const DETAIL = /^("(?:[^"\\]|\\.)*"|[^":][^:]*): ?([^]+)$/;

/** Gives nothing where the cell is not written that way. */
export function readDetails(cell: string): ExtraDetail[] | undefined {
  const details = cell.split(/\r?\n/).map((line) => {
    const [, label, value] = DETAIL.exec(line) ?? [];
    return label && value ? { label: unquoted(label), value: unquoted(value) } : undefined;
  });
  return details.every((detail) => detail !== undefined) ? details : undefined;
}

function unquoted(text: string): string {
  try {
    return text.startsWith('"') ? (JSON.parse(text) as string) : text;
  } catch {
    return text;
  }
}
