import type { Box, Corners, Point, Size } from '@/model/geometry';
import { blankCanvas, contextOf, longSideOf, pixelsOf, regionSize } from './canvas';
import type { EngineHost, FileSheet } from './host';
import { cornersOf, cross, isConvex, movedBox, WHOLE } from './shapes';

/** A phone's main camera, in lengths of the photo's longer side. */
const FOCAL_LENGTH = 0.8;

/** One side of the paper in homogeneous coordinates: `depth` is how far it leans away. */
type Axis = Point & { depth: number };

function axesOf([p0, p1, p2, p3]: Corners): [across: Axis, down: Axis] {
  const skew = { x: p0.x - p1.x + p2.x - p3.x, y: p0.y - p1.y + p2.y - p3.y };
  const right = { x: p1.x - p2.x, y: p1.y - p2.y };
  const bottom = { x: p3.x - p2.x, y: p3.y - p2.y };
  const axis = (end: Point, depth: number): Axis => ({
    x: end.x * (1 + depth) - p0.x,
    y: end.y * (1 + depth) - p0.y,
    depth,
  });
  return [
    axis(p1, cross(skew, bottom) / cross(right, bottom)),
    axis(p3, cross(right, skew) / cross(right, bottom)),
  ];
}

/** The perspective map that takes the unit square to four corners. */
function perspective(corners: Corners): (point: Point) => Point {
  const [p0] = corners;
  const [across, down] = axesOf(corners);
  return ({ x, y }) => {
    const depth = across.depth * x + down.depth * y + 1;
    return {
      x: (across.x * x + down.x * y + p0.x) / depth,
      y: (across.y * x + down.y * y + p0.y) / depth,
    };
  };
}

/** The paper's true proportions, without foreshortening, at the scale of its nearest corner. */
function straightenedSize(photo: Size, corners: Corners): Size {
  const [across, down] = axesOf(corners);
  const nearest = 1 + Math.min(0, across.depth) + Math.min(0, down.depth);
  const pixels = ({ x, y, depth }: Axis): number => {
    const length = Math.hypot(
      (x - depth / 2) * photo.width,
      (y - depth / 2) * photo.height,
      depth * FOCAL_LENGTH * longSideOf(photo),
    );
    return Math.max(1, Math.round(length / nearest));
  };
  return { width: pixels(across), height: pixels(down) };
}

/** Fills `target` with the part of `source` that lies between `corners`, sampled bilinearly. */
function warp(source: ImageData, corners: Corners, target: ImageData): void {
  const toSource = perspective(corners);
  const { data: from, width: sourceWidth, height: sourceHeight } = source;
  const { data: to, width, height } = target;
  for (let row = 0, at = 0; row < height; row++) {
    for (let column = 0; column < width; column++, at += 4) {
      const point = toSource({ x: (column + 0.5) / width, y: (row + 0.5) / height });
      const x = Math.max(0, point.x * sourceWidth - 0.5);
      const y = Math.max(0, point.y * sourceHeight - 0.5);
      const left = Math.floor(x);
      const top = Math.floor(y);
      const toRight = left + 1 < sourceWidth ? 4 : 0;
      const toBelow = top + 1 < sourceHeight ? sourceWidth * 4 : 0;
      for (let channel = 0; channel < 3; channel++) {
        const above = (top * sourceWidth + left) * 4 + channel;
        const below = above + toBelow;
        const upper = from[above]! + (from[above + toRight]! - from[above]!) * (x - left);
        const lower = from[below]! + (from[below + toRight]! - from[below]!) * (x - left);
        to[at + channel] = upper + (lower - upper) * (y - top);
      }
    }
  }
}

function within(box: Box, { x, y }: Point): Point {
  return { x: (x - box.x) / box.width, y: (y - box.y) / box.height };
}

/** The paper between four corners of a photo, as if it had been seen from straight above. */
export function cropped(host: EngineHost, photo: FileSheet, corners: Corners): FileSheet {
  // A crop that makes no sense must not hide the page.
  if (!isConvex(corners)) return photo;
  const size = straightenedSize(photo.size, corners);
  const toPhoto = perspective(corners);
  return {
    size,
    words: photo.words,

    async draw(longSide, region = WHOLE) {
      const shape = regionSize(size, region);
      const canvas = blankCanvas(host, shape, longSide);
      // The photo is first drawn at the result's scale, because bilinear samples would skip pixels.
      const bounds = movedBox(region, toPhoto);
      const scale = longSideOf(canvas) / longSideOf(shape);
      const drawn = await photo.draw(longSideOf(regionSize(photo.size, bounds)) * scale, bounds);

      const target = pixelsOf(canvas);
      const onDrawn = cornersOf(region).map((point) => within(bounds, toPhoto(point)));
      warp(pixelsOf(drawn), onDrawn as Corners, target);
      contextOf(canvas).putImageData(target, 0, 0);
      return canvas;
    },
  };
}
