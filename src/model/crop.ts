import type { Box, Corners, Point } from './geometry';

export const WHOLE_PICTURE: Corners = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

/** Twice the area of the triangle at a corner. Below this, a crop would hold next to nothing. */
const LEAST_TURN = 0.002;

/** Keeps the corner on the picture. A move that would fold or dent the outline changes nothing. */
export function moveCorner(corners: Corners, index: number, to: Point): Corners {
  const within = (fraction: number): number => Math.min(1, Math.max(0, fraction));
  const moved = [...corners] as Corners;
  moved[index] = { x: within(to.x), y: within(to.y) };
  const turnsClockwise = (a: Point, at: number): boolean => {
    const [b, c] = [moved[(at + 1) % 4] as Point, moved[(at + 2) % 4] as Point];
    return (b.x - a.x) * (c.y - b.y) - (b.y - a.y) * (c.x - b.x) > LEAST_TURN;
  };
  return moved.every(turnsClockwise) ? moved : corners;
}

/** A line's box with a little of the paper around it, so that no letter touches the edge. */
export function withMargin({ x, y, width, height }: Box): Box {
  const above = Math.min(height * 0.4, 0.008);
  const beside = above * 2;
  const [left, top] = [Math.max(0, x - beside), Math.max(0, y - above)];
  const [right, bottom] = [Math.min(1, x + width + beside), Math.min(1, y + height + above)];
  return { x: left, y: top, width: right - left, height: bottom - top };
}
