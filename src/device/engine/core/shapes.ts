import type { Box, Corners, Point, Size } from '@/model/geometry';

export const WHOLE: Box = { x: 0, y: 0, width: 1, height: 1 };

export function cornersOf({ x, y, width, height }: Box): Corners {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

/** The smallest upright box that holds `box` once each of its points has been moved. */
export function movedBox(box: Box, move: (point: Point) => Point): Box {
  const points = cornersOf(box).map(move);
  const xs = points.map((point) => point.x);
  const ys = points.map((point) => point.y);
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

export function cross(a: Point, b: Point): number {
  return a.x * b.y - a.y * b.x;
}

/** Corners that cross, fold inwards or lie on one line are no view of a sheet of paper. */
export function isConvex([p0, p1, p2, p3]: Corners): boolean {
  const bend = (a: Point, b: Point, c: Point): number =>
    cross({ x: b.x - a.x, y: b.y - a.y }, { x: c.x - b.x, y: c.y - b.y });
  return Math.min(bend(p0, p1, p2), bend(p1, p2, p3), bend(p2, p3, p0), bend(p3, p0, p1)) > 0;
}

/** Where a point lands when its picture is turned clockwise by right angles. */
export function turnPoint({ x, y }: Point, degrees: number): Point {
  return degrees === 0 ? { x, y } : turnPoint({ x: 1 - y, y: x }, degrees - 90);
}

export function turnSize({ width, height }: Size, degrees: number): Size {
  return degrees % 180 === 0 ? { width, height } : { width: height, height: width };
}
