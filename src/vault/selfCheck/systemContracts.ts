import { addDays, localDate } from '@/model/calendar';
import type { VaultDevice } from '@/model/ports/device';
import type { NotificationContent } from '@/model/ports/notifications';

import { expectSame, type Contract } from './contract';

const SECRET_NAME = 'self-check';

export const secretsContract: Contract<Pick<VaultDevice, 'secrets'>> = {
  async 'a value is kept, replaced and removed'({ secrets }) {
    const value = 'k'.repeat(1000);
    await secrets.write(SECRET_NAME, 'first');
    await secrets.write(SECRET_NAME, value);
    expectSame(await secrets.read(SECRET_NAME), value);
    await secrets.remove(SECRET_NAME);
    expectSame(await secrets.read(SECRET_NAME), undefined);
  },
};

/** Needs permission to notify. Only the owner can tell whether `sample` really appeared. */
export function notificationsContract(
  sample: NotificationContent,
): Contract<Pick<VaultDevice, 'notifications' | 'clock'>> {
  return {
    async 'where the system keeps alarms, one is armed once and can be withdrawn'(device) {
      const { queue } = device.notifications;
      if (!queue) return;
      const copies = async (): Promise<number> =>
        (await queue.armed()).filter((id) => id === sample.id).length;
      const today = localDate(device.clock.now());
      try {
        await queue.arm(sample, addDays(today, 1), 9);
        await queue.arm(sample, addDays(today, 2), 9);
        expectSame(await copies(), 1);
      } finally {
        await queue.disarm(sample.id);
      }
      expectSame(await copies(), 0);
    },
    'the system accepts a notification': ({ notifications }) => notifications.show(sample),
  };
}
