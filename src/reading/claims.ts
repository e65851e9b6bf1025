import { addDays, addPeriod, type CalendarDate, daysBetween } from '@/model/calendar';
import type { DateOrder } from '@/model/dateSpelling';
import type { DateCue, DocumentKind } from '@/model/languages';
import type { SuggestedDate } from '@/model/suggestions';
import { readingIn } from './dayOrder';
import { KINDS } from './kinds';
import { isAnniversary, isLegible, readsOf } from './legibility';
import { findDateCues, type Label, labelAround, type PrintedDate } from './printedDates';
import { findTermCues, sentenceAround, wordCount } from './sentences';
import { placeOn, type SheetFacts } from './sheetFacts';
import { STARTING_CUES, type StatedTerm } from './statedTerms';

/** One reason to take a date for the expiry. */
export interface Claim extends SuggestedDate {
  /** How plainly the document says so. */
  strength: number;
  /** Its characters were read beyond doubt, and mean one date only. */
  isLegible: boolean;
  source: SheetFacts;
}

/** What is known of the document as a whole. */
export interface Context {
  sheets: SheetFacts[];
  kind: DocumentKind | undefined;
  order: DateOrder | undefined;
}

export const STRENGTH = {
  zone: 12,
  namedPeriod: 9,
  named: 8,
  likely: 6,
  implied: 5,
  workedOut: 4,
  possible: 2,
};

const SHORTEST_UNNAMED_PERIOD_IN_DAYS = 150;
const MOST_STARTS = 6;
const MOST_TERMS = 6;
const PASSES_OVER_A_ZONE = 3;

function passesOf({ file, sheet, isOcr }: SheetFacts, { sheets }: Context): SheetFacts[] {
  return sheets.filter(
    (other) => other.file === file && other.sheet === sheet && other.isOcr === isOcr,
  );
}

function dayOf(date: PrintedDate, { order }: Context): CalendarDate {
  return readingIn(date, order)[0]!;
}

function usuallyExpires({ kind }: Context): boolean {
  return kind !== undefined && KINDS[kind].expires === 'usually';
}

function isLatest(date: PrintedDate, passes: SheetFacts[], context: Context): boolean {
  const own = readsOf(date, passes);
  return passes
    .flatMap(({ dates }) => dates)
    .every(
      (other) =>
        own.includes(other) ||
        (other.needsLabel && !date.needsLabel) ||
        dayOf(other, context) <= dayOf(date, context),
    );
}

/** A lease gives the expiry of its tenant's ID card, and a policy that of the card that pays it. */
function isOfAnotherDocument({ subject }: Label, { kind }: Context): boolean {
  if (!subject || !kind || subject === kind) return false;
  if (subject === 'passport' && kind === 'visa') return true;
  const isCarried =
    KINDS[subject].category === 'Identity' ||
    KINDS[subject].category === 'Vehicle' ||
    subject === 'paymentCard';
  return (
    isCarried &&
    !KINDS[kind].isPersonal &&
    kind !== 'paymentCard' &&
    KINDS[kind].category !== KINDS[subject].category
  );
}

/** A card's labels are small and may be in any language, but its dates keep to a pattern. */
function unlabelledStrength(date: PrintedDate, passes: SheetFacts[], context: Context): number {
  const { kind, order } = context;
  if (kind === 'paymentCard')
    return date.monthOnly && isLatest(date, passes, context) ? STRENGTH.workedOut : 0;
  const isCard = kind
    ? usuallyExpires(context) && KINDS[kind].isPersonal
    : passes[0]!.lines.length < 50;
  if (!isCard || date.needsLabel || !isLatest(date, passes, context)) return 0;
  if (!isAnniversary(date, passes, order)) return kind ? STRENGTH.possible : 0;
  const showsBirth = passes.some(({ dates }) =>
    dates.some(
      (other) => Math.abs(daysBetween(dayOf(other, context), dayOf(date, context))) > 21 * 365,
    ),
  );
  return kind || showsBirth ? STRENGTH.workedOut : STRENGTH.possible;
}

function periodStrength(
  date: PrintedDate,
  { opening, label }: NonNullable<PrintedDate['period']>,
  context: Context,
): number {
  const days = Math.max(
    ...readingIn(date, context.order).map((last, at) =>
      daysBetween(readingIn(opening, context.order).at(-at)!, last),
    ),
  );
  if (days <= 0 || opening.label?.cue === 'other' || date.label?.cue === 'other') return 0;
  switch (label?.cue) {
    case 'other':
    case 'birth':
      return 0;
    case 'validity':
    case 'expiry':
      return STRENGTH.namedPeriod;
    case 'start':
      return STRENGTH.likely;
    default:
      if (date.needsLabel && opening.needsLabel !== date.needsLabel) return 0;
      return usuallyExpires(context) &&
        (days > SHORTEST_UNNAMED_PERIOD_IN_DAYS || context.kind === 'visa')
        ? STRENGTH.implied
        : STRENGTH.possible;
  }
}

