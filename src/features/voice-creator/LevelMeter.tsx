import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useServices } from '../../services/context';
import { createThemedStyles } from '../../theme';

/** Each bar's share of the full height at the highest level. */
const BAR_WEIGHTS = [
  0.25, 0.4, 0.65, 0.45, 0.85, 1, 0.6, 0.8, 0.5, 0.9, 0.7, 0.45, 0.75, 0.4, 0.25,
];
const MAX_BAR_HEIGHT = 38;
const BAR_WIDTH = 4;

function Bar({ weight, level }: { weight: number; level: SharedValue<number> }) {
  const styles = useStyles();
  const heightStyle = useAnimatedStyle(() => ({
    height: Math.max(BAR_WIDTH, MAX_BAR_HEIGHT * weight * level.get()),
  }));
  return <Animated.View style={[styles.bar, heightStyle]} />;
}

/** Follows the microphone's input level without rendering again. */
export function LevelMeter({ isActive }: { isActive: boolean }) {
  const styles = useStyles();
  const { dictation } = useServices();
  const level = useSharedValue(0);

  useEffect(
    () =>
      dictation.subscribe((event) => {
        if (event.type === 'level') level.set(withTiming(event.level, { duration: 120 }));
      }),
    [dictation, level],
  );

  return (
    <View aria-hidden style={styles.meter}>
      {isActive &&
        BAR_WEIGHTS.map((weight, index) => <Bar key={index} weight={weight} level={level} />)}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  meter: { height: MAX_BAR_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: BAR_WIDTH },
  bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2, backgroundColor: colors.primary },
}));
