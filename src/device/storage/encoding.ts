import { fromByteArray, toByteArray } from 'react-native-quick-base64';

import type { Bytes } from '@/model/bytes';
import type { Encoding } from '@/model/ports/storage';

import { utf8 } from './utf8';

export const encoding: Encoding = {
  ...utf8,
  toBase64: (bytes) => fromByteArray(bytes),
  fromBase64: (text) => toByteArray(text) as Bytes,
};
