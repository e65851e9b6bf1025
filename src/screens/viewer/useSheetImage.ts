import { useState } from 'react';
import type { Rotation, Size } from '@/model/geometry';
import { pictureKey, sheetPicture } from '@/vault/sheetPictures';
import { useVault } from '../shared/vaultContext';
import type { SheetOfFile } from './useLeafing';
import { usePicture } from './usePicture';

/** One size for every place where a whole sheet shows, so that one drawing serves them all. */
export const DRAWN_LONG_SIDE = 1600;

export interface SheetImage {
  uri?: string;
  /** The turn that the picture at `uri` still needs. */
  rotation: Rotation;
  /** In pixels, after that turn. Known once a picture is on show. */
  size?: Size;
  /** The picture on show is this sheet's, and not still that of the sheet before. */
  ready: boolean;
  /** It is the photo itself, with all of its pixels. */
  original: boolean;
  error?: unknown;
  onLoad(size: Size): void;
  onError(): void;
  retry(): void;
}

/**
 * An uncropped photo goes straight to the system's image view, which is quicker and works with the
 * engine dead. The engine draws the rest, and whatever that view can't read, such as HEIC.
 */
export function useSheetImage({ file, sheet }: SheetOfFile, watermark?: string[]): SheetImage {
  const vault = useVault();
  const { source } = file;
  const [refused, setRefused] = useState(false);
  const [tries, setTries] = useState(0);
  const [pixels, setPixels] = useState<Size & { uri?: string }>();

  const original = file.kind === 'image' && !source.crop && !watermark && !refused;
  const options = { sheet, longSide: DRAWN_LONG_SIDE, ...(watermark?.length && { watermark }) };
  const { uri, current, error } = usePicture(
    [pictureKey(source, options), original, tries].join(),
    async (passed) =>
      original
        ? { bytes: await source.read(), mime: source.mime }
        : sheetPicture(vault, source, options, passed),
  );

  const rotation = (original && source.rotation) || 0;
  return {
    uri,
    error,
    original,
    rotation,
    size: pixels && turned(pixels, rotation),
    ready: current && !!uri && pixels?.uri === uri,
    onLoad: ({ width, height }) => setPixels({ width, height, uri }),
    onError: () => setRefused(true),
    retry: () => setTries(tries + 1),
  };
}

export function turned({ width, height }: Size, rotation: Rotation): Size {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}
