import { createStore } from 'zustand/vanilla';
import { fold } from '@/model/fold';
import type { Page } from '@/model/page';
import { perVault } from '../perVault';
import { createTrigramFilter, type TrigramFilter } from '../search/trigramFilter';
import type { OpenVault } from '../types';
import { readDerived, type Derived } from './rows';

interface PageText {
  text: string;
  folded: string;
  /** Of `folded`. */
  trigrams: TrigramFilter;
  finished: boolean;
}

/** The text in memory, by `filePath`. `revision` changes as more arrives. */
export const pageTextsOf = perVault(() => ({
  texts: new Map<string, PageText>(),
  revision: createStore(() => 0),
}));

export function publishText(
  vault: OpenVault,
  { filePath }: Page,
  { sheets, finished }: Derived['text'],
): void {
  const { texts, revision } = pageTextsOf(vault);
  const text = sheets.join('\n');
  const folded = fold(text);
  texts.set(filePath, { text, folded, trigrams: createTrigramFilter(folded), finished });
  revision.setState((count) => count + 1);
}

export async function loadPageText(vault: OpenVault, page: Page): Promise<void> {
  if (pageTextsOf(vault).texts.has(page.filePath)) return;
  const stored = await readDerived(vault, 'text', page.filePath);
  if (stored) publishText(vault, page, stored);
}
