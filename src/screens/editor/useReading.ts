import { useEffect, useState } from 'react';
import { currentLocale } from '@/language';
import { awaitsReading, pagesKey, type Draft } from '@/model/draft';
import { readDraft } from '@/vault/readDraft';
import { useVault } from '../shared/vaultContext';

/** Reads a draft's pages whenever they change. Tells whether that is going on. */
export function useReading(draft: Draft | undefined): boolean {
  const vault = useVault();
  const [givenUp, setGivenUp] = useState<string>();
  const id = draft?.id;
  const unread = draft && awaitsReading(draft) ? pagesKey(draft.pages) : undefined;

  useEffect(() => {
    if (!id || !unread) return undefined;
    const passed = new AbortController();
    readDraft(vault, id, currentLocale(), passed.signal).catch(() => setGivenUp(unread));
    return () => passed.abort();
  }, [vault, id, unread]);

  return unread !== undefined && unread !== givenUp;
}
