import { type Bounds, boundsAround, centreY, heightOf, overlap } from '@/model/bounds';
import type { CalendarDate } from '@/model/calendar';
import { findDates, type SpelledDate } from '@/model/dateSpelling/dates';
import { anyOf, type Span, WORD_END, WORD_START } from '@/model/dateSpelling/patterns';
import { type DateCue, type DocumentKind, inEveryLanguage } from '@/model/languages';
import {
  type Line,
  lineAt,
  linesBeside,
  linesInColumn,
  type Passage,
  plainOf,
  type Token,
  tokensIn,
} from './layout';
import { findKindNames } from './kinds';
import { type Found, languageFinder } from './phrases';
import { findSideMatters, sentenceAround, wordCount } from './sentences';

export interface Label {
  cue: DateCue;
  tokens: Token[];
  /** It heads a column from some way off, so it may be another date's. */
  isDistant?: boolean;
  /** The kind of document that its sentence speaks of, as in "passport no. 1, valid until". */
  subject?: DocumentKind;
}

export interface PrintedDate extends SpelledDate {
  passage: Passage;
  tokens: Token[];
  bounds: Bounds;
  label?: Label;
  /** Where it closes a period, the date that opens it and what the period is called. */
  period?: { opening: PrintedDate; label: Label | undefined };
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
  'until',
  'from',
];
const MOST_WORDS_AFTER_CUE = 6;
const MOST_WORDS_IN_LABEL = 12;

export const findDateCues = languageFinder(CUES, ({ dateCues }, cue) => dateCues[cue]);

function wordsPattern(words: string[]): string {
  return `${WORD_START}${anyOf(words).replaceAll('.', '\\.')}${WORD_END}`;
}

const CLOCK_WORD = wordsPattern(inEveryLanguage(({ clockWords }) => clockWords));
const FILLER = wordsPattern(
  inEveryLanguage(({ dateFillers, weekdays }) => `${dateFillers},${weekdays}`),
);
const TIME_OF_DAY = new RegExp(
  `(?:\\d\\d?[:.h]\\d\\d|(?:\\d\\d? ?)?${CLOCK_WORD})(?:[ .,:]{0,2}(?:\\d\\d?|${CLOCK_WORD}|${FILLER})){0,8}`,
  'g',
);
const FILLERS = new RegExp(FILLER, 'g');

/** Driving licences number their fields alike in Europe and North America. */
const LICENCE_FIELD = /(?:^|[^a-z\d])4 ?([ab])\W{0,3}$/;

const isLink = (cue: DateCue | undefined): boolean => cue === 'until' || cue === 'from';

function withoutTimes(plain: string): string {
  return plain.replace(TIME_OF_DAY, (time) => ' '.repeat(time.length));
}

function cuesIn({ plain }: Passage, { start, end }: Span): Found<DateCue>[] {
  const text = plain.slice(start, end);
  const timeless = withoutTimes(text);
  return findDateCues(text)
    .filter((cue, at, all) => cue.start !== all[at - 1]?.start && timeless[cue.start] !== ' ')
    .filter(
      (cue) =>
        cue.end - cue.start > 1 || !/\d/.test(text.slice(Math.max(0, cue.start - 1), cue.end + 1)),
    )
    .map((cue) => ({ ...cue, start: start + cue.start, end: start + cue.end }));
}

function wordsBetween({ plain }: Passage, start: number, end: number): number {
  return wordCount(withoutTimes(plain.slice(start, end)).replace(FILLERS, ''));
}

