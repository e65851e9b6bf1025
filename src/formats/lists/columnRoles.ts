import { PERIOD_UNITS } from '@/model/calendar';
import { inEveryLanguage, listOf, type DateCue } from '@/model/languages';
import { LIMITS, shortened } from '@/model/limits';
import type { Role } from './list';
import {
  COLUMN_NAMES,
  EXPIRY_WORDS,
  NEXT,
  NOT_AN_EXPIRY,
  NUMBERED,
  SMALL_WORDS,
} from './listWords';
import { anyPhrase, hasOneOf, isOneOf, LONGEST_PHRASE, wordsOf } from './phrases';
import { splitConcatenatedWords } from './splitConcatenatedWords';

/** What a column's name suggests. */
export interface Hint {
  role: Role;
  /** Among the hints for one role, the lowest is the surest. */
  rank: number;
  /** The name says this and nothing else. */
  whole: boolean;
  /** Only values can tell, as with "Insured to" and "Sold to". */
  vague: boolean;
}

const cues = (...kinds: DateCue[]): string[] =>
  kinds.flatMap((kind) => inEveryLanguage(({ dateCues }) => dateCues[kind]));

const SMALL = anyPhrase([
  ...listOf(SMALL_WORDS),
  ...PERIOD_UNITS.flatMap((unit) => inEveryLanguage(({ units }) => units[unit])),
]);
const NUMBER = anyPhrase(inEveryLanguage(({ labels }) => labels.number));

/** "Policy no.", "Vertragsnummer", "Número de póliza". */
function numberOf(things: 'ownNumber' | 'relatedNumber'): string {
  const thing = anyPhrase(inEveryLanguage(({ labels }) => labels[things]).concat(listOf(NUMBERED)));
  return `(?:${thing} ?${NUMBER}|${NUMBER}(?: ${SMALL}){0,2} ${thing}\\S*)`;
}

/** Labels that reading knows from pages. They count even inside a longer name. */
const LABELS: Partial<Record<Role, string[]>> = {
  expiryDate: [cues('expiry'), cues('end'), cues('renewal')].map(anyPhrase),
  startDate: [cues('start'), cues('purchase'), cues('issue')].map(anyPhrase),
  term: [anyPhrase(cues('validity'))],
  number: [numberOf('ownNumber'), numberOf('relatedNumber')],
};

const LAST_RESORTS: Partial<Record<Role, string>> = {
  title: '\\S+ (?:name|title)',
  expiryDate: anyPhrase(cues('validity', 'until')),
  startDate: anyPhrase(cues('from')),
  number: NUMBER,
};

const VAGUE_NAMES: Partial<Record<Role, string>> = {
  expiryDate: `^${anyPhrase([...listOf(NEXT), ...cues('validity')])} | ${anyPhrase(cues('until', 'due'))}$`,
  startDate: ` ${anyPhrase(cues('from'))}$`,
};

/** For each role, the ways to name it, the surest first. */
const NAMES = (Object.keys(COLUMN_NAMES) as (keyof typeof COLUMN_NAMES)[]).map((role) => {
  const labels = LABELS[role] ?? [];
  const whole = [...labels, ...COLUMN_NAMES[role].map(anyPhrase), LAST_RESORTS[role] ?? []].flat();
  const ways = [
    ...whole.map((name) => ['whole', `^${name}$`] as const),
    ...labels.map((name) => ['part', `(?:^| )${name}(?: |$)`] as const),
    ...[VAGUE_NAMES[role] ?? []].flat().map((name) => ['vague', name] as const),
  ];
  return { role, ways: ways.map(([kind, source]) => ({ kind, pattern: new RegExp(source) })) };
});

// Separate from the patterns in NAMES: embedded in each of them, it takes a second to compile.
const UP_TO_THREE_STOP_WORDS = new RegExp(`^(?:${SMALL}(?: ${SMALL}){0,2})?$`);

/** Returns `text`, and each substring that remains after trimming stop words from its ends. */
function listTrimmedVariants(text: string): string[] {
  const tokens = text.split(' ');
  const canTrim = (affix: string[]): boolean => UP_TO_THREE_STOP_WORDS.test(affix.join(' '));
  const variants: string[] = [];
  for (let start = 0; start < tokens.length; start++) {
    if (!canTrim(tokens.slice(0, start))) continue;
    for (let end = tokens.length; end > start; end--) {
      if (canTrim(tokens.slice(end))) variants.push(tokens.slice(start, end).join(' '));
    }
  }
  return variants;
}

