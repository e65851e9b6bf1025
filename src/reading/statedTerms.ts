import type { Period } from '@/model/calendar';
import { findTerms } from '@/model/dateSpelling/terms';
import {
  lineAt,
  linesBeside,
  linesInColumn,
  type Passage,
  plainOf,
  type Token,
  tokensIn,
} from './layout';
import type { PrintedDate, Surroundings } from './printedDates';
import { findSideMatters, findTermCues, sentenceAround, wordCount } from './sentences';

/** A length of time for which a document says that it holds. */
export interface StatedTerm {
  term: Period;
  tokens: Token[];
  /** The date from which its own sentence counts it. */
  start: PrintedDate | undefined;
}

const MOST_TERMS = 40;
const LONGEST: Record<Period['unit'], number> = { day: 1100, week: 160, month: 360, year: 50 };

export function findStatedTerms(passages: Passage[], { lines, dates }: Surroundings): StatedTerm[] {
  return passages
    .flatMap((passage) => findTerms(passage.plain).map((found) => ({ ...found, passage })))
    .filter(({ term }) => term.count <= LONGEST[term.unit])
    .slice(0, MOST_TERMS)
    .flatMap(({ passage, term, ...span }) => {
      const own = dates.filter((date) => date.passage === passage);
      if (own.some((date) => date.start < span.end && span.start < date.end)) return [];

      const sentence = sentenceAround(passage, span);
      const line = lineAt(passage, span.start);
      const lead = passage.plain.slice(sentence.start, span.start);
      const [label] =
        wordCount(lead) > 1
          ? []
          : [...linesBeside(lines, line, 'left'), ...linesInColumn(lines, line, 'above')].filter(
              (other) => !/\d{3}/.test(plainOf(other)),
            );
      const before = label ? `${plainOf(label)} ${lead}` : lead;
      const after = passage.plain.slice(span.end, sentence.end).split(/[,;]/)[0]!.slice(0, 36);

      const isOwn = findTermCues(`${before} ; ${after}`).length > 0;
      if (!isOwn || findSideMatters(`${before.slice(-70)} ; ${after}`).length > 0) return [];
      const start = own.find(
        (date) =>
          date.start >= sentence.start &&
          date.start < sentence.end &&
          (date.label?.cue === 'start' || date.label?.cue === 'from'),
      );
      return { term, tokens: tokensIn(passage, span), start };
    });
}
