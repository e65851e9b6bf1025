import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { Document } from '@/model/document';
import { pageTextsOf } from '@/vault/derived/pageText';
import { searchFields } from '@/vault/search/fields';
import { searchPages, type PageMatch } from '@/vault/search/pages';
import { useSnapshot, useVault } from './vaultContext';

export interface SearchResult {
  /** Matches in fields, then matches inside pages. An empty query gives every document. */
  documents: readonly Document[];
  /** The matching line, for a document that was found by its pages. */
  lineOf(documentId: string): string | undefined;
  /** The pages are still being searched, so it is too early to say that nothing was found. */
  searching: boolean;
}

export function useSearch(query: string): SearchResult {
  const vault = useVault();
  const all = useSnapshot((snapshot) => snapshot.documents);
  const textRevision = useStore(pageTextsOf(vault).revision, (revision) => query && revision);
  const inFields = useMemo(() => (query ? searchFields(vault, query) : all), [vault, query, all]);
  const [inPages, setInPages] = useState<{ beside: unknown; matches: PageMatch[] }>();

  useEffect(() => {
    if (!query) return undefined;
    const stale = new AbortController();
    // A timer, so that the matches in fields are drawn first.
    const timer = setTimeout(() => {
      void searchPages(vault, query, stale.signal).then((matches) => {
        if (!stale.signal.aborted) setInPages({ beside: inFields, matches });
      });
    });
    return () => {
      clearTimeout(timer);
      stale.abort();
    };
  }, [vault, query, inFields, textRevision]);

  return useMemo(() => {
    const matches = inPages?.beside === inFields ? inPages.matches : undefined;
    const byId = new Map(matches?.map((match) => [match.document.id, match]));
    return {
      documents: matches?.length ? inFields.concat(matches.map((each) => each.document)) : inFields,
      lineOf: (documentId) => byId.get(documentId)?.line(),
      searching: query !== '' && !matches,
    };
  }, [query, inFields, inPages]);
}
