import {
  Buffer,
  createCipheriv,
  createDecipheriv,
  createHash,
  pbkdf2,
  randomFillSync,
  randomUUID,
  type Cipher as NativeCipher,
  type Decipher as NativeDecipher,
} from 'react-native-quick-crypto';

import { MEGABYTE, type Bytes } from '@/model/bytes';
import type { Cipher, Crypto } from '@/model/ports/storage';
import { forEachByteSlice } from '@/model/slices';

const ALGORITHM = 'aes-256-gcm';
const TAG_BYTES = 16;

function asBuffer(bytes: Bytes): Buffer {
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
}

// The library ciphers on the JavaScript thread, so a large page pauses to let the screen answer.
function updateCipher(
  native: NativeCipher | NativeDecipher,
  input: Bytes,
  output: Bytes,
): Promise<void> {
  return forEachByteSlice(input, MEGABYTE, (slice, offset) =>
    output.set(native.update(asBuffer(slice)), offset),
  );
}

async function cipher(rawKey: Bytes): Promise<Cipher> {
  // A copy, as WebCrypto takes one: the caller may wipe its own.
  const key = rawKey.slice();
  return {
    async encrypt(nonce, plain, additionalData) {
      const native = createCipheriv(ALGORITHM, key, nonce).setAAD(asBuffer(additionalData));
      const sealed = new Uint8Array(plain.length + TAG_BYTES);
      await updateCipher(native, plain, sealed);
      native.final();
      sealed.set(native.getAuthTag(), plain.length);
      return sealed;
    },
    async decrypt(nonce, sealed, additionalData) {
      if (sealed.length < TAG_BYTES) return undefined;
      const native = createDecipheriv(ALGORITHM, key, nonce).setAAD(asBuffer(additionalData));
      native.setAuthTag(asBuffer(sealed.subarray(-TAG_BYTES)));
      const plain = new Uint8Array(sealed.length - TAG_BYTES);
      await updateCipher(native, sealed.subarray(0, plain.length), plain);
      try {
        native.final();
        return plain;
      } catch {
        return undefined;
      }
    },
  };
}

export const deviceCrypto: Crypto = {
  randomBytes: (length) => randomFillSync(new Uint8Array(length)),
  randomId: () => randomUUID(),
  cipher,
  deriveKey: (secret, salt, iterations, length) =>
    new Promise((resolve, reject) => {
      pbkdf2(secret, salt, iterations, length, 'sha512', (error, key) =>
        key ? resolve(new Uint8Array(key)) : reject(error),
      );
    }),
  async sha256(bytes) {
    const hash = createHash('sha256');
    await forEachByteSlice(bytes, MEGABYTE, (slice) => hash.update(asBuffer(slice)));
    return hash.digest('hex');
  },
};
