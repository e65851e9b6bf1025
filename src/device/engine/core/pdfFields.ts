import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { Word } from '@/model/sheetText';

/** In the PDF's own units, which count upwards. */
export type PlacedText = Pick<Word, 'text' | 'box'>;

interface Annotation {
  rect: [left: number, bottom: number, right: number, top: number];
  subtype: string;
  fieldType?: string;
  fieldValue?: string | string[] | null;
  options?: { exportValue: string; displayValue: string }[];
  contentsObj?: { str: string };
  defaultAppearanceData?: { fontSize: number };
  multiLine?: boolean;
  hidden?: boolean;
  password?: boolean;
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
function linesOf(annotation: Annotation): PlacedText[] {
  const lines = filledText(annotation).match(/\S(.*\S)?/g) ?? [];
  return lines.map((text, index) => {
    const [left, bottom, right, top] = annotation.rect;
    const height = (top - bottom) / lines.length;
    return { text, box: { x: left, y: top - height * (index + 1), width: right - left, height } };
  });
}

export async function filledLines(page: PDFPageProxy): Promise<PlacedText[]> {
  return (await page.getAnnotations()).flatMap(linesOf);
}

function isCramped({ multiLine, rect, defaultAppearanceData }: Annotation): boolean {
  return Boolean(multiLine) && rect[3] - rect[1] < (defaultAppearanceData?.fontSize ?? 0);
}

/**
 * pdf.js sets the text of a many-lined field that is lower than its font below the field, where
 * it is clipped away. This writes it in. `context` is in the PDF's own units.
 */
export async function drawCrampedFields(
  page: PDFPageProxy,
  context: OffscreenCanvasRenderingContext2D,
): Promise<void> {
  for (const { text, box } of (await page.getAnnotations()).filter(isCramped).flatMap(linesOf)) {
    context.save();
    context.fillStyle = '#fff';
    context.fillRect(box.x, box.y, box.width, box.height);
    context.transform(1, 0, 0, -1, box.x, box.y + box.height / 2);
    context.fillStyle = '#000';
    context.font = `${box.height}px Helvetica, "Liberation Sans", sans-serif`;
    context.textBaseline = 'middle';
    context.fillText(text, 0, 0, box.width);
    context.restore();
  }
}
