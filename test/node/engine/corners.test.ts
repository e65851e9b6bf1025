import { expect, test } from 'vitest';
import { nodeEngine } from '@/device/engine/node';
import type { Corners } from '@/model/geometry';
import { drawPaper, makePhoto, sourceOf } from '../../support/files';
import { inspect } from '../../support/pictures';
import { UPRIGHT } from './awkwardFiles';
import { judgeCorners, makeScene } from './scenes';

const engine = nodeEngine();

const cornersAt = (...places: [number, number][]) => places.map(([x, y]) => ({ x, y })) as Corners;

test('a crop undoes the perspective', async () => {
  const paper = drawPaper({ lines: [], width: 600, height: 400 });
  paper.getContext('2d').fillRect(285, 190, 30, 20);
  for (const seed of [1, 2, 3]) {
    const { bytes, corners } = await makeScene(seed, paper);
    const picture = await inspect(await engine.thumbnail(sourceOf(bytes, { crop: corners })));
    expect(picture.corners).toEqual(UPRIGHT);
    expect(picture.width / picture.height).toBeCloseTo(1.5, 1);
    expect(picture.darkShare({ x: 0.483, y: 0.483, width: 0.036, height: 0.036 }, 70)).toBe(1);
  }
});

test('a crop is taken from the upright photo, and then turned', async () => {
  const crop = cornersAt([0.5, 0], [1, 0], [1, 0.5], [0.5, 0.5]);
  const source = sourceOf(await makePhoto({ orientation: 8 }), { crop, rotation: 90 });
  const corners = ['white', 'white', 'blue', 'white'];
  const whole = await engine.render(source, { sheet: 0, longSide: 4096 });
  expect(await inspect(whole)).toMatchObject({ width: 400, height: 600, corners });

  const region = { x: 0.85, y: 0.9, width: 0.15, height: 0.1 };
  const part = await engine.render(source, { sheet: 0, longSide: 4096, region });
  expect((await inspect(part)).corners).toEqual(Array(4).fill('blue'));
});

test('corners that enclose no page leave the photo whole', async () => {
  const crop = cornersAt([0, 0], [1, 1], [1, 0], [0, 1]);
  const picture = await engine.thumbnail(sourceOf(await makePhoto(), { crop }));
  expect((await inspect(picture)).corners).toEqual(UPRIGHT);
});

test('the corners of paper on a table are found, and never wrongly', async () => {
  const verdicts = [];
  for (let seed = 100; seed < 108; seed++) {
    const scene = await makeScene(seed);
    // The owner's own turn makes no difference to where the corners are.
    const found = await engine.findCorners(sourceOf(scene.bytes, { rotation: 90 }));
    verdicts.push(judgeCorners(found, scene.corners));
  }
  expect(verdicts).not.toContain('wrong');
  expect(verdicts.filter((verdict) => verdict === 'right').length).toBeGreaterThanOrEqual(7);
});

test('a portrait on a card that fills the photo is not taken for the card', async () => {
  const card = drawPaper({ lines: Array(8).fill('Valid until 2031') });
  card.getContext('2d').fillRect(500, 150, 420, 520);
  const source = sourceOf(new Uint8Array(await card.encode('jpeg')));
  expect(await engine.findCorners(source)).toBeUndefined();
});
