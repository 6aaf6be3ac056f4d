import { getBoundingRect, type Point, type Rect } from '../../src/core/geometry';
import type { RenderedPage } from '../pdf/readers';

/** Returns the box around the pixels whose red component is below half. */
export function findInkBounds({ width, height, data }: RenderedPage): Rect {
  const corners: Point[] = [];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (data[(y * width + x) * 3]! < 128) corners.push({ x, y }, { x: x + 1, y: y + 1 });
    }
  }
  return getBoundingRect(corners);
}

/** Returns the largest distance between corresponding edges. */
export function getEdgeError(actual: Rect, expected: Rect): number {
  const getEdges = ({ x, y, width, height }: Rect) => [x, y, x + width, y + height];
  const expectedEdges = getEdges(expected);
  return Math.max(...getEdges(actual).map((edge, index) => Math.abs(edge - expectedEdges[index]!)));
}
