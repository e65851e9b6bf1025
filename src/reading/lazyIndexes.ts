import { pauseIfDue } from '@/model/slices';

const indexGetters: (() => unknown)[] = [];

/** Returns a getter that calls `buildIndex` once, at first use or in `prepareIndexes`. */
export function createLazyIndex<Index>(buildIndex: () => Index): () => Index {
  let index: Index | undefined;
  const getIndex = (): Index => (index ??= buildIndex());
  indexGetters.push(getIndex);
  return getIndex;
}

/** Builds every vocabulary index, and yields between them. In one task they would block input. */
export async function prepareIndexes(): Promise<void> {
  for (const getIndex of indexGetters) {
    await pauseIfDue();
    getIndex();
  }
}
