import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);
dayjs.extend(customParseFormat);

/** `YYYY-MM-DD`. Never an instant, so it reads the same in every zone and sorts as text. */
export type CalendarDate = string;

/** ISO 8601 in UTC, as `Date.toISOString` writes it. */
export type Instant = string;

export const PERIOD_UNITS = ['day', 'week', 'month', 'year'] as const;

export interface Period {
  count: number;
  unit: (typeof PERIOD_UNITS)[number];
}

const DATE_FORMAT = 'YYYY-MM-DD';

export function isCalendarDate(text: string): boolean {
  // Parsing is slow, and a form checks its empty date fields at each keystroke.
  if (text.length !== DATE_FORMAT.length) return false;
  // Without strict parsing, 30 February would become 2 March.
  return dayjs.utc(text, DATE_FORMAT, true).isValid();
}

/** The date on the owner's wall calendar at that moment. */
export function localDate(moment: Date): CalendarDate {
  return dayjs(moment).format(DATE_FORMAT);
}

/** The moment at which the owner's wall clock shows that hour on that date. */
export function localMoment(date: CalendarDate, hour: number): Date {
  // Plain local time: dayjs's timezone plugin is reported wrong on Hermes.
  return dayjs(`${date}T${String(hour).padStart(2, '0')}:00`).toDate();
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return dayjs.utc(to).diff(dayjs.utc(from), 'day');
}

export function wholeMonthsBetween(from: CalendarDate, to: CalendarDate): number {
  return dayjs.utc(to).diff(dayjs.utc(from), 'month');
}

/** A day that the target month lacks becomes that month's last day. */
export function addPeriod(date: CalendarDate, period: Period, times = 1): CalendarDate {
  return dayjs
    .utc(date)
    .add(period.count * times, period.unit)
    .format(DATE_FORMAT);
}

export function subtractPeriod(date: CalendarDate, period: Period): CalendarDate {
  return addPeriod(date, period, -1);
}

export function addDays(date: CalendarDate, count: number): CalendarDate {
  return addPeriod(date, { count, unit: 'day' });
}

const LONGEST_DAYS = { day: 1, week: 7, month: 31, year: 366 };

/** No period of this length has more days, wherever it starts. */
export function longestDays(period: Period): number {
  return period.count * LONGEST_DAYS[period.unit];
}
