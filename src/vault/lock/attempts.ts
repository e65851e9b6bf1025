import { VaultError } from '@/model/errors';
import { updateSettings } from '../settings';
import type { VaultBase } from '../types';
import { lockoutSeconds } from './rules';

const CLOCK_SLACK_MILLISECONDS = 2000;

export interface Attempts {
  /** Of the lockout, rounded up. It is 0 where a PIN may be tried. */
  secondsLeft(): number;
  /** Records a wrong attempt, durably. Throws `locked-out` where none may be made. */
  count(): Promise<void>;
  /** For when the owner has proved who they are. */
  clear(): Promise<void>;
}

export function createAttempts(base: VaultBase): Attempts {
  const { device, settings } = base;
  const now = (): number => device.clock.now().getTime();
  const instantAfter = (milliseconds: number): string =>
    new Date(now() + milliseconds).toISOString();
  /** When the lockout ends by the clock that can't be set. */
  let endsAtUptime: number | undefined;

  function secondsLeft(): number {
    const { lockedUntil, failedAttempts } = settings.getState();
    if (!lockedUntil) return 0;
    endsAtUptime ??= device.uptime() + lockoutSeconds(failedAttempts) * 1000;
    const byClock = Date.parse(lockedUntil) - now();
    const left = Math.max(0, Math.min(byClock, endsAtUptime - device.uptime()));
    endsAtUptime = device.uptime() + left;
    if (left === 0 || byClock > left + CLOCK_SLACK_MILLISECONDS) {
      // With the clock set back, a restart would otherwise bring back time that was served.
      const corrected = left === 0 ? undefined : instantAfter(left);
      updateSettings(base, { lockedUntil: corrected }).catch(() => undefined);
    }
    return Math.ceil(left / 1000);
  }

  async function count(): Promise<void> {
    if (secondsLeft() > 0) throw new VaultError('locked-out');
    const failedAttempts = settings.getState().failedAttempts + 1;
    const wait = lockoutSeconds(failedAttempts) * 1000;
    endsAtUptime = device.uptime() + wait;
    await updateSettings(base, {
      failedAttempts,
      lockedUntil: wait > 0 ? instantAfter(wait) : undefined,
    });
  }

  const clear = (): Promise<void> =>
    updateSettings(base, { failedAttempts: 0, lockedUntil: undefined });

  return { secondsLeft, count, clear };
}
