import { daysBetween } from '@/model/calendar';
import { type Context, dayOf, STRENGTH } from './claims';
import { exactMonths } from './dayOrder';
import { KINDS } from './kinds';
import { isAnniversary, readsOf } from './legibility';
import type { PrintedDate } from './printedDates';
import type { SheetFacts } from './sheetFacts';
import { STARTING_CUES } from './statedTerms';

// What a date's distance from the sheet's other dates says of it, in any language.

const MOST_LINES_ON_AN_UNKNOWN_CARD = 50;
const DAYS_OF_CHILDHOOD = 21 * 365;

const isMultipleOf = (step: number, months: number): boolean => months > 0 && months % step === 0;

export function usuallyExpires({ kind }: Context): boolean {
  return kind !== undefined && KINDS[kind].expires === 'usually';
}

function otherDates(date: PrintedDate, passes: SheetFacts[]): PrintedDate[] {
  const own = readsOf(date, passes);
  return passes
    .flatMap(({ dates }) => dates)
    .filter((other) => !own.includes(other) && (!other.needsLabel || date.needsLabel));
}

export function isLatest(date: PrintedDate, passes: SheetFacts[], context: Context): boolean {
  return otherDates(date, passes).every((other) => dayOf(other, context) <= dayOf(date, context));
}

/** Whether it lies whole half years after a date that is labelled as a start. */
export function closesUsualTerm(
  date: PrintedDate,
  passes: SheetFacts[],
  context: Context,
): boolean {
  return otherDates(date, passes)
    .filter(({ label }) => label && STARTING_CUES.includes(label.cue))
    .some((start) => isMultipleOf(6, exactMonths(dayOf(start, context), dayOf(date, context))));
}

/** A card's labels are small and may be in any language, but its dates keep to a pattern. */
function strengthOnCard(date: PrintedDate, passes: SheetFacts[], context: Context): number {
  const day = dayOf(date, context);
  const others = otherDates(date, passes).map((other) => dayOf(other, context));
  const births = others.filter((other) => daysBetween(other, day) > DAYS_OF_CHILDHOOD);
  const closesYears = isAnniversary(date, passes, context.order);
  if (!context.kind) {
    if (!closesYears) return 0;
    return births.length > 0 ? STRENGTH.workedOut : STRENGTH.possible;
  }
  // Many cards run out on a birthday, and no card is issued on a day that is still to come.
  const isAhead = day > context.today && others.length > 0;
  const isBirthday =
    others.length > births.length && births.some((birth) => birth.slice(5) === day.slice(5));
  return closesYears || isAhead || isBirthday ? STRENGTH.workedOut : STRENGTH.possible;
}

function strengthOnPage(date: PrintedDate, passes: SheetFacts[], context: Context): number {
  const day = dayOf(date, context);
  const starts = otherDates(date, passes)
    .filter(
      ({ label, monthOnly }) => !monthOnly && label?.cue !== 'other' && label?.cue !== 'birth',
    )
    .map((other) => dayOf(other, context))
    .filter((start) => isMultipleOf(12, exactMonths(start, day)));
  if (!context.kind || date.monthOnly) return 0;
  if (starts.length === 0)
    return usuallyExpires(context) && day > context.today ? STRENGTH.possible : 0;
  // Rent and pay are reviewed on an anniversary itself, but its eve is always something's last day.
  const isEve = starts.every((start) => start.slice(5) !== day.slice(5));
  const hasNoReviews = ['insurance', 'warranty', 'certificate'].includes(context.kind);
  const isEnd = usuallyExpires(context)
    ? isEve || hasNoReviews
    : hasNoReviews && day > context.today;
  return isEnd ? STRENGTH.workedOut : STRENGTH.possible;
}

export function unlabelledStrength(
  date: PrintedDate,
  passes: SheetFacts[],
  context: Context,
): number {
  const { kind } = context;
  if (!isLatest(date, passes, context)) return 0;
  if (kind === 'paymentCard') return date.monthOnly ? STRENGTH.workedOut : 0;
  if (date.needsLabel) return 0;
  const isCard = kind
    ? usuallyExpires(context) && KINDS[kind].isPersonal
    : passes[0]!.lines.length < MOST_LINES_ON_AN_UNKNOWN_CARD;
  return (isCard ? strengthOnCard : strengthOnPage)(date, passes, context);
}
