import type { PageViewport, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { Box, Point } from '@/model/geometry';
import type { Word } from '@/model/sheetText';
import { filledLines, type PlacedText } from './pdfFields';
import { movedBox } from './shapes';

type TextContent = Awaited<ReturnType<PDFPageProxy['getTextContent']>>;
type TextRun = Extract<TextContent['items'][number], { str: string }>;
export type Matrix = [a: number, b: number, c: number, d: number, e: number, f: number];

const DESCENT = 0.2;

const CHARACTER_WIDTHS: [characters: RegExp, ems: number][] = [
  [/[ijl'|]/, 0.23],
  [/[\sftI.,:;!/[\]]/, 0.28],
  [/[r()-]/, 0.34],
  [/[mMW@%]/, 0.86],
  [/[\p{Lu}w]/u, 0.7],
  [/[\u2e80-\ud7ff]/, 1],
];

/** pdf.js gives the width of a whole run, which is shared out by the usual widths of letters. */
function usualWidth(character: string): number {
  return CHARACTER_WIDTHS.find(([characters]) => characters.test(character))?.[1] ?? 0.54;
}

function wordsOfRun(run: TextRun, style: TextContent['styles'][string] | undefined): PlacedText[] {
  const [a, b, c, d, e, f] = run.transform as Matrix;
  const [emWidth, emHeight] = [Math.hypot(a, b), Math.hypot(c, d)];
  const fromEms = ({ x, y }: Point): Point => ({ x: a * x + c * y + e, y: b * x + d * y + f });

  const widthOf = style?.fontFamily === 'monospace' ? () => 1 : usualWidth;
  let total = 0;
  const offsets = [0, ...run.str.split('').map((character) => (total += widthOf(character)))];
  const emsPerOffset = (style?.vertical ? run.height / emHeight : run.width / emWidth) / total;

  return Array.from(run.str.matchAll(/\S+/g), ({ 0: text, index }) => {
    const [start, end] = [offsets[index]!, offsets[index + text.length]!];
    const length = (end - start) * emsPerOffset;
    const before = (run.dir === 'rtl' ? total - end : start) * emsPerOffset;
    const inEms: Box = style?.vertical
      ? { x: -0.5, y: -before - length, width: 1, height: length }
      : { x: before, y: -DESCENT, width: length, height: 1 };
    return { text, box: movedBox(inEms, fromEms) };
  });
}

/** The clockwise turn, of the page as it is stored, that makes most of its text run level. */
function levellingTurn(runs: TextRun[]): number {
  const letters = [0, 0, 0, 0];
  for (const { str, transform } of runs) {
    const quarters = Math.round(Math.atan2(transform[1], transform[0]) / (Math.PI / 2));
    letters[(quarters + 4) % 4]! += str.length;
  }
  return 90 * letters.indexOf(Math.max(...letters));
}

function isOnSheet({ box }: Word): boolean {
  return box.x < 1 && box.y < 1 && box.x + box.width > 0 && box.y + box.height > 0;
}

function onViewport(box: Box, viewport: PageViewport): Box {
  return movedBox(box, (point) => {
    const [x, y] = viewport.convertToViewportPoint(point.x, point.y) as [number, number];
    return { x, y };
  });
}

export async function pdfWords(page: PDFPageProxy, rotation = 0): Promise<Word[]> {
  const { items, styles } = await page.getTextContent();
  const runs = items.filter((item) => 'str' in item);
  const shown = page.getViewport({ scale: 1, rotation: (page.rotate + rotation) % 360 });
  const level = page.getViewport({ scale: 1, rotation: levellingTurn(runs) });
  const asFractions = ({ x, y }: Point): Point => ({ x: x / shown.width, y: y / shown.height });

  return runs
    .flatMap((run) => wordsOfRun(run, styles[run.fontName]))
    .concat(await filledLines(page))
    .map(({ text, box }) => ({
      text,
      box: movedBox(onViewport(box, shown), asFractions),
      ...(level.rotation !== shown.rotation && { uprightBox: onViewport(box, level) }),
      confidence: 1,
    }))
    .filter(isOnSheet);
}
