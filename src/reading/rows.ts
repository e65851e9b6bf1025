import { centreY, heightOf } from '@/model/bounds';
import { anyOf } from '@/model/dateSpelling/patterns';
import { inEveryLanguage } from '@/model/languages';
import { median } from '@/model/median';
import type { SheetText } from '@/model/sheetText';
import { levelness, type Token } from './lines';

/** In letter heights, which OCR measures more tightly than a PDF does. */
const WIDEST_GAP: Record<SheetText['origin'], number> = { 'text-layer': 1.1, ocr: 1.5 };
const WIDEST_GAP_IN_PROSE = 3;
const WIDEST_GAP_IN_DATE = 4.5;
const DATE_PART = new RegExp(
  `^/?(?:\\d\\d?(?:[a-z]{2})?|,|${anyOf(inEveryLanguage(({ months, dateFillers }) => `${months},${dateFillers}`))})\\W?$`,
);

/** A form's underscores, over which a value may be typed. They hold a line together. */
export const isBlank = ({ text }: Token): boolean => text.startsWith('_');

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

function chained(tokens: Token[], widestGap: number): Token[][] {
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
  return rows.map((row) => row.tokens);
}

/** Justified or typewritten prose has gaps as wide as a table's, but all of them alike. */
function isWidelySetProse(row: Token[]): boolean {
  const gaps = row.slice(1).map((token, at) => token.left - row[at]!.right);
  const lowerCase = row.filter(({ text }) => /^[a-zß-ÿа-я]/.test(text));
  return (
    row.length >= 5 && lowerCase.length > row.length / 3 && Math.max(...gaps) < median(gaps) * 1.7
  );
}

/** The tokens that stand side by side, from the top of the sheet down. */
export function rowsOf(tokens: Token[], origin: SheetText['origin']): Token[][] {
  const prose = chained(tokens, WIDEST_GAP_IN_PROSE).filter(isWidelySetProse);
  const inProse = new Set(prose.flat());
  const others = chained(
    tokens.filter((token) => !inProse.has(token)),
    WIDEST_GAP[origin],
  );
  return [...prose, ...others].sort((a, b) => centreY(a[0]!) - centreY(b[0]!));
}
