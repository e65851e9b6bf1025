import type { Page } from '@playwright/test';

import { makePdf, makePhoto } from '../support/files';
import { inspect } from '../support/pictures';
import { button } from './support/editor';
import { expect, test } from './support/fixtures';
import { openRow, stockVault } from './support/stock';

/** Only a sheet that is really drawn. */
const drawn = (page: Page, number: number) => page.getByAltText(`Page ${number}`, { exact: true });

const cornersOf = async (page: Page, number: number) =>
  (await inspect({ bytes: await drawn(page, number).screenshot() })).corners.join();

const widthOf = async (page: Page, number = 1) =>
  Math.round((await drawn(page, number).boundingBox())?.width ?? 0);

/** Returns once the gestures have loaded. */
async function openFullScreen(page: Page) {
  await button(page, 'Full screen').click();
  await page.locator('[style*="touch-action"] img[alt^="Page"]').waitFor();
}

test('photos show upright and turned, and a swipe leads to the next', async ({ app }) => {
  const bytes = await makePhoto({ orientation: 6 });
  const crop = [
    { x: 0, y: 0 },
    { x: 0.5, y: 0 },
    { x: 0.5, y: 1 },
    { x: 0, y: 1 },
  ];
  await stockVault(app, {
    title: 'Card',
    pages: [bytes, { bytes, rotation: 90 }, { bytes, crop }],
  });
  await openRow(app, 'Card');
  await expect(app.getByRole('img', { name: 'Page' })).toHaveCount(3);

  await drawn(app, 1).hover();
  await app.mouse.wheel(358, 0);
  await expect(app.getByText('2 of 3')).toBeVisible();

  await openFullScreen(app);
  await expect.poll(() => cornersOf(app, 2)).toBe('white,red,blue,white');
  await app.keyboard.press('ArrowLeft');
  await expect.poll(() => cornersOf(app, 1)).toBe('red,blue,white,white');
  await app.keyboard.press('End');
  await expect.poll(() => cornersOf(app, 3)).toBe('red,white,white,white');

  await app.keyboard.press('Escape');
  await expect(drawn(app, 3)).toBeInViewport();
  await expect(button(app, 'Full screen')).toBeFocused();
});

test('a PDF zooms by button, key, wheel and pinch, and is drawn again sharp', async ({ app }) => {
  await stockVault(app, { title: 'Lease', pages: [await makePdf({ sheets: [['One'], ['Two']] })] });
  await openRow(app, 'Lease');
  await openFullScreen(app);
  const touch = await app.context().newCDPSession(app);

  async function pinch() {
    for (const spread of [20, 30, 45, 60, 80, 100]) {
      await touch.send('Input.dispatchTouchEvent', {
        type: spread === 20 ? 'touchStart' : 'touchMove',
        touchPoints: [-1, 1].map((side, id) => ({ id, x: 195 + side * spread, y: 420 })),
      });
    }
    await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
  async function wheel() {
    await app.mouse.move(195, 420);
    await app.keyboard.down('Control');
    await app.mouse.wheel(0, -100);
    await app.keyboard.up('Control');
  }
  const ways = [() => button(app, 'Zoom in').click(), () => app.keyboard.press('+'), wheel, pinch];
  for (const zoomIn of ways) {
    await app.keyboard.press('0');
    await expect.poll(() => widthOf(app)).toBe(390);
    await zoomIn();
    await expect.poll(() => widthOf(app)).toBeGreaterThan(450);
  }

  await expect(async () => {
    await app.keyboard.press('+');
    expect(await widthOf(app)).toBe(4 * 390);
  }).toPass({ intervals: [50] });
  await app.keyboard.press('PageDown');
  await expect.poll(() => widthOf(app, 2)).toBe(4 * 390);
  const pixelsToAPoint = () =>
    app
      .getByRole('dialog')
      .locator('img')
      .last()
      .evaluate((part: HTMLImageElement) => part.naturalWidth / part.getBoundingClientRect().width);
  await expect.poll(pixelsToAPoint).toBeCloseTo(1, 1);
});

test('long PDFs leaf as one, with only a few sheets in memory', async ({ app }) => {
  const sheets = Array.from({ length: 117 }, (_, index) => [`Sheet ${index + 1}`]);
  await stockVault(app, { title: 'Manual', pages: [await makePdf({ sheets }), await makePdf()] });
  const held = await app.evaluateHandle(() => {
    const pictures = new Set();
    const { createObjectURL, revokeObjectURL } = URL;
    URL.createObjectURL = (blob: Blob) => {
      const address = createObjectURL(blob);
      if (blob.type === 'image/jpeg') pictures.add(address);
      return address;
    };
    URL.revokeObjectURL = (address) => {
      pictures.delete(address);
      revokeObjectURL(address);
    };
    return pictures;
  });
  const picturesHeld = () => held.evaluate((pictures) => pictures.size);

  await openRow(app, 'Manual');
  await expect(app.getByText('1 of 118', { exact: true })).toBeVisible();
  await openFullScreen(app);
  for (let turn = 0; turn < 30; turn++) await app.keyboard.press('PageDown');
  await expect(drawn(app, 31)).toBeVisible();

  await button(app, '31 of 118').click();
  await app.getByLabel('Page number').fill('119');
  await button(app, 'Go').click();
  await expect(app.getByRole('alert')).toHaveText('Enter a number from 1 to 118.');
  await app.getByLabel('Page number').fill('118');
  await button(app, 'Go').click();
  await button(app, 'Close').click();
  await expect(drawn(app, 118)).toBeInViewport();
  await expect.poll(picturesHeld).toBe(2);

  await button(app, 'Back').click();
  await expect.poll(picturesHeld).toBe(0);
});

test('a password is asked for each time, until the owner has it remembered', async ({ app }) => {
  await stockVault(app, { title: 'Payslip', pages: [await makePdf({ password: 'pässwört' })] });
  async function enter(password: string) {
    await app.getByLabel('Password').fill(password);
    await button(app, 'Open').click();
  }

  await openRow(app, 'Payslip');
  await enter('passwort');
  await expect(app.getByRole('alert')).toContainText("That password doesn't open it");
  await enter('pässwört');
  await expect(drawn(app, 1)).toBeVisible();

  await button(app, 'Back').click();
  await openRow(app, 'Payslip');
  await app.getByRole('switch', { name: 'Remember it in the vault' }).click();
  await enter('pässwört');
  await expect(drawn(app, 1)).toBeVisible();

  await button(app, 'Back').click();
  await openRow(app, 'Payslip');
  await expect(drawn(app, 1)).toBeVisible();
});

test('a page whose file is lost says so, and is not shared', async ({ app }) => {
  await stockVault(app, { title: 'Policy', number: 'HM-4471', pages: [await makePhoto()] });
  await app.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('vault');
    for await (const name of folder.keys()) await folder.removeEntry(name);
  });

  await openRow(app, 'Policy');
  await expect(app.getByText('This page is damaged')).toBeVisible();
  await expect(app.getByText('HM-4471')).toBeVisible();
  await button(app, 'Share').click();
  await button(app, 'Share original').click();
  await expect(app.getByRole('alert')).toContainText('This page is damaged');
});
