import { runInSlices, runToCompletion, type Pausable } from '@/model/slices';

const indexBuilds: Pausable<void>[] = [];

/** Returns a getter that runs `buildIndex` once, at first use or in `prepareIndexes`. */
export function createLazyIndex<Index>(buildIndex: () => Pausable<Index>): () => Index {
  let index: Index | undefined;
  function* buildAndStoreIndex(): Pausable<void> {
    index = yield* buildIndex();
  }
  const build = buildAndStoreIndex();
  indexBuilds.push(build);

  return () => {
    if (index === undefined) runToCompletion(build);
    return index as Index;
  };
}

/** Builds every vocabulary index in slices. In one task they would block input. */
export async function prepareIndexes(): Promise<void> {
  for (const build of indexBuilds) await runInSlices(build);
}
