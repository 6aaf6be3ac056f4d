import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { clamp, type Size } from '../../core/geometry';
import { createThemedStyles } from '../../theme';
import { createPageLayout } from './pageLayout';
import { PageViewport } from './PageViewport';
import type { PageListProps } from './types';

export type { PagePosition } from './pageLayout';
export type { DragHandler, DragStart, OverlayInfo, PageListHandle } from './types';

/** A virtualized column of pages with zoom and an overlay on each page. It fills its parent. */
export function PageList({ initialPageIndex = 0, onPageChange, ...props }: PageListProps) {
  const styles = useStyles();
  const { pageSizes } = props.renderedDocument;
  const [viewportSize, setViewportSize] = useState<Size>();
  const [pageIndex, setPageIndex] = useState(initialPageIndex);
  const layout = useMemo(
    () => viewportSize && createPageLayout(pageSizes, viewportSize),
    [pageSizes, viewportSize],
  );
  const currentPageIndex = clamp(pageIndex, 0, pageSizes.length - 1);

  const reportedPageIndex = useRef(initialPageIndex);
  const reportPageChange = useEffectEvent(() => onPageChange?.(currentPageIndex));
  useEffect(() => {
    if (reportedPageIndex.current !== currentPageIndex) reportPageChange();
    reportedPageIndex.current = currentPageIndex;
  }, [currentPageIndex]);

  return (
    <View
      testID="page-list"
      style={styles.list}
      onLayout={({
        nativeEvent: {
          layout: { width, height },
        },
      }) => {
        // A screen that is covered by another may report an empty size.
        if (width > 0 && height > 0) setViewportSize({ width, height });
      }}
    >
      {layout && (
        // When the pages' positions change, a new viewport starts at the current page.
        <PageViewport
          key={`${layout.frames.length}:${layout.contentHeight}`}
          {...props}
          layout={layout}
          currentPageIndex={currentPageIndex}
          onPageChange={setPageIndex}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { flex: 1, backgroundColor: colors.viewerBackground },
}));
