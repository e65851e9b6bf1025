import pLimit from 'p-limit';
import { appearanceOf, type Page } from '@/model/page';
import { pageSource } from '../pageFiles';
import { perVault } from '../perVault';
import type { OpenVault } from '../types';
import { readDerived, wouldFailAgain, writeDerived, type Derived } from './rows';

/** A few screens' worth, so that memory stays flat however far the list is scrolled. */
const KEPT_IN_MEMORY = 200;

const stateOf = perVault(() => ({ recent: new Map<string, string>(), drawing: pLimit(1) }));

/** A thumbnail that was shown a moment ago, so that its row need not blink. */
export function recentThumbnail(vault: OpenVault, page: Page): string | undefined {
  return stateOf(vault).recent.get(appearanceOf(page));
}

/** A `data:` address, or nothing where the page can't be drawn. It never rejects. */
export async function thumbnailOf(
  vault: OpenVault,
  documentId: string,
  page: Page,
  signal?: AbortSignal,
): Promise<string | undefined> {
  const thumbnail = await readDerived(vault, 'thumbnail', page.filePath)
    .then((found) => found ?? makeThumbnail(vault, documentId, page, signal))
    .catch(() => undefined);
  if (!thumbnail?.jpeg) return undefined;

  const uri = `data:image/jpeg;base64,${thumbnail.jpeg}`;
  const { recent } = stateOf(vault);
  recent.set(appearanceOf(page), uri);
  const [oldest] = recent.keys();
  if (oldest && recent.size > KEPT_IN_MEMORY) recent.delete(oldest);
  return uri;
}

/** One at a time: each holds a whole file in memory. A row that has scrolled away is passed over. */
export function makeThumbnail(
  vault: OpenVault,
  documentId: string,
  page: Page,
  signal?: AbortSignal,
): Promise<Derived['thumbnail'] | undefined> {
  return stateOf(vault).drawing(async () => {
    if (signal?.aborted || vault.closed.aborted) return undefined;
    const made = await readDerived(vault, 'thumbnail', page.filePath);
    if (made) return made;

    const thumbnail: Derived['thumbnail'] = {};
    try {
      const picture = await vault.device.engine.thumbnail(pageSource(vault, page));
      thumbnail.jpeg = vault.device.encoding.toBase64(picture.bytes);
    } catch (error) {
      if (!wouldFailAgain(error)) throw error;
    }
    await writeDerived(vault, 'thumbnail', { documentId, page }, thumbnail);
    return thumbnail;
  });
}
