import type { Period } from '@/model/calendar';
import { findTerms, findUnitLabels, type SpelledTerm } from '@/model/dateSpelling/terms';
import type { DateCue } from '@/model/languages';
import { findDateCues } from './dateLabels';
import { exactMonths } from './dayOrder';
import { valuesOf } from './fieldValues';
import {
  type Line,
  lineAt,
  linesBeside,
  linesInColumn,
  type Passage,
  plainOf,
  textOf,
  type Token,
  tokensIn,
} from './lines';
import { languageFinder } from './phrases';
import type { PrintedDate, Surroundings } from './printedDates';
import { findTermCues, isMereLength, sentenceAround, wordCount } from './sentences';

/** A length of time for which a document says that it holds. */
export interface StatedTerm {
  term: Period;
  tokens: Token[];
  /** The date from which its own sentence counts it. */
  start: PrintedDate | undefined;
  /** What it counts from where no date is given, as in "from the date of purchase". */
  countsFrom: DateCue | undefined;
  /** It is a field's value, and not a part of the small print. */
  isField: boolean;
  isOfWarranty: boolean;
  isMereLength: boolean;
}

const MOST_TERMS = 40;
const LONGEST: Record<Period['unit'], number> = { day: 1100, week: 160, month: 360, year: 50 };

export const STARTING_CUES: DateCue[] = ['start', 'purchase', 'issue'];

const findSideTerms = languageFinder(
  ['sideMatters', 'sideTerms'] as const,
  (language, entry) => language[entry],
);

/** Two dates that lie a term apart are its start and its end, whatever verbs stand with them. */
function spans(
  { count, unit }: Period,
  first: PrintedDate,
  last: PrintedDate | undefined,
): boolean {
  const months = unit === 'year' ? count * 12 : unit === 'month' ? count : undefined;
  return first.readings.some((from) =>
    last?.readings.some((to) => exactMonths(from.date, to.date) === months),
  );
}

/** A form may put the unit in the label, and the count alone in the field: "Term (months) 36". */
function termsByLabel(passage: Passage, lines: Line[]): SpelledTerm[] {
  return findUnitLabels(passage.plain)
    .slice(0, MOST_TERMS)
    .flatMap(({ unit, ...label }) => {
      const value = valuesOf(passage, label, lines)
        .map(textOf)
        .find((text) => /^[1-9]\d{0,2}$/.test(text));
      const { start } = lineAt(passage, label.start);
      return value ? { start, end: label.end, term: { count: Number(value), unit } } : [];
    });
}

export function findStatedTerms(passages: Passage[], { lines, dates }: Surroundings): StatedTerm[] {
  return passages
    .flatMap((passage) =>
      [...findTerms(passage.plain), ...termsByLabel(passage, lines)].map((found) => ({
        ...found,
        passage,
      })),
    )
    .filter(({ term }) => term.count <= LONGEST[term.unit])
    .slice(0, MOST_TERMS)
    .flatMap(({ passage, term, ...span }) => {
      const own = dates.filter((date) => date.passage === passage);
      if (own.some((date) => date.start < span.end && span.start < date.end)) return [];

      const sentence = sentenceAround(passage, span);
      const line = lineAt(passage, span.start);
      const lead = passage.plain.slice(sentence.start, span.start);
      const neighbours = [
        linesBeside(lines, line, 'left')[0],
        linesInColumn(lines, line, 'above')[0],
      ];
      const label = neighbours.find(
        (other) => other && wordCount(lead) <= 1 && !/\d{3}/.test(plainOf(other)),
      );
      const before = label ? `${plainOf(label)} ${lead}` : lead;
      const after = passage.plain.slice(span.end, sentence.end).split(/[,;]/)[0]!;

      const around = `${before} ; ${passage.plain.slice(span.start, span.end)}${after.slice(0, 36)}`;
      const cues = findTermCues(around);
      const closeBy = `${before.slice(-60)} ; ${after.split(' ').slice(0, 4).join(' ')}`;
      if (cues.length === 0 || findSideTerms(closeBy).length > 0) return [];
      return {
        term,
        tokens: tokensIn(passage, span),
        start: own
          .filter(({ start }) => start >= sentence.start && start < sentence.end)
          .filter(
            (date, at, all) =>
              ['start', 'purchase', 'from'].includes(date.label?.cue ?? '') ||
              spans(term, date, all[at + 1]),
          )
          .sort((a, b) => Math.abs(a.start - span.end) - Math.abs(b.start - span.end))[0],
        countsFrom: findDateCues(after.slice(0, 70)).findLast(({ tag }) =>
          STARTING_CUES.includes(tag),
        )?.tag,
        isOfWarranty: cues.some(({ tag }) => tag === 'warrantyCues'),
        isMereLength: cues.every(({ start, end }) => isMereLength(around.slice(start, end))),
        isField: wordCount(before) <= 4 && (before.includes(':') || wordCount(lead) === 0),
      };
    });
}
