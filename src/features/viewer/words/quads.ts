import {
  convertRectToQuad,
  getBoundingRect,
  mapQuad,
  type Point,
  type Quad,
  rotatePoint,
} from '../../../core/geometry';
import { getQuadCenter, getQuadHeight, getQuadWidth, getTextAngle } from '../../../core/quads';

/** Returns the smallest rectangle in the text's direction that contains `quads`. */
export function mergeQuads(quads: readonly Quad[]): Quad {
  const angle = getTextAngle(quads);
  const rect = getBoundingRect(quads.flat().map((corner) => rotatePoint(corner, -angle)));
  return mapQuad(convertRectToQuad(rect), (corner) => rotatePoint(corner, angle));
}

/** How far `point` is outside `quad`, along the text's direction and across it. */
export function getQuadGap(quad: Quad, point: Point): { along: number; across: number } {
  const center = getQuadCenter(quad);
  const offset = rotatePoint(
    { x: point.x - center.x, y: point.y - center.y },
    -getTextAngle([quad]),
  );
  return {
    along: Math.max(0, Math.abs(offset.x) - getQuadWidth(quad) / 2),
    across: Math.max(0, Math.abs(offset.y) - getQuadHeight(quad) / 2),
  };
}

export function getQuadDistance(quad: Quad, point: Point): number {
  const { along, across } = getQuadGap(quad, point);
  return Math.hypot(along, across);
}
