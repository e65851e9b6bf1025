import type { CalendarDate } from '@/model/calendar';
import { datesIn, expiriesIn, isNo, isYes, periodIn, saysNoDate, unitNamedIn } from './cellValues';
import type { Hint } from './columnRoles';
import type { Column } from './list';
import { FORMS_OF_ADDRESS } from './listWords';
import { isOneOf } from './phrases';

export interface Candidate extends Column {
  /** The first few that say something. */
  values: string[];
}

export const isFlag = (value: string): boolean => isYes(value) || isNo(value);
const isFormOfAddress = isOneOf(FORMS_OF_ADDRESS);
const isSmallNumber = (value: string): boolean => /^-?[12]?\d{1,4}([.,]\d{1,2})?$/.test(value);
const isDate = (value: string, today: CalendarDate): boolean => datesIn(value, today).length > 0;

export const countsRows = (values: string[]): boolean =>
  values.length > 1 && values.every((value, index) => value === String(index + 1));

/** Whether a column's values bear out what its name suggests. */
export function fits(
  { role, whole }: Hint,
  { name, values }: Candidate,
  today: CalendarDate,
): boolean {
  const said = values.filter((value) => !saysNoDate(value));
  const read = role === 'expiryDate' ? expiriesIn : datesIn;
  switch (role) {
    case 'expiryDate':
    case 'startDate':
      if (said.length === 0) return !values.some(isFlag) && !unitNamedIn(name);
      // Under "Purchase price", 39.95 shows that 42500 beside it is no date.
      return (
        said.some((value) => read(value, today).length > 0) && (whole || !said.some(isSmallNumber))
      );
    case 'term':
    case 'noticePeriod':
      return said.length === 0 || said.some((value) => periodIn(value, 'year'));
    case 'neverExpires':
    case 'renewsItself':
    case 'archived':
      return values.every(isFlag);
    case 'files':
      return values.length === 0 || values.some((value) => /\.\w{3,4}$/.test(value));
    case 'title':
      if (values.length === 0) return true;
      return !countsRows(values) && values.some((value) => canBeTitle(value, today));
    case 'number':
      return !countsRows(values);
    default:
      return true;
  }
}

const canBeTitle = (value: string, today: CalendarDate): boolean =>
  /^\d+$/.test(value) || !(isFormOfAddress(value) || isDate(value, today));

/** Whether a column could hold the titles although its name doesn't say so. */
export function holdsWording({ values }: Candidate, today: CalendarDate): boolean {
  const isWording = (value: string): boolean =>
    /\p{L}/u.test(value) && !/\w@\w/.test(value) && canBeTitle(value, today);
  return !values.every(isFlag) && values.every(isWording);
}
