import type { Bytes } from '@/model/bytes';
import { concatBytesInSlices } from '@/model/concatBytesInSlices';
import type { Crypto } from '@/model/ports/storage';

import { transferBytes } from '../workers/transferBytes';
import { createWorkerClient } from '../workers/workerClient';
import { createSubtleCrypto, localBulkCrypto, type BulkCrypto } from './subtleCrypto';

/** Chromium runs WebCrypto on the calling thread, where a 25 MB file takes about 100 ms. */
const MAX_MAIN_THREAD_BYTES = 512 * 1024;

const worker = createWorkerClient<BulkCrypto>(
  () => new Worker(new URL('./crypto.worker', window.location.href)),
);

async function runInWorkerIfLarge<Result>(
  input: Bytes,
  operation: (bulk: BulkCrypto, input: Bytes) => Promise<Result>,
): Promise<Result> {
  if (input.length <= MAX_MAIN_THREAD_BYTES) return operation(localBulkCrypto, input);
  const copy = transferBytes(await concatBytesInSlices([input]));
  return worker.call((bulk) => operation(bulk, copy));
}

export const deviceCrypto: Crypto = createSubtleCrypto({
  encrypt: (params, key, plain) =>
    runInWorkerIfLarge(plain, (bulk, input) => bulk.encrypt(params, key, input)),
  decrypt: (params, key, sealed) =>
    runInWorkerIfLarge(sealed, (bulk, input) => bulk.decrypt(params, key, input)),
  sha256: (bytes) => runInWorkerIfLarge(bytes, (bulk, input) => bulk.sha256(input)),
});
