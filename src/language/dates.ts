import type { CalendarDate, Instant, Period } from '@/model/calendar';
import { timeBetween } from '@/model/expiry';
import { createLocaleCache, getCachedMessage } from './localeCache';
import { currentLocale, t } from './translator';

const DATE_STYLES = {
  /** 27 January 2027 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** 27 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 27 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  monthLetter: { month: 'narrow' },
  weekday: { weekday: 'long' },
  day: { day: 'numeric' },
  year: { year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const STYLES = { ...DATE_STYLES, time: { timeStyle: 'short' } } as const;

// Making a formatter costs far more than using one.
const getCachedFormatter = createLocaleCache<Intl.DateTimeFormat>();

/** Always in UTC: a formatter keeps the zone that it was made in, and the owner travels. */
function formatter(style: keyof typeof STYLES): Intl.DateTimeFormat {
  return getCachedFormatter(
    style,
    () => new Intl.DateTimeFormat(currentLocale(), { ...STYLES[style], timeZone: 'UTC' }),
  );
}

export function formatDate(date: CalendarDate, style: keyof typeof DATE_STYLES = 'medium'): string {
  return formatter(style).format(new Date(`${date}T00:00:00Z`));
}

/** Leaves the year out where it is this one. */
export function formatNearDate(date: CalendarDate, today: CalendarDate): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'medium');
}

export function formatHour(hour: number, minute = 0): string {
  return formatter('time').format(Date.UTC(2000, 0, 1, hour, minute));
}

/** What the owner's wall clock shows at that moment. */
export function formatTime(moment: Date | Instant): string {
  const local = new Date(moment);
  return formatHour(local.getHours(), local.getMinutes());
}

function translatePeriod(form: 'period' | 'ahead' | 'ago', { count, unit }: Period): string {
  return getCachedMessage(`${form} ${count} ${unit}`, () => t(`common.${form}.${unit}`, { count }));
}

export function formatPeriod(period: Period): string {
  return translatePeriod('period', period);
}

export function formatLeadTime(leadTime: Period): string {
  return leadTime.count === 0 ? t('common.onTheDay') : formatPeriod(leadTime);
}

/** "in 6 days", "today" or "3 months ago". */
export function formatRelative(date: CalendarDate, today: CalendarDate): string {
  if (date === today) return t('common.today');
  return translatePeriod(date > today ? 'ahead' : 'ago', timeBetween(today, date));
}

/** "20 days", "today" or "3 days ago". */
export function formatTimeLeft(date: CalendarDate, today: CalendarDate): string {
  return date > today ? formatPeriod(timeBetween(today, date)) : formatRelative(date, today);
}
