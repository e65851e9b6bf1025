import { localMoment, type CalendarDate } from '@/model/calendar';
import type { SqlValue } from '@/model/ports/storage';
import type { Reminder } from '@/model/reminders';
import type { VaultBase } from '../types';

type Row = Omit<Reminder, 'fireAt' | 'notificationId' | 'seen'> & {
  notificationId: string | null;
  seen: number;
};

const UNSEEN = "INDEXED BY unseen_reminders WHERE state = 'fired' AND seen = 0";

async function select(vault: VaultBase, clauses: string, params?: SqlValue[]): Promise<Reminder[]> {
  const rows = await vault.store.query<Row>(
    `SELECT id, documentId, about, day, offsetDays, state, notificationId, seen
     FROM reminders ${clauses}`,
    params,
  );
  return rows.map((row) => ({
    ...row,
    fireAt: localMoment(row.day, vault.settings.getState().reminderHour),
    notificationId: row.notificationId ?? undefined,
    seen: row.seen === 1,
  }));
}

/** Soonest first, cancelled ones included. */
export function remindersOf(vault: VaultBase, documentId: string): Promise<Reminder[]> {
  return select(vault, 'WHERE documentId = ? ORDER BY day, about', [documentId]);
}

export function nextReminders(vault: VaultBase, limit: number): Promise<Reminder[]> {
  return select(vault, "WHERE state = 'scheduled' ORDER BY day LIMIT ?", [limit]);
}

/** Those that fell due and that the owner is not known to have seen, latest first. */
export function unseenReminders(vault: VaultBase): Promise<Reminder[]> {
  return select(vault, `${UNSEEN} ORDER BY day DESC`);
}

/** The owner has seen the fired reminders of one document, of one morning, or all of them. */
export async function markSeen(
  { store, reminders }: VaultBase,
  { documentId, day }: { documentId?: string; day?: CalendarDate } = {},
): Promise<void> {
  const matching = `${UNSEEN} AND documentId = ifnull(?, documentId) AND day = ifnull(?, day)`;
  const params = [documentId ?? null, day ?? null];
  const unseen = await store.query(`SELECT 1 FROM reminders ${matching} LIMIT 1`, params);
  if (unseen.length === 0) return;
  await store.write([
    [`UPDATE reminders SET seen = 1 WHERE id IN (SELECT id FROM reminders ${matching})`, params],
  ]);
  // Screens read the rows again after each reconcile.
  await reminders.reconcile();
}
