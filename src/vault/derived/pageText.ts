import { createStore } from 'zustand/vanilla';
import { fold } from '@/model/fold';
import { perVault } from '../perVault';
import { pause } from '@/model/slices';
import type { OpenVault } from '../types';
import { readDerived, type Derived } from './rows';

const FILES_TO_A_BATCH = 50;

/** The text in memory, by `filePath`. `revision` changes as more arrives. */
export const pageTextsOf = perVault(() => ({
  texts: new Map<string, { text: string; folded: string; finished: boolean }>(),
  revision: createStore(() => 0),
}));

export function publishTexts(vault: OpenVault, found: Iterable<[string, Derived['text']]>): void {
  const { texts, revision } = pageTextsOf(vault);
  for (const [filePath, { sheets, finished }] of found) {
    const text = sheets.join('\n');
    texts.set(filePath, { text, folded: fold(text), finished });
  }
  revision.setState((count) => count + 1);
}

export async function loadPageTexts(vault: OpenVault): Promise<void> {
  const { documents } = vault.snapshot.getState();
  const filePaths = documents.flatMap(({ pages }) => pages.map((page) => page.filePath));
  for (let start = 0; start < filePaths.length; start += FILES_TO_A_BATCH) {
    if (vault.closed.aborted) return;
    const batch = filePaths.slice(start, start + FILES_TO_A_BATCH);
    publishTexts(vault, await readDerived(vault, 'text', batch));
    await pause();
  }
}
