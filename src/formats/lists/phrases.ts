import { listOf, plainText, type Phrases } from '@/model/languages';

/** Plain words with a space between: "Policy-Nº" gives "policy no". */
export function wordsOf(text: string): string {
  return plainText(text.replaceAll('°', 'o'))
    .replaceAll('#', ' # ')
    .replace(/[\s!-"$-)+-/:-@[-`{-~«»]+/g, ' ')
    .trim();
}

/** For a pattern over `wordsOf` a text. */
export function anyPhrase(phrases: Phrases | string[]): string {
  const all = (Array.isArray(phrases) ? phrases : listOf(phrases)).map(wordsOf).filter(Boolean);
  const longestFirst = all.sort((one, other) => other.length - one.length);
  return `(?:${longestFirst.join('|').replaceAll('*', '\\S*')})`;
}

/** No name or set word is longer, and a long text is spared the work. */
export const LONGEST_PHRASE = 80;

/** Tests whether a text is one of the phrases and no more. */
export function isOneOf(phrases: Phrases | string[]): (text: string) => boolean {
  const pattern = new RegExp(`^${anyPhrase(phrases)}$`);
  return (text) => text.length <= LONGEST_PHRASE && pattern.test(wordsOf(text));
}

/** Tests whether one of the phrases stands anywhere in a text. */
export function hasOneOf(phrases: Phrases | string[]): (text: string) => boolean {
  const pattern = new RegExp(`(?:^| )${anyPhrase(phrases)}(?: |$)`);
  return (text) => text.length <= LONGEST_PHRASE && pattern.test(wordsOf(text));
}
