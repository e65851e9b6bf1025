// Keeps the whole app for starting offline, and answers taps on notifications.
import { matchPrecache, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

import { receiveShares } from '../capture/shareTarget';
import { tapOf } from '../notifications/tap';
import { sendTap } from '../notifications/tapChannel';

// TypeScript's types for a worker can't stand beside those for a page, so here is what is used.
interface WorkerEvent {
  waitUntil(work: Promise<unknown>): void;
  action: string;
  notification: Notification;
}
declare const self: {
  addEventListener(type: string, listener: (event: WorkerEvent) => void): void;
  skipWaiting(): Promise<void>;
  registration: ServiceWorkerRegistration;
  clients: {
    claim(): Promise<void>;
    matchAll(options: object): Promise<{ url: string; focus(): Promise<unknown> }[]>;
    openWindow(url: string): Promise<unknown>;
  };
};
/** Filled in by the build. */
declare const APP_FILES: PrecacheEntry[];

// The page would guess its base from the address, and guess wrong at an unknown one.
async function pageWithBase(): Promise<Response> {
  const page = (await matchPrecache('index.html')) ?? (await fetch('index.html'));
  const base = `<base href="${self.registration.scope}" />`;
  return new Response((await page.text()).replace('<base />', base), { headers: page.headers });
}

precacheAndRoute(APP_FILES);
registerRoute(new NavigationRoute(pageWithBase));
receiveShares(self.registration.scope);

self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('message', (event) => event.waitUntil(self.skipWaiting()));

async function bringAppForward(): Promise<unknown> {
  const { scope } = self.registration;
  const windows = await self.clients.matchAll({ includeUncontrolled: true });
  return (
    windows.find(({ url }) => url.startsWith(scope))?.focus() ?? self.clients.openWindow(scope)
  );
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  sendTap(tapOf(event.action, event.notification.data));
  event.waitUntil(bringAppForward());
});
