import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Bytes } from '@/model/bytes';
import { VaultError } from '@/model/errors';
import type { VaultDevice } from '@/model/ports/device';
import type { VaultWords } from '@/model/words';
import { createBase } from './createBase';
import { openVault } from './openVault';
import { loadSettings } from './settings';
import { holdsVault } from './storage/itemRows';
import type { OpenVault, VaultBase } from './types';

export type VaultState =
  | { status: 'starting' }
  | { status: 'open'; open: OpenVault }
  | { status: 'failed'; error: unknown };

export interface Vault extends VaultBase {
  state: StoreApi<VaultState>;
  /** Never rejects: a failure becomes the state. */
  start(): Promise<void>;
  stop(): Promise<void>;
}

export function createVault(device: VaultDevice, words: VaultWords): Vault {
  const state = createStore<VaultState>(() => ({ status: 'starting' }));
  let open: OpenVault | undefined;
  const base = createBase(device, words, (id) => open?.snapshot.getState().byId.get(id)?.title);

  async function start(): Promise<void> {
    try {
      await loadSettings(base);
      open = await openVault(base, await vaultKey(base));
      state.setState({ status: 'open', open }, true);
      void base.reminders.reconcile();
    } catch (error) {
      state.setState({ status: 'failed', error }, true);
    }
  }

  async function stop(): Promise<void> {
    open?.close();
    await base.reminders.settled();
    await base.store.close();
  }

  return { ...base, state, start, stop };
}

const KEY_NAME = 'vault-key';
const KEY_BYTES = 32;

async function vaultKey({ device, store }: VaultBase): Promise<Bytes> {
  if (await store.exclusive(holdsVault)) {
    const stored = await device.secrets.read(KEY_NAME);
    if (!stored) throw new VaultError('key-missing');
    return device.encoding.fromBase64(stored);
  }
  const key = device.crypto.randomBytes(KEY_BYTES);
  await device.secrets.write(KEY_NAME, device.encoding.toBase64(key));
  return key;
}
