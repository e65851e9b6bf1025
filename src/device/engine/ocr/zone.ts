import { centreX, centreY, widthOf } from '@/model/bounds';
import type { Word } from '@/model/sheetText';
import type { GreyImage } from './greyImage';
import type { Blot } from './marks';
import { type Survey, turnedOver } from './survey';
import { lineThrough, type TextLine, upsideDown } from './textLines';
import { lineView, type Look, readView, type View } from './view';
import { type Cell, findCells, LETTER_PIXELS } from './zoneCells';

/** The lines of a machine-readable zone, on a survey that their fillers have turned upright. */
export interface Zone {
  survey: Survey;
  lines: TextLine[];
}

/** The characters between two runs of fillers. */
interface Field {
  cells: Cell[];
  fillersAfter: number;
}

const PLAIN_LOOK: Look = { ink: 'dark', letterPixels: LETTER_PIXELS };
const MARGIN = 1.5;
const DIGITS = '0123456789';
const ALPHABET = `ABCDEFGHIJKLMNOPQRSTUVWXYZ${DIGITS}`;
/** The birth date, the sex and the expiry, with the dates' check digits. */
const DATE_CELLS = 15;
/** Torn between two characters, Tesseract often writes both. */
const ECHO =
  /[OQD](?=0)|(?<=0)[OQD]|[IT](?=1)|(?<=1)[IT]|(?<=T)7|7(?=T)|(?<=Z)[27]|S(?=5)|(?<=5)S|B(?=8)|(?<=8)B|O(?=[ODGQ])/;

/** The line, with any pieces that glare or a stamp has broken off it. */
function withItsPieces(line: TextLine, lines: TextLine[]): TextLine {
  const { letterHeight, slope, intercept } = line;
  const pieces = lines.filter(
    (other) =>
      Math.abs(centreY(other) - intercept - slope * centreX(other)) < letterHeight * 0.5 &&
      Math.abs(other.letterHeight - letterHeight) < letterHeight * 0.35 &&
      Math.max(other.left - line.right, line.left - other.right) < letterHeight * 3,
  );
  const marks = new Set<Blot>([line, ...pieces].flatMap((piece) => piece.marks));
  return lineThrough([...marks].sort((a, b) => a.left - b.left));
}

/** Fillers in a row. A single one may be a letter of ordinary text. */
function fillerPairs(cells: Cell[], filler: Cell['filler']): number {
  return cells.filter((cell, at) => cell.filler === filler && cells[at + 1]?.filler === filler)
    .length;
}

function areStacked(a: TextLine, b: TextLine): boolean {
  return (
    Math.abs(centreY(a) - centreY(b)) < a.letterHeight * 5 &&
    Math.abs(centreX(a) - centreX(b)) < widthOf(a) * 0.2 &&
    Math.abs(a.letterHeight - b.letterHeight) < a.letterHeight * 0.35
  );
}

export function findZone(survey: Survey): Zone | undefined {
  const dark = survey.lines.filter(({ ink }) => ink === 'dark');
  const taken = new Set<Blot>();
  const long = dark.filter(
    (line) => widthOf(line) > line.letterHeight * 10 && line.marks.length < 70,
  );
  const candidates = [...long]
    .sort((a, b) => widthOf(b) - widthOf(a))
    .flatMap((piece) => {
      if (piece.marks.some((mark) => taken.has(mark))) return [];
      const line = withItsPieces(piece, dark);
      line.marks.forEach((mark) => taken.add(mark));
      const length = widthOf(line) / line.letterHeight;
      if (
        length < 18 ||
        length > 62 ||
        !long.some((other) => other !== piece && areStacked(line, other))
      )
        return [];
      const cells = findCells(lineView(survey, line, PLAIN_LOOK, MARGIN).image);
      return cells.length > 0
        ? { line, lean: fillerPairs(cells, '<') - fillerPairs(cells, '>') }
        : [];
    });
  const certain = candidates.filter(({ lean }) => Math.abs(lean) >= 2);
  if (certain.length === 0) return undefined;

  const lines = candidates
    .map(({ line }) => line)
    .filter((line) => certain.some((other) => areStacked(other.line, line)));
  return certain.reduce((sum, { lean }) => sum + lean, 0) > 0
    ? { survey, lines }
    : { survey: turnedOver(survey), lines: lines.map(upsideDown) };
}

function fieldsOf(cells: Cell[]): Field[] {
  const fields: Field[] = [];
  for (const cell of cells) {
    const field = fields.at(-1);
    if (cell.filler !== '<' && field?.fillersAfter === 0) field.cells.push(cell);
    else if (cell.filler !== '<') fields.push({ cells: [cell], fillersAfter: 0 });
    else if (field) field.fillersAfter++;
  }
  return fields;
}

