import { unstable_LowPriority, unstable_now, unstable_scheduleCallback } from 'scheduler';
import type { Bytes } from './bytes';

const SLICE_MILLISECONDS = 8;
const ITEMS_AT_ONCE = 25;

/** Shared by all long work, since all of it shares one thread. */
let resumedAt = 0;

/**
 * Lets the screen draw and take input. A timer would not do: browsers hold each one back for 4 ms,
 * and for a second in a hidden tab, where a backup would then crawl.
 */
export async function pause(): Promise<void> {
  await new Promise((resume) => unstable_scheduleCallback(unstable_LowPriority, resume));
  resumedAt = unstable_now();
}

function isPauseDue(): boolean {
  return unstable_now() - resumedAt > SLICE_MILLISECONDS;
}

/** For each step of long work. It goes by time, so a slow phone pauses after fewer steps. */
export async function pauseIfDue(): Promise<void> {
  if (isPauseDue()) await pause();
}

/** A synchronous computation that may be paused at each `yield`. */
export type Pausable<Result> = Generator<void, Result>;

export async function runInSlices<Result>(computation: Pausable<Result>): Promise<Result> {
  for (;;) {
    // Not `pauseIfDue`: a promise for each step would cost more than most steps do.
    if (isPauseDue()) await pause();
    const step = computation.next();
    if (step.done) return step.value;
  }
}

export function runToCompletion<Result>(computation: Pausable<Result>): Result {
  for (;;) {
    const step = computation.next();
    if (step.done) return step.value;
  }
}

export function slicesOf<Item>(items: readonly Item[], size: number): Item[][] {
  const length = Math.ceil(items.length / size);
  return Array.from({ length }, (_, index) => items.slice(index * size, (index + 1) * size));
}

export async function forEachInSlices<Item>(
  items: readonly Item[],
  visit: (item: Item) => unknown,
): Promise<void> {
  for (const [index, slice] of slicesOf(items, ITEMS_AT_ONCE).entries()) {
    if (index > 0) await pauseIfDue();
    slice.forEach(visit);
  }
}

/** Visits `bytes` in order, and can pause between two slices. */
export async function forEachByteSlice(
  bytes: Bytes,
  sliceLength: number,
  visit: (slice: Bytes, offset: number) => unknown,
): Promise<void> {
  for (let offset = 0; offset < bytes.length; offset += sliceLength) {
    if (offset > 0) await pauseIfDue();
    visit(bytes.subarray(offset, offset + sliceLength), offset);
  }
}

/** Maps a long list a slice at a time, so that it never holds the screen for long. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  map: (item: Item) => Result | Promise<Result>,
  atOnce = ITEMS_AT_ONCE,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const slice of slicesOf(items, atOnce)) {
    if (results.length > 0) await pauseIfDue();
    results.push(...(await Promise.all(slice.map(map))));
  }
  return results;
}
