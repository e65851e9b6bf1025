import type {
  NotificationAction,
  NotificationContentInput,
  NotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

type Trigger =
  | null
  | { type?: undefined; channelId: string }
  | { type: 'date'; date: Date; channelId?: string }
  | { type: 'calendar'; year: number; month: number; day: number; hour: number; minute: number };

interface Request {
  identifier: string;
  content: NotificationContentInput;
  trigger: Trigger;
  firesAt: Date;
}

type Response = { actionIdentifier: string; notification: { date: number; request: Request } };

export const SchedulableTriggerInputTypes = { CALENDAR: 'calendar', DATE: 'date' };
export const AndroidImportance = { NONE: 2, HIGH: 6 };

const DEFAULT_ACTION = 'expo.modules.notifications.actions.DEFAULT';
const onAndroid = Platform.OS === 'android';
const listeners = new Set<(response: Response) => void>();

function freshInstall() {
  return {
    permission: 'unasked' as 'unasked' | 'granted' | 'denied',
    /** What the owner answers to the system's prompt. */
    answer: 'granted' as 'granted' | 'denied',
    prompts: 0,
    duringPrompt: async () => {},
    pending: [] as Request[],
    onShow: [] as Request[],
    channels: new Map<string, { name: string; importance: number }>(),
    categories: new Map<string, NotificationAction[]>(),
    handler: null as NotificationHandler | null,
    lastResponse: null as Response | null,
  };
}

/** The phone's side of notifications, for tests to look at and to drive. */
export const system = {
  ...freshInstall(),
  reset() {
    Object.assign(system, freshInstall());
  },
  /** Shows every pending notification that is due by then. */
  deliverUntil(moment: Date) {
    const due = system.pending.filter(({ firesAt }) => firesAt <= moment);
    system.pending = system.pending.filter((request) => !due.includes(request));
    system.onShow.push(...due);
  },
  tap(request: Request, actionIdentifier = DEFAULT_ACTION) {
    const buttons = system.categories.get(request.content.categoryIdentifier);
    const button = buttons?.find(({ identifier }) => identifier === actionIdentifier);
    // The documented default of `true` holds on Android alone.
    if (button && !(button.options?.opensAppToForeground ?? onAndroid)) return;
    const response = { actionIdentifier, notification: { date: +request.firesAt, request } };
    system.lastResponse = response;
    if (!onAndroid || actionIdentifier === DEFAULT_ACTION) {
      system.onShow = without(system.onShow, request.identifier);
    }
    for (const listener of listeners) listener(response);
  },
};

function without(requests: Request[], id: string) {
  return requests.filter(({ identifier }) => identifier !== id);
}

function momentOf(trigger: Trigger) {
  if (trigger?.type !== 'calendar') return trigger?.type === 'date' ? trigger.date : new Date();
  if (onAndroid) throw new Error('Trigger of type: calendar is not supported on Android.');
  return new Date(trigger.year, trigger.month - 1, trigger.day, trigger.hour, trigger.minute);
}

export async function scheduleNotificationAsync(input: Omit<Request, 'firesAt'>) {
  const request = { ...input, firesAt: momentOf(input.trigger) };
  if (!input.trigger?.type) {
    // The app is in front, where nothing shows unless a handler says so.
    const shows = system.permission === 'granted' && system.handler !== null;
    if (shows) system.onShow = [...without(system.onShow, input.identifier), request];
    return input.identifier;
  }
  const pending = [...without(system.pending, input.identifier), request];
  if (onAndroid && pending.length > 500) {
    throw new Error('Maximum limit of concurrent alarms 500 reached');
  }
  pending.sort((a, b) => +a.firesAt - +b.firesAt);
  system.pending = onAndroid ? pending : pending.slice(0, 64);
  return input.identifier;
}

export async function getPermissionsAsync() {
  const granted = system.permission === 'granted';
  const unasked = system.permission === 'unasked';
  // Android 13 reports `denied` before it has asked, and lets an app ask twice.
  if (onAndroid) {
    const canAskAgain = granted || unasked || system.prompts === 1;
    return { status: granted ? 'granted' : 'denied', granted, canAskAgain };
  }
  const status = unasked ? 'undetermined' : system.permission;
  return { status, granted, canAskAgain: granted || unasked };
}

export async function requestPermissionsAsync() {
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (!granted && canAskAgain && (!onAndroid || system.channels.size > 0)) {
    system.prompts += 1;
    await system.duringPrompt();
    system.permission = system.answer;
  }
  return getPermissionsAsync();
}

export function addNotificationResponseReceivedListener(listener: (response: Response) => void) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const getLastNotificationResponse = () => system.lastResponse;
export const getAllScheduledNotificationsAsync = async () => system.pending;
export const getNotificationChannelAsync = async (id: string) => system.channels.get(id) ?? null;

export function clearLastNotificationResponse() {
  system.lastResponse = null;
}

export function setNotificationHandler(handler: NotificationHandler) {
  system.handler = handler;
}

export async function setNotificationChannelAsync(id: string, channel: never) {
  // What the owner has chosen for an existing channel stands.
  if (!system.channels.has(id)) system.channels.set(id, channel);
}

export async function setNotificationCategoryAsync(id: string, buttons: never) {
  system.categories.set(id, buttons);
}

export async function cancelScheduledNotificationAsync(id: string) {
  system.pending = without(system.pending, id);
}

export async function cancelAllScheduledNotificationsAsync() {
  system.pending = [];
}

export async function dismissNotificationAsync(id: string) {
  system.onShow = without(system.onShow, id);
}

export async function dismissAllNotificationsAsync() {
  system.onShow = [];
}
