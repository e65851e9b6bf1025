export interface Size {
  width: number;
  height: number;
}

/** Fractions of a picture's width and height, from its top left corner. */
export interface Point {
  x: number;
  y: number;
}

/** A rectangle in the same fractions as a `Point`. */
export type Box = Point & Size;

export type Corners = [topLeft: Point, topRight: Point, bottomRight: Point, bottomLeft: Point];

/** Degrees, clockwise. */
export type Rotation = 0 | 90 | 180 | 270;

/** The largest size of that shape that fits the room. */
export function fitted({ width, height }: Size, room: Size): Size {
  const scale = Math.min(room.width / width, room.height / height);
  return { width: width * scale, height: height * scale };
}
