import { expect, type Page } from '@playwright/test';

import { button } from './editor';

export const PIN = '4821';

export const unlockHeading = (page: Page) =>
  page.getByRole('heading', { name: 'Unlock', exact: true });

/** With the keyboard. */
export async function enterPin(page: Page, pin = PIN): Promise<void> {
  await expect(button(page, '0')).toBeEnabled();
  await page.keyboard.type(pin);
  await page.keyboard.press('Enter');
}

export async function choosePin(page: Page, pin = PIN): Promise<void> {
  await page.getByRole('heading', { name: 'Choose a PIN' }).waitFor();
  await enterPin(page, pin);
  await enterPin(page, pin);
}

/** Opens a new vault, accepts Consent, sets the PIN, and waits for Home. */
export async function launchWithPin(page: Page): Promise<void> {
  await page.goto('/');
  await button(page, 'Accept').click();
  await choosePin(page);
  await button(page, 'Add document').waitFor();
}

export async function setPinInSettings(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Set a PIN' }).click();
  await choosePin(page);
  await button(page, 'Change PIN').waitFor();
}

async function setVisibility(page: Page, value: DocumentVisibilityState): Promise<void> {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);
}

/** Needs `page.clock.install()` before the page is opened. */
export async function leaveFor(page: Page, seconds: number): Promise<void> {
  await setVisibility(page, 'hidden');
  await page.clock.fastForward(seconds * 1000);
  await setVisibility(page, 'visible');
}
