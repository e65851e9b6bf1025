import type { Bytes } from '../bytes';

export interface OutgoingFile {
  name: string;
  mime: string;
  read(): Promise<Bytes>;
}

export interface SharingPorts {
  /** The share sheet, or a download where there is none. It can't tell whether they were sent. */
  share(files: OutgoingFile[]): Promise<void>;
  copyText(text: string): Promise<void>;
}
