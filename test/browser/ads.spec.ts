import { button } from './support/editor';
import { expect, test } from './support/fixtures';
import { enterPin, launchWithPin, unlockHeading } from './support/lock';

test.use({ build: '.cache/web-ad-stand-in' });

test.beforeEach(({ page }) => page.addInitScript(() => (globalThis.adStandIn = { log: [] })));

/** What the provider was asked since the page was loaded. */
const calls = (page) => page.evaluate(() => globalThis.adStandIn.log);

test('check 11: Ads around locking', async ({ page }) => {
  await launchWithPin(page);
  expect(await calls(page)).toEqual([]);

  await page.reload();
  await enterPin(page, '0000');
  await expect(page.getByRole('alert')).toHaveText(/Wrong PIN/);
  expect(await calls(page)).toEqual(['load granted']);
  await enterPin(page);
  await expect(page.getByRole('dialog', { name: 'Stand-in ad' })).toBeVisible();
  await expect(unlockHeading(page)).toBeHidden();
  await button(page, 'Close ad').click();

  await button(page, 'Lock now').click();
  await enterPin(page);
  await button(page, 'Lock now').waitFor();
  expect(await calls(page)).toEqual(['load granted', 'show']);

  await page.reload();
  await enterPin(page);
  await button(page, 'Lock now').waitFor();
  expect(await calls(page)).toEqual([]);
});

test('a launch into a task has no ad, and a changed answer reaches the provider', async ({
  app,
}) => {
  await app.goto('/settings');
  const personalized = app.getByRole('switch', { name: 'Personalized ads' });
  await personalized.click();
  await expect(personalized).not.toBeChecked();
  await app.getByRole('tab', { name: 'Home' }).click();
  await button(app, 'Add document').waitFor();
  expect(await calls(app)).toEqual(['load granted']);

  await app.goto('/');
  await button(app, 'Close ad').click();
  expect(await calls(app)).toEqual(['load denied', 'show']);
});
