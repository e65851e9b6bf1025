import { MEGABYTE } from '@/model/bytes';
import type { PageEngine, PageSource } from '@/model/ports/engine';
import { AWKWARD_FILES, japanesePdf } from '../node/engine/awkwardFiles';
import { makePdf, makePhoto, sourceOf } from '../support/files';
import { inspect } from '../support/pictures';
import { browserEngine, embeddedEngine } from './support/engineInPage';
import { expect, test } from './support/fixtures';

async function textOf(engine: PageEngine, source: PageSource, pass: number) {
  return (await engine.readText(source, 0, pass))?.words.map((word) => word.text).join(' ');
}

test('every kind of photo and scan is drawn upright and whole', async ({ page }) => {
  await page.goto('/');
  const engine = await browserEngine(page);
  for (const [name, make, corners] of AWKWARD_FILES) {
    const picture = await inspect(await engine.render(await make(), { sheet: 0, longSide: 240 }));
    expect.soft(picture, name).toMatchObject({ width: 240, height: 160, corners });
  }
  expect(await textOf(engine, await japanesePdf(), 0)).toBe('有効期限');
});

test('an engine that fails to load or dies starts again for the next job', async ({ page }) => {
  await page.goto('/');
  const engine = await browserEngine(page);
  const pdf = sourceOf(await makePdf());
  for (const asset of ['worker.js', 'LiberationSans-Regular.ttf']) {
    await page.route(`**/engine/${asset}.js`, (route) => route.abort(), { times: 1 });
    await expect(engine.thumbnail(pdf), asset).rejects.toThrow('engine-failed');
  }

  const started = page.waitForEvent('worker', (worker) => worker.url().startsWith('blob:'));
  const waiting = engine.thumbnail({ ...pdf, read: () => new Promise(() => {}) });
  const failure = expect(waiting).rejects.toThrow('engine-failed');
  void (await started).evaluate(() => reportError(new Error('Out of memory'))).catch(() => {});
  await failure;

  const picture = await inspect(await engine.thumbnail(pdf));
  expect(picture.darkShare({ x: 0, y: 0, width: 1, height: 1 }, 200)).toBeGreaterThan(0);
});

test('the engine as bundled for the phone reads a PDF and a photo from file://', async ({
  page,
}) => {
  const engine = await embeddedEngine(page, '.cache/phone/ios/www.bundle');
  const pdf = sourceOf(await makePdf({ sizeBytes: 2.5 * MEGABYTE }));
  expect(await textOf(engine, pdf, 0)).toContain('14 March 2031');
  const photo = sourceOf(await makePhoto({ orientation: 6 }));
  expect(await textOf(engine, photo, 1)).toContain('14 March 2031');

  // Large enough to come back in more than one piece.
  const sheets = Array(8).fill({ source: pdf, sheet: 0, covered: [] });
  const copy = await engine.safeCopy({ sheets, watermark: ['For the bank'], twoToAPage: true });
  expect(copy.length).toBeGreaterThan(MEGABYTE);
  expect(await engine.sheetSizes(sourceOf(copy))).toHaveLength(4);
});
