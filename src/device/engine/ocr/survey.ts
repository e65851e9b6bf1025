import { centreX } from '@/model/bounds';
import { median } from '@/model/median';
import type { OcrTools, Sheet } from '../sheet';
import { type GreyImage, greyImageOf, inverted } from './greyImage';
import { findMarks, type Mark, turnedBounds } from './marks';
import { findTextLines, lineThrough, looksPrinted, type TextLine, upsideDown } from './textLines';
import { findTilts } from './tilt';
import { lineView, readView, SURVEY_SIDE, type TurnedSheet } from './view';

export interface InkedLine extends TextLine {
  ink: 'dark' | 'light';
}

/** Where a sheet's text lies, before any of it is read. It may still be upside down. */
export interface Survey extends TurnedSheet {
  lines: InkedLine[];
}

interface Layer {
  ink: InkedLine['ink'];
  image: GreyImage;
  marks: Mark[];
}

const LEGIBLE = 0.65;
const SURE_CONFIDENCE = 0.8;

/**
 * The holes and gaps of light letters form rows of dark marks, and the other way round. Only real
 * letters have paper above and below them.
 */
function standsOnPaper(line: TextLine, { width, data }: GreyImage, angle: number): boolean {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const shadesAlong = (offset: number): number[] =>
    Array.from({ length: 48 }, (_, step) => {
      const x = line.left + ((line.right - line.left) * step) / 48;
      const y = line.intercept + line.slope * x + offset * line.letterHeight;
      return data[Math.floor(x * sin + y * cos) * width + Math.floor(x * cos - y * sin)] ?? 0;
    });
  const inside = shadesAlong(0).sort((a, b) => a - b);
  return median([...shadesAlong(-0.85), ...shadesAlong(0.85)]) > (inside[2]! + inside[45]!) / 2;
}

function linesOf({ ink, image, marks }: Layer, angle: number): InkedLine[] {
  return findTextLines(marks.map((mark) => turnedBounds(mark, angle)))
    .filter((line) => standsOnPaper(line, image, angle))
    .map((line) => ({ ...line, ink }));
}

function amountOfPrint(lines: TextLine[]): number {
  return lines
    .filter(looksPrinted)
    .reduce(
      (sum, line) =>
        sum + (line.marks.length - 4) * Math.min(line.letterHeight, 24) * line.contrast ** 2,
      0,
    );
}

function liesWithin(inner: TextLine, outer: TextLine): boolean {
  const x = centreX(inner);
  const offset = inner.intercept - outer.intercept + (inner.slope - outer.slope) * x;
  return (
    outer.letterHeight < inner.letterHeight * 2.5 &&
    x > outer.left &&
    x < outer.right &&
    Math.abs(offset) < outer.letterHeight / 2 &&
    inner.marks.length * inner.letterHeight < outer.marks.length * outer.letterHeight
  );
}

/** The likeliest survey and then, for when that proves illegible, the one at right angles to it. */
export async function surveySheet(sheet: Sheet, tools: OcrTools): Promise<[Survey, () => Survey]> {
  const picture = await sheet.draw(SURVEY_SIDE);
  const image = greyImageOf(picture, 'dark');
  const negative = inverted(image);
  const layers: Layer[] = [
    { ink: 'dark', image, marks: findMarks(image) },
    { ink: 'light', image: negative, marks: findMarks(negative) },
  ];

  function surveyAt(angle: number): Survey {
    const [dark = [], light = []] = layers.map((layer) => linesOf(layer, angle));
    const outside = (others: InkedLine[]) => (line: InkedLine) =>
      !others.some((other) => liesWithin(line, other));
    return {
      picture,
      angle,
      tools,
      lines: [...dark.filter(outside(light)), ...light.filter(outside(dark))],
    };
  }

  // Grass or wood grain may outvote a small card, but forms no long, even lines.
  const [likeliest = surveyAt(0)] = findTilts(layers.map(({ marks }) => marks))
    .map(surveyAt)
    .map((survey) => ({
      ...survey,
      print: amountOfPrint(survey.lines.filter(({ slope }) => Math.abs(slope) < 0.08)),
    }))
    .sort((a, b) => b.print - a.print);
  return [likeliest, () => surveyAt(likeliest.angle + Math.PI / 2)];
}

export function turnedOver(survey: Survey): Survey {
  const lines = survey.lines.map((line) => ({ ...upsideDown(line), ink: line.ink }));
  return { ...survey, angle: survey.angle + Math.PI, lines };
}

async function legibility(survey: Survey, index: number): Promise<number> {
  const { ink, marks } = survey.lines[index]!;
  const from = Math.max(0, (marks.length >> 1) - 10);
  const stretch = lineThrough(marks.slice(from, from + 20));
  const words = await readView(lineView(survey, stretch, { ink, letterPixels: 26 }), 'line');
  const letters = words.reduce((sum, { text }) => sum + text.length, 0);
  return words.reduce(
    (sum, { text, confidence }) => sum + (text.length * confidence) / Math.max(letters, 5),
    0,
  );
}

/** Reads the clearest lines both ways up, until one way leads. */
async function betterWayUp(survey: Survey): Promise<{ survey: Survey; best: number }> {
  const other = turnedOver(survey);
  const clearest = survey.lines
    .map((line, index) => ({
      index,
      amount: amountOfPrint([{ ...line, marks: line.marks.slice(0, 16) }]),
    }))
    .sort((a, b) => b.amount - a.amount)
    .slice(0, 6);
  // Most pictures that aren't sideways are upright.
  let lead = Math.cos(survey.angle) * 0.2;
  let best = 0;
  for (const { index } of clearest) {
    const asItIs = await legibility(survey, index);
    const turned = asItIs > SURE_CONFIDENCE ? asItIs - 0.4 : await legibility(other, index);
    lead += asItIs - turned;
    best = Math.max(best, asItIs, turned);
    if (Math.abs(lead) > 0.55 && best > LEGIBLE) break;
  }
  return { survey: lead >= 0 ? survey : other, best };
}

export async function rightWayUp(survey: Survey, crosswise: () => Survey): Promise<Survey> {
  const first = await betterWayUp(survey);
  if (first.best > LEGIBLE) return first.survey;
  const second = await betterWayUp(crosswise());
  return (second.best > LEGIBLE ? second : first).survey;
}
