import { overlap } from '@/model/bounds';
import { addPeriod, type CalendarDate, daysBetween } from '@/model/calendar';
import type { DateOrder } from '@/model/dateSpelling';
import type { DateCue, DocumentKind } from '@/model/languages';
import type { SuggestedDate, Suggestions } from '@/model/suggestions';
import { exactMonths, likeliestOrder, readingIn } from './dayOrder';
import { KINDS } from './kinds';
import type { PrintedDate } from './printedDates';
import { placeOn, type SheetFacts } from './sheetFacts';

/** One reason to take a date for the expiry. */
interface Claim extends SuggestedDate {
  /** How plainly the document says so. */
  strength: number;
  /** Its characters were read beyond doubt, and mean one date only. */
  isLegible: boolean;
  source: SheetFacts;
}

interface Context {
  sheets: SheetFacts[];
  kind: DocumentKind | undefined;
  order: DateOrder | undefined;
}

const STRENGTH = { zone: 10, named: 8, likely: 6, implied: 5, workedOut: 4, possible: 2 };
const LEAST_TO_SUGGEST = STRENGTH.workedOut;
const LEAST_LEAD = 1;
const CLEAR_CONFIDENCE = 0.9;
const MOST_ALTERNATIVES = 3;
const EARLIEST = '1980';
const YEARS_AHEAD = 50;

const CUE_STRENGTH: Partial<Record<DateCue, number>> = {
  expiry: STRENGTH.named,
  end: STRENGTH.likely,
  validity: STRENGTH.likely,
  renewal: STRENGTH.implied,
};

function usuallyExpires({ kind }: Context): boolean {
  return kind !== undefined && KINDS[kind].expires === 'usually';
}

/** Whether another date on the sheet is a whole number of years before it, as an issue date is. */
function isAnniversary(date: PrintedDate, source: SheetFacts, context: Context): boolean {
  const [last] = readingIn(date, context.order);
  return (
    !date.monthOnly &&
    passesOf(source, context)
      .flatMap(({ dates }) => dates)
      .some((other) => {
        const months = other.monthOnly
          ? 0
          : exactMonths(readingIn(other, context.order)[0]!, last!);
        return months > 0 && months % 12 === 0;
      })
  );
}

function passesOf({ file, sheet }: SheetFacts, { sheets }: Context): SheetFacts[] {
  return sheets.filter((other) => other.file === file && other.sheet === sheet);
}

/** A card's labels are small and may be in any language, but its dates keep to a pattern. */
function unlabelledStrength(date: PrintedDate, source: SheetFacts, context: Context): number {
  const { kind, order } = context;
  const isCard = kind === 'paymentCard';
  if (date.needsLabel && !(isCard && date.monthOnly)) return 0;
  if (!kind || !usuallyExpires(context) || !(isCard || KINDS[kind].isPersonal)) return 0;
  const own = readingIn(date, order)[0]!;
  if (
    source.dates.some(
      (other) => other.needsLabel === date.needsLabel && readingIn(other, order)[0]! > own,
    )
  )
    return 0;
  return isCard || isAnniversary(date, source, context) ? STRENGTH.workedOut : STRENGTH.possible;
}

function strengthOf(date: PrintedDate, source: SheetFacts, context: Context): number {
  const { label, period } = date;
  const implied = usuallyExpires(context) ? STRENGTH.implied : STRENGTH.possible;
  if (period) {
    const cue = period.label?.cue;
    const days = daysBetween(
      readingIn(period.opening, context.order)[0]!,
      readingIn(date, context.order)[0]!,
    );
    if (cue === 'other' || cue === 'birth' || period.opening.label?.cue === 'other' || days <= 0)
      return 0;
    if (cue === 'validity' || cue === 'expiry') return STRENGTH.named;
    if (date.needsLabel) return 0;
    return cue === 'start' ? STRENGTH.likely : days > 80 ? implied : STRENGTH.possible;
  }
  if (!label) return unlabelledStrength(date, source, context);
  if (date.needsLabel && label.isDistant) return 0;
  const strength = label.cue === 'until' ? implied - 1 : (CUE_STRENGTH[label.cue] ?? 0);
  if (!label.isDistant) return strength;
  return Math.max(strength - 2, unlabelledStrength(date, source, context));
}

/** OCR is believed where it is confident or two passes agree, and no more of them disagree. */
function isLegible(date: PrintedDate, source: SheetFacts, context: Context): boolean {
  if (!source.isOcr) return true;
  const weight = ({ tokens }: PrintedDate): number =>
    tokens.every(({ confidence }) => confidence >= CLEAR_CONFIDENCE) ? 2 : 1;
  const votes = passesOf(source, context)
    .flatMap(({ dates, isOcr }) => (isOcr ? dates : []))
    .filter((other) =>
      overlap(other.bounds, {
        ...date.bounds,
        top: (date.bounds.top + date.bounds.bottom) / 2,
        bottom: (date.bounds.top + date.bounds.bottom) / 2,
      }),
    )
    .filter((other) => date.monthOnly || !other.monthOnly)
    .map((other) =>
      other.readings[0]!.date === date.readings[0]!.date ? weight(other) : -weight(other),
    );
  return votes.reduce((sum, vote) => sum + vote, 0) >= 2;
}

function printedClaims(source: SheetFacts, context: Context): Claim[] {
  return source.dates.flatMap((printed) => {
    const strength = strengthOf(printed, source, context);
    if (strength < STRENGTH.possible) return [];
    const readings = readingIn(printed, context.order);
    const label = printed.label?.isDistant ? [] : (printed.label?.tokens ?? []);
    const place = placeOn(source, [
      ...(printed.period?.opening.tokens ?? []),
      ...label,
      ...printed.tokens,
    ]);
    const legible = readings.length === 1 && isLegible(printed, source, context);
    return readings.map((date) => ({ date, place, strength, isLegible: legible, source }));
  });
}

