import {
  convertToDegrees,
  getDistance,
  interpolatePoint,
  type Point,
  type Quad,
  type Rotation,
} from './geometry';

export const getQuadWidth = (quad: Quad) => getDistance(quad[0], quad[1]);
export const getQuadHeight = (quad: Quad) => getDistance(quad[0], quad[3]);
export const getQuadCenter = (quad: Quad) => interpolatePoint(quad[0], quad[2], 0.5);

/** The reading direction, clockwise from the x axis. */
export function getQuadDegrees([topLeft, topRight]: Quad): number {
  return convertToDegrees(Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x));
}

/** The direction of the text in `quads`, in radians. Longer quads count for more. */
export function getTextAngle(quads: readonly Quad[]): number {
  let [x, y] = [0, 0];
  for (const [topLeft, topRight] of quads) {
    x += topRight.x - topLeft.x;
    y += topRight.y - topLeft.y;
  }
  return Math.atan2(y, x);
}

/** Returns the point at fractions `x` of the quad's width and `y` of its height. */
export function getQuadPoint(
  [topLeft, topRight, bottomRight, bottomLeft]: Quad,
  { x, y }: Point,
): Point {
  return interpolatePoint(
    interpolatePoint(topLeft, topRight, x),
    interpolatePoint(bottomLeft, bottomRight, x),
    y,
  );
}

/** Returns the part between two fractions of the quad's width. */
export function sliceQuad(quad: Quad, from: number, to: number): Quad {
  const getPoint = (x: number, y: number) => getQuadPoint(quad, { x, y });
  return [getPoint(from, 0), getPoint(to, 0), getPoint(to, 1), getPoint(from, 1)];
}

/** Returns the same area with its reading direction turned clockwise. */
export function turnQuad(quad: Quad, rotation: Rotation): Quad {
  const getCorner = (index: number) => quad[(index + rotation / 90) % 4]!;
  return [getCorner(0), getCorner(1), getCorner(2), getCorner(3)];
}

/** `matrix` is 3x3, row by row. */
export function applyHomography(matrix: readonly number[], { x, y }: Point): Point {
  const multiplyRow = (row: number) =>
    matrix[3 * row]! * x + matrix[3 * row + 1]! * y + matrix[3 * row + 2]!;
  const weight = multiplyRow(2);
  return { x: multiplyRow(0) / weight, y: multiplyRow(1) / weight };
}
