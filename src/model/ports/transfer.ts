import type { Bytes } from '../bytes';

/** Bytes that may not fit in memory. */
export interface ByteSource {
  size: number;
  /** Gives fewer bytes than asked for only at the end. Several reads may run at once. */
  readAt(offset: number, length: number): Promise<Bytes>;
}

export interface ByteSink {
  /** One write at a time. A write that finds no room throws `disk-full`. */
  write(bytes: Bytes): Promise<void>;
}

export interface LargeFile extends ByteSource {
  name: string;
  /** Also removes the copy, where one had to be made. */
  close(): Promise<void>;
}

export interface NewFile extends ByteSink {
  /** Ends the writing. */
  finish(): Promise<void>;
  /** What really reached the disk, after `finish`. */
  reopen(): Promise<LargeFile>;
  /** Removes it, finished or not. */
  discard(): Promise<void>;
}

/** A file in the app's own temporary folder, on its way out. */
export interface OutgoingLargeFile extends NewFile {
  /**
   * The share sheet, or a download. It can't tell whether the file was saved. After it, `discard`
   * leaves the receiver some minutes to finish reading.
   */
  offer(): Promise<void>;
}

/** A folder that the owner chose. Its calls throw `folder-unavailable` once it is out of reach. */
export interface Folder {
  /** Asks again for access that has lapsed. A browser allows this only right after a tap. */
  requestAccess?(): Promise<void>;
  list(): Promise<string[]>;
  create(name: string): Promise<NewFile>;
  /** Does nothing where there is no such file. */
  remove(name: string): Promise<void>;
}

export interface ChosenFolder {
  /** Finds the folder again after a restart. */
  reference: string;
  name: string;
}

export interface Folders {
  /** Gives `undefined` when the owner cancels. */
  choose(): Promise<ChosenFolder | undefined>;
  open(folder: ChosenFolder): Folder;
}

/** Large files on their way in and out: backups, imports and exports. */
export interface TransferPorts {
  /** Gives `undefined` when the owner cancels. */
  pickLargeFile(): Promise<LargeFile | undefined>;
  createLargeFile(name: string, mime: string): Promise<OutgoingLargeFile>;
  /** Removes temporary files that are no longer in use. For start and lock. */
  sweepTransfers(): Promise<void>;
  /** Removes every temporary file and forgets the chosen folder. For Delete all data. */
  eraseTransfers(): Promise<void>;
  /** A phone whose screen goes off stops the app's work. Returns the function that lets it. */
  keepAwake?(): () => void;
  /** Only where a chosen folder stays writable: Android and Chromium. */
  folders?: Folders;
}
