import type { Box } from './geometry';

export interface Word {
  text: string;
  /** Its place on the sheet as the owner sees it. */
  box: Box;
  /** From 0 to 1. */
  confidence: number;
}

/** The words of a photo or of one page of a PDF. */
export interface SheetText {
  origin: 'text-layer' | 'ocr';
  /** Width divided by height. */
  aspect: number;
  words: Word[];
}
