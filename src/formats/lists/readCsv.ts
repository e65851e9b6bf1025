import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';
import type { Bytes } from '@/model/bytes';
import { VaultError } from '@/model/errors';
import { pauseIfDue } from '@/model/slices';
import { headerScore } from './columnRoles';
import { checkListLimit, isFilled, type Row } from './list';

const SEPARATORS = [',', ';', '\t', '|'];
const ROWS_TO_JUDGE_BY = 50;
const CHARACTERS_TO_JUDGE_BY = 64 * 1024;
/** Parsed at one go, and so also the longest row. */
const WINDOW_CHARACTERS = 1024 * 1024;

interface Dialect {
  delimiter: string;
  newline: '\r' | '\n';
}

export async function readCsv(bytes: Bytes): Promise<Row[]> {
  const saved = decode(bytes);
  const dialect = dialectOf(saved.slice(0, CHARACTERS_TO_JUDGE_BY));
  const text = withQuotesAtCellStarts(saved, dialect);
  const rows: Row[] = [];
  let number = 0;
  let cellCount = 0;
  for (let start = 0; start < text.length; await pauseIfDue()) {
    const parsed = wholeRowsAt(text, start, dialect);
    for (const { data, errors } of parsed) {
      number += 1;
      // A stray quotation mark would swallow the rows after it.
      if (errors.length > 0) throw new VaultError('list-quotes', { row: number });
      if (!data.some(isFilled)) continue;
      checkListLimit('cells', (cellCount += data.length));
      checkListLimit('rows', rows.push({ number, cells: data }));
    }
    start += parsed.at(-1)?.meta.cursor ?? text.length;
  }
  return rows;
}

function decode(bytes: Bytes): string {
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new VaultError('list-encoding', {}, error);
  }
}

/** papaparse's own guess goes by the first rows, and a title above the header misleads it. */
function dialectOf(beginning: string): Dialect {
  const trials = SEPARATORS.map((delimiter) => {
    const { data, meta } = Papa.parse<string[]>(beginning, {
      delimiter,
      preview: ROWS_TO_JUDGE_BY,
    });
    const parted = data.filter((cells) => cells.length > 1);
    const named = Math.max(0, ...parted.map(headerScore));
    // A line feed also ends Windows's lines, so a file with both kinds is read too.
    const newline = meta.linebreak === '\r' && !/\n./.test(unquoted(beginning)) ? '\r' : '\n';
    return { named, parted: parted.length, dialect: { delimiter, newline } satisfies Dialect };
  });
  trials.sort((one, other) => other.named - one.named || other.parted - one.parted);
  return trials[0]!.dialect;
}

const unquoted = (text: string): string => text.replace(/"[^"]*("|$)/g, '');

function wholeRowsAt(
  text: string,
  start: number,
  dialect: Dialect,
): Papa.ParseStepResult<string[]>[] {
  const rows: Papa.ParseStepResult<string[]>[] = [];
  const end = start + WINDOW_CHARACTERS;
  Papa.parse<string[]>(text.slice(start, end), {
    ...dialect,
    step: (row) => rows.push({ ...row }),
  });
  if (end >= text.length)
    return rows.map((row) => ({ ...row, meta: { ...row.meta, cursor: end } }));
  if (rows.length === 1 && !rows[0]?.errors.length) throw new VaultError('list-too-large');
  return rows.length > 1 ? rows.slice(0, -1) : rows;
}

/** In `a, "b, c"` the space keeps papaparse from seeing the quotation marks. */
function withQuotesAtCellStarts(text: string, { delimiter }: Dialect): string {
  const quotedCell = new RegExp(`(^|[${delimiter}\\r\\n]) *("[^"]*(?:""[^"]*)*")`, 'g');
  return text.includes(`${delimiter} "`) ? text.replace(quotedCell, '$1$2') : text;
}
