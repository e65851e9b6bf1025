import { concatBytesInSlices } from '@/model/concatBytesInSlices';
import { VaultError } from '@/model/errors';

import { transferBytes } from '../workers/transferBytes';
import { createWorkerClient } from '../workers/workerClient';
import type { BrowserFiles } from './browserFiles';

/** comlink copies only an error's name, message and stack. A VaultError's message is its code. */
function restoreDiskFullError(error: Error): never {
  throw error.message === 'disk-full' ? new VaultError('disk-full', {}, error) : error;
}

/**
 * Runs `browserFiles` in a worker. Chromium closes file handles during garbage collection, which
 * would pause the main thread for over 100 ms at a time in a backup of 10,000 files.
 */
export function createWorkerFiles(directoryName: string): BrowserFiles {
  const worker = createWorkerClient<BrowserFiles>(
    () => new Worker(new URL('./files.worker', window.location.href), { name: directoryName }),
  );

  return {
    async write(name, bytes) {
      const copy = transferBytes(await concatBytesInSlices([bytes]));
      await worker.call((files) => files.write(name, copy)).catch(restoreDiskFullError);
    },
    read: (name) => worker.call((files) => files.read(name)),
    remove: (name) => worker.call((files) => files.remove(name)),
    list: () => worker.call((files) => files.list()),
    freeBytes: () => worker.call((files) => files.freeBytes()),
    removeDirectory: () => worker.call((files) => files.removeDirectory()),
  };
}
