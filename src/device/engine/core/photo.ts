import { imageDimensionsFromData } from 'image-dimensions';
import type { Bytes } from '@/model/bytes';
import { blankCanvas, contextOf, placeOfWhole, refuseHugeImage, regionSize } from './canvas';
import { decodeHeic } from './heic';
import type { Bitmap, EngineHost, FileSheet, OpenFile } from './host';
import { WHOLE } from './shapes';

function decode(host: EngineHost, bytes: Bytes, mime: string): Promise<Bitmap> {
  if (/^image\/hei[cf]/.test(mime)) return decodeHeic(host, bytes);
  const claimed = imageDimensionsFromData(bytes);
  if (!claimed) throw new Error('The photo does not state its size');
  refuseHugeImage(claimed);
  return host.decodeImage(bytes);
}

export async function openPhoto(host: EngineHost, bytes: Bytes, mime: string): Promise<OpenFile> {
  const bitmap = await decode(host, bytes, mime);
  const size = { width: bitmap.width, height: bitmap.height };

  const sheet: FileSheet = {
    size,
    words: async () => [],

    async draw(longSide, region = WHOLE) {
      const canvas = blankCanvas(host, regionSize(size, region), longSide);
      const { x, y, width, height } = placeOfWhole(canvas, region);
      const context = contextOf(canvas);
      // Skia's "high" is a cubic filter, which skips pixels when it shrinks by more than half.
      context.imageSmoothingQuality = width < size.width / 2 ? 'medium' : 'high';
      context.drawImage(bitmap, x, y, width, height);
      return canvas;
    },
  };

  return {
    kind: 'image',
    sheetCount: 1,
    sheet: async () => sheet,
    close: async () => bitmap.close?.(),
  };
}
