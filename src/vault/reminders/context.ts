import type { CalendarDate } from '@/model/calendar';
import type { NotificationContent } from '@/model/ports/notifications';
import type { ReminderSubject } from '@/model/reminders';
import type { Notice } from '@/model/words';
import type { VaultBase } from '../types';

/** Gives nothing while the vault is locked, or where notifications must name no document. */
export type TitleOf = (documentId: string) => string | undefined;

export interface ReminderContext extends Pick<
  VaultBase,
  'device' | 'words' | 'store' | 'settings'
> {
  titleOf: TitleOf;
}

/** Reminders that share one notification. The most urgent document speaks for them. */
export interface Morning {
  day: CalendarDate;
  documents: number;
  documentId: string;
  about: ReminderSubject;
  daysLeft: number;
}

/** A notification before it is worded. Wording hundreds at every reconcile would be felt. */
export type Message = Omit<NotificationContent, 'title' | 'body'> & { notice: Notice };

export function messageFor(
  { titleOf }: ReminderContext,
  { day, documents, documentId, about, daysLeft }: Morning,
): Message {
  const title = titleOf(documentId);
  return {
    id: `reminders-${day}`,
    notice: { kind: 'reminder', about, daysLeft, title, otherDocuments: documents - 1 },
    day,
    documentId: documents === 1 ? documentId : undefined,
  };
}

export function worded(
  { words }: ReminderContext,
  { notice, ...rest }: Message,
): NotificationContent {
  return { ...rest, ...words.notice(notice) };
}
