import { type Bounds, widthOf } from '@/model/bounds';
import type { Box, Point } from '@/model/geometry';
import type { Word } from '@/model/sheetText';
import { type Canvas, type OcrTools, release } from '../sheet';
import { asPgm, evenlyLit, type GreyImage, greyImageOf, type Ink } from './greyImage';
import type { TextLine } from './textLines';

/** The longer side of the picture on which marks are found. All bounds are in its pixels. */
export const SURVEY_SIDE = 1600;

/** A picture of a sheet, and the angle in radians by which the axes of its text are turned. */
export interface TurnedSheet {
  picture: Canvas;
  angle: number;
  tools: OcrTools;
}

/** A part of the straightened sheet, ready for Tesseract. */
export interface View {
  image: GreyImage;
  tools: OcrTools;
  placeOf(bounds: Bounds): Pick<Word, 'box' | 'uprightBox'>;
}

interface Framing {
  /** Its top and bottom are those of its left edge. */
  bounds: Bounds;
  slope?: number;
  letterHeight: number;
  /** Everything outside these areas is left white. */
  only?: Bounds[];
}

export interface Look {
  ink: Ink;
  /** How high the letters come out. */
  letterPixels: number;
  /** Widens or narrows the letters. */
  stretch?: number;
}

const LONGEST_VIEW = 3000;

function boxAround(points: Point[], width: number, height: number): Box {
  const xs = points.map(({ x }) => x / width);
  const ys = points.map(({ y }) => y / height);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

function keepingOnly({ width, height, data }: GreyImage, areas: Bounds[]): GreyImage {
  const kept = new Uint8ClampedArray(data.length).fill(255);
  for (const { left, top, right, bottom } of areas) {
    const [from, to] = [Math.max(0, Math.floor(left)), Math.min(width, Math.ceil(right))];
    for (let y = Math.max(0, Math.floor(top)); y < Math.min(height, bottom) && from < to; y++) {
      kept.set(data.subarray(y * width + from, y * width + to), y * width + from);
    }
  }
  return { width, height, data: kept };
}

export function viewOf({ picture, angle, tools }: TurnedSheet, framing: Framing, look: Look): View {
  const { bounds, slope = 0, letterHeight } = framing;
  const [width, height] = [bounds.right - bounds.left, bounds.bottom - bounds.top];
  const scaleY = Math.min(look.letterPixels / letterHeight, LONGEST_VIEW / Math.max(width, height));
  const scaleX = scaleY * (look.stretch ?? 1);
  const shrink = SURVEY_SIDE / Math.max(picture.width, picture.height);
  const [sheetWidth, sheetHeight] = [picture.width * shrink, picture.height * shrink];

  const canvas = tools.createCanvas(Math.ceil(width * scaleX), Math.ceil(height * scaleY));
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.fillStyle = look.ink === 'light' ? 'black' : 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'medium';
  context.scale(scaleX, scaleY);
  context.transform(1, -slope, 0, 1, 0, 0);
  context.translate(-bounds.left, -bounds.top);
  context.rotate(-angle);
  context.drawImage(picture, 0, 0, sheetWidth, sheetHeight);

  const grey = greyImageOf(canvas, look.ink);
  release(canvas);
  const image = evenlyLit(grey, letterHeight * scaleY);
  const areas = framing.only?.map(({ left, top, right, bottom }) => ({
    left: (left - bounds.left) * scaleX,
    top: (top - bounds.top) * scaleY,
    right: (right - bounds.left) * scaleX,
    bottom: (bottom - bounds.top) * scaleY,
  }));
  return {
    image: areas ? keepingOnly(image, areas) : image,
    tools,
    placeOf({ left, top, right, bottom }) {
      const upright = [left, right].flatMap((x) =>
        [top, bottom].map((y) => ({
          x: bounds.left + x / scaleX,
          y: bounds.top + y / scaleY + (slope * x) / scaleX,
        })),
      );
      const seen = upright.map(({ x, y }) => ({
        x: Math.min(Math.max(x * Math.cos(angle) - y * Math.sin(angle), 0), sheetWidth),
        y: Math.min(Math.max(x * Math.sin(angle) + y * Math.cos(angle), 0), sheetHeight),
      }));
      return {
        box: boxAround(seen, sheetWidth, sheetHeight),
        uprightBox: boxAround(upright, sheetHeight, sheetHeight),
      };
    },
  };
}

/** One line, with a margin of that many letter heights at each end. */
export function lineView(sheet: TurnedSheet, line: TextLine, look: Look, margin = 0.7): View {
  const { letterHeight, slope, intercept } = line;
  const left = line.left - letterHeight * margin;
  const middle = intercept + slope * left;
  const bounds = {
    left,
    right: left + widthOf(line) + letterHeight * margin * 2,
    top: middle - letterHeight * 0.9,
    bottom: middle + letterHeight * 0.9,
  };
  return viewOf(sheet, { bounds, slope, letterHeight }, look);
}

/** Tesseract's page segmentation modes. */
const LAYOUTS = { block: '6', line: '7', scattered: '11' };

export async function readView(
  { image, tools, placeOf }: View,
  layout: keyof typeof LAYOUTS,
  parameters: Record<string, string> = {},
): Promise<Word[]> {
  const { blocks } = await tools.recognize(asPgm(image), {
    tessedit_pageseg_mode: LAYOUTS[layout],
    // Light text has views of its own, and trying each doubtful line both ways doubles the time.
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
    ...parameters,
  });
  return (blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .flatMap(({ words }) =>
      // A word's box sometimes runs on to the end of its line.
      words.map((word, at) => {
        const nextStart = words[at + 1]?.bbox.x0 ?? Infinity;
        const x1 = nextStart > word.bbox.x0 ? Math.min(word.bbox.x1, nextStart) : word.bbox.x1;
        return { ...word, bbox: { ...word.bbox, x1 } };
      }),
    )
    .filter(({ text }) => text.trim())
    .map(({ text, confidence, bbox }) => ({
      text,
      confidence: confidence / 100,
      ...placeOf({ left: bbox.x0, top: bbox.y0, right: bbox.x1, bottom: bbox.y1 }),
    }));
}
