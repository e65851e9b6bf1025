import { createHash, randomBytes } from 'node:crypto';
import { crc32 } from 'node:zlib';
import { describe, expect, test, vi } from 'vitest';
import { nodeCrypto } from '@/device/storage/crypto.node';
import { fileTypeOf } from '@/model/fileType';
import { MAX_FILE_BYTES } from '@/model/page';
import { computeCrc32, pageFacts, readIncoming } from '@/model/pageFacts';
import { titleFromFileName } from '@/model/titleFromFileName';
import { drawPaper, makePdf, makePhoto } from '../../support/files';
import { simulateSlowDevice } from '../../support/slowClock';

const joined = (...parts) =>
  new Uint8Array(Buffer.concat(parts.map((part) => Buffer.from(part, 'latin1'))));
const tools = { crypto: nodeCrypto };
const small = { width: 60, height: 40 };

function box(name, content) {
  const length = Buffer.alloc(4);
  length.writeUint32BE(8 + content.length);
  return joined(length, name, content);
}

function verdict(bytes) {
  try {
    return fileTypeOf('any name.txt', bytes).mime;
  } catch (error) {
    return error.code;
  }
}

const FILES = {
  'image/jpeg': await makePhoto({ ...small, orientation: 6 }),
  'image/png': await makePhoto({ ...small, format: 'png' }),
  'image/webp': await makePhoto({ ...small, format: 'webp' }),
  'image/avif': joined(await drawPaper(small).encode('avif')),
  'image/heic': joined(box('ftyp', 'heic\0\0\0\0mif1'), box('meta', 'items'), box('mdat', 'tiles')),
  'application/pdf': await makePdf(),
};

describe.each(Object.entries(FILES))('%s', (mime, bytes) => {
  test('is told by its content, with or without data after its end', () => {
    expect(verdict(bytes)).toBe(mime);
    expect(verdict(joined(bytes, box('ftyp', 'mp42'), Buffer.alloc(300_000, 'video')))).toBe(mime);
  });

  test('is refused wherever it is cut off', () => {
    // A PDF's last lines only say where its table is, and readers find that by themselves.
    const needed =
      mime === 'application/pdf' ? Buffer.from(bytes).lastIndexOf('startxref') : bytes.length;
    const verdicts = new Set();
    for (let length = 32; length < needed; length += 1)
      verdicts.add(verdict(bytes.subarray(0, length)));
    expect([...verdicts]).toEqual(['file-cut-off']);
  });
});

test("a thumbnail's end mark does not pass for the photo's", () => {
  const jpeg = FILES['image/jpeg'];
  const thumbnail = joined([0xff, 0xe1, (jpeg.length + 2) >> 8, (jpeg.length + 2) & 255], jpeg);
  const photo = joined(jpeg.subarray(0, 2), thumbnail, jpeg.subarray(2));
  expect([verdict(photo), verdict(photo.subarray(0, -20))]).toEqual(['image/jpeg', 'file-cut-off']);
});

test('a PDF that is cut off in a later revision is refused', () => {
  const revised = joined(FILES['application/pdf'], '\n9 0 obj\n<< /Type /Sig');
  expect(verdict(revised)).toBe('file-cut-off');
  expect(verdict(joined(revised, '>>\nendobj\nstartxref\n9\n%%EOF'))).toBe('application/pdf');
});

test('a PDF may have stray bytes in front, but a zip that holds one is no PDF', () => {
  expect(verdict(joined('\xef\xbb\xbf\r\n', FILES['application/pdf']))).toBe('application/pdf');
  expect(verdict(joined('PK\x03\x04 policy.pdf', FILES['application/pdf']))).toBe('file-unknown');
});

test('empty and unknown files are refused by name', async () => {
  await expect(pageFacts(tools, 'a.pdf', joined())).rejects.toMatchObject({
    code: 'file-empty',
    values: { name: 'a.pdf' },
  });
  expect(verdict(joined('<html>Please sign in</html>'))).toBe('file-unknown');
  expect(verdict(joined(box('ftyp', 'mp42\0\0\0\0isom'), box('mdat', 'film')))).toBe(
    'file-unknown',
  );
});

test('exactly 25 MB is taken, with the checksums that other tools give', async () => {
  const bytes = await makePdf({ sizeBytes: MAX_FILE_BYTES });
  const { facts } = await readIncoming(tools, {
    name: '',
    size: bytes.length,
    read: async () => bytes,
  });
  expect(facts).toEqual({
    kind: 'pdf',
    mime: 'application/pdf',
    sizeBytes: 25 * 1024 ** 2,
    crc32: crc32(bytes),
    sha256: createHash('sha256').update(bytes).digest('hex'),
  });
});

test('one byte more is refused unread, and also where the size was understated', async () => {
  const read = vi.fn(async () => new Uint8Array(MAX_FILE_BYTES + 1));
  const picked = (size) => readIncoming(tools, { name: 'big.pdf', size, read });
  await expect(picked(MAX_FILE_BYTES + 1)).rejects.toThrow('file-too-large');
  expect(read).not.toHaveBeenCalled();
  await expect(picked(10)).rejects.toThrow('file-too-large');
});

test('on a slow device the checksum lets other work run', async () => {
  const bytes = joined(randomBytes(300_000));
  simulateSlowDevice();
  const otherTask = vi.fn();
  setImmediate(otherTask);

  expect(await computeCrc32(bytes)).toBe(crc32(bytes));
  expect(otherTask).toHaveBeenCalled();
});

test.each([
  ['car_insurance-2027.pdf', 'Car insurance 2027'],
  ['Wi-Fi contract.PDF', 'Wi-Fi contract'],
  ['договор аренды.jpeg', 'Договор аренды'],
  ['IMG_20270107_102400.jpg', undefined],
  ['WhatsApp Image 2027-01-07 at 10.24.00.jpeg', undefined],
  ['6F9619FF-8B86-D011-B42D-00CFACADE4FF.jpg', undefined],
  ['Foto', undefined],
])('the title from %s', (name, title) => {
  expect(titleFromFileName(name)).toBe(title);
});