/** The fields alone, a space apart, and the column at which each starts. */
function withoutFillers(line: GreyImage, fields: Field[]): { image: GreyImage; starts: number[] } {
  const spans = fields.map(({ cells }) => [cells[0]!.left, cells.at(-1)!.right] as const);
  const starts = [LETTER_PIXELS];
  for (const [left, right] of spans) starts.push(starts.at(-1)! + right - left + LETTER_PIXELS);
  const width = starts.pop()!;
  const data = new Uint8ClampedArray(width * line.height).fill(255);
  spans.forEach(([left, right], at) => {
    for (let y = 0; y < line.height; y++) {
      data.set(
        line.data.subarray(y * line.width + left, y * line.width + right),
        y * width + starts[at]!,
      );
    }
  });
  return { image: { width, height: line.height, data }, starts };
}

function withoutEchoes(text: string, length: number): string {
  return text.length > length && ECHO.test(text)
    ? withoutEchoes(text.replace(ECHO, ''), length)
    : text;
}

async function readFields(view: View, fields: Field[], alphabet: string): Promise<string[]> {
  const { image, starts } = withoutFillers(view.image, fields);
  const placeOf: View['placeOf'] = ({ left, right }) => ({
    box: { x: left, y: 0, width: right - left, height: image.height },
  });
  const words = await readView({ ...view, image, placeOf }, 'line', {
    tessedit_char_whitelist: `${alphabet} `,
  });
  return fields.map((field, at) => {
    const own = words.filter(
      ({ box }) => starts.findLastIndex((x) => x <= box.x + box.width / 2) === at,
    );
    return withoutEchoes(own.map(({ text }) => text.trim()).join(''), field.cells.length);
  });
}

/**
 * Tesseract's model takes fillers for letters, and then misreads their neighbours too. So they are
 * told by their shape, left out of the picture, and put back into the text.
 */
async function readCells(view: View, cells: Cell[]): Promise<string> {
  const fields = fieldsOf(cells);
  const texts = fields.length > 0 ? await readFields(view, fields, ALPHABET) : [];
  return texts.map((text, at) => text + '<'.repeat(fields[at]!.fillersAfter)).join('');
}

/** In the columns where the standard puts the dates, Tesseract may choose from digits alone. */
async function readDateLine(view: View, cells: Cell[]): Promise<string> {
  const start = cells.length < 33 ? 0 : 13;
  const dates = [start, start + 8].map((at) => ({
    cells: cells.slice(at, at + 7),
    fillersAfter: 0,
  }));
  return [
    (await readCells(view, cells.slice(0, start))).padEnd(start, '<'),
    (await readFields(view, dates, DIGITS)).join('<'),
    await readCells(view, cells.slice(start + DATE_CELLS)),
  ].join('');
}

/** Every kind of zone has its dates on the second line. */
function isSecond(line: TextLine, lines: TextLine[]): boolean {
  const isOver = (other: TextLine, lower: TextLine): boolean =>
    other.top < lower.top && areStacked(lower, other);
  const above = lines.filter((other) => isOver(other, line));
  return above.length === 1 && !lines.some((other) => isOver(other, above[0]!));
}

export interface ZoneLook extends Partial<Look> {
  datesApart?: boolean;
}

/** In short pieces, so that a date can be shown without the whole line. */
function piecesOf(text: string, cells: Cell[], view: View, confidence: number): Word[] {
  const top = (view.image.height - LETTER_PIXELS) / 2;
  const cellAt = (offset: number): number => (offset * cells.length) / text.length;
  return [...text.matchAll(/.{1,4}/g)].map(({ 0: piece, index }) => {
    const { left } = cells[Math.floor(cellAt(index))]!;
    const { right } =
      cells[Math.max(Math.floor(cellAt(index)), Math.floor(cellAt(index + piece.length)) - 1)]!;
    return {
      text: piece,
      confidence,
      ...view.placeOf({ left, right, top, bottom: top + LETTER_PIXELS }),
    };
  });
}

export async function readZone({ survey, lines }: Zone, look: ZoneLook): Promise<Word[]> {
  const words: Word[] = [];
  for (const line of lines) {
    const view = lineView(survey, line, { ...PLAIN_LOOK, ...look }, MARGIN);
    const cells = findCells(view.image);
    if (cells.length === 0) continue;
    const text = await (look.datesApart && isSecond(line, lines) ? readDateLine : readCells)(
      view,
      cells,
    );
    const isComplete = text.length === cells.length && !look.datesApart;
    words.push(...piecesOf(text || '<', cells, view, isComplete ? 0.9 : 0.6));
  }
  return words;
}
