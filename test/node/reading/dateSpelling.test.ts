import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readDateValue, readTermValue } from '@/model/dateSpelling';

const today = '2027-01-07';
const datesOf = (value: string) => readDateValue(value, today).map(({ date }) => date);

describe('a whole value', () => {
  test.each([
    '2029-05-14',
    '2029/5/14',
    '2029. 05. 14.',
    '20290514',
    '2029-05-14T00:00:00Z',
    '2029-05-14T23:30:00.000-08:00',
    '2029-05-14 00:00:00 +0000 UTC',
    '14.5.29',
    '14/05/2029',
    '5/14/2029 12:00 AM',
    '14 05 2029',
    '14052029',
    ' 14 May 2029 ',
    '14-May-29',
    '14MAY2029',
    'May 14th, 2029',
    'Monday, May 14, 2029',
    'the 14th day of May, 2029',
    '14 MEI/MAY 2029',
    '14 de mayo de 2029',
    '14. Mai 2029',
    '14 maggio 2029',
    '«14» мая 2029 г.',
    '2029年5月14日',
    '14\u00a0mai\u202f2029',
    '14–05–2029',
  ])('%s is 14 May 2029', (value) => {
    expect(datesOf(value)).toEqual(['2029-05-14']);
  });

  test.each(['02/2028', '2028-02', 'Feb 2028', 'février 2028', '02/28', 'Feb-28'])(
    '%s is the last day of its month',
    (value) => expect(datesOf(value)).toEqual(['2028-02-29']),
  );

  test.each([
    '',
    'soon',
    '2029',
    '30 February 2029',
    '2029-02-30',
    '31.04.2029',
    '13/13/2029',
    'May 14',
    '1.2.3.2029',
    '2029-05-1x',
    '14 May 2029 or later',
    '1.1.2029 - 1.1.2030',
  ])('"%s" is no date', (value) => expect(datesOf(value)).toEqual([]));

  test('each reading says which order it takes', () => {
    expect(readDateValue('03/04/2029', today)).toEqual([
      { date: '2029-04-03', order: 'day-first' },
      { date: '2029-03-04', order: 'month-first' },
    ]);
    expect(readDateValue('04/23/2029', today)).toEqual([
      { date: '2029-04-23', order: 'month-first' },
    ]);
    expect(readDateValue('1er août 2030', today)).toEqual([
      { date: '2030-08-01', order: 'unambiguous' },
    ]);
  });

  test('any date reads back from the way that each locale writes it', () => {
    const locales = fc.constantFrom(
      'en-GB',
      'en-US',
      'es',
      'fr',
      'de',
      'it',
      'pt-BR',
      'pt-PT',
      'ru',
    );
    const styles = fc.constantFrom('short', 'medium', 'long');
    const days = fc.date({
      min: new Date('1990-01-01'),
      max: new Date('2070-01-01'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(locales, styles, days, (locale, dateStyle, day) => {
        const written = day.toLocaleDateString(locale, { dateStyle, timeZone: 'UTC' });
        expect(datesOf(written), written).toContain(day.toISOString().slice(0, 10));
      }),
      { seed: 1, numRuns: 1500 },
    );
  });
});

describe('a term', () => {
  test.each([
    ['24 months', 24, 'month'],
    ['2-year', 2, 'year'],
    ['ten (10) years', 10, 'year'],
    ['twenty-four months', 24, 'month'],
    ['zwei Jahre', 2, 'year'],
    ['12 (doze) meses', 12, 'month'],
    ['3 года', 3, 'year'],
    ['90 days', 90, 'day'],
  ])('%s', (value, count, unit) => expect(readTermValue(value)).toEqual({ count, unit }));

  test.each(['24', 'months', '0 days', '1.5 years', '2 years ago'])('"%s" is none', (value) => {
    expect(readTermValue(value)).toBeUndefined();
  });
});
