import type { Corners, Point, Size } from '@/model/geometry';
import type { Sheet } from '../sheet';
import { pixelsOf } from './canvas';
import { distanceAlong, erasePrint, straightEdges, type Edge } from './edges';
import { cross, isConvex } from './shapes';

const LONG_SIDE = 400;
const MIN_AREA = 0.08;
/** A document that fills more of the photo has been cropped already. */
const MAX_AREA = 0.88;
/** A thumb may hide part of one side, but most of the outline must be there. */
const MIN_SEEN_OF_A_SIDE = 0.6;
const MIN_SEEN_OF_ALL = 0.8;
/** The sine of the widest angle that perspective may open between opposite sides. */
const MAX_TAPER = 0.5;
/** How far a corner may lie outside the photo. */
const OVERHANG = 0.02;
/** The stretch past a corner, in pixels, in which a side must have ended. */
const PAST_CORNER = { from: 4, to: 16 };

/** How much darker than its surroundings a pixel of print is. */
const INK_CONTRAST = 45;
/** Of all the print, the share that may lie outside: a table has dark marks too. */
const MAX_PRINT_OUTSIDE = { anywhere: 0.25, onPaper: 0.02 };
const PAPER_LIGHTNESS = 190;

interface Side {
  edge: Edge;
  from: number;
  to: number;
}

interface Outline {
  corners: Corners;
  sides: Side[];
  area: number;
  score: number;
}

function seenShare({ edge, from, to }: Side): number {
  let seen = 0;
  for (let at = Math.round(from); at < to; at++) if (edge.seenAt.has(at)) seen++;
  return seen / (to - from);
}

function meeting(a: Edge, b: Edge): Point {
  const between = { x: b.centre.x - a.centre.x, y: b.centre.y - a.centre.y };
  const distance = cross(between, b.direction) / cross(a.direction, b.direction);
  return { x: a.centre.x + distance * a.direction.x, y: a.centre.y + distance * a.direction.y };
}

/** Clockwise, starting with the side that points most nearly to the right. */
function inReadingOrder(points: Point[]): Point[] {
  const ring = isConvex(points as Corners) ? points : [...points].reverse();
  const slants = ring.map(({ x, y }, index) => {
    const next = ring.at(index - 3)!;
    return Math.abs(Math.atan2(next.y - y, next.x - x));
  });
  const first = slants.indexOf(Math.min(...slants));
  return [...ring.slice(first), ...ring.slice(0, first)];
}

/** The shape that four edges enclose, if it could be a sheet of paper. */
function outlineOf(ring: Edge[], { width, height }: Size): Outline | undefined {
  const points = ring.map((edge, index) => meeting(ring.at(index - 1)!, edge));
  const corners = inReadingOrder(points).map(({ x, y }) => ({
    x: x / width,
    y: y / height,
  })) as Corners;
  const isInView = corners.every(
    ({ x, y }) => Math.max(Math.abs(x - 0.5), Math.abs(y - 0.5)) <= 0.5 + OVERHANG,
  );
  const area = corners.reduce((sum, point, at) => sum + cross(corners.at(at - 1)!, point) / 2, 0);
  if (!isInView || !isConvex(corners) || area < MIN_AREA) return undefined;

  const sides = ring.map((edge, index) => {
    const ends = [points[index]!, points.at(index - 3)!].map((end) => distanceAlong(edge, end));
    return { edge, from: Math.min(...ends), to: Math.max(...ends) };
  });
  const length = sides.reduce((sum, side) => sum + side.to - side.from, 0);
  const seen = sides.reduce((sum, side) => sum + seenShare(side) * (side.to - side.from), 0);
  const isSeen =
    seen / length >= MIN_SEEN_OF_ALL &&
    sides.every((side) => seenShare(side) >= MIN_SEEN_OF_A_SIDE);
  return isSeen ? { corners, sides, area, score: seen - (length - seen) } : undefined;
}

/** A side that runs on past its corner belongs to something larger, such as an open passport. */
function runsOn({ edge, from, to }: Side): boolean {
  return [
    { edge, from: from - PAST_CORNER.to, to: from - PAST_CORNER.from },
    { edge, from: to + PAST_CORNER.from, to: to + PAST_CORNER.to },
  ].some((beyond) => seenShare(beyond) > 0.7);
}

function encloses(corners: Corners, { x, y }: Point): boolean {
  return corners.every((to, index) => {
    const from = corners.at(index - 1)!;
    return cross({ x: to.x - from.x, y: to.y - from.y }, { x: x - from.x, y: y - from.y }) >= 0;
  });
}

/** With print around it, an outline is a panel or a portrait on the document. */
function leavesPrintOut(corners: Corners, printed: ImageData, blank: ImageData): boolean {
  const { width, height } = printed;
  let [all, anywhere, onPaper] = [0, 0, 0];
  for (let at = 0; at < width * height; at++) {
    const ground = blank.data[at * 4 + 1]!;
    if (ground - printed.data[at * 4 + 1]! < INK_CONTRAST) continue;
    all++;
    if (encloses(corners, { x: (at % width) / width, y: at / width / height })) continue;
    anywhere++;
    if (ground > PAPER_LIGHTNESS) onPaper++;
  }
  return anywhere >= all * MAX_PRINT_OUTSIDE.anywhere || onPaper > all * MAX_PRINT_OUTSIDE.onPaper;
}

function pairsOf<Item>(items: Item[]): [Item, Item][] {
  return items.flatMap((a, index) => items.slice(index + 1).map((b): [Item, Item] => [a, b]));
}

/** Gives nothing when in doubt, since wrong corners would cut off part of the document. */
export async function findCorners(photo: Sheet): Promise<Corners | undefined> {
  const canvas = await photo.draw(LONG_SIDE);
  const printed = pixelsOf(canvas);
  const blank = pixelsOf(canvas);
  erasePrint(blank);
  const edges = straightEdges(blank);

  const areOpposite = ([a, b]: [Edge, Edge]): boolean =>
    Math.abs(cross(a.direction, b.direction)) < MAX_TAPER;
  const [best] = pairsOf(pairsOf(edges).filter(areOpposite))
    .filter(([[a], [b]]) => !areOpposite([a, b]))
    .flatMap(([[a, c], [b, d]]) => outlineOf([a, b, c, d], canvas) ?? [])
    .sort((a, b) => b.score - a.score);
  if (!best || best.area > MAX_AREA || best.sides.some(runsOn)) return undefined;
  const isAimedAt = encloses(best.corners, { x: 0.5, y: 0.5 });
  if (!isAimedAt || leavesPrintOut(best.corners, printed, blank)) return undefined;

  const inside = (fraction: number): number => Math.min(1, Math.max(0, fraction));
  return best.corners.map(({ x, y }) => ({ x: inside(x), y: inside(y) })) as Corners;
}
