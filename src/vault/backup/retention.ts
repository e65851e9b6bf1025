import { daysBetween, type CalendarDate } from '@/model/calendar';

const DAILY_COPIES = 7;
const WEEKLY_COPIES = 4;
const MONTHLY_COPIES = 12;
const A_MONDAY = '2001-01-01';

/**
 * Takes copies in the order of their making. Only days, weeks and months that have a copy count,
 * so a long pause removes nothing. A week or month keeps its *first* copy: its last would be
 * replaced, day after day, by copies that already hold the owner's mistake.
 */
export function copiesToKeep<Copy extends { day: CalendarDate }>(copies: readonly Copy[]): Copy[] {
  function firstOfEach(periodOf: (day: CalendarDate) => string | number): Copy[] {
    const periods = copies.map(({ day }) => periodOf(day));
    return copies.filter((_, index) => periods[index] !== periods[index - 1]);
  }
  const kept = new Set([
    ...copies.slice(-DAILY_COPIES),
    ...firstOfEach((day) => Math.floor(daysBetween(A_MONDAY, day) / 7)).slice(-WEEKLY_COPIES),
    ...firstOfEach((day) => day.slice(0, 'YYYY-MM'.length)).slice(-MONTHLY_COPIES),
  ]);
  return copies.filter((copy) => kept.has(copy));
}
