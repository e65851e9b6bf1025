import type { Bytes } from '@/model/bytes';
import { VaultError } from '@/model/errors';
import type { Files } from '@/model/ports/storage';
import { openVault } from '../openVault';
import type { OpenVault, VaultBase } from '../types';

/**
 * Each unlock makes a new `OpenVault`, while work that began before the lock still holds the old
 * one. This keeps that work from doing harm.
 */
interface Sessions {
  open(key: Bytes): Promise<OpenVault>;
  /** From now on, whatever was opened here throws `vault-erased` rather than touch storage. */
  revoke(): void;
}

/** A session points at its successor and never the reverse, so its key goes when its work ends. */
interface Succession {
  next?: Promise<OpenVault>;
}

export function createSessions(base: VaultBase): Sessions {
  let revoked = false;
  let latest: Succession = {};
  const guardedBase = guarded(base, () => revoked);

  async function open(key: Bytes): Promise<OpenVault> {
    const earlier = latest;
    const own: Succession = {};
    earlier.next = openVault(guardedBase, key).then((vault) => handingOn(vault, own));
    try {
      const vault = await earlier.next;
      latest = own;
      return vault;
    } catch (error) {
      earlier.next = undefined;
      throw error;
    }
  }

  return { open, revoke: () => void (revoked = true) };
}

/** A change planned on an old snapshot would undo newer ones, and no screen would show it. */
function handingOn(vault: OpenVault, succession: Succession): OpenVault {
  const commitHere = vault.commit;
  vault.commit = async (plan) => {
    const successor = succession.next && (await succession.next.catch(() => undefined));
    if (!successor) return commitHere(plan);
    await successor.commit(plan);
    vault.snapshot.setState(successor.snapshot.getState(), true);
  };
  return vault;
}

function guarded(base: VaultBase, isRevoked: () => boolean): VaultBase {
  const { device, store } = base;

  function guard<Call extends (...args: never[]) => Promise<unknown>>(call: Call): Call {
    return ((...args) =>
      isRevoked() ? Promise.reject(new VaultError('vault-erased')) : call(...args)) as Call;
  }

  const files: Files = {
    read: (name) => device.files.read(name),
    freeBytes: () => device.files.freeBytes(),
    list: guard(() => device.files.list()),
    remove: guard((name: string) => device.files.remove(name)),
    write: guard(async (name: string, bytes: Bytes) => {
      await device.files.write(name, bytes);
      // The write may have begun before the folder was deleted, and ended after.
      if (isRevoked()) await device.files.remove(name);
    }),
  };

  return {
    ...base,
    // The ports stay the device's own, looked up at each use.
    device: Object.assign(Object.create(device) as typeof device, { files }),
    store: {
      ...store,
      exclusive: guard(store.exclusive),
      query: guard(store.query),
      write: guard(store.write),
    },
  };
}
