import { expose } from 'comlink';
import type { Bytes } from '@/model/bytes';
import { transferBytes } from '../workers/transferBytes';

async function readBlob(blob: Blob, offset: number, length: number): Promise<Bytes> {
  return transferBytes(new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()));
}

export type ReadBlob = typeof readBlob;

expose(readBlob);
