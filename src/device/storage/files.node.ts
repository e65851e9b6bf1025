import { mkdir, readdir, rm, statfs } from 'node:fs/promises';
import { join } from 'node:path';

import type { Files } from '@/model/ports/storage';

import { openNodeFile, writeAtOnce } from '../transfer/largeFiles.node';
import { reportingDiskFull } from './diskFull';

export function nodeFiles(folder: string): Files {
  async function existingFolder(): Promise<string> {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    return folder;
  }

  return {
    write: (name, bytes) =>
      reportingDiskFull(async () => writeAtOnce(join(await existingFolder(), name), bytes)),
    async read(name) {
      try {
        const file = await openNodeFile(join(folder, name));
        return await file.readAt(0, file.size).finally(file.close);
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
