import type { Document } from '@/model/document';
import { perVault } from '../perVault';
import { pause } from '@/model/slices';
import type { OpenVault } from '../types';
import { loadPageTexts, pageTextsOf } from './pageText';
import { readPageText } from './readPageText';
import { filesWith } from './rows';
import { makeThumbnail } from './thumbnails';

const holdsOf = perVault(() => new Set<Promise<void>>());

/** Keeps the page engine free for what the owner is doing. Returns the function that lets go. */
export function holdBackgroundReading(vault: OpenVault): () => void {
  let letGo = (): void => undefined;
  const hold = new Promise<void>((resolve) => (letGo = resolve));
  holdsOf(vault).add(hold);
  return () => {
    holdsOf(vault).delete(hold);
    letGo();
  };
}

/**
 * Makes the thumbnails and page text that are missing, now and after each change, until the vault
 * locks. The rows say what is done, so it resumes after a restart. Resolves when first idle.
 */
export async function deriveInBackground(vault: OpenVault): Promise<void> {
  const toDraw = new Set<string>();
  const toRead = new Set<string>();
  let running: Promise<void> | undefined;

  async function waitForTurn(): Promise<void> {
    await pause();
    while (holdsOf(vault).size > 0) await Promise.all(holdsOf(vault));
  }

  function take(ids: Set<string>): Document | undefined {
    const [id = ''] = ids;
    ids.delete(id);
    const document = vault.snapshot.getState().byId.get(id);
    return document?.deletedAt ? undefined : document;
  }

  // Nothing depends on derived data, so a failure costs a thumbnail or a match and no more.
  const ignore = (): void => undefined;

  async function work(): Promise<void> {
    for (await waitForTurn(); toDraw.size + toRead.size > 0; await waitForTurn()) {
      const drawing = toDraw.size > 0;
      const { id = '', pages = [] } = take(drawing ? toDraw : toRead) ?? {};
      for (const page of drawing ? pages.slice(0, 1) : pages) {
        if (vault.closed.aborted) return;
        if (drawing) await makeThumbnail(vault, id, page).catch(ignore);
        else await readPageText(vault, id, page, waitForTurn).catch(ignore);
      }
    }
    running = undefined;
  }

  await loadPageTexts(vault);
  if (vault.closed.aborted) return;
  const drawn = await filesWith(vault, 'thumbnail');
  const { texts } = pageTextsOf(vault);
  for (const { id, pages } of vault.snapshot.getState().documents) {
    if (pages[0] && !drawn.has(pages[0].filePath)) toDraw.add(id);
    if (pages.some((page) => !texts.get(page.filePath)?.finished)) toRead.add(id);
  }
  vault.snapshot.subscribe(({ written }) => {
    for (const { id } of written) {
      toDraw.add(id);
      toRead.add(id);
    }
    if (written.length > 0) running ??= work();
  });
  await (running ??= work());
}
