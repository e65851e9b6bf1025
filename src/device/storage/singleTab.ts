import { VaultError } from '@/model/errors';

const LOCK_NAME = 'vault-owner';
const TAKE_OVER_CHANNEL = 'vault-take-over';

let owned = false;

/** Says whether the lock was won. It is then held until the page goes away. */
function acquire(options: LockOptions): Promise<boolean> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK_NAME, options, async (lock) => {
        resolve(lock !== null);
        if (lock === null) return;
        // SQLite's worker keeps its files open for as long as the page lives, so giving way takes
        // a reload. That also drops the key and everything decrypted.
        new BroadcastChannel(TAKE_OVER_CHANNEL).onmessage = () => location.reload();
        await new Promise(() => undefined);
      })
      .catch(reject);
  });
}

export async function claimVault(): Promise<void> {
  owned ||= await acquire({ ifAvailable: true });
  if (!owned) throw new VaultError('open-in-another-tab');
}

export async function takeOver(): Promise<void> {
  if (owned) return;
  // Queue first, or the other tab would win the lock back as it reloads.
  const won = acquire({});
  const channel = new BroadcastChannel(TAKE_OVER_CHANNEL);
  channel.postMessage(null);
  channel.close();
  owned = await won;
}
