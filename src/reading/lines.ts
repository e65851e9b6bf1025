import { type Bounds, boundsAround, boundsOf, boxOf, centreY, heightOf } from '@/model/bounds';
import type { Span } from '@/model/dateSpelling/patterns';
import type { Box } from '@/model/geometry';
import type { Word } from '@/model/sheetText';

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

/** The share of the lower one's height that both cover. */
export function levelness(a: Bounds, b: Bounds): number {
  return (
    (Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top)) / Math.min(heightOf(a), heightOf(b))
  );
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
  return tokens
    .map(({ text, start }, at) => (at === 0 || tokens[at - 1]!.end === start ? text : ` ${text}`))
    .join('');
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
