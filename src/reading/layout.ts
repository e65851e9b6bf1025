import {
  type Bounds,
  boundsAround,
  boundsOf,
  centreX,
  centreY,
  heightOf,
  widthOf,
} from '@/model/bounds';
import { anyOf } from '@/model/dateSpelling/patterns';
import { inEveryLanguage, plainText } from '@/model/languages';
import { median } from '@/model/median';
import type { SheetText, Word } from '@/model/sheetText';
import { levelness, type Line, type Passage, plainOf, type Token } from './lines';
import { mended } from './misreadings';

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
/** In letter heights. */
const WIDEST_GAP_IN_DATE = 4.5;
const DATE_PART = new RegExp(
  `^/?(?:\\d\\d?(?:[a-z]{2})?|,|${anyOf(inEveryLanguage(({ months, dateFillers }) => `${months},${dateFillers}`))})\\W?$`,
);
/** A narrow cell breaks a period after its "to" or its dash. */
const BROKEN_PERIOD = /\d\d (?:-|[a-zа-я]{1,7})\n(?:\d|[a-z]{3,9}$)/;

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

/** A form's underscores, over which a value may be typed. They hold a line together. */
const isBlank = ({ text }: Token): boolean => text.startsWith('_');

/** OCR makes short words of specks, borders and patterns. */
function isSpeck({ text, confidence }: Token): boolean {
  return (
    confidence < 1 &&
    !/[\d<]|^[-–/:#&]$/.test(text) &&
    (!/[a-z]/i.test(text) || (text.length <= 2 && confidence < 0.6))
  );
}

interface Row {
  tokens: Token[];
  last: Token;
  right: number;
}

function continues({ last, right }: Row, token: Token, widestGap: number): boolean {
  const height = Math.max(heightOf(last), heightOf(token));
  // Passports and forms set a date's parts well apart.
  const isWithinDate =
    DATE_PART.test(last.plain) &&
    (DATE_PART.test(token.plain) || /^(?:19|20)\d\d\W?$/.test(token.plain));
  return (
    (isBlank(last) || isBlank(token) || token.left > last.right - height) &&
    token.left - right < height * (isWithinDate ? WIDEST_GAP_IN_DATE : widestGap) &&
    levelness(last, token) > 0.5
  );
}

function rowsOf(tokens: Token[], widestGap: number): Token[][] {
  const rows: Row[] = [];
  let open: Row[] = [];
  for (const token of [...tokens].sort((a, b) => a.left - b.left)) {
    let best: Row | undefined;
    let leastOffset = Infinity;
    for (const row of open) {
      if (row.last.bottom < token.top || row.last.top > token.bottom) continue;
      const offset = Math.abs(centreY(row.last) - centreY(token));
      if (offset < leastOffset && continues(row, token, widestGap))
        [best, leastOffset] = [row, offset];
    }
    if (!best) {
      best = { tokens: [], last: token, right: token.right };
      rows.push(best);
      open = [...open.filter(({ last, right }) => token.left - right < heightOf(last) * 12), best];
    }
    best.tokens.push(token);
    best.right = Math.max(best.right, token.right);
    // A dash's box is too low to tell the level of the line.
    if (token.plain !== '-') best.last = token;
  }
  return rows.map((row) => row.tokens).sort((a, b) => centreY(a[0]!) - centreY(b[0]!));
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
  return (
    isAligned &&
    !headsRow(plain, row) &&
    line.right + widthOf(firstWord) + slack >
      Math.max(next.right, (line.passage.lines.at(-2)?.right ?? -Infinity) - slack) &&
    heightOf(next) > heightOf(line) * 0.6 &&
    (plain.split(' ').filter((word) => !/^\d[a-d]?$/.test(word)).length >= FEWEST_WORDS_IN_PROSE ||
      BROKEN_PERIOD.test(`${plain}\n${firstWord.plain}`))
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
    /(?:^| )\d{4}(?: \d\S{3}){3}(?: |$)/.test(sheet.words.map(({ text }) => text).join(' '));
  const tokens = sheet.words
    .slice(0, MOST_WORDS)
    .flatMap((word) => tokensOf(word, sheet, isBankCard))
    .filter((token) => !isSpeck(token))
    .slice(0, MOST_WORDS);
  const passages: Passage[] = [];
  for (const withBlanks of rowsOf(tokens, sheet.origin === 'ocr' ? 1.5 : 1.1).slice(
    0,
    MOST_LINES,
  )) {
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
