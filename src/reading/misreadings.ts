import { LANGUAGES, plainText } from '@/model/languages';
import type { Pausable } from '@/model/slices';
import { createLazyIndex } from './lazyIndexes';

const SHORTEST_TO_MEND = 5;
const TRUSTED_CONFIDENCE = 0.88;
const DOUBTFUL_CONFIDENCE = 0.5;
const SLASH_AS_DIGIT = /^([0-3]\d)[17/]([0-3]\d)[17/]((?:19|20)\d\d)$/;
const LABEL_RUN_INTO_DATE = /^(\w{1,6}\d|3)(?=\d\d([./])\d\d\2(?:19|20)\d\d$)/;

/** What an OCR model for English makes of letters that it doesn't have. */
const FOREIGN_LETTERS: Record<string, string[]> = {
  á: ['e', 'd', '4'],
  ä: ['e', 'd', 'ea', 'i'],
  ã: ['d', 'e'],
  ç: ['g', 'gc', 'cg'],
  í: ['f', 'l'],
  ñ: ['fi', 'ri', 'ii', 'fn', 'f'],
  ó: ['e', 'd', '6', 'eo'],
  ö: ['e', 'd', '6'],
  ú: ['i', 'd'],
  û: ['i', 'l', 'ii'],
  ü: ['ii', 'i', 'ti', 'li', 'iu', 'ui'],
};

function wordsIn(entry: unknown): string[] {
  if (typeof entry === 'object') return Object.values(entry ?? {}).flatMap(wordsIn);
  return (
    String(entry)
      .toLowerCase()
      .match(/[a-zß-ÿ]+/g) ?? []
  );
}

function withOneDropped(word: string): string[] {
  return [...word].map((_, at) => word.slice(0, at) + word.slice(at + 1));
}

function* collectWords(vocabularies: unknown[]): Pausable<string[]> {
  const wordLists: string[][] = [];
  for (const vocabulary of vocabularies) {
    wordLists.push(wordsIn(vocabulary));
    yield;
  }
  return wordLists.flat();
}

function* buildExactIndex(): Pausable<Map<string, string>> {
  const exact = new Map<string, string>();
  const known = yield* collectWords(Object.values(LANGUAGES));
  for (const word of known) {
    for (const letter of word) {
      for (const misread of FOREIGN_LETTERS[letter] ?? []) {
        if (word.length > 3 || letter === 'ñ')
          exact.set(plainText(word.replace(letter, misread)), plainText(word));
      }
    }
    yield;
  }
  for (const word of new Set(known)) {
    const plain = plainText(word);
    exact.set(plain, plain);
    yield;
  }
  return exact;
}

function* buildNearIndex(): Pausable<Map<string, string>> {
  const near = new Map<string, string>();
  const telling = yield* collectWords(
    Object.values(LANGUAGES).map(({ dateCues, months, kinds, labels }) => [
      dateCues,
      months,
      kinds,
      labels,
    ]),
  );
  for (const word of new Set(telling)) {
    const plain = plainText(word);
    if (plain.length < SHORTEST_TO_MEND) continue;
    for (const key of [plain, ...withOneDropped(plain)]) if (!near.has(key)) near.set(key, plain);
    yield;
  }
  return near;
}

const getExactIndex = createLazyIndex(buildExactIndex);
const getNearIndex = createLazyIndex(buildNearIndex);

/** An OCR word's plain text, with the usual slips undone where that gives a date or a known word. */
export function mended(plain: string, confidence: number, isOnBankCard: boolean): string {
  // In the typeface of embossed cards, the model takes 6 for "b", 4 for "%" and a slash for a comma.
  if (isOnBankCard && /^(?=.*\d)[\db%]{2}[/,.71]?[\db%]{2}$/.test(plain))
    return plain
      .replace(/b/g, '6')
      .replace(/%/g, '4')
      .replace(/^(..).(..)$/, '$1/$2');
  if (LABEL_RUN_INTO_DATE.test(plain)) return plain.replace(LABEL_RUN_INTO_DATE, '$1 ');
  if (
    /^[\dolis|]{1,4}([./-])[\dolis|]{1,2}\1[\dolis|]{2,4}\W?$|^(?:o\d|\do|2o\d\d)\W?$/.test(plain)
  ) {
    return plain.replace(/o/g, '0').replace(/[li|]/g, '1').replace(/s/g, '5');
  }
  const [, first, second, year] = SLASH_AS_DIGIT.exec(plain) ?? [];
  if (year && (plain.includes('/') || confidence < DOUBTFUL_CONFIDENCE))
    return `${first}/${second}/${year}`;

  const exact = getExactIndex();
  const near = getNearIndex();
  return plain
    .replace(/^(\d\d?)(?:[%*®”]+|tm)$/, '$1') // the raised "st" of "1st"
    .replace(/0(?=[ck]t)|(?<=n)0(?=v)/g, 'o')
    .replace(/[a-z]+(?:\d[a-z]+)?/g, (word) => {
      if (
        exact.has(word) ||
        word.length < SHORTEST_TO_MEND ||
        word.length > 30 ||
        confidence > TRUSTED_CONFIDENCE
      ) {
        return exact.get(word) ?? word;
      }
      return [word, ...withOneDropped(word)].map((key) => near.get(key)).find(Boolean) ?? word;
    });
}
