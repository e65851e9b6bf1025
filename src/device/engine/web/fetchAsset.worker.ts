import { expose, transfer } from 'comlink';
import type { Bytes } from '@/model/bytes';
import { unpackAssetScript } from '../assets';

async function fetchAsset(url: string): Promise<Bytes> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`url "${url}" returned status ${response.status}`);
  const bytes = await unpackAssetScript(await response.text());
  return transfer(bytes, [bytes.buffer]);
}

export type FetchAsset = typeof fetchAsset;

expose(fetchAsset);
