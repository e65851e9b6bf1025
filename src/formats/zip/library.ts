import {
  Reader,
  Uint8ArrayWriter,
  ZipReader,
  type Entry,
  type FileEntry,
} from '@zip.js/zip.js/lib/zip-core-native.js';
import { MEGABYTE, type Bytes } from '@/model/bytes';
import type { ByteSource } from '@/model/ports/transfer';

const LONGEST_READ = 64 * MEGABYTE;

class SourceReader extends Reader<ByteSource> {
  private readonly source: ByteSource;

  constructor(source: ByteSource) {
    super(source);
    this.source = source;
    this.size = source.size;
  }

  override async readUint8Array(offset: number, length: number): Promise<Bytes> {
    // The directory is read in one piece, at whatever length the zip claims.
    if (length > LONGEST_READ) throw new Error("The zip's directory is too large");
    return this.source.readAt(offset, length);
  }
}

export function listEntries(source: ByteSource): AsyncGenerator<Entry> {
  const options = { useWebWorkers: false, filenameValidation: 'tolerant' } as const;
  return new ZipReader(new SourceReader(source), options).getEntriesGenerator();
}

export function unpack(entry: FileEntry): Promise<Bytes> {
  return entry.getData<Bytes>(new Uint8ArrayWriter());
}
