import type { CalendarDate } from '@/model/calendar';
import { type DocumentKind, LANGUAGES, listOf } from '@/model/languages';
import { en } from '@/model/languages/en';
import type { Suggestions } from '@/model/suggestions';
import { chooseExpiry } from './expiry';
import { bestGuess, type Guess } from './fieldValues';
import { hintedKind, KINDS, likeliestKind } from './kinds';
import { asName, countryOf } from './parties';
import type { SheetFacts } from './sheetFacts';

const ZONE_WEIGHT = { checked: 10, repaired: 5, name: 3.9, unchecked: 2.4 };
const OWN_KIND_BONUS = 1.3;
const LONGEST_NAME = 60;
const MIN_NUMBER_CONFIDENCE = 0.5;

function kindOf(sheets: SheetFacts[]): DocumentKind | undefined {
  const zone = sheets.flatMap(({ zones }) => zones)[0];
  return zone?.kind ?? likeliestKind(sheets.flatMap(({ kindSigns }) => kindSigns));
}

/** What stands on the first sheets counts for most. */
function guessesOf(
  sheets: SheetFacts[],
  field: 'numbers' | 'holders' | 'issuers' | 'territories',
): Guess[] {
  return sheets.flatMap((facts) =>
    facts[field]
      .filter(({ text }) => text.length <= LONGEST_NAME)
      .map((guess) => ({
        ...guess,
        weight: guess.weight * Math.max(0.5, 1 - facts.sheet * 0.15),
      })),
  );
}

/** Sums the confidence of each pass that read `number`. */
function sumConfidence(sheets: SheetFacts[], number: string): number {
  return sheets.reduce((sum, { numbers, zones }) => {
    if (zones.some((zone) => zone.number?.text === number)) return sum + 1;
    const guess = numbers.find(({ text }) => text === number);
    return guess ? sum + (guess.confidence ?? 1) : sum;
  }, 0);
}

function numberOf(sheets: SheetFacts[], kind: DocumentKind | undefined): string | undefined {
  const mayBeIdentity = !kind || (KINDS[kind].category === 'Identity' && kind !== 'visa');
  const best = bestGuess([
    ...sheets
      .flatMap(({ zones }) => zones)
      .flatMap(({ number }) =>
        number ? { text: number.text, weight: ZONE_WEIGHT[number.trust] } : [],
      ),
    ...guessesOf(sheets, 'numbers')
      .filter(({ isOfIdentity }) => mayBeIdentity || !isOfIdentity)
      .map(({ text, weight, kinds }) => ({
        text,
        weight: kind && kinds?.includes(kind) ? weight * OWN_KIND_BONUS : weight,
      })),
  ]);
  // No fallback to the next guess, which is usually another number on the page.
  return best && sumConfidence(sheets, best) >= MIN_NUMBER_CONFIDENCE ? best : undefined;
}

/** Weighs all that has been read so far. `language` is the title's, as a tag such as "de-AT". */
export function suggest(sheets: SheetFacts[], today: CalendarDate, language = 'en'): Suggestions {
  const kind = kindOf(sheets);
  const traits = kind && KINDS[kind];
  const zones = sheets.flatMap((facts) => facts.zones);

  const number = numberOf(sheets, kind);
  const belongsTo = bestGuess([
    ...zones.flatMap(({ holder }) =>
      holder ? { text: asName(holder), weight: ZONE_WEIGHT.name } : [],
    ),
    ...guessesOf(sheets, 'holders'),
  ]);
  const isOfficial = traits?.category === 'Identity' || kind === 'drivingLicence';
  const issuer =
    bestGuess(
      zones.flatMap(({ states }) =>
        states.flatMap((code, at) =>
          countryOf(code)
            ? {
                text: countryOf(code)!,
                weight: at === 0 ? 3 : kind === 'visa' || kind === 'residencePermit' ? 0 : 1,
              }
            : [],
        ),
      ),
    ) ??
    (isOfficial ? bestGuess(guessesOf(sheets, 'territories')) : undefined) ??
    bestGuess(guessesOf(sheets, 'issuers'));

  const name = kind && listOf((LANGUAGES[language.slice(0, 2)] ?? en).kinds[kind][0])[0];
  const whose = traits?.isPersonal ? (belongsTo ?? issuer) : (issuer ?? belongsTo);
  const title = name && whose ? `${name} – ${whose}` : name;

  const hint = kind ?? hintedKind(sheets.flatMap(({ kindSigns }) => kindSigns));
  const category = hint && KINDS[hint].category;

  const fields = Object.entries({ number, issuer, category, belongsTo, title });
  return {
    ...chooseExpiry(sheets, kind, today),
    ...Object.fromEntries(fields.filter(([, value]) => value)),
  };
}
