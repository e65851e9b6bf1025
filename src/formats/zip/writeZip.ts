import type { Bytes } from '@/model/bytes';
import { concatBytesInSlices } from '@/model/concatBytesInSlices';
import type { Encoding } from '@/model/ports/storage';
import type { ByteSink } from '@/model/ports/transfer';

// Stored entries only, after PKWARE's APPNOTE, section 4.3. zip.js's writer keeps about 10 KB for
// each entry and builds its directory in one long task, which is too much at 10,000 documents.

export interface ZipWriter {
  /** One at a time. The CRC-32 is passed in so that no loop here touches every byte. */
  add(path: string, bytes: Bytes, crc32: number): Promise<void>;
  finish(): Promise<void>;
}

type Field = [width: 2 | 4 | 8, value: number];

const u16 = (value: number): Field => [2, value];
const u32 = (value: number): Field => [4, value];
const u64 = (value: number): Field => [8, value];

const MAX_16 = 0xffff;
const MAX_32 = 0xffffffff;
const SIGNATURE = {
  entry: u32(0x04034b50),
  directoryEntry: u32(0x02014b50),
  end64: u32(0x06064b50),
  end64Locator: u32(0x07064b50),
  end: u32(0x06054b50),
};
const NEEDS_PLAIN = u16(20);
const NEEDS_ZIP64 = u16(45);
// Some builds of unzip garble a UTF-8 name unless the entry says that it was made on Unix.
const MADE_ON_UNIX = u16(0x0300 | 45);
const OWNER_ONLY_FILE = u32(0o100600 * 0x10000);
const UTF8_NAME = u16(0x0800);
const STORED = u16(0);
const ZIP64_EXTRA = u16(1);

export function createZipWriter(encoding: Encoding, sink: ByteSink, modified: Date): ZipWriter {
  const directory: Bytes[] = [];
  const time = dosTime(modified);
  let offset = 0;

  function write(bytes: Bytes): Promise<void> {
    offset += bytes.length;
    return sink.write(bytes);
  }

  return {
    async add(path, bytes, crc32) {
      const name = encoding.encodeUtf8(path);
      const size = u32(bytes.length);
      const facts = [UTF8_NAME, STORED, ...time, u32(crc32), size, size, u16(name.length)];
      directory.push(await encodeDirectoryEntry(facts, name, offset));
      const header = pack(SIGNATURE.entry, NEEDS_PLAIN, ...facts, u16(0));
      await write(await concatBytesInSlices([header, name]));
      await write(bytes);
    },
    async finish() {
      const start = offset;
      await write(await concatBytesInSlices(directory));
      await write(await encodeEndRecords(directory.length, start, offset - start));
    },
  };
}

function encodeDirectoryEntry(facts: Field[], name: Bytes, offset: number): Promise<Bytes> {
  const far = offset >= MAX_32;
  const extra = far ? pack(ZIP64_EXTRA, u16(8), u64(offset)) : pack();
  const noCommentDiskOrHints = [u16(0), u16(0), u16(0)];
  return concatBytesInSlices([
    pack(SIGNATURE.directoryEntry, MADE_ON_UNIX, far ? NEEDS_ZIP64 : NEEDS_PLAIN, ...facts),
    pack(u16(extra.length), ...noCommentDiskOrHints, OWNER_ONLY_FILE, u32(far ? MAX_32 : offset)),
    name,
    extra,
  ]);
}

async function encodeEndRecords(entries: number, start: number, size: number): Promise<Bytes> {
  const count = u16(Math.min(entries, MAX_16));
  const place = [u32(size), u32(Math.min(start, MAX_32))];
  const end = pack(SIGNATURE.end, u16(0), u16(0), count, count, ...place, u16(0));
  if (entries < MAX_16 && start < MAX_32) return end;

  const totals = [u64(entries), u64(entries), u64(size), u64(start)];
  const end64 = pack(MADE_ON_UNIX, NEEDS_ZIP64, u32(0), u32(0), ...totals);
  const locator = pack(SIGNATURE.end64Locator, u32(0), u64(start + size), u32(1));
  return concatBytesInSlices([pack(SIGNATURE.end64, u64(end64.length)), end64, locator, end]);
}

/** Little-endian. */
function pack(...fields: Field[]): Bytes {
  const view = new DataView(new ArrayBuffer(fields.reduce((sum, [width]) => sum + width, 0)));
  let offset = 0;
  for (const [width, value] of fields) {
    if (width === 2) view.setUint16(offset, value, true);
    else if (width === 4) view.setUint32(offset, value, true);
    else view.setBigUint64(offset, BigInt(value), true);
    offset += width;
  }
  return new Uint8Array(view.buffer);
}

function dosTime(moment: Date): Field[] {
  const year = Math.max(0, moment.getFullYear() - 1980);
  return [
    u16((moment.getHours() << 11) | (moment.getMinutes() << 5) | (moment.getSeconds() >> 1)),
    u16((year << 9) | ((moment.getMonth() + 1) << 5) | moment.getDate()),
  ];
}
