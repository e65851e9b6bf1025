import type { CalendarDate } from '@/model/calendar';
import { dateFromParts, fullYear } from '@/model/dateSpelling/dates';
import type { DocumentKind } from '@/model/languages';
import { type Line, linesInColumn, lineText, type Token, tokensIn } from './lines';

/** What a machine-readable zone (ICAO 9303: TD1, TD2, TD3 or a visa's) says. */
export interface MachineZone {
  expiry: CalendarDate;
  /** Which of its two dates agree with their check digits. */
  checked: 'both' | 'expiry' | 'neither';
  /** The expiry, with a few characters on each side. */
  tokens: Token[];
  /** A `repaired` number agrees with its check digit only after a guess, so it may do so by chance. */
  number?: { text: string; trust: 'checked' | 'repaired' | 'unchecked' };
  kind?: DocumentKind;
  /** The issuing state's code and then the holder's. */
  states: string[];
  holder?: string;
}

const YEARS_AHEAD = 40;
/** The first repairs only choose between 0 and its lookalikes. */
const PLAIN_REPAIRS = 3;
/** Where the expiry starts: on the second of a card's three lines, and on the second of two. */
const EXPIRY_COLUMNS = { threeLines: 8, twoLines: 21 };

const AS_DIGIT: Record<string, string> = {
  O: '0',
  Q: '0',
  D: '0',
  U: '0',
  I: '1',
  L: '1',
  Z: '2',
  A: '4',
  S: '5',
  G: '6',
  T: '7',
  B: '8',
};
const AS_LETTERS: Record<string, string> = {
  0: 'OD',
  1: 'IT',
  2: 'Z',
  4: 'A',
  5: 'S',
  6: 'G',
  7: 'TZ',
  8: 'B',
};

const asDigits = (text: string): string =>
  text.replace(/[A-Z]/g, (letter) => AS_DIGIT[letter] ?? letter);
const asLetters = (text: string): string =>
  text.replace(/\d/g, (digit) => AS_LETTERS[digit]?.[0] ?? digit);

/** OCR seldom gets a whole line right, so each field is judged by its own check digit. */
function agrees(field: string, check: string): boolean {
  const sum = [...field].reduce(
    (total, character, at) => total + (parseInt(character, 36) || 0) * [7, 3, 1][at % 3]!,
    0,
  );
  return String(sum % 10) === asDigits(check);
}

function zoneText(line: Line | undefined): string {
  return line
    ? lineText(line)
        .toUpperCase()
        .replace(/«/g, '<<')
        .replace(/[^A-Z\d<]/g, '')
    : '';
}

export function isZoneLine(line: Line): boolean {
  if (line.end - line.start < 18 || line.end - line.start > 90) return false;
  const text = lineText(line);
  return /<.*</.test(text) ? !/[a-z]{4}|>/.test(text) : /[A-Z\d<]{28}/.test(text);
}

function dateAt(
  text: string,
  at: number,
  today: CalendarDate,
): { date: CalendarDate; isChecked: boolean } | undefined {
  const match = /^(\d\d)(\d\d)(\d\d)(.)$/.exec(asDigits(text.slice(Math.max(at, 0), at + 7)));
  if (!match) return undefined;
  const date = dateFromParts(
    fullYear(Number(match[1]), today, YEARS_AHEAD),
    Number(match[2]),
    Number(match[3]),
  );
  return date ? { date, isChecked: agrees(match[0].slice(0, 6), match[4]!) } : undefined;
}

/** The birth date, the sex and the expiry stand together, give or take a lost or added character. */
function findExpiry(
  text: string,
  today: CalendarDate,
): (Pick<MachineZone, 'expiry' | 'checked'> & { at: number }) | undefined {
  const found = Object.values(EXPIRY_COLUMNS)
    .flatMap((column) => [0, 1, -1, 2, -2, 3, -3, 4].map((shift) => column + shift))
    .flatMap((at) => {
      const expiry = dateAt(text, at, today);
      if (!expiry) return [];
      const birth =
        dateAt(text, at - (/\d\D\D$/.test(text.slice(0, at)) ? 9 : 8), today) ??
        dateAt(text, at - 8, today);
      const followsSex = /\d.?[MF<]$/.test(text.slice(0, at));
      const reading = { at, expiry: expiry.date };
      if (expiry.isChecked && birth?.isChecked)
        return { ...reading, checked: 'both' as const, rank: 0 };
      if (expiry.isChecked && followsSex)
        return { ...reading, checked: 'expiry' as const, rank: 1 };
      const isAsPrinted = /^\d{6}/.test(text.slice(at));
      return followsSex && isAsPrinted ? { ...reading, checked: 'neither' as const, rank: 2 } : [];
    });
  return found.sort((a, b) => a.rank - b.rank)[0];
}

