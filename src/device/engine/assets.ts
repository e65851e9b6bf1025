import { toByteArray } from 'base64-js';
import type { Bytes } from '@/model/bytes';

/** Undoes what scripts/build-engine.mjs did to an asset. */
export async function unpackAsset(packed: string): Promise<Bytes> {
  const stream = new Response(toByteArray(packed) as Bytes).body!;
  const response = new Response(stream.pipeThrough(new DecompressionStream('gzip')));
  return new Uint8Array(await response.arrayBuffer());
}

/** Unpacks an asset from the source text of its script. */
export function unpackAssetScript(script: string): Promise<Bytes> {
  return unpackAsset(script.slice(script.indexOf('"') + 1, script.lastIndexOf('"')));
}
