import { longestDays, type Period } from './calendar';
import type { LeadTimes } from './document';

export const STANDARD_LEAD_TIMES: LeadTimes = { reminderOffsets: [30, 7, 1] };

/** Longest first. Whole weeks read as weeks, except the standard 7 days. */
export function leadPeriods({ reminderOffsets, reminderMonths = [] }: LeadTimes): Period[] {
  return [
    ...reminderMonths.map((count): Period => ({ count, unit: 'month' })),
    ...reminderOffsets.map((days): Period =>
      days > 7 && days % 7 === 0 ? { count: days / 7, unit: 'week' } : { count: days, unit: 'day' },
    ),
  ].sort((one, other) => longestDays(other) - longestDays(one));
}

/** The reverse of `leadPeriods`. Equal periods count once. */
export function leadTimesOf(periods: Period[]): LeadTimes {
  const days = new Set<number>();
  const months = new Set<number>();
  for (const period of periods) {
    if (period.unit === 'month') months.add(period.count);
    else if (period.unit === 'year') months.add(period.count * 12);
    else days.add(longestDays(period));
  }
  const longestFirst = (counts: Set<number>): number[] => [...counts].sort((a, b) => b - a);
  return {
    reminderOffsets: longestFirst(days),
    ...(months.size > 0 && { reminderMonths: longestFirst(months) }),
  };
}
