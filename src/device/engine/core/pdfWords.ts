import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { Box, Point } from '@/model/geometry';
import type { Word } from '@/model/sheetText';
import { movedBox } from './shapes';

type TextContent = Awaited<ReturnType<PDFPageProxy['getTextContent']>>;
type TextRun = Extract<TextContent['items'][number], { str: string }>;
type Matrix = [a: number, b: number, c: number, d: number, e: number, f: number];

interface Annotation {
  rect: [left: number, bottom: number, right: number, top: number];
  subtype: string;
  fieldType?: string;
  fieldValue?: string | string[] | null;
  options?: { exportValue: string; displayValue: string }[];
  contentsObj?: { str: string };
  hidden?: boolean;
  password?: boolean;
}

/** In the PDF's own units, which count upwards. */
type PlacedText = Pick<Word, 'text' | 'box'>;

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

/** What was typed into a form's field, chosen from its list, or typed onto the page. */
function filledText(annotation: Annotation): string {
  const { subtype, fieldType, fieldValue, options, contentsObj, hidden, password } = annotation;
  if (subtype === 'FreeText') return contentsObj?.str ?? '';
  if (hidden || password || (fieldType !== 'Tx' && fieldType !== 'Ch')) return '';
  return [fieldValue ?? []]
    .flat()
    .map((value) => options?.find((option) => option.exportValue === value)?.displayValue ?? value)
    .join(' ');
}

/** Where the text stands inside a field is unknown, so each line takes the field's whole width. */
function linesOfAnnotation(annotation: Annotation): PlacedText[] {
  const lines = filledText(annotation).match(/\S(.*\S)?/g) ?? [];
  return lines.map((text, index) => {
    const [left, bottom, right, top] = annotation.rect;
    const height = (top - bottom) / lines.length;
    return { text, box: { x: left, y: top - height * (index + 1), width: right - left, height } };
  });
}

function isOnSheet({ box }: Word): boolean {
  return box.x < 1 && box.y < 1 && box.x + box.width > 0 && box.y + box.height > 0;
}

export async function pdfWords(page: PDFPageProxy): Promise<Word[]> {
  const { items, styles } = await page.getTextContent();
  const annotations: Annotation[] = await page.getAnnotations();

  const viewport = page.getViewport({ scale: 1 });
  const onSheet = (point: Point): Point => {
    const [x, y] = viewport.convertToViewportPoint(point.x, point.y) as [number, number];
    return { x: x / viewport.width, y: y / viewport.height };
  };

  return [
    ...items.flatMap((item) => ('str' in item ? wordsOfRun(item, styles[item.fontName]) : [])),
    ...annotations.flatMap(linesOfAnnotation),
  ]
    .map(({ text, box }) => ({ text, box: movedBox(box, onSheet), confidence: 1 }))
    .filter(isOnSheet);
}
