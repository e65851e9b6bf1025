import type { FileEntry } from '@zip.js/zip.js';
import type { Bytes } from '@/model/bytes';
import { VaultError } from '@/model/errors';
import type { ByteSource } from '@/model/ports/transfer';
import { pauseIfDue } from '@/model/slices';

export interface ZipEntry {
  /** Unpacked. Judge it before `read`, which never gives more. */
  size: number;
  /** As the zip states it. `read` does not check it. */
  crc32: number;
  /** Reading entries in this order reads the file from front to back. */
  offset: number;
  read(): Promise<Bytes>;
  /** Fails where `read` would, without copying a stored entry. */
  check(): Promise<unknown>;
}

const MOST_ENTRIES = 500_000;

// Loaded at first use, which keeps it out of the browser's first screen.
const loadLibrary = (): Promise<typeof import('./library')> => import('./library');

/**
 * A zip's files by their paths, which are the zip's own word: never write to one. What is wrong
 * with the zip throws `zip-unreadable`.
 */
export async function readZip(source: ByteSource): Promise<Map<string, ZipEntry>> {
  const { listEntries } = await loadLibrary();
  return asZipError(async () => {
    const entries = new Map<string, ZipEntry>();
    let count = 0;
    for await (const entry of listEntries(source)) {
      if (++count > MOST_ENTRIES) throw new Error('The zip has too many entries');
      if (entries.has(entry.filename)) throw new Error('Two files in the zip have one path');
      if (!entry.directory) entries.set(entry.filename, zipEntry(source, entry));
      await pauseIfDue();
    }
    return entries;
  });
}

function zipEntry(source: ByteSource, entry: FileEntry): ZipEntry {
  const { offset, uncompressedSize: size, crc32 = 0 } = entry;
  const stored = entry.compressionMethod === 0 && !entry.encrypted && entry.compressedSize === size;
  return { size, crc32, offset, ...(stored ? copier(source, offset, size) : unpacker(entry)) };
}

type Access = Pick<ZipEntry, 'read' | 'check'>;

function unpacker(entry: FileEntry): Access {
  const read = (): Promise<Bytes> => asZipError(async () => (await loadLibrary()).unpack(entry));
  return { read, check: read };
}

const ENTRY_HEADER = { signature: 0x04034b50, nameLengthAt: 26, extraLengthAt: 28, length: 30 };

/** A stored entry needs none of zip.js's streams, which cost about 1 ms and two copies each. */
function copier(source: ByteSource, offset: number, size: number): Access {
  const { signature, nameLengthAt, extraLengthAt, length } = ENTRY_HEADER;
  async function findStart(): Promise<number> {
    const header = await source.readAt(offset, length);
    const view = new DataView(header.buffer, header.byteOffset, header.length);
    if (view.getUint32(0, true) !== signature) throw new Error('A file in the zip is misplaced');
    const skipped = view.getUint16(nameLengthAt, true) + view.getUint16(extraLengthAt, true);
    const start = offset + length + skipped;
    if (start + size > source.size) throw new Error('A file in the zip is cut off');
    return start;
  }
  return {
    read: () => asZipError(async () => source.readAt(await findStart(), size)),
    check: () => asZipError(findStart),
  };
}

async function asZipError<Result>(work: () => Promise<Result>): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    throw error instanceof VaultError ? error : new VaultError('zip-unreadable', {}, error);
  }
}
