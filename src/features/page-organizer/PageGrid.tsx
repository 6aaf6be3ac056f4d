import { type Ref, useImperativeHandle, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '../../core/geometry';
import type { PagePlacement } from '../../pdf/organize/organizePages';
import type { RenderedDocument } from '../../services/renderer';
import {
  computeGridLayout,
  getRevealingOffset,
  type GridMove,
  listMountedItems,
} from './gridLayout';
import { PageCell } from './PageCell';
import { PageThumbnail } from './PageThumbnail';
import { usePageDrag } from './usePageDrag';

export interface PageGridHandle {
  revealCell(cellIndex: number): void;
}

interface PageGridProps {
  renderedDocument: RenderedDocument;
  pages: readonly PagePlacement[];
  selection: ReadonlySet<number>;
  initialIndex: number;
  onToggle: (sourceIndex: number) => void;
  onMove: (move: GridMove) => void;
  ref?: Ref<PageGridHandle>;
}

function MeasuredPageGrid({
  renderedDocument,
  pages,
  selection,
  initialIndex,
  onToggle,
  onMove,
  viewport,
  ref,
}: PageGridProps & { viewport: Size }) {
  const layout = useMemo(() => computeGridLayout(viewport, pages.length), [viewport, pages.length]);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const { gesture, move, liftedStyle } = usePageDrag({ layout, scrollRef, scrollOffset, onMove });

  const [firstVisibleRow, setFirstVisibleRow] = useState(0);
  useAnimatedReaction(
    () => Math.floor(scrollOffset.get() / layout.rowPitch),
    (row, previousRow) => {
      if (row !== previousRow) scheduleOnRN(setFirstVisibleRow, row);
    },
  );

  function revealCell(cellIndex: number) {
    const y = getRevealingOffset(layout, cellIndex, scrollOffset.get());
    scrollRef.current?.scrollTo({ y, animated: false });
  }
  useImperativeHandle(ref, () => ({ revealCell }));

  const [hasRevealedInitialCell, setHasRevealedInitialCell] = useState(false);
  function revealInitialCell() {
    if (!hasRevealedInitialCell) revealCell(initialIndex);
    setHasRevealedInitialCell(true);
  }

  const liftedPage = move && pages[move.fromIndex];
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.fill}>
        <Animated.ScrollView
          ref={scrollRef}
          scrollEnabled={!move}
          scrollEventThrottle={16}
          onScroll={onScroll}
          onContentSizeChange={revealInitialCell}
          contentContainerStyle={{ height: layout.contentHeight }}
        >
          {listMountedItems(layout, firstVisibleRow, move).map(({ itemIndex, cellIndex }) => {
            const page = pages[itemIndex];
            return (
              page && (
                <PageCell
                  key={page.sourceIndex}
                  renderedDocument={renderedDocument}
                  layout={layout}
                  page={page}
                  cellIndex={cellIndex}
                  isSelected={selection.has(page.sourceIndex)}
                  isDropTarget={page === liftedPage}
                  onPress={onToggle}
                />
              )
            );
          })}
        </Animated.ScrollView>
        {liftedPage && (
          <Animated.View style={[styles.liftedPage, liftedStyle]}>
            <PageThumbnail
              renderedDocument={renderedDocument}
              page={liftedPage}
              size={layout.thumbnail}
              isSelected={selection.has(liftedPage.sourceIndex)}
              isLifted
            />
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

/** Mounts only the rows near the viewport, so its cost does not depend on the number of pages. */
export function PageGrid(props: PageGridProps) {
  const [viewport, setViewport] = useState<Size | null>(null);
  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0) setViewport({ width: layout.width, height: layout.height });
      }}
    >
      {viewport && <MeasuredPageGrid {...props} viewport={viewport} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  liftedPage: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
