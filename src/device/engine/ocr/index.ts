import { type Bounds, boundsAround, boundsOf, centreY, overlap, widthOf } from '@/model/bounds';
import { median } from '@/model/median';
import type { SheetText, Word } from '@/model/sheetText';
import { type Canvas, type OcrTools, release, type Sheet } from '../sheet';
import { type InkedLine, rightWayUp, type Survey, surveySheet } from './survey';
import { looksPrinted } from './textLines';
import { lineView, type Look, readView, SURVEY_SIDE, viewOf } from './view';
import { findZone, readZone, type ZoneLook } from './zone';

type Pass = () => Promise<Pick<SheetText, 'words' | 'part'>>;

const LARGEST_PICTURE = 3000;
/** Below this height on the survey, letters are drawn again from the file. */
const SMALL_LETTERS = 18;
const SHARP_LETTERS = 20;
const MOST_LINES_ALONE = 120;
const DATE_LIKE = /\d[./-]\d+[./-]|\d\/\d|(?:19|20)\d\d|^\d\d(?:.\d\d)?$/;

/** The value that the sheet's print mostly has. Faint lines, which may be a pattern, count little. */
function usual(measure: 'letterHeight' | 'contrast', lines: InkedLine[]): number {
  const printed = lines.filter(looksPrinted);
  return median(
    (printed.length > 0 ? printed : lines).flatMap((line) =>
      Array<number>(Math.ceil(Math.min(line.marks.length, 20) * line.contrast ** 2 * 5)).fill(
        line[measure],
      ),
    ),
  );
}

/** Without the scraps of patterns, portraits and tables, on which Tesseract spends most of its time. */
function likelyText({ lines }: Survey): InkedLine[] {
  const [contrast, height] = [usual('contrast', lines), usual('letterHeight', lines)];
  const hasLightText = lines.some((line) => line.ink === 'light' && looksPrinted(line));
  return lines.filter((line) =>
    looksPrinted(line)
      ? line.contrast > contrast * 0.3
      : line.contrast > contrast * 0.5 &&
        line.letterHeight > height * 0.3 &&
        line.letterHeight < height * 4 &&
        (line.ink === 'dark' || hasLightText),
  );
}

async function sharpened(survey: Survey, sheet: Sheet): Promise<Survey> {
  const height = survey.lines.length > 0 ? usual('letterHeight', survey.lines) : Infinity;
  if (height >= SMALL_LETTERS) return survey;
  const longSide = Math.min((SURVEY_SIDE * SHARP_LETTERS) / height, LARGEST_PICTURE);
  return { ...survey, picture: await sheet.draw(longSide) };
}

/** Gets what Tesseract's own search for lines misses on a patterned or dark ground. */
async function readLineByLine(
  survey: Survey,
  lines: InkedLine[],
  look: Omit<Look, 'ink'>,
): Promise<Word[]> {
  const likeliest = lines
    .filter((line) => widthOf(line) > line.letterHeight * 1.8 && line.letterHeight >= 7)
    .sort(
      (a, b) =>
        Number(looksPrinted(b)) - Number(looksPrinted(a)) || b.letterHeight - a.letterHeight,
    )
    .slice(0, MOST_LINES_ALONE);
  const words: Word[] = [];
  for (const line of likeliest) {
    words.push(...(await readView(lineView(survey, line, { ...look, ink: line.ink }), 'line')));
  }
  return words;
}

function withMargin({ left, top, right, bottom, letterHeight }: InkedLine): Bounds {
  const [across, down] = [letterHeight * 3, letterHeight * 0.5];
  return { left: left - across, top: top - down, right: right + across, bottom: bottom + down };
}

