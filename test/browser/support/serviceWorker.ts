import { expect, type Page } from '@playwright/test';

/** Waits until the whole app is cached, and its worker answers for the page. */
export async function installed(page: Page): Promise<void> {
  const state = () => page.evaluate(() => navigator.serviceWorker.controller?.state);
  await expect.poll(state, { timeout: 90_000 }).toBe('activated');
}
