import { anyOf, type Span, WORD_END, WORD_START } from '@/model/dateSpelling/patterns';
import { type DateCue, type DocumentKind, inEveryLanguage } from '@/model/languages';
import { findKindNames } from './kinds';
import { type Passage, type Token, tokensIn } from './lines';
import { type Found, languageFinder } from './phrases';
import { findSideMatters, wordCount } from './sentences';

export interface Label {
  cue: DateCue;
  tokens: Token[];
  /** It heads a column from some way off, so it may be another date's. */
  isDistant?: boolean;
  /** The kind of document that its sentence speaks of, as in "passport no. 1, valid until". */
  subject?: DocumentKind;
}

/** Where two languages give one phrase different senses, the earlier one here holds. */
const CUES: DateCue[] = [
  'expiry',
  'end',
  'renewal',
  'validity',
  'start',
  'purchase',
  'issue',
  'birth',
  'other',
  'due',
  'until',
  'from',
];
const MOST_WORDS_AFTER_CUE = 6;

export const findDateCues = languageFinder(
  CUES,
  ({ dateCues }, cue) => dateCues[cue],
  ({ dateCues }, cue) => dateCues[cue],
);

function wordsPattern(words: string[]): string {
  return `${WORD_START}${anyOf(words)}${WORD_END}`;
}

const CLOCK_WORD = wordsPattern(inEveryLanguage(({ clockWords }) => clockWords));
const FILLER = wordsPattern(
  inEveryLanguage(({ dateFillers, weekdays }) => `${dateFillers},${weekdays}`),
);
export const TIME_OF_DAY = new RegExp(
  `(?:\\d\\d?[:.h]\\d\\d|(?:\\d\\d? ?)?${CLOCK_WORD})(?:[ .,:]{0,2}(?:\\d\\d?|${CLOCK_WORD}|${FILLER})){0,8}`,
  'g',
);
export const FILLERS = new RegExp(FILLER, 'g');

/** Driving licences number their fields alike in Europe and North America. */
const LICENCE_FIELD = /(?:^|[^a-z\d])4 ?([ab])\W{0,3}$/;

export const isLink = (cue: DateCue | undefined): boolean => cue === 'until' || cue === 'from';

export function withoutTimes(plain: string): string {
  return plain.replace(TIME_OF_DAY, (time) => ' '.repeat(time.length));
}

/** The "AB" of "77-AB-1209" is not the German for "from". */
function isInIdentifier(text: string, { start, end }: Span): boolean {
  return (
    end - start <= 3 && /\d[-/]$/.test(text.slice(0, start)) && /^[-/]\d{3}/.test(text.slice(end))
  );
}

function whatIsDue(text: string, due: Span, before: Found<DateCue> | undefined): DateCue {
  return before?.tag === 'renewal' && wordCount(text.slice(before.end, due.start)) <= 1
    ? 'renewal'
    : 'other';
}

export function cuesIn({ plain }: Passage, { start, end }: Span): Found<DateCue>[] {
  const text = plain.slice(start, end);
  const timeless = withoutTimes(text);
  return findDateCues(text)
    .filter((cue, at, all) => cue.start !== all[at - 1]?.start && timeless[cue.start] !== ' ')
    .filter(
      (cue) =>
        cue.end - cue.start > 1 ||
        /^[ :]*$/.test(text.charAt(cue.start - 1) + text.charAt(cue.end)),
    )
    .filter((cue) => !isInIdentifier(text, cue))
    .map((cue, at, all) => ({
      tag: cue.tag === 'due' ? whatIsDue(text, cue, all[at - 1]) : cue.tag,
      start: start + cue.start,
      end: start + cue.end,
    }));
}

export function wordsBetween({ plain }: Passage, start: number, end: number): number {
  return wordCount(withoutTimes(plain.slice(start, end)).replace(FILLERS, ''));
}

export function labelFrom(passage: Passage, cue: Found<DateCue>, within: Span): Label {
  const near = passage.plain.slice(
    Math.max(within.start, cue.start - 70),
    Math.min(within.end, cue.end + 30),
  );
  return {
    cue: findSideMatters(near).length > 0 ? 'other' : cue.tag,
    tokens: tokensIn(passage, cue),
    subject: findKindNames(near).at(-1)?.tag,
  };
}

/** What the words at the end of a span say of whatever comes next, leaving "from" and "to" aside. */
export function nameBefore(
  passage: Passage,
  span: Span,
  mostWords = MOST_WORDS_AFTER_CUE,
): Label | undefined {
  const cue = cuesIn(passage, span).findLast(({ tag }) => !isLink(tag));
  return cue && wordsBetween(passage, cue.end, span.end) <= mostWords
    ? labelFrom(passage, cue, span)
    : undefined;
}

/** A verb may stand far from its date: "shall expire, unless it is renewed in writing, on". */
function verbBeforeAside(passage: Passage, span: Span): Label | undefined {
  const lead = passage.plain.slice(span.start, span.end);
  const closing = lead.lastIndexOf(', ');
  const opening = lead.lastIndexOf(', ', closing - 1);
  if (opening <= 0 || wordsBetween(passage, span.start + closing, span.end) > 0) return undefined;
  return nameBefore(passage, { start: span.start, end: span.start + opening }, 0);
}

/** Contracts name a date after giving it: 1 May 2030 (the "Expiry Date"). */
export function bracketAfter({ plain }: Passage, { end }: Span): Span {
  const [bracket = ''] = /^ \([a-zа-я ,"“”«»']{3,50}\)/.exec(plain.slice(end, end + 60)) ?? [];
  return { start: end, end: end + bracket.length };
}

export function labelBefore(passage: Passage, span: Span): Label | undefined {
  const lead = passage.plain.slice(span.start, span.end);
  const field = wordCount(lead) === 0 && LICENCE_FIELD.exec(lead);
  if (field) return { cue: field[1] === 'b' ? 'expiry' : 'issue', tokens: tokensIn(passage, span) };

  const name = verbBeforeAside(passage, span) ?? nameBefore(passage, span);
  const link = cuesIn(passage, span).at(-1);
  if (!link || !isLink(link.tag) || wordsBetween(passage, link.end, span.end) > 0) return name;
  if (name?.cue === 'validity') return { ...name, cue: link.tag === 'until' ? 'expiry' : 'start' };
  const holds =
    link.tag === 'until'
      ? ['expiry', 'end', 'renewal', 'other']
      : ['start', 'purchase', 'issue', 'other'];
  const isOwnWord = name && wordsBetween(passage, name.tokens.at(-1)!.end, span.end) === 0;
  return name && (holds.includes(name.cue) || isOwnWord) ? name : labelFrom(passage, link, span);
}
