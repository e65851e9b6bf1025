import type { Rotation } from '@/model/geometry';
import { contextOf } from './canvas';
import type { EngineHost, FileSheet } from './host';
import { movedBox, turnPoint, turnSize, WHOLE } from './shapes';

export function turned(host: EngineHost, sheet: FileSheet, rotation: Rotation): FileSheet {
  return {
    size: turnSize(sheet.size, rotation),

    async draw(longSide, region = WHOLE) {
      const unturnedRegion = movedBox(region, (point) => turnPoint(point, 360 - rotation));
      const unturned = await sheet.draw(longSide, unturnedRegion);
      const { width, height } = turnSize(unturned, rotation);
      const canvas = host.createCanvas(width, height);
      const context = contextOf(canvas);
      context.translate(width / 2, height / 2);
      context.rotate((rotation * Math.PI) / 180);
      context.drawImage(unturned, -unturned.width / 2, -unturned.height / 2);
      context.resetTransform();
      return canvas;
    },

    words: () => sheet.words(rotation),
  };
}
