import type { CalendarDate } from '../calendar';

export type NotificationPermission = 'granted' | 'denied' | 'unasked';

export interface NotificationContent {
  /** A second notification with this id replaces the first. */
  id: string;
  title: string;
  body: string;
  /** The morning whose reminders it stands for. */
  day?: CalendarDate;
  /** Set where it is about one document. It then offers Snooze and Renew. */
  documentId?: string;
}

export interface NotificationTap extends Pick<NotificationContent, 'day' | 'documentId'> {
  action: 'open' | 'snooze' | 'renew';
}

/** The system's queue, which delivers while the app is closed. */
export interface AlarmQueue {
  /** How many may be armed at once. */
  capacity: number;
  /** The system drops the alarms of an app that goes unopened for this many days. */
  hibernatesAfterDays?: number;
  /** Returns the system's identifier. */
  arm(content: NotificationContent, day: CalendarDate, hour: number): Promise<string>;
  disarm(id: string): Promise<void>;
  armed(): Promise<string[]>;
}

export interface NotificationLabels {
  channel: string;
  snooze: string;
  renew: string;
}

export interface Notifications {
  /** Comes before any other call: it names Android's channel and the buttons. */
  prepare(labels: NotificationLabels): Promise<void>;
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Whether the reminders' channel is on. Only Android has channels. */
  channelEnabled?(): Promise<boolean>;
  show(content: NotificationContent): Promise<void>;
  /** Removes all that are armed or on show. */
  clear(): Promise<void>;
  /** Also reports the tap that started the app, once. Returns the function that stops listening. */
  onTap(listener: (tap: NotificationTap) => void): () => void;
  /** A browser has none: a closed page cannot notify. */
  queue?: AlarmQueue;
}

export interface NotificationPorts {
  notifications: Notifications;
}
