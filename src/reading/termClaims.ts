import { addDays, addPeriod } from '@/model/calendar';
import type { DateCue, DocumentKind } from '@/model/languages';
import { type Claim, type Context, dayOf, passesOf, STRENGTH } from './claims';
import { readingIn } from './dayOrder';
import { isLegible } from './legibility';
import type { PrintedDate } from './printedDates';
import { placeOn, type SheetFacts } from './sheetFacts';
import { STARTING_CUES, type StatedTerm } from './statedTerms';

const GOODS: (DocumentKind | undefined)[] = ['warranty', 'receipt', 'invoice', undefined];
const MOST_STARTS = 6;
const MOST_TERMS = 6;

interface Start {
  date: PrintedDate;
  source: SheetFacts;
}

function isFilledIn({ passage, start }: PrintedDate): boolean {
  return passage.plain.endsWith(': ', start);
}

/** The dates that a term may count from, and whether they are of the sort that it asks for. */
function startsOf(
  { countsFrom, isField }: StatedTerm,
  { sheets, kind }: Context,
): { starts: Start[]; fits: boolean } {
  const dates = sheets.flatMap((source) =>
    source.dates
      .filter((date) => !date.monthOnly && (date.label || !date.needsLabel))
      .map((date) => ({ date, source })),
  );
  const wanted = countsFrom ?? (kind === 'warranty' ? 'purchase' : 'start');
  for (const cue of [wanted, ...STARTING_CUES, undefined] as (DateCue | undefined)[]) {
    const starts = dates
      .filter(({ date: { label } }) => (label?.isDistant ? undefined : label?.cue) === cue)
      .slice(0, MOST_STARTS);
    // The date of a maker's printed terms says nothing of when the thing was bought.
    const fits =
      cue === wanted ||
      (cue === 'start' &&
        starts.every(({ date }) => isFilledIn(date) && date.label?.subject === 'warranty')) ||
      (wanted !== 'purchase' && kind !== 'warranty') ||
      (cue ? isField : starts.every(({ date }) => isFilledIn(date)));
    if (starts.length > 0) return { starts, fits };
  }
  return { starts: [], fits: false };
}

export function termClaims(source: SheetFacts, context: Context): Claim[] {
  return source.terms.slice(0, MOST_TERMS).flatMap((stated) => {
    const { term, tokens, start: own, isField } = stated;
    const { starts, fits } = own
      ? { starts: [{ date: own, source }], fits: true }
      : startsOf(stated, context);
    const isDeadline =
      (term.unit === 'day' || term.unit === 'week') && !own && !isField && !stated.countsFrom;
    // Contracts and policies are full of lengths of time that aren't their own.
    const isSmallPrint = stated.isOfWarranty
      ? !GOODS.includes(context.kind)
      : context.kind === 'insurance' && !own && !isField && !stated.countsFrom;
    const isOfCourse = stated.isMereLength && context.kind === 'certificate';
    const strength =
      !fits || isDeadline || isSmallPrint || isOfCourse
        ? STRENGTH.possible
        : own || isField
          ? STRENGTH.implied
          : STRENGTH.workedOut;
    return starts.flatMap((start) => {
      const readings = readingIn(start.date, context.order);
      const isClear =
        isLegible(start.date, passesOf(start.source, context), context.order) &&
        tokens.every(({ confidence }) => confidence > 0.5);
      return readings.map((startDate) => {
        const date = addPeriod(startDate, term);
        const claim = { strength, isLegible: readings.length === 1 && isClear, source };
        // Some count the first day and some don't, so a date that the sheet prints has the last word.
        const dayBefore = addDays(date, -1);
        const printed = source.dates.find(
          (other) => !other.monthOnly && dayOf(other, context) === dayBefore,
        );
        return printed
          ? { ...claim, date: dayBefore, place: placeOn(source, printed.tokens) }
          : {
              ...claim,
              date,
              startDate,
              term,
              place: placeOn(source, [...tokens, ...(own?.tokens ?? [])]),
            };
      });
    });
  });
}
