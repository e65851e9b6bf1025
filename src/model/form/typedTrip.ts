import type { CalendarDate } from '../calendar';
import type { Trip } from '../trip';
import { dateOf, type TypedDate } from './typedDate';

export const MOST_MONTHS_NEEDED = 36;

export interface TypedTrip {
  leave: TypedDate;
  back: TypedDate;
  months: string;
  categoryIds: string[];
}

type Problem = 'missing' | 'notADate' | 'beforeLeaving' | 'past' | 'notMonths' | 'noCategory';
type Problems = Partial<Record<keyof TypedTrip, Problem>>;

export function readTrip(
  typed: TypedTrip,
  today: CalendarDate,
): { trip?: Trip; problems: Problems } {
  const leave = dateOf(typed.leave, today);
  const back = dateOf(typed.back, today);
  const months = Number(typed.months);
  const unread = (date: TypedDate): Problem =>
    'text' in date && date.text.trim() ? 'notADate' : 'missing';

  const problems: Problems = {};
  if (!leave) problems.leave = unread(typed.leave);
  if (!back) problems.back = unread(typed.back);
  else if (leave && back < leave) problems.back = 'beforeLeaving';
  else if (back < today) problems.back = 'past';
  if (!/^\d+$/.test(typed.months.trim()) || months > MOST_MONTHS_NEEDED)
    problems.months = 'notMonths';
  if (typed.categoryIds.length === 0) problems.categoryIds = 'noCategory';

  if (!leave || !back || Object.keys(problems).length > 0) return { problems };
  return { trip: { leave, back, months, categoryIds: typed.categoryIds }, problems };
}
