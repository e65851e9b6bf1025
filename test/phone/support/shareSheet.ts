import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';

import { disk } from './disk';

interface Offer {
  library: string;
  mimeType?: string;
  files: { path: string; name: string; bytes: Uint8Array }[];
}

/** The system's share sheet: what it was given, and how the owner answers it. */
export const shareSheet = {
  offers: [] as Offer[],
  answer: 'send' as 'send' | 'cancel' | 'fail',
};

export function offer(library: string, urls: string[], mimeType?: string) {
  const files = urls.map((url) => {
    // Java's URI, through which Android reads the address, takes none of these.
    if (/[[\]^| ]/.test(url)) throw new Error(`Illegal character in path: ${url}`);
    const path = fileURLToPath(url);
    if (library === 'react-native-share' && !path.startsWith(disk.cache)) {
      throw new Error(`Failed to find configured root that contains ${path}`);
    }
    return { path, name: basename(path), bytes: new Uint8Array(readFileSync(path)) };
  });
  if (shareSheet.answer === 'fail') throw new Error('Failed to share the file');
  shareSheet.offers.push({ library, mimeType, files });
}
