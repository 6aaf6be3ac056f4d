import {
  clamp,
  convertRectToQuad,
  getBoundingRect,
  type Point,
  type Rect,
  type Size,
} from '../../core/geometry';

/** The page's shorter side spans up to this many pixels, at which 8-point text is legible. */
const MAX_SHORTER_SIDE = 640;
const MAX_LONGER_SIDE = 1200;
/** How far the view may zoom out to show a field together with its label. */
const MIN_ZOOM = 0.65;
const MARGIN = 12;

export interface CloseUp {
  /** From `MIN_ZOOM` to 1, relative to `getCloseUpScale`. */
  zoom: number;
  /** The top left corner of the viewport on the zoomed page, in pixels. */
  offset: Point;
}

/** Returns the pixels per point at which the page's image is rendered. */
export function getCloseUpScale({ width, height }: Size): number {
  return Math.min(
    MAX_SHORTER_SIDE / Math.min(width, height),
    MAX_LONGER_SIDE / Math.max(width, height),
  );
}

/** Frames a field with its label. If both do not fit, the start of the field always shows. */
export function getCloseUp(
  field: Rect,
  label: Rect | undefined,
  page: Size,
  viewport: Size,
): CloseUp {
  const target = getBoundingRect([field, label ?? field].flatMap(convertRectToQuad));
  const fittingScale = Math.min(
    (viewport.width - 2 * MARGIN) / target.width,
    (viewport.height - 2 * MARGIN) / target.height,
  );
  const zoom = clamp(fittingScale / getCloseUpScale(page), MIN_ZOOM, 1);
  const scale = zoom * getCloseUpScale(page);

  function getOffset(start: 'x' | 'y', length: 'width' | 'height') {
    const viewLength = viewport[length];
    const padding = Math.max((viewLength - target[length] * scale) / 2, MARGIN);
    const fieldStart = field[start] * scale;
    const shownEnd = fieldStart + Math.min(field[length] * scale, viewLength / 3);
    const offset = clamp(
      target[start] * scale - padding,
      shownEnd + MARGIN - viewLength,
      fieldStart - MARGIN,
    );
    return clamp(offset, 0, Math.max(page[length] * scale - viewLength, 0));
  }
  return { zoom, offset: { x: getOffset('x', 'width'), y: getOffset('y', 'height') } };
}
