import { randomBytes } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { concatBytesInSlices } from '@/model/concatBytesInSlices';
import { forEachByteSlice, forEachInSlices, runInSlices } from '@/model/slices';
import { simulateSlowDevice } from '../../support/slowClock';

function* countToThree() {
  yield;
  yield;
  return 3;
}

test.each([
  ['runInSlices', () => runInSlices(countToThree())],
  ['forEachInSlices', () => forEachInSlices(Array(100).fill(0), () => undefined)],
  ['forEachByteSlice', () => forEachByteSlice(new Uint8Array(100), 10, () => undefined)],
  ['concatBytesInSlices', () => concatBytesInSlices([new Uint8Array(1_000_000)])],
])('%s lets another task run on a slow device', async (_name, run) => {
  simulateSlowDevice();
  const otherTask = vi.fn();
  setImmediate(otherTask);

  await run();

  expect(otherTask).toHaveBeenCalled();
});

test('concatBytesInSlices joins empty, small and large pieces', async () => {
  const pieces = [0, 12, 256 * 1024, 700_001, 0, 1].map((length) => randomBytes(length));

  const joined = await concatBytesInSlices(pieces);

  expect(Buffer.concat(pieces).equals(joined)).toBe(true);
});

test('concatBytesInSlices copies a single piece, so that the result can be transferred', async () => {
  const piece = Uint8Array.of(1, 2, 3);

  const copy = await concatBytesInSlices([piece]);

  expect(copy.buffer).not.toBe(piece.buffer);
});
