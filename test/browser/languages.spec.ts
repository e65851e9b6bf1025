import { button, field } from './support/editor';
import { expect, test } from './support/fixtures';
import { expectListed, row } from './support/home';

test.use({ locale: 'de-AT' });

test("the app follows the browser's language and region", async ({ page }) => {
  await page.clock.setSystemTime('2027-01-07T10:24Z');
  await page.goto('/');
  for (const name of ['Zustimmen', 'Überspringen', 'Mit Beispielen ausprobieren'])
    await button(page, name).click();

  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
  await expect(row(page, 'Beispiel: Kfz')).toContainText(/Bald · 20 Tage.*13\. Jän\. · in 6 Tagen/);
  await field(page, 'Suche').fill('vertrage');
  await expectListed(page, 'Ergebnisse', 'Beispiel: Mietvertrag');
});
