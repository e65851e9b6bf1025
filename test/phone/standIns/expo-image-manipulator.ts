import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { createCanvas, loadImage, type Canvas, type Image } from '@napi-rs/canvas';

import { disk } from '../support/disk';

export const SaveFormat = { JPEG: 'jpeg' };

/** Native objects that have not been released. */
export const unreleased = new Set<SharedObject>();

class SharedObject {
  constructor() {
    unreleased.add(this);
  }

  release() {
    unreleased.delete(this);
  }
}

function redraw(image: Canvas | Image, width: number, height: number, degrees = 0) {
  const canvas = degrees % 180 ? createCanvas(height, width) : createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate((degrees * Math.PI) / 180);
  context.drawImage(image, -width / 2, -height / 2, width, height);
  return canvas;
}

function imageRef(canvas: Canvas) {
  const { width, height } = canvas;
  return Object.assign(new SharedObject(), {
    width,
    height,
    /** It always leaves a file in the cache. */
    async saveAsync({ compress = 1 }) {
      const path = join(disk.cache, 'ImageManipulator', `${randomUUID()}.jpg`);
      mkdirSync(dirname(path), { recursive: true });
      writeFileSync(path, canvas.encodeSync('jpeg', compress * 100));
      return { uri: pathToFileURL(path).href, width, height };
    },
  });
}

/** Each step works on the result of the one before, also after a render. */
class Context extends SharedObject {
  picture: Promise<Canvas>;

  constructor(dataUri: string) {
    super();
    this.picture = loadImage(dataUri).then((image) => redraw(image, image.width, image.height));
  }

  resize({ width, height }: { width: number; height: number }) {
    this.picture = this.picture.then((canvas) => redraw(canvas, width, height));
    return this;
  }

  rotate(degrees: number) {
    this.picture = this.picture.then((from) => redraw(from, from.width, from.height, degrees));
    return this;
  }

  renderAsync() {
    return this.picture.then(imageRef);
  }
}

export const ImageManipulator = { manipulate: (dataUri: string) => new Context(dataUri) };
