import { createStore, type StoreApi } from 'zustand/vanilla';
import type { NotificationPermission } from '@/model/ports/notifications';
import { armSoonest, markUnarmed, type ArmedHere, type Coverage } from './alarms';
import type { ReminderContext } from './context';
import { fireDue } from './fireDue';

/** What the system reported at the last reconcile. Whatever could not be checked is absent. */
export interface ReminderStatus {
  checkedAt?: Date;
  permission?: NotificationPermission;
  channelEnabled?: boolean;
  coverage?: Coverage;
  /** The system or the disk refused, so some reminders may not be armed. */
  failed?: boolean;
}

export interface Reminders {
  status: StoreApi<ReminderStatus>;
  /** Brings the system's queue in line with the rows. A failure lands in `status`. */
  reconcile(): Promise<void>;
  /** Asks if the system still allows the question, then reconciles. It never rejects. */
  askPermission(): Promise<void>;
  /** Resolves when no reconcile is running or waiting. */
  settled(): Promise<void>;
}

export function createReminders(context: ReminderContext): Reminders {
  const { clock, notifications } = context.device;
  const status = createStore<ReminderStatus>(() => ({}));
  const armedHere: ArmedHere = new Map();
  let prepared = false;

  async function prepare(): Promise<void> {
    if (!prepared) await notifications.prepare(context.words.notificationLabels());
    prepared = true;
  }

  async function run(): Promise<void> {
    const found: ReminderStatus = { checkedAt: clock.now() };
    try {
      await prepare();
      found.permission = await notifications.permission();
      found.channelEnabled = await notifications.channelEnabled?.();
      const permitted = found.permission === 'granted' && found.channelEnabled !== false;
      const { queue } = notifications;
      const held = (await queue?.armed()) ?? [];
      // Without permission nothing is known to have been delivered, and nothing will be.
      if (!permitted) await markUnarmed(context, '');
      await fireDue(context, held, permitted);
      if (queue && permitted) found.coverage = await armSoonest(context, queue, held, armedHere);
      else for (const id of held) await queue?.disarm(id);
    } catch {
      found.failed = true;
    }
    status.setState(found, true);
  }

  // Calls that arrive while one runs share the next run.
  let latest = Promise.resolve();
  let waiting = false;
  function reconcile(): Promise<void> {
    if (waiting) return latest;
    waiting = true;
    return (latest = latest.then(() => {
      waiting = false;
      return run();
    }));
  }

  async function askPermission(): Promise<void> {
    try {
      await prepare();
      if ((await notifications.permission()) !== 'unasked') return;
      await notifications.requestPermission();
      await reconcile();
    } catch {
      status.setState({ failed: true });
    }
  }

  async function settled(): Promise<void> {
    for (let awaited; awaited !== latest;) await (awaited = latest);
  }

  context.settings.subscribe((now, before) => {
    const retitled = now.titlesInNotifications !== before.titlesInNotifications;
    if (retitled || now.reminderHour !== before.reminderHour) void reconcile();
  });

  return { status, reconcile, askPermission, settled };
}
