import { createStore } from 'zustand/vanilla';
import { perVault } from '../perVault';

interface PageText {
  text: string;
  folded: string;
}

/** The text in memory, by `filePath`. `revision` changes as more arrives. */
export const pageTextsOf = perVault(() => ({
  texts: new Map<string, PageText>(),
  revision: createStore(() => 0),
}));
