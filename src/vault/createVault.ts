import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Bytes } from '@/model/bytes';
import { hasCode, VaultError } from '@/model/errors';
import type { AdPorts } from '@/model/ports/ads';
import type { VaultDevice } from '@/model/ports/device';
import type { TransferPorts } from '@/model/ports/transfer';
import type { VaultWords } from '@/model/words';
import { createOpenAd, type OpenAd } from './ads/openAd';
import { createBase } from './createBase';
import { createAutoLock, type AutoLock } from './lock/autoLock';
import { createKeys, type LockSettings } from './lock/keys';
import { createSessions } from './lock/sessions';
import { loadSettings } from './settings';
import type { OpenVault, VaultBase } from './types';

export type VaultState =
  | { status: 'starting' }
  | { status: 'locked' }
  | { status: 'open'; open: OpenVault }
  | { status: 'failed'; error: unknown };

export interface Vault extends VaultBase, Pick<AutoLock, 'noticePresence' | 'withGrace'> {
  state: StoreApi<VaultState>;
  lock: LockSettings;
  openAd: OpenAd;
  /** Never rejects: a failure becomes the state, and it may then be called again. */
  start(): Promise<void>;
  unlock(secret: string): Promise<void>;
  unlockWithBiometrics(promptTitle: string): Promise<void>;
  /** Does nothing where no lock is set. */
  lockNow(): void;
  /** Works in any state, and leads to first launch. A failure becomes the state. */
  deleteAllData(): Promise<void>;
  stop(): Promise<void>;
}

/** Node has no ads, and no temporary files to clear away. */
type AppPorts = AdPorts & Partial<Pick<TransferPorts, 'sweepTransfers' | 'eraseTransfers'>>;

export function createVault(device: VaultDevice & AppPorts, words: VaultWords): Vault {
  const state = createStore<VaultState>(() => ({ status: 'starting' }));
  const parts = createBase(device, words, titleOf);
  const { noticePresence, withGrace, endGrace } = createAutoLock(parts, lockNow);
  // Android reports its permission dialog as time in the background.
  const askPermission = (): Promise<void> => withGrace(parts.reminders.askPermission);
  const base: VaultBase = { ...parts, reminders: { ...parts.reminders, askPermission } };
  const { lock, ...keys } = createKeys(base);
  const openAd = createOpenAd(base, device.ads, withGrace);
  // Starting, opening and deleting never overlap.
  const inTurn = pLimit(1);
  let sessions = createSessions(base);

  function opened(): OpenVault | undefined {
    const now = state.getState();
    return now.status === 'open' ? now.open : undefined;
  }

  function titleOf(id: string): string | undefined {
    const named = lock.kind.getState() === 'none' || base.settings.getState().titlesInNotifications;
    return named ? opened()?.snapshot.getState().byId.get(id)?.title : undefined;
  }

  function become(next: VaultState): void {
    opened()?.close();
    state.setState(next, true);
  }

  const fail = (error: unknown): void => become({ status: 'failed', error });

  async function openWith(key: Bytes): Promise<void> {
    const open = await sessions.open(key).finally(() => key.fill(0));
    become({ status: 'open', open });
    void base.reminders.reconcile();
  }

  async function start(): Promise<void> {
    if (opened() || state.getState().status === 'locked') return;
    await loadSettings(base);
    openAd.load();
    const [key] = await Promise.all([keys.atStart(), sweep()]);
    if (key) return openWith(key);
    become({ status: 'locked' });
    void base.reminders.reconcile();
  }

  async function unlockWith(release: () => Promise<Bytes>): Promise<void> {
    const asked = state.getState();
    const key = await release();
    // Meanwhile another way in may have won, or the vault that this key belongs to may be deleted.
    await inTurn(async () => {
      if (asked.status === 'locked' && state.getState() === asked) await openWith(key);
    });
  }

  async function unlockWithBiometrics(promptTitle: string): Promise<void> {
    try {
      await unlockWith(() => withGrace(() => keys.byBiometrics(promptTitle)));
    } catch (error) {
      if (!hasCode(error, 'key-missing')) throw error;
      await lock.disableBiometrics();
      throw new VaultError('biometrics-changed', {}, error);
    }
  }

  /** A copy that can't be removed now is met again at the next lock or start. */
  async function sweep(): Promise<void> {
    await Promise.allSettled([device.removePlainCopies?.(), device.sweepTransfers?.()]);
  }

  const forgetPages = (): Promise<void> => device.engine.forget().catch(() => undefined);

  async function dropDecryptedCopies(): Promise<void> {
    await forgetPages();
    await sweep();
  }

  function lockNow(): void {
    if (!opened() || lock.kind.getState() === 'none') return;
    become({ status: 'locked' });
    openAd.forgo();
    void forgetPages();
    // Once more when our own flows have ended, since they may open pages and hold plain copies.
    void endGrace().then(() => (opened() ? undefined : dropDecryptedCopies()));
  }

  // Storage goes before the key. A stop in between leaves a key with no vault, which start replaces.
  async function deleteAllData(): Promise<void> {
    become({ status: 'starting' });
    openAd.forgo();
    sessions.revoke();
    sessions = createSessions(base);
    await keys.settled();
    await base.store.close(device.eraseStorage);
    await base.reminders.settled();
    // What stays armed is disarmed by the next reconcile, which finds no reminder for it.
    await Promise.allSettled([device.notifications.clear(), device.eraseTransfers?.()]);
    await dropDecryptedCopies();
    await start();
  }

  async function stop(): Promise<void> {
    opened()?.close();
    await base.reminders.settled();
    await base.store.close();
  }

  lock.kind.subscribe(() => void base.reminders.reconcile());

  return {
    ...base,
    state,
    lock,
    openAd,
    noticePresence,
    withGrace,
    start: () => inTurn(() => start().catch(fail)),
    unlock: (secret) => unlockWith(() => keys.bySecret(secret)),
    unlockWithBiometrics,
    lockNow,
    deleteAllData: () => inTurn(() => deleteAllData().catch(fail)),
    stop,
  };
}
