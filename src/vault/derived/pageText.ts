import { createStore } from 'zustand/vanilla';
import { fold } from '@/model/fold';
import type { Page } from '@/model/page';
import { perVault } from '../perVault';
import { getTrigramIndex } from '../search/trigramIndex';
import type { OpenVault } from '../types';
import { forEachDerived, type Derived } from './rows';

export interface PageText {
  text: string;
  folded: string;
  finished: boolean;
}

/** The text in memory, by `filePath`. `revision` changes as more arrives. */
export const pageTextsOf = perVault(() => ({
  texts: new Map<string, PageText>(),
  /** By slot of the trigram index, which saves a search one map lookup for each page. */
  foldedBySlot: [] as string[],
  revision: createStore(() => 0),
}));

function indexText(
  vault: OpenVault,
  { filePath }: Page,
  { sheets, finished }: Derived['text'],
): void {
  const { texts, foldedBySlot } = pageTextsOf(vault);
  const text = sheets.join('\n');
  const folded = fold(text);
  texts.set(filePath, { text, folded, finished });

  const trigrams = getTrigramIndex(vault);
  const slot = trigrams.getSlot(filePath);
  trigrams.addText(slot, folded);
  foldedBySlot[slot] = folded;
}

export function publishText(vault: OpenVault, page: Page, text: Derived['text']): void {
  indexText(vault, page, text);
  pageTextsOf(vault).revision.setState((count) => count + 1);
}

/** Changes `revision` only once, because each change restarts the search on screen. */
export async function loadPageTexts(vault: OpenVault, pages: readonly Page[]): Promise<void> {
  const { texts, revision } = pageTextsOf(vault);
  const isMissing = ({ filePath }: Page): boolean => !texts.has(filePath);
  const countBefore = texts.size;
  await forEachDerived(vault, 'text', pages.filter(isMissing), (page, text) => {
    // `publishText` can store newer text for `page` during a pause.
    if (isMissing(page)) indexText(vault, page, text);
  });
  if (texts.size > countBefore) revision.setState((count) => count + 1);
}
