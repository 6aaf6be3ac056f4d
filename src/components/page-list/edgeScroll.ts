import { clamp, type Point, type Size } from '../../core/geometry';
import {
  clampViewport,
  getPageFrame,
  PAGE_MARGIN,
  type PageLayout,
  type Viewport,
} from './pageLayout';

// In density-independent pixels.
const EDGE_LENGTH = 48;
/** A drag that starts near an edge scrolls only after it has moved this far towards it. */
const MIN_APPROACH = 16;
const MAX_SPEED_PER_MS = 0.6;

export interface PageDrag {
  pageIndex: number;
  /** Relative to the viewport, as is `point`. */
  startPoint: Point;
  point: Point;
}

/** Returns -1 to 1: how deep `position` is in the leading or trailing edge of `length`. */
function getEdgeDepth(position: number, startPosition: number, length: number): number {
  const leadingEdge = Math.min(EDGE_LENGTH, startPosition - MIN_APPROACH);
  const trailingEdge = Math.max(length - EDGE_LENGTH, startPosition + MIN_APPROACH);
  return clamp((position - clamp(position, leadingEdge, trailingEdge)) / EDGE_LENGTH, -1, 1);
}

/** Returns the viewport after `drag` has rested for `elapsedMs`. It stops at the dragged page's end. */
export function scrollAtEdge(
  layout: PageLayout,
  viewport: Viewport,
  { pageIndex, startPoint, point }: PageDrag,
  elapsedMs: number,
): Viewport {
  const frame = getPageFrame(layout, pageIndex);
  const getOffset = (axis: keyof Point, dimension: keyof Size) => {
    const length = layout.viewportSize[dimension];
    const offset = viewport[axis];
    const step = getEdgeDepth(point[axis], startPoint[axis], length) * MAX_SPEED_PER_MS * elapsedMs;
    const pageStartOffset = frame[axis] * viewport.zoom - PAGE_MARGIN;
    const pageEndOffset = (frame[axis] + frame[dimension]) * viewport.zoom + PAGE_MARGIN - length;
    return clamp(offset + step, Math.min(offset, pageStartOffset), Math.max(offset, pageEndOffset));
  };
  return clampViewport(layout.contentHeight, layout.viewportSize, {
    x: getOffset('x', 'width'),
    y: getOffset('y', 'height'),
    zoom: viewport.zoom,
  });
}
