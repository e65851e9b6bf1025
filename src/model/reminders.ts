import {
  addDays,
  addPeriod,
  daysBetween,
  localDate,
  localMoment,
  subtractPeriod,
  type CalendarDate,
  type Period,
} from './calendar';
import { isInUse, type Document } from './document';
import { currentTerm, type TermDates } from './expiry';
import { leadPeriods } from './leadTimes';
import { DEFAULT_SETTINGS } from './settings';

export type ReminderSubject = 'expiry' | 'act-by' | 'snooze';

export interface ReminderDay {
  about: ReminderSubject;
  day: CalendarDate;
  /** Days from `day` to the date that it warns of. */
  offsetDays: number;
}

export interface PlannedReminder extends ReminderDay {
  /** Follows from `day`, the hour and the zone, so it is never stored. */
  fireAt: Date;
}

export interface Reminder extends PlannedReminder {
  id: string;
  documentId: string;
  /** `fired` says only that its time has passed. */
  state: 'scheduled' | 'fired' | 'cancelled';
  /** Set while the system holds it, and kept if the system held it or took it when it fell due. */
  notificationId?: string;
  /** The owner tapped it, or saw it in the app. */
  seen: boolean;
}

/** A contract that renews by itself is planned this far ahead, in case the app stays closed. */
const PLANNING_HORIZON: Period = { count: 2, unit: 'year' };
const MOST_TERMS_PLANNED = 26;

/** The current term and, where it renews by itself, those that follow. */
export function termsAhead(document: Document, today: CalendarDate): TermDates[] {
  const first = currentTerm(document, today);
  if (!first) return [];
  if (!document.renewsItself) return [first];
  const horizon = addPeriod(today, PLANNING_HORIZON);
  const terms = [first];
  for (let last = first; last.expiry < horizon && terms.length < MOST_TERMS_PLANNED;) {
    const next = currentTerm(document, addDays(last.expiry, 1));
    if (!next || next.expiry === last.expiry) break;
    terms.push(next);
    last = next;
  }
  return terms;
}

/** Every reminder that a document's dates call for, past ones included. */
export function reminderDays(document: Document, today: CalendarDate): ReminderDay[] {
  if (!isInUse(document)) return [];
  const reminders = new Map<string, ReminderDay>();
  const add = (about: ReminderSubject, day: CalendarDate, due: CalendarDate): void => {
    // 30 days and one month can fall on the same morning.
    if (reminders.has(about + day)) return;
    reminders.set(about + day, { about, day, offsetDays: daysBetween(day, due) });
  };

  const terms = termsAhead(document, today);
  for (const { expiry, actBy } of terms) {
    for (const lead of leadPeriods(document)) {
      add('expiry', subtractPeriod(expiry, lead), expiry);
      if (actBy) add('act-by', subtractPeriod(actBy, lead), actBy);
    }
    if (actBy) add('act-by', actBy, actBy);
  }
  if (terms[0] && document.snoozedUntil) add('snooze', document.snoozedUntil, terms[0].expiry);
  return [...reminders.values()].sort((one, other) => (one.day < other.day ? -1 : 1));
}

/** The latest day whose reminders have fallen due. */
export function lastDayDue(now: Date, hour: number): CalendarDate {
  const today = localDate(now);
  return localMoment(today, hour) <= now ? today : addDays(today, -1);
}

/** The reminders still to come, soonest first. */
export function planReminders(
  document: Document,
  now: Date,
  hour: number = DEFAULT_SETTINGS.reminderHour,
): PlannedReminder[] {
  return reminderDays(document, localDate(now))
    .map((reminder) => ({ ...reminder, fireAt: localMoment(reminder.day, hour) }))
    .filter((reminder) => reminder.fireAt > now);
}
