import { onTestFinished, vi } from 'vitest';

// Shared by the tests of a file, because the slicing code remembers its last reading.
let time = performance.now();

/** For the current test, every reading of the scheduler's clock ends a time slice. */
export function simulateSlowDevice() {
  time = Math.max(time, performance.now());
  const now = vi.spyOn(performance, 'now').mockImplementation(() => (time += 1000));
  onTestFinished(() => now.mockRestore());
}
