import { type Bounds, boundsAround, centreY, heightOf, overlap } from '@/model/bounds';
import type { DateCue } from '@/model/languages';
import {
  cuesIn,
  FILLERS,
  isLink,
  type Label,
  labelBefore,
  labelFrom,
  nameBefore,
  TIME_OF_DAY,
} from './dateLabels';
import { type Line, lineAt, linesBeside, linesInColumn, plainOf } from './lines';
import type { PrintedDate, Surroundings } from './printedDates';
import { findSideMatters, wordCount } from './sentences';

const MOST_WORDS_IN_LABEL = 10;

/** Of a heading's cues, the one that stands nearest to the date's column. */
function headingOver(line: Line, bounds: Bounds, { dates }: Surroundings): Label | undefined {
  const words = wordCount(plainOf(line));
  if (
    words >
    MOST_WORDS_IN_LABEL * (line.passage.lines.length === 1 && !plainOf(line).endsWith('.') ? 2 : 1)
  )
    return undefined;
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

export function datesOn(line: Line, { dates }: Surroundings): PrintedDate[] {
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

export function isLabelledInRow({ label, bounds }: PrintedDate): boolean {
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
  // Contracts say a day twice: "quince (15) de mayo".
  const lead = date.passage.plain.slice(line.start, date.start).replace(/[a-z ]+\($/, '');
  // Words before a colon are the date's own label, though not one that is known.
  if (wordCount(lead) > (lead.endsWith(': ') ? 1 : 3)) return undefined;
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
  if (left && left.cue !== 'validity' && !isLink(left.cue)) return left;
  const above = labelAbove(date.bounds, others);
  if (left?.cue === 'validity')
    return above && ['until', 'from', 'start', 'end'].includes(above.cue) ? above : left;
  // A lone letter is more likely a row's mark than a word.
  if (left && !(above && left.tokens[0]!.plain.length === 1)) return left;
  if (above && !above.isDistant) return above;
  return captionBelow(date.bounds, others) ?? (wordCount(lead) <= 1 ? above : undefined);
}

export function inLightOfNeighbours(label: Label, line: Line, around: Surroundings): Label {
  const { lines } = around;
  if (wordCount(plainOf(line)) > 3) return label;
  const above = linesInColumn(lines, { ...line, top: label.tokens[0]!.top }, 'above')
    .slice(0, 1)
    .find(({ bottom }) => line.top - bottom <= line.letterHeight * 2.5);
  if (
    above &&
    label.cue === 'until' &&
    !/\d/.test(plainOf(above)) &&
    nameBefore(above.passage, above, 0)?.cue === 'validity'
  )
    return { ...label, cue: 'expiry' };
  // A form's own approval and a notary's stamp expire too, and say so next to their names.
  const isOfSideMatter = [above, linesBeside(lines, line, 'left')[0]]
    .flatMap((other) => (other && datesOn(other, around).length === 0 ? plainOf(other) : []))
    .some((plain) => wordCount(plain) <= 4 && findSideMatters(plain)[0]?.start === 0);
  return label.cue === 'expiry' && isOfSideMatter ? { ...label, cue: 'other' } : label;
}
