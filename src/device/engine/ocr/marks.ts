import { type Bounds, heightOf, widthOf } from '@/model/bounds';
import { enlarged, extremes, type GreyImage, spread } from './greyImage';

/** A connected patch of ink: a letter, a few that run together, or a speck of something else. */
export interface Mark extends Bounds {
  runs: Run[];
  /** How much darker than the paper it is, from 0 to 1. */
  contrast: number;
}

/** A mark without its shape. */
export type Blot = Omit<Mark, 'runs'>;

interface Run {
  y: number;
  left: number;
  right: number;
  /** Leads towards the run that stands for the whole mark. */
  parent: Run | undefined;
}

const SQUARE = 10;
const FAINTEST_INK = 28;
const SMALLEST_MARK = 5;

/** The shades of the paper, square by square, and for each pixel the shade below which it is ink. */
function shadesOf(image: GreyImage): { paper: GreyImage; limits: Uint8Array } {
  const paper = spread(spread(extremes(image, SQUARE, 'lightest'), Math.max), Math.min);
  const darkest = spread(extremes(image, SQUARE, 'darkest'), Math.min);
  const data = paper.data.map(
    (shade, at) => shade - Math.max(FAINTEST_INK, (shade - darkest.data[at]!) / 2),
  );
  return { paper, limits: enlarged({ ...paper, data }, SQUARE, image) };
}

function rootOf(run: Run): Run {
  let root = run;
  while (root.parent) {
    root.parent = root.parent.parent ?? root.parent;
    root = root.parent;
  }
  return root;
}

export function findMarks(image: GreyImage): Mark[] {
  const { width, height, data } = image;
  const { paper, limits } = shadesOf(image);
  const runs: Run[] = [];
  let above = 0;
  for (let y = 0; y < height; y++) {
    const row = y * width;
    const rowStart = runs.length;
    for (let x = 0; x < width; x++) {
      if (data[row + x]! >= limits[row + x]!) continue;
      const left = x;
      while (x < width && data[row + x]! < limits[row + x]!) x++;
      const run: Run = { y, left, right: x, parent: undefined };
      while (above < rowStart && runs[above]!.right < left) above++;
      for (let other = above; other < rowStart && runs[other]!.left <= x; other++) {
        const theirs = rootOf(runs[other]!);
        const mine = rootOf(run);
        if (mine !== theirs) mine.parent = theirs;
      }
      runs.push(run);
    }
    above = rowStart;
  }

  const marks = new Map<Run, Mark>();
  for (const run of runs) {
    const root = rootOf(run);
    let mark = marks.get(root);
    if (!mark)
      marks.set(
        root,
        (mark = { left: run.left, top: run.y, right: 0, bottom: 0, runs: [], contrast: 0 }),
      );
    mark.left = Math.min(mark.left, run.left);
    mark.right = Math.max(mark.right, run.right);
    mark.bottom = run.y + 1;
    mark.runs.push(run);
    const x = (run.left + run.right) >> 1;
    const around = paper.data[Math.floor(run.y / SQUARE) * paper.width + Math.floor(x / SQUARE)]!;
    mark.contrast = Math.max(mark.contrast, (around - data[run.y * width + x]!) / 255);
  }
  return [...marks.values()].filter((mark) => {
    const size = Math.max(widthOf(mark), heightOf(mark));
    return size >= SMALLEST_MARK && size < Math.max(width, height) / 4;
  });
}

/** A mark's bounds on axes that are turned by that angle. */
export function turnedBounds({ runs, contrast }: Mark, angle: number): Blot {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity, contrast };
  const include = (x: number, y: number): void => {
    const along = x * cos + y * sin;
    const down = y * cos - x * sin;
    bounds.left = Math.min(bounds.left, along - 0.5);
    bounds.right = Math.max(bounds.right, along + 0.5);
    bounds.top = Math.min(bounds.top, down - 0.5);
    bounds.bottom = Math.max(bounds.bottom, down + 0.5);
  };
  for (const { y, left, right } of runs) {
    include(left + 0.5, y + 0.5);
    include(right - 0.5, y + 0.5);
  }
  return bounds;
}
