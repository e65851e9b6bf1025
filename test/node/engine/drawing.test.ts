import { describe, expect, test, vi } from 'vitest';
import { nodeEngine } from '@/device/engine/node';
import { VaultError } from '@/model/errors';
import { makePdf, makePhoto, sourceOf } from '../../support/files';
import { inspect } from '../../support/pictures';
import { AWKWARD_FILES, BLACK_AND_WHITE, fixture, scanOf, UPRIGHT } from './awkwardFiles';

const engine = nodeEngine();
const FIRST = { sheet: 0, longSide: 240 };

test.each(AWKWARD_FILES)('%s is drawn upright and whole', async (_name, make, corners) => {
  const picture = await inspect(await engine.render(await make(), FIRST));
  expect(picture).toMatchObject({ width: 240, height: 160, corners });
});

test.each([
  [90, 800, ['white', 'red', 'blue', 'white']],
  [180, 1200, ['white', 'white', 'red', 'blue']],
  [270, 800, ['blue', 'white', 'white', 'red']],
] as const)('a turn of %i° is clockwise', async (rotation, width, corners) => {
  const source = sourceOf(await makePhoto(), { rotation });
  expect(await engine.sheetSizes(source)).toEqual([{ width, height: 2000 - width }]);
  expect((await inspect(await engine.thumbnail(source))).corners).toEqual(corners);
});

test('a region is a part of the sheet as it is turned', async () => {
  const scan = await scanOf(fixture('scan.jp2'), { Filter: 'JPXDecode' });
  const region = { x: 0.5, y: 0.75, width: 0.5, height: 0.25 };
  for (const source of [sourceOf(await makePhoto()), scan]) {
    const picture = await engine.render({ ...source, rotation: 90 }, { ...FIRST, region });
    const corners = ['white', 'white', 'blue', 'white'];
    expect(await inspect(picture)).toMatchObject({ width: 240, height: 180, corners });
  }
});

test('a photo is never enlarged', async () => {
  const picture = await engine.render(sourceOf(await makePhoto()), { sheet: 0, longSide: 3000 });
  expect(picture).toMatchObject({ width: 1200, height: 800 });
});

test('an open file is not read again until the engine forgets it', async () => {
  const bytes = await makePdf({ sheets: [['One'], ['Two']], rotation: 90 });
  const source = sourceOf(bytes, { read: vi.fn(async () => bytes) });
  expect(await engine.sheetSizes(source)).toEqual(Array(2).fill({ width: 842, height: 595 }));
  await engine.render(source, { ...FIRST, sheet: 1 });
  expect(source.read).toHaveBeenCalledTimes(1);
  await engine.forget();
  await engine.thumbnail(source);
  expect(source.read).toHaveBeenCalledTimes(2);
});

test('a locked PDF opens with its password alone', async () => {
  const source = sourceOf(await makePdf({ password: 'open sesame' }));
  expect(await engine.sheetSizes({ ...source, password: 'open sesame' })).toHaveLength(1);
  for (const password of [undefined, '', 'open barley']) {
    await expect(engine.thumbnail({ ...source, password })).rejects.toThrow('pdf-needs-password');
  }
});

describe('bad input', () => {
  const noise = new TextEncoder().encode('This is not what its name says.');

  test.each(['application/pdf', 'image/jpeg', 'image/heic'])(
    'a damaged %s is refused, and the next file is drawn',
    async (mime) => {
      await expect(engine.thumbnail(sourceOf(noise, { mime }))).rejects.toThrow('page-undrawable');
      const next = await engine.thumbnail(sourceOf(await makePhoto()));
      expect((await inspect(next)).corners).toEqual(UPRIGHT);
    },
  );

  test('a photo that claims billions of pixels is refused undecoded', async () => {
    const bytes = fixture('transparent.png');
    for (const offset of [16, 20]) new DataView(bytes.buffer).setUint32(offset, 60_000);
    await expect(engine.thumbnail(sourceOf(bytes, { mime: 'image/png' }))).rejects.toMatchObject({
      code: 'page-undrawable',
      cause: { message: '60000×60000 pixels are too many' },
    });
  });

  test('a scan that claims billions of pixels is left out of its sheet', async () => {
    const source = await scanOf(noise, { ...BLACK_AND_WHITE, Width: 90_000, Height: 90_000 });
    expect((await inspect(await engine.thumbnail(source))).corners).toEqual(Array(4).fill('white'));
  });

  test.each([
    [1e9, 1e8, { width: 4096, height: 410 }],
    [1, 1e7, { width: 1, height: 4096 }],
    [0.01, 0.001, { width: 4096, height: 410 }],
  ])('a sheet of %d by %d points is drawn within bounds', async (width, height, size) => {
    const source = sourceOf(await makePdf({ size: [width, height] }));
    expect(await engine.render(source, { sheet: 0, longSide: 1e6 })).toMatchObject(size);
  });

  test('a sheet that is not there is refused', async () => {
    const drawing = engine.render(sourceOf(await makePdf()), { ...FIRST, sheet: 1 });
    await expect(drawing).rejects.toThrow('page-undrawable');
  });

  test('a file that cannot be read keeps its own error', async () => {
    const source = sourceOf(noise, { read: () => Promise.reject(new VaultError('page-damaged')) });
    await expect(engine.thumbnail(source)).rejects.toThrow('page-damaged');
  });

  test('a font that does not load fails the job, and never gives a blank page', async () => {
    const drawing = nodeEngine('test/fixtures').thumbnail(sourceOf(await makePdf()));
    await expect(drawing).rejects.toThrow('engine-failed');
  });
});
