import { boxOf, heightOf } from '@/model/bounds';
import type { Box } from '@/model/geometry';
import { plainText } from '@/model/languages';
import type { PageEngine, PageSource } from '@/model/ports/engine';
import type { SheetText } from '@/model/sheetText';
import type { Place } from '@/model/suggestions';
import { layOut } from './layout';
import { prepareIndexes } from './lazyIndexes';
import { boxAround, type Token, tokensIn } from './lines';
import { isZoneLine } from './machineZone';
import { holdsContent, recognizeUntil } from './passes';

const SHORTEST_NUMBER = 3;
const LOOKALIKES: Record<string, string> = {
  o: '0',
  q: '0',
  d: '0',
  i: '1',
  l: '1',
  z: '2',
  s: '5',
  g: '6',
  t: '7',
  b: '8',
};

/** Equal for texts that differ only in spacing, or in characters that OCR confuses. */
function shapeOf(text: string): string {
  return plainText(text)
    .replace(/[^a-zа-я\d]/g, '')
    .replace(/[a-z]/g, (letter) => LOOKALIKES[letter] ?? letter);
}

/** The offsets at which `wanted` ends in a text, with at most that many characters wrong. */
function endsOf(wanted: string, text: string, slips: number): number[] {
  let costs = Array.from({ length: wanted.length + 1 }, (_, at) => at);
  return [...text].flatMap((character, offset) => {
    const next = [0];
    for (let at = 1; at <= wanted.length; at++) {
      next[at] = Math.min(
        costs[at - 1]! + Number(wanted[at - 1] !== character),
        costs[at]! + 1,
        next[at - 1]! + 1,
      );
    }
    costs = next;
    return next[wanted.length]! <= slips ? offset + 1 : [];
  });
}

/** The words that hold the number, even where it is set in groups or in a form's boxes. */
function wordsOfNumber(tokens: Token[], number: string, isOcr: boolean): Set<Token> {
  const wanted = shapeOf(number);
  if (wanted.length < SHORTEST_NUMBER) return new Set();
  const shapes = tokens.map(({ text }) => shapeOf(text));
  const owners = shapes.flatMap((shape, at) => [...shape].map(() => tokens[at]!));
  const slips = isOcr ? Math.floor((wanted.length - 1) / 4) : 0;
  const ends = endsOf(wanted, shapes.join(''), slips);
  // Around a true match, the neighbouring offsets match too, at the price of a slip each.
  const middles = ends.flatMap((end, at) => {
    if (ends[at - 1] === end - 1) return [];
    const length = ends
      .slice(at, at + wanted.length * 4)
      .filter((other, step) => other === end + step).length;
    const trim = Math.min(slips, (length - 1) >> 1);
    return { from: end + trim - wanted.length, to: end + length - 1 - trim };
  });
  return new Set(middles.flatMap(({ from, to }) => owners.slice(Math.max(0, from), to)));
}

/** Word boxes are tight, and a PDF's may be a letter off along the line. */
function cover(tokens: Token[], aspect: number): Box {
  const box = boxAround(tokens);
  const [width, height] = [box.width * aspect, box.height];
  const length = tokens.at(-1)!.right - tokens[0]!.left;
  const letter = Math.min(
    width,
    height,
    (Math.max(...tokens.map(heightOf)) / length) * Math.max(width, height) || Infinity,
  );
  const [across, down] =
    width > height ? [letter * 1.2, letter * 0.35] : [letter * 0.35, letter * 1.2];
  return boxOf({
    left: Math.max(0, box.x - across / aspect),
    top: Math.max(0, box.y - down),
    right: Math.min(1, box.x + box.width + across / aspect),
    bottom: Math.min(1, box.y + box.height + down),
  });
}

function boxesOn(text: SheetText, number: string): Box[] {
  const lines = layOut(text).flatMap((passage) => passage.lines);
  const rows = lines.map((line) => tokensIn(line.passage, line));
  const ofNumber = wordsOfNumber(rows.flat(), number, text.origin === 'ocr');
  return rows
    .map((row, at) =>
      text.part === 'zone' || isZoneLine(lines[at]!)
        ? row
        : row.filter((token) => ofNumber.has(token)),
    )
    .filter((tokens) => tokens.length > 0)
    .map((tokens) => cover(tokens, text.aspect));
}

/** Each pass finds the same places again, a little shifted. */
function merged(boxes: Box[]): Box[] {
  const kept: Box[] = [];
  const areaOf = ({ width, height }: Box): number => width * height;
  for (const box of boxes) {
    const joined = kept.map((other) => boxAround([{ box }, { box: other }]));
    const at = joined.findIndex(
      (both, index) => areaOf(both) < Math.max(areaOf(box), areaOf(kept[index]!)) * 1.3,
    );
    if (at < 0) kept.push(box);
    else kept[at] = joined[at]!;
  }
  return kept;
}

/** Every place that shows the number or a machine-readable zone, with room to black it out. */
export async function sensitivePlaces(
  engine: PageEngine,
  sources: PageSource[],
  number = '',
  signal?: AbortSignal,
): Promise<Place[]> {
  await prepareIndexes();
  const places: Place[] = [];
  for (const [file, source] of sources.entries()) {
    const { length } = await engine.sheetSizes(source);
    for (let sheet = 0; sheet < length && !signal?.aborted; sheet++) {
      const layer = await engine.readText(source, sheet, 0);
      let wholePasses = 0;
      const recognized =
        layer && holdsContent(layer)
          ? []
          : await recognizeUntil(
              engine,
              source,
              sheet,
              ({ part }) => !!signal?.aborted || (!part && ++wholePasses === 2),
            );
      const boxes = [layer ?? [], recognized].flat().flatMap((text) => boxesOn(text, number));
      places.push(...merged(boxes).map((box) => ({ file, sheet, box })));
    }
  }
  return places;
}
