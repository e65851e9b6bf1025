import type { Bytes } from '../bytes';
import type { Box, Corners, Size } from '../geometry';
import type { Page } from '../page';
import type { SheetText } from '../sheetText';

/** A file, and how the owner wants it shown. */
export interface PageSource extends Pick<Page, 'mime' | 'crop' | 'rotation' | 'password'> {
  /** The same key means the same bytes, so a file that is still open is not read again. */
  key: string;
  read(): Promise<Bytes>;
}

/** A JPEG of pixels alone, on white. */
export interface Picture extends Size {
  bytes: Bytes;
}

export interface RenderOptions {
  sheet: number;
  /** The result's longer side in pixels, at most 4096. A photo is never enlarged. */
  longSide: number;
  /** Draws this part of the sheet alone. */
  region?: Box;
  /** From 0 to 1. */
  quality?: number;
  /** Lines that repeat across the picture, as they do on a safe copy of the same sheet. */
  watermark?: string[];
}

export interface SafeCopyOptions {
  sheets: { source: PageSource; sheet: number; covered: Box[] }[];
  /** Lines that repeat across every page. */
  watermark: string[];
  /** Puts two sheets on each page, as for a card's front and back. */
  twoToAPage: boolean;
  /** The pixels are coarsened to fit. If they would be unreadable: `safe-copy-too-large`. */
  maxBytes?: number;
}

/**
 * Draws and reads photos and PDFs. Sheets count from 0, and come upright, cropped and turned as
 * the owner sees them. A job throws `pdf-needs-password`, `page-undrawable` or `engine-failed`.
 */
export interface PageEngine {
  sheetSizes(source: PageSource): Promise<Size[]>;
  render(source: PageSource, options: RenderOptions): Promise<Picture>;
  /** The first sheet, small enough for a row or a form's strip of pages. */
  thumbnail(source: PageSource): Promise<Picture>;
  /**
   * Pass 0 is a PDF's text layer and filled fields, and is empty for a photo. Each later pass is
   * another try at OCR. Gives `undefined` when no pass is left.
   */
  readText(source: PageSource, sheet: number, pass: number): Promise<SheetText | undefined>;
  /** The paper's corners on a photo, before any crop or rotation. */
  findCorners(source: PageSource): Promise<Corners | undefined>;
  /** A PDF of pixels, without a text layer or metadata. */
  safeCopy(options: SafeCopyOptions): Promise<Bytes>;
  /** Drops every open file and stops its workers. The next job starts them again. */
  forget(): Promise<void>;
}

export interface EnginePorts {
  engine: PageEngine;
}
