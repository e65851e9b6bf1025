import { mkdir, readdir, readFile, rm, statfs, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Files } from '@/model/ports/storage';

import { reportingDiskFull } from './diskFull';

export function nodeFiles(folder: string): Files {
  async function existingFolder(): Promise<string> {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    return folder;
  }

  return {
    write: (name, bytes) =>
      reportingDiskFull(async () => writeFile(join(await existingFolder(), name), bytes)),
    async read(name) {
      try {
        const { buffer, byteOffset, length } = await readFile(join(folder, name));
        return new Uint8Array(buffer, byteOffset, length);
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
        throw error;
      }
    },
    remove: (name) => rm(join(folder, name), { force: true }),
    list: async () => readdir(await existingFolder()),
    async freeBytes() {
      const { bavail, bsize } = await statfs(await existingFolder());
      return bavail * bsize;
    },
  };
}
