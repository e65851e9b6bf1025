import type { Files } from '@/model/ports/storage';

import { reportingDiskFull } from './diskFull';

function unlessMissing(error: unknown): undefined {
  if (error instanceof DOMException && error.name === 'NotFoundError') return undefined;
  throw error;
}

export async function removeBrowserFolder(folderName: string): Promise<void> {
  const root = await navigator.storage.getDirectory();
  await root.removeEntry(folderName, { recursive: true }).catch(unlessMissing);
}

/** A folder in the origin's private file system. */
export function browserFiles(folderName: string): Files {
  async function folder(): Promise<FileSystemDirectoryHandle> {
    const root = await navigator.storage.getDirectory();
    return root.getDirectoryHandle(folderName, { create: true });
  }

  return {
    write: (name, bytes) =>
      reportingDiskFull(async () => {
        const handle = await (await folder()).getFileHandle(name, { create: true });
        const stream = await handle.createWritable();
        await stream.write(bytes);
        await stream.close();
      }),
    async read(name) {
      const handle = await (await folder()).getFileHandle(name).catch(unlessMissing);
      const file = await handle?.getFile().catch(unlessMissing);
      const contents = await file?.arrayBuffer().catch(unlessMissing);
      return contents && new Uint8Array(contents);
    },
    remove: async (name) => (await folder()).removeEntry(name).catch(unlessMissing),
    async list() {
      const names: string[] = [];
      for await (const name of (await folder()).keys()) names.push(name);
      return names;
    },
    async freeBytes() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return Math.max(0, quota - usage);
    },
  };
}
