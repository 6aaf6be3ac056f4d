import { convertRectToQuad, getSignedArea, type Point, type Quad } from '../../core/geometry';

export const WHOLE_PHOTO_CORNERS = convertRectToQuad({ x: 0, y: 0, width: 1, height: 1 });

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
