import { expect, test } from './support/fixtures';
import { stockVault } from './support/stock';

// Beyond both the 12 rows of the first render and the rows that fit the viewport.
const OFFSCREEN_ROW_INDEX = 17;

test('a list renders rows below the viewport when no idle callback runs', async ({ app }) => {
  await stockVault(app, ...Array(40).fill({ title: 'Policy' }));

  await app.addInitScript('window.requestIdleCallback = () => 1');
  await app.reload();

  await expect(app.getByRole('link', { name: 'Policy' }).nth(OFFSCREEN_ROW_INDEX)).toBeAttached();
});
