import type { Bytes } from '@/model/bytes';
import type { Rotation, Size } from '@/model/geometry';
import type { Word } from '@/model/sheetText';
import type { Canvas, CreateCanvas, Sheet } from '../sheet';
import type { StartLibheif } from './heic';

export type Bitmap = CanvasImageSource & Size & { close?(): void };

/** All that differs between a web worker and Node. */
export interface EngineHost {
  createCanvas: CreateCanvas;
  /** Decodes a JPEG, PNG or WebP, upright by its EXIF orientation. */
  decodeImage(bytes: Bytes): Promise<Bitmap>;
  encodeJpeg(canvas: Canvas, quality: number): Promise<Bytes>;
  /** A file that scripts/build-engine.mjs ships. */
  loadAsset(name: string): Promise<Bytes>;
  /** libheif is under the LGPL, so it is loaded from its own files and never bundled. */
  startLibheif: StartLibheif;
  afterJob?: () => Promise<void>;
}

export interface FileSheet extends Sheet {
  /** The words that the file itself holds as text, placed as after a further `rotation`. */
  words(rotation?: Rotation): Promise<Word[]>;
}

export interface OpenFile {
  kind: 'image' | 'pdf';
  sheetCount: number;
  sheet(index: number): Promise<FileSheet>;
  close(): Promise<void>;
}
