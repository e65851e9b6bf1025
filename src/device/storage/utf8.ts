import type { Encoding } from '@/model/ports/storage';

const encoder = new TextEncoder();
const decoder = new TextDecoder();

export const utf8: Pick<Encoding, 'encodeUtf8' | 'decodeUtf8'> = {
  encodeUtf8: (text) => encoder.encode(text),
  decodeUtf8: (bytes) => decoder.decode(bytes),
};
