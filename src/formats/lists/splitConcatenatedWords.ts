import { PERIOD_UNITS } from '@/model/calendar';
import { inEveryLanguage, listOf } from '@/model/languages';
import { COLUMN_NAMES, EXPIRY_WORDS, NUMBERED, SMALL_WORDS } from './listWords';
import { isOneOf, wordsOf } from './phrases';

const MIN_WORD_LENGTH = 2;

const HEADER_WORDS = [
  ...[...Object.values(COLUMN_NAMES).flat(), EXPIRY_WORDS, NUMBERED, SMALL_WORDS].flatMap(listOf),
  ...PERIOD_UNITS.flatMap((unit) => inEveryLanguage(({ units }) => units[unit])),
  ...inEveryLanguage(({ dateCues }) => Object.values(dateCues).join(',')),
  ...inEveryLanguage(({ labels }) => labels.number),
].flatMap((phrase) => wordsOf(phrase).split(' '));

const VOCABULARY = new Set(HEADER_WORDS.filter((word) => word.length >= MIN_WORD_LENGTH));

/** Also matches a stem such as `expir*`, which has no known end and so must be the last word. */
const isLastWord = isOneOf([...VOCABULARY]);
const isStopWord = isOneOf(SMALL_WORDS);

/** Splits "validuntil" into "valid until". Returns `undefined` unless every word is known. */
export function splitConcatenatedWords(text: string): string | undefined {
  // Maps a start index to the words of `text` from that index on.
  const wordsByStart = new Map<number, string[]>();
  for (let start = text.length - MIN_WORD_LENGTH; start >= 0; start--) {
    const suffix = text.slice(start);
    if (isLastWord(suffix)) wordsByStart.set(start, [suffix]);
    if (VOCABULARY.has(suffix)) continue;
    for (let end = start + MIN_WORD_LENGTH; end < text.length; end++) {
      const word = text.slice(start, end);
      const laterWords = wordsByStart.get(end);
      if (laterWords && VOCABULARY.has(word)) wordsByStart.set(start, [word, ...laterWords]);
    }
  }

  const words = wordsByStart.get(0);
  const firstWord = words?.[0] ?? '';
  // In "invalid" or "determination", the leading stop word is only a prefix.
  const startsWithPrefix = firstWord.length <= 3 && isStopWord(firstWord);
  return startsWithPrefix ? undefined : words?.join(' ');
}
