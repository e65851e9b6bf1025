import type { Document } from '@/model/document';
import { fold, searchWords } from '@/model/fold';
import { pageTextsOf } from '../derived/pageText';
import { pause } from '@/model/slices';
import type { OpenVault } from '../types';
import { everyEntry } from './fields';

export interface PageMatch {
  document: Document;
  /** The matching line. Only rows that are drawn pay for finding it. */
  line(): string;
}

/** One or two letters stand on every page. */
const SHORTEST_QUERY = 3;
const CHARACTERS_TO_A_SLICE = 2_000_000;
const CHARACTERS_BEFORE_MATCH = 24;

/** The documents that match only with the help of their pages' text, newest first. */
export async function searchPages(
  vault: OpenVault,
  query: string,
  signal?: AbortSignal,
): Promise<PageMatch[]> {
  const words = searchWords(query);
  const { texts } = pageTextsOf(vault);
  if (words.join('').length < SHORTEST_QUERY || texts.size === 0) return [];

  const matches: PageMatch[] = [];
  let scanned = 0;
  for (const { document, text: fields } of everyEntry(vault)) {
    let missing = words.filter((word) => !fields.includes(word));
    let line: PageMatch['line'] | undefined;
    for (const page of document.pages) {
      const pageText = texts.get(page.filePath);
      if (!pageText || missing.length === 0) continue;
      scanned += pageText.folded.length;
      const here = missing.filter((word) => pageText.folded.includes(word));
      if (here.length === 0) continue;
      line ??= () => bestLine(pageText.text, here);
      missing = missing.filter((word) => !here.includes(word));
    }
    if (line && missing.length === 0) matches.push({ document, line });
    if (scanned > CHARACTERS_TO_A_SLICE) {
      scanned = 0;
      await pause();
      if (signal?.aborted) break;
    }
  }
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
