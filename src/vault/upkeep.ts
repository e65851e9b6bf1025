import { deriveInBackground } from './derived/queue';
import { eraseLongDeleted } from './documents';
import { sweepPageFiles } from './pageFiles';
import { prepareSearch } from './search/fields';
import { pause } from '@/model/slices';
import { missingBundles, writeBundle } from './storage/documentRows';
import { BUNDLE_SIZE } from './storage/migrations';
import type { OpenVault } from './types';

type Chore = (vault: OpenVault) => Promise<void>;

/** All that can wait until Home is drawn. It goes on until the vault locks. */
export function startUpkeep(vault: OpenVault): Promise<void> {
  vault.snapshot.subscribe(({ written }) => {
    if (written.length > BUNDLE_SIZE) void doChores(vault, [prepareSearch, writeBundles]);
  });
  return doChores(vault, [
    prepareSearch,
    eraseLongDeleted,
    writeBundles,
    sweepPageFiles,
    deriveInBackground,
  ]);
}

async function doChores(vault: OpenVault, chores: Chore[]): Promise<void> {
  for (const chore of chores) {
    await pause();
    if (vault.closed.aborted) return;
    // The vault is whole without any of them, and each is tried again at the next start.
    await chore(vault).catch(() => undefined);
  }
}

async function writeBundles({ store, sealer, snapshot, closed }: OpenVault): Promise<void> {
  for (const id of await store.exclusive(missingBundles)) {
    if (closed.aborted) return;
    await store.exclusive((database) =>
      writeBundle(database, sealer, id, snapshot.getState().byId),
    );
    await pause();
  }
}
