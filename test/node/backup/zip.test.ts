import { crc32 } from 'node:zlib';
import { expect, test } from 'vitest';
import { nodeEncoding } from '@/device/storage/encoding.node';
import { readZip } from '@/formats/zip/readZip';
import { createZipWriter } from '@/formats/zip/writeZip';
import { MEGABYTE } from '@/model/bytes';
import { memorySink } from '../../support/backups';

// The directory is read by zip.js, which shares no code with the writer.

const last = Buffer.from('the last file');

test('a zip past 4 GB keeps its files in reach', async () => {
  const pieces = [];
  let size = 0;
  async function write(bytes) {
    pieces.push({ start: size, bytes });
    size += bytes.length;
  }
  const readAt = async (offset, length) =>
    Buffer.concat(
      pieces.map(({ start, bytes }) =>
        bytes.subarray(Math.max(0, offset - start), Math.max(0, offset + length - start)),
      ),
    );

  const zip = createZipWriter(nodeEncoding, { write }, new Date());
  const large = new Uint8Array(25 * MEGABYTE);
  for (let count = 0; count < 170; count++) await zip.add(`${count}`, large, 0);
  await zip.add('Паспорт.pdf', last, crc32(last));
  await zip.finish();

  const entry = (await readZip({ size, readAt })).get('Паспорт.pdf');
  expect(entry.offset).toBeGreaterThan(2 ** 32);
  expect(entry.crc32).toBe(crc32(last));
  expect(Buffer.from(await entry.read())).toEqual(last);
});

test('a zip of more than 65,535 files states how many it has', async () => {
  const sink = memorySink();
  const zip = createZipWriter(nodeEncoding, sink, new Date());
  for (let count = 0; count < 65_540; count++) await zip.add(`${count}`, last, 0);
  await zip.finish();

  const bytes = sink.bytes();
  const end64 = Number(bytes.readBigUInt64LE(bytes.length - 22 - 12));
  expect(bytes.readUInt32LE(end64)).toBe(0x06064b50);
  expect(bytes.readBigUInt64LE(end64 + 32)).toBe(65_540n);
});
