import { wrap } from 'comlink';
import type { Bytes } from '@/model/bytes';
import { rejectOnWorkerError } from '../../rejectOnWorkerError';
import type { FetchAsset } from './fetchAsset.worker';

/** An asset can be megabytes of base64, which would block input while the page decoded it. */
export function fetchAssetInWorker(relativeUrl: string): Promise<Bytes> {
  const worker = new Worker(new URL('./fetchAsset.worker', window.location.href));
  const reply = wrap<FetchAsset>(worker)(new URL(relativeUrl, document.baseURI).href);
  return rejectOnWorkerError(worker, reply).finally(() => worker.terminate());
}
