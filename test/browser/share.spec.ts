import { readFile } from 'node:fs/promises';
import type { Download, Page } from '@playwright/test';

import { makePdf, makePhoto } from '../support/files';
import { inspect } from '../support/pictures';
import { button, field } from './support/editor';
import { expect, test } from './support/fixtures';
import { openRow, stockVault } from './support/stock';

async function confirmAndReceive(page: Page, name: string, count = 1) {
  const downloads: Download[] = [];
  page.on('download', (download) => downloads.push(download));
  await button(page, name).click();
  await expect.poll(() => downloads.length).toBe(count);
  const files = downloads.map(async (each) => [
    each.suggestedFilename(),
    await readFile(await each.path()),
  ]);
  return Object.fromEntries(await Promise.all(files));
}

/** A safe copy holds one JPEG for each sheet, which this finds without the app's own reader. */
function sheetsIn(pdf: Buffer) {
  const jpegs = pdf.toString('latin1').match(/\xff\xd8\xff.*?(?=\nendstream)/gs) ?? [];
  return Promise.all(jpegs.map((jpeg) => inspect({ bytes: Buffer.from(jpeg, 'latin1') })));
}

async function openSafeCopy(page: Page, title: string) {
  await openRow(page, title);
  await button(page, 'Share').click();
  await page.getByRole('radio', { name: 'Safe copy' }).click();
  await page.getByRole('img', { name: 'Page 1' }).waitFor();
}

/** Places are fractions of the sheet. */
async function drag(page: Page, ...[fromX, fromY, toX, toY]: number[]) {
  const { x, y, width, height } = (await page.getByRole('img', { name: 'Page' }).boundingBox())!;
  await page.mouse.move(x + fromX * width, y + fromY * height);
  await page.mouse.down();
  await page.mouse.move(x + toX * width, y + toY * height, { steps: 3 });
  await page.mouse.up();
}

const WHOLE = { x: 0, y: 0, width: 1, height: 1 };

test('all pages leave at once, byte for byte, and a cropped one leaves cropped', async ({
  app,
}) => {
  const bytes = await makePhoto({ orientation: 6, gps: true, width: 600, height: 400 });
  const png = await makePhoto({ format: 'png', width: 600, height: 400 });
  const crop = [
    { x: 0.5, y: 0 },
    { x: 1, y: 0 },
    { x: 1, y: 1 },
    { x: 0.5, y: 1 },
  ];
  const pages = [{ bytes, rotation: 90 }, { bytes, crop }, ...Array(10).fill(png)];
  await stockVault(app, { title: 'Lease 2026/27', pages });
  await openRow(app, 'Lease 2026/27');
  await button(app, 'Share').click();
  await expect(app.getByText('The 12 files leave the vault unencrypted')).toBeVisible();

  const files = await confirmAndReceive(app, 'Share 12 files', 12);
  expect(files['Lease 2026-27 01.jpg'].equals(bytes)).toBe(true);
  expect(files['Lease 2026-27 12.png'].equals(png)).toBe(true);
  expect(await inspect({ bytes: files['Lease 2026-27 02.jpg'] })).toMatchObject({
    width: 300,
    corners: ['white', 'blue', 'white', 'white'],
  });
  await expect(button(app, 'Edit')).toBeVisible();
});

