import { appearanceOf, type Page } from './page';
import type { Suggestions } from './suggestions';

/** An unsaved form. It is sealed in the vault, so it survives Back, auto-lock and a restart. */
export interface Draft<Values = unknown> {
  /** Names the form that it belongs to. */
  id: string;
  /** The document that it edits or renews. Erasing that document erases the draft. */
  documentId?: string;
  values: Values;
  pages: Page[];
  /** Of the pages that it took over from its document. */
  inheritedPageIds?: string[];
  /** The names under which its files arrived, by page id. */
  fileNames?: Record<string, string>;
  reading?: Reading;
}

/** What was read from a draft's pages. */
export interface Reading {
  suggestions: Suggestions;
  /** The pages as they were then, to which the suggestions' places refer. */
  pages: Page[];
  /** The `pagesKey` of the pages with which reading has finished. */
  finishedWith?: string;
  failure?: 'locked' | 'unreadable';
}

const FILE_DRAFT = 'file-';

/** For a draft that begins with one file, picked among many or shared in. */
export function fileDraftId(randomId: string): string {
  return FILE_DRAFT + randomId;
}

export function isFileDraftId(id: unknown): id is string {
  return typeof id === 'string' && id.startsWith(FILE_DRAFT);
}

/** Equal for the same pages in the same order, drawn alike. */
export function pagesKey(pages: readonly Page[]): string {
  return pages.map(appearanceOf).join();
}

type Read = Pick<Draft, 'pages' | 'reading'>;

export function awaitsReading({ pages, reading }: Read): boolean {
  return pages.length > 0 && reading?.finishedWith !== pagesKey(pages);
}

/** What was read stands until one of its pages is removed, so fields don't blink while it is redone. */
export function standingReading({ pages, reading }: Read): Reading | undefined {
  const ids = new Set(pages.map((page) => page.id));
  return reading?.pages.every((page) => ids.has(page.id)) ? reading : undefined;
}

/**
 * A document can get other pages while a draft of it waits, from a renewal or a merge. Saving the
 * old ones would lose those, so the draft takes them over and keeps only the pages that it added.
 */
export function caughtUp<Values>(draft: Draft<Values>, blank: Draft<Values>): Draft<Values> {
  const inherited = draft.inheritedPageIds;
  if (inherited?.join() === blank.inheritedPageIds?.join()) return draft;
  const added = draft.pages.filter((page) => !inherited?.includes(page.id));
  return { ...draft, inheritedPageIds: blank.inheritedPageIds, pages: [...blank.pages, ...added] };
}
