import { isCalendarDate, type CalendarDate } from '../calendar';
import { readDateValue } from '../dateSpelling';

/** What a date field holds: the owner's own text, or a date that was picked, read or stored. */
export type TypedDate = { text: string } | { date: CalendarDate };

export const NO_DATE: TypedDate = { text: '' };

/** None for text that is no date, and two where day and month could be either way round. */
export function meaningsOf(typed: TypedDate, today: CalendarDate): CalendarDate[] {
  if ('date' in typed) return [typed.date];
  const text = typed.text.trim();
  // Reading doubts a year that is far off. Written in full like this, it is meant.
  return isCalendarDate(text) ? [text] : readDateValue(text, today).map(({ date }) => date);
}

/** Only where it can mean one date and no other. */
export function dateOf(typed: TypedDate, today: CalendarDate): CalendarDate | undefined {
  const [date, other] = meaningsOf(typed, today);
  return other ? undefined : date;
}
