import type { Point } from '../../../src/core/geometry';

/** A straight line with an inner and an outer side. */
export interface Line {
  origin: Point;
  /** Unit vector towards the outer side. */
  normal: Point;
}

/** `position` runs along the line, clockwise around its inner side, and `offset` runs outwards. */
export function getLinePoint({ origin, normal }: Line, position: number, offset = 0): Point {
  return {
    x: origin.x - normal.y * position + normal.x * offset,
    y: origin.y + normal.x * position + normal.y * offset,
  };
}

/** The signed distance of `point` from `line`, positive on the outer side. */
export function getOffset({ origin, normal }: Line, point: Point): number {
  return (point.x - origin.x) * normal.x + (point.y - origin.y) * normal.y;
}

/** The sine of the clockwise angle from `line` to `other`. */
export function getTurn(line: Line, other: Line): number {
  return line.normal.x * other.normal.y - line.normal.y * other.normal.x;
}

/** The position on `line` at which `other` crosses it. The lines must not be parallel. */
export function getCrossing(line: Line, other: Line): number {
  return -getOffset(other, line.origin) / getTurn(line, other);
}

/** Fits a line to `points` by total least squares, with the outer side of `reference`. */
export function fitLine(points: readonly Point[], reference: Line): Line {
  const getMean = (getValue: (point: Point) => number) =>
    points.reduce((sum, point) => sum + getValue(point), 0) / points.length;
  const origin = { x: getMean(({ x }) => x), y: getMean(({ y }) => y) };
  const covariance = getMean(({ x, y }) => (x - origin.x) * (y - origin.y));
  const varianceDifference = getMean(({ x, y }) => (x - origin.x) ** 2 - (y - origin.y) ** 2);
  const angle = Math.atan2(2 * covariance, varianceDifference) / 2 + Math.PI / 2;
  const [x, y] = [Math.cos(angle), Math.sin(angle)];
  const sign = Math.sign(x * reference.normal.x + y * reference.normal.y);
  return { origin, normal: { x: x * sign, y: y * sign } };
}
