import type { Page } from '@playwright/test';

/** Opens a new vault, accepts Consent, skips the lock, and waits for Home. */
export async function passFirstLaunch(page: Page, address = '/'): Promise<void> {
  await page.goto(address);
  await page.getByRole('button', { name: 'Accept' }).click();
  await page.getByRole('button', { name: 'Skip' }).click();
  await page.getByRole('button', { name: 'Add document' }).waitFor();
}