/** The likeliest repairs alone: with many tries, one would agree with the check digit by chance. */
function repairsOf(read: string): string[] {
  const zeros = read.replace(/O/g, '0');
  const moreZeros = zeros.replace(/(?<=\d)[DQ]|(?<=..)D(?=\d)|Q(?=Q\d)|(?<=Q)Q(?=\d)/g, '0');
  const digitsFrom = (at: number): string => read.slice(0, at) + asDigits(read.slice(at));
  const letterAt = (at: number): string[] =>
    [...(AS_LETTERS[zeros[at]!] ?? '')].map(
      (letter) => zeros.slice(0, at) + letter + zeros.slice(at + 1),
    );
  return [
    moreZeros,
    zeros,
    read,
    digitsFrom(2),
    digitsFrom(0),
    ...letterAt(0),
    ...(/^[A-Z]/.test(zeros) ? letterAt(1) : []),
  ];
}

function numberFrom(field: string): MachineZone['number'] {
  // A number of over nine characters has a filler for a check digit, and goes on after it.
  const [, head, tail = '', check] =
    /^(\w{9})<(\w+)(\d)</.exec(field) ?? /^(\w[\w<]{8})()(.)/.exec(field) ?? [];
  if (!head || !check) return undefined;
  const repairs = repairsOf(head + tail);
  const at = repairs.findIndex((repair) => agrees(repair, check));
  const text = (repairs[at] ?? repairs[0]!).replace(/</g, '');
  return /\d/.test(text)
    ? { text, trust: at < 0 ? 'unchecked' : at < PLAIN_REPAIRS ? 'checked' : 'repaired' }
    : undefined;
}

function holderFrom(field: string): string | undefined {
  // A second double filler means that a letter was taken for one, and so that the name is wrong.
  if (/<<[A-Z]{3}.*<<[A-Z]*[AEIOU][A-Z]{2}/.test(field)) return undefined;
  const [, surname, given] =
    /^([A-Z]+(?:<[A-Z]+)*)<<([A-Z]+(?:<[A-Z]{2,})*)/.exec(asLetters(field)) ?? [];
  return surname && `${given} ${surname}`.replace(/</g, ' ');
}

function kindFrom(code: string, lineLength: number): DocumentKind {
  if (code.startsWith('V')) return 'visa';
  if (code.startsWith('P') || lineLength > 40) return 'passport';
  return /^(?:[AIC]R|I[TA]|C[12])/.test(code) ? 'residencePermit' : 'identityCard';
}

export function findMachineZones(lines: Line[], today: CalendarDate): MachineZone[] {
  const zoneLines = lines.filter(isZoneLine).slice(0, 30);
  return zoneLines.flatMap((line): MachineZone | [] => {
    const text = zoneText(line);
    const found = findExpiry(text, today);
    if (!found) return [];
    const { at, expiry, checked } = found;
    const head = zoneText(linesInColumn(zoneLines, line, 'above')[0]);
    const isCard = at < (EXPIRY_COLUMNS.threeLines + EXPIRY_COLUMNS.twoLines) / 2;
    const nationality = isCard ? text.slice(at + 7, at + 10) : text.slice(at - 11, at - 8);
    return {
      expiry,
      checked,
      tokens: tokensIn(line.passage, { start: line.start + at - 3, end: line.start + at + 10 }),
      number: numberFrom(isCard ? head.slice(5) : text.slice(0, 10)),
      kind: kindFrom(head, isCard ? 0 : text.length),
      states: [head.slice(2, 5), nationality].map((code) => asLetters(code).replace(/</g, '')),
      holder: holderFrom(
        isCard ? zoneText(linesInColumn(zoneLines, line, 'below')[0]) : head.slice(5),
      ),
    };
  });
}
