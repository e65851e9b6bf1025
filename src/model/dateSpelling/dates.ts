import type { CalendarDate } from '../calendar';
import { inEveryLanguage, LANGUAGES, listOf, onEveryCard, plainText } from '../languages';
import { anyOf, LETTERS, type Span, WORD_END, WORD_START } from './patterns';

export type DateOrder = 'day-first' | 'month-first';

export interface DateReading {
  date: CalendarDate;
  /** `unambiguous` where the spelling itself shows which part is the month. */
  order: DateOrder | 'unambiguous';
}

export interface SpelledDate extends Span {
  /** One, or two where day and month can change places. */
  readings: DateReading[];
  /** No day is given, so it stands for the month's last. */
  monthOnly: boolean;
  /** Other numbers look the same, so in running text it is a date only if a label says so. */
  needsLabel: boolean;
}

type Parts = [year: string, month: string, day: string | undefined, order?: DateOrder];

interface Spelling {
  pattern: RegExp;
  read(first: string, second: string, third: string): Parts[];
  needsLabel: boolean;
}

const YEARS_AHEAD_FOR_TWO_DIGITS = 50;
const LONGEST_VALUE = 80;

const MONTH_NUMBERS = new Map(
  Array.from({ length: 12 }, (_, index) =>
    [
      ...inEveryLanguage(({ months }) => months[index]),
      ...onEveryCard(({ months = '' }) => listOf(months)[index]?.replaceAll('/', ',')),
    ].map((name) => [name, index + 1] as const),
  ).flat(),
);

const DAY_NUMBERS = new Map(
  Object.values(LANGUAGES).flatMap(({ dayNames }) =>
    listOf(plainText(dayNames)).flatMap((names, index) =>
      names.split('/').map((name) => [name, String(index + 1)] as const),
    ),
  ),
);

const FILLERS = inEveryLanguage(({ dateFillers }) => dateFillers);
const NAME = `${WORD_START}${anyOf(MONTH_NUMBERS.keys())}${WORD_END}`;
const ANY_WORD = `[${LETTERS}]{1,9}`;
// Passports give the month in two languages, of which one may be unknown here: "MAA/MAR".
const NAMES = `${NAME}\\.? ?/ ?${ANY_WORD}|${ANY_WORD}\\.? ?/ ?${NAME}|${NAME}(?: ${NAME})?`;
const ORDINAL = `(?: ?-?${anyOf(inEveryLanguage(({ ordinalEndings }) => ordinalEndings))})?`;
const GAP = `[ .,/°»"')_-]{0,4}(?:${anyOf(FILLERS)} ){0,4}`;
// A date is not a part of a longer chain of numbers, such as a phone number or a clause's.
const START = '(?<!\\d|\\d[.,/:])';
const END = '(?!\\d|[.,/:]\\d)';
const YEAR = '(?:19|2[01])\\d\\d';
const ANY_YEAR = `${YEAR}|\\d\\d`;

const yearFirst: Spelling['read'] = (year, month, day) => [[year, month, day]];
const monthAndYear: Spelling['read'] = (month, year) => [[year, month, undefined]];
const eitherOrder: Spelling['read'] = (first, second, year) =>
  Number(first) === Number(second)
    ? [[year, first, second]]
    : [
        [year, second, first, 'day-first'],
        [year, first, second, 'month-first'],
      ];

function spelling(source: string, read: Spelling['read'], needsLabel = false): Spelling {
  return { pattern: new RegExp(source, 'g'), read, needsLabel };
}

/** Fuller spellings come first. Every repetition is bounded, so a search takes linear time. */
const SPELLINGS = [
  spelling(`${START}(?<!\\d-)(${YEAR}) ?[-./年] ?(\\d\\d?) ?[-./月] ?(\\d\\d?)(?!\\d)`, yearFirst),
  spelling(`${START}(\\d\\d?) ?[-./] ?(\\d\\d?) ?[-./] ?(${YEAR})(?!\\d)`, eitherOrder),
  spelling(
    `${START}(\\d\\d?)${ORDINAL}${GAP}(${NAMES})${GAP}(${YEAR})(?!\\d)`,
    (day, month, year) => [[year, month, day]],
  ),
  spelling(
    `(${NAME})${GAP}(\\d\\d?)(?!\\d)${ORDINAL}${GAP}(${YEAR})(?!\\d)`,
    (month, day, year) => [[year, month, day]],
  ),
  spelling(`${START}(${YEAR})[ ./-]{0,2}(${NAMES})[ ./-]{0,2}(\\d\\d?)${END}`, yearFirst),
  spelling(
    `${START}(\\d\\d?)${ORDINAL}[ ./-]{0,2}(${NAMES})[ ./'-]{0,2}(\\d\\d)${END}(?! ${NAME})`,
    (day, month, year) => [[year, month, day]],
  ),
  spelling(
    `(${NAME})[ ./-]{1,2}(\\d\\d?)${ORDINAL}(?:, '?| '|[/-])(\\d\\d)${END}`,
    (month, day, year) => [[year, month, day]],
    true,
  ),
  spelling(`${START}(\\d\\d?)/(\\d\\d?)/(\\d\\d)${END}`, eitherOrder),
  spelling(`${START}(\\d\\d?)\\.(\\d\\d?)\\.(\\d\\d)${END}`, eitherOrder),
  spelling(`${START}(?<!\\d-)(\\d\\d?)-(\\d\\d?)-(\\d\\d)${END}(?!-\\d)`, eitherOrder),
  spelling(`${START}(\\d\\d)[ .,/-]{1,2}(\\d\\d)[ .,/-]{1,2}(${YEAR})(?!\\d)`, eitherOrder),
  spelling(`${START}(${YEAR}) (\\d\\d) (\\d\\d)${END}`, yearFirst, true),
  spelling(`${START}(\\d\\d?)[ .]{1,2}(\\d\\d?)[ .]{1,2}(${ANY_YEAR})${END}`, eitherOrder, true),
  spelling(`${START}(${YEAR})(\\d\\d)(\\d\\d)${END}`, yearFirst, true),
  spelling(`${START}(\\d\\d)[ .]?(\\d\\d)[ .]?(${YEAR})${END}`, eitherOrder, true),
  spelling(
    `${WORD_START}(${anyOf(DAY_NUMBERS.keys())})${GAP}(${NAME})${GAP}(${YEAR})(?!\\d)`,
    (day, month, year) => [[year, month, DAY_NUMBERS.get(day.replaceAll('-', ' '))]],
  ),
  spelling(`(${NAME})${GAP}(${YEAR})(?!\\d)`, monthAndYear),
  spelling(`${START}(?<!\\d-)(\\d\\d?) ?[-./] ?(${YEAR})${END}`, monthAndYear, true),
  spelling(
    `${START}(${YEAR})[-/](\\d\\d)${END}(?!-\\d)`,
    (year, month) => [[year, month, undefined]],
    true,
  ),
  spelling(`${START}(\\d\\d) ?/ ?(\\d\\d)${END}(?!/)`, monthAndYear, true),
  spelling(`(${NAME})(?:[/-]| ?')(\\d\\d)${END}`, monthAndYear, true),
];

