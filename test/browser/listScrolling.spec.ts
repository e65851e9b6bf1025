import { makePhoto } from '../support/files';
import { field } from './support/editor';
import { expect, test } from './support/fixtures';
import { expectListed, row } from './support/home';
import { stockVault } from './support/stock';

// Beyond both the 12 rows of the first render and the rows that fit the viewport.
const OFFSCREEN_ROW_INDEX = 17;

test('a list renders rows below the viewport when no idle callback runs', async ({ app }) => {
  await stockVault(app, ...Array(40).fill({ title: 'Policy' }));

  await app.addInitScript('window.requestIdleCallback = () => 1');
  await app.reload();

  await expect(app.getByRole('link', { name: 'Policy' }).nth(OFFSCREEN_ROW_INDEX)).toBeAttached();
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
