import type { Document } from '@/model/document';
import { fold, searchWords } from '@/model/fold';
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
  return pageText && trimBeforeMatch(findBestLine(pageText, words), words);
}

/** Returns the first line that has the most of `words`. */
function findBestLine({ text, folded }: PageText, words: string[]): string {
  let best = { lineIndex: 0, wordCount: 0 };
  for (const [lineIndex, foldedLine] of folded.split('\n').entries()) {
    const wordCount = words.filter((word) => foldedLine.includes(word)).length;
    if (wordCount > best.wordCount) best = { lineIndex, wordCount };
    if (wordCount === words.length) break;
  }
  // Folding keeps line breaks, so both texts have the same lines.
  return text.split('\n', best.lineIndex + 1)[best.lineIndex]!;
}

/** Starts `line` near its first match, so that a narrow row shows the match. */
function trimBeforeMatch(line: string, words: string[]): string {
  // Folding changes lengths, so an offset in the folded line does not apply to `line`.
  const match = [...line.matchAll(/[^ ]+/g)].find(([token]) =>
    words.some((word) => fold(token).includes(word)),
  );
  const start = line.lastIndexOf(' ', (match?.index ?? 0) - CHARACTERS_BEFORE_MATCH);
  return start > 0 ? `…${line.slice(start + 1)}` : line;
}
