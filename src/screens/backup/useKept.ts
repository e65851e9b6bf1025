import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LargeFile } from '@/model/ports/transfer';
import type { Vault } from '@/vault/createVault';
import { useLockableVault } from '../shared/vaultContext';
import { createJobStore, endJob, type Job } from './useBackupJob';

export interface Picked {
  file?: LargeFile;
  purpose: 'import' | 'check' | 'list';
}

interface Kept {
  job: StoreApi<Job>;
  picked: StoreApi<Picked>;
  automatic: StoreApi<{ running?: boolean; failure?: string }>;
}

const keptOf = new WeakMap<Vault, Kept>();

/** What must outlive the screens, which a lock takes down. Nothing decrypted belongs here. */
export function useKept(): Kept {
  const vault = useLockableVault();
  return keptOf.get(vault) ?? startKeeping(vault);
}

export function dropPicked(picked: StoreApi<Picked>): void {
  void picked.getState().file?.close();
  picked.setState({ purpose: 'import' }, true);
}

function startKeeping(vault: Vault): Kept {
  const kept: Kept = {
    job: createJobStore(),
    picked: createStore<Picked>(() => ({ purpose: 'import' })),
    automatic: createStore(() => ({})),
  };
  // A vault starts again only after Delete all data.
  vault.state.subscribe(({ status }) => {
    if (status !== 'starting') return;
    endJob(kept.job);
    dropPicked(kept.picked);
    kept.automatic.setState({ failure: undefined });
  });
  keptOf.set(vault, kept);
  return kept;
}
