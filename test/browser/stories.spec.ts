import { readFile } from 'node:fs/promises';
import { makePdf } from '../support/files';
import { addDocument, button, field, fillForm, saveForm } from './support/editor';
import { passFirstLaunch } from './support/firstLaunch';
import { expect, test } from './support/fixtures';
import { openRow } from './support/stock';

const expiringSoon = (page) => page.getByRole('heading', { name: 'Expiring soon' });
const reminders = (page) => page.getByRole('list', { name: 'Reminders' }).getByRole('listitem');

async function comeBackOn(page, day) {
  await page.clock.setFixedTime(`${day}T12:00:00Z`);
  await page.goto('/');
  await field(page, 'Search').waitFor();
}

async function downloadBy(page, name) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, name).first().click(),
  ]);
  return readFile(await download.path());
}

test.beforeEach(async ({ page }) => {
  await page.clock.setFixedTime('2027-01-07T10:24:00Z');
  await passFirstLaunch(page);
});

test("a lease with three months' notice", async ({ page }) => {
  await addDocument(page, { title: 'Lease', expiry: '2027-08-31', more: { 'Notice period': '3' } });
  const calendar = String(await downloadBy(page, 'Add to calendar'));
  expect(calendar.match(/DTSTART.*/g)).toEqual([
    'DTSTART;VALUE=DATE:20270531',
    'DTSTART;VALUE=DATE:20270831',
  ]);

  await comeBackOn(page, '2027-04-30');
  await expect(expiringSoon(page)).toBeHidden();

  await comeBackOn(page, '2027-05-01');
  await expect(page.getByRole('link', { name: 'Lease' }).first()).toContainText('Act by 31 May');
  await expect(page.getByText('A reminder fell due for 1 document')).toBeVisible();
  await button(page, 'Show').click();
  await page
    .getByRole('group', { name: 'Fell due unseen' })
    .getByRole('link', { name: '30 days left to act' })
    .click();
  await button(page, 'More actions').click();
  await page.getByRole('button', { name: 'Snooze' }).click();
  await button(page, 'End snooze').waitFor();

  await comeBackOn(page, '2027-05-07');
  await expect(expiringSoon(page)).toBeHidden();

  await comeBackOn(page, '2027-05-08');
  await expect(expiringSoon(page)).toBeVisible();
  await openRow(page, 'Lease');
  await button(page, 'More actions').click();
  await page.getByRole('button', { name: 'Archive' }).click();
  await button(page, 'Unarchive').waitFor();

  await comeBackOn(page, '2027-08-30');
  await expect(expiringSoon(page)).toBeHidden();
  await field(page, 'Search').fill('lease');
  await expect(page.getByRole('link', { name: 'Lease' })).toBeVisible();
  await page.goto('/reminders');
  await expect(page.getByText('No reminders to come')).toBeVisible();
  await expect(page.getByText('Fell due unseen')).toBeHidden();
});

test('a car policy renewed three years running', async ({ page }) => {
  const policy = async (year) => ({
    name: 'policy.pdf',
    bytes: await makePdf({ lines: [`Edition ${year}`] }),
  });
  const first = await policy(2026);
  await addDocument(page, {
    title: 'Car insurance',
    category: 'Insurance',
    expiry: '2027-01-27',
    files: [first],
    more: { 'Document number': 'HM-2026', Term: '12' },
  });

  for (const year of [2027, 2028, 2029]) {
    await comeBackOn(page, `${year}-01-21`);
    await expect(expiringSoon(page)).toBeVisible();
    await openRow(page, 'Car insurance');
    await button(page, 'Renew').click();
    await fillForm(page, {
      files: [await policy(year)],
      more: { 'Document number': `HM-${year}` },
    });
    await saveForm(page);
    await expect(page.getByText(`27 Jan ${year + 1}`, { exact: true })).toBeVisible();
    await expect(reminders(page)).toHaveCount(3);

    await comeBackOn(page, `${year}-01-28`);
    await expect(expiringSoon(page)).toBeHidden();
  }

  await openRow(page, 'Car insurance');
  await page.getByRole('button', { name: 'Earlier versions' }).click();
  await expect(page.getByText(/^Ended 27 Jan/)).toHaveText(
    [2029, 2028, 2027].map((year) => `Ended 27 Jan ${year}`),
  );
  await page.getByText('Ended 27 Jan 2027').click();
  await expect(page.getByText('HM-2026')).toBeVisible();
  await button(page, 'Share').click();
  expect(await downloadBy(page, 'Share original')).toEqual(Buffer.from(first.bytes));
});

test('reminder health lists what is to come, sends a test, and takes another hour', async ({
  page,
}) => {
  await addDocument(page, { title: 'Permit', expiry: '2027-01-27' });
  await page.goto('/settings');
  await button(page, 'Reminders').click();
  await expect(page.getByRole('heading', { name: 'Only while open' })).toBeVisible();
  const next = page.getByRole('group', { name: 'Next reminders' }).getByRole('link');
  await expect(next).toContainText(['7 days before expiry', '1 day before expiry']);
  await button(page, 'Send a test').click();
  await expect(page.getByText('The system took the test')).toBeVisible();

  await page.getByRole('button', { name: 'Time of day' }).click();
  await page.getByRole('radio', { name: '18:00' }).click();
  await next.first().click();
  await expect(page.getByText('Next on 20 Jan at 18:00')).toBeVisible();
});

test("Home says so when reminders can't arrive", async ({ page, context }) => {
  await addDocument(page, { title: 'Permit', expiry: '2027-01-27' });
  await context.clearPermissions();
  await context.grantPermissions([]);
  await page.goto('/');
  await expect(page.getByText("Your reminders can't reach you")).toBeVisible();
  await button(page, 'Fix').click();
  await expect(page.getByRole('heading', { name: 'Reminders off' })).toBeVisible();
});
