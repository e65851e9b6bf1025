import { readFileSync } from 'node:fs';
import type { SheetText } from '@/model/sheetText';
import { runToCompletion } from '@/model/slices';
import { findSheetFacts } from '@/reading/sheetFacts';
import { suggest } from '@/reading/suggest';

export const TODAY = '2027-01-07';

const COLUMNS = 120;
const ROWS = 60;

/** A sheet whose words stand where they do in this text. A "|" starts a new line too. */
export function typedSheet(text: string, confidence = 1): SheetText {
  const words = text.split(/\n|\|/).flatMap((line, row) =>
    [...line.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
      text: word,
      confidence,
      box: {
        x: index / COLUMNS,
        y: (row + 6) / ROWS,
        width: word.length / COLUMNS,
        height: 0.7 / ROWS,
      },
    })),
  );
  return { origin: confidence < 1 ? 'ocr' : 'text-layer', aspect: 0.7, words };
}

/** The suggestions after these passes over one sheet. */
export function suggestFrom(...passes: (string | SheetText)[]) {
  const texts = passes.map((pass) => (typeof pass === 'string' ? typedSheet(pass) : pass));
  return suggest(
    texts.map((text) => runToCompletion(findSheetFacts(text, { file: 0, sheet: 0 }, TODAY))),
    TODAY,
  );
}

/** The date, or the choices in a list. */
export function answer(...passes: Parameters<typeof suggestFrom>) {
  const { expiry, alternatives } = suggestFrom(...passes);
  return expiry?.date ?? alternatives.map(({ date }) => date).sort();
}

/** Each sheet starts with "== name ; expiry ; category ; number", where "-" is none and "?" is any. */
export function wordingsIn(file: string) {
  return readFileSync(file, 'utf8')
    .split(/^== /m)
    .slice(1)
    .map((sheet) => {
      const [heading = '', ...lines] = sheet.split('\n');
      const [name = '', ...expected] = heading.split(' ; ');
      const read = () => {
        const { expiry, category, number } = suggestFrom(lines.join('\n'));
        return [expiry?.date, category, number].map((value, at) =>
          expected[at] === '?' ? '?' : (value ?? '-'),
        );
      };
      return { name, expected, read };
    });
}
