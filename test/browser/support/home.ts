import { expect, type Locator, type Page } from '@playwright/test';

export const tab = (page: Page, name: string): Locator => page.getByRole('tab', { name });

/** A document may stand in several sections. This is its uppermost row. */
export const row = (page: Page, title: string): Locator =>
  page.getByRole('link', { name: new RegExp(`^${title}`) }).first();

/** Waits until the list holds just these headings and rows, each given by how it starts. */
export async function expectListed(page: Page, ...starts: string[]): Promise<void> {
  const entries = page.getByRole('heading', { level: 2 }).or(page.getByRole('link'));
  await expect(entries).toHaveText(starts.map((start) => new RegExp(`^${start}`)));
}
