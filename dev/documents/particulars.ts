import { addDays, addPeriod, type CalendarDate } from '@/model/calendar';
import type { DefaultCategory } from '@/model/category';
import type { Random } from '../random';
import type { Pen } from './pen';
import { type Locale, LOCALES, type Translations } from './phrasebook';

/** The facts of one made-up document, and the way that it words and spells them. */
export interface Particulars {
  random: Random;
  locale: Locale;
  surname: string;
  givenName: string;
  company: string;
  number: string;
  born: CalendarDate;
  start: CalendarDate;
  /** The last day of a term of that many months. */
  endAfter(months: number): CalendarDate;
  say(phrase: Translations, ...values: (string | number)[]): string;
  spell(date: CalendarDate): string;
}

export interface Layout {
  name: string;
  category: DefaultCategory;
  /** In points. */
  size: [width: number, height: number];
  /** A card is always photographed. */
  isCard?: boolean;
  locales?: readonly Locale[];
  draw(pen: Pen, particulars: Particulars): { expiry: CalendarDate | null; number: string | null };
}

export const A4: Layout['size'] = [595, 842];
export const CARD: Layout['size'] = [243, 153];

const DATE_STYLES: Intl.DateTimeFormatOptions[] = [
  { day: '2-digit', month: '2-digit', year: 'numeric' },
  { day: '2-digit', month: '2-digit', year: 'numeric' },
  { day: '2-digit', month: '2-digit', year: '2-digit' },
  { day: 'numeric', month: 'short', year: 'numeric' },
  { day: 'numeric', month: 'long', year: 'numeric' },
];

const COMPANY_FORMS = ['Ltd', 'Inc.', 'S.A.', 'SARL', 'GmbH', 'S.p.A.', 'Ltda', 'ООО'];

export function particularsFor(random: Random, locale: Locale, isCard: boolean): Particulars {
  const column = Math.max(0, LOCALES.indexOf(locale) - 1);
  const style = random.chance(0.1)
    ? undefined
    : random.pick(isCard ? DATE_STYLES.slice(0, -1) : DATE_STYLES);
  const start = addDays('2023-01-01', random.between(0, 1450));
  return {
    random,
    locale,
    surname: random.pick(['Specimen', 'Sample', 'Muster', 'Exemple', 'Modelo']),
    givenName: random.pick(['Alex', 'Maria', 'Kim', 'Andrea', 'Robin']),
    company: `${random.pick(['Example', 'Placeholder', 'Demo'])} ${COMPANY_FORMS[LOCALES.indexOf(locale)]}`,
    number: `${random.pick([...'ACEHKMNPRX'])}${random.between(10_000_000, 99_999_999)}`,
    born: addDays('1955-01-01', random.between(0, 17_000)),
    start,
    endAfter: (count) => addDays(addPeriod(start, { count, unit: 'month' }), -1),
    say: (phrase, ...values) =>
      random
        .pick(phrase[column]!.split('|'))
        .replace(/\{(\d)\}/g, (_, index) => String(values[Number(index)])),
    spell: (date) =>
      style ? new Date(date).toLocaleDateString(locale, { ...style, timeZone: 'UTC' }) : date,
  };
}
