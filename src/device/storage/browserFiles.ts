import type { Files } from '@/model/ports/storage';

import { reportingDiskFull } from './diskFull';

function unlessMissing(error: unknown): undefined {
  if (error instanceof DOMException && error.name === 'NotFoundError') return undefined;
  throw error;
}

export interface BrowserFiles extends Files {
  /** Removes the directory with its files. The next call creates it again. */
  removeDirectory(): Promise<void>;
}

/** A directory in the origin's private file system. */
export function browserFiles(directoryName: string): BrowserFiles {
  // The handle is not cached, because clearing site data removes the directory of an open tab.
  async function openDirectory(): Promise<FileSystemDirectoryHandle> {
    const root = await navigator.storage.getDirectory();
    return root.getDirectoryHandle(directoryName, { create: true });
  }

  return {
    write: (name, bytes) =>
      reportingDiskFull(async () => {
        const handle = await (await openDirectory()).getFileHandle(name, { create: true });
        const stream = await handle.createWritable();
        await stream.write(bytes);
        await stream.close();
      }),
    async read(name) {
      const handle = await (await openDirectory()).getFileHandle(name).catch(unlessMissing);
      const file = await handle?.getFile().catch(unlessMissing);
      const contents = await file?.arrayBuffer().catch(unlessMissing);
      return contents && new Uint8Array(contents);
    },
    remove: async (name) => (await openDirectory()).removeEntry(name).catch(unlessMissing),
    async list() {
      const names: string[] = [];
      for await (const name of (await openDirectory()).keys()) names.push(name);
      return names;
    },
    async freeBytes() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return Math.max(0, quota - usage);
    },
    async removeDirectory() {
      const root = await navigator.storage.getDirectory();
      await root.removeEntry(directoryName, { recursive: true }).catch(unlessMissing);
    },
  };
}
