import { boundsAround } from '@/model/bounds';
import type { Span } from '@/model/dateSpelling/patterns';
import type { DocumentKind, Language } from '@/model/languages';
import {
  type Line,
  lineAt,
  linesBeside,
  linesInColumn,
  type Passage,
  type Token,
  tokensIn,
} from './lines';
import { languageFinder, type PhraseFinder } from './phrases';

/** One reading of a field, and how much speaks for it. */
export interface Guess {
  text: string;
  weight: number;
  /** OCR's confidence in its least certain word, from 0 to 1. */
  confidence?: number;
  /** It is labelled as a passport's or an ID card's, which other documents only cite. */
  isOfIdentity?: boolean;
  /** The kinds of document that its label speaks of. */
  kinds?: DocumentKind[];
}

const LONGEST_VALUE = 60;

export function labelFinder<Tag extends keyof Language['labels']>(
  ...tags: Tag[]
): PhraseFinder<Tag> {
  return languageFinder(tags, ({ labels }, tag) => labels[tag]);
}

/** Where a label's value may stand, the likeliest first: after it, to its right, under it. */
export function valuesOf(passage: Passage, label: Span, lines: Line[]): Token[][] {
  const line = lineAt(passage, label.end - 1);
  const bounds = boundsAround(tokensIn(passage, label));
  const rest = tokensIn(passage, { start: label.end, end: line.end }).filter(
    ({ start, text }) => start >= label.end && !/^[:#.°|–-]+$/.test(text),
  );
  const [right] = linesBeside(lines, line, 'right');
  // A form's cell reaches as far as the next label.
  const cellEnd =
    Math.min(right?.left ?? Infinity, line.right + line.letterHeight * 8) - line.letterHeight * 2;
  const column = {
    ...line,
    left: bounds.left - line.letterHeight,
    right: rest.length > 0 ? bounds.right : Math.max(line.right, cellEnd),
  };
  const below = linesInColumn(lines, column, 'below')
    .slice(0, 2)
    .filter(
      ({ top, start, end }) =>
        top - line.bottom < line.letterHeight * 2.5 && end - start < LONGEST_VALUE,
    );
  return [
    rest,
    ...[...(right ? [right] : []), ...below].map((other) => tokensIn(other.passage, other)),
  ];
}

/** Readings that agree add to each other. */
export function bestGuess(guesses: Guess[]): string | undefined {
  const keyOf = ({ text }: Guess): string => text.toUpperCase().replace(/[\s.,-]/g, '');
  const totals = new Map<string, Guess & { count: number }>();
  for (const guess of [...guesses].sort((a, b) => b.weight - a.weight)) {
    const total = totals.get(keyOf(guess));
    if (!total) totals.set(keyOf(guess), { ...guess, count: 1 });
    else if (total.count++ < 3) total.weight += 0.4;
  }
  return [...totals.values()].sort((a, b) => b.weight - a.weight).find(({ weight }) => weight >= 1)
    ?.text;
}

export function leastConfidence(tokens: Token[]): number {
  return Math.min(...tokens.map(({ confidence }) => confidence));
}
