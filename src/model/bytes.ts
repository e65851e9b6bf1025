export type Bytes = Uint8Array<ArrayBuffer>;

export const MEGABYTE = 1024 * 1024;

/**
 * Frees bytes that nothing will read again, where the engine can. A browser's collector would let
 * a hundred megabytes of them pile up during a backup.
 */
export function release({ buffer, length }: Bytes): void {
  if (length === buffer.byteLength) buffer.transfer?.(0);
}
