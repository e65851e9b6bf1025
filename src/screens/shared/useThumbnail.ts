import { startTransition, useContext, useEffect, useState } from 'react';
import type { Page } from '@/model/page';
import { recentThumbnail, thumbnailOf } from '@/vault/derived/thumbnails';
import { FastScrollContext } from './fastScroll';
import { useVault } from './vaultContext';

interface ThumbnailState {
  /** A `data:` URI. Undefined while loading, and if the page is absent or cannot be rendered. */
  uri?: string;
  isLoading: boolean;
}

export function useThumbnail(documentId: string, page: Page | undefined): ThumbnailState {
  const vault = useVault();
  const [loaded, setLoaded] = useState<{ page: Page; uri?: string }>();
  // A filtered list reuses its rows, so `loaded` can belong to the row's previous page.
  const isLoaded = loaded?.page === page;
  const uri = page && (isLoaded ? loaded?.uri : recentThumbnail(vault, page));
  const isLoading = page !== undefined && uri === undefined && !isLoaded;
  const isFastScrolling = useContext(FastScrollContext);
  const shouldLoad = isLoading && !isFastScrolling;

  useEffect(() => {
    if (!shouldLoad) return undefined;
    const controller = new AbortController();
    void thumbnailOf(vault, documentId, page, controller.signal).then((loadedUri) => {
      if (controller.signal.aborted) return;
      startTransition(() => setLoaded({ page, uri: loadedUri }));
    });
    // Without a reason, abort() creates a DOMException with a stack trace for every row.
    return () => controller.abort('cleanup');
  }, [vault, documentId, page, shouldLoad]);

  return { uri, isLoading };
}
