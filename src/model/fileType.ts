import type { Bytes } from './bytes';
import { VaultError } from './errors';
import type { Page } from './page';

export const PDF_MIME = 'application/pdf';

interface Format {
  mime: string;
  /** Judged on the file's first kilobyte. */
  signature: RegExp;
  /** Whatever follows the format's own end is allowed: a motion photo keeps its video there. */
  isWhole(bytes: Bytes): boolean;
}

const SIGNATURE_BYTES = 1024;

const FORMATS: Format[] = [
  { mime: 'image/jpeg', signature: /^\xff\xd8\xff/, isWhole: isWholeJpeg },
  { mime: 'image/png', signature: /^\x89PNG\r\n/, isWhole: isWholePng },
  { mime: 'image/webp', signature: /^RIFF[^]{4}WEBP/, isWhole: isWholeWebp },
  { mime: 'image/avif', signature: /^[^]{4}ftyp([^]{4}){0,8}avif/, isWhole: isWholeHeif },
  { mime: 'image/heic', signature: /^[^]{4}ftyp([^]{4}){0,8}(hei.|mif1)/, isWhole: isWholeHeif },
  // Readers allow stray bytes before the header. A zip that holds a PDF has such bytes too.
  { mime: PDF_MIME, signature: /^(?!PK)[^]*%PDF-\d/, isWhole: isWholePdf },
];

/** Every mime that a page may have. */
export const PAGE_MIMES = FORMATS.map((format) => format.mime);

/** By content alone. `name` only goes into the error for an empty, unknown or cut-off file. */
export function fileTypeOf(name: string, bytes: Bytes): Pick<Page, 'kind' | 'mime'> {
  if (bytes.length === 0) throw new VaultError('file-empty', { name });
  const start = textAt(bytes, 0, SIGNATURE_BYTES);
  const format = FORMATS.find(({ signature }) => signature.test(start));
  if (!format) throw new VaultError('file-unknown', { name });
  if (!format.isWhole(bytes)) throw new VaultError('file-cut-off', { name });
  return { kind: format.mime === PDF_MIME ? 'pdf' : 'image', mime: format.mime };
}

const JPEG_MARKER = 0xff;
const JPEG_START_OF_SCAN = 0xda;

function isWholeJpeg(bytes: Bytes): boolean {
  // The segments before the picture are stepped over: a thumbnail in one has an end mark of its own.
  let at = 2;
  while (at >= 0 && at + 4 <= bytes.length) {
    const marker = bytes[at + 1];
    if (marker === JPEG_START_OF_SCAN) return lastPlaceOf('\xff\xd9', bytes) > at;
    const length = marker === JPEG_MARKER || marker === 0 ? 1 : 2 + numberAt(bytes, at + 2, 2);
    at = bytes.indexOf(JPEG_MARKER, at + length);
  }
  return false;
}

function isWholePng(bytes: Bytes): boolean {
  const frame = 12;
  for (let at = 8; at + frame <= bytes.length; at += frame + numberAt(bytes, at, 4)) {
    if (textAt(bytes, at + 4, 4) === 'IEND') return true;
  }
  return false;
}

function isWholeWebp(bytes: Bytes): boolean {
  return 8 + new DataView(bytes.buffer, bytes.byteOffset).getUint32(4, true) <= bytes.length;
}

function isWholeHeif(bytes: Bytes): boolean {
  const missing = new Set(['meta', 'mdat']);
  for (let at = 0; missing.size > 0;) {
    const stated = numberAt(bytes, at, 4);
    // A length of 1 stands for a 64-bit one after the name, and 0 for the rest of the file.
    const length = stated === 1 ? numberAt(bytes, at + 8, 8) : stated || bytes.length - at;
    if (length < 8 || at + length > bytes.length) return false;
    missing.delete(textAt(bytes, at + 4, 4));
    at += length;
  }
  return true;
}

const PDF_TAIL_BYTES = 8192;

function isWholePdf(bytes: Bytes): boolean {
  // Some writers leave `%%EOF` out. A PDF that was linearised or added to has end marks in its
  // middle as well, which differ from the true end in that more objects follow them.
  return ['%%EOF', 'startxref'].some((mark) => {
    const end = lastPlaceOf(mark, bytes);
    return end >= 0 && !/\d\sobj|endobj/.test(textAt(bytes, end, PDF_TAIL_BYTES));
  });
}

/** A character for each byte. */
function textAt(bytes: Bytes, start: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(start, start + length));
}

/** Big-endian. */
function numberAt(bytes: Bytes, start: number, length: number): number {
  return bytes.subarray(start, start + length).reduce((number, byte) => number * 256 + byte, 0);
}

/** It hops between the engine's own searches, since a phone is slow to loop over every byte. */
function lastPlaceOf(mark: string, bytes: Bytes): number {
  for (let at = bytes.length; at > 0;) {
    at = bytes.lastIndexOf(mark.charCodeAt(0), at - 1);
    if (bytes[at + 1] === mark.charCodeAt(1) && textAt(bytes, at, mark.length) === mark) return at;
  }
  return -1;
}
