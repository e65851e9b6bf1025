import { createCipheriv, createDecipheriv, createSecretKey, randomFillSync } from 'node:crypto';

import type { Bytes } from '@/model/bytes';
import type { Cipher, Crypto } from '@/model/ports/storage';

import { createSubtleCrypto } from './subtleCrypto';

const TAG_BYTES = 16;

// Node's WebCrypto copies each input for its thread pool, which costs both time and memory.
async function cipher(rawKey: Bytes): Promise<Cipher> {
  const key = createSecretKey(rawKey);
  return {
    async encrypt(nonce, plain, additionalData) {
      const native = createCipheriv('aes-256-gcm', key, nonce).setAAD(additionalData);
      const sealed = Buffer.concat([native.update(plain), native.final(), native.getAuthTag()]);
      return new Uint8Array(sealed.buffer, sealed.byteOffset, sealed.length);
    },
    async decrypt(nonce, sealed, additionalData) {
      if (sealed.length < TAG_BYTES) return undefined;
      const native = createDecipheriv('aes-256-gcm', key, nonce).setAAD(additionalData);
      const plain = native
        .setAuthTag(sealed.subarray(-TAG_BYTES))
        .update(sealed.subarray(0, -TAG_BYTES));
      try {
        native.final();
        return new Uint8Array(plain.buffer, plain.byteOffset, plain.length);
      } catch {
        return undefined;
      }
    },
  };
}

export const nodeCrypto: Crypto = {
  ...createSubtleCrypto(),
  cipher,
  // WebCrypto stops at 64 KiB, which is too little for the sample files of tests and benchmarks.
  randomBytes: (length) => randomFillSync(new Uint8Array(length)),
};
