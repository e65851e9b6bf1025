import type { ReminderStatus } from './reconcile';

export type ReminderProblem = 'unasked' | 'denied' | 'channel-off' | 'failed';
export type ReminderHealth = ReminderProblem | 'checking' | 'working' | 'only-while-open';

/** The one thing that the owner most needs to know about their reminders. */
export function healthOf(status: ReminderStatus): ReminderHealth {
  if (status.permission && status.permission !== 'granted') return status.permission;
  if (status.channelEnabled === false) return 'channel-off';
  if (status.failed) return 'failed';
  if (!status.checkedAt) return 'checking';
  return status.coverage ? 'working' : 'only-while-open';
}

export function isProblem(health: ReminderHealth): health is ReminderProblem {
  return !['checking', 'working', 'only-while-open'].includes(health);
}
