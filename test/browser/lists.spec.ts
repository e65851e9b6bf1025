import { readFileSync } from 'node:fs';

import { makePdf } from '../support/files';
import { workbookOf } from '../support/workbook';
import { button, pickFiles } from './support/editor';
import { passFirstLaunch } from './support/firstLaunch';
import { expect, test } from './support/fixtures';
import { row, tab } from './support/home';
import { enterPin, launchWithPin } from './support/lock';
import { openRow, stockVault } from './support/stock';

test('a workbook is previewed, corrected and imported, and adds nothing the second time', async ({
  app,
}) => {
  const rows = [
    ['Our papers'],
    ['Document', 'Whenever'],
    ['Permit', '03/04/2038'],
    ['Lease', 'soon'],
  ];
  async function importWorkbook() {
    await pickFiles(app, 'Import a list', { name: 'papers.xlsx', bytes: workbookOf([{ rows }]) });
    await expect(app.getByText('No column was taken as the expiry date')).toBeVisible();
    await app.getByRole('button', { name: 'Whenever' }).click();
    await app.getByRole('radio', { name: 'Expiry date' }).click();
    await expect(app.getByRole('button', { name: /^Import \d/ })).toBeHidden();
    await app.getByRole('radio', { name: '3 April 2038' }).click();
    await expect(app.getByText('papers.xlsx, row 4')).toBeVisible();
    await button(app, 'Import 1 document').click();
  }

  await importWorkbook();
  await button(app, 'Done').click();
  await expect(row(app, 'Permit')).toContainText('Needs a scan');

  await tab(app, 'Settings').click();
  await button(app, 'Import & export').click();
  await importWorkbook();
  await expect(app.getByRole('main')).toContainText('Added0Updated0Unchanged1');
  await button(app, 'Done').click();
  await openRow(app, 'Permit');
  await expect(app.getByText('3 Apr 2038').first()).toBeVisible();
});

test('the export asks for the PIN, and brings its pages into another vault', async ({
  page,
  browser,
}) => {
  await launchWithPin(page);
  await stockVault(page, { title: '=Policy', expiryDate: '2038-04-03', pages: [await makePdf()] });
  await tab(page, 'Settings').click();
  for (const name of ['Import & export', 'Export everything', 'Export'])
    await button(page, name).click();
  const [download] = await Promise.all([page.waitForEvent('download'), enterPin(page)]);

  const other = await browser.newPage();
  await passFirstLaunch(other);
  const bytes = readFileSync(await download.path());
  await pickFiles(other, 'Import a list', { name: download.suggestedFilename(), bytes });
  for (const name of ['Import 1 document', 'Done']) await button(other, name).click();
  await openRow(other, '=Policy');
  await expect(other.getByRole('img', { name: 'Page 1' })).toBeVisible();
  await other.close();
});
