import { daysBetween } from '@/model/calendar';
import { type Claim, type Context, dayOf, passesOf, STRENGTH } from './claims';
import { findDateCues, type Label, wordsBetween } from './dateLabels';
import { closesUsualTerm, isLatest, unlabelledStrength, usuallyExpires } from './datePatterns';
import { exactMonths, readingIn } from './dayOrder';
import { KINDS } from './kinds';
import { labelAround } from './labelsByPlace';
import { hasTruncatedYear, isLegible, readsOf } from './legibility';
import { languageFinder } from './phrases';
import type { PrintedDate } from './printedDates';
import {
  findSideMatters,
  findTermCues,
  isMereLength,
  sentenceAround,
  wordCount,
} from './sentences';
import { placeOn, type SheetFacts } from './sheetFacts';
import { STARTING_CUES } from './statedTerms';

const LONGEST_PASSING_PERIOD_IN_DAYS = 150;

const findExtensions = languageFinder(['extension'], ({ extensions }) => extensions);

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

function unnamedPeriodStrength(
  date: PrintedDate,
  opening: PrintedDate,
  passes: SheetFacts[],
  context: Context,
): number {
  if (!usuallyExpires(context)) return STRENGTH.possible;
  const [first, last] = [dayOf(opening, context), dayOf(date, context)];
  if (daysBetween(first, last) > LONGEST_PASSING_PERIOD_IN_DAYS || context.kind === 'visa')
    return STRENGTH.implied;
  // Bills and wages are for a month or a quarter.
  if ([1, 3].includes(exactMonths(first, last))) return STRENGTH.possible;
  // Another short one may be a trip or a sublet, where the document opens with it and names no other.
  const own = readsOf(date, passes);
  const isAlone = context.sheets.every(({ dates }) =>
    dates.every((other) => !other.period || own.includes(other)),
  );
  const hasOwnStart = passes.some(({ dates }) => dates.some(({ label }) => label?.cue === 'start'));
  return isAlone && !hasOwnStart && passes[0]!.sheet === 0 && isLatest(date, passes, context)
    ? STRENGTH.workedOut
    : STRENGTH.possible;
}

function periodStrength(
  date: PrintedDate,
  { opening, label }: NonNullable<PrintedDate['period']>,
  passes: SheetFacts[],
  context: Context,
): number {
  const days = Math.max(
    ...readingIn(date, context.order).map((last, at) =>
      daysBetween(readingIn(opening, context.order).at(-at)!, last),
    ),
  );
  if (days <= 0 || opening.label?.cue === 'other' || date.label?.cue === 'other') return 0;
  if (
    context.kind === 'certificate' &&
    label &&
    isMereLength(label.tokens.map(({ plain }) => plain).join(' '))
  )
    return STRENGTH.possible;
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
      return unnamedPeriodStrength(date, opening, passes, context);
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
      return STRENGTH.named + Number(closesUsualTerm(date, passes, context));
    case 'end':
      // A course or a project that the document speaks of has an end too.
      if (speaksOfTerm) return STRENGTH.likely + Number(usuallyExpires(context));
      if (context.kind)
        return usuallyExpires(context) &&
          (wordCount(lead) <= 3 || label.subject || hasStart || KINDS[context.kind].isPersonal)
          ? STRENGTH.likely
          : Math.max(STRENGTH.possible, unlabelledStrength(date, passes, context));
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

/** A renewal names the old end as plainly as the new one. */
function withExtension(
  date: PrintedDate,
  strength: number,
  passes: SheetFacts[],
  context: Context,
): number {
  const lead = date.passage.plain.slice(sentenceAround(date.passage, date).start, date.start);
  const isNewEnd =
    strength >= STRENGTH.workedOut &&
    findExtensions(lead).length > 0 &&
    findSideMatters(lead).length === 0 &&
    isLatest(date, passes, context);
  return isNewEnd ? STRENGTH.extended : strength;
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
  if (date.period)
    return withExtension(date, periodStrength(date, date.period, passes, context), passes, context);
  if (!label) return unlabelledStrength(date, passes, context);
  const strength = withExtension(
    date,
    labelledStrength(date, label, passes, context),
    passes,
    context,
  );
  const isDisputed = reads.some(
    (other) =>
      other.label &&
      !other.label.isDistant &&
      [...STARTING_CUES, 'birth', 'other'].includes(other.label.cue),
  );
  if (isDisputed) return Math.min(strength, STRENGTH.possible);
  const byPattern =
    label.isDistant || label.cue === 'until' ? unlabelledStrength(date, passes, context) : 0;
  if (!label.isDistant) return Math.max(date.needsLabel ? strength - 1 : strength, byPattern);
  return Math.max(date.needsLabel ? 0 : strength - 2, byPattern);
}

export function printedClaims(source: SheetFacts, context: Context): Claim[] {
  const passes = passesOf(source, context);
  return source.dates.flatMap((printed) => {
    const label = labelOf(printed, passes);
    const strength = strengthOf(printed, label, passes, context);
    if (strength < STRENGTH.possible || hasTruncatedYear(printed, passes)) return [];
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
