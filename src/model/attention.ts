import { addDays, longestDays, subtractPeriod, type CalendarDate } from './calendar';
import { isInUse, type Document } from './document';
import { currentTerm, SOON_DAYS } from './expiry';
import { leadPeriods } from './leadTimes';

/** Why a document stands in Expiring soon. */
export interface Attention {
  document: Document;
  reason: 'expiry' | 'act-by' | 'early-reminder';
  /** The date to act by, or else the expiry. */
  date: CalendarDate;
}

/** Home's Expiring soon, by date. */
export function expiringSoon(documents: readonly Document[], today: CalendarDate): Attention[] {
  // Date arithmetic on every document would be felt in a large vault, so most are ruled out by
  // comparing text with one of a few horizons.
  const horizons: Record<number, CalendarDate> = {};
  const horizon = (days: number): CalendarDate => (horizons[days] ??= addDays(today, days));

  const found: Attention[] = [];
  for (const document of documents) {
    const { expiryDate, snoozedUntil = today } = document;
    if (!expiryDate || snoozedUntil > today || !isInUse(document)) continue;
    if (expiryDate > horizon(longestWarning(document))) continue;
    const attention = attentionFor(document, today, horizon(SOON_DAYS));
    if (attention) found.push(attention);
  }
  return found.sort((one, other) => (one.date < other.date ? -1 : Number(one.date > other.date)));
}

function longestWarning({ reminderOffsets, reminderMonths, noticePeriod }: Document): number {
  let days = SOON_DAYS;
  for (const offset of reminderOffsets) days = Math.max(days, offset);
  for (const count of reminderMonths ?? []) {
    days = Math.max(days, longestDays({ count, unit: 'month' }));
  }
  return days + (noticePeriod ? longestDays(noticePeriod) : 0);
}

function attentionFor(
  document: Document,
  today: CalendarDate,
  soon: CalendarDate,
): Attention | undefined {
  const term = currentTerm(document, today);
  if (!term) return undefined;
  const { expiry, actBy } = term;
  const warned = (date: CalendarDate): boolean =>
    date <= soon || leadPeriods(document).some((lead) => subtractPeriod(date, lead) <= today);

  if (actBy && (actBy >= today || expiry > soon) && warned(actBy)) {
    return { document, reason: 'act-by', date: actBy };
  }
  if (expiry <= soon) return { document, reason: 'expiry', date: expiry };
  return warned(expiry) ? { document, reason: 'early-reminder', date: expiry } : undefined;
}

const SNOOZE_DAYS = 7;

/** A snooze never sleeps through the date to act by or the expiry. */
export function snoozeEnd(
  document: Document,
  today: CalendarDate,
  days: number = SNOOZE_DAYS,
): CalendarDate {
  const term = currentTerm(document, today);
  const wished = addDays(today, days);
  const due = [term?.actBy, term?.expiry].find((date) => date && date >= today);
  if (!due || wished < due) return wished;
  const eve = addDays(due, -1);
  return eve > today ? eve : addDays(today, 1);
}
