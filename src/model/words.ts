import type { Period } from './calendar';
import type { Category } from './category';
import type { NotificationLabels } from './ports/notifications';
import type { ReminderSubject } from './reminders';

/** What a notification has to say. */
export type Notice =
  | {
      kind: 'reminder';
      /** These three describe the most urgent document. `title` is absent where it is private. */
      about: ReminderSubject;
      daysLeft: number;
      title?: string;
      otherDocuments: number;
    }
  | { kind: 'more-to-come' | 'keep-awake' | 'test' };

/** The owner's language, for the little that the vault says or searches by itself. */
export interface VaultWords {
  notice(notice: Notice): { title: string; body: string };
  notificationLabels(): NotificationLabels;
  category(category: Category): string;
  period(period: Period): string;
  /** January first. */
  months(): string[];
}