function labelFrom(passage: Passage, cue: Found<DateCue>, within: Span): Label {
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
function nameBefore(
  passage: Passage,
  span: Span,
  mostWords = MOST_WORDS_AFTER_CUE,
): Label | undefined {
  const cue = cuesIn(passage, span).findLast(({ tag }) => !isLink(tag));
  return cue && wordsBetween(passage, cue.end, span.end) <= mostWords
    ? labelFrom(passage, cue, span)
    : undefined;
}

function labelBefore(passage: Passage, span: Span): Label | undefined {
  const lead = passage.plain.slice(span.start, span.end);
  const field = wordCount(lead) === 0 && LICENCE_FIELD.exec(lead);
  if (field) return { cue: field[1] === 'b' ? 'expiry' : 'issue', tokens: tokensIn(passage, span) };

  const name = nameBefore(passage, span);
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

/** The words that lead up to a date, since the last date or the start of the sentence. */
function leadOf(date: PrintedDate, previous: PrintedDate | undefined): Span {
  const { start } = sentenceAround(date.passage, date);
  return {
    start: Math.max(start, previous?.passage === date.passage ? previous.end : 0),
    end: date.start,
  };
}

/** Of a heading's cues, the one that stands nearest to the date's column. */
function headingOver(line: Line, bounds: Bounds, { dates }: Surroundings): Label | undefined {
  const words = wordCount(plainOf(line));
  if (words > MOST_WORDS_IN_LABEL) return undefined;
  const offset = ({ tokens }: Label): number => {
    const { left, right } = boundsAround(tokens);
    return Math.max(left, bounds.left) - Math.min(right, bounds.right);
  };
  const taken = dates
    .filter(
      (other) =>
        other.bounds.right < bounds.left && overlap({ ...other.bounds, right: Infinity }, bounds),
    )
    .flatMap(({ label }) => (label && label.cue !== 'validity' ? label : []));
  return cuesIn(line.passage, line)
    .filter(({ tag, start, end }) => !isLink(tag) || (words <= 3 && end - start > 1))
    .map((cue) => labelFrom(line.passage, cue, line))
    .filter(
      ({ tokens, cue }) =>
        !taken.some((label) => label.cue === cue && label.tokens[0] === tokens[0]),
    )
    .sort((a, b) => offset(a) - offset(b))[0];
}

/** A sheet's lines and dates, as one pass read them. */
export interface Surroundings {
  lines: Line[];
  dates: PrintedDate[];
}

function datesOn(line: Line, { dates }: Surroundings): PrintedDate[] {
  return dates.filter(
    ({ passage, start, end, needsLabel, label }) =>
      passage === line.passage && end > line.start && start < line.end && (!needsLabel || label),
  );
}

function labelToTheLeft(bounds: Bounds, around: Surroundings): Label | undefined {
  const lines = linesBeside(around.lines, bounds, 'left').filter((line) =>
    /[a-zа-я]|\d{4}/.test(plainOf(line)),
  );
  // A label may take two lines beside one large value: "VALID" over "THRU".
  const labels = lines
    .filter((line) => line.right > lines[0]!.left)
    .flatMap(
      (line) =>
        labelBefore(line.passage, {
          start: datesOn(line, around).at(-1)?.end ?? line.start,
          end: line.end,
        }) ?? [],
    );
  const has = (cue: DateCue): boolean => labels.some((label) => label.cue === cue);
  if (has('validity') && has('until'))
    return { cue: 'expiry', tokens: labels.flatMap(({ tokens }) => tokens) };
  const offset = ({ tokens }: Label): number => Math.abs(tokens[0]!.bottom - bounds.bottom);
  return labels.sort((a, b) => offset(a) - offset(b))[0];
}

function isLabelledInRow({ label, bounds }: PrintedDate): boolean {
  return label?.tokens.some(({ bottom }) => bottom > centreY(bounds)) ?? false;
}

function labelAbove(bounds: Bounds, around: Surroundings): Label | undefined {
  const height = heightOf(bounds);
  // A heading that spans two columns, as "Expiration" does "Date" and "Time", stands to one side.
  const wide = { ...bounds, left: bounds.left - height * 3, right: bounds.right + height * 3 };
  const isOver = ({ left, right }: Line): boolean =>
    right > bounds.left - height && left < bounds.right;
  const above = linesInColumn(around.lines, wide, 'above');
  let [reached, strangers, isDistant] = [bounds.top, 0, false];
  for (const line of above) {
    if (!isOver(line)) {
      const isOutranked = above.some(
        (other) => isOver(other) && other.bottom > centreY(line) && other.top < centreY(line),
      );
      const headsAnother = around.dates.some(
        (other) =>
          other.bounds !== bounds && overlap(other.bounds, { ...line, bottom: bounds.bottom }),
      );
      if (
        strangers === 0 ||
        isOutranked ||
        headsAnother ||
        reached - line.bottom > height * 2 ||
        !headingOver(line, bounds, around)
      )
        continue;
    }
    if (reached - line.bottom > height * 14 || strangers > 2) return undefined;
    isDistant ||= reached - line.bottom > height * 3;
    const isNewRow = centreY(line) < reached;
    reached = line.top;
    const [other] = datesOn(line, around);
    if (other) {
      if (isLabelledInRow(other)) return undefined;
      isDistant = true;
      continue;
    }
    const label = headingOver(line, bounds, around);
    // A label with a date to its right is that date's.
    const [beside] = label ? linesBeside(around.lines, line, 'right') : [];
    if (beside && datesOn(beside, around).some(({ start }) => start === beside.start))
      return undefined;
    if (label && (strangers > 1 || isDistant) && isLink(label.cue)) return undefined;
    if (label) return { ...label, isDistant: isDistant || strangers > 1 };
    if (wordCount(plainOf(line)) > 0 && isNewRow) strangers++;
  }
  return undefined;
}

/** Certificates put a caption under the line that a date is written on. */
function captionBelow(bounds: Bounds, around: Surroundings): Label | undefined {
  const [line, next] = linesInColumn(around.lines, bounds, 'below');
  if (!line || line.top - bounds.bottom > heightOf(bounds) * 1.5 || wordCount(plainOf(line)) > 4)
    return undefined;
  const [above] = linesInColumn(around.lines, bounds, 'above');
  if (above && bounds.top - above.bottom < line.top - bounds.bottom + heightOf(bounds) / 2)
    return undefined;
  const near = next && next.top - line.bottom < heightOf(bounds) * 2 ? [next] : [];
  const values = [line, ...near, ...linesBeside(around.lines, line, 'right').slice(0, 1)];
  return values.some((value) => /\d|:$/.test(plainOf(value)))
    ? undefined
    : headingOver(line, bounds, around);
}

/** The label of a date that has none in its own sentence. */
export function labelAround(date: PrintedDate, around: Surroundings): Label | undefined {
  const line = lineAt(date.passage, date.start);
  const lead = date.passage.plain.slice(line.start, date.start);
  if (wordCount(lead) > 3) return undefined;
  const others = {
    ...around,
    lines: around.lines.filter(
      (other) =>
        other !== line &&
        !(
          /\d/.test(plainOf(other)) &&
          overlap(other, date.bounds) &&
          other.bottom > date.bounds.bottom - heightOf(date.bounds) / 2
        ),
    ),
  };
  const startsLine =
    wordCount(lead.replace(FILLERS, '').replace(TIME_OF_DAY, '')) === 0 &&
    !/\d{4}|\d[./]\d\d[./]/.test(lead);
  const left = startsLine ? labelToTheLeft({ ...date.bounds, left: line.left }, others) : undefined;
  if (left && left.cue !== 'validity') return left;
  const above = labelAbove(date.bounds, others);
  if (left) return above && isLink(above.cue) ? above : left;
  return above && !above.isDistant ? above : (captionBelow(date.bounds, others) ?? above);
}

function openingOf(
  date: PrintedDate,
  previous: PrintedDate | undefined,
  around: Surroundings,
): PrintedDate | undefined {
  const { passage, label, bounds } = date;
  if (previous?.passage === passage) {
    const link = withoutTimes(passage.plain.slice(previous.end, date.start));
    const isNear = sentenceAround(passage, date).start <= previous.start;
    if (
      /^[\s,()]*[-/~>→]+[\s(]*$/.test(link) ||
      (link === ' ' && previous.label?.cue === 'validity' && isLabelledInRow(previous)) ||
      (label?.cue === 'until' && isNear) ||
      (!label &&
        isNear &&
        previous.label?.cue === 'from' &&
        wordsBetween(passage, previous.end, date.start) <= 1)
    )
      return previous;
  }
  const nearest = (lines: Line[]): PrintedDate | undefined =>
    lines.slice(0, 3).flatMap((line) => datesOn(line, around).slice(-1))[0];
  const line = lineAt(passage, date.start);
  const left = linesBeside(around.lines, line, 'left');
  if (
    !label &&
    /-\s*$/.test(`${left[0] ? plainOf(left[0]) : ''}${passage.plain.slice(line.start, date.start)}`)
  )
    return nearest(left);
  const beside = nearest(left.slice(0, 1));
  if (!label && beside?.label?.cue === 'validity' && isLabelledInRow(beside)) return beside;
  if (label?.cue !== 'until' || wordsBetween(passage, leadOf(date, previous).start, date.start) > 3)
    return undefined;
  return (
    nearest(left) ??
    nearest(
      linesInColumn(around.lines, bounds, 'above').filter(
        ({ bottom }) => bounds.top - bottom < heightOf(bounds) * 4,
      ),
    )
  );
}

/** What a period is called: in its sentence, further left in its row, or over it. */
function periodLabel(
  opening: PrintedDate,
  closing: PrintedDate,
  around: Surroundings,
): Label | undefined {
  const { passage } = opening;
  const line = lineAt(passage, opening.start);
  const lead = leadOf(opening, around.dates[around.dates.indexOf(opening) - 1]);
  const whole = boundsAround([line, closing.bounds, ...(opening.label?.tokens ?? [])]);
  const neighbours = [
    ...linesBeside(around.lines, line, 'left').slice(0, 2),
    ...linesInColumn(around.lines, whole, 'above').filter(
      ({ bottom }) => whole.top - bottom < line.letterHeight * 2.5,
    ),
  ].filter((other) => datesOn(other, around).length === 0);
  return (
    nameBefore(passage, lead, 16) ??
    neighbours.flatMap((other) => nameBefore(other.passage, other) ?? [])[0]
  );
}

function inLightOfLineAbove(label: Label, line: Line, { lines }: Surroundings): Label {
  const [above] =
    wordCount(plainOf(line)) > 3
      ? []
      : linesInColumn(lines, { ...line, top: label.tokens[0]!.top }, 'above');
  if (!above || line.top - above.bottom > line.letterHeight) return label;
  const plain = plainOf(above);
  if (
    label.cue === 'until' &&
    !/\d/.test(plain) &&
    nameBefore(above.passage, above, 0)?.cue === 'validity'
  )
    return { ...label, cue: 'expiry' };
  // A form's own approval and a notary's stamp expire too, and say so under their names.
  return label.cue === 'expiry' && wordCount(plain) <= 4 && findSideMatters(plain)[0]?.start === 0
    ? { ...label, cue: 'other' }
    : label;
}

/** More than this on a sheet is a table of transactions, whose further rows say nothing new. */
const MOST_DATES = 80;

/** Every date on a sheet, with what the words around it say it is. */
export function findPrintedDates(passages: Passage[], today: CalendarDate): PrintedDate[] {
  const dates = passages
    .flatMap((passage) => findDates(passage.plain, today).map((date) => ({ ...date, passage })))
    .slice(0, MOST_DATES)
    .map((date): PrintedDate => {
      const tokens = tokensIn(date.passage, date);
      return {
        ...date,
        tokens,
        bounds: boundsAround(
          tokens.filter(({ start }) => start < lineAt(date.passage, date.start).end),
        ),
      };
    });
  const around = { lines: passages.flatMap(({ lines }) => lines), dates };
  dates.forEach((date, at) => {
    const label = labelBefore(date.passage, leadOf(date, dates[at - 1]));
    date.label = label && inLightOfLineAbove(label, lineAt(date.passage, date.start), around);
  });
  dates.forEach((date, at) => {
    let opening = openingOf(date, dates[at - 1], around);
    if (!opening && !date.label) {
      date.label = labelAround(date, around);
      opening = openingOf(date, dates[at - 1], around);
    }
    if (opening) date.period = { opening, label: periodLabel(opening, date, around) };
    // Outside a period, the Spanish "a" is the "on" of "Madrid, a 1 de marzo".
    else if (date.label?.cue === 'until' && date.label.tokens[0]!.plain.length === 1)
      date.label = undefined;
  });
  return dates;
}
