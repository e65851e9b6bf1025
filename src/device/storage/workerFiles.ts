import { wrap, type Remote } from 'comlink';

import { VaultError } from '@/model/errors';

import { rejectOnWorkerError } from '../rejectOnWorkerError';
import type { BrowserFiles } from './browserFiles';

interface Connection {
  worker: Worker;
  files: Remote<BrowserFiles>;
}

/** comlink copies only an error's name, message and stack. A VaultError's message is its code. */
function restoreDiskFullError(error: Error): never {
  throw error.message === 'disk-full' ? new VaultError('disk-full', {}, error) : error;
}

/**
 * Runs `browserFiles` in a worker. Chromium closes file handles during garbage collection, which
 * would pause the main thread for over 100 ms at a time in a backup of 10,000 files.
 */
export function createWorkerFiles(directoryName: string): BrowserFiles {
  let connection: Connection | undefined;

  function connect(): Connection {
    const worker = new Worker(new URL('./files.worker', window.location.href), {
      name: directoryName,
    });
    // The next call starts a new worker.
    worker.onerror = () => {
      worker.terminate();
      connection = undefined;
    };
    return { worker, files: wrap(worker) };
  }

  function callWorker<Result>(
    call: (files: Connection['files']) => Promise<Result>,
  ): Promise<Result> {
    connection ??= connect();
    return rejectOnWorkerError(connection.worker, call(connection.files));
  }

  return {
    write: (name, bytes) =>
      callWorker((files) => files.write(name, bytes)).catch(restoreDiskFullError),
    read: (name) => callWorker((files) => files.read(name)),
    remove: (name) => callWorker((files) => files.remove(name)),
    list: () => callWorker((files) => files.list()),
    freeBytes: () => callWorker((files) => files.freeBytes()),
    removeDirectory: () => callWorker((files) => files.removeDirectory()),
  };
}
