import * as Haptics from 'expo-haptics';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type Animated from 'react-native-reanimated';
import {
  type AnimatedRef,
  type FrameInfo,
  scrollTo,
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp, type Point } from '../../core/geometry';
import {
  getAutoScrollSpeed,
  getCellIndex,
  getCellOrigin,
  type GridLayout,
  type GridMove,
} from './gridLayout';

export const HOLD_DURATION_MS = 300;
const LIFTED_SCALE = 1.06;
/** A page that is lifted near an edge does not scroll the grid until it has moved this far. */
const AUTO_SCROLL_MIN_TRAVEL = 16;

interface Drag {
  fromIndex: number;
  /** The finger's position in the viewport. */
  pointer: Point;
  /** The finger's position in the lifted cell. */
  grabOffset: Point;
  startY: number;
}

interface PageDragOptions {
  layout: GridLayout;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollOffset: SharedValue<number>;
  /** The height of the scrolled content above the first row. */
  gridTop?: number;
  onMove: (move: GridMove) => void;
}

function getTargetIndex(layout: GridLayout, { x, y }: Point, scrollOffset: number): number {
  'worklet';
  return Math.min(getCellIndex(layout, { x, y: y + scrollOffset }), layout.itemCount - 1);
}

/**
 * Hold-and-drag reordering for a grid whose cells unmount as it scrolls. One gesture covers the
 * viewport, and the lifted page follows the finger on the UI thread. React only learns `move`.
 */
export function usePageDrag({
  layout,
  scrollRef,
  scrollOffset,
  gridTop = 0,
  onMove,
}: PageDragOptions) {
  const drag = useSharedValue<Drag | null>(null);
  const edgeSeconds = useSharedValue(0);
  const [move, setMove] = useState<GridMove | null>(null);

  const previewMove = useCallback((nextMove: GridMove, isLift: boolean) => {
    setMove(nextMove);
    void (isLift
      ? Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)
      : Haptics.selectionAsync());
  }, []);
  const finishMove = useCallback(
    (finalMove: GridMove | null) => {
      setMove(null);
      if (finalMove) onMove(finalMove);
    },
    [onMove],
  );

  useAnimatedReaction(
    () => {
      const current = drag.get();
      if (!current) return null;
      const toIndex = getTargetIndex(layout, current.pointer, scrollOffset.get() - gridTop);
      return { fromIndex: current.fromIndex, toIndex };
    },
    (nextMove, previousMove) => {
      if (nextMove && nextMove.toIndex !== previousMove?.toIndex) {
        scheduleOnRN(previewMove, nextMove, !previousMove);
      }
    },
  );

  const scrollNearEdge = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const current = drag.get();
      if (!current || Math.abs(current.pointer.y - current.startY) < AUTO_SCROLL_MIN_TRAVEL) return;
      const seconds = (timeSincePreviousFrame ?? 0) / 1000;
      const speed = getAutoScrollSpeed(layout, current.pointer.y, edgeSeconds.get());
      edgeSeconds.set(speed === 0 ? 0 : edgeSeconds.get() + seconds);
      if (speed === 0) return;
      const maxOffset = Math.max(0, layout.contentHeight - layout.viewport.height);
      scrollOffset.set(clamp(scrollOffset.get() + speed * seconds, 0, maxOffset));
      scrollTo(scrollRef, 0, scrollOffset.get(), false);
    },
    [drag, edgeSeconds, layout, scrollOffset, scrollRef],
  );
  const autoScroll = useFrameCallback(scrollNearEdge, false);
  const isDragging = move !== null;
  useEffect(() => autoScroll.setActive(isDragging), [autoScroll, isDragging]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .maxPointers(1)
        .activateAfterLongPress(HOLD_DURATION_MS)
        // A long press on other content, such as a text field, keeps its own meaning.
        .onTouchesDown(({ allTouches: [touch] }, stateManager) => {
          if (!touch || drag.get()) return;
          const y = touch.y + scrollOffset.get() - gridTop;
          if (y < 0 || getCellIndex(layout, { x: touch.x, y }) >= layout.itemCount)
            stateManager.fail();
        })
        .onStart(({ x, y }) => {
          const contentY = y + scrollOffset.get() - gridTop;
          const fromIndex = getCellIndex(layout, { x, y: contentY });
          if (fromIndex >= layout.itemCount) return;
          const origin = getCellOrigin(layout, fromIndex);
          const grabOffset = { x: x - origin.x, y: contentY - origin.y };
          edgeSeconds.set(0);
          drag.set({ fromIndex, pointer: { x, y }, grabOffset, startY: y });
        })
        .onUpdate(({ x, y }) => {
          const current = drag.get();
          if (current) drag.set({ ...current, pointer: { x, y } });
        })
        .onEnd((_, isCompleted) => {
          const current = drag.get();
          if (!current) return;
          const toIndex = getTargetIndex(layout, current.pointer, scrollOffset.get() - gridTop);
          drag.set(null);
          scheduleOnRN(finishMove, isCompleted ? { fromIndex: current.fromIndex, toIndex } : null);
        }),
    [drag, edgeSeconds, finishMove, gridTop, layout, scrollOffset],
  );

  const liftedStyle = useAnimatedStyle(() => {
    const current = drag.get();
    if (!current) return {};
    const { pointer, grabOffset } = current;
    return {
      transform: [
        { translateX: pointer.x - grabOffset.x },
        { translateY: pointer.y - grabOffset.y },
        { scale: LIFTED_SCALE },
      ],
    };
  });

  return { gesture, move, liftedStyle };
}
