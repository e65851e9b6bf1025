import { type Bounds, boundsAround, centreX, centreY, heightOf, widthOf } from '@/model/bounds';
import { median } from '@/model/median';
import type { Blot } from './marks';

/** A row of marks, on the axes of the straightened sheet. */
export interface TextLine extends Bounds {
  marks: Blot[];
  letterHeight: number;
  contrast: number;
  /** Perspective leaves each line a slope of its own. */
  slope: number;
  /** Where its middle crosses x = 0. */
  intercept: number;
}

interface Chain {
  marks: Blot[];
  right: number;
  middle: number;
  height: number;
}

/** In letter heights. */
const WIDEST_GAP = 1.7;

export function lineThrough(marks: Blot[]): TextLine {
  const heights = marks.map(heightOf).sort((a, b) => a - b);
  const letterHeight = heights[Math.floor(heights.length * 0.75)]!;
  const bounds = boundsAround(marks);
  const half = Math.ceil(marks.length / 2);
  const slopes = marks
    .slice(half)
    .map(
      (mark, at) =>
        (centreY(mark) - centreY(marks[at]!)) / Math.max(1, centreX(mark) - centreX(marks[at]!)),
    );
  const slope = slopes.length >= 4 ? median(slopes) : 0;
  const intercept = median(marks.map((mark) => centreY(mark) - slope * centreX(mark)));
  const contrast = median(marks.map((mark) => mark.contrast));
  return { ...bounds, marks, letterHeight, contrast, slope, intercept };
}

/** Chains marks of like height from left to right. */
export function findTextLines(marks: Blot[]): TextLine[] {
  const letters = marks
    .filter(
      (mark) => heightOf(mark) >= 5 && heightOf(mark) < 160 && widthOf(mark) < heightOf(mark) * 12,
    )
    .sort((a, b) => a.left - b.left);
  const chains: Chain[] = [];
  let open: Chain[] = [];
  for (const mark of letters) {
    const height = heightOf(mark);
    const middle = centreY(mark);
    open = open.filter((chain) => mark.left - chain.right < chain.height * WIDEST_GAP);
    let best: Chain | undefined;
    let leastMisfit = Infinity;
    for (const chain of open) {
      const taller = Math.max(height, chain.height);
      const offset = Math.abs(middle - chain.middle) / taller;
      const difference = Math.abs(height - chain.height) / taller;
      const misfit = offset + difference / 2 + 0.3 / chain.marks.length;
      if (offset < 0.4 && difference < 0.5 && misfit < leastMisfit)
        [best, leastMisfit] = [chain, misfit];
    }
    if (!best) {
      best = { marks: [], right: mark.right, middle, height };
      chains.push(best);
      open.push(best);
    }
    best.marks.push(mark);
    best.right = Math.max(best.right, mark.right);
    best.middle += (middle - best.middle) * 0.3;
    best.height += (height - best.height) * 0.3;
  }
  return chains
    .filter((chain) => chain.marks.length >= 2)
    .map((chain) => lineThrough(chain.marks))
    .filter((line) => widthOf(line) > line.letterHeight * 1.4);
}

/** Whether a line is long and even enough to be print, and not a pattern or a face. */
export function looksPrinted({ marks, letterHeight, slope, intercept }: TextLine): boolean {
  const inStep = marks.filter(
    (mark) =>
      Math.abs(centreY(mark) - slope * centreX(mark) - intercept) < letterHeight * 0.2 &&
      widthOf(mark) > letterHeight * 0.3,
  );
  return inStep.length >= 5 && inStep.length > marks.length * 0.6;
}

/** The same line on axes that are turned half round. */
export function upsideDown({ marks }: TextLine): TextLine {
  return lineThrough(
    marks
      .map(({ left, top, right, bottom, contrast }) => ({
        contrast,
        left: -right,
        top: -bottom,
        right: -left,
        bottom: -top,
      }))
      .reverse(),
  );
}
