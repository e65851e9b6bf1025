import { MEGABYTE, type Bytes } from './bytes';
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
