import type { Presence } from '@/model/ports/system';
import type { VaultBase } from '../types';

/** The longest that a flow of our own keeps the vault open while the app is out of sight. */
const GRACE_SECONDS = 300;
/** Clocks drift and are corrected. A step back beyond this was someone's doing. */
const CLOCK_SLACK_MILLISECONDS = 5000;

export interface AutoLock {
  noticePresence(presence: Presence): void;
  /**
   * Runs a flow that leaves the app or holds a plain copy, such as a picker. Android reports those
   * as time in the background. Auto-lock waits longer meanwhile, and plain copies are left alone.
   */
  withGrace<Result>(flow: () => Promise<Result>): Promise<Result>;
  /** Ends the grace of the flows that are running, and resolves when they have all finished. */
  endGrace(): Promise<void>;
}

interface Absence {
  since: number;
  sinceUptime: number;
  allowed: number;
  timer: ReturnType<typeof setTimeout>;
}

export function createAutoLock({ device, settings }: VaultBase, lockNow: () => void): AutoLock {
  const running = new Set<Promise<unknown>>();
  const excused = new Set<Promise<unknown>>();
  let absence: Absence | undefined;

  function leave(): Absence {
    const grace = excused.size > 0 ? GRACE_SECONDS : 0;
    const allowed = Math.max(settings.getState().autoLockSeconds, grace) * 1000;
    return {
      since: device.clock.now().getTime(),
      sinceUptime: device.uptime(),
      allowed,
      // Where timers run in the background, the key goes without waiting for the owner's return.
      timer: setTimeout(lockNow, allowed),
    };
  }

  function overstayed({ since, sinceUptime, allowed }: Absence): boolean {
    const byClock = device.clock.now().getTime() - since;
    const byUptime = device.uptime() - sinceUptime;
    const clockWentBack = byClock < byUptime - CLOCK_SLACK_MILLISECONDS;
    return clockWentBack || Math.max(byClock, byUptime) >= allowed;
  }

  return {
    noticePresence(presence) {
      if (presence === 'background') absence ??= leave();
      if (presence !== 'active' || !absence) return;
      clearTimeout(absence.timer);
      if (overstayed(absence)) lockNow();
      absence = undefined;
    },
    async withGrace(flow) {
      const work = flow();
      running.add(work);
      excused.add(work);
      try {
        return await work;
      } finally {
        running.delete(work);
        excused.delete(work);
      }
    },
    async endGrace() {
      excused.clear();
      while (running.size > 0) await Promise.allSettled(running);
    },
  };
}
