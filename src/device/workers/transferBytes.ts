import { transfer } from 'comlink';
import type { Bytes } from '@/model/bytes';

/** Marks `bytes` to be moved to the other thread without a copy, which empties it in this one. */
export function transferBytes<Value extends Bytes | undefined>(bytes: Value): Value {
  return bytes && transfer(bytes, [bytes.buffer]);
}

/**
 * Frees a received buffer at once, by moving it into a closed port. A worker would otherwise keep
 * tens of megabytes until its next garbage collection. Not `ArrayBuffer.transfer`: Chromium keeps
 * the memory after it, and no longer counts it towards a collection.
 */
export function releaseBuffer({ buffer }: Bytes): void {
  const { port1, port2 } = new MessageChannel();
  port2.close();
  port1.postMessage(null, [buffer]);
  port1.close();
}
