import type { Box, Size } from '@/model/geometry';
import type { Canvas } from '../sheet';
import type { EngineHost } from './host';

/** iOS draws nothing on a canvas of more than 4096² pixels. */
const MAX_LONG_SIDE = 4096;

/** A 1,200 dpi scan of an A4 page just fits. A small file can claim far more. */
export const MAX_IMAGE_PIXELS = 150_000_000;

export function longSideOf({ width, height }: Size): number {
  return Math.max(width, height);
}

export function regionSize(size: Size, region: Box): Size {
  return { width: size.width * region.width, height: size.height * region.height };
}

/** Where a whole sheet lies, in the canvas's pixels, when `region` of it fills the canvas. */
export function placeOfWhole(canvas: Canvas, region: Box): Box {
  const [width, height] = [canvas.width / region.width, canvas.height / region.height];
  return { x: -region.x * width, y: -region.y * height, width, height };
}

export function contextOf(canvas: Canvas): OffscreenCanvasRenderingContext2D {
  const context = canvas.getContext('2d');
  if (!context) throw new Error('There is no memory for another canvas');
  return context;
}

export function pixelsOf(canvas: Canvas): ImageData {
  return contextOf(canvas).getImageData(0, 0, canvas.width, canvas.height);
}

/** A white canvas in the proportions of `shape`. */
export function blankCanvas(host: EngineHost, shape: Size, longSide: number): Canvas {
  const scale = Math.min(longSide, MAX_LONG_SIDE) / longSideOf(shape);
  const pixels = (length: number): number => Math.max(1, Math.round(length * scale));
  const canvas = host.createCanvas(pixels(shape.width), pixels(shape.height));
  const context = contextOf(canvas);
  context.fillStyle = '#fff';
  context.fillRect(0, 0, canvas.width, canvas.height);
  return canvas;
}

export function refuseHugeImage({ width, height }: Size): void {
  if (width * height > MAX_IMAGE_PIXELS) throw new Error(`${width}×${height} pixels are too many`);
}
