import { createCanvas, type Canvas } from '@napi-rs/canvas';
import type { Corners } from '@/model/geometry';
import { seededRandom } from '../../../dev/random';
import { drawPaper } from '../../support/files';

const [WIDTH, HEIGHT] = [800, 600];
const FOCAL_LENGTH = 700;

type Between = (least: number, most: number) => number;

function seeded(seed: number): Between {
  const random = seededRandom(seed);
  return (least, most) => least + (most - least) * random.next();
}

/** A table of some colour, with a grain and a few things lying on it. */
function drawTable(between: Between) {
  const canvas = createCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d');
  const [hue, lightness] = [between(0, 360), between(12, 78)];
  const colour = (h: number, l: number) => `hsl(${Math.round(h)}, 25%, ${Math.round(l)}%)`;
  context.fillStyle = colour(hue, lightness);
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.rotate(between(-0.3, 0.3));
  for (let streaks = between(0, 120); streaks > 0; streaks--) {
    context.fillStyle = colour(hue, lightness + between(-7, 7));
    context.fillRect(between(-400, WIDTH), between(-200, 800), between(100, 900), between(1, 9));
  }
  for (let things = between(-1, 4); things > 0; things--) {
    context.rotate(between(-0.4, 0.4));
    context.fillStyle = colour(between(0, 360), between(5, 80));
    context.fillRect(between(0, WIDTH), between(0, HEIGHT), between(10, 260), between(10, 130));
  }
  context.resetTransform();
  return canvas;
}

function drawDocument(between: Between) {
  const [width, height] = between(0, 1) < 0.5 ? [420, 594] : [642, 405];
  const lines = Array.from(
    { length: between(2, 14) },
    () => 'The holder is insured until May 2031',
  );
  const paper = drawPaper({ lines, width, height });
  const context = paper.getContext('2d');
  context.strokeRect(width * 0.08, height * 0.13, width * 0.84, height * between(0.3, 0.8));
  context.fillStyle = '#556';
  if (between(0, 1) < 0.5) context.fillRect(width * 0.66, height * 0.3, width / 4, height * 0.45);
  return paper;
}

/** Projects each pixel of the paper through a pinhole camera that is held askew. */
function photograph(table: Canvas, paper: Canvas, between: Between): Corners {
  const [turn, pitch, yaw] = [between(-0.35, 0.35), between(-0.45, 0.45), between(-0.3, 0.3)];
  const distance = (paper.height > paper.width ? 1000 : 880) * between(1, 1.2);
  const centre = { x: WIDTH / 2 + between(-40, 40), y: HEIGHT / 2 + between(-10, 10) };
  const project = (column: number, row: number) => {
    const [u, v] = [column - paper.width / 2, row - paper.height / 2];
    const x = u * Math.cos(turn) - v * Math.sin(turn);
    const y = u * Math.sin(turn) + v * Math.cos(turn);
    const scale = FOCAL_LENGTH / (distance + x * Math.sin(yaw) + y * Math.sin(pitch));
    return { x: centre.x + x * Math.cos(yaw) * scale, y: centre.y + y * Math.cos(pitch) * scale };
  };

  const { width, height } = paper;
  const scene = table.getContext('2d').getImageData(0, 0, WIDTH, HEIGHT);
  const from = new Uint32Array(
    paper.getContext('2d').getImageData(0, 0, width, height).data.buffer,
  );
  const to = new Uint32Array(scene.data.buffer);
  from.forEach((pixel, at) => {
    const { x, y } = project((at % width) + 0.5, Math.floor(at / width) + 0.5);
    to[Math.floor(y) * WIDTH + Math.floor(x)] = pixel;
  });
  table.getContext('2d').putImageData(scene, 0, 0);

  const corners = [project(0, 0), project(width, 0), project(width, height), project(0, height)];
  return corners.map(({ x, y }) => ({ x: x / WIDTH, y: y / HEIGHT })) as Corners;
}

function castShadow(canvas: Canvas, between: Between) {
  const context = canvas.getContext('2d');
  const [x, y] = [between(0, WIDTH), between(0, HEIGHT)];
  const shadow = context.createLinearGradient(x, y, x + between(30, 300), y + between(-200, 200));
  shadow.addColorStop(0, 'rgba(0, 0, 0, 0)');
  shadow.addColorStop(1, `rgba(0, 0, 0, ${between(0, 0.5).toFixed(2)})`);
  context.fillStyle = shadow;
  context.fillRect(0, 0, WIDTH, HEIGHT);
}

/** A photo of a document on a table, and its true corners. */
export async function makeScene(seed: number, paper?: Canvas) {
  const between = seeded(seed);
  const canvas = drawTable(between);
  const corners = photograph(canvas, paper ?? drawDocument(between), between);
  castShadow(canvas, between);
  return { bytes: new Uint8Array(await canvas.encode('jpeg', 80)), corners };
}

/** Right means that every corner is within 2% of the photo's size of the true one. */
export function judgeCorners(found: Corners | undefined, truth: Corners) {
  if (!found) return 'silent';
  const misses = found.map(({ x, y }, at) => Math.hypot(x - truth[at]!.x, y - truth[at]!.y));
  return Math.max(...misses) < 0.02 ? 'right' : 'wrong';
}
