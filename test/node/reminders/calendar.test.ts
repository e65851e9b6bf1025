import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { writeCalendar } from '@/formats/calendar';

const lease = {
  id: 'lease',
  title: 'Lease',
  number: 'SECRET-1',
  notes: 'SECRET-2',
  expiryDate: '2027-08-31',
  reminderOffsets: [1],
  reminderMonths: [6],
};

const calendarOf = (documents, now = '2027-01-07T10:00') =>
  writeCalendar(documents, { now: new Date(now), hour: 9, summary: (_, title) => title });

const eventsIn = (text) =>
  new ICAL.Component(ICAL.parse(text))
    .getAllSubcomponents('vevent')
    .map((each) => new ICAL.Event(each));

function alarmTimes(event) {
  return event.component.getAllSubcomponents('valarm').map((alarm) => {
    const time = ICAL.Time.fromDateTimeString(`${event.startDate}T00:00:00`);
    time.addDuration(alarm.getFirstPropertyValue('trigger'));
    return time.toString();
  });
}

test('each expiry and date to act by is an all-day event, with alarms at 09:00', () => {
  const text = calendarOf([{ ...lease, noticePeriod: { count: 1, unit: 'month' } }]);
  const [actBy, expiry] = eventsIn(text);
  expect([expiry.startDate, expiry.endDate].map(String)).toEqual(['2027-08-31', '2027-09-01']);
  expect(alarmTimes(expiry)).toEqual(['2027-02-28T09:00:00', '2027-08-30T09:00:00']);
  expect(String(actBy.startDate)).toBe('2027-07-31');
  expect(alarmTimes(actBy)).toEqual([
    '2027-01-31T09:00:00',
    '2027-07-30T09:00:00',
    '2027-07-31T09:00:00',
  ]);
  expect(text).toContain('\r\nDTSTART;VALUE=DATE:20270831\r\n');
  expect(text).not.toContain('SECRET');
});

test('a title stays text, in lines of at most 75 bytes', () => {
  const title = `Договор, аренда; C:\\new 🏠\nEND:VEVENT ${'квартира '.repeat(8)}${'x'.repeat(160)}`;
  const text = calendarOf([{ ...lease, title: title.replace('\n', '\r\n') }]);
  expect(eventsIn(text).map((event) => event.summary)).toEqual([title]);
  expect(text).toContain('SUMMARY:Договор\\, аренда\\; C:\\\\new 🏠\\nEND');
  expect(text.split('\r\n').filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
});

test('a second export updates the events of the first', () => {
  const [first] = eventsIn(calendarOf([lease]));
  const [second] = eventsIn(
    calendarOf([{ ...lease, expiryDate: '2028-08-31' }], '2027-08-01T10:00'),
  );
  expect(second.uid).toBe(first.uid);
  expect(second.sequence).toBeGreaterThan(first.sequence);
});

test('archived documents and those without an expiry are left out', () => {
  const archived = { ...lease, archivedAt: '2027-01-01T00:00:00.000Z' };
  expect(eventsIn(calendarOf([archived, { ...lease, expiryDate: undefined }]))).toEqual([]);
});
