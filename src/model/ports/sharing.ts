import type { Bytes } from '../bytes';
import type { PageSource } from './engine';

export interface OutgoingFile {
  /** From `safeFileName`, and unlike the others that leave with it. */
  name: string;
  mime: string;
  read(): Promise<Bytes>;
}

/** `offered` says only that the share sheet has closed: it can't tell whether anything was sent. */
export type ShareOutcome = 'offered' | 'cancelled' | 'downloading';

/** Where an image view finds a picture that is held in memory. */
export interface PictureAddress {
  uri: string;
  release(): void;
}

export interface SharingPorts {
  /** Opens the share sheet with all the files, or downloads them where there is none. */
  share(files: OutgoingFile[]): Promise<ShareOutcome>;
  copyText(text: string): Promise<void>;
  pictureAddress(bytes: Bytes, mime: string): PictureAddress;
}

/** The phone's own PDF viewer. It scrolls and zooms by itself, and needs no page engine. */
export interface PdfViewProps {
  /** Read once: give the view a new `key` for another file or password. */
  source: PageSource;
  sheet: number;
  onOpen(sheetCount: number): void;
  onSheet(sheet: number): void;
  onError(error: unknown): void;
}

export interface KeyPress {
  /** As `KeyboardEvent.key` names it. */
  key: string;
  shift: boolean;
  /** Control, or Command on a Mac. */
  command: boolean;
}

export interface WheelTurn {
  /** The pointer's place in points, from the middle of the area. */
  x: number;
  y: number;
  /** In points. */
  deltaX: number;
  deltaY: number;
  /** A pinch on a trackpad, or the wheel with Control held. */
  zooming: boolean;
}

/** Hears the wheel over its one child, and the keyboard unless a dialog covers it. */
export interface KeysAndWheelProps {
  /** Returns whether it used the key. Keys typed into a text field never come here. */
  onKey?(press: KeyPress): boolean;
  onWheel?(turn: WheelTurn): void;
}
