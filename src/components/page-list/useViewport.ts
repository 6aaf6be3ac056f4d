import { useMemo } from 'react';
import { cancelAnimation, useSharedValue, withTiming } from 'react-native-reanimated';

import type { Viewport } from './pageLayout';

const TRANSITION = { duration: 220 };

/** The scroll offset and zoom as shared values. Its functions run on either thread. */
export function useViewport(initialViewport: Viewport) {
  const x = useSharedValue(initialViewport.x);
  const y = useSharedValue(initialViewport.y);
  const zoom = useSharedValue(initialViewport.zoom);

  return useMemo(
    () => ({
      x,
      y,
      getViewport: (): Viewport => {
        'worklet';
        return { x: x.get(), y: y.get(), zoom: zoom.get() };
      },
      setViewport: (viewport: Viewport) => {
        'worklet';
        x.set(viewport.x);
        y.set(viewport.y);
        zoom.set(viewport.zoom);
      },
      animateViewport: (viewport: Viewport) => {
        'worklet';
        x.set(withTiming(viewport.x, TRANSITION));
        y.set(withTiming(viewport.y, TRANSITION));
        zoom.set(withTiming(viewport.zoom, TRANSITION));
      },
      stopViewport: () => {
        'worklet';
        cancelAnimation(x);
        cancelAnimation(y);
        cancelAnimation(zoom);
      },
      zoom,
    }),
    [x, y, zoom],
  );
}

export type AnimatedViewport = ReturnType<typeof useViewport>;
