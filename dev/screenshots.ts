// Fills a vault through the built app, and writes the pictures in docs/images/.
// Run with `npm run build && npx tsx dev/screenshots.ts`.
import { mkdir, writeFile } from 'node:fs/promises';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import { chromium, type Page } from '@playwright/test';
import { samplePage, type SampleKind } from '@/vault/samples/samplePages';
import { serveApp } from '../cli/serve';
import {
  addDocument,
  button,
  field,
  fillForm,
  saveForm,
  type FormEntries,
} from '../test/browser/support/editor';
import { passFirstLaunch } from '../test/browser/support/firstLaunch';
import { row } from '../test/browser/support/home';
import { launchOptions } from '../test/support/chromium';

const FOLDER = 'docs/images';
const SCALE = 2;
const MARGIN = 24 * SCALE;

function entries(
  kind: SampleKind,
  title: string,
  category: string,
  expiry: string,
  more: Record<string, string>,
): FormEntries & { title: string } {
  const bytes = Buffer.from(samplePage(kind, more['Document number'] ?? 'X0000000', expiry));
  return { title, category, expiry, more, files: [{ name: `${kind}.pdf`, bytes }] };
}

const WARRANTY = entries('warranty', 'Boiler warranty', 'Warranty', '2027-02-04', {
  'Belongs to': 'Flat',
});
const OTHERS = [
  entries('permit', 'Parking permit', 'Vehicle', '2027-01-04', { 'Belongs to': 'Car' }),
  entries('insurance', 'Car insurance', 'Insurance', '2027-01-27', {
    'Belongs to': 'Car',
    'Document number': 'EM-5062-1147',
    Issuer: 'Example Mutual',
    Notes: 'Get two other quotes before renewing.',
  }),
  entries('tenancy', 'Tenancy agreement', 'Contracts', '2027-08-31', {
    'Belongs to': 'Flat',
    'Notice period': '3',
  }),
  entries('passport', 'Passport', 'Identity', '2027-10-18', { 'Belongs to': 'Me' }),
];

async function shoot(page: Page): Promise<Buffer> {
  await page.mouse.move(0, 0);
  // Thumbnails and pages are drawn in the background.
  await page.waitForTimeout(3000);
  return page.screenshot();
}

async function writeSideBySide(name: string, shots: Buffer[]): Promise<void> {
  const pictures = await Promise.all(shots.map((shot) => loadImage(shot)));
  const canvas = createCanvas(
    pictures.reduce((sum, { width }) => sum + width + MARGIN, MARGIN),
    Math.max(...pictures.map(({ height }) => height)) + 2 * MARGIN,
  );
  const pen = canvas.getContext('2d');
  pen.fillStyle = '#D9D6CD';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  for (const [index, picture] of pictures.entries()) {
    const left = MARGIN + index * (picture.width + MARGIN);
    pen.save();
    pen.beginPath();
    pen.roundRect(left, MARGIN, picture.width, picture.height, 16 * SCALE);
    pen.clip();
    pen.drawImage(picture, left, MARGIN);
    pen.restore();
  }
  await writeFile(`${FOLDER}/${name}.png`, canvas.toBuffer('image/png'));
}

async function walk(page: Page): Promise<void> {
  await page.clock.setSystemTime('2027-01-07T10:24Z');
  await passFirstLaunch(page);
  await button(page, 'Add document').click();
  await fillForm(page, { ...WARRANTY, expiry: undefined, more: undefined });
  await page.getByText('Read from the page').waitFor();
  const adding = await shoot(page);
  await fillForm(page, { more: WARRANTY.more });
  await saveForm(page);
  for (const name of ['Dismiss', 'Back', 'Dismiss']) await button(page, name).click();
  for (const document of OTHERS) {
    await addDocument(page, document);
    await button(page, 'Back').click();
  }
  const home = await shoot(page);

  await button(page, 'Year ahead').click();
  await page.getByRole('button', { name: 'Trip check' }).click();
  await field(page, 'Leaving on').fill('2027-07-10');
  await field(page, 'Returning on').fill('2027-07-24');
  await button(page, 'Done').click();
  await page
    .getByText('expiry dates ahead')
    .evaluate((top) => top.scrollIntoView({ block: 'end' }));
  const year = await shoot(page);
  await button(page, 'Back').click();

  await page.emulateMedia({ colorScheme: 'dark' });
  await row(page, 'Car insurance').click();
  await writeSideBySide('narrow', [home, adding, await shoot(page), year]);

  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize({ width: 1280, height: 800 });
  await writeSideBySide('wide', [await shoot(page)]);
}

async function main(): Promise<void> {
  await mkdir(FOLDER, { recursive: true });
  const server = await serveApp('dist/web', 0);
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage({
      baseURL: server.url,
      viewport: { width: 390, height: 800 },
      deviceScaleFactor: SCALE,
      locale: 'en-GB',
      timezoneId: 'Europe/London',
      permissions: ['camera', 'notifications'],
      serviceWorkers: 'block',
    });
    await walk(page);
  } finally {
    await browser.close();
    await server.close();
  }
}

void main();
