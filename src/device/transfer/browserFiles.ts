import type { LargeFile, NewFile } from '@/model/ports/transfer';
import { reportingDiskFull } from '../storage/diskFull';

export function asLargeFile(file: File): LargeFile {
  return {
    name: file.name,
    size: file.size,
    readAt: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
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
