import type { ReactNode, Ref } from 'react';

import type { Point, Rect, Size } from '../../core/geometry';
import type { RenderedDocument } from '../../services/renderer';
import type { PagePosition } from './pageLayout';

export interface OverlayInfo {
  pageIndex: number;
  pageSize: Size;
  /** Density-independent pixels per point at the current zoom. */
  scale: number;
}

export interface DragStart {
  /** The finger's movement so far. */
  direction: Point;
  /** The finger rested before it moved. */
  isAfterHold: boolean;
}

/** Takes one-finger drags that would otherwise scroll the list. */
export interface DragHandler {
  /** Receives the touch-down position, which may be in the margin, and returns true to take it. */
  onStart(position: PagePosition, scale: number, start: DragStart): boolean;
  /** The point is relative to the page on which the drag started, and may be outside it. */
  onMove(position: PagePosition): void;
  onEnd(): void;
}

export interface PageListHandle {
  scrollToPage(pageIndex: number): void;
  /** Scrolls only if `rect`, in displayed coordinates, is not already visible. */
  scrollToRect(pageIndex: number, rect: Rect): void;
  scrollBy(distance: Point): void;
  /** The centre of the visible part of the current page. */
  getVisibleCenter(): PagePosition;
}

export interface PageListProps {
  renderedDocument: RenderedDocument;
  initialPageIndex?: number;
  /** Leaves Highlight annotations out of the page images. */
  hidesHighlights?: boolean;
  hidesZoomButtons?: boolean;
  /** The result is drawn in a view that covers the page. */
  renderOverlay?: (info: OverlayInfo) => ReactNode;
  dragHandler?: DragHandler;
  onPageChange?: (pageIndex: number) => void;
  /** `position` is null outside the pages. `scale` is as in `OverlayInfo`. */
  onTap?: (position: PagePosition | null, scale: number) => void;
  ref?: Ref<PageListHandle>;
}
