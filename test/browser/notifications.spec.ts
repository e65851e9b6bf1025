import type { Page } from '@playwright/test';

import { addDocument, button } from './support/editor';
import { passFirstLaunch } from './support/firstLaunch';
import { expect, test } from './support/fixtures';
import { installed } from './support/serviceWorker';

const TITLE = 'Car insurance expires in 7 days';

/** Records each notification on its way to the browser, which still shows it. */
async function recordNotifications(page: Page): Promise<string[]> {
  const titles: string[] = [];
  await page.exposeFunction('record', (title: string) => titles.push(title));
  await page.addInitScript(`
    const show = ServiceWorkerRegistration.prototype.showNotification;
    ServiceWorkerRegistration.prototype.showNotification = function (title, options) {
      return show.call(this, title, options).then(() => record(title));
    };
    Notification = class extends Notification {
      constructor(title, options) {
        window.shownByPage = super(title, options);
        record(title);
      }
    };
  `);
  return titles;
}

async function reachTheReminder(page: Page, titles: string[]): Promise<string> {
  const id = await addDocument(page, { title: 'Car insurance', expiry: '2031-03-21' });
  await page.clock.setFixedTime('2031-03-14T08:59:00Z');
  await page.goto('/');
  await page.getByText('Soon · 7 days').first().waitFor();
  expect(titles).toEqual([]);

  await page.clock.setFixedTime('2031-03-14T09:00:00Z');
  await expect.poll(() => titles).toEqual([TITLE]);
  return id;
}

test("at 09:00 on a reminder's day its notification shows once, and a tap opens the document", async ({
  profile,
}) => {
  const page = await profile.launch({ serviceWorkers: 'allow' });
  const titles = await recordNotifications(page);
  await page.clock.setFixedTime('2031-03-01T12:00:00Z');
  await passFirstLaunch(page);
  await installed(page);
  const id = await reachTheReminder(page, titles);

  await page.context().serviceWorkers()[0]!.evaluate(`
    registration.getNotifications().then(([notification]) => {
      dispatchEvent(new NotificationEvent('notificationclick', { notification }));
    })
  `);
  await expect(page).toHaveURL(`/document/${id}`);

  // A new start must not repeat it. The next reminder shows that the app has had its chance to.
  await page.reload();
  await button(page, 'Edit').waitFor();
  await page.clock.setFixedTime('2031-03-20T09:00:00Z');
  await expect.poll(() => titles).toEqual([TITLE, 'Car insurance expires tomorrow']);
});

test('without a service worker, the page itself notifies and takes the tap', async ({ page }) => {
  const titles = await recordNotifications(page);
  await page.clock.setFixedTime('2031-03-01T12:00:00Z');
  await passFirstLaunch(page);
  const id = await reachTheReminder(page, titles);

  await page.evaluate(`shownByPage.dispatchEvent(new Event('click'))`);
  await expect(page).toHaveURL(`/document/${id}`);
});
