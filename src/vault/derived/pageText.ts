import { createStore } from 'zustand/vanilla';
import { fold } from '@/model/fold';
import type { Page } from '@/model/page';
import { perVault } from '../perVault';
import type { OpenVault } from '../types';
import { readDerived, type Derived } from './rows';

/** The text in memory, by `filePath`. `revision` changes as more arrives. */
export const pageTextsOf = perVault(() => ({
  texts: new Map<string, { text: string; folded: string; finished: boolean }>(),
  revision: createStore(() => 0),
}));

export function publishText(
  vault: OpenVault,
  { filePath }: Page,
  { sheets, finished }: Derived['text'],
): void {
  const { texts, revision } = pageTextsOf(vault);
  const text = sheets.join('\n');
  texts.set(filePath, { text, folded: fold(text), finished });
  revision.setState((count) => count + 1);
}

export async function loadPageText(vault: OpenVault, page: Page): Promise<void> {
  if (pageTextsOf(vault).texts.has(page.filePath)) return;
  const stored = await readDerived(vault, 'text', page.filePath);
  if (stored) publishText(vault, page, stored);
}
