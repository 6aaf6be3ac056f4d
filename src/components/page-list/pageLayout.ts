import { clamp, type Point, type Rect, type Size } from '../../core/geometry';

export const PAGE_MARGIN = 12;
export const MAX_ZOOM = 6;
/** The share of the viewport's height above the line that decides the current page. */
const READING_LINE_FRACTION = 0.4;

export interface PageFrame extends Rect {
  pageSize: Size;
  /** Density-independent pixels per point. */
  scale: number;
}

/** Pages in one column at zoom 1, each as wide as the viewport less its margins. */
export interface PageLayout {
  frames: readonly PageFrame[];
  contentHeight: number;
  viewportSize: Size;
}

/** `x` and `y` are the scroll offset in the zoomed content. */
export interface Viewport extends Point {
  zoom: number;
}

export interface PagePosition {
  pageIndex: number;
  /** Displayed coordinates. */
  point: Point;
}

export function createPageLayout(pageSizes: readonly Size[], viewportSize: Size): PageLayout {
  const width = viewportSize.width - 2 * PAGE_MARGIN;
  let y = PAGE_MARGIN;
  const frames = pageSizes.map((pageSize) => {
    const scale = width / pageSize.width;
    const frame = { x: PAGE_MARGIN, y, width, height: pageSize.height * scale, pageSize, scale };
    y += frame.height + PAGE_MARGIN;
    return frame;
  });
  return { frames, contentHeight: y, viewportSize };
}

export function getPageFrame({ frames }: PageLayout, pageIndex: number): PageFrame {
  const frame = frames[pageIndex];
  if (frame) return frame;
  throw new RangeError(`pageIndex ${pageIndex} is out of range for pageCount ${frames.length}`);
}

export function getMaxOffset(contentHeight: number, viewportSize: Size, zoom: number): Point {
  'worklet';
  return {
    x: viewportSize.width * (zoom - 1),
    y: Math.max(0, contentHeight * zoom - viewportSize.height),
  };
}

export function clampViewport(
  contentHeight: number,
  viewportSize: Size,
  { x, y, zoom }: Viewport,
): Viewport {
  'worklet';
  const maxOffset = getMaxOffset(contentHeight, viewportSize, zoom);
  return { x: clamp(x, 0, maxOffset.x), y: clamp(y, 0, maxOffset.y), zoom };
}

/** Changes the zoom and keeps the content under `focalPoint` where it is. */
export function zoomViewport(viewport: Viewport, zoom: number, focalPoint: Point): Viewport {
  'worklet';
  const clampedZoom = clamp(zoom, 1, MAX_ZOOM);
  const ratio = clampedZoom / viewport.zoom;
  return {
    x: (viewport.x + focalPoint.x) * ratio - focalPoint.x,
    y: (viewport.y + focalPoint.y) * ratio - focalPoint.y,
    zoom: clampedZoom,
  };
}

/** Returns the page at `viewportY`. The margin above a page belongs to it. */
export function findPageIndex(layout: PageLayout, viewport: Viewport, viewportY: number): number {
  const contentY = (viewport.y + viewportY) / viewport.zoom;
  let [low, high] = [0, layout.frames.length - 1];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (getPageFrame(layout, middle).y - PAGE_MARGIN <= contentY) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** The reading line moves to the viewport's edge at each end, so every page can be current. */
export function findCurrentPageIndex(layout: PageLayout, viewport: Viewport): number {
  const { contentHeight, viewportSize } = layout;
  const remainingDistance = getMaxOffset(contentHeight, viewportSize, viewport.zoom).y - viewport.y;
  const readingLineY = Math.max(
    viewportSize.height * READING_LINE_FRACTION,
    viewportSize.height - remainingDistance,
  );
  return findPageIndex(layout, viewport, Math.min(readingLineY, viewport.y * 2));
}

export function convertToPagePoint(frame: PageFrame, viewport: Viewport, point: Point): Point {
  return {
    x: ((viewport.x + point.x) / viewport.zoom - frame.x) / frame.scale,
    y: ((viewport.y + point.y) / viewport.zoom - frame.y) / frame.scale,
  };
}

/** The position's point is outside its page if `viewportPoint` is in a margin. */
export function findPagePosition(
  layout: PageLayout,
  viewport: Viewport,
  viewportPoint: Point,
): PagePosition {
  const pageIndex = findPageIndex(layout, viewport, viewportPoint.y);
  const point = convertToPagePoint(getPageFrame(layout, pageIndex), viewport, viewportPoint);
  return { pageIndex, point };
}

/** Returns the visible part of a page in displayed coordinates, which may be empty. */
export function getVisibleRegion(layout: PageLayout, viewport: Viewport, pageIndex: number): Rect {
  const frame = getPageFrame(layout, pageIndex);
  const getCorner = (viewportPoint: Point) => {
    const { x, y } = convertToPagePoint(frame, viewport, viewportPoint);
    return { x: clamp(x, 0, frame.pageSize.width), y: clamp(y, 0, frame.pageSize.height) };
  };
  const start = getCorner({ x: 0, y: 0 });
  const end = getCorner({ x: layout.viewportSize.width, y: layout.viewportSize.height });
  return { ...start, width: end.x - start.x, height: end.y - start.y };
}

export function getViewportForPage(
  layout: PageLayout,
  viewport: Viewport,
  pageIndex: number,
): Viewport {
  const y = (getPageFrame(layout, pageIndex).y - PAGE_MARGIN) * viewport.zoom;
  return clampViewport(layout.contentHeight, layout.viewportSize, { ...viewport, y });
}

/** Centres `rect` on each axis on which it is not already visible. */
export function getViewportForRect(
  layout: PageLayout,
  viewport: Viewport,
  pageIndex: number,
  rect: Rect,
): Viewport {
  const frame = getPageFrame(layout, pageIndex);
  const getOffset = (axis: keyof Point, dimension: keyof Size) => {
    const start = (frame[axis] + rect[axis] * frame.scale) * viewport.zoom;
    const length = rect[dimension] * frame.scale * viewport.zoom;
    const freeLength = layout.viewportSize[dimension] - length;
    const distance = start - viewport[axis];
    const isVisible = distance >= PAGE_MARGIN && distance <= freeLength - PAGE_MARGIN;
    return isVisible ? viewport[axis] : start - Math.max(freeLength, 0) / 2;
  };
  return clampViewport(layout.contentHeight, layout.viewportSize, {
    x: getOffset('x', 'width'),
    y: getOffset('y', 'height'),
    zoom: viewport.zoom,
  });
}
