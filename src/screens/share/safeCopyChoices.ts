import type { Box, Point } from '@/model/geometry';

/** A black box. */
export interface Cover {
  /** From `sheetKey`. */
  sheetKey: string;
  box: Box;
}

/** All that the owner has chosen for a safe copy. */
export interface Choices {
  covers: Cover[];
  /** What Undo brings back, the latest last. */
  earlierCovers: Cover[][];
  /** Sheets, by `sheetKey`. */
  leftOut: ReadonlySet<string>;
  purpose: string;
  twoToAPage: boolean;
  maxBytes?: number;
}

export const UNTOUCHED: Choices = {
  covers: [],
  earlierCovers: [],
  leftOut: new Set(),
  purpose: '',
  twoToAPage: false,
};

export function sheetKey({ fileIndex, sheet }: { fileIndex: number; sheet: number }): string {
  return `${fileIndex}:${sheet}`;
}

export function withCovers(choices: Choices, covers: Cover[]): Choices {
  return { ...choices, covers, earlierCovers: [...choices.earlierCovers, choices.covers] };
}

export function undone(choices: Choices): Choices {
  const { covers, earlierCovers } = choices;
  return {
    ...choices,
    covers: earlierCovers.at(-1) ?? covers,
    earlierCovers: earlierCovers.slice(0, -1),
  };
}

const SMALLEST_SIDE = 0.01;

const within = (value: number, most: number): number => Math.min(Math.max(value, 0), most);

/** The part of the sheet between two opposite corners, never too small to see. */
export function boxBetween(one: Point, other: Point): Box {
  const span = (axis: keyof Point): [start: number, length: number] => {
    const start = within(Math.min(one[axis], other[axis]), 1 - SMALLEST_SIDE);
    const end = within(Math.max(one[axis], other[axis]), 1);
    return [start, Math.max(end - start, SMALLEST_SIDE)];
  };
  const [[x, width], [y, height]] = [span('x'), span('y')];
  return { x, y, width, height };
}

/** It stops at the sheet's edge and keeps its size. */
export function movedBy(box: Box, { x, y }: Point): Box {
  return { ...box, x: within(box.x + x, 1 - box.width), y: within(box.y + y, 1 - box.height) };
}

/** Moves its top left or its bottom right corner. */
export function resizedBy(box: Box, by: Point, corner: 'start' | 'end' = 'end'): Box {
  const end = { x: box.x + box.width, y: box.y + box.height };
  const [held, dragged] = corner === 'end' ? [box, end] : [end, box];
  return boxBetween(held, { x: dragged.x + by.x, y: dragged.y + by.y });
}

const NUDGE = 0.01;

/** One step of an arrow key. */
export function nudged(box: Box, arrow: Point, resizing: boolean): Box {
  return (resizing ? resizedBy : movedBy)(box, { x: arrow.x * NUDGE, y: arrow.y * NUDGE });
}
