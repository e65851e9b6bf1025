import type { Document } from '@/model/document';
import { searchWords } from '@/model/fold';
import { pauseIfDue, slicesOf } from '@/model/slices';
import { pageTextsOf } from '../derived/pageText';
import { perVault } from '../perVault';
import type { OpenVault } from '../types';
import { everyEntry, narrows, type Entry } from './fields';
import { getTrigramIndex } from './trigramIndex';

interface SearchOptions {
  signal?: AbortSignal;
  /** Called after each slice with the matches so far, which are a prefix of the result. */
  onProgress?(matches: readonly Document[]): void;
}

/** One or two letters stand on every page. */
const SHORTEST_QUERY = 3;
const DOCUMENTS_AT_ONCE = 500;

/** The last search, with what it found in fields or pages, and what it was a search of. */
const memoryOf = perVault(
  (): {
    last?: { words: string[]; found: Entry[]; entries: Entry[]; textRevision: number };
  } => ({}),
);

/** The documents that match only with the help of their pages' text, newest first. */
export async function searchPages(
  vault: OpenVault,
  query: string,
  { signal, onProgress }: SearchOptions = {},
): Promise<Document[]> {
  const words = searchWords(query);
  const { texts, foldedBySlot, revision } = pageTextsOf(vault);
  if (words.join('').length < SHORTEST_QUERY || texts.size === 0) return [];

  const entries = everyEntry(vault);
  const textRevision = revision.getState();
  const memory = memoryOf(vault);
  const { last } = memory;
  const isNarrower =
    last?.entries === entries && last.textRevision === textRevision && narrows(words, last.words);

  // The longest word is the most likely to rule a document out.
  const terms = words
    .map((word) => {
      const mayContain = getTrigramIndex(vault).createFilter(word);
      const isOnPage = (slot: number): boolean =>
        mayContain(slot) && !!foldedBySlot[slot]?.includes(word);
      return { word, mayContain, isOnPage };
    })
    .sort((a, b) => b.word.length - a.word.length);
  const found: Entry[] = [];
  const matches: Document[] = [];
  function checkEntry(entry: Entry): void {
    let needsPages = false;
    for (const { word, mayContain, isOnPage } of terms) {
      if (mayContain(entry.fieldSlot) && entry.text.includes(word)) continue;
      if (!entry.pageSlots.some(isOnPage)) return;
      needsPages = true;
    }
    found.push(entry);
    if (needsPages) matches.push(entry.document);
  }

  const slices = slicesOf(isNarrower ? last.found : entries, DOCUMENTS_AT_ONCE);
  for (const [index, slice] of slices.entries()) {
    if (index > 0) await pauseIfDue();
    if (signal?.aborted) return matches;
    slice.forEach(checkEntry);
    onProgress?.(matches);
  }
  memory.last = { words, entries, textRevision, found };
  return matches;
}
