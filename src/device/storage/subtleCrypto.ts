import type { Bytes } from '@/model/bytes';
import type { Cipher, Crypto } from '@/model/ports/storage';

function gcm(iv: Bytes, additionalData: Bytes): AesGcmParams {
  return { name: 'AES-GCM', iv, additionalData };
}

async function cipher(rawKey: Bytes): Promise<Cipher> {
  const key = await crypto.subtle.importKey('raw', rawKey, 'AES-GCM', false, [
    'encrypt',
    'decrypt',
  ]);
  return {
    async encrypt(nonce, plain, additionalData) {
      return new Uint8Array(await crypto.subtle.encrypt(gcm(nonce, additionalData), key, plain));
    },
    async decrypt(nonce, sealed, additionalData) {
      try {
        return new Uint8Array(await crypto.subtle.decrypt(gcm(nonce, additionalData), key, sealed));
      } catch (error) {
        if (error instanceof DOMException && error.name === 'OperationError') return undefined;
        throw error;
      }
    },
  };
}

/** WebCrypto, which a browser and Node both have. */
export const subtleCrypto: Crypto = {
  randomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
  randomId: () => crypto.randomUUID(),
  cipher,
  async deriveKey(secret, salt, iterations, length) {
    const key = await crypto.subtle.importKey('raw', secret, 'PBKDF2', false, ['deriveBits']);
    const derivation = { name: 'PBKDF2', hash: 'SHA-512', salt, iterations };
    return new Uint8Array(await crypto.subtle.deriveBits(derivation, key, length * 8));
  },
  async sha256(bytes) {
    const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
    return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
};
