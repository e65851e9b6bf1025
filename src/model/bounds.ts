import type { Box } from './geometry';

/** A rectangle by its edges, in any unit. */
export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const widthOf = (bounds: Bounds): number => bounds.right - bounds.left;
export const heightOf = (bounds: Bounds): number => bounds.bottom - bounds.top;
export const centreX = (bounds: Bounds): number => (bounds.left + bounds.right) / 2;
export const centreY = (bounds: Bounds): number => (bounds.top + bounds.bottom) / 2;

export function boundsOf({ x, y, width, height }: Box): Bounds {
  return { left: x, top: y, right: x + width, bottom: y + height };
}

export function boxOf(bounds: Bounds): Box {
  return { x: bounds.left, y: bounds.top, width: widthOf(bounds), height: heightOf(bounds) };
}

/** Takes at least one. */
export function boundsAround(all: Bounds[]): Bounds {
  const { left, top, right, bottom } = all[0]!;
  const around = { left, top, right, bottom };
  for (const bounds of all) {
    around.left = Math.min(around.left, bounds.left);
    around.top = Math.min(around.top, bounds.top);
    around.right = Math.max(around.right, bounds.right);
    around.bottom = Math.max(around.bottom, bounds.bottom);
  }
  return around;
}

export function overlap(a: Bounds, b: Bounds): boolean {
  return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}
