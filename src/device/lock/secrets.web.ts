import { createStore, del, get, set } from 'idb-keyval';

import type { Secrets } from '@/model/ports/lock';

import { browserFiles } from '../storage/browserFiles';
import { encoding } from '../storage/encoding';

const NONCE_BYTES = 12;
const KEY_NAME = 'device-key';

// Only IndexedDB can hold a key that scripts can't export, but it keeps overwritten values in its
// files. So the secrets that the key seals are files, which a write really replaces.
const keyStore = createStore('secrets', 'keys');
const files = browserFiles('secrets');

async function makeDeviceKey(): Promise<CryptoKey> {
  const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
    'encrypt',
    'decrypt',
  ]);
  await set(KEY_NAME, key, keyStore);
  return key;
}

export const secrets: Secrets = {
  copyable: true,
  async read(name) {
    const [sealed, key] = await Promise.all([files.read(name), get<CryptoKey>(KEY_NAME, keyStore)]);
    // A first write that was cut off leaves an empty file.
    if (!sealed?.length || !key) return undefined;
    const gcm = { name: 'AES-GCM', iv: sealed.subarray(0, NONCE_BYTES) };
    const plain = await crypto.subtle.decrypt(gcm, key, sealed.subarray(NONCE_BYTES));
    return encoding.decodeUtf8(new Uint8Array(plain));
  },
  async write(name, value) {
    const key = (await get<CryptoKey>(KEY_NAME, keyStore)) ?? (await makeDeviceKey());
    const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
    const gcm = { name: 'AES-GCM', iv };
    const body = await crypto.subtle.encrypt(gcm, key, encoding.encodeUtf8(value));
    await files.write(name, new Uint8Array([...iv, ...new Uint8Array(body)]));
  },
  async remove(name) {
    await files.remove(name);
    if ((await files.list()).length === 0) await del(KEY_NAME, keyStore);
  },
};
