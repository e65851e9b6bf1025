import {
  addDays,
  addPeriod,
  daysBetween,
  longestDays,
  wholeMonthsBetween,
  type CalendarDate,
  type Period,
} from './calendar';
import type { Document } from './document';
import { currentTerm } from './expiry';

/** The expiry after a renewal for the same term. Nothing where that term is unknown. */
export function nextTerm(
  document: Document,
  today: CalendarDate,
): { term: Period; expiry: CalendarDate } | undefined {
  const current = currentTerm(document, today);
  const term = document.term ?? termBetweenDates(document);
  if (!current || !term) return undefined;

  // Early in a term that began by itself, the new papers are that term's, and not the next one's.
  const justBegun = current.expected && daysBetween(today, current.expiry) > longestDays(term) / 2;
  const expiry = justBegun ? current.expiry : addPeriod(current.expiry, term);
  return { term, expiry: expiry > today ? expiry : addPeriod(today, term) };
}

function termBetweenDates({ startDate, expiryDate, versions }: Document): Period | undefined {
  const start = startDate ?? versions?.[0]?.expiryDate;
  if (!start || !expiryDate || start >= expiryDate) return undefined;
  // From 28 January to 27 January is a year too.
  const months = wholeMonthsBetween(start, addDays(expiryDate, 1));
  const daysOver = daysBetween(addPeriod(start, { count: months, unit: 'month' }), expiryDate);
  if (months === 0 || daysOver > 0) return { count: daysBetween(start, expiryDate), unit: 'day' };
  return months % 12 === 0
    ? { count: months / 12, unit: 'year' }
    : { count: months, unit: 'month' };
}