test('an earlier version leaves by itself, and selected documents together', async ({ app }) => {
  const [old, mine, yours] = await Promise.all(
    ['Old', 'Mine', 'Yours'].map((line) => makePdf({ lines: [line] })),
  );
  await stockVault(
    app,
    {
      title: 'Visa',
      pages: [mine],
      versions: [{ expiryDate: '2021-05-01', number: 'V-1', pages: [old] }],
    },
    { title: 'VISA', pages: [yours], createdAt: '2019-01-01T00:00:00.000Z' },
  );

  await openRow(app, 'Visa');
  await app.getByRole('button', { name: 'Earlier versions' }).click();
  await app.getByRole('button', { name: 'Ended 1 May 2021' }).click();
  await expect(app.getByText('V-1')).toBeVisible();
  await button(app, 'Share').click();
  expect(await confirmAndReceive(app, 'Share original')).toEqual({ 'Visa.pdf': Buffer.from(old) });

  await app.waitForURL(/\/version\//);
  await app.goto('/');
  await button(app, 'Filter and select').click();
  await app.getByRole('button', { name: 'Select several' }).click();
  for (const name of [/^Visa/, /^VISA/]) await app.getByRole('checkbox', { name }).click();
  await button(app, 'Share').click();
  expect(await confirmAndReceive(app, 'Share 2 files', 2)).toEqual({
    'Visa.pdf': Buffer.from(mine),
    'VISA (2).pdf': Buffer.from(yours),
  });
});

test("a browser's share sheet is used, and only its refusal leads to a download", async ({
  app,
}) => {
  await stockVault(app, { title: 'Policy', pages: [await makePdf()] });
  // Chromium on Linux has no share sheet.
  const offers = await app.evaluateHandle(() => {
    const names: string[] = [];
    navigator.canShare = () => true;
    navigator.share = async ({ files }) => {
      const count = names.push(files[0].name);
      throw new DOMException('', count === 1 ? 'AbortError' : 'NotAllowedError');
    };
    return names;
  });
  await openRow(app, 'Policy');
  await button(app, 'Share').click();

  await button(app, 'Share original').click();
  await expect.poll(() => offers.jsonValue()).toEqual(['Policy.pdf']);
  await expect(button(app, 'Share original')).toHaveAttribute('aria-busy', 'false');
  expect(Object.keys(await confirmAndReceive(app, 'Share original'))).toEqual(['Policy.pdf']);
});

test('boxes are drawn, moved, resized and undone, and leave where they were shown', async ({
  app,
}) => {
  const bytes = await makePhoto({ lines: [], orientation: 6, gps: true });
  await stockVault(app, { title: 'Card', pages: [{ bytes, rotation: 90 }] });
  await openSafeCopy(app, 'Card');

  await drag(app, 0.4, 0.3, 0.1, 0.2);
  await drag(app, 0.25, 0.25, 0.35, 0.75);
  await drag(app, 0.5, 0.8, 0.8, 0.9);
  await drag(app, 0.1, 0.1, 0.5, 0.15);
  await button(app, 'Undo').click();

  await button(app, 'Black out').press('Enter');
  for (const key of ['ArrowLeft', 'Shift+ArrowDown']) {
    for (let step = 0; step < 5; step++) await app.keyboard.press(key);
  }
  await app.keyboard.press('Delete');
  await expect(app.getByRole('button', { name: 'Black box' })).toHaveCount(1);
  await app.keyboard.press('Control+z');

  await button(app, 'Close').click();
  await button(app, 'Keep editing').click();
  const copy = (await confirmAndReceive(app, 'Share safe copy'))['Card (safe copy).pdf'];

  const [sheet] = await sheetsIn(copy);
  expect(sheet.corners).toEqual(['white', 'red', 'blue', 'white']);
  expect(sheet.darkShare({ x: 0.21, y: 0.71, width: 0.58, height: 0.18 }, 8)).toBe(1);
  expect(sheet.darkShare({ x: 0.26, y: 0.49, width: 0.38, height: 0.09 }, 8)).toBe(1);
  const cornerMarks = 2 * (80 / 1200) * (80 / 800);
  expect(sheet.darkShare(WHOLE)).toBeCloseTo(0.6 * 0.2 + 0.4 * 0.11 + cornerMarks, 2);
  expect(copy.includes('Exif')).toBe(false);
});

test('a safe copy covers the number, and keeps to the chosen pages and size', async ({ app }) => {
  const pdf = await makePdf({ sheets: [['Left out'], ['HM-4471-0928'], []] });
  await stockVault(app, { title: 'Policy', number: 'HM 4471 0928', pages: [pdf] });
  await openSafeCopy(app, 'Policy');

  await button(app, 'Cover the number').click();
  await expect(app.getByText('Covered 1 place')).toBeVisible();
  await expect(app.getByRole('img', { name: 'Page 2' })).toBeVisible();
  await field(app, 'Watermark purpose').fill('For parking permit only');
  await button(app, 'Next page').click();
  const preview = await app
    .getByRole('img', { name: 'Page 3' })
    .evaluate(
      async ({ src }: HTMLImageElement) => new Uint8Array(await (await fetch(src)).arrayBuffer()),
    );

  await button(app, 'Pages and size').click();
  await app.getByRole('checkbox', { name: 'Page 1' }).click();
  await app.getByRole('switch', { name: 'Front and back on one page' }).click();
  await app.getByRole('radio', { name: '0.5 MB' }).click();
  await button(app, 'Preview').click();
  await expect(app.getByRole('heading', { name: /^Safe copy · \d+ KB/ })).toBeVisible();
  await button(app, 'Close').click();
  await button(app, 'Done').click();
  const copy = (await confirmAndReceive(app, 'Share safe copy'))['Policy (safe copy).pdf'];

  expect(copy.length).toBeLessThan(500_000);
  expect(copy.toString('latin1')).toMatch(/\/Count 1\b/);
  const [covered, blank, ...others] = await sheetsIn(copy);
  expect(others).toEqual([]);
  expect(covered.darkShare(WHOLE, 8)).toBeGreaterThan(0.003);
  const watermark = blank.darkShare(WHOLE, 225);
  expect(watermark).toBeGreaterThan(0.01);
  expect((await inspect({ bytes: preview })).darkShare(WHOLE, 225)).toBeCloseTo(watermark, 2);
});
