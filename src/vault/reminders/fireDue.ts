import { localDate } from '@/model/calendar';
import { lastDayDue } from '@/model/reminders';
import { messageFor, worded, type Morning, type ReminderContext } from './context';

// After a flight west, a reminder that the system has delivered may not be due yet by the new
// wall clock. `armedFor` keeps it from coming twice. No two zones are more than two days apart.
const DUE = `state = 'scheduled' AND day <= date(?1, '+2 days') AND (day <= ?1
  OR armedFor <= ?2 AND notificationId NOT IN (SELECT value FROM json_each(?3)))`;

const UNDELIVERED = `(notificationId IS NULL OR notificationId IN (SELECT value FROM json_each(?3)))`;

/**
 * Marks the reminders whose time has passed as fired. Those that the system can't have delivered,
 * because it never held them or holds them still, are shown now in one notification.
 */
export async function fireDue(
  context: ReminderContext,
  held: string[],
  permitted: boolean,
): Promise<void> {
  const { device, store, settings } = context;
  const now = device.clock.now();
  const params = [
    lastDayDue(now, settings.getState().reminderHour),
    now.toISOString(),
    JSON.stringify(held),
  ];

  const undelivered = await store.exclusive(async (database) => {
    const due = await database.all<Omit<Morning, 'documents'> & { id: string; late: number }>(
      `SELECT id, documentId, about, day, ${UNDELIVERED} AS late,
         CAST(julianday(day) + offsetDays - julianday(?4) AS INTEGER) AS daysLeft
       FROM reminders WHERE ${DUE} ORDER BY daysLeft < 0, abs(daysLeft), day DESC`,
      [...params, localDate(now)],
    );
    if (due.length === 0) return [];
    // Marked before they are shown: a crash in between must not show them twice. They stay
    // unseen, so the app lists them either way.
    await database.run(
      `UPDATE reminders SET state = 'fired', notificationId = iif(${UNDELIVERED}, NULL, notificationId)
       WHERE ${DUE}`,
      params,
    );
    return due.filter((row) => row.late);
  });

  const [mostUrgent] = undelivered;
  if (!mostUrgent || !permitted) return;
  const documents = new Set(undelivered.map((row) => row.documentId)).size;
  const content = worded(context, messageFor(context, { ...mostUrgent, documents }));
  await device.notifications.show(content);
  await store.write([
    [
      'UPDATE reminders SET notificationId = ? WHERE id IN (SELECT value FROM json_each(?))',
      [content.id, JSON.stringify(undelivered.map((row) => row.id))],
    ],
  ]);
}
