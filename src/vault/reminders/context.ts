import type { CalendarDate } from '@/model/calendar';
import type { NotificationContent } from '@/model/ports/notifications';
import type { ReminderSubject } from '@/model/reminders';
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

export function notificationFor(
  { words, titleOf }: ReminderContext,
  { day, documents, documentId, about, daysLeft }: Morning,
): NotificationContent {
  const title = titleOf(documentId);
  return {
    id: `reminders-${day}`,
    ...words.notice({ kind: 'reminder', about, daysLeft, title, otherDocuments: documents - 1 }),
    day,
    documentId: documents === 1 ? documentId : undefined,
  };
}
