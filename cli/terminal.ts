import { getSystemErrorMap } from 'node:util';
import { errorMessage } from '@/language';
import { VaultError } from '@/model/errors';

const CONTROLS = /[\p{Cc}\p{Bidi_Control}\u2028\u2029]+/gu;

/** A title or a file's name could otherwise move the cursor, or pass for a line of ours. */
function printable(text: string): string {
  return text.replace(CONTROLS, ' ');
}

/** Results, a line each. */
export function print(...lines: string[]): void {
  for (const line of lines) process.stdout.write(`${printable(line)}\n`);
}

/** Progress and errors, a line each. */
export function warn(...lines: string[]): void {
  for (const line of lines) process.stderr.write(`${printable(line)}\n`);
}

export function printJson(value: unknown): void {
  // JSON.stringify escapes only the first 32 control characters.
  const text = JSON.stringify(value, undefined, 2).replace(
    /[\u007f-\u009f\p{Bidi_Control}\u2028\u2029]/gu,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  process.stdout.write(`${text}\n`);
}

export function printTable(rows: string[][]): void {
  const widths: number[] = [];
  for (const row of rows) {
    row.forEach((cell, column) => (widths[column] = Math.max(widths[column] ?? 0, cell.length)));
  }
  for (const row of rows) {
    const cells = row.map((cell, column) => printable(cell).padEnd(widths[column] ?? 0));
    print(cells.join('  ').trimEnd());
  }
}

export function describeFailure(error: unknown): string {
  if (error instanceof VaultError) {
    const { reason } = error.values;
    return reason ? `${errorMessage(error)} (${reason})` : errorMessage(error);
  }
  if (!(error instanceof Error)) return String(error);
  const { errno = 0, path } = error as NodeJS.ErrnoException;
  const [, words] = getSystemErrorMap().get(errno) ?? [];
  return path && words ? `${path}: ${words}` : error.message;
}
