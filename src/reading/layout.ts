import type { Span } from '@/model/dateSpelling/patterns';
import {
  type Bounds,
  boundsAround,
  boundsOf,
  boxOf,
  centreY,
  heightOf,
  widthOf,
} from '@/model/bounds';
import type { Box } from '@/model/geometry';
import { plainText } from '@/model/languages';
import { median } from '@/model/median';
import type { SheetText, Word } from '@/model/sheetText';
import { mended } from './misreadings';

/** A word, with its bounds on level axes and its span in its passage's plain text. */
export interface Token extends Word, Bounds, Span {
  plain: string;
}

/** Words that stand side by side. A wide gap, as between a table's cells, ends a line. */
export interface Line extends Bounds, Span {
  passage: Passage;
  letterHeight: number;
}

/** A line on its own, or the lines of a paragraph. */
export interface Passage {
  plain: string;
  tokens: Token[];
  lines: Line[];
}

/** No real page has more, and the search for neighbours slows with their number. */
const MOST_WORDS = 4000;
const LONGEST_WORD = 400;
const FEWEST_WORDS_IN_PROSE = 5;

function tokensOf(word: Word, { origin, aspect, zoneOnly }: SheetText): Token[] {
  const { box, uprightBox = { ...box, x: box.x * aspect, width: box.width * aspect } } = word;
  const bounds = boundsOf(uprightBox);
  const whole = word.text.slice(0, LONGEST_WORD);
  // A filled field comes as one word, in a box that may be far wider than its text.
  const step = Math.min(widthOf(bounds) / whole.length, heightOf(bounds));
  return [...whole.matchAll(/[^\s:#№°_]+[:#°]?|[:#№]/g)].map(({ 0: text, index }) => {
    const plain = plainText(text);
    return {
      ...word,
      ...bounds,
      left: bounds.left + index * step,
      right:
        index + text.length < whole.length
          ? bounds.left + (index + text.length) * step
          : bounds.right,
      text,
      plain: origin === 'ocr' && !zoneOnly ? mended(plain, word.confidence) : plain,
      start: 0,
      end: 0,
    };
  });
}

/** The share of the lower one's height that both cover. */
function levelness(a: Bounds, b: Bounds): number {
  return (
    (Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top)) / Math.min(heightOf(a), heightOf(b))
  );
}

function follows(last: Token, token: Token, widestGap: number): boolean {
  const height = Math.max(heightOf(last), heightOf(token));
  const gap = (token.left - last.right) / height;
  // Passports and forms set a date's parts well apart.
  const isDatePart = /^\d\d$/.test(last.text) || /^\d\d(\d\d)?$/.test(token.text);
  return gap > -1 && gap < widestGap * (isDatePart ? 1.8 : 1) && levelness(last, token) > 0.5;
}

function rowsOf(tokens: Token[], widestGap: number): Token[][] {
  const rows: Token[][] = [];
  let open: Token[][] = [];
  for (const token of [...tokens].sort((a, b) => a.left - b.left)) {
    let best: Token[] | undefined;
    let leastOffset = Infinity;
    for (const row of open) {
      const last = row[row.length - 1]!;
      if (last.bottom < token.top || last.top > token.bottom) continue;
      const offset = Math.abs(centreY(last) - centreY(token));
      if (offset < leastOffset && follows(last, token, widestGap))
        [best, leastOffset] = [row, offset];
    }
    if (best) best.push(token);
    else {
      rows.push([token]);
      open = [
        ...open.filter(
          (row) => token.left - row.at(-1)!.right < heightOf(token) * 8 + heightOf(row.at(-1)!) * 3,
        ),
        rows.at(-1)!,
      ];
    }
  }
  return rows.sort((a, b) => centreY(a[0]!) - centreY(b[0]!));
}

function wrapsInto(line: Line, next: Bounds, firstWord: Token): boolean {
  const { letterHeight, passage } = line;
  return (
    next.top - line.bottom < letterHeight * 1.5 &&
    centreY(next) > line.bottom &&
    next.left <
      line.left + Math.max(letterHeight * 4, (widthOf(line) - widthOf(next)) / 2 + letterHeight) &&
    next.right > line.left &&
    line.right + widthOf(firstWord) + letterHeight * 3 > next.right &&
    heightOf(next) > heightOf(line) * 0.6 &&
    passage.plain.slice(line.start).split(' ').length >= FEWEST_WORDS_IN_PROSE
  );
}

/** Gathers a sheet's words into lines and paragraphs, from top to bottom. */
export function layOut(sheet: SheetText): Passage[] {
  const tokens = sheet.words
    .slice(0, MOST_WORDS)
    .flatMap((word) => tokensOf(word, sheet))
    .slice(0, MOST_WORDS);
  const passages: Passage[] = [];
  for (const row of rowsOf(tokens, sheet.origin === 'ocr' ? 1.5 : 1.1)) {
    const bounds = boundsAround(row);
    let passage = passages
      .slice(-12)
      .findLast(({ lines }) => wrapsInto(lines.at(-1)!, bounds, row[0]!));
    if (!passage) passages.push((passage = { plain: '', tokens: [], lines: [] }));
    for (const token of row) {
      if (passage.plain) passage.plain += ' ';
      token.start = passage.plain.length;
      passage.plain += token.plain;
      token.end = passage.plain.length;
      passage.tokens.push(token);
    }
    const letterHeight = median(row.map(heightOf));
    passage.lines.push({
      ...bounds,
      start: row[0]!.start,
      end: passage.plain.length,
      passage,
      letterHeight,
    });
  }
  return passages;
}

export function tokensIn({ tokens }: Passage, { start, end }: Span): Token[] {
  return tokens.filter((token) => token.end > start && token.start < end);
}

export function lineAt({ lines }: Passage, offset: number): Line {
  return lines.findLast((line) => line.start <= offset)!;
}

export function plainOf(line: Line): string {
  return line.passage.plain.slice(line.start, line.end);
}

export function textOf(tokens: Token[]): string {
  return tokens.map(({ text }) => text).join(' ');
}

export function lineText(line: Line): string {
  return textOf(tokensIn(line.passage, line));
}

/** Where some words stand on the sheet as the owner sees it. */
export function boxAround(words: Pick<Word, 'box'>[]): Box {
  return boxOf(boundsAround(words.map(({ box }) => boundsOf(box))));
}

/** The lines on the same level to one side, the nearest first. */
export function linesBeside(lines: Line[], from: Bounds, side: 'left' | 'right'): Line[] {
  const gap = (line: Line): number =>
    side === 'left' ? from.left - line.right : line.left - from.right;
  return lines
    .filter(
      (line) => line !== from && levelness(line, from) > 0.35 && gap(line) > -heightOf(from) / 2,
    )
    .sort((a, b) => gap(a) - gap(b));
}

/** The lines in the same column above or below, the nearest first. */
export function linesInColumn(lines: Line[], from: Bounds, side: 'above' | 'below'): Line[] {
  const distance = (line: Line): number =>
    side === 'above' ? from.top - centreY(line) : centreY(line) - from.bottom;
  return lines
    .filter(
      (line) =>
        line.right > from.left && line.left < from.right && distance(line) > -heightOf(from) * 0.15,
    )
    .sort((a, b) => distance(a) - distance(b));
}
