import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { clamp } from '../core/geometry';
import { createThemedStyles, radii } from '../theme';
import { Gradient } from './Gradient';

/** Keeps the bar visible before the first report. */
const MINIMUM_PERCENTAGE = 3;

export function ProgressBar({ fraction, label }: { fraction: number; label: string }) {
  const styles = useStyles();
  const percentage = clamp(Math.round(fraction * 100), MINIMUM_PERCENTAGE, 100);
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${percentage}%` as const) }));
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <Animated.View style={widthStyle}>
        <Gradient style={styles.bar} />
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  bar: { height: 8, borderRadius: radii.pill },
}));