export const namesNextTime = hasOneOf(NEXT);
const rulesOutExpiry = hasOneOf(NOT_AN_EXPIRY);

/** A date of something else, such as a payment or a birth. */
export const namesOtherDate = hasOneOf([...listOf(NOT_AN_EXPIRY), ...cues('birth', 'other')]);

const isExpiryWord = isOneOf([EXPIRY_WORDS, NEXT].flatMap(listOf).concat(cues('until')));
const isSmallWord = isOneOf(SMALL_WORDS);

/** What expires, by a column's name: "Tax" from "Tax due date", and nothing from "Valid until". */
export function subjectOf(name: string): string {
  const words = withoutAsides(name.replace(WORDED_ASIDE, '$1'))
    .split(/[\s/'’]+/)
    .filter((word) => wordsOf(word) && !isExpiryWord(word));
  const matters = (word: string): boolean => !isSmallWord(word);
  return words.slice(words.findIndex(matters), words.findLastIndex(matters) + 1).join(' ');
}

/** "(visa)" or "(from)", but no format such as "(dd/mm/yyyy)". */
const WORDED_ASIDE = /\((\p{L}+(?: \p{L}+)?)\)/u;
const GLUED_DATE = /^(\w{3,})date$/;
const namesBound = isOneOf(cues('start', 'from', 'until', 'end'));
const namesNoExpiry = isOneOf(NOT_AN_EXPIRY);

const withoutAsides = (name: string): string => name.replace(/\(.*\)|\[.*]|\*/g, '');

/** Letters with no separator or change of case that could mark a word boundary. */
const UNDELIMITED_NAME = /^(?:[A-Z]{6,40}|[A-Za-z][a-z]{5,39})$/;

/** Inserts spaces into a name such as `VALIDUNTIL`, if only that makes it a known column name. */
function restoreWordBoundaries(name: string): string {
  if (!UNDELIMITED_NAME.test(name)) return name;
  const spacedName = splitConcatenatedWords(name.toLowerCase());
  if (!spacedName || hintsFrom(name).length > 0) return name;
  return hintsFrom(spacedName).length > 0 ? spacedName : name;
}

/** A program's name for a column, such as `HB.field.Room` or `PurchasePrice`, as a person's. */
export function labelOf(header: string): string {
  const name = restoreWordBoundaries(header.replace(/^HB\.(field\.)?/i, ''));
  const label = name.includes(' ')
    ? name
    : name.replaceAll('_', ' ').replace(/(?<=\w[a-z])(?=[A-Z])/g, ' ');
  return shortened(
    label.replace(/^[a-z](?![A-Z])/, (first) => first.toUpperCase()),
    LIMITS.title,
  );
}

export function hintsFrom(label: string): Hint[] {
  if (label.length > LONGEST_PHRASE) return [];
  const aside = WORDED_ASIDE.exec(label)?.[1] ?? '';
  const words = wordsOf(namesBound(aside) ? aside : withoutAsides(label)).replace(
    GLUED_DATE,
    '$1 date',
  );
  const variants = listTrimmedVariants(words);
  const hints = NAMES.flatMap(({ role, ways }) => {
    const rank = ways.findIndex(({ kind, pattern }) =>
      kind === 'whole' ? variants.some((variant) => pattern.test(variant)) : pattern.test(words),
    );
    const kind = ways[rank]?.kind;
    return kind ? { role, rank, whole: kind === 'whole', vague: kind === 'vague' } : [];
  });
  const isNoExpiry = ({ whole, vague }: Hint): boolean =>
    namesNoExpiry(aside) ||
    (!whole && rulesOutExpiry(label)) ||
    (vague && hints.some(({ role }) => role === 'startDate'));
  return hints.filter((hint) => hint.role !== 'expiryDate' || !isNoExpiry(hint));
}

const CELLS_TO_JUDGE_BY = 60;

/** How many of a row's cells are the usual name of a column. */
export function headerScore(cells: string[]): number {
  const labels = new Set(cells.slice(0, CELLS_TO_JUDGE_BY).map((cell) => labelOf(cell.trim())));
  return [...labels].filter((label) => hintsFrom(label).some(({ whole }) => whole)).length;
}
