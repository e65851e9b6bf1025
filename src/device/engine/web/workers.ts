import { proxy, transfer, wrap, type Remote } from 'comlink';
import type { Bytes } from '@/model/bytes';
import { transferBytes } from '../../workers/transferBytes';
import type { JobRunner, Outcome, ReadPiece } from '../jobs';
import { inLanes } from '../lanes';
import { pageBlobReading } from './blobReading';
import type { EngineWorker, PageServices } from './worker';

type LoadAsset = (name: string) => Promise<Bytes>;

/** One worker, which takes one job at a time. */
function startWorker(loadAsset: LoadAsset): JobRunner {
  let current: { readPiece: ReadPiece; reject(error: Error): void } | undefined;
  const services: PageServices = {
    ...pageBlobReading,
    async readPiece(key, offset) {
      const read = await current!.readPiece(key, offset);
      return transfer(read, [read.piece.buffer]);
    },
    loadAsset: (name) => loadAsset(name).then(transferBytes),
  };

  async function start(): Promise<{ worker: Worker; url: string; engine: Remote<EngineWorker> }> {
    // A Blob for each script spreads the copying over two tasks.
    const loadScript = async (name: string): Promise<Blob> => new Blob([await loadAsset(name)]);
    const scripts = await Promise.all(['libheif.js', 'worker.js'].map(loadScript));
    // A worker made from a blob starts under file://, and keeps the page's security policy.
    const url = URL.createObjectURL(new Blob(scripts, { type: 'text/javascript' }));
    const worker = new Worker(url);
    worker.onerror = (event) => {
      event.preventDefault();
      current?.reject(new Error(event.message));
    };
    const engine = wrap<EngineWorker>(worker);
    void engine.connect(proxy(services), location.protocol === 'file:');
    return { worker, url, engine };
  }
  const started = start();

  return {
    run: (job, readPiece) =>
      new Promise<Outcome>((resolve, reject) => {
        current = { readPiece, reject };
        started.then(({ engine }) => engine.run(job)).then(resolve, reject);
      }).finally(() => (current = undefined)),

    stop() {
      current?.reject(new Error('The worker was stopped'));
      started.then(
        ({ worker, url }) => {
          worker.terminate();
          URL.revokeObjectURL(url);
        },
        // The job that needed the worker has already reported why it did not start.
        () => {},
      );
    },
  };
}

/** Runs jobs off the page's thread. `folder` is the address of the engine's assets. */
export function createWorkers(
  folder: string,
  loadAssetUrl: (url: string) => Promise<Bytes>,
): JobRunner {
  const loadAsset: LoadAsset = (name) => loadAssetUrl(`${folder}${encodeURIComponent(name)}.js`);
  return inLanes(() => startWorker(loadAsset));
}
