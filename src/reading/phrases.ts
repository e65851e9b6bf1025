import type { Span } from '@/model/dateSpelling/patterns';
import {
  type CardWords,
  inEveryLanguage,
  type Language,
  listOf,
  onEveryCard,
  type Phrases,
  plainText,
} from '@/model/languages';
import type { Pausable } from '@/model/slices';
import { createLazyIndex } from './lazyIndexes';

export interface Found<Tag> extends Span {
  tag: Tag;
}

export type PhraseFinder<Tag> = (plain: string) => Found<Tag>[];

type TaggedPhrases<Tag> = readonly [Tag, Phrases];

interface Branch<Tag> {
  next: Map<string, Branch<Tag>>;
  endings: { tag: Tag; isStem: boolean; mostGaps: number }[];
}

const GAPS = " .'-/()";
const WIDEST_GAP = 3;

function isLetter(character = ''): boolean {
  return (character >= 'a' && character <= 'z') || (character >= 'а' && character <= 'я');
}

function wordStarts(plain: string): number[] {
  return Array.from(plain.matchAll(/[a-zа-я]+|#/g), ({ index }) => index);
}

function* buildTrie<Tag>(entries: TaggedPhrases<Tag>[]): Pausable<Branch<Tag>> {
  const root: Branch<Tag> = { next: new Map(), endings: [] };
  for (const [tag, phrases] of entries) {
    for (const phrase of listOf(plainText(phrases))) {
      const letters = [...phrase].filter((character) => !`${GAPS}*`.includes(character));
      let branch = root;
      for (const letter of letters) {
        if (!branch.next.has(letter)) branch.next.set(letter, { next: new Map(), endings: [] });
        branch = branch.next.get(letter)!;
      }
      // Otherwise the French "en d'autres" would hold the English "end".
      const mostGaps = letters.length > 5 ? Infinity : phrase.length - letters.length;
      branch.endings.push({ tag, isStem: phrase.endsWith('*'), mostGaps });
      yield;
    }
  }
  return root;
}

/**
 * Finds phrases in plain text, the longest at each word. Spaces and punctuation are passed over,
 * since OCR drops some and headings are spaced out.
 */
export function phraseFinder<Tag>(getEntries: () => TaggedPhrases<Tag>[]): PhraseFinder<Tag> {
  const getTrie = createLazyIndex(() => buildTrie(getEntries()));

  function longestAt(plain: string, start: number): Found<Tag>[] | undefined {
    let longest: Found<Tag>[] | undefined;
    let branch = getTrie().next.get(plain[start]!);
    for (let at = start + 1, gaps = 0; branch;) {
      const endings =
        branch.endings.length === 0
          ? branch.endings
          : branch.endings.filter(
              ({ isStem, mostGaps }) =>
                gaps <= mostGaps && (isStem || !isLetter(plain[at]) || !isLetter(plain[at - 1])),
            );
      if (endings.length > 0) {
        let end = at;
        while (isLetter(plain[end - 1]) && isLetter(plain[end])) end++;
        longest = [...new Set(endings.map(({ tag }) => tag))].map((tag) => ({ tag, start, end }));
      }
      const gapStart = at;
      while (at < gapStart + WIDEST_GAP && GAPS.includes(plain[at] ?? '$')) at++;
      if (at > gapStart) gaps++;
      branch = branch.next.get(plain[at++]!);
    }
    return longest;
  }

  return (plain) => {
    const found: Found<Tag>[] = [];
    let reached = 0;
    for (const start of wordStarts(plain)) {
      const phrases = start < reached ? undefined : longestAt(plain, start);
      if (!phrases) continue;
      found.push(...phrases);
      reached = phrases[0]!.end;
    }
    return found;
  };
}

/** A finder for some entries of every language, each under its tag. */
export function languageFinder<Tag extends string>(
  tags: readonly Tag[],
  entry: (language: Language, tag: Tag) => Phrases | undefined,
  cardEntry: (words: CardWords, tag: Tag) => Phrases | undefined = () => undefined,
): PhraseFinder<Tag> {
  return phraseFinder(() =>
    tags.flatMap((tag) => [
      [tag, inEveryLanguage((language) => entry(language, tag)).join()] as const,
      [tag, onEveryCard((words) => cardEntry(words, tag)).join()] as const,
    ]),
  );
}
