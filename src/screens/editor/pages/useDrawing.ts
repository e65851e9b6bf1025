import pLimit from 'p-limit';
import { useState } from 'react';
import { appearanceOf, type Page } from '@/model/page';
import type { RenderOptions } from '@/model/ports/engine';
import { pageSource } from '@/vault/pageFiles';
import { sheetPicture } from '@/vault/sheetPictures';
import { useVault } from '../../shared/vaultContext';
import { usePicture } from '../../viewer/usePicture';

/** Each thumbnail holds a whole file in memory while it is made. */
const inTurn = pLimit(1);

interface Drawing {
  uri?: string;
  aspectRatio?: number;
  error?: unknown;
}

/** A draft's page as the engine draws it. Without options, its thumbnail. */
export function useDrawing(page: Page, options?: RenderOptions): Drawing {
  const vault = useVault();
  const [aspectRatio, setAspectRatio] = useState<number>();
  const { uri, error } = usePicture(
    appearanceOf(page) + JSON.stringify(options),
    async (passed) => {
      const source = pageSource(vault, page);
      const picture = await (options
        ? sheetPicture(vault, source, options, passed)
        : inTurn(() => (passed.aborted ? undefined : vault.device.engine.thumbnail(source))));
      if (picture && !passed.aborted) setAspectRatio(picture.width / picture.height);
      return picture;
    },
  );
  return { uri, aspectRatio, error };
}
