import { clamp, fitInside, type Point, type Rect, type Size } from '../../core/geometry';

// Every value is in displayed coordinates.

/** A new signature fits in this share of the page's shorter side. */
const INITIAL_WIDTH_FRACTION = 0.36;
const INITIAL_HEIGHT_FRACTION = 0.16;
/** The smallest length of a signature's longer side, as a share of the page's shorter side. */
const MIN_LENGTH_FRACTION = 0.04;

export function moveRect(rect: Rect, offset: Point, page: Size): Rect {
  return {
    ...rect,
    x: clamp(rect.x + offset.x, 0, page.width - rect.width),
    y: clamp(rect.y + offset.y, 0, page.height - rect.height),
  };
}

/** Scales `rect` from its top left corner, which moves only as far as the page's edges require. */
export function scaleRect(rect: Rect, factor: number, page: Size): Rect {
  const minLength = Math.min(page.width, page.height) * MIN_LENGTH_FRACTION;
  const minFactor = minLength / Math.max(rect.width, rect.height);
  const maxFactor = Math.min(page.width / rect.width, page.height / rect.height);
  const scale = clamp(factor, minFactor, maxFactor);
  const scaledRect = { ...rect, width: rect.width * scale, height: rect.height * scale };
  return moveRect(scaledRect, { x: 0, y: 0 }, page);
}

/** Resizes `rect` so that its bottom right corner follows `offset` along the diagonal. */
export function dragCorner(rect: Rect, offset: Point, page: Size): Rect {
  const { width, height } = rect;
  const growth = (offset.x * width + offset.y * height) / (width * width + height * height);
  return scaleRect(rect, 1 + growth, page);
}

/** Centres a rectangle of `size` on `center`, shrunk and moved as needed to be inside the page. */
export function centerRect(size: Size, center: Point, page: Size): Rect {
  const { width, height } = scaleRect({ ...size, x: 0, y: 0 }, 1, page);
  const origin = { x: center.x - width / 2, y: center.y - height / 2 };
  return moveRect({ x: 0, y: 0, width, height }, origin, page);
}

export function getInitialSize(inkSize: Size, page: Size): Size {
  const shorterSide = Math.min(page.width, page.height);
  const { width, height } = fitInside(inkSize, {
    width: shorterSide * INITIAL_WIDTH_FRACTION,
    height: shorterSide * INITIAL_HEIGHT_FRACTION,
  });
  return { width, height };
}
