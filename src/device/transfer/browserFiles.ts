import type { LargeFile, NewFile } from '@/model/ports/transfer';
import { reportingDiskFull } from '../storage/diskFull';
import { createWorkerClient } from '../workers/workerClient';
import type { ReadBlob } from './readBlob.worker';

/** In Chromium, `Blob.slice` blocks until the browser process answers, which can take 300 ms. */
const worker = createWorkerClient<ReadBlob>(
  () => new Worker(new URL('./readBlob.worker', window.location.href)),
);

export function asLargeFile(file: File): LargeFile {
  return {
    name: file.name,
    size: file.size,
    readAt: (offset, length) => worker.call((readBlob) => readBlob(file, offset, length)),
    close: async () => undefined,
  };
}

export async function createIn(
  folder: FileSystemDirectoryHandle,
  name: string,
): Promise<NewFile & { handle: FileSystemFileHandle }> {
  const handle = await folder.getFileHandle(name, { create: true });
  const stream = await handle.createWritable();
  return {
    handle,
    write: (bytes) => reportingDiskFull(() => stream.write(bytes)),
    finish: () => reportingDiskFull(() => stream.close()),
    reopen: async () => asLargeFile(await handle.getFile()),
    async discard() {
      await stream.abort();
      await folder.removeEntry(name);
    },
  };
}
