import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  ReduceMotion,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '../../core/geometry';
import { clampViewport, getMaxOffset, type PageLayout, zoomViewport } from './pageLayout';
import type { DragStart } from './types';
import type { AnimatedViewport } from './useViewport';

const DOUBLE_TAP_ZOOM = 2.5;
const DOUBLE_TAP_INTERVAL_MS = 220;
const HOLD_DURATION_MS = 350;
/** A long press without movement counts as a tap. */
const MAX_TAP_DURATION_MS = 5000;
const DRAG_THRESHOLD = 8;
/** A touch this soon after the content moved more than the step in one frame only stops it. */
const FAST_SCROLL_END_MS = 50;
const FAST_SCROLL_STEP = 2;

/** Stable functions that run on the JavaScript thread. Points are relative to the viewport. */
export interface ViewportGestureEvents {
  onTap(point: Point): void;
  /** The user moved the content. */
  onScrollStart(): void;
  /** Returns true to take the drag. */
  onDragStart(point: Point, start: DragStart): boolean;
  onDragMove(point: Point): void;
  onDragEnd(): void;
}

function useTouchState({ y }: AnimatedViewport) {
  const touchDown = useSharedValue({ point: { x: 0, y: 0 }, time: 0 });
  const focalPoint = useSharedValue({ x: 0, y: 0 });
  const lastFastScrollTime = useSharedValue(0);
  // False from the moment a drag is offered until it is declined.
  const isScrolling = useSharedValue(true);

  useAnimatedReaction(
    () => y.get(),
    (offset, previousOffset) => {
      const step = Math.abs(offset - (previousOffset ?? offset));
      if (step > FAST_SCROLL_STEP) lastFastScrollTime.set(Date.now());
    },
  );

  return useMemo(
    () => ({ touchDown, focalPoint, lastFastScrollTime, isScrolling }),
    [touchDown, focalPoint, lastFastScrollTime, isScrolling],
  );
}

function createGesture(
  { contentHeight, viewportSize }: PageLayout,
  viewport: AnimatedViewport,
  { touchDown, focalPoint, lastFastScrollTime, isScrolling }: ReturnType<typeof useTouchState>,
  events: ViewportGestureEvents,
  offersDrags: boolean,
) {
  const { x, y, getViewport, setViewport, animateViewport, stopViewport } = viewport;
  const { onTap, onScrollStart, onDragStart, onDragMove, onDragEnd } = events;

  function offerDrag(point: Point, start: DragStart) {
    if (onDragStart(point, start)) return;
    onScrollStart();
    isScrolling.set(true);
  }

  const pan = Gesture.Pan()
    .withTestId('page-list-pan')
    .minDistance(DRAG_THRESHOLD)
    .averageTouches(true)
    .onBegin((event) => {
      stopViewport();
      touchDown.set({ point: { x: event.x, y: event.y }, time: Date.now() });
    })
    .onStart((event) => {
      const { point, time } = touchDown.get();
      const isOffered = offersDrags && event.numberOfPointers === 1;
      isScrolling.set(!isOffered);
      if (!isOffered) return scheduleOnRN(onScrollStart);
      scheduleOnRN(offerDrag, point, {
        direction: { x: event.x - point.x, y: event.y - point.y },
        isAfterHold: Date.now() - time >= HOLD_DURATION_MS,
      });
      scheduleOnRN(onDragMove, { x: event.x, y: event.y });
    })
    .onChange((event) => {
      if (!isScrolling.get()) return scheduleOnRN(onDragMove, { x: event.x, y: event.y });
      const current = getViewport();
      const moved = { ...current, x: current.x - event.changeX, y: current.y - event.changeY };
      setViewport(clampViewport(contentHeight, viewportSize, moved));
    })
    .onEnd((event) => {
      if (!isScrolling.get()) return scheduleOnRN(onDragEnd);
      const maxOffset = getMaxOffset(contentHeight, viewportSize, getViewport().zoom);
      // Momentum is part of scrolling, which the systems keep under reduced motion.
      const reduceMotion = ReduceMotion.Never;
      x.set(withDecay({ velocity: -event.velocityX, clamp: [0, maxOffset.x], reduceMotion }));
      y.set(withDecay({ velocity: -event.velocityY, clamp: [0, maxOffset.y], reduceMotion }));
    });

  const pinch = Gesture.Pinch()
    // The event's own focal point is not relative to the view on every platform.
    .onTouchesMove(({ allTouches: [first, second] }) => {
      if (first && second)
        focalPoint.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
    })
    .onStart(() => {
      isScrolling.set(true);
      scheduleOnRN(onDragEnd);
      scheduleOnRN(onScrollStart);
    })
    .onChange((event) => {
      const current = getViewport();
      const zoomed = zoomViewport(current, current.zoom * event.scaleChange, focalPoint.get());
      setViewport(clampViewport(contentHeight, viewportSize, zoomed));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_INTERVAL_MS)
    .maxDistance(DRAG_THRESHOLD * 3)
    .onStart((event) => {
      const current = getViewport();
      const zoomed = zoomViewport(current, current.zoom > 1 ? 1 : DOUBLE_TAP_ZOOM, event);
      scheduleOnRN(onScrollStart);
      animateViewport(clampViewport(contentHeight, viewportSize, zoomed));
    });

  const tap = Gesture.Tap()
    .maxDuration(MAX_TAP_DURATION_MS)
    .maxDistance(DRAG_THRESHOLD)
    .onStart((event) => {
      const hasStoppedScroll = touchDown.get().time - lastFastScrollTime.get() < FAST_SCROLL_END_MS;
      if (!hasStoppedScroll) scheduleOnRN(onTap, { x: event.x, y: event.y });
    });

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap));
}

/** Scrolling, pinch and double-tap zoom on the UI thread; taps and drags go to `events`. */
export function useViewportGesture(
  layout: PageLayout,
  viewport: AnimatedViewport,
  events: ViewportGestureEvents,
  offersDrags: boolean,
) {
  const touchState = useTouchState(viewport);
  return useMemo(
    () => createGesture(layout, viewport, touchState, events, offersDrags),
    [layout, viewport, touchState, events, offersDrags],
  );
}
