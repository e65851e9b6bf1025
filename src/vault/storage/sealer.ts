import type { Bytes } from '@/model/bytes';
import { concatBytesInSlices } from '@/model/concatBytesInSlices';
import type { StoragePorts } from '@/model/ports/storage';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/**
 * AES-256-GCM with a random nonce in front. The item's id is the additional data, so one item
 * can't be passed off as another. Opening gives `undefined` for anything damaged.
 */
export interface Sealer {
  seal(id: string, plain: Bytes): Promise<Bytes>;
  open(id: string, sealed: Bytes): Promise<Bytes | undefined>;
  /** As JSON, in base64. */
  sealValue(id: string, value: unknown): Promise<string>;
  openValue<Value>(id: string, sealed: string): Promise<Value | undefined>;
}

export async function createSealer(
  { crypto, encoding }: Pick<StoragePorts, 'crypto' | 'encoding'>,
  key: Bytes,
): Promise<Sealer> {
  const cipher = await crypto.cipher(key);

  async function seal(id: string, plain: Bytes): Promise<Bytes> {
    const nonce = crypto.randomBytes(NONCE_BYTES);
    const body = await cipher.encrypt(nonce, plain, encoding.encodeUtf8(id));
    return concatBytesInSlices([nonce, body]);
  }

  async function open(id: string, sealed: Bytes): Promise<Bytes | undefined> {
    if (sealed.length < NONCE_BYTES + TAG_BYTES) return undefined;
    const nonce = sealed.slice(0, NONCE_BYTES);
    return cipher.decrypt(nonce, sealed.subarray(NONCE_BYTES), encoding.encodeUtf8(id));
  }

  async function sealValue(id: string, value: unknown): Promise<string> {
    return encoding.toBase64(await seal(id, encoding.encodeUtf8(JSON.stringify(value))));
  }

  async function openValue<Value>(id: string, text: string): Promise<Value | undefined> {
    let sealed: Bytes;
    try {
      sealed = encoding.fromBase64(text);
    } catch {
      return undefined;
    }
    const plain = await open(id, sealed);
    return plain && (JSON.parse(encoding.decodeUtf8(plain)) as Value);
  }

  return { seal, open, sealValue, openValue };
}
