import { useLayoutEffect, useMemo, useRef } from 'react';

import type { Point } from '../../core/geometry';
import {
  convertToPagePoint,
  findPagePosition,
  getPageFrame,
  type PageLayout,
  type Viewport,
} from './pageLayout';
import type { DragStart, PageListProps } from './types';

interface PageEventOptions extends Pick<PageListProps, 'dragHandler' | 'onTap'> {
  layout: PageLayout;
  getViewport: () => Viewport;
}

/** Returns stable functions that convert viewport points to page positions for the handlers. */
export function usePageEvents(options: PageEventOptions) {
  const latestOptions = useRef(options);
  const draggedPageIndex = useRef<number | null>(null);
  useLayoutEffect(() => {
    latestOptions.current = options;
  });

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

    return {
      onTap(viewportPoint: Point) {
        const { position, isOnPage, scale } = locatePoint(viewportPoint);
        latestOptions.current.onTap?.(isOnPage ? position : null, scale);
      },
      onDragStart(viewportPoint: Point, start: DragStart) {
        const { position, scale } = locatePoint(viewportPoint);
        const isTaken = latestOptions.current.dragHandler?.onStart(position, scale, start) ?? false;
        draggedPageIndex.current = isTaken ? position.pageIndex : null;
        return isTaken;
      },
      onDragMove(viewportPoint: Point) {
        const { layout, getViewport, dragHandler } = latestOptions.current;
        const pageIndex = draggedPageIndex.current;
        if (pageIndex === null) return;
        const frame = getPageFrame(layout, pageIndex);
        const point = convertToPagePoint(frame, getViewport(), viewportPoint);
        dragHandler?.onMove({ pageIndex, point });
      },
      onDragEnd() {
        if (draggedPageIndex.current === null) return;
        draggedPageIndex.current = null;
        latestOptions.current.dragHandler?.onEnd();
      },
    };
  }, []);
}
