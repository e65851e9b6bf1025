import type { Document } from '@/model/document';
import { searchWords } from '@/model/fold';
import { pageTextsOf, type PageText } from '../derived/pageText';
import type { OpenVault } from '../types';
import { getEntry } from './fields';

const CHARACTERS_BEFORE_MATCH = 24;

/** Returns the line of a page that matches `query`, or `undefined` if the fields alone match. */
export function findExcerpt(
  vault: OpenVault,
  document: Document,
  query: string,
): string | undefined {
  const words = searchWords(query).filter((word) => !getEntry(vault, document).text.includes(word));
  const [firstWord] = words;
  if (!firstWord) return undefined;

  const pageText = document.pages
    .map(({ filePath }) => pageTextsOf(vault).texts.get(filePath))
    .find((text) => text?.folded.includes(firstWord));
  return pageText && findBestLine(pageText, words);
}

/** The line with most of the words, starting near the first so that a narrow row shows it. */
function findBestLine({ text, folded }: PageText, words: string[]): string {
  let best = { lineIndex: 0, offsets: [] as number[] };
  for (const [lineIndex, foldedLine] of folded.split('\n').entries()) {
    const offsets = words.map((word) => foldedLine.indexOf(word)).filter((offset) => offset >= 0);
    if (offsets.length > best.offsets.length) best = { lineIndex, offsets };
    if (offsets.length === words.length) break;
  }
  // Folding keeps line breaks, so both texts have the same lines.
  const line = text.split('\n', best.lineIndex + 1)[best.lineIndex]!;
  const start = line.lastIndexOf(' ', Math.min(...best.offsets) - CHARACTERS_BEFORE_MATCH);
  return start > 0 ? `…${line.slice(start + 1)}` : line;
}
