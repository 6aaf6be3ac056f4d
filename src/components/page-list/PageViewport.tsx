import { useCallback, useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp } from '../../core/geometry';
import { ListedPage } from './ListedPage';
import {
  clampViewport,
  findCurrentPageIndex,
  findPageIndex,
  getPageFrame,
  getViewportForPage,
  getViewportForRect,
  getVisibleRegion,
  type PageLayout,
  type Viewport,
  zoomViewport,
} from './pageLayout';
import { PageReader } from './PageReader';
import { ScrollIndicator } from './ScrollIndicator';
import type { PageListProps } from './types';
import { usePageEvents } from './usePageEvents';
import { useViewport } from './useViewport';
import { useViewportGesture } from './useViewportGesture';
import { ZoomButtons } from './ZoomButtons';

const SETTLE_DELAY_MS = 120;
/** Pages mounted on each side of the visible ones. */
const OVERSCAN_PAGE_COUNT = 1;
/** Below this zoom, the whole page's image is sharp enough. */
const MIN_DETAIL_ZOOM = 1.1;

interface PageViewportProps extends Omit<PageListProps, 'initialPageIndex' | 'onPageChange'> {
  layout: PageLayout;
  currentPageIndex: number;
  onPageChange: (pageIndex: number) => void;
}

/** Shows the visible pages of `layout`, starting at `currentPageIndex`. */
export function PageViewport({
  renderedDocument,
  layout,
  currentPageIndex,
  hidesHighlights,
  hidesZoomButtons,
  renderOverlay,
  dragHandler,
  onPageChange,
  onTap,
  ref,
}: PageViewportProps) {
  const { contentHeight, viewportSize } = layout;
  const [settledViewport, setSettledViewport] = useState(() =>
    getViewportForPage(layout, { x: 0, y: 0, zoom: 1 }, currentPageIndex),
  );
  const viewport = useViewport(settledViewport);
  const { x, y, zoom, getViewport, setViewport, animateViewport } = viewport;
  const [isMoving, setIsMoving] = useState(false);
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(() =>
    findPageIndex(layout, settledViewport, 0),
  );
  const [lastVisibleIndex, setLastVisibleIndex] = useState(() =>
    findPageIndex(layout, settledViewport, viewportSize.height),
  );
  const settleTimeoutId = useRef<ReturnType<typeof setTimeout>>(undefined);
  // A page that was scrolled to by command stays current, even if it cannot reach the top.
  const isUserScroll = useRef(false);

  const handleViewportChange = useCallback(
    (current: Viewport) => {
      setFirstVisibleIndex(findPageIndex(layout, current, 0));
      setLastVisibleIndex(findPageIndex(layout, current, layout.viewportSize.height));
      if (isUserScroll.current) {
        setIsMoving(true);
        onPageChange(findCurrentPageIndex(layout, current));
      }
      clearTimeout(settleTimeoutId.current);
      settleTimeoutId.current = setTimeout(() => {
        setSettledViewport(current);
        setIsMoving(false);
      }, SETTLE_DELAY_MS);
    },
    [layout, onPageChange],
  );

  useAnimatedReaction(
    () => ({ x: x.get(), y: y.get(), zoom: zoom.get() }),
    (current) => scheduleOnRN(handleViewportChange, current),
    [handleViewportChange],
  );

  useEffect(() => () => clearTimeout(settleTimeoutId.current), []);

  useEffect(() => {
    isUserScroll.current = false;
    const current = getViewport();
    const clamped = clampViewport(contentHeight, viewportSize, current);
    if (clamped.y !== current.y) setViewport(clamped);
  }, [contentHeight, viewportSize, getViewport, setViewport]);

  const onScrollStart = useCallback(() => void (isUserScroll.current = true), []);
  const pageEvents = usePageEvents({ layout, getViewport, setViewport, dragHandler, onTap });
  const events = useMemo(() => ({ ...pageEvents, onScrollStart }), [pageEvents, onScrollStart]);
  const gesture = useViewportGesture(layout, viewport, events, dragHandler !== undefined);

  function scrollTo(target: Viewport, pageIndex: number) {
    isUserScroll.current = false;
    const isNear = Math.abs(target.y - getViewport().y) < viewportSize.height * 2;
    (isNear ? animateViewport : setViewport)(target);
    onPageChange(pageIndex);
  }

  function scrollToPage(requestedIndex: number) {
    const pageIndex = clamp(requestedIndex, 0, layout.frames.length - 1);
    scrollTo(getViewportForPage(layout, getViewport(), pageIndex), pageIndex);
  }

  function zoomBy(factor: number) {
    const current = getViewport();
    // At the top or left of the list, the start of the text stays in view; elsewhere the middle does.
    const focalPoint = {
      x: Math.min(current.x, viewportSize.width / 2),
      y: Math.min(current.y, viewportSize.height / 2),
    };
    const zoomed = zoomViewport(current, current.zoom * factor, focalPoint);
    isUserScroll.current = true;
    animateViewport(clampViewport(contentHeight, viewportSize, zoomed));
  }

  useImperativeHandle(ref, () => ({
    scrollToPage,
    scrollToRect: (pageIndex, rect) =>
      scrollTo(getViewportForRect(layout, getViewport(), pageIndex, rect), pageIndex),
    scrollBy(distance) {
      isUserScroll.current = true;
      const current = getViewport();
      const moved = { ...current, x: current.x + distance.x, y: current.y + distance.y };
      setViewport(clampViewport(contentHeight, viewportSize, moved));
    },
    getVisibleCenter() {
      const region = getVisibleRegion(layout, getViewport(), currentPageIndex);
      const point = { x: region.x + region.width / 2, y: region.y + region.height / 2 };
      return { pageIndex: currentPageIndex, point };
    },
  }));

  function renderPage(pageIndex: number) {
    const frame = getPageFrame(layout, pageIndex);
    const region = getVisibleRegion(layout, settledViewport, pageIndex);
    const hasDetail = settledViewport.zoom >= MIN_DETAIL_ZOOM && region.height >= 1;
    const isVisible = pageIndex >= firstVisibleIndex && pageIndex <= lastVisibleIndex;
    const scale = frame.scale * settledViewport.zoom;
    return (
      <ListedPage
        key={pageIndex}
        renderedDocument={renderedDocument}
        pageIndex={pageIndex}
        hidesHighlights={hidesHighlights}
        priority={isVisible ? 'high' : 'normal'}
        frame={frame}
        viewport={viewport}
        settledZoom={settledViewport.zoom}
        detailRegion={hasDetail ? region : undefined}
      >
        {renderOverlay?.({ pageIndex, pageSize: frame.pageSize, scale })}
      </ListedPage>
    );
  }

  const startIndex = Math.max(0, firstVisibleIndex - OVERSCAN_PAGE_COUNT);
  const endIndex = Math.min(layout.frames.length, lastVisibleIndex + 1 + OVERSCAN_PAGE_COUNT);
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.viewport}>
          <PageReader
            renderedDocument={renderedDocument}
            pageIndex={currentPageIndex}
            onGoToPage={scrollToPage}
          />
          {Array.from({ length: endIndex - startIndex }, (_, index) =>
            renderPage(startIndex + index),
          )}
          <ScrollIndicator layout={layout} viewport={viewport} isVisible={isMoving} />
        </View>
      </GestureDetector>
      {!hidesZoomButtons && <ZoomButtons zoom={settledViewport.zoom} onZoom={zoomBy} />}
    </>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
