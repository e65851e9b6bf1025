import { expect, test } from 'vitest';
import { expiringSoon, snoozeEnd } from '@/model/attention';
import { reminderDays } from '@/model/reminders';

const TODAY = '2027-01-07';
const document = (fields) => ({ reminderOffsets: [30, 7, 1], ...fields });
const why = (fields, today = TODAY) =>
  expiringSoon([document(fields)], today).map(({ reason, date }) => `${reason} ${date}`);
const lease = { expiryDate: '2027-05-31', noticePeriod: { count: 3, unit: 'month' } };

test('Expiring soon holds what is past or within 30 days, by date', () => {
  const dates = ['2027-02-07', '2027-02-06', undefined, '2020-01-01', '2027-01-07'];
  const found = expiringSoon(
    dates.map((expiryDate) => document({ expiryDate })),
    TODAY,
  );
  expect(found.map(({ date }) => date)).toEqual(['2020-01-01', '2027-01-07', '2027-02-06']);
});

test('a document comes up on the day of its first reminder', () => {
  const passport = { expiryDate: '2027-08-31', reminderMonths: [6] };
  expect(why(passport, '2027-02-27')).toEqual([]);
  expect(why(passport, '2027-02-28')).toEqual(['early-reminder 2027-08-31']);
});

test('a date to act by brings a document up, until the expiry itself is near', () => {
  expect(why(lease, '2027-01-28')).toEqual([]);
  expect(why(lease, '2027-01-29')).toEqual(['act-by 2027-02-28']);
  expect(why(lease, '2027-03-15')).toEqual(['act-by 2027-02-28']);
  expect(why(lease, '2027-05-01')).toEqual(['expiry 2027-05-31']);
});

test('an archived or snoozed document stays out', () => {
  const expiryDate = '2027-01-20';
  expect(why({ expiryDate, archivedAt: '2027-01-01T00:00:00.000Z' })).toEqual([]);
  expect(why({ expiryDate, snoozedUntil: '2027-01-08' })).toEqual([]);
  expect(why({ expiryDate, snoozedUntil: TODAY })).toEqual(['expiry 2027-01-20']);
});

test('a snooze ends before the date that it would sleep through', () => {
  expect(snoozeEnd(document({ expiryDate: '2027-02-01' }), TODAY)).toBe('2027-01-14');
  expect(snoozeEnd(document({ expiryDate: '2027-01-14' }), TODAY)).toBe('2027-01-13');
  expect(snoozeEnd(document({ expiryDate: '2027-01-08' }), TODAY)).toBe('2027-01-08');
  expect(snoozeEnd(document(lease), '2027-02-24')).toBe('2027-02-27');
  expect(snoozeEnd(document({ expiryDate: '2026-01-01' }), TODAY)).toBe('2027-01-14');
});

test("a date to act by gets the document's reminders and one on the day", () => {
  const days = reminderDays(document(lease), TODAY).map(({ about, day }) => `${about} ${day}`);
  expect(days).toEqual([
    'act-by 2027-01-29',
    'act-by 2027-02-21',
    'act-by 2027-02-27',
    'act-by 2027-02-28',
    'expiry 2027-05-01',
    'expiry 2027-05-24',
    'expiry 2027-05-30',
  ]);
});

test('two lead times that fall on one morning remind once', () => {
  const both = { expiryDate: '2027-05-15', reminderOffsets: [30], reminderMonths: [1] };
  expect(reminderDays(both, TODAY)).toEqual([
    { about: 'expiry', day: '2027-04-15', offsetDays: 30 },
  ]);
});
