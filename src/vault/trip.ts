import type { CalendarDate } from '@/model/calendar';
import { offsetFor, type Trip } from '@/model/trip';
import { nowOrAfter } from './documents';
import { sealedValue } from './sealedValue';
import type { OpenVault } from './types';

export const plannedTrip = sealedValue<Trip | undefined>('trip', undefined);

/** Gives each document one more lead time, which falls on that day. */
export async function remindOn(vault: OpenVault, ids: string[], day: CalendarDate): Promise<void> {
  await vault.commit(({ byId }) => ({
    documents: ids.flatMap((id) => {
      const document = byId.get(id);
      const offset = document && offsetFor(document, day);
      if (!document || offset === undefined || document.reminderOffsets.includes(offset)) return [];
      return {
        ...document,
        reminderOffsets: [...document.reminderOffsets, offset].sort((one, other) => other - one),
        updatedAt: nowOrAfter(vault, document.updatedAt),
      };
    }),
  }));
  void vault.reminders.askPermission();
}
