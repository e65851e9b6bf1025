import { MEGABYTE, type Bytes } from './bytes';
import { VaultError } from './errors';
import type { Corners, Rotation } from './geometry';

export const MAX_FILE_BYTES = 25 * MEGABYTE;
export const MAX_PAGES = 20;

/** One file of a document. The pages inside a PDF are its *sheets*; a photo has one sheet. */
export interface Page {
  id: string;
  kind: 'image' | 'pdf';
  /** The sealed file's name. A file is written once and belongs to one document. */
  filePath: string;
  mime: string;
  sizeBytes: number;
  /** Unsigned. Stored so that writing a zip need not touch every byte. */
  crc32: number;
  /** In hexadecimal. It recognises a file that is already in the vault. */
  sha256: string;
  /** On the photo as its EXIF orientation shows it. Applied before `rotation`. */
  crop?: Corners;
  rotation?: Rotation;
  /** A PDF's password, if the owner asked the vault to remember it. */
  password?: string;
}

/** A file from outside the vault. Its size is known before any of it is read. */
export interface IncomingFile {
  name: string;
  size: number;
  read(): Promise<Bytes>;
  /** Removes the plain copy, where a picker or the camera made one. */
  discard?(): Promise<void>;
}

/** Throws where these pages can't stand in one document. */
export function checkPages(pages: readonly Pick<Page, 'kind'>[]): void {
  if (pages.length > MAX_PAGES) throw new VaultError('too-many-pages');
  if (new Set(pages.map((page) => page.kind)).size > 1) throw new VaultError('mixed-pages');
}

/** Equal for pages that are drawn alike. What was derived from one holds for the other. */
export function appearanceOf({ filePath, crop, rotation = 0, password }: Page): string {
  return JSON.stringify([filePath, crop, rotation, password]);
}
