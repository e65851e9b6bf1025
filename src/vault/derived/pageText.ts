import { createStore } from 'zustand/vanilla';
import { fold } from '@/model/fold';
import type { Page } from '@/model/page';
import { perVault } from '../perVault';
import { createSubstringIndex } from '../search/substringIndex';
import type { OpenVault } from '../types';
import { readDerived, type Derived } from './rows';

export interface PageText {
  text: string;
  folded: string;
  finished: boolean;
}

/** The text in memory, by `filePath`. `revision` changes as more arrives. */
export const pageTextsOf = perVault(() => ({
  texts: new Map<string, PageText>(),
  foldedTexts: createSubstringIndex(),
  revision: createStore(() => 0),
}));

export function publishText(
  vault: OpenVault,
  { filePath }: Page,
  { sheets, finished }: Derived['text'],
): void {
  const { texts, foldedTexts, revision } = pageTextsOf(vault);
  const text = sheets.join('\n');
  const folded = fold(text);
  texts.set(filePath, { text, folded, finished });
  foldedTexts.setText(foldedTexts.getSlot(filePath), folded);
  revision.setState((count) => count + 1);
}

export async function loadPageText(vault: OpenVault, page: Page): Promise<void> {
  if (pageTextsOf(vault).texts.has(page.filePath)) return;
  const stored = await readDerived(vault, 'text', page.filePath);
  if (stored) publishText(vault, page, stored);
}
