/** The letters of plain text, for a character class. */
export const LETTERS = 'a-zа-я';

export const WORD_START = `(?<![${LETTERS}])`;
export const WORD_END = `(?![${LETTERS}])`;

/** Matches any of these words. The longest come first, so that none is cut short. */
export function anyOf(words: Iterable<string>): string {
  const longestFirst = [...words].sort((a, b) => b.length - a.length);
  return `(?:${longestFirst.join('|').replaceAll(' ', '[ -]').replaceAll('.', '\\.')})`;
}

/** Where something stands in a text. */
export interface Span {
  start: number;
  end: number;
}
