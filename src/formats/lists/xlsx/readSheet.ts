import { checkListLimit, isFilled, type Row } from '../list';
import { showPlainly, type ShowNumber } from './numberFormats';
import { walkXml, type Visitors } from './walkXml';

/** What the sheets of a workbook have in common. */
export interface Workbook {
  strings: string[];
  styles: ShowNumber[];
  cellCount: number;
}

/** Gathers a text from its runs, leaving out the reading aids of Japanese. */
function textGatherer(): { close: Visitors['close']; take(): string } {
  const runs: string[] = [];
  const unescape = (_: string, code: string): string => String.fromCharCode(parseInt(code, 16));
  return {
    close: { t: (text) => runs.push(text), rPh: () => runs.pop() },
    take: () =>
      runs
        .splice(0)
        .join('')
        .replace(/_x([\dA-F]{4})_/gi, unescape),
  };
}

export async function readStrings(xml: string): Promise<string[]> {
  const strings: string[] = [];
  const text = textGatherer();
  await walkXml(xml, { close: { ...text.close, si: () => strings.push(text.take()) } });
  return strings;
}

/** Each cell as its owner sees it, but with dates as `YYYY-MM-DD`. */
export async function readSheet(xml: string, workbook: Workbook): Promise<Row[]> {
  const rows = new Map<number, string[]>();
  const inline = textGatherer();
  let [row, column, width] = [0, 0, 0];
  let cell: { type?: string; style?: string; value?: string; formula?: string } = {};

  function put(at: { row: number; column: number }, text: string | undefined): void {
    if (!isFilled(text)) return;
    checkListLimit('columns', (width = Math.max(width, at.column + 1)));
    const cells = rows.get(at.row) ?? [];
    cells[at.column] = text;
    checkListLimit('rows', rows.set(at.row, cells).size);
    checkListLimit('cells', workbook.cellCount + rows.size * width);
  }

  function shown({ type = 'n', style, value, formula }: typeof cell): string | undefined {
    if (type === 'inlineStr') return inline.take();
    // A formula that was never worked out must not pass for an empty cell.
    if (!value) return formula === undefined || type === 'str' ? undefined : `=${formula}`;
    if (type === 's') return workbook.strings[Number(value)];
    if (type === 'b') return value === '1' ? 'TRUE' : 'FALSE';
    return type === 'n'
      ? (workbook.styles[Number(style ?? 0)] ?? showPlainly)(Number(value))
      : value;
  }

  /** A name that stands once beside several rows holds for each. */
  function fillDown(range = ''): void {
    const [first, last] = range.split(':').map(placeOf);
    if (!first || last?.column !== first.column) return;
    const text = rows.get(first.row)?.[first.column];
    for (let below = first.row + 1; below <= last.row && rows.has(below); below += 1) {
      if (!text || rows.get(below)?.[first.column]) return;
      put({ ...first, row: below }, text);
    }
  }

  await walkXml(xml, {
    open: {
      row: (attribute) => ([row, column] = [Number(attribute('r') ?? row + 1), -1]),
      c(attribute) {
        column = placeOf(attribute('r'))?.column ?? column + 1;
        cell = { type: attribute('t'), style: attribute('s') };
      },
      mergeCell: (attribute) => fillDown(attribute('ref')),
    },
    close: {
      ...inline.close,
      v: (text) => (cell.value = text),
      f: (text) => (cell.formula = text),
      c: () => put({ row, column }, shown(cell)),
    },
  });
  workbook.cellCount += rows.size * width;
  return [...rows].map(([number, cells]) => ({
    number,
    cells: Array.from({ length: width }, (_, index) => cells[index] ?? ''),
  }));
}

/** From "B3". */
function placeOf(reference = ''): { row: number; column: number } | undefined {
  const [, letters, digits] = /^([A-Z]{1,3})(\d+)$/.exec(reference) ?? [];
  if (!letters) return undefined;
  const count = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
  return { row: Number(digits), column: count - 1 };
}
