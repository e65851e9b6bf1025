import type { Bytes } from './bytes';
import { pauseIfDue } from './slices';

const SLICE_BYTES = 256 * 1024;

/** Copies `pieces` into a new buffer. Copying a large file in one task would block input. */
export async function concatBytesInSlices(pieces: readonly Bytes[]): Promise<Bytes> {
  const result = new Uint8Array(pieces.reduce((length, piece) => length + piece.length, 0));
  let offset = 0;
  let nextPauseOffset = SLICE_BYTES;
  for (const piece of pieces) {
    for (let start = 0; start < piece.length; start += SLICE_BYTES) {
      if (offset >= nextPauseOffset) {
        await pauseIfDue();
        nextPauseOffset = offset + SLICE_BYTES;
      }
      const slice = piece.subarray(start, start + SLICE_BYTES);
      result.set(slice, offset);
      offset += slice.length;
    }
  }
  return result;
}
