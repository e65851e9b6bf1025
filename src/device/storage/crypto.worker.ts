import { expose } from 'comlink';

import { releaseBuffer, transferBytes } from '../workers/transferBytes';
import { localBulkCrypto, type BulkCrypto } from './subtleCrypto';

const { encrypt, decrypt, sha256 } = localBulkCrypto;

expose({
  encrypt: (params, key, plain) =>
    encrypt(params, key, plain)
      .then(transferBytes)
      .finally(() => releaseBuffer(plain)),
  decrypt: (params, key, sealed) =>
    decrypt(params, key, sealed)
      .then(transferBytes)
      .finally(() => releaseBuffer(sealed)),
  sha256: (bytes) => sha256(bytes).finally(() => releaseBuffer(bytes)),
} satisfies BulkCrypto);
