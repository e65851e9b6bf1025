export type Bytes = Uint8Array<ArrayBuffer>;

export const MEGABYTE = 1024 * 1024;
