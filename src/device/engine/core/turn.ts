import type { Point, Rotation, Size } from '@/model/geometry';
import { movedBox, WHOLE } from './shapes';
import { contextOf } from './canvas';
import type { EngineHost, FileSheet } from './host';

function turnPoint({ x, y }: Point, degrees: number): Point {
  return degrees === 0 ? { x, y } : turnPoint({ x: 1 - y, y: x }, degrees - 90);
}

function turnSize({ width, height }: Size, degrees: number): Size {
  return degrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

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

    async words() {
      return (await sheet.words()).map((word) => ({
        ...word,
        box: movedBox(word.box, (point) => turnPoint(point, rotation)),
      }));
    },
  };
}
