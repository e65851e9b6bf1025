import { MEGABYTE, type Bytes } from './bytes';
import type { Category } from './category';
import type { Document, LeadTimes } from './document';
import type { Page } from './page';
import { pauseIfDue } from './slices';

/** Documents on their way into or out of a vault: a backup, a list, or a folder of files. */
export interface Collection {
  documents: readonly Document[];
  categories: readonly Category[];
  defaultLeadTimes?: LeadTimes;
  /** Chosen documents, with only the categories that they use, and not a whole vault. */
  partial?: boolean;
  /** A page's `filePath` means whatever this function takes it to mean. */
  readPage(page: Page): Promise<Bytes>;
  /** Set where its file is not yet checked to the last byte. It skips what has been read. */
  authenticate?(watch: Watch): Promise<void>;
  readDerived?(page: Page): Promise<DerivedFromPage | undefined>;
  /** The size of all that `readDerived` gives. */
  derivedBytes?: number;
}

/** What a vault has made from a page, and could make again. */
export interface DerivedFromPage {
  /** A JPEG in base64. */
  thumbnail?: string;
  /** Of each sheet. */
  text?: string[];
}

/** How long work reports on itself, and is stopped. */
export interface Watch {
  /** In bytes. */
  onProgress?(done: number, total: number): void;
  signal?: AbortSignal;
}

/** React Native's signals have no `throwIfAborted`. */
export function stopIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error('Cancelled');
}

export function totalBytes(pages: readonly Pick<Page, 'sizeBytes'>[]): number {
  return pages.reduce((sum, page) => sum + page.sizeBytes, 0);
}

const MOST_PAGES_AHEAD = 8;
const MOST_BYTES_AHEAD = 8 * MEGABYTE;

/**
 * Runs `start` on a few pages at once, so that disk and cipher work side by side in bounded
 * memory, and hands the results to `finish` in order. Nothing is still running when it settles.
 */
export async function forEachPage<Item extends Pick<Page, 'sizeBytes'>, Result>(
  pages: readonly Item[],
  { onProgress, signal }: Watch,
  start: (page: Item) => Promise<Result>,
  finish?: (result: Result, page: Item) => Promise<void>,
): Promise<void> {
  const total = totalBytes(pages);
  const running: { page: Item; result: Promise<Result> }[] = [];
  let started = 0;
  let done = 0;

  async function finishOldest(): Promise<void> {
    const oldest = running.shift();
    if (!oldest) return;
    const result = await oldest.result;
    await finish?.(result, oldest.page);
    done += oldest.page.sizeBytes;
    onProgress?.(done, total);
  }

  try {
    for (const page of pages) {
      // Small pages can all come from memory, without a moment in which the screen could draw.
      await pauseIfDue();
      started += page.sizeBytes;
      while (running.length >= (started - done > MOST_BYTES_AHEAD ? 1 : MOST_PAGES_AHEAD)) {
        await finishOldest();
      }
      stopIfAborted(signal);
      const result = start(page);
      // Its failure is thrown when its turn comes.
      result.catch(() => undefined);
      running.push({ page, result });
    }
    while (running.length > 0) await finishOldest();
    stopIfAborted(signal);
  } finally {
    await Promise.allSettled(running.map(({ result }) => result));
  }
}
