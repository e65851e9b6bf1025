import { MEGABYTE } from '@/model/bytes';
import type { StoragePorts } from '@/model/ports/storage';

import { expectSame, type Contract } from './contract';

// The expected values come from OpenSSL.
const KEY = new Uint8Array(32).fill(1);
const NONCE = new Uint8Array(12).fill(2);
const SEALED_PASSPORT = 'd7e6Ojo4s4mmUgym1LgCuQAqEHKJjfuj';
const DERIVED_KEY =
  'AfhxKUHIb/rTm3kQBpbqY7A7lbUNOqEhv9JlV3/s5sQCu+D8tDLqULPpW4HIGqLp2CITzTMFwTe3OuHS/scrxQ==';
const SHA256_OF_ABC = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

const UUID_V4 = /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/;

export const cryptoContract: Contract<Pick<StoragePorts, 'crypto' | 'encoding'>> = {
  async 'text and bytes convert both ways'({ encoding }) {
    const bytes = encoding.encodeUtf8('--Ид 🛂?>').subarray(2);
    expectSame(encoding.toBase64(bytes), '0JjQtCDwn5uCPz4=');
    expectSame(encoding.decodeUtf8(encoding.fromBase64('0JjQtCDwn5uCPz4=')), 'Ид 🛂?>');
    expectSame(encoding.decodeUtf8(encoding.encodeUtf8('-\ufeffИд-').subarray(1, -1)), 'Ид');
  },
  async 'AES-256-GCM matches a known result'({ crypto, encoding }) {
    const cipher = await crypto.cipher(KEY);
    const id = encoding.encodeUtf8('id');
    const sealed = await cipher.encrypt(NONCE, encoding.encodeUtf8('passport'), id);
    expectSame(encoding.toBase64(sealed), SEALED_PASSPORT);
    expectSame(await cipher.decrypt(NONCE, sealed, id), encoding.encodeUtf8('passport'));
  },
  async 'changed, cut or misplaced bytes do not open'({ crypto, encoding }) {
    const cipher = await crypto.cipher(KEY);
    const id = encoding.encodeUtf8('id');
    const sealed = encoding.fromBase64(SEALED_PASSPORT);
    expectSame(await cipher.decrypt(NONCE, sealed, encoding.encodeUtf8('other')), undefined);
    expectSame(await cipher.decrypt(NONCE, sealed.subarray(0, 5), id), undefined);
    expectSame(await cipher.decrypt(NONCE, sealed.fill(0, 0, 1), id), undefined);
  },
  async 'an empty value and a large one survive sealing'({ crypto }) {
    const cipher = await crypto.cipher(KEY);
    const none = new Uint8Array();
    expectSame(await cipher.decrypt(NONCE, await cipher.encrypt(NONCE, none, KEY), KEY), none);

    const page = new Uint8Array(3 * MEGABYTE).fill(7, MEGABYTE).subarray(5);
    const opened = await cipher.decrypt(NONCE, await cipher.encrypt(NONCE, page, KEY), KEY);
    expectSame(opened && (await crypto.sha256(opened)), await crypto.sha256(page));
  },
  async '200,000 rounds of PBKDF2 match a known result'({ crypto, encoding }) {
    const secret = encoding.encodeUtf8('password');
    const key = await crypto.deriveKey(secret, encoding.encodeUtf8('salt'), 200_000, 64);
    expectSame(encoding.toBase64(key), DERIVED_KEY);
  },
  async 'SHA-256 matches a known result'({ crypto, encoding }) {
    expectSame(await crypto.sha256(encoding.encodeUtf8('-abc').subarray(1)), SHA256_OF_ABC);
  },
  async 'random bytes and ids do not repeat'({ crypto }) {
    const keys = Array.from({ length: 50 }, () => crypto.randomBytes(32).join());
    const ids = Array.from({ length: 50 }, () => crypto.randomId());
    expectSame(new Set([...keys, ...ids.filter((id) => UUID_V4.test(id))]).size, 100);
  },
};
