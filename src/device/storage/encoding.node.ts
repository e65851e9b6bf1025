import type { Encoding } from '@/model/ports/storage';

import { utf8 } from './utf8';

export const nodeEncoding: Encoding = {
  ...utf8,
  toBase64: (bytes) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString('base64'),
  // A copy: a small Buffer is a view of a pool that holds other data too.
  fromBase64: (text) => new Uint8Array(Buffer.from(text, 'base64')),
};
