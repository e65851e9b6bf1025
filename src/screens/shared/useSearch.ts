import { startTransition, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { Document } from '@/model/document';
import { pauseIfDue } from '@/model/slices';
import { pageTextsOf } from '@/vault/derived/pageText';
import { findExcerpt } from '@/vault/search/excerpt';
import { prepareSearch, searchFields } from '@/vault/search/fields';
import { searchPages } from '@/vault/search/pages';
import { useSnapshot, useVault } from './vaultContext';

/** A longer search shows its matches so far. Rendering them sooner would only delay the rest. */
const PARTIAL_RESULT_DELAY_MS = 50;

export interface SearchResult {
  /** What these are the results of. It follows what is typed, which never waits for them. */
  query: string;
  /** Matches in fields, then matches inside pages. An empty query gives every document. */
  documents: readonly Document[];
  /** The matching line, for a document that was found by its pages. */
  getExcerpt(document: Document): string | undefined;
  /** The pages are still being searched, so it is too early to say that nothing was found. */
  searching: boolean;
}

interface Found {
  query: string;
  inFields: readonly Document[];
  inPages?: Document[];
  isPartial?: boolean;
}

export function useSearch(query: string): SearchResult {
  const vault = useVault();
  const all = useSnapshot((snapshot) => snapshot.documents);
  const textRevision = useStore(pageTextsOf(vault).revision, (revision) => query && revision);
  const [found, setFound] = useState<Found | undefined>(() =>
    query ? { query, inFields: searchFields(vault, query), isPartial: true } : undefined,
  );

  useEffect(() => {
    const stale = new AbortController();
    // As a transition, React draws the rows in slices, and drops them for a further keystroke.
    const show: typeof setFound = (next) => {
      if (!stale.signal.aborted) startTransition(() => setFound(next));
    };
    async function search(): Promise<void> {
      await prepareSearch(vault);
      // Keeps the scan out of the keystroke's task.
      await pauseIfDue();
      if (stale.signal.aborted) return;
      const inFields = searchFields(vault, query);
      let matchesSoFar: readonly Document[] = [];
      const partialResultTimer = setTimeout(() => {
        const partial = { query, inFields, inPages: [...matchesSoFar], isPartial: true };
        show((last) => (last?.query === query ? last : partial));
      }, PARTIAL_RESULT_DELAY_MS);
      const inPages = await searchPages(vault, query, {
        signal: stale.signal,
        onProgress: (matches) => (matchesSoFar = matches),
      });
      clearTimeout(partialResultTimer);
      show({ query, inFields, inPages });
    }
    if (query) void search();
    else show(undefined);
    return () => stale.abort();
  }, [vault, query, all, textRevision]);

  return useMemo(() => {
    const { query = '', inFields = all, inPages, isPartial = false } = found ?? {};
    return {
      query,
      documents: inPages?.length ? inFields.concat(inPages) : inFields,
      getExcerpt: (document) => findExcerpt(vault, document, query),
      searching: isPartial,
    };
  }, [vault, all, found]);
}
