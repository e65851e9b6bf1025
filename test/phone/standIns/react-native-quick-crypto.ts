// The library implements Node's own interface, over the same OpenSSL.
export { Buffer } from 'node:buffer';
export {
  createCipheriv,
  createDecipheriv,
  createHash,
  pbkdf2,
  randomFillSync,
  randomUUID,
} from 'node:crypto';

export const bufferToString = (buffer, encoding, start, end) =>
  Buffer.from(buffer).toString(encoding, start, end);
