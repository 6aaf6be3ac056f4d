import type { Rect } from '../core/geometry';

/** Returns `rect`, whose origin is its bottom left corner, as a PDF rectangle array. */
export function convertRectToArray({ x, y, width, height }: Rect): number[] {
  return [x, y, x + width, y + height];
}

/** The dictionary entries that make a stream a form XObject, clipped to `bounds`. */
export function createFormEntries(bounds: Rect) {
  return { Type: 'XObject', Subtype: 'Form', BBox: convertRectToArray(bounds) };
}
