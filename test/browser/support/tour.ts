import type { Locator, Page } from '@playwright/test';

import { makePdf, makePhoto } from '../../support/files';
import { button, field, pickFiles } from './editor';
import { tab } from './home';
import { openRow, stockVault } from './stock';

/** Is called on each screen once it is drawn. */
export type Visit = (name: string) => Promise<void>;

/** How the owner works a control. */
type Use = (control: Locator) => Promise<void>;

export const byPointer: Use = (control) => control.click();

const MOST_TABS = 120;

export const byKeyboard: Use = async (control) => {
  const { keyboard } = control.page();
  for (let tabs = 0; !(await control.evaluate((each) => each === document.activeElement)); tabs++) {
    if (tabs === MOST_TABS) throw new Error(`Tab never reaches ${control}`);
    await keyboard.press('Tab');
  }
  await keyboard.press('Enter');
};

function guide(page: Page, work: Use, visit: Visit) {
  const press = (name: string) =>
    work(page.getByRole('button', { name: new RegExp(`^${name}`) }).first());
  async function at(name: string) {
    await page.getByRole('heading', { name, exact: true }).waitFor();
    await visit(name);
  }
  async function open(name: string, heading = name) {
    await press(name);
    await at(heading);
  }
  return { press, at, open, leave: () => press('(Back|Close)$') };
}

/** From first launch through Settings to Unlock. */
export async function tourSettings(page: Page, work: Use, visit: Visit): Promise<void> {
  const { press, at, open, leave } = guide(page, work, visit);
  await page.goto('/');
  await at('Kept on this device');
  await open('Accept', 'Choose a PIN');
  await open('Skip', 'No documents yet');
  const bytes = Buffer.from('Title,Valid until,Shelf\nPermit,03/04/2028,A\nLease,soon,B');
  await pickFiles(page, 'Import a list', { name: 'papers.csv', bytes });
  await work(page.getByRole('radio', { name: '3 April 2028' }));
  await at('Found 1 document');
  await open('Shelf');
  await page.keyboard.press('Escape');
  await open('Back', 'Import & export');
  await leave();
  await work(tab(page, 'Categories'));
  await at('Categories');
  await open('Identity');
  await open('Rename', 'Edit category');
  await press('Cancel');

  await work(tab(page, 'Settings'));
  for (const name of ['Reminders', 'Backup & restore', 'Check vault', 'Self-check']) {
    await open(name);
    await leave();
  }
  await press('Set a PIN');
  for (const name of ['Choose a PIN', 'Repeat your PIN']) {
    await page.getByRole('heading', { name }).waitFor();
    await page.keyboard.type('4821');
    await press('Confirm PIN');
  }
  await button(page, 'Change PIN').waitFor();
  await at('Settings');
  await page.reload();
  await at('Unlock');
  await open('Forgot PIN', 'Delete all data?');
}

/** From an empty Home through all that is done with documents. */
export async function tourDocuments(page: Page, work: Use, visit: Visit): Promise<void> {
  const { press, at, open, leave } = guide(page, work, visit);
  const pages = [await makePdf({ lines: ['Certificate of motor insurance', 'EM-5062-1147'] })];
  await page.clock.setSystemTime('2027-01-07T10:24Z');
  await stockVault(
    page,
    {
      title: 'Parking permit for the residents of zone C',
      category: 'Vehicle',
      expiryDate: '2027-01-04',
    },
    {
      title: 'Passport',
      category: 'Identity',
      expiryDate: '2027-10-18',
      pinned: true,
      dateUnchecked: true,
    },
    {
      title: 'Car insurance',
      category: 'Insurance',
      belongsTo: 'Car',
      number: 'EM-5062-1147',
      expiryDate: '2027-01-27',
      noticePeriod: { count: 14, unit: 'day' },
      pages,
      versions: [{ expiryDate: '2026-01-27', pages }],
    },
  );
  await at('Expiring soon');

  await openRow(page, 'Car insurance');
  await page.getByRole('img', { name: 'Page 1' }).waitFor();
  await visit('Detail');
  await press('Full screen');
  await button(page, 'Zoom in').waitFor();
  await visit('Full screen');
  await leave();
  await open('Share', 'Share Car insurance');
  await work(page.getByRole('radio', { name: 'Safe copy' }));
  await press('Black out');
  await visit('Safe copy');
  await leave();
  await press('Discard');
  await open('Edit', 'Edit document');

  await page.goto('/');
  await open('Add document');
  await pickFiles(page, 'Photos', {
    name: 'a.jpg',
    bytes: await makePhoto({ lines: ['Receipt'] }),
  });
  await press('Crop');
  await at('Crop and straighten');
  await leave();
  await open('Close', 'Discard your changes?');
  await press('Discard');

  await press('Year ahead');
  await open('Trip check');
  await field(page, 'Leaving on').fill('2027-07-10');
  await field(page, 'Returning on').fill('2027-07-24');
  await page.getByText('Renew 1 document first').waitFor();
  await open('Done', 'Year ahead');
  await leave();

  await open('Filter and select');
  await press('Select several');
  await work(page.getByRole('checkbox', { name: 'Passport' }).first());
  await visit('Selection');
  await open('Send encrypted');
  await leave();
  await press('Delete');
  await work(page.getByRole('dialog').getByRole('button', { name: 'Delete' }));
  await open('Recently deleted');
  await page.goto('/add-many');
  await at('Add many files');
}
