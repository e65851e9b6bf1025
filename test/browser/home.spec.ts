import { makePdf, makePhoto } from '../support/files';
import { button, field } from './support/editor';
import { expect, test } from './support/fixtures';
import { expectListed, row, tab } from './support/home';
import { openRow, stockVault } from './support/stock';

const HOUSEHOLD = [
  { title: 'Parking permit', category: 'Vehicle', belongsTo: 'Car', expiryDate: '2027-01-04' },
  {
    title: 'Car insurance',
    category: 'Insurance',
    belongsTo: 'Car',
    expiryDate: '2027-01-27',
    number: 'EM-5062-1147',
  },
  { title: 'Passport', category: 'Identity', belongsTo: 'Me', expiryDate: '2031-05-14' },
].map((fields, index) => ({ ...fields, createdAt: `201${index}-01-01T00:00:00.000Z` }));

test.beforeEach(({ page }) => page.clock.setSystemTime('2027-01-07T10:24Z'));

async function choose(page, option: string) {
  await button(page, 'Filter and select').click();
  await page.getByRole('dialog').getByText(option, { exact: true }).click();
}

async function select(page, ...titles: string[]) {
  await choose(page, 'Select several');
  for (const name of titles) await page.getByRole('checkbox', { name }).first().click();
}

test('check 1: Empty Home', async ({ app }) => {
  for (const width of [390, 800, 1280]) {
    await app.setViewportSize({ width, height: 800 });
    await expect(app.getByRole('heading', { name: 'No documents yet' })).toBeVisible();
    await expect(app.getByRole('button', { name: 'Add document' })).toBeVisible();
    await expect(app.getByRole('tab')).toHaveText(['Home', 'Categories', 'Settings']);
  }
});

test('samples come with real thumbnails, and go in one tap', async ({ app }) => {
  await button(app, 'Try with samples').click();
  await expect(row(app, 'Sample car insurance')).toContainText('Act by 13 Jan · in 6 days');
  await expect(row(app, 'Sample car insurance').locator('img')).toHaveJSProperty(
    'naturalHeight',
    320,
  );
  await button(app, 'Remove samples').click();
  await expectListed(app, 'No documents yet');
});

test('Home lists by urgency, then newest first, and narrows by chip, owner and search', async ({
  app,
}) => {
  const pages = [await makePdf({ lines: ['Terms', 'The windscreen is covered in full'] })];
  await stockVault(
    app,
    HOUSEHOLD[0],
    { ...HOUSEHOLD[1], pages },
    { ...HOUSEHOLD[2], dateUnchecked: true },
  );
  await expectListed(
    app,
    'Expiring soon',
    'Parking',
    'Car',
    'All documents',
    'Passport',
    'Car',
    'Parking',
  );
  await expect(row(app, 'Parking')).toContainText(
    /Vehicle · Car.*Expired · 3 days ago.*Needs a scan/,
  );
  await expect(row(app, 'Passport')).toContainText(/Valid · 4 years.*Check this date/);

  await app.getByRole('radio', { name: 'Identity' }).click();
  await expectListed(app, 'All documents', 'Passport');
  await field(app, 'Search').fill('em50621147');
  await expectListed(app, 'Nothing found');
  await app.getByRole('radio', { name: 'All' }).click();
  await expectListed(app, 'Results', 'Car insurance');
  await field(app, 'Search').fill('windscreen');
  await expect(row(app, 'Car insurance')).toContainText('The windscreen is covered in full');
  await button(app, 'Clear').click();

  await choose(app, 'Needs a scan');
  await expectListed(app, 'Needs a scan', 'Passport', 'Parking');
  await choose(app, 'Car');
  await expectListed(app, 'Needs a scan', 'Parking');
  await button(app, 'Remove the filter Needs a scan').click();

  await app.clock.setSystemTime('2027-01-28T00:00:01Z');
  await expect(row(app, 'Car insurance')).toContainText('Expired · 1 day ago');
});

test('several documents are moved, archived, deleted, brought back and erased', async ({ app }) => {
  await stockVault(app, ...HOUSEHOLD);
  await select(app, 'Passport', 'Car insurance');
  await button(app, 'Move').click();
  await button(app, 'Work').click();
  await expect(row(app, 'Passport')).toContainText('Work · Me');
  await expect(row(app, 'Car insurance')).toContainText('Work · Car');

  await select(app, 'Parking permit');
  await button(app, 'Archive').click();
  await expectListed(app, 'Expiring soon', 'Car', 'All documents', 'Passport', 'Car');
  await field(app, 'Search').fill('parking');
  await expect(row(app, 'Parking permit')).toContainText('Archived');
  await button(app, 'Clear').click();

  await select(app);
  await button(app, 'Select all').click();
  await button(app, 'Delete').click();
  await app
    .getByRole('dialog', { name: 'Delete 2 documents?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await app.getByRole('button', { name: 'Recently deleted' }).click();
  const passport = app.getByRole('group', { name: 'Passport' });
  await expect(passport).toContainText('30 days left');
  await passport.getByRole('button', { name: 'Bring back' }).click();
  await expect(passport).toBeHidden();
  await button(app, 'Erase').click();
  await app.getByRole('dialog').getByRole('button', { name: 'Erase' }).click();
  await expectListed(app, 'Nothing to bring back');
  await button(app, 'Back').click();
  await expectListed(app, 'All documents', 'Passport');
});

test('a long list draws few rows, and keeps its search and place while a document is open', async ({
  app,
}) => {
  const receipts = Array.from({ length: 300 }, (_, index) => ({
    title: `Receipt ${index}.`,
    createdAt: new Date(Date.UTC(2019, 0, -index)).toISOString(),
  }));
  await stockVault(app, ...receipts);
  await field(app, 'Search').fill('receipt');
  await expect(async () => {
    await app
      .getByRole('link')
      .last()
      .evaluate((last) => last.scrollIntoView({ block: 'end' }));
    expect(await row(app, 'Receipt 120').count()).toBe(1);
  }).toPass({ intervals: [50] });
  expect(await app.getByRole('link').count()).toBeLessThan(100);

  const title = await app.evaluate(
    () => document.elementFromPoint(200, 400).closest('[role=link]').innerText.split('\n')[0],
  );
  await openRow(app, title);
  await expect(field(app, 'Search')).toBeHidden();
  await app.goBack();
  await expect(row(app, title)).toBeInViewport();
  await expect(row(app, title)).toBeFocused();

  await app.setViewportSize({ width: 1280, height: 600 });
  await expect(app.getByRole('heading', { name: 'Choose a document' })).toBeVisible();
  await openRow(app, 'Receipt 9.');
  await openRow(app, 'Receipt 10.');
  await expect(field(app, 'Search')).toHaveValue('receipt');
  await tab(app, 'Settings').click();
  await expect(field(app, 'Search')).toBeHidden();
  await tab(app, 'Home').click();
  await expect(row(app, 'Receipt 10.')).toBeInViewport();
});

test("a reused result row drops the previous document's thumbnail", async ({ app }) => {
  await stockVault(app, { title: 'Passport', pages: [await makePhoto()] }, { title: 'Lease' });
  await field(app, 'Search').fill('passport');
  await expectListed(app, 'Results', 'Passport');
  await row(app, 'Passport').locator('img').waitFor();

  await field(app, 'Search').fill('lease');

  await expectListed(app, 'Results', 'Lease');
  await expect(row(app, 'Lease').locator('img')).toHaveCount(0);
});
