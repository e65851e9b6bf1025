import type { Bytes } from '@/model/bytes';
import type { Crypto } from '@/model/ports/storage';

/** The WebCrypto calls whose duration grows with their input. */
export interface BulkCrypto {
  encrypt(params: AesGcmParams, key: CryptoKey, plain: Bytes): Promise<Bytes>;
  /** Returns `undefined` if the tag does not match. */
  decrypt(params: AesGcmParams, key: CryptoKey, sealed: Bytes): Promise<Bytes | undefined>;
  sha256(bytes: Bytes): Promise<string>;
}

export const localBulkCrypto: BulkCrypto = {
  async encrypt(params, key, plain) {
    return new Uint8Array(await crypto.subtle.encrypt(params, key, plain));
  },
  async decrypt(params, key, sealed) {
    try {
      return new Uint8Array(await crypto.subtle.decrypt(params, key, sealed));
    } catch (error) {
      if (error instanceof DOMException && error.name === 'OperationError') return undefined;
      throw error;
    }
  },
  async sha256(bytes) {
    const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
    return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
};

function gcm(iv: Bytes, additionalData: Bytes): AesGcmParams {
  return { name: 'AES-GCM', iv, additionalData };
}

/** WebCrypto, which a browser and Node both have. */
export function createSubtleCrypto(bulk: BulkCrypto = localBulkCrypto): Crypto {
  return {
    randomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
    randomId: () => crypto.randomUUID(),
    async cipher(rawKey) {
      const usages: KeyUsage[] = ['encrypt', 'decrypt'];
      const key = await crypto.subtle.importKey('raw', rawKey, 'AES-GCM', false, usages);
      return {
        encrypt: (nonce, plain, additionalData) =>
          bulk.encrypt(gcm(nonce, additionalData), key, plain),
        decrypt: (nonce, sealed, additionalData) =>
          bulk.decrypt(gcm(nonce, additionalData), key, sealed),
      };
    },
    async deriveKey(secret, salt, iterations, length) {
      const key = await crypto.subtle.importKey('raw', secret, 'PBKDF2', false, ['deriveBits']);
      const derivation = { name: 'PBKDF2', hash: 'SHA-512', salt, iterations };
      return new Uint8Array(await crypto.subtle.deriveBits(derivation, key, length * 8));
    },
    sha256: bulk.sha256,
  };
}
