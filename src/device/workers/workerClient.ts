import { wrap, type Remote } from 'comlink';
import { VaultError } from '@/model/errors';

interface WorkerClient<Api> {
  /** Starts the worker if it is not running. Rejects with `worker-failed` if the worker fails. */
  call<Result>(request: (api: Remote<Api>) => Promise<Result>): Promise<Result>;
  /** Calls that are still pending never settle. */
  terminate(): void;
}

/** Connects to a web worker that exposes `Api` through comlink. */
export function createWorkerClient<Api>(startWorker: () => Worker): WorkerClient<Api> {
  let connection: { worker: Worker; api: Remote<Api> } | undefined;

  function terminate(): void {
    connection?.worker.terminate();
    connection = undefined;
  }

  function connect(): NonNullable<typeof connection> {
    const worker = startWorker();
    worker.addEventListener('error', terminate);
    return { worker, api: wrap(worker) };
  }

  return {
    terminate,
    call: (request) =>
      new Promise((resolve, reject) => {
        connection ??= connect();
        const { worker, api } = connection;
        // comlink does not listen for this event, so its promise would stay pending.
        const handleError = ({ message }: ErrorEvent): void =>
          reject(new VaultError('worker-failed', {}, message));
        worker.addEventListener('error', handleError);
        void request(api)
          .then(resolve, reject)
          .finally(() => worker.removeEventListener('error', handleError));
      }),
  };
}