function zoneClaims(source: SheetFacts, { sheets }: Context): Claim[] {
  return source.zones.map(({ expiry: date, checked, tokens }) => {
    const isPrinted = sheets.some(({ dates }) =>
      dates.some(({ readings }) => readings.some((reading) => reading.date === date)),
    );
    const isReadAgain = sheets.some(
      (other) => other !== source && other.zones.some((zone) => zone.expiry === date),
    );
    const isLegible = checked === 'both' || isPrinted || (checked === 'expiry' && isReadAgain);
    return {
      date,
      place: placeOn(source, tokens),
      strength: isLegible ? STRENGTH.zone : STRENGTH.possible,
      isLegible,
      source,
    };
  });
}

/** The dates from which a term may count: those called a start or, without any, the date of issue. */
function startsOf({ sheets }: Context): { start: PrintedDate; source: SheetFacts }[] {
  const labelled = (cue: DateCue): ReturnType<typeof startsOf> =>
    sheets.flatMap((source) =>
      source.dates
        .filter(({ label, monthOnly }) => label?.cue === cue && !label.isDistant && !monthOnly)
        .map((start) => ({ start, source })),
    );
  return [labelled('start'), labelled('issue')].find(({ length }) => length > 0)?.slice(0, 6) ?? [];
}

function termClaims(source: SheetFacts, context: Context): Claim[] {
  return source.terms.flatMap(({ term, tokens, start: own }) =>
    (own ? [{ start: own, source }] : startsOf(context)).flatMap(
      ({ start, source: startSheet }) => {
        const readings = readingIn(start, context.order);
        const isBrief = term.unit === 'day' || term.unit === 'week';
        return readings.map((startDate) => ({
          date: addPeriod(startDate, term),
          startDate,
          term,
          place: placeOn(source, own ? [...tokens, ...own.tokens] : tokens),
          strength: own
            ? STRENGTH.implied
            : isBrief && context.kind !== 'warranty'
              ? STRENGTH.possible
              : STRENGTH.workedOut,
          isLegible:
            readings.length === 1 &&
            isLegible(start, startSheet, context) &&
            tokens.every(({ confidence }) => confidence > 0.5),
          source,
        }));
      },
    ),
  );
}

/** The best claim for each date, stronger where the document repeats it, and the strongest first. */
function ranked(claims: Claim[]): Claim[] {
  return [...new Set(claims.map(({ date }) => date))]
    .map((date) => {
      const same = claims
        .filter((claim) => claim.date === date)
        .sort((a, b) => b.strength - a.strength);
      const best = same[0]!;
      const repeats = same.filter(
        ({ source, strength }) =>
          strength >= LEAST_TO_SUGGEST &&
          (source === best.source || source.sheet !== best.source.sheet),
      );
      const bonus = best.term ? 0 : Math.min(Math.max(repeats.length - 1, 0), 2);
      return {
        ...best,
        strength: best.strength + bonus,
        isLegible: same.some((claim) => claim.isLegible),
      };
    })
    .sort(
      (a, b) =>
        b.strength - a.strength ||
        Number(b.isLegible) - Number(a.isLegible) ||
        Number(!!a.term) - Number(!!b.term),
    );
}

function isRival(claim: Claim, best: Claim): boolean {
  // Cover that ends on the 31st renews on the 1st: both name the same moment.
  if (Math.abs(daysBetween(claim.date, best.date)) <= 1) return false;
  const isOutvoted =
    !claim.isLegible && claim.source !== best.source && claim.source.sheet === best.source.sheet;
  return !isOutvoted && best.strength - claim.strength < LEAST_LEAD;
}

function suggested({ date, place, startDate, term }: Claim): SuggestedDate {
  return term ? { date, place, startDate, term } : { date, place };
}

/** A wrong date is far worse than none, so any doubt turns the answer into a choice. */
export function chooseExpiry(
  sheets: SheetFacts[],
  kind: DocumentKind | undefined,
  today: CalendarDate,
): Pick<Suggestions, 'expiry' | 'alternatives'> {
  const context = {
    sheets,
    kind,
    order: likeliestOrder(sheets.flatMap(({ orderSigns }) => orderSigns)),
  };
  const latest = addPeriod(today, { count: YEARS_AHEAD, unit: 'year' });
  const claims = ranked(
    sheets
      .flatMap((sheet) =>
        [zoneClaims, printedClaims, termClaims].flatMap((claimsOf) => claimsOf(sheet, context)),
      )
      .filter(({ date }) => date > EARLIEST && date < latest),
  );
  const offer = (choices: Claim[]): Pick<Suggestions, 'alternatives'> => ({
    alternatives: choices.slice(0, MOST_ALTERNATIVES).map(suggested),
  });

  // A receipt has no expiry, though its owner may want the end of the warranty that it mentions.
  if (kind && KINDS[kind].expires === 'never') {
    return offer(
      kind === 'receipt' || kind === 'invoice'
        ? claims.filter(({ term, strength }) => term && strength >= LEAST_TO_SUGGEST)
        : [],
    );
  }
  const [best] = claims;
  if (!best) return offer([]);
  const least = sheets.some(({ deniesExpiry }) => deniesExpiry)
    ? STRENGTH.likely
    : LEAST_TO_SUGGEST;
  const isSure =
    best.isLegible && best.strength >= least && !claims.some((claim) => isRival(claim, best));
  return isSure
    ? { expiry: suggested(best), alternatives: [] }
    : offer(claims.filter(({ strength }) => strength >= best.strength / 2));
}
