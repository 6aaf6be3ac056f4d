import { useEffect, useLayoutEffect, useMemo, useRef } from 'react';

import type { Point } from '../../core/geometry';
import { type PageDrag, scrollAtEdge } from './edgeScroll';
import {
  convertToPagePoint,
  findPagePosition,
  getPageFrame,
  type PageLayout,
  type Viewport,
} from './pageLayout';
import type { DragStart, PageListProps } from './types';

const EDGE_SCROLL_INTERVAL_MS = 16;

interface PageEventOptions extends Pick<PageListProps, 'dragHandler' | 'onTap'> {
  layout: PageLayout;
  getViewport: () => Viewport;
  setViewport: (viewport: Viewport) => void;
}

/**
 * Returns stable functions that convert viewport points to page positions for the handlers. A drag
 * that rests at an edge of the viewport scrolls it.
 */
export function usePageEvents(options: PageEventOptions) {
  const latestOptions = useRef(options);
  const activeDrag = useRef<PageDrag>(undefined);
  const edgeScrollIntervalId = useRef<ReturnType<typeof setInterval>>(undefined);
  useLayoutEffect(() => {
    latestOptions.current = options;
  });
  useEffect(() => () => clearInterval(edgeScrollIntervalId.current), []);

  return useMemo(() => {
    function locatePoint(viewportPoint: Point) {
      const { layout, getViewport } = latestOptions.current;
      const viewport = getViewport();
      const position = findPagePosition(layout, viewport, viewportPoint);
      const { pageSize, scale } = getPageFrame(layout, position.pageIndex);
      const { x, y } = position.point;
      const isOnPage = x >= 0 && x <= pageSize.width && y >= 0 && y <= pageSize.height;
      return { position, isOnPage, scale: scale * viewport.zoom };
    }

    function reportMove({ pageIndex, point }: PageDrag, viewport: Viewport) {
      const { layout, dragHandler } = latestOptions.current;
      const frame = getPageFrame(layout, pageIndex);
      dragHandler?.onMove({ pageIndex, point: convertToPagePoint(frame, viewport, point) });
    }

    function stepEdgeScroll(drag: PageDrag) {
      const { layout, getViewport, setViewport } = latestOptions.current;
      const viewport = getViewport();
      const scrolled = scrollAtEdge(layout, viewport, drag, EDGE_SCROLL_INTERVAL_MS);
      if (scrolled.x === viewport.x && scrolled.y === viewport.y) return;
      setViewport(scrolled);
      reportMove(drag, scrolled);
    }

    function clearDrag() {
      activeDrag.current = undefined;
      clearInterval(edgeScrollIntervalId.current);
    }

    return {
      onTap(viewportPoint: Point) {
        const { position, isOnPage, scale } = locatePoint(viewportPoint);
        latestOptions.current.onTap?.(isOnPage ? position : null, scale);
      },
      onDragStart(point: Point, start: DragStart) {
        clearDrag();
        const { position, scale } = locatePoint(point);
        if (!latestOptions.current.dragHandler?.onStart(position, scale, start)) return false;
        const drag = { pageIndex: position.pageIndex, startPoint: point, point };
        activeDrag.current = drag;
        edgeScrollIntervalId.current = setInterval(
          () => stepEdgeScroll(drag),
          EDGE_SCROLL_INTERVAL_MS,
        );
        return true;
      },
      onDragMove(point: Point) {
        const drag = activeDrag.current;
        if (!drag) return;
        drag.point = point;
        reportMove(drag, latestOptions.current.getViewport());
      },
      onDragEnd() {
        if (!activeDrag.current) return;
        clearDrag();
        latestOptions.current.dragHandler?.onEnd();
      },
    };
  }, []);
}
