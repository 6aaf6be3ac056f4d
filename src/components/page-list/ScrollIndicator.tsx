import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, radii, spacing } from '../../theme';
import { getMaxOffset, type PageLayout } from './pageLayout';
import type { AnimatedViewport } from './useViewport';

const THUMB_HEIGHT = 44;

interface ScrollIndicatorProps {
  layout: PageLayout;
  viewport: AnimatedViewport;
  isVisible: boolean;
}

export function ScrollIndicator({
  layout: { contentHeight, viewportSize },
  viewport: { y, zoom },
  isVisible,
}: ScrollIndicatorProps) {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => {
    const fraction = y.get() / (getMaxOffset(contentHeight, viewportSize, zoom.get()).y || 1);
    const trackLength = viewportSize.height - THUMB_HEIGHT - 2 * spacing.xs;
    return { transform: [{ translateY: fraction * trackLength }] };
  });
  const opacityStyle = useAnimatedStyle(() => ({ opacity: withTiming(isVisible ? 1 : 0) }));
  return <Animated.View style={[styles.thumb, positionStyle, opacityStyle]} />;
}

const useStyles = createThemedStyles((colors) => ({
  thumb: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    width: 4,
    height: THUMB_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
    pointerEvents: 'none',
  },
}));
