import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { engineOver, perform, type JobRunner } from '@/device/engine/jobs';
import { inLanes } from '@/device/engine/lanes';
import { nodeEngine } from '@/device/engine/node';
import { makePhoto, sourceOf } from '../../support/files';

/** Real engines in this thread, each of which can be stopped as a worker can. */
function startLanes() {
  const running = new Set<JobRunner>();
  const lanes = inLanes(() => {
    const core = nodeEngine();
    let abandon = (_error: Error) => {};
    const runner: JobRunner = {
      run: (job, readPiece) =>
        new Promise((resolve, reject) => {
          abandon = reject;
          void perform(core, structuredClone(job), readPiece).then(resolve);
        }),
      stop() {
        running.delete(runner);
        abandon(new Error('Stopped'));
      },
    };
    running.add(runner);
    return runner;
  });
  return { engine: engineOver(lanes), running };
}

const photo = sourceOf(await makePhoto());
const endless = sourceOf(new Uint8Array(), { read: () => new Promise(() => {}) });
const codeOf = (job: Promise<unknown>) =>
  job.then(
    () => 'done',
    (error) => error.code,
  );

beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] }));
afterEach(() => void vi.useRealTimers());

test('the viewer and thumbnails do not wait for OCR', async () => {
  const { engine } = startLanes();
  void engine.readText(endless, 0, 1);
  expect(await engine.render(photo, { sheet: 0, longSide: 90 })).toMatchObject({ height: 60 });
  expect(await engine.thumbnail(photo)).toMatchObject({ width: 320 });
});

test('a job that hangs fails, and the job behind it runs on a new engine', async () => {
  const { engine } = startLanes();
  const jobs = [endless, photo].map((source) => codeOf(engine.thumbnail(source)));
  await vi.advanceTimersByTimeAsync(60_000);
  expect(await Promise.all(jobs)).toEqual(['engine-failed', 'done']);
});

test('an idle engine is stopped, and starts again for the next job', async () => {
  const { engine, running } = startLanes();
  await engine.thumbnail(photo);
  expect(running.size).toBe(1);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(running.size).toBe(0);
  expect(await codeOf(engine.thumbnail(photo))).toBe('done');
});

test('forgetting ends running and waiting jobs, and reads no further file', async () => {
  const { engine, running } = startLanes();
  const waiting = { ...photo, read: vi.fn(photo.read) };
  const jobs = [endless, waiting].map((source) => codeOf(engine.thumbnail(source)));
  await vi.advanceTimersByTimeAsync(1);
  await engine.forget();
  expect(await Promise.all(jobs)).toEqual(['engine-failed', 'engine-failed']);
  expect(waiting.read).not.toHaveBeenCalled();
  expect(running.size).toBe(0);
});

test('errors cross between threads as what they are', async () => {
  const { engine } = startLanes();
  expect(await codeOf(engine.thumbnail(sourceOf(new Uint8Array(9))))).toBe('page-undrawable');
  const error = new Error('The disk did not answer');
  await expect(engine.thumbnail({ ...photo, read: () => Promise.reject(error) })).rejects.toBe(
    error,
  );
});
