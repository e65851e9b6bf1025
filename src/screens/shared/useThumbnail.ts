import { useEffect, useState } from 'react';
import type { Page } from '@/model/page';
import { recentThumbnail, thumbnailOf } from '@/vault/derived/thumbnails';
import { useVault } from './vaultContext';

/** A `data:` address for a saved page. Nothing while it loads, or where it can't be drawn. */
export function useThumbnail(documentId: string, page: Page | undefined): string | undefined {
  const vault = useVault();
  const [loaded, setLoaded] = useState<{ page: Page; uri?: string }>();
  // A virtual list hands a row to another document, whose thumbnail this is not.
  const uri = page && (loaded?.page === page ? loaded.uri : recentThumbnail(vault, page));

  useEffect(() => {
    if (!page || uri) return undefined;
    const gone = new AbortController();
    void thumbnailOf(vault, documentId, page, gone.signal).then((found) => {
      if (found && !gone.signal.aborted) setLoaded({ page, uri: found });
    });
    return () => gone.abort();
  }, [vault, documentId, page, uri]);

  return uri;
}
