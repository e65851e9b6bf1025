import type { Bytes } from '@/model/bytes';
import { VaultError } from '@/model/errors';
import type { VaultDevice } from '@/model/ports/device';
import { createSealer, type Sealer } from '../storage/sealer';
import type { LockKind } from './rules';

const ENTRY_NAME = 'vault-key';
export const KEY_BYTES = 32;
const SALT_BYTES = 16;
/** OWASP's figure for PBKDF2-HMAC-SHA-512. */
export const PIN_ITERATIONS = 220_000;
const RETRY_MILLISECONDS = [50, 250];

export interface WrappedKey {
  lock: LockKind;
  iterations: number;
  pinSalt: string;
  pinHash: string;
  wrappedKey: string;
}

/** All in one entry of the secure store, so that a change of lock is a single write. */
export type KeyEntry = { lock: 'none'; key: string } | WrappedKey;

export function bareKey({ encoding }: VaultDevice, key: Bytes): KeyEntry {
  return { lock: 'none', key: encoding.toBase64(key) };
}

export async function wrapKey(
  device: VaultDevice,
  key: Bytes,
  lock: LockKind,
  secret: string,
): Promise<WrappedKey> {
  const { toBase64 } = device.encoding;
  const pinSalt = toBase64(device.crypto.randomBytes(SALT_BYTES));
  const stretching = { pinSalt, iterations: PIN_ITERATIONS };
  const { pinHash, wrapper } = await stretch(device, secret, stretching);
  const wrappedKey = toBase64(await wrapper.seal(ENTRY_NAME, key));
  return { lock, ...stretching, pinHash, wrappedKey };
}

/** Gives `undefined` for a wrong secret. */
export async function unwrapKey(
  device: VaultDevice,
  entry: WrappedKey,
  secret: string,
): Promise<Bytes | undefined> {
  const { pinHash, wrapper } = await stretch(device, secret, entry);
  if (pinHash !== entry.pinHash) return undefined;
  const key = await wrapper.open(ENTRY_NAME, device.encoding.fromBase64(entry.wrappedKey));
  if (!key) throw new VaultError('key-missing');
  return key;
}

/** One block of PBKDF2, cut in two. The half that is stored says nothing of the half that wraps. */
async function stretch(
  device: VaultDevice,
  secret: string,
  { pinSalt, iterations }: Pick<WrappedKey, 'pinSalt' | 'iterations'>,
): Promise<{ pinHash: string; wrapper: Sealer }> {
  const { encodeUtf8, fromBase64, toBase64 } = device.encoding;
  const typed = encodeUtf8(secret.normalize('NFC'));
  const block = await device.crypto.deriveKey(
    typed,
    fromBase64(pinSalt),
    iterations,
    2 * KEY_BYTES,
  );
  return {
    pinHash: toBase64(block.slice(0, KEY_BYTES)),
    wrapper: await createSealer(device, block.slice(KEY_BYTES)),
  };
}

/** An entry that is absent never means "no lock": Android drops entries that it can't decrypt. */
export function readKeyEntry({ secrets }: VaultDevice): Promise<KeyEntry> {
  return retrying(async () => {
    const text = await secrets.read(ENTRY_NAME);
    if (text === undefined) throw new VaultError('key-missing');
    return JSON.parse(text) as KeyEntry;
  });
}

export function writeKeyEntry({ secrets }: VaultDevice, entry: KeyEntry): Promise<void> {
  return retrying(() => secrets.write(ENTRY_NAME, JSON.stringify(entry)));
}

export function removeKeyEntry({ secrets }: VaultDevice): Promise<void> {
  return retrying(() => secrets.remove(ENTRY_NAME));
}

/** A secure store can fail for a moment, as it does just after the phone wakes. */
export async function retrying<Result>(attempt: () => Promise<Result>): Promise<Result> {
  for (const pause of RETRY_MILLISECONDS) {
    try {
      return await attempt();
    } catch {
      await new Promise((resume) => setTimeout(resume, pause));
    }
  }
  return attempt().catch((error: unknown) => {
    throw error instanceof VaultError ? error : new VaultError('secure-store-failed', {}, error);
  });
}
