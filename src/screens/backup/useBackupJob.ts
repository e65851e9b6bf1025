import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { MakingStep } from '@/formats/backup/makeBackupFile';
import { errorMessage } from '@/language';
import { createBackup, type CreatedBackup } from '@/vault/backup/createBackup';
import { useDevice, useVault } from '../shared/vaultContext';
import { progressMeter, type Progress } from './progress';
import { useLongWork } from './useLongWork';

export interface Making extends Progress {
  documents: number;
  step: MakingStep;
  /** Of this step. */
  bytes?: { done: number; total: number };
}

/** One backup, from the password to the share sheet. */
export interface Job {
  making?: Making;
  cancel?(): void;
  made?: CreatedBackup;
  failure?: string;
}

export const createJobStore = (): StoreApi<Job> => createStore<Job>(() => ({}));

/** Stops it, or lets go of its file. */
export function endJob(store: StoreApi<Job>): void {
  const { cancel, made } = store.getState();
  cancel?.();
  void made?.file.discard();
  store.setState({}, true);
}

interface BackupJob extends Job {
  start(password: string, ids?: readonly string[]): Promise<void>;
  offer(): Promise<void>;
  end(): void;
}

export function useBackupJob(store: StoreApi<Job>): BackupJob {
  const vault = useVault();
  const device = useDevice();
  const asLongWork = useLongWork();

  async function make(password: string, ids?: readonly string[]): Promise<void> {
    const stopping = new AbortController();
    const { signal } = stopping;
    const documents = (ids ?? vault.snapshot.getState().documents).length;
    const measure = progressMeter(device.clock);
    function onProgress(done: number, total: number, step: MakingStep): void {
      // Reading back takes about half as long as writing.
      const part = done / (total || 1);
      const moved = measure((step === 'encrypting' ? 2 * part : 2 + part) / 3);
      if (!moved || signal.aborted) return;
      store.setState({ making: { ...moved, documents, step, bytes: { done, total } } });
    }

    endJob(store);
    store.setState({
      making: { share: 0, documents, step: 'encrypting' },
      cancel: () => stopping.abort(),
    });
    try {
      const made = await createBackup(vault, device, { password, ids, onProgress, signal });
      if (signal.aborted) return await made.file.discard();
      store.setState({ made }, true);
      // Whoever holds a locked phone is not handed the file. It waits for Unlock.
      if (!vault.closed.aborted) await made.file.offer();
    } catch (error) {
      if (!signal.aborted) store.setState({ making: undefined, failure: errorMessage(error) });
    }
  }

  return {
    ...useStore(store),
    start: (password, ids) => asLongWork(() => make(password, ids)),
    offer: () => asLongWork(async () => store.getState().made?.file.offer()),
    end: () => endJob(store),
  };
}
