import type { Size } from '@/model/geometry';
import type { Canvas } from '../sheet';

export interface GreyImage extends Size {
  data: Uint8ClampedArray;
}

/** `black` drops coloured print, such as a security pattern or a stamp, along with the paper. */
export type Ink = 'dark' | 'black' | 'light';

/** A whole page's colours would take 25 MB. */
const ROWS_AT_ONCE = 256;

/** The canvas with that ink made dark, whatever its colour was. */
export function greyImageOf(canvas: Canvas, ink: Ink): GreyImage {
  const { width, height } = canvas;
  const context = canvas.getContext('2d')!;
  const data = new Uint8ClampedArray(width * height);
  for (let top = 0; top < height; top += ROWS_AT_ONCE) {
    const pixels = context.getImageData(0, top, width, Math.min(ROWS_AT_ONCE, height - top)).data;
    for (let from = 0, at = top * width; from < pixels.length; from += 4, at++) {
      const red = pixels[from]!;
      const green = pixels[from + 1]!;
      const blue = pixels[from + 2]!;
      data[at] =
        ink === 'black' ? Math.max(red, green, blue) : (red * 77 + green * 150 + blue * 29) >> 8;
    }
  }
  return ink === 'light' ? inverted({ width, height, data }) : { width, height, data };
}

export function inverted(image: GreyImage): GreyImage {
  const data = new Uint8ClampedArray(image.data.length);
  for (let at = 0; at < data.length; at++) data[at] = 255 - image.data[at]!;
  return { ...image, data };
}

/** The shade that this share of the pixels is darker than. */
function shadeAt(data: Uint8ClampedArray, share: number): number {
  const counts = new Uint32Array(256);
  for (let at = 0; at < data.length; at++) counts[data[at]!]!++;
  let shade = 0;
  for (let seen = counts[0]!; seen < share * data.length; seen += counts[shade]!) shade++;
  return shade;
}

/** A small image of the lightest or darkest shade in each square of that side. */
export function extremes(image: GreyImage, side: number, which: 'lightest' | 'darkest'): GreyImage {
  const width = Math.ceil(image.width / side);
  const height = Math.ceil(image.height / side);
  const flip = which === 'lightest' ? 0 : 255;
  const data = new Uint8ClampedArray(width * height).fill(flip);
  const shades = image.data;
  for (let y = 0; y < image.height; y++) {
    const rowEnd = (y + 1) * image.width;
    let square = Math.floor(y / side) * width;
    for (let at = y * image.width; at < rowEnd; square++) {
      let most = data[square]! ^ flip;
      for (const end = Math.min(at + side, rowEnd); at < end; at++)
        most = Math.max(most, shades[at]! ^ flip);
      data[square] = most ^ flip;
    }
  }
  return { width, height, data };
}

/** Gives each pixel the pick of itself and its eight neighbours. */
export function spread(
  image: GreyImage,
  pick: (a: number, b: number, c: number) => number,
): GreyImage {
  const { width, data } = image;
  const across = data.map((shade, at) =>
    pick(at % width ? data[at - 1]! : shade, shade, (at + 1) % width ? data[at + 1]! : shade),
  );
  const last = data.length - width;
  return {
    ...image,
    data: across.map((shade, at) =>
      pick(
        at >= width ? across[at - width]! : shade,
        shade,
        at < last ? across[at + width]! : shade,
      ),
    ),
  };
}

/** Blows an image of squares up to the size of the one that it was taken from, smoothly. */
export function enlarged(small: GreyImage, side: number, { width, height }: Size): Uint8Array {
  const rows = Array.from({ length: small.height }, (_, row) => {
    const shades = new Uint8Array(width);
    for (let x = 0; x < width; x++) {
      const place = Math.min(Math.max(x / side - 0.5, 0), small.width - 1);
      const left = small.data[row * small.width + Math.floor(place)]!;
      const right = small.data[row * small.width + Math.ceil(place)]!;
      shades[x] = left + (right - left) * (place - Math.floor(place));
    }
    return shades;
  });
  const data = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    const place = Math.min(Math.max(y / side - 0.5, 0), small.height - 1);
    const above = rows[Math.floor(place)]!;
    const below = rows[Math.ceil(place)]!;
    const weight = Math.round((place % 1) * 256);
    for (let x = 0; x < width; x++)
      data[y * width + x] = (above[x]! * (256 - weight) + below[x]! * weight) >> 8;
  }
  return data;
}

/** Takes out shadows and tints, so that the paper is white and the darkest ink is black. */
export function evenlyLit(image: GreyImage, letterHeight: number): GreyImage {
  const side = Math.max(2, Math.round(letterHeight / 3));
  const closed = spread(spread(extremes(image, side, 'lightest'), Math.max), Math.min);
  const paper = enlarged(closed, side, image);
  const data = new Uint8ClampedArray(image.data.length);
  for (let at = 0; at < data.length; at++)
    data[at] = (255 * (image.data[at]! + 8)) / (paper[at]! + 8);
  const black = Math.min(shadeAt(data, 0.005), 200);
  const range = Math.max(shadeAt(data, 0.6) - black, 40);
  for (let at = 0; at < data.length; at++) data[at] = (255 * (data[at]! - black)) / range;
  return { ...image, data };
}

/** A binary PGM file, which Tesseract reads without any decoding. */
export function asPgm({ width, height, data }: GreyImage): Uint8Array {
  const header = new TextEncoder().encode(`P5\n${width} ${height}\n255\n`);
  const file = new Uint8Array(header.length + data.length);
  file.set(header);
  file.set(data, header.length);
  return file;
}
