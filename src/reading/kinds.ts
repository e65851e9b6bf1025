import type { DefaultCategory } from '@/model/category';
import type { DocumentKind } from '@/model/languages';
import { median } from '@/model/median';
import { type Line, lineAt, linesBeside, lineText, type Passage, plainOf } from './lines';
import { languageFinder } from './phrases';
import { wordCount } from './sentences';

interface Traits {
  category: DefaultCategory;
  expires: 'usually' | 'sometimes' | 'never';
  /** Its title names the holder, and not the issuer. */
  isPersonal?: boolean;
  /** Documents of other kinds go by this name too. */
  isBroad?: boolean;
  /** Its typical words are seen on nothing else, while it names other kinds in passing. */
  hasOwnWords?: boolean;
  /** It is often headed with the name of this other kind. */
  goesBy?: DocumentKind;
}

export const KINDS: Record<DocumentKind, Traits> = {
  passport: { category: 'Identity', expires: 'usually', isPersonal: true },
  identityCard: { category: 'Identity', expires: 'usually', isPersonal: true },
  visa: { category: 'Identity', expires: 'usually', isPersonal: true, isBroad: true },
  residencePermit: { category: 'Identity', expires: 'usually', isPersonal: true },
  civilRecord: { category: 'Identity', expires: 'sometimes', isPersonal: true },
  drivingLicence: { category: 'Vehicle', expires: 'usually', isPersonal: true },
  vehicleRegistration: { category: 'Vehicle', expires: 'sometimes' },
  vehicleInspection: { category: 'Vehicle', expires: 'usually' },
  insurance: { category: 'Insurance', expires: 'usually' },
  warranty: { category: 'Warranty', expires: 'usually' },
  lease: { category: 'Contracts', expires: 'usually' },
  contract: { category: 'Contracts', expires: 'usually', isBroad: true },
  statement: { category: 'Finance', expires: 'never' },
  invoice: { category: 'Finance', expires: 'never' },
  receipt: { category: 'Finance', expires: 'never' },
  taxForm: { category: 'Finance', expires: 'never' },
  paymentCard: { category: 'Finance', expires: 'usually' },
  payslip: { category: 'Work', expires: 'never', hasOwnWords: true },
  employmentContract: { category: 'Work', expires: 'usually' },
  badge: { category: 'Work', expires: 'usually', isPersonal: true, goesBy: 'identityCard' },
  professionalLicence: { category: 'Work', expires: 'usually', isPersonal: true },
  certificate: { category: 'Work', expires: 'sometimes', isPersonal: true, isBroad: true },
  membership: { category: 'Other', expires: 'usually' },
  permit: { category: 'Other', expires: 'usually', isPersonal: true, isBroad: true },
  healthRecord: { category: 'Other', expires: 'sometimes', isPersonal: true },
  voucher: { category: 'Other', expires: 'sometimes' },
};

/** A phrase that speaks for a kind. Each counts once, however often it is seen. */
export interface KindSign {
  kind: DocumentKind;
  phrase: string;
  weight: number;
}

const LEAST_SCORE = 2;
const LEAST_HINT = 1;
/** A PDF's text has one after each letter of a widely set heading. */
const SPACE_AFTER_LETTER = /(?<=(?:^| )\S) /g;
export const CARD_NUMBER = /^\W{0,2}\d{4} ?(?:\d{4} ?\d{4} \d{4}|\d{6} \d{5})\W{0,2}$/;

export const MOST_LINES_ON_A_CARD = 70;

/** What gives a card away where its heading can't be read. */
const CARD_SHAPES: [shape: RegExp, kind: DocumentKind, weight: number][] = [
  [CARD_NUMBER, 'paymentCard', 7],
  [/^p.[a-z<]+<<[a-z]/, 'passport', 5],
  [/[a-z]<<[a-z]|[a-z\d]<{8}/, 'identityCard', 4],
  [/^\d{3}-\d\d-\d{4}$/, 'identityCard', 2],
  ...[...'abcd'].map((field): [RegExp, DocumentKind, number] => [
    new RegExp(`(?:^| )4${field}(?:[. ]|$)`),
    'drivingLicence',
    1.9,
  ]),
];

const ALL_KINDS = Object.keys(KINDS) as DocumentKind[];
export const findKindNames = languageFinder(
  ALL_KINDS,
  ({ kinds }, kind) => kinds[kind][0],
  ({ kinds }, kind) => kinds[kind],
);
const findTypicalWords = languageFinder(ALL_KINDS, ({ kinds }, kind) => kinds[kind][1]);

export function kindsSpokenOf(plain: string): DocumentKind[] {
  return [...findKindNames(plain), ...findTypicalWords(plain)].map(({ tag }) => tag);
}

