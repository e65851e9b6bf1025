import { type Period, PERIOD_UNITS } from '../calendar';
import { inEveryLanguage, LANGUAGES, listOf, plainText } from '../languages';
import { anyOf, LETTERS, type Span, WORD_END, WORD_START } from './patterns';

export interface SpelledTerm extends Span {
  term: Period;
}

const UNITS = new Map(
  PERIOD_UNITS.flatMap((unit) =>
    inEveryLanguage(({ units }) => units[unit]).map((word) => [word, unit] as const),
  ),
);

function countsIn(entry: 'numbers' | 'namedTerms'): Map<string, number> {
  return new Map(
    Object.values(LANGUAGES)
      .flatMap((language) => Object.entries(language[entry]))
      .flatMap(([count, words]) =>
        listOf(plainText(words)).map((word) => [word, Number(count)] as const),
      ),
  );
}

const NUMBERS = countsIn('numbers');
const NAMED_MONTHS = countsIn('namedTerms');

const COUNT = `((?<!\\d|\\d[.,/])\\d{1,4}(?!\\d|[.,/]\\d)|${WORD_START}${anyOf(NUMBERS.keys())}${WORD_END})`;
const UNIT = `${WORD_START}(${anyOf(UNITS.keys())})${WORD_END}`;
// Contracts say a number twice: "ten (10) years", "12 (doze) meses".
const REPEATED = `(?: ?\\([${LETTERS}\\d -]{1,30}\\)|\\))?`;
const COUNT_FIRST = new RegExp(`${COUNT}${REPEATED}[ -]{0,3}${UNIT}`, 'g');
// Italian contracts turn it round: "durata di anni quattro".
const UNIT_FIRST = new RegExp(`(?<= di )${UNIT} ${COUNT}`, 'g');
const UNIT_IN_LABEL = new RegExp(`[(,] ?(?:[a-z]{2} )?${UNIT}\\.?(?:\\)|(?=:|$))`, 'g');
const NAMED = new RegExp(
  `(?<![\\d-])${WORD_START}${anyOf(NAMED_MONTHS.keys()).replaceAll('[ -]', `${REPEATED} `)}${WORD_END}`,
  'g',
);

function namedTerm({ 0: text, index }: RegExpExecArray): SpelledTerm {
  const months = NAMED_MONTHS.get(text.replace(/ ?\(.*\)|\)/, ''))!;
  const term: Period =
    months % 12 === 0 ? { count: months / 12, unit: 'year' } : { count: months, unit: 'month' };
  return { start: index, end: index + text.length, term };
}

function spelledTerm(match: RegExpExecArray, countText = '', unitText = ''): SpelledTerm[] {
  const count = NUMBERS.get(countText.replaceAll('-', ' ')) ?? Number(countText);
  const unit = UNITS.get(unitText.replaceAll('-', ' '));
  if (!unit || count === 0) return [];
  return [{ start: match.index, end: match.index + match[0].length, term: { count, unit } }];
}

/** Every length of time in a text that has been through `plainText`. */
export function findTerms(text: string): SpelledTerm[] {
  return [
    ...[...text.matchAll(COUNT_FIRST)].flatMap((match) => spelledTerm(match, match[1], match[2])),
    ...[...text.matchAll(UNIT_FIRST)].flatMap((match) => spelledTerm(match, match[2], match[1])),
    ...[...text.matchAll(NAMED)].map(namedTerm),
  ];
}

/** Every unit that closes a label, as in "term (months)" or "term, months:". */
export function findUnitLabels(text: string): (Span & Pick<Period, 'unit'>)[] {
  return Array.from(text.matchAll(UNIT_IN_LABEL), ({ 0: label, 1: unit = '', index }) => ({
    start: index,
    end: index + label.length,
    unit: UNITS.get(unit.replaceAll('-', ' '))!,
  }));
}

/** The length of time that one whole value gives, such as "24 months" or "zwei Jahre". */
export function readTermValue(value: string): Period | undefined {
  const text = plainText(value).trim().replace(/\.$/, '');
  if (text === '') return undefined;
  return findTerms(text).find(({ start, end }) => start === 0 && end === text.length)?.term;
}
