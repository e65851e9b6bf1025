import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { openRow } from './support/stock';
import { byKeyboard, byPointer, tourDocuments, tourSettings } from './support/tour';

async function audit(page: Page, screen: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    const ink = colorScheme === 'dark' ? 'rgb(241, 242, 244)' : 'rgb(26, 29, 35)';
    await expect(page.locator('h1').last()).toHaveCSS('color', ink);
    // Only a spinner may still move: words that are fading in have no contrast yet.
    await page.waitForFunction(() =>
      document.getAnimations().every((each) => each instanceof CSSAnimation),
    );

    // The app has no frames, and legacy mode saves opening a second page for each run.
    const axe = new AxeBuilder({ page }).setLegacyMode();
    // Nothing but colour differs between the two.
    if (colorScheme === 'dark') axe.withTags('cat.color').disableRules('color-contrast-enhanced');
    const { violations } = await axe.analyze();
    const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect.soft(found, `${screen}, ${colorScheme}`).toEqual([]);
  }
}

test('keys alone lead from first launch through Settings, and axe finds nothing', ({ page }) =>
  tourSettings(page, byKeyboard, (screen) => audit(page, screen)));

test("keys alone lead through a document's screens, and axe finds nothing", ({ app }) =>
  tourDocuments(app, byKeyboard, (screen) => audit(app, screen)));

test.describe('at 320 px with 200% text', () => {
  test.use({ viewport: { width: 320, height: 640 } });
  test.beforeEach(({ page }) =>
    page.addInitScript(() =>
      addEventListener(
        'DOMContentLoaded',
        () => (document.documentElement.style.fontSize = '200%'),
      ),
    ),
  );
  const fits = (page) => async (screen) =>
    expect(await page.evaluate(() => document.body.scrollWidth), screen).toBe(320);

  test('every setting can be reached', ({ page }) => tourSettings(page, byPointer, fits(page)));

  test('all can be done with a document', ({ app }) => tourDocuments(app, byPointer, fits(app)));
});

test('axe finds nothing beside the rail or in three panes, light or dark', async ({ app }) => {
  await app.setViewportSize({ width: 800, height: 800 });
  await app.getByRole('button', { name: 'Try with samples' }).click();
  await app.getByRole('heading', { name: 'All documents' }).waitFor();
  await audit(app, 'Rail');
  await app.setViewportSize({ width: 1280, height: 800 });
  await app.getByRole('heading', { name: 'Choose a document' }).waitFor();
  await openRow(app, 'Sample car insurance');
  await app.getByRole('img', { name: 'Page 1' }).waitFor();
  await audit(app, 'Three panes');
});
