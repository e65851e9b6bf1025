import { median } from '@/model/median';
import type { GreyImage } from './greyImage';

/** The columns of one character, in the picture of a line of a machine-readable zone. */
export interface Cell {
  left: number;
  right: number;
  /** A filler points right where the line is upside down. */
  filler: '<' | '>' | undefined;
}

interface Match {
  filler: Cell['filler'];
  likeness: number;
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
const SHIFTS = [-3, -1, 1, 3];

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

function productOf(a: Float32Array, b: Float32Array): number {
  let sum = 0;
  for (let at = 0; at < a.length; at++) sum += a[at]! * b[at]!;
  return sum;
}

/** The distance at which the columns repeat, if they do. Only a fixed-width typeface has one. */
function pitchOf(columns: number[]): number | undefined {
  const mean = columns.reduce((sum, ink) => sum + ink, 0) / columns.length;
  const centred = Float32Array.from(columns, (ink) => ink - mean);
  const likeness = Array.from({ length: LETTER_PIXELS * 1.45 }, (_, shift) =>
    productOf(centred.subarray(shift), centred),
  );
  let best = { pitch: 0, rise: 0 };
  for (let pitch = LETTER_PIXELS / 2; pitch < likeness.length; pitch++) {
    const rise = likeness[pitch]! - Math.min(...likeness.slice(0, pitch));
    if (rise > best.rise) best = { pitch, rise };
  }
  return best.rise > likeness[0]! * 0.3 ? best.pitch : undefined;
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
function sampled(pitch: number, ink: (x: number, y: number) => number): Float32Array {
  const values: number[] = [];
  for (let y = -LETTER_PIXELS * 0.6; y <= LETTER_PIXELS * 0.6; y += 2) {
    for (let step = -5; step <= 5; step++) values.push(ink((step * pitch) / 11, y));
  }
  const mean = values.reduce((a, b) => a + b) / values.length;
  const length = Math.sqrt(values.reduce((sum, value) => sum + (value - mean) ** 2, 0)) || 1;
  return new Float32Array(values.map((value) => (value - mean) / length));
}

function distanceToStroke(x: number, y: number, [fromX, fromY, toX, toY]: Stroke): number {
  const [alongX, alongY] = [toX - fromX, toY - fromY];
  const share = ((x - fromX) * alongX + (y - fromY) * alongY) / (alongX ** 2 + alongY ** 2);
  const nearest = Math.min(Math.max(share, 0), 1);
  return Math.hypot(x - fromX - nearest * alongX, y - fromY - nearest * alongY);
}

function drawn(strokes: Stroke[], pitch: number, facing: 1 | -1): Float32Array {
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

function fillerFinder(image: GreyImage, pitch: number): (centre: number) => Match {
  const shapes = ([1, -1] as const).flatMap((facing) => [
    { filler: facing > 0 ? ('<' as const) : ('>' as const), samples: drawn(FILLER, pitch, facing) },
    ...LOOKALIKES.map((strokes) => ({ filler: undefined, samples: drawn(strokes, pitch, facing) })),
  ]);
  return (centre) => {
    let best: Match = { filler: undefined, likeness: 0.6 };
    for (const across of SHIFTS) {
      for (const down of SHIFTS) {
        const seen = sampled(pitch, (x, y) =>
          inkAt(image, Math.round(centre + across + x), Math.round(image.height / 2 + down + y)),
        );
        for (const { filler, samples } of shapes) {
          const likeness = productOf(samples, seen);
          if (likeness > best.likeness) best = { filler, likeness };
        }
      }
    }
    return best;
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
  const isInked = ({ ink }: { ink: number }): boolean => ink > faintest;
  // Glare may wash out a character in the middle, which still has its column.
  const inked = cells.slice(cells.findIndex(isInked), cells.findLastIndex(isInked) + 1);
  if (inked.length < 26 || inked.length > 52) return [];
  const fillerAt = fillerFinder(image, pitch);
  const matches = inked.map(({ left, right }) => ({
    left,
    right,
    ...fillerAt((left + right) / 2),
  }));
  // A blurred "4" or "6" is somewhat like a filler, but less so than the line's real ones.
  const least =
    Math.max(median(matches.filter(({ filler }) => filler).map(({ likeness }) => likeness)), 0.76) -
    0.12;
  return matches.map(({ left, right, filler, likeness }) => ({
    left,
    right,
    filler: likeness > least ? filler : undefined,
  }));
}
