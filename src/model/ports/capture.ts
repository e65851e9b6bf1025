import type { CalendarDate } from '../calendar';
import type { IncomingFile } from '../page';

/**
 * The ways in which files come in. A picker gives an empty list when the owner cancels, and throws
 * `photos-denied` or `picker-failed`.
 */
export interface CapturePorts {
  /** `limit` is a wish that not every picker follows. */
  pickPhotos(limit: number): Promise<IncomingFile[]>;
  pickFiles(mimes: string[]): Promise<IncomingFile[]>;
  /** Files that are dropped on the window or pasted. Returns the function that stops listening. */
  onDroppedFiles?(listener: DropListener): () => void;
  /** What another app has just shared into this one. Each file is handed over once. */
  takeSharedFiles?(): Promise<IncomingFile[]>;
}

export interface DropListener {
  onHover(filesAbove: boolean): void;
  onFiles(files: IncomingFile[]): void;
}

/** Fills its parent with the back camera's picture. It asks for the permission itself. */
export interface ViewfinderProps {
  /** The camera is running. `takePhoto` gives a file of that name, or throws `camera-failed`. */
  onReady(takePhoto: (name: string) => Promise<IncomingFile>): void;
  /** With `camera-denied`, `camera-missing` or `camera-failed`. */
  onFailure(error: unknown): void;
}

export interface DatePickerHandle {
  open(): void;
}

/** The platform's own calendar. It takes no room until it is opened. */
export interface DatePickerProps {
  ref: { current: DatePickerHandle | null };
  /** Without one it opens on today. */
  value?: CalendarDate;
  onPick(date: CalendarDate): void;
}
