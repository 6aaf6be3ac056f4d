import type { ReactElement } from 'react';
// This FlatList keeps its horizontal scrolling inside a bottom sheet on Android.
import { FlatList } from 'react-native-gesture-handler';

import type { Size } from '../../core/geometry';

interface PageStripProps {
  pageSizes: readonly Size[];
  initialPageIndex: number;
  /** The width of every element that `renderPage` returns. */
  itemWidth: number;
  renderPage: (pageSize: Size, pageIndex: number) => ReactElement;
}

/** A virtualized row of pages for a sheet. It starts one page before `initialPageIndex`. */
export function PageStrip({ pageSizes, initialPageIndex, itemWidth, renderPage }: PageStripProps) {
  return (
    <FlatList
      horizontal
      data={pageSizes}
      initialScrollIndex={Math.max(0, initialPageIndex - 1)}
      initialNumToRender={5}
      windowSize={3}
      getItemLayout={(_, index) => ({ index, length: itemWidth, offset: index * itemWidth })}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      renderItem={({ item, index }) => renderPage(item, index)}
    />
  );
}
