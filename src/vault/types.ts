import type { StoreApi } from 'zustand/vanilla';
import type { CalendarDate } from '@/model/calendar';
import type { VaultDevice } from '@/model/ports/device';
import type { Settings } from '@/model/settings';
import type { VaultWords } from '@/model/words';
import type { Reminders } from './reminders/reconcile';
import type { Change, Snapshot } from './snapshot';
import type { Sealer } from './storage/sealer';
import type { Store } from './storage/store';

/** The part of a vault that needs no key, and so works while it is locked. */
export interface VaultBase {
  device: VaultDevice;
  words: VaultWords;
  store: Store;
  settings: StoreApi<Settings>;
  today: StoreApi<CalendarDate>;
  reminders: Reminders;
  /** Files written since the app started. A row may be about to name them, so no sweep takes them. */
  freshFiles: Set<string>;
}

/** An unlocked vault. Commands take it as their first argument. */
export interface OpenVault extends VaultBase {
  sealer: Sealer;
  snapshot: StoreApi<Snapshot>;
  /**
   * The one way to change the vault. `plan` runs in the write queue on the latest snapshot, and
   * must not use the store. New files are written before this is called.
   */
  commit(plan: (snapshot: Snapshot) => Change | Promise<Change>): Promise<void>;
  /** Aborted at lock. Background work stops, and a command that is running finishes. */
  closed: AbortSignal;
  close(): void;
}
