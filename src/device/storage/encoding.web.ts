import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

import type { Encoding } from '@/model/ports/storage';

import { utf8 } from './utf8';

export const encoding: Encoding = { ...utf8, toBase64, fromBase64: (text) => fromBase64(text) };
