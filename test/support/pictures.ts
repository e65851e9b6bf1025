import { createCanvas, loadImage } from '@napi-rs/canvas';
import type { Box, Point } from '@/model/geometry';

const COLOURS = {
  red: [255, 0, 0],
  blue: [0, 0, 255],
  black: [0, 0, 0],
  white: [255, 255, 255],
};

/** Opens a picture for questions about its pixels. Places are fractions, as in a `Box`. */
export async function inspect({ bytes }: { bytes: Uint8Array }) {
  const image = await loadImage(bytes);
  const { width, height } = image;
  const context = createCanvas(width, height).getContext('2d');
  context.drawImage(image, 0, 0);

  function colourAt({ x, y }: Point) {
    const { data } = context.getImageData(x * width, y * height, 1, 1);
    const distance = (colour: number[]) =>
      Math.hypot(...colour.map((part, at) => part - data[at]!));
    return Object.entries(COLOURS).sort(([, a], [, b]) => distance(a) - distance(b))[0]![0];
  }

  /** The share of the box's pixels that are darker than `level`. */
  function darkShare(box: Box, level = 128) {
    const { data } = context.getImageData(
      box.x * width,
      box.y * height,
      box.width * width,
      box.height * height,
    );
    return data.filter((value, at) => at % 4 === 1 && value < level).length / (data.length / 4);
  }

  /** Clockwise from the top left. */
  const corners = [
    { x: 0.03, y: 0.03 },
    { x: 0.97, y: 0.03 },
    { x: 0.97, y: 0.97 },
    { x: 0.03, y: 0.97 },
  ].map(colourAt);

  return { width, height, corners, darkShare };
}
