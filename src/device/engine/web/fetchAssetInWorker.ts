import type { Bytes } from '@/model/bytes';
import { createWorkerClient } from '../../workers/workerClient';
import type { FetchAsset } from './fetchAsset.worker';

/** An asset can be megabytes of base64, which would block input while the page decoded it. */
export function fetchAssetInWorker(relativeUrl: string): Promise<Bytes> {
  const url = new URL(relativeUrl, document.baseURI).href;
  const worker = createWorkerClient<FetchAsset>(
    () => new Worker(new URL('./fetchAsset.worker', window.location.href)),
  );
  return worker.call((fetchAsset) => fetchAsset(url)).finally(worker.terminate);
}
