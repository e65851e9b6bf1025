import * as System from 'expo-notifications';
import { Platform } from 'react-native';

import { localMoment, type CalendarDate } from '@/model/calendar';
import type { AlarmQueue, NotificationContent, Notifications } from '@/model/ports/notifications';

import { BUTTONS, tapOf, tapTarget } from './tap';

const CHANNEL = 'reminders';
const ONE_DOCUMENT = 'document';
const onAndroid = Platform.OS === 'android';

// iOS keeps 64 and drops the rest in silence. Android throws past 500 alarms, and hibernates an
// app that has gone unused for about three months.
const LIMITS = onAndroid ? { capacity: 400, hibernatesAfterDays: 90 } : { capacity: 60 };

function schedule(
  content: NotificationContent,
  trigger: System.NotificationTriggerInput,
): Promise<string> {
  return System.scheduleNotificationAsync({
    identifier: content.id,
    content: {
      title: content.title,
      body: content.body,
      sound: true,
      data: tapTarget(content),
      ...(content.documentId && { categoryIdentifier: ONE_DOCUMENT }),
    },
    trigger,
  });
}

// iOS would turn a date into a countdown, which ignores travel. Android has no calendar trigger.
function triggerAt(day: CalendarDate, hour: number): System.NotificationTriggerInput {
  const date = localMoment(day, hour);
  if (onAndroid)
    return { type: System.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL };
  return {
    type: System.SchedulableTriggerInputTypes.CALENDAR,
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: 0,
  };
}

const queue: AlarmQueue = {
  ...LIMITS,
  arm: (content, day, hour) => schedule(content, triggerAt(day, hour)),
  disarm: (id) => System.cancelScheduledNotificationAsync(id),
  async armed() {
    const requests = await System.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },
};

async function channelEnabled(): Promise<boolean> {
  const channel = await System.getNotificationChannelAsync(CHANNEL);
  return channel !== null && channel.importance !== System.AndroidImportance.NONE;
}

export const notifications: Notifications = {
  async prepare(labels) {
    // Without a handler, nothing shows while the app is in front.
    System.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    if (onAndroid) {
      await System.setNotificationChannelAsync(CHANNEL, {
        name: labels.channel,
        importance: System.AndroidImportance.HIGH,
      });
    }
    await System.setNotificationCategoryAsync(
      ONE_DOCUMENT,
      BUTTONS.map((button) => ({
        identifier: button,
        buttonTitle: labels[button],
        // Documented as the default, but on iOS the library leaves the app shut unless told.
        options: { opensAppToForeground: true },
      })),
    );
  },
  async permission() {
    const { status, granted, canAskAgain } = await System.getPermissionsAsync();
    if (status === 'granted') return 'granted';
    // Android says `denied` before it has ever asked, and `granted` with notifications turned off.
    return canAskAgain && !granted ? 'unasked' : 'denied';
  },
  async requestPermission() {
    const { status } = await System.requestPermissionsAsync();
    return status === 'granted' ? 'granted' : 'denied';
  },
  ...(onAndroid && { channelEnabled }),
  async show(content) {
    await schedule(content, onAndroid ? { channelId: CHANNEL } : null);
  },
  async clear() {
    await System.cancelAllScheduledNotificationsAsync();
    await System.dismissAllNotificationsAsync();
  },
  onTap(listener) {
    let reported: string | undefined;

    function report({ actionIdentifier, notification }: System.NotificationResponse): void {
      const { identifier, content } = notification.request;
      System.clearLastNotificationResponse();
      // The tap that started the app can come both stored and as an event.
      const signature = `${identifier} ${notification.date} ${actionIdentifier}`;
      if (signature === reported) return;
      reported = signature;
      // Android leaves a notification on show after one of its buttons is pressed.
      void System.dismissNotificationAsync(identifier);
      listener(tapOf(actionIdentifier, content.data));
    }

    const subscription = System.addNotificationResponseReceivedListener(report);
    const startedBy = System.getLastNotificationResponse();
    if (startedBy) report(startedBy);
    return () => subscription.remove();
  },
  queue,
};
