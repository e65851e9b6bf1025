/**
 * A Bloom filter of a text's three-character sequences. It rules out most pages without scanning
 * their text. A page of 200 words sets about a quarter of the bits.
 */
export type TrigramFilter = Uint8Array;

const HASH_BITS = 12;
/** 2³² divided by the golden ratio, as in Fibonacci hashing. */
const HASH_MULTIPLIER = 0x9e3779b1;

export function hashTrigrams(text: string): number[] {
  const hashes: number[] = [];
  let trigram = 0;
  for (let index = 0; index < text.length; index++) {
    // Holds the low byte of each of the last three characters.
    trigram = ((trigram & 0xffff) << 8) | (text.charCodeAt(index) & 0xff);
    if (index >= 2) hashes.push(Math.imul(trigram, HASH_MULTIPLIER) >>> (32 - HASH_BITS));
  }
  return hashes;
}

export function createTrigramFilter(text: string): TrigramFilter {
  const filter = new Uint8Array(2 ** HASH_BITS / 8);
  for (const hash of hashTrigrams(text)) filter[hash >> 3]! |= 1 << (hash & 7);
  return filter;
}

/** False only if the text lacks the word that `hashes` were computed from. */
export function mayContainTrigrams(filter: TrigramFilter, hashes: number[]): boolean {
  return hashes.every((hash) => filter[hash >> 3]! & (1 << (hash & 7)));
}
