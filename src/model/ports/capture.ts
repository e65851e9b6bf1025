import type { IncomingFile } from '../page';

/** A picker gives an empty list when the owner cancels. */
export interface CapturePorts {
  pickPhotos(limit: number): Promise<IncomingFile[]>;
  pickPdfs(): Promise<IncomingFile[]>;
}
