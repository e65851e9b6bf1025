import { localDate } from '@/model/calendar';
import type { SystemPorts } from '@/model/ports/system';
import type { VaultBase } from './types';

const TICK_MILLISECONDS = 1000;

/** Brings today's date and the reminders up to the clock. */
export function catchUp(vault: VaultBase): Promise<void> {
  vault.today.setState(localDate(vault.device.clock.now()));
  return vault.reminders.reconcile();
}

/**
 * Catches up at midnight, on the hour, on a change of zone and on return to the app. It looks at
 * the clock because a long timer would miss sleep, travel and a clock that is set.
 */
export function followClock(vault: VaultBase, onPresence: SystemPorts['onPresence']): () => void {
  const reading = (): string => {
    const now = vault.device.clock.now();
    return [now.toDateString(), now.getHours(), now.getTimezoneOffset()].join();
  };
  let last = reading();
  const timer = setInterval(() => {
    if (reading() === last) return;
    last = reading();
    void catchUp(vault);
  }, TICK_MILLISECONDS);
  const stopListening = onPresence((presence) => {
    if (presence === 'active') void catchUp(vault);
  });
  return () => {
    clearInterval(timer);
    stopListening();
  };
}