/** Rows that start with a date and go on to an amount. */
function isLedger(lines: Line[]): boolean {
  const amounts = lines.filter((line) => /\d[.,]\d\d\D{0,4}$/.test(plainOf(line))).slice(0, 60);
  const dated = lines
    .filter((line) =>
      /^(?:\d{1,4}[./-]\d\d|\d\d? [a-zа-я]{3}|[a-z]{3} \d\d?\b)/.test(plainOf(line)),
    )
    .slice(0, 60);
  return dated.filter((line) => linesBeside(amounts, line, 'right').length > 0).length >= 6;
}

export function findKindSigns(passages: Passage[], isFirstSheet: boolean): KindSign[] {
  const lines = passages.flatMap((passage) => passage.lines);
  const usualHeight = median(lines.map(({ letterHeight }) => letterHeight));
  const topLines = lines.filter((line) => /(?:[a-zа-я] ?){4}/.test(plainOf(line))).slice(0, 8);

  const signs = passages.flatMap((passage): KindSign[] => {
    const { plain } = passage;
    const names = findKindNames(plain).map(({ tag: kind, start, end }) => {
      const phrase = plain.slice(start, end).replace(SPACE_AFTER_LETTER, '');
      const line = lineAt(passage, start);
      const isHeading =
        (line === topLines[0] &&
          start === line.start &&
          (wordCount(phrase) > 1 || /^[A-ZА-Я]{5}/.test(lineText(line)))) ||
        (wordCount(plainOf(line)) <= wordCount(phrase) + 4 &&
          !/:|\d[.,]\d\d(?![.\d])|[*%]|xxxx|\d\/\d\d\/\d/.test(plainOf(line)));
      const size = Math.min(Math.max(line.letterHeight / usualHeight - 1.1, 0) * 6, 3.5);
      const place = topLines.includes(line) ? 3.2 - topLines.indexOf(line) * 0.3 : 0;
      const prominence =
        isHeading && isFirstSheet ? (lines.length < 40 ? 1 : 0.3) + size + place : 0;
      const precision = phrase.length > 11 ? 1.5 : KINDS[kind].isBroad ? 0.7 : 1;
      return { kind, phrase, weight: (1.2 + prominence) * precision };
    });
    const typical = findTypicalWords(plain).map(({ tag: kind, start, end }) => ({
      kind,
      phrase: plain.slice(start, end),
      weight: (isFirstSheet ? 1 : 0.4) * (KINDS[kind].hasOwnWords ? 2.2 : 1),
    }));
    const shapes =
      lines.length > MOST_LINES_ON_A_CARD ? [] : CARD_SHAPES.filter(([shape]) => shape.test(plain));
    return [
      ...names,
      ...typical,
      ...shapes.map(([shape, kind, weight]) => ({ kind, phrase: shape.source, weight })),
    ];
  });
  return isLedger(lines) ? [...signs, { kind: 'statement', phrase: '0.00', weight: 4 }] : signs;
}

/** The strongest first. */
function weightsFor(kind: DocumentKind | undefined, signs: KindSign[]): number[] {
  const own = signs.filter((sign) => sign.kind === kind).sort((a, b) => a.weight - b.weight);
  return [...new Map(own.map(({ phrase, weight }) => [phrase, weight])).values()].sort(
    (a, b) => b - a,
  );
}

function ranking(signs: KindSign[]): { kind: DocumentKind; score: number }[] {
  return ALL_KINDS.map((kind) => {
    // Each further sign adds less, or a long text's passing words would outweigh its heading.
    const own = weightsFor(kind, signs).reduce(
      (sum, weight, at) => sum + weight * 0.88 ** Math.max(0, at - 1),
      0,
    );
    const [heading = 0] = own >= LEAST_SCORE ? weightsFor(KINDS[kind].goesBy, signs) : [];
    return { kind, score: own + Math.max(heading - 1, 0) };
  }).sort((a, b) => b.score - a.score);
}

export function likeliestKind(signs: KindSign[]): DocumentKind | undefined {
  return ranking(signs).find(({ score }) => score >= LEAST_SCORE)?.kind;
}

/** The kind that a single word may point to. That is enough for a category, but not for a title. */
export function hintedKind(signs: KindSign[]): DocumentKind | undefined {
  return ranking(signs).find(({ score }) => score >= LEAST_HINT)?.kind;
}

/** Whether it is beyond doubt a statement, a receipt or another kind that has no expiry. */
export function surelyNeverExpires(signs: KindSign[]): boolean {
  const kinds = ranking(signs);
  const rival = kinds.find(({ kind }) => KINDS[kind].expires !== 'never')!;
  return kinds[0]!.score > Math.max(LEAST_SCORE * 2, rival.score * 1.4);
}
