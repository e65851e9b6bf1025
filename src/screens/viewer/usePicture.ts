import { useEffect, useEffectEvent, useState } from 'react';
import type { Bytes } from '@/model/bytes';
import type { PictureAddress } from '@/model/ports/sharing';
import { useDevice } from '../shared/vaultContext';

type Load = (passed: AbortSignal) => Promise<{ bytes: Bytes; mime?: string } | undefined>;

interface LoadedPicture {
  /** The picture of the key before stays here until the next has come. */
  uri?: string;
  current: boolean;
  error?: unknown;
}

/** Loads a picture for each new key, and frees it once it is off the screen. */
export function usePicture(key: string, load: Load): LoadedPicture {
  const device = useDevice();
  const [loaded, setLoaded] = useState<
    { key: string; error?: unknown } & Partial<PictureAddress>
  >();
  const loadLatest = useEffectEvent(load);

  useEffect(() => {
    const passed = new AbortController();
    loadLatest(passed.signal).then(
      (picture) => {
        if (!picture || passed.signal.aborted) return;
        setLoaded({ key, ...device.pictureAddress(picture.bytes, picture.mime ?? 'image/jpeg') });
      },
      (error: unknown) => passed.signal.aborted || setLoaded({ key, error }),
    );
    return () => passed.abort();
  }, [device, key]);

  useEffect(() => loaded?.release, [loaded]);

  const current = loaded?.key === key;
  return { uri: loaded?.uri, current, error: current ? loaded.error : undefined };
}
