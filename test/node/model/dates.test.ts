import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addPeriod, isCalendarDate, localDate, subtractPeriod } from '@/model/calendar';
import { currentTerm, expiryStatus, timeBetween } from '@/model/expiry';
import { planReminders } from '@/model/reminders';
import { traveller, ZONES } from '../../support/zones';

dayjs.extend(timezone);

const DAY = 86_400_000;
const RUNS = { seed: 2027, numRuns: 400 };
const zones = fc.constantFrom(...ZONES);
const shift = (date, days) => new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);
const wallClock = (moment, timeZone) => moment.toLocaleString('sv-SE', { timeZone });

const AWKWARD_DAYS = ['2027-03-14', '2027-03-28', '2027-04-04', '2027-04-30', '2027-09-05'].concat([
  '2027-10-03',
  '2027-10-31',
  '2027-11-07',
  '2027-12-31',
  '2028-02-29',
  '2032-02-29',
]);
const expiries = fc.oneof(
  fc.nat(4000).map((days) => shift('2027-03-01', days)),
  fc
    .tuple(fc.constantFrom(...AWKWARD_DAYS), fc.constantFrom(0, 1, 7, 30))
    .map(([day, days]) => shift(day, days)),
);
const expiring = (expiryDate) => ({ expiryDate, reminderOffsets: [30, 7, 1] });

describe('in every zone', () => {
  test('reminders come at 09:00, 30, 7 and 1 days before, and again so after a flight', () => {
    const flyTo = traveller();
    const property = fc.property(zones, zones, expiries, (home, away, expiry) => {
      for (const zone of [home, away]) {
        flyTo(zone);
        const planned = planReminders(expiring(expiry), new Date('2027-01-01T00:00Z'));
        const mornings = [30, 7, 1].map((days) => `${shift(expiry, -days)} 09:00:00`);
        expect(planned.map(({ fireAt }) => wallClock(fireAt, zone))).toEqual(mornings);
        expect(planned[0].fireAt.getTime()).toBe(dayjs.tz(mornings[0], zone).valueOf());
      }
    });
    fc.assert(property, RUNS);
  });

  test('the status follows the date on the wall, at any hour', () => {
    const flyTo = traveller();
    const minutes = fc.nat(24 * 60);
    const daysAway = fc.constantFrom([-1, 'expired'], [0, 'soon'], [30, 'soon'], [31, 'valid']);
    const property = fc.property(zones, expiries, minutes, daysAway, (zone, day, minute, away) => {
      flyTo(zone);
      const now = new Date(Date.parse(day) + minute * 60_000);
      const onTheWall = wallClock(now, zone).slice(0, 10);
      expect(localDate(now)).toBe(onTheWall);
      expect(expiryStatus(shift(onTheWall, away[0]), localDate(now))).toBe(away[1]);
    });
    fc.assert(property, RUNS);
  });

  test('a reminder is planned up to 09:00 on its day, and not after', () => {
    const flyTo = traveller();
    const property = fc.property(zones, expiries, (zone, expiry) => {
      flyTo(zone);
      const nine = new Date(`${shift(expiry, -7)}T09:00`);
      const offsetsAt = (now) => planReminders(expiring(expiry), now).map((r) => r.offsetDays);
      expect(offsetsAt(new Date(nine - 1))).toEqual([7, 1]);
      expect(offsetsAt(nine)).toEqual([1]);
    });
    fc.assert(property, RUNS);
  });
});

test.each(['2031-02-30', '2027-02-29', '2027-13-01', '2027-1-7', '2027-01-07T00:00', ''])(
  '"%s" is no date',
  (text) => expect(isCalendarDate(text)).toBe(false),
);

test('month ends are right', () => {
  expect(subtractPeriod('2027-08-31', { count: 6, unit: 'month' })).toBe('2027-02-28');
  expect(subtractPeriod('2028-08-31', { count: 6, unit: 'month' })).toBe('2028-02-29');
  expect(addPeriod('2028-02-29', { count: 1, unit: 'year' })).toBe('2029-02-28');
});

test('a monthly contract from 31 January does not drift to the 28th', () => {
  const contract = {
    expiryDate: '2027-01-31',
    renewsItself: true,
    term: { count: 1, unit: 'month' },
  };
  expect(currentTerm(contract, '2027-01-31')).toEqual({ expiry: '2027-01-31', expected: false });
  expect(currentTerm(contract, '2027-02-01')).toEqual({ expiry: '2027-02-28', expected: true });
  expect(currentTerm(contract, '2036-03-01')).toEqual({ expiry: '2036-03-31', expected: true });
});

test.each([
  ['2027-01-04', 3, 'day'],
  ['2027-04-07', 90, 'day'],
  ['2027-04-08', 3, 'month'],
  ['2029-01-06', 23, 'month'],
  ['2029-01-07', 2, 'year'],
])('from 7 January 2027, %s is %i %ss away', (date, count, unit) => {
  expect(timeBetween('2027-01-07', date)).toEqual({ count, unit });
});
