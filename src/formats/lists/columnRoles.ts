import { PERIOD_UNITS } from '@/model/calendar';
import { inEveryLanguage, listOf, type DateCue } from '@/model/languages';
import { LIMITS, shortened } from '@/model/limits';
import type { Role } from './list';
import { COLUMN_NAMES, SMALL_WORDS } from './listWords';
import { anyPhrase, LONGEST_PHRASE, wordsOf } from './phrases';

/** What a column's name suggests. */
export interface Hint {
  role: Role;
  /** Among the hints for one role, the lowest is the surest. */
  rank: number;
  /** The name says this and nothing else. */
  whole: boolean;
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
  const thing = anyPhrase(inEveryLanguage(({ labels }) => labels[things]));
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
  expiryDate: `(?:${anyPhrase(cues('validity', 'until'))}|\\S+ due)`,
  startDate: anyPhrase(cues('from')),
  number: NUMBER,
};

const NAMES = (Object.keys(COLUMN_NAMES) as (keyof typeof COLUMN_NAMES)[]).map((role) => {
  const labels = LABELS[role] ?? [];
  const whole = [...labels, ...COLUMN_NAMES[role].map(anyPhrase), LAST_RESORTS[role] ?? []].flat();
  const patterns = [
    ...whole.map((name) => new RegExp(`^(?:${SMALL} ){0,3}${name}(?: ${SMALL}){0,3}$`)),
    ...labels.map((name) => new RegExp(`(?:^| )${name}(?: |$)`)),
  ];
  return { role, patterns, wholeCount: whole.length };
});

/** A program's name for a column, such as `HB.field.Room` or `PurchasePrice`, as a person's. */
export function labelOf(header: string): string {
  const name = header.replace(/^HB\.(field\.)?/i, '');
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
  const words = wordsOf(label.replace(/\(.*\)|\[.*]|\*/g, ''));
  return NAMES.flatMap(({ role, patterns, wholeCount }) => {
    const rank = patterns.findIndex((pattern) => pattern.test(words));
    return rank < 0 ? [] : { role, rank, whole: rank < wholeCount };
  });
}

const CELLS_TO_JUDGE_BY = 60;

/** How many of a row's cells are the usual name of a column. */
export function headerScore(cells: string[]): number {
  const labels = new Set(cells.slice(0, CELLS_TO_JUDGE_BY).map((cell) => labelOf(cell.trim())));
  return [...labels].filter((label) => hintsFrom(label).some(({ whole }) => whole)).length;
}
