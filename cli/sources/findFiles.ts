import { readdir, realpath, stat } from 'node:fs/promises';
import { join } from 'node:path';

export interface FoundFile {
  path: string;
  sizeBytes: number;
  modified: Date;
  /** The first folder below the one that was given, as in `Category/Title.ext`. */
  folder?: string;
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
      });
    }
  }

  await visit(start, []);
  return found;
}
