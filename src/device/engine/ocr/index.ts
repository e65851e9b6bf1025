import { boundsAround, boundsOf, centreY, overlap } from '@/model/bounds';
import { median } from '@/model/median';
import type { SheetText, Word } from '@/model/sheetText';
import type { OcrTools, Sheet } from '../sheet';
import { type InkedLine, rightWayUp, type Survey, surveySheet } from './survey';
import { looksPrinted } from './textLines';
import { lineView, type Look, readView, SURVEY_SIDE, viewOf } from './view';
import { findZone, readZone } from './zone';

type Pass = () => Promise<Pick<SheetText, 'words' | 'part'>>;

const LARGEST_PICTURE = 3000;
/** Below this height on the survey, letters are drawn again from the file. */
const SMALL_LETTERS = 18;
const MOST_LINES_ALONE = 120;
const DATE_LIKE = /\d[./-]\d+[./-]|\d\/\d|(?:19|20)\d\d|^\d\d$/;

function usualLetterHeight({ lines }: Survey): number {
  const printed = lines.filter(looksPrinted);
  return median(
    (printed.length > 0 ? printed : lines).flatMap((line) =>
      line.marks.slice(0, 20).map(() => line.letterHeight),
    ),
  );
}

async function sharpened(survey: Survey, sheet: Sheet): Promise<Survey> {
  if (survey.lines.length === 0 || usualLetterHeight(survey) >= SMALL_LETTERS) return survey;
  return { ...survey, picture: await sheet.draw(LARGEST_PICTURE) };
}

/** Gets what Tesseract's own search for lines misses on a patterned or dark ground. */
async function readLineByLine(
  survey: Survey,
  lines: InkedLine[],
  look: Omit<Look, 'ink'>,
): Promise<Word[]> {
  const likeliest = lines
    .filter((line) => line.marks.length >= 3 && line.letterHeight >= 8)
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

async function readWhole(survey: Survey, look: Look): Promise<Word[]> {
  if (survey.lines.length === 0) return [];
  const letterHeight = usualLetterHeight(survey);
  const { left, top, right, bottom } = boundsAround(survey.lines);
  const margin = letterHeight * 2;
  const bounds = {
    left: left - margin,
    top: top - margin,
    right: right + margin,
    bottom: bottom + margin,
  };
  const lightLines = survey.lines.filter((line) => line.ink === 'light' && looksPrinted(line));
  return [
    ...(await readView(viewOf(survey, { bounds, letterHeight }, look), 'scattered')),
    ...(await readLineByLine(survey, lightLines, look)),
  ];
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
  const survey = await surveySheet(sheet, tools);
  const zone = findZone(survey);
  let upright: Survey | undefined;
  const seen: Word[] = [];
  const ofText =
    (read: (survey: Survey) => Promise<Word[]>, part?: SheetText['part']): Pass =>
    async () => {
      upright ??= await sharpened(zone?.survey ?? (await rightWayUp(survey)), sheet);
      const words = await read(upright);
      seen.push(...words);
      return { words, part };
    };
  const ofNumbers = (look: Omit<Look, 'ink'>): Pass =>
    ofText((text) => readLineByLine(text, linesWithNumbers(text, seen), look), 'numbers');
  const ofZone = (look: Partial<Look>): Pass[] =>
    zone ? [async () => ({ words: await readZone(zone, look), part: 'zone' })] : [];
  return [
    ...ofZone({ stretch: 0.85 }),
    ...ofZone({ ink: 'black' }),
    ...ofZone({ stretch: 0.7 }),
    ofText((text) => readWhole(text, { ink: 'dark', letterPixels: 22 })),
    ofNumbers({ letterPixels: 26, stretch: 1.15 }),
    ofText((text) => readLineByLine(text, text.lines, { letterPixels: 32 })),
    ofText((text) => readWhole(text, { ink: 'black', letterPixels: 30 })),
    ofNumbers({ letterPixels: 18, stretch: 1.3 }),
  ];
}

const plans = new WeakMap<Sheet, Pass[]>();

/** Passes count from 1. Gives `undefined` when none is left. */
export async function recognizeSheet(
  sheet: Sheet,
  pass: number,
  tools: OcrTools,
): Promise<SheetText | undefined> {
  const passes = plans.get(sheet) ?? (await planPasses(sheet, tools));
  plans.set(sheet, passes);
  const read = await passes[pass - 1]?.();
  return read && { origin: 'ocr', aspect: sheet.size.width / sheet.size.height, ...read };
}
