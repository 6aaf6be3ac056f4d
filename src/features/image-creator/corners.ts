import {
  clamp,
  convertRectToQuad,
  getBoundingRect,
  getSignedArea,
  type Point,
  type Quad,
  type Rect,
} from '../../core/geometry';

export const WHOLE_PHOTO_CORNERS = convertRectToQuad({ x: 0, y: 0, width: 1, height: 1 });

export const CORNER_NAMES = ['Top left', 'Top right', 'Bottom right', 'Bottom left'];

/** As a share of the photo. A flatter corner would stretch a few pixels across the page. */
const MIN_CORNER_AREA = 0.002;

/** True if the corners run clockwise around a convex area. */
export function areCornersValid(corners: Quad): boolean {
  return corners.every(
    (corner, index) =>
      getSignedArea(corner, corners[(index + 1) % 4]!, corners[(index + 2) % 4]!) > MIN_CORNER_AREA,
  );
}

export function replaceCorner(corners: Quad, cornerIndex: number, point: Point): Quad {
  const getCorner = (index: 0 | 1 | 2 | 3) => (index === cornerIndex ? point : corners[index]);
  return [getCorner(0), getCorner(1), getCorner(2), getCorner(3)];
}

/** The area that corners can move in: the photo, and `extraCorners`, which can lie outside it. */
export function getCornerBounds(extraCorners: readonly Point[]): Rect {
  return getBoundingRect([...WHOLE_PHOTO_CORNERS, ...extraCorners]);
}

export function clampCorner({ x, y }: Point, extraCorners: readonly Point[]): Point {
  const bounds = getCornerBounds(extraCorners);
  return {
    x: clamp(x, bounds.x, bounds.x + bounds.width),
    y: clamp(y, bounds.y, bounds.y + bounds.height),
  };
}

/** For screen readers. */
export function describeCornerPosition({ x, y }: Point): string {
  const formatPercent = (fraction: number) => `${Math.round(fraction * 1000) / 10}%`;
  return `${formatPercent(x)} from the left, ${formatPercent(y)} from the top`;
}
