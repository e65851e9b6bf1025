import { addPeriod, type CalendarDate, daysBetween } from '@/model/calendar';
import type { DateOrder } from '@/model/dateSpelling';
import type { DocumentKind } from '@/model/languages';
import type { SuggestedDate, Suggestions } from '@/model/suggestions';
import { type Claim, type Context, passesOf, STRENGTH } from './claims';
import { likeliestOrder, readingIn, signOfHighDay } from './dayOrder';
import { hintedKind, KINDS, surelyNeverExpires } from './kinds';
import { isCredible } from './legibility';
import { printedClaims } from './printedClaims';
import type { SheetFacts } from './sheetFacts';
import { STARTING_CUES } from './statedTerms';
import { termClaims } from './termClaims';
import { zoneClaims } from './zoneClaims';

type Verdict = Pick<Suggestions, 'expiry' | 'alternatives'>;

const LEAST_LEAD = 1;
const MOST_ALTERNATIVES = 3;
const EARLIEST = '1980';
const YEARS_AHEAD = 50;

/** The best claim for each date, stronger where the document repeats it, and the strongest first. */
function ranked(claims: Claim[]): Claim[] {
  return [...new Set(claims.map(({ date }) => date))]
    .map((date) => {
      const same = claims
        .filter((claim) => claim.date === date)
        .sort((a, b) => b.strength - a.strength);
      const [best, ...others] = same as [Claim, ...Claim[]];
      const repeats = others.filter(
        (claim) => claim.strength >= STRENGTH.workedOut && !isAnotherPass(claim, best),
      );
      const bonus = best.term ? 0 : Math.min(repeats.length, 2);
      // The owner can check a printed date far more easily than the zone's.
      const { place } =
        (best.strength === STRENGTH.zone &&
          others.find(
            ({ strength, term }) =>
              strength < STRENGTH.zone && strength > STRENGTH.possible && !term,
          )) ||
        best;
      return {
        ...best,
        place,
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

function isAnotherPass({ source: a }: Claim, { source: b }: Claim): boolean {
  return a !== b && a.file === b.file && a.sheet === b.sheet;
}

function isRival(claim: Claim, best: Claim): boolean {
  // Cover that ends on the 31st renews on the 1st: both name the same moment.
  if (Math.abs(daysBetween(claim.date, best.date)) <= 1) return false;
  const isOutvoted = !claim.isLegible && isAnotherPass(claim, best);
  return !isOutvoted && best.strength - claim.strength < LEAST_LEAD;
}

/** Nothing expires before it begins, so one of the two dates was misread or misunderstood. */
function precedesEveryStart({ date, strength }: Claim, { sheets, order }: Context): boolean {
  const starts = sheets
    .flatMap(({ dates }) => dates)
    .filter(
      ({ label, needsLabel }) =>
        label && !label.isDistant && !needsLabel && STARTING_CUES.includes(label.cue),
    )
    .flatMap((start) => readingIn(start, order));
  return strength < STRENGTH.zone && starts.length > 0 && starts.every((start) => start >= date);
}

/** One misread digit must not turn every date on the sheet round. */
function orderOf(sheets: SheetFacts[]): DateOrder | undefined {
  return likeliestOrder(
    sheets.flatMap((sheet) => {
      const passes = passesOf(sheet, { sheets });
      const credible = sheet.dates.filter((date) => isCredible(date, passes));
      return [...sheet.orderSigns, ...credible.flatMap(signOfHighDay)];
    }),
  );
}

function suggested({ date, place, startDate, term }: Claim): SuggestedDate {
  return term ? { date, place, startDate, term } : { date, place };
}

function choiceOf(claims: Claim[]): Verdict {
  return { alternatives: claims.slice(0, MOST_ALTERNATIVES).map(suggested) };
}

/** A wrong date is far worse than none, so any doubt turns the answer into a choice. */
export function chooseExpiry(
  sheets: SheetFacts[],
  kind: DocumentKind | undefined,
  today: CalendarDate,
): Verdict {
  const context = { sheets, kind, today, order: orderOf(sheets) };
  const latest = addPeriod(today, { count: YEARS_AHEAD, unit: 'year' });
  const claims = ranked(
    sheets
      .flatMap((sheet) =>
        [zoneClaims, printedClaims, termClaims].flatMap((claimsOf) => claimsOf(sheet, context)),
      )
      .filter(({ date }) => date > EARLIEST && date < latest),
  );
  const [best] = claims;
  if (!best) return choiceOf([]);

  if (
    best.strength < STRENGTH.zone &&
    surelyNeverExpires(sheets.flatMap(({ kindSigns }) => kindSigns))
  ) {
    // A receipt has no expiry, though its owner may want the end of the warranty that it mentions.
    const isPurchase = kind === 'receipt' || kind === 'invoice';
    return choiceOf(claims.filter(({ strength }) => isPurchase && strength >= STRENGTH.workedOut));
  }

  const hint = kind ?? hintedKind(sheets.flatMap(({ kindSigns }) => kindSigns));
  const isUnlikely = hint && KINDS[hint].expires === 'never';
  const least = isUnlikely
    ? STRENGTH.named
    : sheets.some(({ deniesExpiry }) => deniesExpiry)
      ? STRENGTH.likely
      : STRENGTH.workedOut;
  const isSure =
    best.isLegible &&
    best.strength >= least &&
    !claims.some((claim) => isRival(claim, best)) &&
    !precedesEveryStart(best, context);
  return isSure
    ? { expiry: suggested(best), alternatives: [] }
    : choiceOf(claims.filter(({ strength }) => strength >= best.strength / 2));
}
