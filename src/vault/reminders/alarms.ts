import { addDays, localDate, localMoment, type CalendarDate } from '@/model/calendar';
import type { AlarmQueue } from '@/model/ports/notifications';
import type { Statement } from '../storage/store';
import { messageFor, worded, type Message, type Morning, type ReminderContext } from './context';

/** The owner gets this long to act on the notice that comes before hibernation. */
const DAYS_OF_WARNING = 14;

interface Alarm {
  message: Message;
  day: CalendarDate;
}

/** What this run of the app has armed, by id. A system's own list may name alarms that are dead. */
export type ArmedHere = Map<string, { signature: string; notificationId: string }>;

export interface Coverage {
  /** How many mornings the system holds. */
  mornings: number;
  /** The last of them. */
  through?: CalendarDate;
  /** Later reminders wait for room in the system's queue. */
  moreWaiting: boolean;
}

type MorningRow = Morning & { armedFor: string | null };

const RECORD_ARMING = `UPDATE reminders SET notificationId = ?, armedFor = ?
  WHERE state = 'scheduled' AND day = ?`;

/** Makes the system's queue hold the soonest mornings, and records on each reminder if it does. */
export async function armSoonest(
  context: ReminderContext,
  queue: AlarmQueue,
  held: string[],
  armedHere: ArmedHere,
): Promise<Coverage> {
  const hour = context.settings.getState().reminderHour;
  const { mornings, notices, firstLeftOut } = await chooseAlarms(context, queue);
  const alarms = [
    ...mornings.map((morning) => ({
      message: messageFor(context, morning),
      day: morning.day,
    })),
    ...notices,
  ];

  const wanted = new Set(alarms.map((alarm) => alarm.message.id));
  const stillHeld = new Set(held);
  for (const id of held) if (!wanted.has(id)) await queue.disarm(id);
  for (const id of armedHere.keys())
    if (!wanted.has(id) || !stillHeld.has(id)) armedHere.delete(id);

  const refusals: unknown[] = [];
  const records: Statement[] = [];
  for (const [index, { message, day }] of alarms.entries()) {
    const moment = localMoment(day, hour).toISOString();
    const signature = JSON.stringify([message, moment]);
    if (armedHere.get(message.id)?.signature !== signature) {
      armedHere.delete(message.id);
      await queue.arm(worded(context, message), day, hour).then(
        (notificationId) => armedHere.set(message.id, { signature, notificationId }),
        (error: unknown) => refusals.push(error),
      );
    }
    const notificationId = armedHere.get(message.id)?.notificationId ?? null;
    const armedFor = notificationId && moment;
    const morning = mornings[index];
    if (morning && morning.armedFor !== armedFor) {
      records.push([RECORD_ARMING, [notificationId, armedFor, day]]);
    }
  }

  await context.store.write(records);
  if (firstLeftOut) await markUnarmed(context, firstLeftOut);
  if (refusals.length > 0) throw refusals[0];
  return { mornings: mornings.length, through: mornings.at(-1)?.day, moreWaiting: !!firstLeftOut };
}

export async function markUnarmed({ store }: ReminderContext, from: CalendarDate): Promise<void> {
  await store.exclusive((database) =>
    database.run(
      `UPDATE reminders INDEXED BY armed_reminders SET notificationId = NULL, armedFor = NULL
       WHERE state = 'scheduled' AND armedFor IS NOT NULL AND day >= ?`,
      [from],
    ),
  );
}

async function chooseAlarms(
  { device, store }: ReminderContext,
  { capacity, hibernatesAfterDays }: AlarmQueue,
): Promise<{ mornings: MorningRow[]; notices: Alarm[]; firstLeftOut?: CalendarDate }> {
  // With one min() in a group, SQLite takes the bare columns from the row that has it.
  const soonest = await store.query<MorningRow>(
    `SELECT day, count(DISTINCT documentId) AS documents, min(offsetDays) AS daysLeft, documentId,
       about, iif(count(armedFor) IN (0, count(*)), armedFor, 'partly') AS armedFor
     FROM reminders WHERE state = 'scheduled' GROUP BY day ORDER BY day LIMIT ?`,
    [capacity + 1],
  );
  const notice = (kind: 'keep-awake' | 'more-to-come', day: CalendarDate): Alarm => ({
    message: { id: kind, notice: { kind } },
    day,
  });

  const notices: Alarm[] = [];
  if (hibernatesAfterDays) {
    const day = addDays(localDate(device.clock.now()), hibernatesAfterDays - DAYS_OF_WARNING);
    if (soonest.some((morning) => morning.day > day)) notices.push(notice('keep-awake', day));
  }
  const room = capacity - notices.length;
  const firstLeftOut = soonest.length > room ? soonest[room - 1]?.day : undefined;
  if (!firstLeftOut) return { mornings: soonest, notices };
  notices.push(notice('more-to-come', firstLeftOut));
  return { mornings: soonest.slice(0, room - 1), notices, firstLeftOut };
}
