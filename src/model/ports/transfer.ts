import type { Bytes } from '../bytes';

/** A file that may not fit in memory. */
export interface LargeFile {
  name: string;
  size: number;
  readAt(offset: number, length: number): Promise<Bytes>;
  close(): Promise<void>;
}

/** Large files on their way in and out: backups, imports and exports. */
export interface TransferPorts {
  pickLargeFile(): Promise<LargeFile | undefined>;
}
