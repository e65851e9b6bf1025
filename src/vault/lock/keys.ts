import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Bytes } from '@/model/bytes';
import { VaultError } from '@/model/errors';
import type { Biometrics } from '@/model/ports/lock';
import { updateSettings } from '../settings';
import { holdsVault } from '../storage/itemRows';
import type { VaultBase } from '../types';
import { createAttempts } from './attempts';
import {
  bareKey,
  KEY_BYTES,
  readKeyEntry,
  removeKeyEntry,
  retrying,
  unwrapKey,
  wrapKey,
  writeKeyEntry,
  type KeyEntry,
} from './keyEntry';
import { isValidSecret, type LockKind } from './rules';

/** `current` is the PIN or passphrase in force. Each use of it counts as an attempt. */
export interface LockSettings {
  kind: StoreApi<LockKind | 'none'>;
  /** Of the lockout. It is 0 where a PIN may be tried. */
  secondsLeft(): number;
  check(current: string): Promise<void>;
  /** Sets the lock, or changes it. */
  set(kind: LockKind, secret: string, current?: string): Promise<void>;
  remove(current: string): Promise<void>;
  enableBiometrics(current: string, prompt: Parameters<Biometrics['keep']>[1]): Promise<void>;
  disableBiometrics(): Promise<void>;
}

interface Keys {
  lock: LockSettings;
  /** Makes a new vault's key. Gives `undefined` where a lock holds the key. */
  atStart(): Promise<Bytes | undefined>;
  bySecret(current: string): Promise<Bytes>;
  byBiometrics(title: string): Promise<Bytes>;
  /** Resolves once no attempt or change of lock is under way. */
  settled(): Promise<void>;
}

export function createKeys(base: VaultBase): Keys {
  const { device } = base;
  const kind = createStore<LockKind | 'none'>(() => 'none');
  const attempts = createAttempts(base);
  // One at a time, or attempts made together would be counted as one.
  const inTurn = pLimit(1);

  async function keep(entry: KeyEntry): Promise<void> {
    await writeKeyEntry(device, entry);
    kind.setState(entry.lock);
  }

  async function atStart(): Promise<Bytes | undefined> {
    if (!(await base.store.exclusive(holdsVault))) return makeKey();
    const entry = await readKeyEntry(device);
    kind.setState(entry.lock);
    return entry.lock === 'none' ? device.encoding.fromBase64(entry.key) : undefined;
  }

  async function makeKey(): Promise<Bytes> {
    // What is there guarded a vault that was deleted. iOS keeps such entries past an uninstall.
    await forgetBiometricCopy();
    await removeKeyEntry(device);
    const key = device.crypto.randomBytes(KEY_BYTES);
    await keep(bareKey(device, key));
    return key;
  }

  async function release(current = ''): Promise<Bytes> {
    const entry = await readKeyEntry(device);
    if (entry.lock === 'none') return device.encoding.fromBase64(entry.key);
    // Before the check, since stopping the app during it would otherwise make the guess free.
    await attempts.count();
    const key = await unwrapKey(device, entry, current);
    if (!key) throw new VaultError(`${entry.lock}-wrong`);
    await attempts.clear();
    return key;
  }

  async function byBiometrics(title: string): Promise<Bytes> {
    if (!base.settings.getState().biometricsEnabled) refused();
    const key = await device.biometrics?.release(title).catch(refused);
    if (!key) {
      await disableBiometrics();
      throw new VaultError('biometrics-changed');
    }
    // A full disk must not shut out an owner who needs no attempt counted.
    await attempts.clear().catch(() => undefined);
    return key;
  }

  const forgetBiometricCopy = (): Promise<void> =>
    retrying(async () => device.biometrics?.forget());

  async function disableBiometrics(): Promise<void> {
    await forgetBiometricCopy();
    await updateSettings(base, { biometricsEnabled: false });
  }

  const lock: LockSettings = {
    kind,
    secondsLeft: attempts.secondsLeft,
    check: async (current) => void (await inTurn(release, current)),
    set: (newKind, secret, current) =>
      inTurn(async () => {
        if (!isValidSecret(newKind, secret)) throw new VaultError(`${newKind}-invalid`);
        await keep(await wrapKey(device, await release(current), newKind, secret));
      }),
    remove: (current) =>
      inTurn(async () => {
        const key = await release(current);
        await disableBiometrics();
        await keep(bareKey(device, key));
      }),
    enableBiometrics: (current, prompt) =>
      inTurn(async () => {
        const biometrics = device.biometrics ?? refused();
        await biometrics.keep(await release(current), prompt).catch(refused);
        await updateSettings(base, { biometricsEnabled: true });
      }),
    disableBiometrics: () => inTurn(disableBiometrics),
  };

  return {
    lock,
    atStart: () => inTurn(atStart),
    bySecret: (current) => inTurn(release, current),
    // A prompt that is left open takes no turn, so it never holds up the PIN.
    byBiometrics,
    settled: () => inTurn(() => undefined),
  };
}

function refused(cause?: unknown): never {
  throw new VaultError('biometrics-refused', {}, cause);
}
