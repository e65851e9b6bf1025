import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

export interface OwnersFile {
  name: string;
  bytes: Uint8Array;
}

/** Leaves a copy on the disk, as a native library does, and gives its address. */
export function plainCopy(bytes: Uint8Array, ...parts: string[]) {
  const path = join(...parts);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, bytes);
  return pathToFileURL(path).href;
}
