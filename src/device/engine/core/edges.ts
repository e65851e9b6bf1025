import type { Point } from '@/model/geometry';

/** A straight edge in a picture. All of its measures are in pixels. */
export interface Edge {
  centre: Point;
  /** Of length 1. */
  direction: Point;
  /** The whole distances from the centre, along the direction, at which the edge can be seen. */
  seenAt: Set<number>;
}

type Pixels = Pick<ImageData, 'width' | 'height' | 'data'>;

/** `degrees` is the way across the edge, from 0 to 179. */
type EdgePoint = Point & { degrees: number };

const MAX_EDGES = 20;
const MIN_EDGE_POINTS = 30;
const MIN_SLOPE = 7;
/** The least difference in colour between the two sides of an edge, `STEP_REACH` pixels out. */
const MIN_STEP = 14;
const STEP_REACH = 4;
const DEGREES_OF_DOUBT = 5;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Combines each value with its neighbours on both sides, first along rows and then down. */
function filter(image: Pixels, combine: (a: number, b: number, c: number) => number): void {
  const { data, width } = image;
  for (const step of [4, width * 4]) {
    const from = data.slice();
    for (let at = step; at < data.length - step; at++) {
      data[at] = combine(from[at - step]!, from[at]!, from[at + step]!);
    }
  }
}

/** Print and ruled lines are thin and dark, so they vanish under the light around them. */
export function erasePrint(image: Pixels): void {
  for (const pick of [Math.max, Math.max, Math.min, Math.min]) filter(image, pick);
}

function edgePoints({ data, width, height }: Pixels): EdgePoint[] {
  const value = (x: number, y: number, channel: number): number =>
    data[(Math.round(y) * width + Math.round(x)) * 4 + channel]!;
  const change = (x: number, y: number, dx: number, dy: number, channel: number): number =>
    value(x + dx, y + dy, channel) - value(x - dx, y - dy, channel);
  const slope = (x: number, y: number, channel: number): number =>
    Math.sqrt(change(x, y, 1, 0, channel) ** 2 + change(x, y, 0, 1, channel) ** 2);

  const points: EdgePoint[] = [];
  for (let y = STEP_REACH; y < height - STEP_REACH; y++) {
    for (let x = STEP_REACH; x < width - STEP_REACH; x++) {
      const slopes = [slope(x, y, 0), slope(x, y, 1), slope(x, y, 2)];
      const steepest = Math.max(...slopes);
      if (steepest < MIN_SLOPE) continue;
      const channel = slopes.indexOf(steepest);
      const dx = change(x, y, 1, 0, channel) / steepest;
      const dy = change(x, y, 0, 1, channel) / steepest;
      const isCrest =
        steepest >= slope(x + dx, y + dy, channel) && steepest > slope(x - dx, y - dy, channel);
      if (isCrest && change(x, y, dx * STEP_REACH, dy * STEP_REACH, channel) >= MIN_STEP) {
        points.push({ x, y, degrees: Math.round(Math.atan2(dy, dx) / radians(1) + 180) % 180 });
      }
    }
  }
  return points;
}

export function distanceAlong({ centre, direction }: Omit<Edge, 'seenAt'>, point: Point): number {
  return (point.x - centre.x) * direction.x + (point.y - centre.y) * direction.y;
}

/** The line that passes closest to all of the points. */
function edgeThrough(points: Point[]): Edge {
  const mean = (of: (point: Point) => number): number =>
    points.reduce((sum, point) => sum + of(point), 0) / points.length;
  const centre = { x: mean(({ x }) => x), y: mean(({ y }) => y) };
  const doubled = Math.atan2(
    2 * mean(({ x, y }) => (x - centre.x) * (y - centre.y)),
    mean(({ x, y }) => (x - centre.x) ** 2 - (y - centre.y) ** 2),
  );
  const line = { centre, direction: { x: Math.cos(doubled / 2), y: Math.sin(doubled / 2) } };
  const distances = points.map((point) => Math.floor(distanceAlong(line, point)));
  return { ...line, seenAt: new Set(distances.flatMap((distance) => [distance, distance + 1])) };
}

/** The longest straight edges, by a Hough transform. */
export function straightEdges(image: Pixels): Edge[] {
  const reach = Math.ceil(Math.hypot(image.width, image.height));
  const offsetOf = ({ x, y }: Point, degrees: number): number =>
    Math.round(x * Math.cos(radians(degrees)) + y * Math.sin(radians(degrees))) + reach;

  const votes = new Int32Array(2 * reach * 180);
  function vote(point: EdgePoint, weight: number): void {
    for (let doubt = -DEGREES_OF_DOUBT; doubt <= DEGREES_OF_DOUBT; doubt++) {
      const degrees = (point.degrees + doubt + 180) % 180;
      votes[offsetOf(point, degrees) * 180 + degrees]! += weight;
    }
  }

  const smooth = { width: image.width, height: image.height, data: image.data.slice() };
  filter(smooth, (a, b, c) => (a + b + c) / 3);
  const unused = new Set(edgePoints(smooth));
  for (const point of unused) vote(point, 1);

  const edges: Edge[] = [];
  while (edges.length < MAX_EDGES) {
    let best = 0;
    for (let at = 1; at < votes.length; at++) if (votes[at]! > votes[best]!) best = at;
    if (votes[best]! < MIN_EDGE_POINTS) break;

    const [offset, degrees] = [Math.floor(best / 180), best % 180];
    const points = [...unused].filter(
      (point) =>
        Math.abs(offsetOf(point, degrees) - offset) <= 2 &&
        Math.abs(Math.sin(radians(point.degrees - degrees))) < 0.4,
    );
    for (const point of points) {
      unused.delete(point);
      vote(point, -1);
    }
    edges.push(edgeThrough(points));
  }
  return edges;
}
