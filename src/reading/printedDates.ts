import { type Bounds, boundsAround, heightOf, widthOf } from '@/model/bounds';
import type { CalendarDate } from '@/model/calendar';
import { findDates, type SpelledDate } from '@/model/dateSpelling/dates';
import type { Span } from '@/model/dateSpelling/patterns';
import {
  bracketAfter,
  type Label,
  labelBefore,
  nameBefore,
  withoutTimes,
  wordsBetween,
} from './dateLabels';
import { datesOn, inLightOfNeighbours, isLabelledInRow, labelAround } from './labelsByPlace';
import {
  type Line,
  lineAt,
  linesBeside,
  linesInColumn,
  type Passage,
  plainOf,
  type Token,
  tokensIn,
} from './lines';
import { sentenceAround } from './sentences';

export interface PrintedDate extends SpelledDate {
  passage: Passage;
  tokens: Token[];
  bounds: Bounds;
  label?: Label;
  /** Where it closes a period, the date that opens it and what the period is called. */
  period?: { opening: PrintedDate; label: Label | undefined };
}

/** The words that lead up to a date, since the last date or the start of the sentence. */
function leadOf(date: PrintedDate, previous: PrintedDate | undefined): Span {
  const { start } = sentenceAround(date.passage, date);
  return {
    start: Math.max(
      start,
      previous?.passage === date.passage ? bracketAfter(date.passage, previous).end : 0,
    ),
    end: date.start,
  };
}

/** A sheet's lines and dates, as one pass read them. */
export interface Surroundings {
  lines: Line[];
  dates: PrintedDate[];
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
    neighbours.flatMap((other) => nameBefore(other.passage, other) ?? [])[0] ??
    [opening.label].find((own) => own && !own.isDistant && ['validity', 'start'].includes(own.cue))
  );
}

/** One word may hold two dates, as in "01/05/2029-01/05/2030", and each gets its share of it. */
function boundsOnFirstLine(passage: Passage, { start, end }: Span): Bounds {
  const tokens = tokensIn(passage, { start, end: Math.min(end, lineAt(passage, start).end) });
  const xAt = (token: Token, offset: number): number =>
    token.left + widthOf(token) * Math.min((offset - token.start) / (token.end - token.start), 1);
  return { ...boundsAround(tokens), left: xAt(tokens[0]!, start), right: xAt(tokens.at(-1)!, end) };
}

/** More than this on a sheet is a table of transactions, whose further rows say nothing new. */
const MOST_DATES = 80;

/** Every date on a sheet, with what the words around it say it is. */
export function findPrintedDates(passages: Passage[], today: CalendarDate): PrintedDate[] {
  const dates = passages
    .flatMap((passage) => findDates(passage.plain, today).map((date) => ({ ...date, passage })))
    .slice(0, MOST_DATES)
    .map((date): PrintedDate => ({
      ...date,
      tokens: tokensIn(date.passage, date),
      bounds: boundsOnFirstLine(date.passage, date),
    }));
  const around = { lines: passages.flatMap(({ lines }) => lines), dates };
  dates.forEach((date, at) => {
    const label =
      labelBefore(date.passage, leadOf(date, dates[at - 1])) ??
      nameBefore(date.passage, bracketAfter(date.passage, date), 1);
    date.label = label && inLightOfNeighbours(label, lineAt(date.passage, date.start), around);
  });
  dates.forEach((date, at) => {
    let opening = openingOf(date, dates[at - 1], around);
    if (!opening && !date.label) {
      date.label = labelAround(date, around);
      opening = openingOf(date, dates[at - 1], around);
    }
    if (opening && opening.readings[0]!.date !== date.readings[0]!.date)
      date.period = { opening, label: periodLabel(opening, date, around) };
    // Outside a period, the Spanish "a" is the "on" of "Madrid, a 1 de marzo".
    else if (date.label?.cue === 'until' && date.label.tokens[0]!.plain.length === 1)
      date.label = undefined;
  });
  return dates;
}
