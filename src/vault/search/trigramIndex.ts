import { perVault } from '../perVault';

/** Rules out most of the texts that lack a substring, without reading them. */
export interface TrigramIndex {
  /** Returns the number that stands for `key` in the other methods. */
  getSlot(key: string): number;
  /** A slot can hold several texts. Nothing is removed, so an outdated text costs a scan at most. */
  addText(slot: number, text: string): void;
  /** The filter returns false only if no text added to `slot` before this call has `substring`. */
  createFilter(substring: string): (slot: number) => boolean;
}

const HASH_BITS = 12;
/** 2³² divided by the golden ratio, as in Fibonacci hashing. */
const HASH_MULTIPLIER = 0x9e3779b1;
const BLOCK_SHIFT = 5;
const SLOTS_PER_BLOCK = 1 << BLOCK_SHIFT;

function forEachTrigramHash(text: string, visit: (hash: number) => void): void {
  let trigram = 0;
  for (let index = 0; index < text.length; index++) {
    // Holds the low byte of each of the last three characters.
    trigram = ((trigram & 0xffff) << 8) | (text.charCodeAt(index) & 0xff);
    if (index >= 2) visit(Math.imul(trigram, HASH_MULTIPLIER) >>> (32 - HASH_BITS));
  }
}

/**
 * Each slot has a Bloom filter of its trigrams, of which 200 words set about a quarter of the bits.
 * The filters are bit-sliced: `block[hash]` has one bit for each slot, so one AND tests 32 slots.
 */
export function createTrigramIndex(): TrigramIndex {
  const slots = new Map<string, number>();
  const blocks: Int32Array[] = [];

  return {
    getSlot(key) {
      if (!slots.has(key)) {
        if (slots.size % SLOTS_PER_BLOCK === 0) blocks.push(new Int32Array(2 ** HASH_BITS));
        slots.set(key, slots.size);
      }
      return slots.get(key)!;
    },

    addText(slot, text) {
      const block = blocks[slot >> BLOCK_SHIFT]!;
      const bit = 1 << (slot % SLOTS_PER_BLOCK);
      forEachTrigramHash(text, (hash) => (block[hash]! |= bit));
    },

    createFilter(substring) {
      const candidates = new Int32Array(blocks.length).fill(~0);
      forEachTrigramHash(substring, (hash) =>
        blocks.forEach((block, index) => (candidates[index]! &= block[hash]!)),
      );
      return (slot) =>
        ((candidates[slot >> BLOCK_SHIFT] ?? 0) & (1 << (slot % SLOTS_PER_BLOCK))) !== 0;
    },
  };
}

export const getTrigramIndex = perVault(createTrigramIndex);
