import type { Box } from './geometry';

export interface Word {
  text: string;
  /** Its place on the sheet as the owner sees it. */
  box: Box;
  /**
   * Its place once the text is turned level, on axes of one scale with any origin. Absent where
   * nothing was turned.
   */
  uprightBox?: Box;
  /** From 0 to 1. */
  confidence: number;
}

/** The words of a photo or of one page of a PDF. */
export interface SheetText {
  origin: 'text-layer' | 'ocr';
  /** Width divided by height. */
  aspect: number;
  words: Word[];
  /** Set where only the machine-readable zone was read, or only the lines that hold numbers. */
  part?: 'zone' | 'numbers';
}
