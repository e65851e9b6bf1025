import { addPeriod, type CalendarDate } from './calendar';
import { isInUse, type Document } from './document';
import { currentTerm, type TermDates } from './expiry';

export interface Expiring extends TermDates {
  id: string;
  document: Document;
}

export interface MonthAhead {
  first: CalendarDate;
  expiring: Expiring[];
}

export function firstOfMonth(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-01`;
}

/** The documents in use whose term has ended by `last`, or ends on it, soonest first. */
export function expiringBy(
  last: CalendarDate,
  documents: readonly Document[],
  today: CalendarDate,
): Expiring[] {
  return documents
    .filter((document) => document.expiryDate && document.expiryDate <= last && isInUse(document))
    .flatMap((document) => {
      const term = currentTerm(document, today);
      return term && term.expiry <= last ? [{ ...term, id: document.id, document }] : [];
    })
    .sort((one, other) => (one.expiry < other.expiry ? -1 : Number(one.expiry > other.expiry)));
}

/** Twelve months from this one. The year ends in a thirteenth, which is there if it holds a date. */
export function yearAhead(documents: readonly Document[], today: CalendarDate): MonthAhead[] {
  const ahead = expiringBy(addPeriod(today, { count: 1, unit: 'year' }), documents, today).filter(
    ({ expiry }) => expiry >= today,
  );
  return Array.from({ length: 13 }, (_, count) => {
    const first = addPeriod(firstOfMonth(today), { count, unit: 'month' });
    return { first, expiring: ahead.filter(({ expiry }) => firstOfMonth(expiry) === first) };
  }).filter(({ expiring }, index) => index < 12 || expiring.length > 0);
}
