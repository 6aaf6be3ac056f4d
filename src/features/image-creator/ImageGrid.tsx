import { type ReactNode, useCallback, useEffect, useMemo, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type AnimatedRef,
  useAnimatedReaction,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import type { Size } from '../../core/geometry';
import { floatingShadow, radii, spacing } from '../../theme';
import {
  computeGridLayout,
  type GridLayout,
  type GridMove,
  listMountedItems,
} from '../page-organizer/gridLayout';
import { usePageDrag } from '../page-organizer/usePageDrag';
import type { BatchImage } from './batchImage';
import { ImageCell } from './ImageCell';
import { ImageTileFace, TILE_ASPECT_RATIO } from './ImageTile';
import { useImageBatch } from './useImageBatch';

function computeImageLayout(viewport: Size, imageCount: number, contentHeight: number): GridLayout {
  const layout = computeGridLayout(viewport, imageCount);
  const { width } = layout.thumbnail;
  const thumbnail = { width, height: width / TILE_ASPECT_RATIO };
  return { ...layout, thumbnail, rowPitch: thumbnail.height + spacing.md, contentHeight };
}

/** Removing a camera shot asks first, since the batch holds its only copy. */
function useImageRemoval(images: readonly BatchImage[]) {
  const batch = useImageBatch();
  const [shot, setShot] = useState({ id: '', isConfirming: false });
  const requestRemoval = useCallback(
    ({ id, isCameraShot }: BatchImage) =>
      isCameraShot ? setShot({ id, isConfirming: true }) : void batch.remove([id]),
    [batch],
  );
  const closeSheet = () => setShot({ ...shot, isConfirming: false });
  const shotIndex = images.findIndex(({ id }) => id === shot.id);
  const sheet = (
    <ConfirmSheet
      isOpen={shot.isConfirming}
      title={shotIndex < 0 ? 'Remove image?' : `Remove image ${shotIndex + 1}?`}
      message="This shot is not saved anywhere else."
      confirmLabel="Remove"
      isDestructive
      onConfirm={() => {
        closeSheet();
        void batch.remove([shot.id]);
      }}
      onClose={closeSheet}
    />
  );
  return { requestRemoval, sheet };
}

interface ImageGridProps {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  /** Scrolls above the images. */
  header: ReactNode;
  /** Scrolls below the images. */
  children: ReactNode;
  onResize: () => void;
}

/** Mounts only the rows near the viewport, so at most about 30 thumbnails are decoded at a time. */
export function ImageGrid({ scrollRef, header, children, onResize }: ImageGridProps) {
  const batch = useImageBatch();
  const images = useStore(batch.store, (state) => state.images);
  const removal = useImageRemoval(images);

  const [viewport, setViewport] = useState<Size>(useWindowDimensions());
  const [contentHeight, setContentHeight] = useState(0);
  const [gridTop, setGridTop] = useState(0);
  const layout = useMemo(
    () => computeImageLayout(viewport, images.length, contentHeight),
    [viewport, images.length, contentHeight],
  );
  const { columnCount, rowPitch } = layout;
  const rowCount = Math.ceil(images.length / columnCount);

  const scrollOffset = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const onMove = useCallback(
    ({ fromIndex, toIndex }: GridMove) => {
      const image = batch.store.getState().images[fromIndex];
      if (image) batch.move(image.id, toIndex);
    },
    [batch],
  );
  const drag = usePageDrag({ layout, scrollRef, scrollOffset, gridTop, onMove });
  const liftedImage = drag.move && images[drag.move.fromIndex];

  const [firstVisibleRow, setFirstVisibleRow] = useState(0);
  useAnimatedReaction(
    () => Math.max(0, Math.floor((scrollOffset.get() - gridTop) / rowPitch)),
    (row, previousRow) => {
      if (row !== previousRow) scheduleOnRN(setFirstVisibleRow, row);
    },
  );
  useEffect(
    () => batch.setFirstVisibleIndex(firstVisibleRow * columnCount),
    [batch, firstVisibleRow, columnCount],
  );

  function updateViewport({ nativeEvent: { layout: size } }: LayoutChangeEvent) {
    if (size.width > 0) setViewport({ width: size.width, height: size.height });
    onResize();
  }

  return (
    <>
      <GestureDetector gesture={drag.gesture} touchAction="pan-y">
        <View collapsable={false} style={styles.fill}>
          <Animated.ScrollView
            ref={scrollRef}
            scrollEnabled={!drag.move}
            scrollEventThrottle={16}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            onScroll={onScroll}
            onLayout={updateViewport}
            onContentSizeChange={(_, height) => setContentHeight(height)}
          >
            <View
              style={styles.header}
              onLayout={({ nativeEvent: { layout: size } }) =>
                setGridTop(spacing.gutter + size.height + spacing.md)
              }
            >
              {header}
            </View>
            {images.length > 0 && (
              <View style={[styles.grid, { height: rowCount * rowPitch - spacing.md }]}>
                {listMountedItems(layout, firstVisibleRow, drag.move).map(
                  ({ itemIndex, cellIndex }) => {
                    const image = images[itemIndex];
                    return (
                      image && (
                        <ImageCell
                          key={image.id}
                          image={image}
                          layout={layout}
                          cellIndex={cellIndex}
                          isDropTarget={image === liftedImage}
                          onRemove={removal.requestRemoval}
                        />
                      )
                    );
                  },
                )}
              </View>
            )}
            {children}
          </Animated.ScrollView>
          {drag.move && liftedImage && (
            <Animated.View aria-hidden style={[styles.lifted, layout.thumbnail, drag.liftedStyle]}>
              <ImageTileFace image={liftedImage} number={drag.move.toIndex + 1} />
            </Animated.View>
          )}
        </View>
      </GestureDetector>
      {removal.sheet}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.gutter },
  header: { gap: spacing.md },
  // A cell's origin includes the gutter, which `content` has as its padding.
  grid: { marginHorizontal: -spacing.gutter },
  lifted: {
    ...floatingShadow,
    position: 'absolute',
    top: 0,
    left: 0,
    borderRadius: radii.control,
    pointerEvents: 'none',
  },
});
