import { daysBetween } from '@/model/calendar';
import { type Claim, type Context, dayOf, passesOf, STRENGTH } from './claims';
import { findDateCues, type Label, wordsBetween } from './dateLabels';
import { readingIn } from './dayOrder';
import { KINDS } from './kinds';
import { labelAround } from './labelsByPlace';
import { isAnniversary, isLegible, readsOf } from './legibility';
import type { PrintedDate } from './printedDates';
import { findTermCues, sentenceAround, wordCount } from './sentences';
import { placeOn, type SheetFacts } from './sheetFacts';
import { STARTING_CUES } from './statedTerms';

const SHORTEST_UNNAMED_PERIOD_IN_DAYS = 150;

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
  const hasStart = passes.some(
    ({ dates }) => dates[dates.indexOf(date) - 1]?.label?.cue === 'start',
  );
  const wordsAfterLabel = date.passage.tokens.includes(label.tokens[0]!)
    ? wordsBetween(date.passage, label.tokens.at(-1)!.end, date.start)
    : 0;
  // There is a day, though a misread one or, as in "el veintidós de junio", an unknown word.
  const hidesDay = /\d\S{0,2} $/.test(lead) || (wordsAfterLabel > 0 && / [a-z]{2} $/.test(lead));
  if (date.monthOnly && hidesDay) return STRENGTH.possible;
  switch (label.cue) {
    case 'expiry':
      return STRENGTH.named;
    case 'end':
      // A course or a project that the document speaks of has an end too.
      if (speaksOfTerm) return STRENGTH.likely;
      if (context.kind)
        return usuallyExpires(context) && (wordCount(lead) <= 3 || label.subject || hasStart)
          ? STRENGTH.likely
          : STRENGTH.possible;
      return wordCount(lead) <= 3 ? STRENGTH.likely : STRENGTH.possible;
    case 'renewal':
      return STRENGTH.implied;
    case 'validity': {
      const opensPeriod =
        /^ ?-/.test(plain.slice(date.end)) ||
        findDateCues(plain.slice(date.end, date.end + 12))[0]?.tag === 'until';
      return wordsAfterLabel <= (lead.endsWith(': ') ? 4 : 1) &&
        !opensPeriod &&
        isLatest(date, passes, context)
        ? STRENGTH.likely
        : 0;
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

export function printedClaims(source: SheetFacts, context: Context): Claim[] {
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