async function readWhole(
  survey: Survey,
  look: Look,
  extent: 'lines' | 'everything',
): Promise<Word[]> {
  const lines = extent === 'lines' ? likelyText(survey) : survey.lines;
  const dark = lines.filter(({ ink }) => ink === 'dark');
  const isLightOnDark = dark.length < lines.length / 2 && dark.filter(looksPrinted).length < 4;
  const light = await readLineByLine(
    survey,
    lines.filter((line) => line.ink === 'light' && (isLightOnDark || looksPrinted(line))),
    look,
  );
  if (dark.length === 0) return light;

  const areas = dark.map(withMargin);
  const framing = {
    bounds: boundsAround(areas),
    letterHeight: usual('letterHeight', dark),
    only: extent === 'lines' ? areas : undefined,
  };
  const words = await readView(viewOf(survey, framing, look), 'scattered');
  const isGapOfLightText = (word: Word): boolean =>
    light.some(
      (other) =>
        other.confidence > word.confidence &&
        overlap(boundsOf(other.uprightBox!), boundsOf(word.uprightBox!)),
    );
  return [...words.filter((word) => !isGapOfLightText(word)), ...light];
}

function linesWithNumbers({ lines, picture }: Survey, words: Word[]): InkedLine[] {
  const unit = (picture.height * SURVEY_SIDE) / Math.max(picture.width, picture.height);
  const numbers = words
    .filter(({ text }) => DATE_LIKE.test(text))
    .map(({ uprightBox }) => boundsOf(uprightBox!))
    .map((word) => ({
      left: word.left * unit,
      right: word.right * unit,
      top: centreY(word) * unit,
      bottom: centreY(word) * unit,
    }));
  return lines.filter((line) => numbers.some((number) => overlap(number, line)));
}

/** The cheapest ways of reading come first, and each later one differs from those before it. */
async function planPasses(sheet: Sheet, tools: OcrTools): Promise<Pass[]> {
  const [survey, crosswise] = await surveySheet(sheet, tools);
  const zone = findZone(survey);
  let upright: Survey | undefined;
  const seen: Word[] = [];
  const ofText =
    (read: (survey: Survey) => Promise<Word[]>, part?: SheetText['part']): Pass =>
    async () => {
      upright ??= await sharpened(zone?.survey ?? (await rightWayUp(survey, crosswise)), sheet);
      const words = await read(upright);
      seen.push(...words);
      return { words, part };
    };
  const ofNumbers = (look: Omit<Look, 'ink'>): Pass =>
    ofText((text) => readLineByLine(text, linesWithNumbers(text, seen), look), 'numbers');
  const ofZone = (look: ZoneLook): Pass[] =>
    zone ? [async () => ({ words: await readZone(zone, look), part: 'zone' })] : [];
  return [
    ...ofZone({ stretch: 0.85 }),
    ...ofZone({ ink: 'black' }),
    ...ofZone({ stretch: 0.75, datesApart: true }),
    ofText((text) => readWhole(text, { ink: 'dark', letterPixels: 22 }, 'lines')),
    ofNumbers({ letterPixels: 26, stretch: 1.15 }),
    ofText((text) => readLineByLine(text, likelyText(text), { letterPixels: 32 })),
    ofText((text) => readWhole(text, { ink: 'black', letterPixels: 30 }, 'everything')),
    ofNumbers({ letterPixels: 18, stretch: 1.3 }),
  ];
}

export interface Recognizer {
  /** Passes count from 1. Gives `undefined` when none is left. */
  read(sheet: Sheet, pass: number): Promise<SheetText | undefined>;
  forget(): void;
}

/** Keeps the latest sheet's pictures for its further passes, and no other's. */
export function createRecognizer(tools: OcrTools): Recognizer {
  const pictures: Canvas[] = [];
  let latest: { sheet: Sheet; passes: Pass[] } | undefined;

  function forget(): void {
    latest = undefined;
    pictures.splice(0).forEach(release);
  }

  async function read(sheet: Sheet, pass: number): Promise<SheetText | undefined> {
    if (latest?.sheet !== sheet) {
      forget();
      const draw: Sheet['draw'] = async (longSide, region) => {
        const picture = await sheet.draw(longSide, region);
        pictures.push(picture);
        return picture;
      };
      latest = { sheet, passes: await planPasses({ ...sheet, draw }, tools) };
    }
    const text = await latest.passes[pass - 1]?.();
    return text && { origin: 'ocr', aspect: sheet.size.width / sheet.size.height, ...text };
  }

  return { read, forget };
}
