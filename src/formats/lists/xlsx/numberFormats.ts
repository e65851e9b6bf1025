import { format, getFormatDateInfo, isValidFormat } from 'numfmt';
import { walkXml } from './walkXml';

/** Turns the number that a cell stores into the text that it stands for. */
export type ShowNumber = (value: number) => string;

const DAY = 'yyyy-mm-dd';
const MONTH = 'yyyy-mm';
const DIGITS_KEPT = 15;

/** The formats that a workbook names by number alone: ECMA-376, part 1, section 18.8.30. */
function builtInFormat(id: number): string | undefined {
  if (id === 17) return MONTH;
  const isDate = [14, 15, 16, 22, 27, 28, 29, 30, 31, 36].includes(id) || (id >= 50 && id <= 58);
  return isDate ? DAY : { 2: '0.00', 4: '0.00', 9: '0%', 10: '0.00%', 20: 'h:mm' }[id];
}

// "General" would turn a long number into 1.23457E+11.
export const showPlainly: ShowNumber = (value) => String(Number(value.toPrecision(DIGITS_KEPT)));

/** One for each of the workbook's styles, which cells name by position. */
export async function readStyles(xml: string, epoch1904: boolean): Promise<ShowNumber[]> {
  const patterns = new Map<number, string | undefined>();
  let ids: number[] = [];
  let styles: ShowNumber[] = [];
  await walkXml(xml, {
    open: {
      numFmt: (attribute) => patterns.set(Number(attribute('numFmtId')), attribute('formatCode')),
      cellXfs: () => (ids = []),
      xf: (attribute) => ids.push(Number(attribute('numFmtId'))),
    },
    close: {
      cellXfs: () =>
        (styles = ids.map((id) => showerFor(patterns.get(id) ?? builtInFormat(id), epoch1904))),
    },
  });
  return styles;
}

function showerFor(pattern: string | undefined, epoch1904: boolean): ShowNumber {
  if (!pattern || /^(general|@)$/i.test(pattern) || !isValidFormat(pattern)) return showPlainly;
  const { year, month, day } = getFormatDateInfo(pattern);
  if (!year && !month && !day) return (value) => format(pattern, value);
  return (value) => {
    const date = format(DAY, value, { epoch1904 });
    // Typing "03/2028" stores the first of March, but means the month.
    return !day && date.endsWith('-01') ? date.slice(0, MONTH.length) : date;
  };
}

/** A date that a spreadsheet saved as its count of days. */
export const dateOfSerial = (serial: number): string => format(DAY, serial);
