/*
 * Unless a type says otherwise, the origin is at the top left and y grows downwards.
 * "Displayed coordinates" are points (1/72 inch) on a page's CropBox after /Rotate.
 */

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

/** Top left, top right, bottom right and bottom left of the content as it is read. */
export type Quad = readonly [Point, Point, Point, Point];

/** Clockwise degrees. */
export type Rotation = 0 | 90 | 180 | 270;

export function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Rounds `degrees` to the nearest quarter turn from 0 to 270. */
export function normalizeRotation(degrees: number): Rotation {
  return ((((Math.round(degrees / 90) % 4) + 4) % 4) * 90) as Rotation;
}

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function convertToDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

export function mapQuad(quad: Quad, transform: (point: Point) => Point): Quad {
  return [transform(quad[0]), transform(quad[1]), transform(quad[2]), transform(quad[3])];
}

export function convertRectToQuad({ x, y, width, height }: Rect): Quad {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

export function getRectCenter({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function getBoundingRect(points: readonly Point[]): Rect {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Returns the largest rectangle with the proportions of `content`, centred in `container`. */
export function fitInside(content: Size, container: Size): Rect {
  const scale = Math.min(container.width / content.width, container.height / content.height);
  const width = content.width * scale;
  const height = content.height * scale;
  return { x: (container.width - width) / 2, y: (container.height - height) / 2, width, height };
}

/** Turns `point` about the origin by `angle` radians, from the x axis towards the y axis. */
export function rotatePoint({ x, y }: Point, angle: number): Point {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** The area of a triangle: positive if its corners run clockwise, and otherwise negative. */
export function getSignedArea(first: Point, second: Point, third: Point): number {
  return (
    ((second.x - first.x) * (third.y - first.y) - (second.y - first.y) * (third.x - first.x)) / 2
  );
}
