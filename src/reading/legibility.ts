import { centreY, overlap } from '@/model/bounds';
import type { DateOrder } from '@/model/dateSpelling';
import { exactMonths, readingIn } from './dayOrder';
import { leastConfidence } from './fieldValues';
import type { PrintedDate } from './printedDates';
import type { SheetFacts } from './sheetFacts';

const ENOUGH_VOTES = 1.95;
const CREDIBLE_VOTES = 0.85;
const LONGEST_VALIDITY_IN_YEARS = 20;

/** What each pass over a sheet read at a date's place. */
export function readsOf(date: PrintedDate, passes: SheetFacts[]): PrintedDate[] {
  const { bounds } = date;
  const middle = { ...bounds, top: centreY(bounds), bottom: centreY(bounds) };
  return passes.flatMap(({ dates }) =>
    dates.includes(date) ? date : dates.filter((other) => overlap(other.bounds, middle)),
  );
}

/** Whether another date is a whole number of years before it, as an issue date usually is. */
export function isAnniversary(
  date: PrintedDate,
  passes: SheetFacts[],
  order: DateOrder | undefined,
): boolean {
  return (
    !date.monthOnly &&
    passes
      .flatMap(({ dates }) => dates)
      .some((other) => {
        const years = other.monthOnly
          ? 0
          : exactMonths(readingIn(other, order)[0]!, readingIn(date, order)[0]!) / 12;
        return Number.isInteger(years) && years > 0 && years <= LONGEST_VALIDITY_IN_YEARS;
      })
  );
}

const spellingOf = ({ passage, start, end }: PrintedDate): string =>
  passage.plain.slice(start, end);
const hasFullYear = (date: PrintedDate): boolean => /\d{4}/.test(spellingOf(date));

function hasOnlyShortYear(date: PrintedDate, passes: SheetFacts[]): boolean {
  const own = readsOf(date, passes);
  const others = passes
    .flatMap(({ dates }) => dates)
    .filter((other) => !own.includes(other) && !other.needsLabel);
  return !date.monthOnly && !hasFullYear(date) && others.length > 0 && others.every(hasFullYear);
}

/** Whether OCR kept only the century of the year, as in "29 NOV 20" beside "30 NOV 2009". */
export function hasTruncatedYear(date: PrintedDate, passes: SheetFacts[]): boolean {
  return !!passes[0]?.isOcr && /\D20$/.test(spellingOf(date)) && hasOnlyShortYear(date, passes);
}

function votesOf(date: PrintedDate, passes: SheetFacts[]): number {
  // Nobody pads one part and not the other, or shortens one year alone, so digits were lost.
  if (hasOnlyShortYear(date, passes) || /^(?:0\d\W+\d|\d\W+0\d)\W/.test(spellingOf(date)))
    return 0.2;
  const confidence = leastConfidence(date.tokens.filter(({ plain }) => /\d/.test(plain)));
  return confidence >= 0.93 ? 2 : confidence >= 0.85 ? 1.2 : confidence >= 0.6 ? 0.9 : 0.6;
}

/** Passes that read it otherwise count against it. */
function netVotes(date: PrintedDate, passes: SheetFacts[]): number {
  return readsOf(date, passes)
    .filter((other) => date.monthOnly || !other.monthOnly)
    .reduce(
      (sum, other) =>
        sum +
        votesOf(other, passes) * (other.readings[0]!.date === date.readings[0]!.date ? 1 : -1),
      0,
    );
}

/** Whether OCR more likely read it right than wrong. */
export function isCredible(date: PrintedDate, passes: SheetFacts[]): boolean {
  return !passes[0]?.isOcr || netVotes(date, passes) >= CREDIBLE_VOTES;
}

/** OCR is believed where it is very confident or its passes agree. */
export function isLegible(
  date: PrintedDate,
  passes: SheetFacts[],
  order: DateOrder | undefined,
): boolean {
  if (!passes[0]?.isOcr) return true;
  const votes = netVotes(date, passes);
  // A month and year may be what is left of a full date, so one read of it is never enough.
  const doubt = date.monthOnly ? 0.5 : 0;
  // An anniversary vouches for the day and the month, but not for the year.
  return votes + (isAnniversary(date, passes, order) ? 0.7 : 0) >= ENOUGH_VOTES + doubt;
}
