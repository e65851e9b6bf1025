import { buf as crc32 } from 'crc-32';
import type { Bytes } from './bytes';
import { VaultError } from './errors';
import { fileTypeOf } from './fileType';
import { MAX_FILE_BYTES, type IncomingFile, type Page } from './page';
import type { StoragePorts } from './ports/storage';
import { forEachByteSlice } from './slices';

/** What a page's own bytes say about it. */
export type PageFacts = Pick<Page, 'kind' | 'mime' | 'sizeBytes' | 'crc32' | 'sha256'>;

type Tools = Pick<StoragePorts, 'crypto'>;

/** Throws for a file that is too large, empty, cut off, or neither a photo nor a PDF. */
export async function pageFacts(tools: Tools, name: string, bytes: Bytes): Promise<PageFacts> {
  checkSize(name, bytes.length);
  const type = fileTypeOf(name, bytes);
  const [sha256, crc] = await Promise.all([tools.crypto.sha256(bytes), computeCrc32(bytes)]);
  return { ...type, sizeBytes: bytes.length, crc32: crc, sha256 };
}

/** As `pageFacts`, but a file that is too large is refused before any of it is read. */
export async function readIncoming(
  tools: Tools,
  file: IncomingFile,
): Promise<{ bytes: Bytes; facts: PageFacts }> {
  checkSize(file.name, file.size);
  const bytes = await file.read().catch((error: unknown) => {
    throw error instanceof VaultError
      ? error
      : new VaultError('file-unreadable', { name: file.name }, error);
  });
  return { bytes, facts: await pageFacts(tools, file.name, bytes) };
}

function checkSize(name: string, size: number): void {
  if (size > MAX_FILE_BYTES) throw new VaultError('file-too-large', { name });
}

const SLICE_BYTES = 64 * 1024;

/** A phone needs about 100 ms a megabyte for this, so it runs in slices. */
export async function computeCrc32(bytes: Bytes): Promise<number> {
  let crc = 0;
  await forEachByteSlice(bytes, SLICE_BYTES, (slice) => (crc = crc32(slice, crc)));
  return crc >>> 0;
}
