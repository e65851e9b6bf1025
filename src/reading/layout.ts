import {
  type Bounds,
  boundsAround,
  boundsOf,
  centreX,
  centreY,
  heightOf,
  widthOf,
} from '@/model/bounds';
import { anyOf, WORD_START } from '@/model/dateSpelling/patterns';
import { inEveryLanguage, plainText } from '@/model/languages';
import { median } from '@/model/median';
import type { SheetText, Word } from '@/model/sheetText';
import { type Line, type Passage, plainOf, type Token } from './lines';
import { mended } from './misreadings';
import { isBlank, rowsOf } from './rows';

/** No real page has more, and the search for neighbours slows with their number. */
const MOST_WORDS = 4000;
const MOST_LINES = 800;
export const MOST_WORDS_ON_A_CARD = 80;
const LONGEST_WORD = 400;
const FEWEST_WORDS_IN_PROSE = 5;
const LINKS = new Set(
  inEveryLanguage(({ dateCues, dateFillers, clockWords }) =>
    [dateCues.from, dateCues.until, dateFillers, clockWords].join(),
  ),
);
/** A narrow cell breaks a period after its "to" or its dash. */
const BROKEN_PERIOD = /\d\d (?:-|[a-zа-я]{1,7})\n(?:\d|[a-z]{3,9}$)/;
const MONTH = `${WORD_START}${anyOf(inEveryLanguage(({ months }) => months.join()))}\\.?`;
const FILLER = anyOf(inEveryLanguage(({ dateFillers }) => dateFillers));
/** It also breaks a date, before its month or its year. */
const BROKEN_DATE = new RegExp(
  `(?:${MONTH}(?: \\d\\d?[a-z]{0,2},?| ${FILLER}|,|-)?|\\d\\d?-\\d\\d?-)\\n(?:19|20)\\d\\d\\W?$|\\d[a-z]{0,2}(?: ${FILLER}){1,3}\\n${MONTH}$`,
);

function tokensOf(word: Word, { origin, aspect, part }: SheetText, isBankCard: boolean): Token[] {
  const { box, uprightBox = { ...box, x: box.x * aspect, width: box.width * aspect } } = word;
  const bounds = boundsOf(uprightBox);
  const whole = word.text.slice(0, LONGEST_WORD);
  // A filled field comes as one word, in a box that may be far wider than its text.
  const step = Math.min(widthOf(bounds) / whole.length, heightOf(bounds));
  return [...whole.matchAll(/[^\s:#№°_]+[:#°]?|[:#№]|_+/g)].map(({ 0: text, index }) => {
    const plain = plainText(text);
    return {
      ...word,
      ...bounds,
      left: bounds.left + index * step,
      right:
        index + text.length < whole.length
          ? bounds.left + (index + text.length) * step
          : bounds.right,
      text,
      plain:
        origin === 'ocr' && part !== 'zone' ? mended(plain, word.confidence, isBankCard) : plain,
      start: 0,
      end: 0,
    };
  });
}

/** OCR makes short words of specks, borders and patterns. */
function isSpeck({ text, confidence }: Token): boolean {
  return (
    confidence < 1 &&
    !/[\d<]|^[-–/:#&]$/.test(text) &&
    (!/[a-z]/i.test(text) || (text.length <= 2 && confidence < 0.6))
  );
}

/** In a tight table, the headings run together like a sentence, and so do the values under them. */
function headsRow(plain: string, row: Token[]): boolean {
  const values = row.filter((token) => /\d.*\d.*\d/.test(token.plain)).length;
  return (
    values >= 2 &&
    values >= row.length / 3 &&
    !/\d{4}/.test(plain) &&
    !LINKS.has(plain.split(' ').at(-1)!)
  );
}

function wrapsInto(line: Line, next: Bounds, row: Token[]): boolean {
  const firstWord = row[0]!;
  const slack = line.letterHeight * 4;
  const isJustBelow =
    next.top - line.bottom < line.letterHeight * 1.5 && centreY(next) > line.bottom;
  if (!isJustBelow || next.right < line.left || next.left > line.right) return false;
  const isAligned =
    next.left < line.left + slack ||
    Math.abs(centreX(next) - centreX(line)) < slack / 4 ||
    Math.abs(next.right - line.right) < slack / 8;
  const plain = plainOf(line);
  const both = `${plain.slice(-40)}\n${firstWord.plain}`;
  if (isAligned && BROKEN_DATE.test(both)) return true;
  return (
    isAligned &&
    !headsRow(plain, row) &&
    line.right + widthOf(firstWord) + slack >
      Math.max(next.right, (line.passage.lines.at(-2)?.right ?? -Infinity) - slack) &&
    heightOf(next) > heightOf(line) * 0.6 &&
    (plain.split(' ').filter((word) => !/^\d[a-d]?$/.test(word)).length >= FEWEST_WORDS_IN_PROSE ||
      BROKEN_PERIOD.test(both))
  );
}

/** Whether a token only goes on with the one before it. */
function isPartOfWord(
  row: Token[],
  token: Token,
  plain: string,
  { origin, part }: SheetText,
): boolean {
  const before = row[row.indexOf(token) - 1];
  if (!before) return false;
  const both = `${plain.slice(-12)}\n${token.plain}`;
  return (
    part === 'zone' ||
    // A form prints "20__" for the year, or has a box for each digit.
    /, 20\n\d\d\W?$/.test(both) ||
    (origin === 'text-layer' && /^\d\d$/.test(before.plain + token.plain)) ||
    /^\d\d([./])\d\d\1\d{4}$/.test(before.plain + token.plain) ||
    // A PDF starts a new run of text wherever the font changes.
    (origin === 'text-layer' &&
      before.box !== token.box &&
      Math.abs(token.left - before.right) < heightOf(token) * 0.06)
  );
}

/** Gathers a sheet's words into lines and paragraphs, from top to bottom. */
export function layOut(sheet: SheetText): Passage[] {
  const isBankCard =
    sheet.words.length <= MOST_WORDS_ON_A_CARD &&
    /(?:^| )\d[\db%]{3}(?: \d\S{3,4}){3}(?: |$)/.test(
      sheet.words.map(({ text }) => text).join(' '),
    );
  const tokens = sheet.words
    .slice(0, MOST_WORDS)
    .flatMap((word) => tokensOf(word, sheet, isBankCard))
    .filter((token) => !isSpeck(token))
    .slice(0, MOST_WORDS);
  const passages: Passage[] = [];
  for (const withBlanks of rowsOf(tokens, sheet.origin).slice(0, MOST_LINES)) {
    const row = withBlanks.filter((token) => !isBlank(token));
    if (row.length === 0) continue;
    const bounds = boundsAround(withBlanks);
    let passage = passages
      .slice(-12)
      .findLast(({ lines }) => wrapsInto(lines.at(-1)!, bounds, row));
    if (!passage) passages.push((passage = { plain: '', tokens: [], lines: [] }));
    for (const token of row) {
      if (passage.plain && !isPartOfWord(row, token, passage.plain, sheet)) passage.plain += ' ';
      token.start = passage.plain.length;
      passage.plain += token.plain;
      token.end = passage.plain.length;
      passage.tokens.push(token);
    }
    const letterHeight = median(row.map(heightOf));
    passage.lines.push({
      ...bounds,
      start: row[0]!.start,
      end: passage.plain.length,
      passage,
      letterHeight,
    });
  }
  return passages;
}
