import type { Worker as Tesseract } from 'tesseract.js';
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
  /** Starts Tesseract on first use. One job has it at a time. */
  tesseract(): Promise<Tesseract>;
}
