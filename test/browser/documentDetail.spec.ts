import type { Page } from '@playwright/test';

import { button } from './support/editor';
import { passFirstLaunch } from './support/firstLaunch';
import { expect, test } from './support/fixtures';
import { openRow, stockVault } from './support/stock';

const reminders = (page: Page) =>
  page.getByRole('list', { name: 'Reminders' }).getByRole('listitem');

/** Home stays in the page behind Detail, hidden. */
const shown = (page: Page, text: string) => page.getByText(text).filter({ visible: true });

async function openLease(page: Page, fields = {}) {
  await page.clock.setSystemTime('2027-01-07T10:24Z');
  await passFirstLaunch(page);
  await stockVault(page, { title: 'Lease', expiryDate: '2027-01-27', ...fields });
  await openRow(page, 'Lease');
}

async function chooseMore(page: Page, name: string) {
  await button(page, 'More actions').click();
  await page.getByRole('button', { name }).click();
}

test('Detail shows every field, and copies one in a tap', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openLease(page, {
    category: 'Contracts',
    belongsTo: 'Flat',
    number: '0042 <b>7</b>',
    details: [{ label: 'Deposit', value: '1,200' }],
    noticePeriod: { count: 14, unit: 'day' },
    startDate: '2026-01-27',
    term: { count: 12, unit: 'month' },
  });

  const facts = ['Contracts · Flat', '13 Jan · in 6 days', '27 Jan 2027', '1,200', '12 months'];
  for (const fact of [...facts, 'Next on 12 Jan at 09:00', 'Only while open']) {
    await expect(shown(page, fact)).toHaveCount(1);
  }
  await expect(reminders(page)).toHaveText([
    '12 Jan1 day to act',
    '13 JanAct by',
    '20 Jan7 days',
    '26 Jan1 day',
  ]);

  await button(page, 'Copy Document number').click();
  await expect(page.getByText('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('0042 <b>7</b>');
});

test.describe('without permission to notify', () => {
  test.use({ permissions: [] });

  test('a reminder that fell due is not called sent, and Detail says that none is left', async ({
    page,
  }) => {
    await openLease(page);
    await page.clock.setSystemTime('2027-01-26T12:00Z');
    await page.reload();

    await expect(reminders(page)).toHaveText(['20 JanNot sent', '26 JanNot sent']);
    await expect(page.getByText('No reminders are left to come')).toBeVisible();
    await expect(shown(page, 'Reminders off — enable notifications')).toHaveCount(1);
  });
});

test('a document is pinned, snoozed and archived, each with a way back', async ({ page }) => {
  await openLease(page);
  await chooseMore(page, 'Pin to Home');
  await expect(shown(page, 'Other · Pinned')).toHaveCount(1);
  await chooseMore(page, 'Unpin');
  await expect(shown(page, 'Pinned')).toHaveCount(0);

  await chooseMore(page, 'Snooze');
  await expect(reminders(page).first()).toHaveText('14 JanSnooze ends');
  await button(page, 'End snooze').click();
  await expect(reminders(page)).toHaveCount(2);

  await chooseMore(page, 'Archive');
  await expect(page.getByText('Archived on 7 Jan')).toBeVisible();
  await expect(reminders(page)).toHaveCount(0);
  await button(page, 'Unarchive').click();
  await expect(reminders(page)).toHaveCount(2);
});

test('a date read from a page is marked until it is confirmed', async ({ page }) => {
  await openLease(page, { dateUnchecked: true });
  await expect(shown(page, 'Check this date')).toHaveCount(1);
  await button(page, 'Confirm').click();
  await expect(page.getByText('Check this date')).toHaveCount(0);
  await expect(shown(page, '27 Jan 2027')).toHaveCount(1);
});

test('Delete asks first and can be undone, and Erase now cannot', async ({ page }) => {
  await openLease(page);
  const address = page.url();
  await button(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toContainText('For 30 days you can bring it back');
  await button(page, 'Delete').click();
  await expect(page.getByText('No documents yet')).toBeVisible();
  await button(page, 'Undo').click();

  await openRow(page, 'Lease');
  for (const name of ['Delete', 'Erase now', 'Erase']) await button(page, name).click();
  await expect(page.getByText('No documents yet')).toBeVisible();
  await page.goto(address);
  await expect(page.getByText('This document is no longer in the vault')).toBeVisible();
});
