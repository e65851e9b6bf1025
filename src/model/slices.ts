/** Lets the screen draw and take input. */
export function pause(milliseconds = 0): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, milliseconds));
}

const SLICE = 200;

/** Maps a long list a slice at a time, so that it never holds the screen for long. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  map: (item: Item) => Result | Promise<Result>,
  slice = SLICE,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += slice) {
    if (start > 0) await pause();
    results.push(...(await Promise.all(items.slice(start, start + slice).map(map))));
  }
  return results;
}
