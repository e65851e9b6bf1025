import type { CalendarDate } from '@/model/calendar';
import type { DateOrder } from '@/model/dateSpelling';
import { dateFromParts } from '@/model/dateSpelling/dates';
import { anyOf } from '@/model/dateSpelling/patterns';
import { inEveryLanguage, LANGUAGES, listOf, onEveryCard, type Phrases } from '@/model/languages';
import {
  DAY_FIRST_SIGNS,
  MONTH_FIRST_PATTERNS,
  MONTH_FIRST_SIGNS,
  US_STATE_CODES,
  US_STATES,
} from '@/model/languages/regions';
import { type Passage, textOf } from './lines';
import { phraseFinder } from './phrases';
import type { PrintedDate } from './printedDates';

/** How strongly each sign speaks for the day first or, below zero, for the month first. */
const WEIGHTS = {
  dayFirstPattern: 8,
  monthFirstPattern: -8,
  dayFirstDate: 7,
  monthFirstDate: -7,
  dayFirstPeriod: 4,
  monthFirstPeriod: -4,
  dayFirstLanguage: 3,
  dottedDate: 3,
  dayFirstCountry: 3,
  monthFirstCountry: -3,
  usState: -2,
  dayBeforeMonthName: 1,
  dayAfterMonthName: -1,
  britishSpelling: 1,
  dollars: -1,
};

export type OrderSign = keyof typeof WEIGHTS;

const DECISIVE = 2;
const ENOUGH_TO_TELL_LANGUAGE = 1500;
const US_ADDRESS = new RegExp(`[A-Za-z][,.]? ${anyOf(listOf(US_STATE_CODES))},? \\d{5}(?!\\d)`);
const BRITISH_ADDRESS_OR_MONEY =
  /\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}\b|[£€₹] ?\d+[.,]\d\d|\d[.,]\d\d ?€/;

const findPhraseSigns = phraseFinder<OrderSign>(() => [
  ['dayFirstPattern', inEveryLanguage(({ dayFirstPatterns }) => dayFirstPatterns).join()],
  ['monthFirstPattern', MONTH_FIRST_PATTERNS],
  ['dayFirstCountry', DAY_FIRST_SIGNS],
  ['monthFirstCountry', MONTH_FIRST_SIGNS],
  ['usState', US_STATES],
  ['britishSpelling', 'licence, authorised, organisation, centre, programme'],
]);

const findLanguageWords = phraseFinder<boolean>(() => [
  [
    true,
    onEveryCard(({ dateCues, kinds }) => Object.values({ ...dateCues, ...kinds }).join()).join(),
  ],
  ...Object.values(LANGUAGES).map(
    ({ alwaysDayFirst, commonWords, dateCues, kinds }): [boolean, Phrases] => [
      alwaysDayFirst,
      [
        commonWords,
        dateCues.expiry,
        dateCues.validity,
        dateCues.issue,
        ...Object.values(kinds).map(([names]) => names),
      ].join(),
    ],
  ),
]);

function isInDayFirstLanguage(plain: string): boolean {
  const found = findLanguageWords(plain.slice(0, ENOUGH_TO_TELL_LANGUAGE));
  const letters = (alwaysDayFirst: boolean): number =>
    found.reduce(
      (sum, { tag, start, end }) =>
        sum + (tag === alwaysDayFirst && end - start > 2 ? end - start : 0),
      0,
    );
  // Many documents repeat their labels in English.
  return letters(true) >= 8 && letters(true) > letters(false) * 0.4;
}

export function readingIn(date: PrintedDate, order: DateOrder | undefined): CalendarDate[] {
  const { readings } = date;
  return readings
    .filter((reading) => readings.length === 1 || !order || reading.order === order)
    .map((reading) => reading.date);
}

/** The whole months from one date to another or to the day after it, else 0. */
export function exactMonths(from: CalendarDate, to: CalendarDate): number {
  // A sheet's every pair of dates is tried, which is too many for dayjs on a phone.
  const monthOf = (date: CalendarDate): number =>
    Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
  const [first, last] = [Number(from.slice(8)), Number(to.slice(8))];
  const months = monthOf(to) - monthOf(from);
  if (first === last || first === last + 1) return Math.max(months, 0);
  const endsMonth = to === dateFromParts(Number(to.slice(0, 4)), Number(to.slice(5, 7)));
  return first === 1 && endsMonth ? Math.max(months + 1, 0) : 0;
}

function isFullDate({ monthOnly, needsLabel, label }: PrintedDate): boolean {
  return !monthOnly && (!needsLabel || !!label);
}

/** A day over 12 leaves one order only. */
export function signOfHighDay(date: PrintedDate): OrderSign[] {
  if (!isFullDate(date) || date.readings.length > 1) return [];
  const { order } = date.readings[0]!;
  if (order === 'unambiguous') return [];
  return [order === 'day-first' ? 'dayFirstDate' : 'monthFirstDate'];
}

function signsOfDate(date: PrintedDate, previous: PrintedDate | undefined): OrderSign[] {
  if (!isFullDate(date)) return [];
  const text = date.passage.plain.slice(date.start, date.end);
  if (/[a-z]/.test(text)) return [/^\d/.test(text) ? 'dayBeforeMonthName' : 'dayAfterMonthName'];

  const signs: OrderSign[] = /^\d\d?[. ]/.test(text) ? ['dottedDate'] : [];

  const isUsualPeriod = (order: DateOrder): boolean => {
    const months = previous
      ? exactMonths(readingIn(previous, order)[0]!, readingIn(date, order)[0]!)
      : 0;
    return months > 0 && months % 6 === 0;
  };
  if (isUsualPeriod('day-first')) signs.push('dayFirstPeriod');
  if (isUsualPeriod('month-first')) signs.push('monthFirstPeriod');
  return signs;
}

export function findOrderSigns(passages: Passage[], dates: PrintedDate[]): OrderSign[] {
  const plain = passages.map((passage) => passage.plain).join('\n');
  const text = passages.map(({ tokens }) => textOf(tokens)).join(' ');
  const starts = dates.find(({ label }) => label?.cue === 'start' || label?.cue === 'issue');
  const signs = [
    ...findPhraseSigns(plain)
      // In three of the languages, "usa" is a verb.
      .filter(({ start, end }) => plain.slice(start, end) !== 'usa' || text.includes('USA'))
      .map(({ tag }) => tag),
    ...dates.flatMap((date) => signsOfDate(date, date.period?.opening ?? (date.label && starts))),
  ];
  if (isInDayFirstLanguage(plain)) signs.push('dayFirstLanguage');
  if (US_ADDRESS.test(text)) signs.push('monthFirstCountry');
  if (BRITISH_ADDRESS_OR_MONEY.test(text)) signs.push('dayFirstCountry');
  if (/\$ ?\d/.test(text)) signs.push('dollars');
  return signs;
}

/** Nothing, where the signs are few or at odds. */
export function likeliestOrder(signs: OrderSign[]): DateOrder | undefined {
  const score = [...new Set(signs)].reduce((sum, sign) => sum + WEIGHTS[sign], 0);
  if (Math.abs(score) < DECISIVE) return undefined;
  return score > 0 ? 'day-first' : 'month-first';
}
