import { expose } from 'comlink';
import type { Bytes } from '@/model/bytes';
import { transferBytes } from '../../workers/transferBytes';
import { unpackAssetScript } from '../assets';

async function fetchAsset(url: string): Promise<Bytes> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`url "${url}" returned status ${response.status}`);
  return transferBytes(await unpackAssetScript(await response.text()));
}

export type FetchAsset = typeof fetchAsset;

expose(fetchAsset);
