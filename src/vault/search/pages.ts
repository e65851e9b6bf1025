import type { Document } from '@/model/document';
import { fold, searchWords } from '@/model/fold';
import { pauseIfDue, slicesOf } from '@/model/slices';
import { pageTextsOf } from '../derived/pageText';
import { perVault } from '../perVault';
import type { OpenVault } from '../types';
import { everyEntry, narrows, type Entry } from './fields';
import { hashTrigrams, mayContainTrigrams } from './trigramFilter';

export interface PageMatch {
  document: Document;
  /** The matching line. Only rows that are drawn pay for finding it. */
  line(): string;
}

interface SearchOptions {
  signal?: AbortSignal;
  /** Called after each slice with the matches so far, which are a prefix of the result. */
  onProgress?(matches: readonly PageMatch[]): void;
}

/** One or two letters stand on every page. */
const SHORTEST_QUERY = 3;
const DOCUMENTS_AT_ONCE = 500;
const CHARACTERS_BEFORE_MATCH = 24;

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
): Promise<PageMatch[]> {
  const words = searchWords(query);
  const { texts, revision } = pageTextsOf(vault);
  if (words.join('').length < SHORTEST_QUERY || texts.size === 0) return [];

  const entries = everyEntry(vault);
  const textRevision = revision.getState();
  const memory = memoryOf(vault);
  const { last } = memory;
  const isNarrower =
    last?.entries === entries && last.textRevision === textRevision && narrows(words, last.words);

  const terms = words.map((word) => ({ word, hashes: hashTrigrams(word) }));
  const found: Entry[] = [];
  const matches: PageMatch[] = [];
  function look(entry: Entry): void {
    const { document, text: fields } = entry;
    let line: PageMatch['line'] | undefined;
    for (const { word, hashes } of terms) {
      if (fields.includes(word)) continue;
      const page = document.pages.find(({ filePath }) => {
        const text = texts.get(filePath);
        return text && mayContainTrigrams(text.trigrams, hashes) && text.folded.includes(word);
      });
      if (!page) return;
      line ??= () =>
        bestLine(
          texts.get(page.filePath)?.text ?? '',
          words.filter((each) => !fields.includes(each)),
        );
    }
    found.push(entry);
    if (line) matches.push({ document, line });
  }

  for (const [index, slice] of slicesOf(
    isNarrower ? last.found : entries,
    DOCUMENTS_AT_ONCE,
  ).entries()) {
    if (index > 0) await pauseIfDue();
    if (signal?.aborted) return matches;
    slice.forEach(look);
    onProgress?.(matches);
  }
  memory.last = { words, entries, textRevision, found };
  return matches;
}

/** The line with most of the words, starting near the first so that a narrow row shows it. */
function bestLine(text: string, words: string[]): string {
  let best = { line: '', places: [] as number[] };
  for (const line of text.split('\n')) {
    const folded = fold(line);
    const places = words.map((word) => folded.indexOf(word)).filter((place) => place >= 0);
    if (places.length > best.places.length) best = { line, places };
    if (places.length === words.length) break;
  }
  const start = best.line.lastIndexOf(' ', Math.min(...best.places) - CHARACTERS_BEFORE_MATCH);
  return start > 0 ? `…${best.line.slice(start + 1)}` : best.line;
}
