import type { Bytes } from '@/model/bytes';
import { unpackAsset } from '../assets';

/** An iOS web view cannot fetch a file, so each asset is a script that hands over its content. */
export function loadAssetAsScript(url: string): Promise<Bytes> {
  const script: HTMLScriptElement & { asset?: string } = document.createElement('script');
  script.src = url;
  return new Promise((resolve, reject) => {
    script.onload = script.onerror = () => {
      script.remove();
      if (script.asset) resolve(unpackAsset(script.asset));
      else reject(new Error(`url "${url}" did not load`));
    };
    document.head.append(script);
  });
}
