import { randomFillSync } from 'node:crypto';

import type { Crypto } from '@/model/ports/storage';

import { subtleCrypto } from './subtleCrypto';

export const nodeCrypto: Crypto = {
  ...subtleCrypto,
  // WebCrypto stops at 64 KiB, which is too little for the sample files of tests and benchmarks.
  randomBytes: (length) => randomFillSync(new Uint8Array(length)),
};
