import { describe, expect, test } from 'vitest';
import { readTrip } from '@/model/form/typedTrip';
import { checkTrip, offsetFor, renewalDay } from '@/model/trip';
import { yearAhead } from '@/model/yearAhead';

const TODAY = '2027-01-07';
const TRIP = { leave: '2027-07-10', back: '2027-07-24', months: 6, categoryIds: ['identity'] };

const passport = (id, expiryDate, more) => ({
  id,
  expiryDate,
  categoryId: 'identity',
  reminderOffsets: [30, 7, 1],
  ...more,
});
const policy = (id, expiryDate, more) =>
  passport(id, expiryDate, { categoryId: 'insurance', ...more });
const ids = (expiring) => expiring.map(({ id }) => id);
const MONTHLY = { renewsItself: true, term: { count: 1, unit: 'month' } };

describe('the trip check', () => {
  test('a passport that is one day short fails, and one that lasts to the day passes', () => {
    const check = checkTrip(
      TRIP,
      [
        passport('just', '2028-01-24'),
        passport('short', '2028-01-23'),
        passport('expired', '2020-05-01'),
        passport('undated'),
      ],
      TODAY,
    );
    expect(ids(check.short)).toEqual(['expired', 'short']);
    expect(check).toMatchObject({ validUntil: '2028-01-24', fine: 1, undated: 1 });
  });

  test('six months after 31 August is the last day of February', () => {
    expect(checkTrip({ ...TRIP, back: '2027-08-31' }, [], TODAY).validUntil).toBe('2028-02-29');
  });

  test('an archived passport neither fails nor passes', () => {
    const archivedAt = '2026-01-01T00:00:00.000Z';
    const documents = [
      passport('old', '2020-05-01', { archivedAt }),
      passport('lost', '2035-05-01', { archivedAt }),
    ];
    expect(checkTrip(TRIP, documents, TODAY)).toMatchObject({ short: [], fine: 0 });
  });

  test('other documents need only last until the return', () => {
    const documents = [
      policy('during', '2027-07-23'),
      policy('before', '2027-07-09'),
      policy('last day', '2027-07-24'),
      policy('long gone', '2025-01-01'),
      policy('renews', '2027-02-01', MONTHLY),
    ];
    const check = checkTrip(TRIP, documents, TODAY);
    expect(ids(check.lapsing)).toEqual(['before', 'during']);
    expect(check.short).toEqual([]);
  });

  test('the reminder to renew comes three months before leaving, and never after the expiry', () => {
    expect(renewalDay(TRIP)).toBe('2027-04-10');
    expect(offsetFor(passport('a', '2027-10-18'), '2027-04-10')).toBe(191);
    expect(offsetFor(passport('a', '2027-04-09'), '2027-04-10')).toBeUndefined();
  });

  test.each([
    [{ leave: { text: ' ' } }, { leave: 'missing' }],
    [{ leave: { text: '2027-02-30' } }, { leave: 'notADate' }],
    [{ back: { text: '2027-07-09' } }, { back: 'beforeLeaving' }],
    [{ leave: { date: '2026-07-10' }, back: { date: '2026-07-24' } }, { back: 'past' }],
    [{ months: '' }, { months: 'notMonths' }],
    [{ months: '37' }, { months: 'notMonths' }],
    [{ categoryIds: [] }, { categoryIds: 'noCategory' }],
  ])('%j gives no verdict, and says why', (change, problems) => {
    const typed = {
      ...TRIP,
      leave: { text: '10 July 2027' },
      back: { date: TRIP.back },
      months: ' 6',
    };
    expect(readTrip(typed, TODAY).trip).toEqual(TRIP);
    expect(readTrip({ ...typed, ...change }, TODAY)).toEqual({ problems });
  });
});

describe('the year ahead', () => {
  const filled = (documents) =>
    yearAhead(documents, TODAY)
      .filter(({ expiring }) => expiring.length > 0)
      .map(({ first, expiring }) => [first, ...ids(expiring)]);

  test('it runs from today to the same day next year', () => {
    const dates = [
      '2028-01-08',
      '2028-01-07',
      '2027-12-31',
      '2027-01-31',
      '2027-01-07',
      '2027-01-06',
    ];
    expect(filled(dates.map((date) => policy(date, date)))).toEqual([
      ['2027-01-01', '2027-01-07', '2027-01-31'],
      ['2027-12-01', '2027-12-31'],
      ['2028-01-01', '2028-01-07'],
    ]);
    expect(yearAhead([], TODAY)).toHaveLength(12);
  });

  test('a contract that renews by itself stands at the end of its present term', () => {
    expect(filled([policy('gym', '2025-03-02', MONTHLY)])).toEqual([['2027-02-01', 'gym']]);
  });
});
