import type { NotificationContent, NotificationTap } from '@/model/ports/notifications';

export const BUTTONS = ['snooze', 'renew'] as const;

type TapTarget = Omit<NotificationTap, 'action'>;

/** What a notification carries, so that a tap knows where to lead. Native bridges refuse `undefined`. */
export function tapTarget({ day, documentId }: Partial<NotificationContent>): TapTarget {
  return { ...(day && { day }), ...(documentId && { documentId }) };
}

export function tapOf(button: string, carried: TapTarget | null | undefined): NotificationTap {
  return {
    ...tapTarget(carried ?? {}),
    action: BUTTONS.find((known) => known === button) ?? 'open',
  };
}
