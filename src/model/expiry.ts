import {
  addPeriod,
  daysBetween,
  longestDays,
  subtractPeriod,
  wholeMonthsBetween,
  type CalendarDate,
  type Period,
} from './calendar';
import type { DocumentFields } from './document';

export const SOON_DAYS = 30;

export type ExpiryStatus = 'expired' | 'soon' | 'valid';

export function expiryStatus(expiry: CalendarDate, today: CalendarDate): ExpiryStatus {
  const days = daysBetween(today, expiry);
  if (days < 0) return 'expired';
  return days <= SOON_DAYS ? 'soon' : 'valid';
}

/** How far apart two dates are: days up to 90, then whole months, then years from 24 months. */
export function timeBetween(one: CalendarDate, other: CalendarDate): Period {
  const [from, to] = one < other ? [one, other] : [other, one];
  const days = daysBetween(from, to);
  if (days <= 90) return { count: days, unit: 'day' };
  const months = wholeMonthsBetween(from, to);
  if (months < 24) return { count: months, unit: 'month' };
  return { count: Math.floor(months / 12), unit: 'year' };
}

/** The dates of one term of a document. */
export interface TermDates {
  expiry: CalendarDate;
  actBy?: CalendarDate;
  /** It follows from a renewal by itself, which the owner has not confirmed. */
  expected: boolean;
}

export type Dated = Pick<DocumentFields, 'expiryDate' | 'noticePeriod' | 'term' | 'renewsItself'>;

/** The term that runs today, or the last one where it has ended. Screens show these dates. */
export function currentTerm(document: Dated, today: CalendarDate): TermDates | undefined {
  const { expiryDate, noticePeriod, term, renewsItself } = document;
  if (!expiryDate) return undefined;
  const expiry = renewsItself && term ? firstEndFrom(today, expiryDate, term) : expiryDate;
  return {
    expiry,
    actBy: noticePeriod && subtractPeriod(expiry, noticePeriod),
    expected: expiry !== expiryDate,
  };
}

function firstEndFrom(today: CalendarDate, expiry: CalendarDate, term: Period): CalendarDate {
  if (expiry >= today) return expiry;
  // Each end is counted from the first, so that 31 January does not drift to the 28th.
  let terms = Math.floor(daysBetween(expiry, today) / longestDays(term));
  while (addPeriod(expiry, term, terms) < today) terms += 1;
  return addPeriod(expiry, term, terms);
}
