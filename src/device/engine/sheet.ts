import type { Page } from 'tesseract.js';
import type { Box, Size } from '@/model/geometry';

/** In Node this is @napi-rs/canvas, which has the same drawing interface. */
export type Canvas = OffscreenCanvas;

export type CreateCanvas = (width: number, height: number) => Canvas;

/** A photo or one page of a PDF. */
export interface Sheet {
  /** In pixels for a photo, in points for a PDF. */
  size: Size;
  /** Draws the sheet, or a part of it, on white. The result's longer side is `longSide`. */
  draw(longSide: number, region?: Box): Promise<Canvas>;
}

export interface OcrTools {
  createCanvas: CreateCanvas;
  /** One run of Tesseract over a PGM or PNG file. `parameters` last for that run alone. */
  recognize(image: Uint8Array, parameters: Record<string, string>): Promise<Pick<Page, 'blocks'>>;
}

/** Gives back a canvas's pixels now. The garbage collector would let several pages pile up first. */
export function release(canvas: Canvas): void {
  canvas.width = canvas.height = 1;
}
