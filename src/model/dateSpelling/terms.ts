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

const NUMBERS = new Map(
  Object.values(LANGUAGES)
    .flatMap(({ numbers }) => Object.entries(numbers))
    .flatMap(([count, words]) =>
      listOf(plainText(words)).map((word) => [word, Number(count)] as const),
    ),
);

const COUNT = `((?<!\\d|\\d[.,/])\\d{1,4}(?!\\d|[.,/]\\d)|${WORD_START}${anyOf(NUMBERS.keys())}${WORD_END})`;
const UNIT = `${WORD_START}(${anyOf(UNITS.keys())})${WORD_END}`;
// Contracts say a number twice: "ten (10) years", "12 (doze) meses".
const REPEATED = `(?: ?\\([${LETTERS}\\d -]{1,30}\\)|\\))?`;
const COUNT_FIRST = new RegExp(`${COUNT}${REPEATED}[ -]{0,3}${UNIT}`, 'g');
// Italian contracts turn it round: "durata di anni quattro".
const UNIT_FIRST = new RegExp(`(?<= di )${UNIT} ${COUNT}`, 'g');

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
  ];
}

/** The length of time that one whole value gives, such as "24 months" or "zwei Jahre". */
export function readTermValue(value: string): Period | undefined {
  const text = plainText(value).trim().replace(/\.$/, '');
  return findTerms(text).find(({ start, end }) => start === 0 && end === text.length)?.term;
}
