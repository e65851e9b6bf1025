import { writeFile } from 'node:fs';
import { open, rm } from 'node:fs/promises';
import { basename } from 'node:path';
import { promisify } from 'node:util';
import type { LargeFile, NewFile } from '@/model/ports/transfer';
import { reportingDiskFull } from '../storage/diskFull';

export async function openNodeFile(path: string): Promise<LargeFile> {
  const handle = await open(path);
  const stats = await handle.stat();
  if (!stats.isFile()) {
    await handle.close();
    throw new Error(`${path}: not a file`);
  }
  return {
    name: basename(path),
    size: stats.size,
    async readAt(offset, length) {
      const wanted = Math.max(0, Math.min(length, stats.size - offset));
      const bytes = new Uint8Array(Buffer.allocUnsafeSlow(wanted).buffer);
      let filled = 0;
      while (filled < wanted) {
        const { bytesRead } = await handle.read(bytes, filled, wanted - filled, offset + filled);
        if (bytesRead === 0) break;
        filled += bytesRead;
      }
      return bytes.subarray(0, filled);
    },
    close: () => handle.close(),
  };
}

/** The one in `fs/promises` makes a trip to another thread for each half megabyte. */
export const writeAtOnce = promisify(writeFile);

/** Fails where the path is taken. */
export async function createNodeFile(path: string): Promise<NewFile> {
  const handle = await open(path, 'wx', 0o600);
  return {
    write: (bytes) => reportingDiskFull(() => writeAtOnce(handle.fd, bytes)),
    finish: () => reportingDiskFull(() => handle.close()),
    reopen: () => openNodeFile(path),
    async discard() {
      await handle.close();
      await rm(path, { force: true });
    },
  };
}
