import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { openRow } from './support/stock';
import { tourDocuments, tourSettings } from './support/tour';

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

test('axe finds nothing from first launch through Settings, light or dark', ({ page }) =>
  tourSettings(page, (screen) => audit(page, screen)));

test("axe finds nothing on a document's screens, light or dark", ({ app }) =>
  tourDocuments(app, (screen) => audit(app, screen)));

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
