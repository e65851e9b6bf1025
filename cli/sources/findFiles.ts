import { readdir, readFile, realpath, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Instant } from '@/model/calendar';
import type { IncomingFile } from '@/model/page';

export interface FoundFile {
  path: string;
  sizeBytes: number;
  modified: Date;
  /** The first folder below the one that was given, as in `Category/Title.ext`. */
  folder?: string;
  /** It was given itself, and not found in a folder. */
  named: boolean;
}

const SYSTEM_CLUTTER = /^(\.DS_Store|\._.*|\.git|__MACOSX|Thumbs\.db|desktop\.ini)$/i;
const byName = new Intl.Collator('en', { numeric: true }).compare;

/** The file itself, or every file under a folder. Links are followed, each folder once. */
export async function findFiles(start: string): Promise<FoundFile[]> {
  const found: FoundFile[] = [];
  const visited = new Set<string>();

  async function visit(path: string, names: string[]): Promise<void> {
    // A broken link is listed too, so that reading it fails and it is named among the skipped.
    const stats = await (path === start ? stat(path) : stat(path).catch(() => undefined));
    if (stats?.isDirectory()) {
      const real = await realpath(path);
      if (visited.has(real)) return;
      visited.add(real);
      for (const name of (await readdir(path)).sort(byName)) {
        if (!SYSTEM_CLUTTER.test(name)) await visit(join(path, name), [...names, name]);
      }
    } else {
      const folder = names.length > 1 ? names[0] : undefined;
      found.push({
        path,
        sizeBytes: stats?.size ?? 0,
        modified: stats?.mtime ?? new Date(0),
        folder,
        named: path === start,
      });
    }
  }

  await visit(start, []);
  return found;
}

export function savedAt({ modified }: FoundFile): Instant {
  return new Date(Math.min(modified.getTime(), Date.now())).toISOString();
}

export function asIncoming({ path, sizeBytes, modified }: FoundFile): IncomingFile {
  return {
    name: path,
    size: sizeBytes,
    async read() {
      // A pipe or a device has no size, and reading it might never end.
      const bytes = sizeBytes > 0 ? await readFile(path) : Buffer.alloc(0);
      // A file is read twice, and its checksums come from the first time.
      if (bytes.length !== sizeBytes || (await stat(path)).mtime.getTime() !== modified.getTime()) {
        throw new Error(`${path} changed while it was being packed.`);
      }
      return new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length);
    },
  };
}
