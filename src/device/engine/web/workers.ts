import { proxy, transfer, wrap, type Remote } from 'comlink';
import { unpackAsset } from '../assets';
import type { JobRunner, Outcome, ReadPiece } from '../jobs';
import { inLanes } from '../lanes';
import { pageBlobReading } from './blobReading';
import type { EngineWorker, PageServices } from './worker';

/** An iOS web view cannot fetch a file, so each asset is a script that hands over its content. */
function loadPackedAsset(folder: string, name: string): Promise<string> {
  const script: HTMLScriptElement & { asset?: string } = document.createElement('script');
  script.src = `${folder}${encodeURIComponent(name)}.js`;
  return new Promise((resolve, reject) => {
    script.onload = script.onerror = () => {
      script.remove();
      if (script.asset) resolve(script.asset);
      else reject(new Error(`${name} did not load`));
    };
    document.head.append(script);
  });
}

/** One worker, which takes one job at a time. */
function startWorker(folder: string): JobRunner {
  let current: { readPiece: ReadPiece; reject(error: Error): void } | undefined;
  const services: PageServices = {
    ...pageBlobReading,
    async readPiece(key, offset) {
      const read = await current!.readPiece(key, offset);
      return transfer(read, [read.piece.buffer]);
    },
    loadPackedAsset: (name) => loadPackedAsset(folder, name),
  };

  async function start(): Promise<{ worker: Worker; url: string; engine: Remote<EngineWorker> }> {
    const scripts = await Promise.all(
      ['libheif.js', 'worker.js'].map((name) => loadPackedAsset(folder, name).then(unpackAsset)),
    );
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
export function createWorkers(folder: string): JobRunner {
  return inLanes(() => startWorker(folder));
}
