import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { imageDimensionsFromData } from 'image-dimensions';
import type { Bytes } from '@/model/bytes';
import type { PageSource, Picture } from '@/model/ports/engine';
import { encoding } from '../../storage/encoding';
import { THUMBNAIL } from '../thumbnail';

/** Other kinds may be transparent, which Android's JPEG encoder turns black. */
const CAMERA_MIMES = ['image/jpeg', 'image/heic'];

/** A larger photo is left to the web view, whose lack of memory does not end the app. */
const MAX_PIXELS = 26_000_000;

async function shrink(bytes: Bytes, { mime, rotation }: PageSource): Promise<Picture> {
  // As an address, so that the whole photo never lies on the disk in the clear.
  const context = ImageManipulator.manipulate(`data:${mime};base64,${encoding.toBase64(bytes)}`);
  // Each holds a bitmap of up to 100 MB, which should not wait for the garbage collector.
  const held: { release(): void }[] = [context];
  try {
    const upright = await context.renderAsync();
    held.push(upright);
    const scale = Math.min(1, THUMBNAIL.longSide / Math.max(upright.width, upright.height));
    const pixels = (length: number): number => Math.max(1, Math.round(length * scale));
    context.resize({ width: pixels(upright.width), height: pixels(upright.height) });
    if (rotation) context.rotate(rotation);
    const small = await context.renderAsync();
    held.push(small);

    const saved = await small.saveAsync({ format: SaveFormat.JPEG, compress: THUMBNAIL.quality });
    const plainCopy = new File(saved.uri);
    try {
      return { bytes: await plainCopy.bytes(), width: saved.width, height: saved.height };
    } finally {
      plainCopy.delete();
    }
  } finally {
    for (const each of held) each.release();
  }
}

/** A thumbnail by the system's decoders, which need no web view. Nothing where they can't do it. */
export async function photoThumbnail(source: PageSource): Promise<Picture | undefined> {
  if (source.crop || !CAMERA_MIMES.includes(source.mime)) return undefined;
  const bytes = await source.read();
  const size = imageDimensionsFromData(bytes);
  if (!size || size.width * size.height > MAX_PIXELS) return undefined;
  // Android decodes no HEIC before version 9, and a full disk takes no copy.
  return shrink(bytes, source).catch(() => undefined);
}
