import { createStore as createState } from 'zustand/vanilla';
import { localDate } from '@/model/calendar';
import type { VaultDevice } from '@/model/ports/device';
import { DEFAULT_SETTINGS } from '@/model/settings';
import type { VaultWords } from '@/model/words';
import type { TitleOf } from './reminders/context';
import { createReminders } from './reminders/reconcile';
import { createStore } from './storage/store';
import type { VaultBase } from './types';

export function createBase(device: VaultDevice, words: VaultWords, titleOf: TitleOf): VaultBase {
  const parts = {
    device,
    words,
    store: createStore(device),
    settings: createState(() => DEFAULT_SETTINGS),
  };
  return {
    ...parts,
    today: createState(() => localDate(device.clock.now())),
    reminders: createReminders({ ...parts, titleOf }),
    freshFiles: new Set(),
  };
}
