import { PERIOD_UNITS, type CalendarDate, type Period } from '@/model/calendar';
import { DEFAULT_CATEGORIES, type DefaultCategory } from '@/model/category';
import { readDateValue, readTermValue, type DateReading } from '@/model/dateSpelling';
import { inEveryLanguage, listOf } from '@/model/languages';
import { unguardFormula } from '../clearExport/cells';
import { CATEGORY_NAMES, NO, NO_DATE, YES } from './listWords';
import { isOneOf, LONGEST_PHRASE, wordsOf } from './phrases';
import { dateOfSerial } from './xlsx/numberFormats';

const TERMINAL_COLOURS = /\p{Cc}\[[\d;]*m/gu;
const INVISIBLE = /(?![\n\t])\p{Cc}|[\u200b\ufeff]/gu;
/** How programs keep Excel from dropping the zeros of "007". */
const TEXT_AS_FORMULA = /^="([^"]*)"$/;

/** The text as its owner saw it, without what saving and pasting have added. */
export function cleanCell(cell: string): string {
  return unguardFormula(cell.trim())
    .replace(TEXT_AS_FORMULA, '$1')
    .replace(/\r\n?/g, '\n')
    .replace(TERMINAL_COLOURS, '')
    .replace(INVISIBLE, '')
    .replace(/(?<!\d)[\u00a0\u202f]|[\u00a0\u202f](?!\d)/g, ' ')
    .normalize('NFC')
    .trim();
}

export const isYes = isOneOf(YES);
export const isNo = isOneOf(NO);

/** A dash or a zero, or the empty date of a database, of Excel, of Go or of JavaScript. */
export const isBlank = (cell: string): boolean =>
  /^([-–—?./ 0]*|0001-01-01.*|(00.01|1\/0).1900|NaN-NaN-NaN)$/.test(cell);

export const saysNoDate = isOneOf([
  ...listOf(NO_DATE),
  ...inEveryLanguage(({ neverExpires }) => neverExpires),
]);

/** From 1954 to 2119. Any other number is a year, a count or a date without its dots. */
const SERIAL_DATE = /^[2-7]\d{4}(?=([.,]\d+)?$)/;
const RANGE_SIGN = / - |[–—→]/;
const saysUntil = isOneOf(
  inEveryLanguage(({ dateCues }) => `${dateCues.expiry}, ${dateCues.until}`),
);

/** None, one, or two where day and month can change places. */
export function datesIn(cell: string, today: CalendarDate): DateReading[] {
  const [serial] = SERIAL_DATE.exec(cell) ?? [];
  return readDateValue(serial ? dateOfSerial(Number(serial)) : cell, today);
}

/** As `datesIn`, but also from "until 14.03.2027" and from the end of a range. */
export function expiriesIn(cell: string, today: CalendarDate): DateReading[] {
  const plain = datesIn(cell, today);
  if (plain.length > 0 || cell.length > LONGEST_PHRASE) return plain;
  const [from = '', to, more] = cell.split(RANGE_SIGN);
  if (to && !more && readDateValue(from, today).length > 0) return readDateValue(to, today);
  const words = cell.split(' ');
  const cueLength = [3, 2, 1].find((count) => saysUntil(words.slice(0, count).join(' ')));
  return cueLength ? readDateValue(words.slice(cueLength).join(' '), today) : [];
}

/** Spreadsheets write a number from this many digits on with an exponent, and round it. */
const DIGITS_THAT_GET_ROUNDED = 12;

/** A document's number, where a program took it for an amount. Nothing if digits are lost. */
export function numberIn(cell: string): string | undefined {
  const [, fraction = '', exponent] = /^\d(?:[.,](\d+))?e\+(\d\d)$/i.exec(cell) ?? [];
  if (!exponent) return cell.replace(/^(\d+)\.0$/, '$1');
  const digits = Number(cell.replace(',', '.')).toFixed();
  const isWhole = digits.length < DIGITS_THAT_GET_ROUNDED || fraction.length >= Number(exponent);
  return isWhole ? digits : undefined;
}

const UNIT_TESTS = PERIOD_UNITS.map(
  (unit) => [unit, isOneOf(inEveryLanguage(({ units }) => units[unit]))] as const,
);

/** As in "Warranty (months)". */
export function unitNamedIn(columnName: string): Period['unit'] | undefined {
  const words = wordsOf(columnName).split(' ');
  return UNIT_TESTS.find(([, isUnit]) => words.some(isUnit))?.[0];
}

/** "24 months", or a bare number in a column that names its unit. */
export function periodIn(cell: string, unit: Period['unit'] | undefined): Period | undefined {
  if (cell.length > LONGEST_PHRASE) return undefined;
  if (!/^\d+([.,]\d+)?$/.test(cell)) return readTermValue(cell);
  const count = Number(cell.replace(',', '.'));
  if (unit && Number.isInteger(count)) return { count, unit };
  return unit === 'year' ? { count: Math.round(count * 12), unit: 'month' } : undefined;
}

const CATEGORY_TESTS = DEFAULT_CATEGORIES.map(
  (name) => [name, isOneOf(CATEGORY_NAMES[name])] as const,
);

/** "Versicherungen" is the vault's own Insurance. */
export function defaultCategoryCalled(name: string): DefaultCategory | undefined {
  return CATEGORY_TESTS.find(([, isCalled]) => isCalled(name))?.[0];
}
