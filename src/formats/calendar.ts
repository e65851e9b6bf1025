import ICAL from 'ical.js';
import { addDays, localDate, type CalendarDate } from '@/model/calendar';
import { isInUse, type Document } from '@/model/document';
import { reminderDays, termsAhead, type ReminderDay } from '@/model/reminders';

// The library counts a folded line without its leading space, and the standard allows 75 bytes.
ICAL.foldLength = 74;

export type CalendarSubject = 'expiry' | 'act-by';

export interface CalendarOptions {
  now: Date;
  hour: number;
  summary(about: CalendarSubject, title: string): string;
}

/** A jCal component (RFC 7265). */
type Component = [name: string, properties: [string, object, string, unknown][], Component[]];

/**
 * An all-day event for each expiry and date to act by, with an alarm for each reminder. Calendars
 * are often synced and shared, so it holds titles and nothing else.
 */
export function writeCalendar(documents: readonly Document[], options: CalendarOptions): string {
  const calendar: Component = [
    'vcalendar',
    [
      ['version', {}, 'text', '2.0'],
      ['prodid', {}, 'text', '-//Document Expiry Vault//EN'],
    ],
    documents.filter(isInUse).flatMap((document) => eventsOf(document, options)),
  ];
  return ICAL.stringify(calendar);
}

function eventsOf(document: Document, options: CalendarOptions): Component[] {
  const today = localDate(options.now);
  const reminders = reminderDays(document, today);

  function event(about: CalendarSubject, date: CalendarDate, term: number): Component {
    const summary = plainText(options.summary(about, document.title));
    return [
      'vevent',
      [
        // The id leaves the date out, so that a second import moves the event.
        ['uid', {}, 'text', `${document.id}-${about}-${term}@document-expiry-vault`],
        ['sequence', {}, 'integer', sequenceAt(options.now)],
        ['dtstamp', {}, 'date-time', options.now.toISOString().replace(/\.\d+/, '')],
        ['dtstart', {}, 'date', date],
        ['duration', {}, 'duration', 'P1D'],
        ['summary', {}, 'text', summary],
        ['transp', {}, 'text', 'TRANSPARENT'],
      ],
      reminders
        .filter((each) => each.about === about && addDays(each.day, each.offsetDays) === date)
        .map((reminder) => alarm(reminder, options.hour, summary)),
    ];
  }

  return termsAhead(document, today).flatMap(({ expiry, actBy }, term) => [
    ...(actBy ? [event('act-by', actBy, term)] : []),
    event('expiry', expiry, term),
  ]);
}

/** An all-day event starts at midnight wherever the owner is, so its alarms follow them. */
function alarm({ offsetDays }: ReminderDay, hour: number, summary: string): Component {
  const trigger = offsetDays === 0 ? `PT${hour}H` : `-P${offsetDays - 1}DT${24 - hour}H`;
  return [
    'valarm',
    [
      ['action', {}, 'text', 'DISPLAY'],
      ['description', {}, 'text', summary],
      ['trigger', {}, 'duration', trigger],
    ],
    [],
  ];
}

/** Calendars take the copy with the higher sequence, which must fit in 31 bits. */
function sequenceAt(now: Date): number {
  return Math.max(0, Math.floor((now.getTime() - Date.UTC(2025, 0)) / 1000));
}

/** iCalendar text can hold a line break but no other control character. */
function plainText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(/(?!\n)\p{Cc}/gu, ' ');
}
