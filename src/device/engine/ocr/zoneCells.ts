import { median } from '@/model/median';
import type { GreyImage } from './greyImage';

/** The columns of one character, in the picture of a line of a machine-readable zone. */
export interface Cell {
  left: number;
  right: number;
  /** A filler points right where the line is upside down. */
  filler: '<' | '>' | undefined;
}

type Stroke = [fromX: number, fromY: number, toX: number, toY: number];

/** How high the letters of a picture given to `findCells` are. */
export const LETTER_PIXELS = 30;

/** The lower halves of the filler and of the letters most like it, in pitches and letter heights. */
const FILLER: Stroke[] = [[-0.27, 0, 0.27, 0.35]];
const LOOKALIKES: Stroke[][] = [
  [
    [-0.25, 0, -0.25, 0.42],
    [-0.2, 0, 0.27, 0.42],
  ],
  [
    [-0.22, 0, -0.2, 0.25],
    [-0.2, 0.25, 0, 0.41],
    [0, 0.41, 0.22, 0.32],
  ],
];
const STROKE_PIXELS = 3.2;
const SHIFTS = [-3, -1.5, 0, 1.5, 3];

/** The rows of a line's view that hold its letters. */
function letterRows({ height }: GreyImage): [top: number, bottom: number] {
  return [Math.round(height * 0.2), Math.round(height * 0.8)];
}

/** Squared, so that a pale pattern counts for little. */
function inkAt({ width, data }: GreyImage, x: number, y: number): number {
  return (255 - (data[y * width + x] ?? 255)) ** 2 / 255;
}

function inkByColumn(image: GreyImage): number[] {
  const [top, bottom] = letterRows(image);
  return Array.from({ length: image.width }, (_, x) => {
    let ink = 0;
    for (let y = top; y < bottom; y++) ink += inkAt(image, x, y);
    return ink;
  });
}

/** The distance at which the columns repeat, if they do. Only a fixed-width typeface has one. */
function pitchOf(columns: number[]): number | undefined {
  const mean = columns.reduce((sum, ink) => sum + ink, 0) / columns.length;
  const likeness = (shift: number): number =>
    columns.slice(shift).reduce((sum, ink, x) => sum + (ink - mean) * (columns[x]! - mean), 0);
  let best = { pitch: 0, score: 0 };
  for (let pitch = Math.round(LETTER_PIXELS * 0.6); pitch < LETTER_PIXELS * 1.45; pitch++) {
    const score = likeness(pitch) - likeness(pitch >> 1);
    if (score > best.score) best = { pitch, score };
  }
  return best.score > likeness(0) * 0.25 ? best.pitch : undefined;
}

/** Cuts through as little ink as it can, at about that pitch: perspective makes it drift. */
function cutsAt(columns: number[], pitch: number): number[] {
  const stiffness = median(columns) * 0.02;
  const play = Math.round(pitch * 0.2);
  const costs: number[] = [];
  const previous: number[] = [];
  columns.forEach((ink, x) => {
    costs[x] = x < pitch ? ink : Infinity;
    previous[x] = -1;
    for (let step = pitch - play; step <= Math.min(pitch + play, x); step++) {
      const cost = costs[x - step]! + ink + stiffness * (step - pitch) ** 2;
      if (cost < costs[x]!) [costs[x], previous[x]] = [cost, x - step];
    }
  });
  const cuts: number[] = [];
  for (let x = costs.lastIndexOf(Math.min(...costs.slice(-pitch))); x >= 0; x = previous[x]!)
    cuts.unshift(x);
  return cuts;
}

/** Samples a cell around its centre, scaled so that two results' product is their correlation. */
function sampled(pitch: number, ink: (x: number, y: number) => number): number[] {
  const values: number[] = [];
  for (let y = -LETTER_PIXELS * 0.6; y <= LETTER_PIXELS * 0.6; y += 2) {
    for (let step = -5; step <= 5; step++) values.push(ink((step * pitch) / 11, y));
  }
  const mean = values.reduce((a, b) => a + b) / values.length;
  const length = Math.sqrt(values.reduce((sum, value) => sum + (value - mean) ** 2, 0)) || 1;
  return values.map((value) => (value - mean) / length);
}

function distanceToStroke(x: number, y: number, [fromX, fromY, toX, toY]: Stroke): number {
  const [alongX, alongY] = [toX - fromX, toY - fromY];
  const share = ((x - fromX) * alongX + (y - fromY) * alongY) / (alongX ** 2 + alongY ** 2);
  const nearest = Math.min(Math.max(share, 0), 1);
  return Math.hypot(x - fromX - nearest * alongX, y - fromY - nearest * alongY);
}

function drawn(strokes: Stroke[], pitch: number, facing: 1 | -1): number[] {
  const inPixels = strokes.map(([a, b, c, d]): Stroke => [
    a * pitch,
    b * LETTER_PIXELS,
    c * pitch,
    d * LETTER_PIXELS,
  ]);
  return sampled(pitch, (x, y) => {
    const distance = Math.min(
      ...inPixels.map((stroke) => distanceToStroke(x * facing, Math.abs(y), stroke)),
    );
    return Math.exp(-((distance / STROKE_PIXELS) ** 2));
  });
}

function fillerFinder(image: GreyImage, pitch: number): (centre: number) => Cell['filler'] {
  const shapes = ([1, -1] as const).flatMap((facing) => [
    { filler: facing > 0 ? ('<' as const) : ('>' as const), samples: drawn(FILLER, pitch, facing) },
    ...LOOKALIKES.map((strokes) => ({ filler: undefined, samples: drawn(strokes, pitch, facing) })),
  ]);
  return (centre) => {
    let best: { filler: Cell['filler']; likeness: number } = { filler: undefined, likeness: 0.68 };
    for (const across of SHIFTS) {
      for (const down of SHIFTS) {
        const seen = sampled(pitch, (x, y) =>
          inkAt(image, Math.round(centre + across + x), Math.round(image.height / 2 + down + y)),
        );
        for (const { filler, samples } of shapes) {
          const likeness = samples.reduce((sum, value, at) => sum + value * seen[at]!, 0);
          if (likeness > best.likeness) best = { filler, likeness };
        }
      }
    }
    return best.filler;
  };
}

/** A line's characters, or none where it isn't as long and as evenly spaced as a zone's. */
export function findCells(image: GreyImage): Cell[] {
  const columns = inkByColumn(image);
  const pitch = pitchOf(columns);
  if (!pitch) return [];
  const cuts = cutsAt(columns, pitch);
  const cells = cuts.slice(1).map((right, at) => {
    const left = cuts[at]!;
    return { left, right, ink: columns.slice(left, right).reduce((a, b) => a + b) };
  });
  const faintest = median(cells.map(({ ink }) => ink)) * 0.2;
  const inked = cells.filter(({ ink }) => ink > faintest);
  if (inked.length < 26 || inked.length > 52) return [];
  const fillerAt = fillerFinder(image, pitch);
  return inked.map(({ left, right }) => ({ left, right, filler: fillerAt((left + right) / 2) }));
}