function labelledStrength(
  date: PrintedDate,
  label: Label,
  passes: SheetFacts[],
  context: Context,
): number {
  const { plain } = date.passage;
  const sentence = sentenceAround(date.passage, date);
  const lead = plain.slice(sentence.start, date.start);
  const speaksOfTerm = findTermCues(plain.slice(sentence.start, sentence.end)).length > 0;
  switch (label.cue) {
    case 'expiry':
      return STRENGTH.named;
    case 'end':
      // A course or a job that a certificate speaks of has an end too.
      return usuallyExpires(context) ||
        speaksOfTerm ||
        (!context.kind &&
          wordCount(lead) <= 3 &&
          !findDateCues(lead).some(({ tag }) => tag === 'start'))
        ? STRENGTH.likely
        : STRENGTH.possible;
    case 'renewal':
      return STRENGTH.implied;
    case 'validity': {
      const isNext =
        !date.passage.tokens.includes(label.tokens[0]!) ||
        wordCount(plain.slice(label.tokens.at(-1)!.end, date.start)) <= 2;
      const opensPeriod =
        /^ ?-/.test(plain.slice(date.end)) ||
        findDateCues(plain.slice(date.end, date.end + 12))[0]?.tag === 'until';
      return isNext && !opensPeriod && isLatest(date, passes, context) ? STRENGTH.likely : 0;
    }
    case 'until': {
      const isOfDocument =
        speaksOfTerm ||
        (usuallyExpires(context) && (wordCount(lead) <= 1 || label.subject === context.kind));
      return isOfDocument && isLatest(date, passes, context)
        ? STRENGTH.workedOut
        : STRENGTH.possible;
    }
    default:
      return 0;
  }
}

/** One pass may get the label right, and another the date. */
function labelOf(date: PrintedDate, passes: SheetFacts[]): Label | undefined {
  if (date.label && !date.label.isDistant) return date.label;
  const labels = [
    ...readsOf(date, passes).map(({ label }) => label),
    ...passes.filter(({ dates }) => !dates.includes(date)).map((pass) => labelAround(date, pass)),
  ];
  return labels.find((label) => label && !label.isDistant) ?? date.label;
}

function strengthOf(
  date: PrintedDate,
  label: Label | undefined,
  passes: SheetFacts[],
  context: Context,
): number {
  const reads = readsOf(date, passes);
  if (date.monthOnly && reads.some(({ monthOnly }) => !monthOnly)) return 0;
  if (
    passes.some(({ dates }) => dates.some(({ period }) => period && reads.includes(period.opening)))
  )
    return 0;
  if (label && isOfAnotherDocument(label, context)) return 0;
  if (date.period) return periodStrength(date, date.period, context);
  if (!label) return unlabelledStrength(date, passes, context);
  const strength = labelledStrength(date, label, passes, context);
  const isDisputed = reads.some(
    (other) =>
      other.label &&
      !other.label.isDistant &&
      [...STARTING_CUES, 'birth'].includes(other.label.cue),
  );
  if (isDisputed) return Math.min(strength, STRENGTH.possible);
  if (!label.isDistant) return date.needsLabel ? strength - 1 : strength;
  return Math.max(date.needsLabel ? 0 : strength - 2, unlabelledStrength(date, passes, context));
}

function printedClaims(source: SheetFacts, context: Context): Claim[] {
  const passes = passesOf(source, context);
  return source.dates.flatMap((printed) => {
    const label = labelOf(printed, passes);
    const strength = strengthOf(printed, label, passes, context);
    if (strength < STRENGTH.possible) return [];
    const readings = readingIn(printed, context.order);
    const named = label && !label.isDistant ? label.tokens : [];
    const place = placeOn(source, [
      ...(printed.period?.opening.tokens ?? []),
      ...named,
      ...printed.tokens,
    ]);
    const legible = readings.length === 1 && isLegible(printed, passes, context.order);
    return readings.map((date) => ({ date, place, strength, isLegible: legible, source }));
  });
}

function zoneClaims(source: SheetFacts, { sheets }: Context): Claim[] {
  return source.zones.map(({ expiry: date, checked, tokens }) => {
    const isPrinted = sheets.some(({ dates }) =>
      dates.some(({ readings }) => readings.some((reading) => reading.date === date)),
    );
    const others = sheets.flatMap((other) => (other === source ? [] : other.zones));
    const isReadAgain = others.some((zone) => zone.expiry === date);
    // With a character lost or added, one misreading in ten agrees with its check digit.
    const isUndisputed =
      tokens[0]!.confidence >= 0.9 ||
      (sheets.length >= PASSES_OVER_A_ZONE &&
        others.every((zone) => zone.checked === 'neither' || zone.expiry === date));
    const isLegible =
      isPrinted || (checked === 'both' && isUndisputed) || (checked !== 'neither' && isReadAgain);
    return {
      date,
      place: placeOn(source, tokens),
      strength: isLegible ? STRENGTH.zone : STRENGTH.possible,
      isLegible,
      source,
    };
  });
}

interface Start {
  date: PrintedDate;
  source: SheetFacts;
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
      (wanted !== 'purchase' && kind !== 'warranty') ||
      (isField && cue !== undefined);
    if (starts.length > 0) return { starts, fits };
  }
  return { starts: [], fits: false };
}

function termClaims(source: SheetFacts, context: Context): Claim[] {
  return source.terms.slice(0, MOST_TERMS).flatMap((stated) => {
    const { term, tokens, start: own, isField } = stated;
    const { starts, fits } = own
      ? { starts: [{ date: own, source }], fits: true }
      : startsOf(stated, context);
    const isDeadline =
      (term.unit === 'day' || term.unit === 'week') && !own && !isField && !stated.countsFrom;
    const strength =
      !fits || isDeadline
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

export function findClaims(context: Context): Claim[] {
  return context.sheets.flatMap((sheet) =>
    [zoneClaims, printedClaims, termClaims].flatMap((claimsOf) => claimsOf(sheet, context)),
  );
}
