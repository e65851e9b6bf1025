import type {
  NotificationLabels,
  NotificationPermission,
  Notifications,
} from '@/model/ports/notifications';

import { BUTTONS, tapOf, tapTarget } from './tap';
import { listenForTaps, sendTap } from './tapChannel';

const PERMISSIONS = { default: 'unasked', granted: 'granted', denied: 'denied' } as const;

let buttons: { action: string; title: string }[] = [];
const shownByPage = new Map<string, Notification>();

async function permission(): Promise<NotificationPermission> {
  // Safari on an iPhone has no notifications until the app is installed.
  return 'Notification' in window ? PERMISSIONS[Notification.permission] : 'denied';
}

async function activeWorker(): Promise<ServiceWorkerRegistration | undefined> {
  const registration = await navigator.serviceWorker?.getRegistration();
  return registration?.active ? registration : undefined;
}

export const notifications: Notifications = {
  async prepare(labels: NotificationLabels) {
    buttons = BUTTONS.map((action) => ({ action, title: labels[action] }));
  },
  permission,
  async requestPermission() {
    const current = await permission();
    return current === 'unasked' ? PERMISSIONS[await Notification.requestPermission()] : current;
  },
  async show(content) {
    const options = { body: content.body, tag: content.id, data: tapTarget(content) };
    const worker = await activeWorker();
    if (worker) {
      // Mobile Chrome notifies only through a service worker, and only those have buttons.
      const withButtons = { ...options, actions: content.documentId ? buttons : [] };
      return worker.showNotification(content.title, withButtons);
    }
    // On a first visit the worker is still installing.
    const notification = new Notification(content.title, options);
    shownByPage.set(content.id, notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      sendTap(tapOf('', options.data));
    };
  },
  async clear() {
    if ((await permission()) !== 'granted') return;
    const shownByWorker = (await (await activeWorker())?.getNotifications()) ?? [];
    for (const notification of [...shownByWorker, ...shownByPage.values()]) notification.close();
    shownByPage.clear();
  },
  onTap: listenForTaps,
};
