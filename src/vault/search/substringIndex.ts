/** Tests many texts for a substring without scanning most of them. */
export interface SubstringIndex {
  /** Returns the number that stands for `key` in the other methods. Its text starts empty. */
  getSlot(key: string): number;
  setText(slot: number, text: string): void;
  /** The matcher can miss a text that is set after this call. */
  createMatcher(substring: string): (slot: number) => boolean;
}

const HASH_BITS = 12;
/** 2³² divided by the golden ratio, as in Fibonacci hashing. */
const HASH_MULTIPLIER = 0x9e3779b1;
const SLOTS_PER_BLOCK = 32;

function forEachTrigramHash(text: string, visit: (hash: number) => void): void {
  let trigram = 0;
  for (let index = 0; index < text.length; index++) {
    // Holds the low byte of each of the last three characters.
    trigram = ((trigram & 0xffff) << 8) | (text.charCodeAt(index) & 0xff);
    if (index >= 2) visit(Math.imul(trigram, HASH_MULTIPLIER) >>> (32 - HASH_BITS));
  }
}

const getBlockIndex = (slot: number): number => Math.floor(slot / SLOTS_PER_BLOCK);
const getSlotBit = (slot: number): number => 1 << (slot % SLOTS_PER_BLOCK);

/**
 * Each text has a Bloom filter of its trigrams, of which 200 words set about a quarter of the bits.
 * The filters are bit-sliced: `block[hash]` has one bit for each slot, so one AND tests 32 texts.
 */
export function createSubstringIndex(): SubstringIndex {
  const slots = new Map<string, number>();
  const texts: string[] = [];
  const blocks: Int32Array[] = [];

  return {
    getSlot(key) {
      if (!slots.has(key)) {
        if (texts.length % SLOTS_PER_BLOCK === 0) blocks.push(new Int32Array(2 ** HASH_BITS));
        slots.set(key, texts.length);
        texts.push('');
      }
      return slots.get(key)!;
    },

    setText(slot, text) {
      texts[slot] = text;
      const block = blocks[getBlockIndex(slot)]!;
      const bit = getSlotBit(slot);
      // The bits of an earlier text stay set, which costs a scan at most.
      forEachTrigramHash(text, (hash) => (block[hash]! |= bit));
    },

    createMatcher(substring) {
      const candidates = new Int32Array(blocks.length).fill(~0);
      forEachTrigramHash(substring, (hash) =>
        blocks.forEach((block, index) => (candidates[index]! &= block[hash]!)),
      );
      return (slot) =>
        ((candidates[getBlockIndex(slot)] ?? 0) & getSlotBit(slot)) !== 0 &&
        texts[slot]!.includes(substring);
    },
  };
}
