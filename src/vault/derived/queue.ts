import type { Document } from '@/model/document';
import { pause, slicesOf } from '@/model/slices';
import { perVault } from '../perVault';
import type { OpenVault } from '../types';
import { loadPageTexts, pageTextsOf } from './pageText';
import { readPageText } from './readPageText';
import { filesLacking } from './rows';
import { makeThumbnail } from './thumbnails';

interface Job {
  make: 'thumbnail' | 'text';
  documentId: string;
}

const DOCUMENTS_TO_A_QUERY = 250;

// Nothing depends on derived data, so a failure costs a thumbnail or a match and no more.
const ignore = (): void => undefined;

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
export function deriveInBackground(vault: OpenVault): Promise<void> {
  // A stack, so that a document just saved does not wait behind the thousands of a restore.
  let jobs: Job[] = [];
  let running: Promise<void> | undefined;

  async function work(): Promise<void> {
    for (let job = jobs.pop(); job && !vault.closed.aborted; job = jobs.pop()) {
      await perform(vault, job);
    }
    running = undefined;
  }

  async function derive(documents: readonly Document[]): Promise<void> {
    const missing = await loadAndListMissing(vault, documents);
    jobs = jobs.concat(missing.reverse());
    if (jobs.length > 0) running ??= work();
    await running;
  }

  vault.snapshot.subscribe(({ written }) => void derive(written).catch(ignore));
  return derive(vault.snapshot.getState().documents);
}

/** Brings stored text into memory, and says what is still to be made, thumbnails first. */
async function loadAndListMissing(
  vault: OpenVault,
  documents: readonly Document[],
): Promise<Job[]> {
  const { texts } = pageTextsOf(vault);
  const toDraw: Job[] = [];
  const toRead: Job[] = [];
  for (const slice of slicesOf(documents, DOCUMENTS_TO_A_QUERY)) {
    if (vault.closed.aborted) break;
    const theirPages = slice.flatMap((document) => document.pages);
    const undrawn = await filesLacking(vault, 'thumbnail', theirPages);
    const unread = await filesLacking(vault, 'text', theirPages);
    await loadPageTexts(vault, theirPages);
    for (const { id: documentId, pages } of slice) {
      if (pages[0] && undrawn.has(pages[0].filePath))
        toDraw.push({ make: 'thumbnail', documentId });
      if (pages.some(({ filePath }) => unread.has(filePath) || !texts.get(filePath)?.finished)) {
        toRead.push({ make: 'text', documentId });
      }
    }
  }
  return toDraw.concat(toRead);
}

async function perform(vault: OpenVault, { make, documentId }: Job): Promise<void> {
  async function waitForTurn(): Promise<void> {
    await pause();
    while (holdsOf(vault).size > 0) await Promise.all(holdsOf(vault));
  }

  await waitForTurn();
  const { pages = [], deletedAt } = vault.snapshot.getState().byId.get(documentId) ?? {};
  for (const page of make === 'thumbnail' ? pages.slice(0, 1) : pages) {
    if (deletedAt || vault.closed.aborted) return;
    if (make === 'thumbnail') await makeThumbnail(vault, documentId, page).catch(ignore);
    else await readPageText(vault, documentId, page, waitForTurn).catch(ignore);
  }
}