function monthNumber(month: string): number {
  const named = new Set(month.split(/[ ./]+/).flatMap((name) => MONTH_NUMBERS.get(name) ?? []));
  const [only] = named;
  return named.size === 1 && only ? only : Number(month);
}

/** The year that two digits stand for, given how far ahead it may lie. */
export function fullYear(twoDigits: number, today: CalendarDate, yearsAhead: number): number {
  const latest = Number(today.slice(0, 4)) + yearsAhead;
  return latest - ((latest - twoDigits) % 100);
}

/** Without a day, the month's last. Strict parsing by dayjs is too slow for a long list. */
export function dateFromParts(year: number, month: number, day?: number): CalendarDate | undefined {
  if (!(month >= 1 && month <= 12)) return undefined;
  const lastDay = new Date(Date.UTC(year, month, 0)).getUTCDate();
  if (day !== undefined && !(day >= 1 && day <= lastDay)) return undefined;
  return `${year}-${String(month).padStart(2, '0')}-${String(day ?? lastDay).padStart(2, '0')}`;
}

function readingsOf(candidates: Parts[], today: CalendarDate): DateReading[] {
  return candidates.flatMap(([year, month, day, order]) => {
    const date = dateFromParts(
      year.length === 2 ? fullYear(Number(year), today, YEARS_AHEAD_FOR_TWO_DIGITS) : Number(year),
      monthNumber(month),
      day === undefined ? undefined : Number(day),
    );
    return date ? { date, order: order ?? 'unambiguous' } : [];
  });
}

/** Every date in a text that has been through `plainText`, in order. */
export function findDates(text: string, today: CalendarDate): SpelledDate[] {
  const found: SpelledDate[] = [];
  let rest = text;
  for (const { pattern, read, needsLabel } of SPELLINGS) {
    if (!/\d\d/.test(rest)) break;
    rest = rest.replace(pattern, (match: string, ...groups: (string | number)[]) => {
      const start = Number(groups.at(-2));
      const parts = read(String(groups[0]), String(groups[1]), String(groups[2]));
      const readings = readingsOf(parts, today);
      if (readings.length > 0) {
        const monthOnly = parts[0]?.[2] === undefined;
        found.push({ start, end: start + match.length, readings, monthOnly, needsLabel });
      }
      // "30 February 2029" is struck out too, or it would next be read as "February 2029".
      return readings.length > 0 || !needsLabel ? '~'.repeat(match.length) : match;
    });
  }
  return found.sort((a, b) => a.start - b.start);
}

const TIME_OF_DAY =
  /(?:(?<=\d)t|,? (?:at )?)\d\d?:\d\d(?::\d\d(?:[.,]\d+)?)? ?(?:[ap]\.?m\.?)? ?(?:z|utc|gmt)? ?(?:[+-]\d\d(?::?\d\d)?)?(?: \(.*\)| utc)?$/;
const PADDING = new RegExp(
  `${WORD_START}${anyOf([...FILLERS, ...inEveryLanguage(({ weekdays }) => weekdays)])}${WORD_END}|[ .,«"'日]`,
  'g',
);

/**
 * The dates that one whole value, such as a cell or a typed field, can mean: none, one, or two
 * where day and month can change places. A month and year mean that month's last day. A time of
 * day is dropped, whatever its zone.
 */
export function readDateValue(value: string, today: CalendarDate): DateReading[] {
  const trimmed = value.trim();
  if (trimmed === '' || trimmed.length > LONGEST_VALUE) return [];
  const text = plainText(trimmed).replace(TIME_OF_DAY, '');
  const [date] = findDates(text, today);
  if (!date) return [];
  const around = `${text.slice(0, date.start)} ${text.slice(date.end)}`;
  return around.replace(PADDING, '') === '' ? date.readings : [];
}
