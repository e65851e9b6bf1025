import { button, field, fillForm } from './support/editor';
import { expect, test } from './support/fixtures';
import { row } from './support/home';
import { openRow, stockVault } from './support/stock';

const RECEIPTS = Array.from({ length: 200 }, (_, index) => ({
  title: `Receipt ${index}.`,
  createdAt: new Date(Date.UTC(2019, 0, -index)).toISOString(),
  expiryDate: new Date(Date.UTC(2027, 4, index)).toISOString().slice(0, 10),
}));

async function scrollByWheel(page, deltaY) {
  await page.mouse.move(350, 500);
  await page.mouse.wheel(0, deltaY);
}

test.beforeEach(({ page }) => page.clock.setSystemTime('2027-01-07T10:24Z'));
test.beforeEach(({ app }) => stockVault(app, ...RECEIPTS));

test('one long scroll reaches the last rows', async ({ app }) => {
  await expect(row(app, 'Receipt 0.')).toBeVisible();

  await scrollByWheel(app, 100_000);

  await expect(row(app, 'Receipt 197.')).toBeInViewport();
});

test('the Tab key visits the rows in order beyond the first screen', async ({ app }) => {
  await row(app, 'Receipt 0.').focus();

  for (let index = 1; index <= 25; index += 1) {
    await app.keyboard.press('Tab');
    await expect(row(app, `Receipt ${index}.`)).toBeFocused();
  }
});

test('a row keeps the focus when it is scrolled out of view', async ({ app }) => {
  await row(app, 'Receipt 0.').focus();

  await scrollByWheel(app, 100_000);

  await expect(row(app, 'Receipt 197.')).toBeInViewport();
  await expect(row(app, 'Receipt 0.')).toBeFocused();
});

test('the visible rows stay in place when a section appears above them', async ({ app }) => {
  await app.setViewportSize({ width: 1280, height: 800 });
  await app.getByRole('heading', { name: 'Choose a document' }).waitFor();
  await openRow(app, 'Receipt 0.');
  await scrollByWheel(app, 3000);
  await expect(row(app, 'Receipt 40.')).toBeInViewport();
  // Chromium selects its scroll anchor while it scrolls, and no row is mounted during a long jump.
  await scrollByWheel(app, 300);
  const visibleRow = row(app, 'Receipt 44.');
  await expect(visibleRow).toBeInViewport();
  const boxBefore = await visibleRow.boundingBox();

  for (const name of ['More actions', 'Pin to Home', 'More actions'])
    await button(app, name).click();
  await button(app, 'Unpin').waitFor();
  await app.keyboard.press('Escape');

  expect(await visibleRow.boundingBox()).toEqual(boxBefore);
});

test('a list below a tall header keeps its position and focus after Back', async ({ app }) => {
  await button(app, 'Year ahead').click();
  await expect(field(app, 'Search')).toBeHidden();
  await scrollByWheel(app, 100_000);
  await openRow(app, 'Receipt 195.');

  await app.goBack();

  await expect(row(app, 'Receipt 195.')).toBeInViewport();
  await expect(row(app, 'Receipt 195.')).toBeFocused();
});

test('a list whose search is cleared while it is covered returns at its top', async ({ app }) => {
  await field(app, 'Search').fill('receipt');
  await app.getByRole('heading', { name: 'Results' }).waitFor();
  await scrollByWheel(app, 100_000);
  await expect(row(app, 'Receipt 197.')).toBeInViewport();

  await button(app, 'Add document').click();
  await fillForm(app, { title: 'Passport', category: 'Identity', files: [] });
  await button(app, 'Save').click();
  await button(app, 'Back').click();

  await expect(row(app, 'Passport')).toBeInViewport();
});
