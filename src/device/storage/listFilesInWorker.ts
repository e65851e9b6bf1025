/**
 * Lists a large directory of the origin's private file system. Chromium opens a handle for every
 * entry, and a later garbage collection closes them all in one pause: about 140 ms for 10,000.
 * A worker keeps that pause off the main thread.
 */
export function listFilesInWorker(directoryName: string): Promise<string[]> {
  return new Promise((resolve, reject) => {
    const worker = new Worker(new URL('./listFiles.worker', window.location.href));
    worker.onmessage = ({ data }: MessageEvent<string[] | Error>) => {
      worker.terminate();
      if (Array.isArray(data)) resolve(data);
      else if (data.name === 'NotFoundError') resolve([]);
      else reject(data);
    };
    worker.onerror = () => {
      worker.terminate();
      reject(new Error(`The worker failed to list directoryName "${directoryName}"`));
    };
    worker.postMessage(directoryName);
  });
}
