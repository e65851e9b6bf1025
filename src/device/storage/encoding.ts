import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import { bufferToString } from 'react-native-quick-crypto';

import type { Bytes } from '@/model/bytes';
import type { Encoding } from '@/model/ports/storage';

import { utf8 } from './utf8';

const BYTE_ORDER_MARK = /^\ufeff/;

export const encoding: Encoding = {
  encodeUtf8: utf8.encodeUtf8,
  // Hermes has no TextDecoder, and Expo's is a loop in JavaScript that start-up would wait for.
  decodeUtf8: ({ buffer, byteOffset, length }) =>
    bufferToString(buffer, 'utf8', byteOffset, byteOffset + length).replace(BYTE_ORDER_MARK, ''),
  toBase64: (bytes) => fromByteArray(bytes),
  fromBase64: (text) => toByteArray(text) as Bytes,
};
