import { centreX, centreY, heightOf, widthOf } from '@/model/bounds';
import { type Mark } from './marks';

interface Letter {
  x: number;
  y: number;
  size: number;
  /** Strong print counts for more than a faint pattern. */
  weight: number;
}

const DEGREE = Math.PI / 180;
const MOST_TILTS = 4;
const MOST_LETTERS = 3000;

function nearestOfItsSize(leftToRight: Letter[], index: number): Letter | undefined {
  const letter = leftToRight[index]!;
  let nearest: Letter | undefined;
  let reach = letter.size * 1.6;
  for (const step of [-1, 1]) {
    for (let at = index + step; at >= 0 && at < leftToRight.length; at += step) {
      const other = leftToRight[at]!;
      if (Math.abs(other.x - letter.x) > reach) break;
      if (Math.abs(other.y - letter.y) > reach) continue;
      if (other.size > letter.size * 1.6 || letter.size > other.size * 1.6) continue;
      const distance = Math.hypot(other.x - letter.x, other.y - letter.y);
      if (distance < reach && distance > letter.size * 0.3) [nearest, reach] = [other, distance];
    }
  }
  return nearest;
}

/** How tightly the letters gather into rows that run at this angle. */
function sharpness(letters: Letter[], degrees: number): number {
  const cos = Math.cos(degrees * DEGREE);
  const sin = Math.sin(degrees * DEGREE);
  const rows = new Map<number, number>();
  for (const { x, y, weight } of letters) {
    const place = (y * cos - x * sin) / 4;
    const row = Math.floor(place);
    rows.set(row, (rows.get(row) ?? 0) + weight * (1 - place + row));
    rows.set(row + 1, (rows.get(row + 1) ?? 0) + weight * (place - row));
  }
  return [...rows.values()].reduce((sum, count) => sum + count * count, 0);
}

function bestBetween(
  from: number,
  to: number,
  step: number,
  score: (at: number) => number,
): number {
  let best = { at: from, score: -Infinity };
  for (let at = from; at <= to; at += step) {
    const next = { at, score: score(at) };
    if (next.score > best.score) best = next;
  }
  return best.at;
}

/** Each letter that has a neighbour, with the direction in which that lies. */
function pairUp(marks: Mark[]): (Letter & { degrees: number })[] {
  const letters = marks
    .filter((mark) => widthOf(mark) < heightOf(mark) * 3 && heightOf(mark) < widthOf(mark) * 3)
    .map((mark) => ({
      x: centreX(mark),
      y: centreY(mark),
      size: Math.max(widthOf(mark), heightOf(mark)),
      weight: mark.contrast ** 2 * Math.min(widthOf(mark), heightOf(mark), 20),
    }))
    .sort((a, b) => b.weight - a.weight)
    .slice(0, MOST_LETTERS)
    .sort((a, b) => a.x - b.x);
  return letters.flatMap((letter, index) => {
    const other = nearestOfItsSize(letters, index);
    return other
      ? { ...letter, degrees: Math.atan2(other.y - letter.y, other.x - letter.x) / DEGREE }
      : [];
  });
}

/**
 * The angles in radians, clockwise, at which the text may run. A letter's nearest neighbour is
 * mostly in its own word, which tells sideways from upright, but not upright from upside down.
 */
export function findTilts(marksOfEachInk: Mark[][]): number[] {
  const paired = marksOfEachInk.flatMap(pairUp);
  const apart = (a: number, b: number): number => Math.abs(((a - b + 450) % 180) - 90);
  const directions = Array.from({ length: 90 }, (_, step) => {
    const degrees = step * 2 - 44;
    return {
      degrees,
      votes: paired.reduce(
        (sum, pair) => sum + Math.max(0, 8 - apart(pair.degrees, degrees)) * pair.weight,
        0,
      ),
    };
  }).sort((a, b) => b.votes - a.votes);

  const peaks: number[] = [];
  for (const { degrees, votes } of directions) {
    if (votes > directions[0]!.votes * 0.4 && peaks.every((peak) => apart(peak, degrees) > 12))
      peaks.push(degrees);
  }
  return peaks.slice(0, MOST_TILTS).map((rough) => {
    const inRows = paired.filter((pair) => apart(pair.degrees, rough) < 20);
    return (
      bestBetween(rough - 6, rough + 6, 0.25, (degrees) => sharpness(inRows, degrees)) * DEGREE
    );
  });
}
