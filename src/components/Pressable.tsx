import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { springs } from '../theme';

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);

const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.8;
const DISABLED_OPACITY = 0.4;

export interface PressableProps extends Omit<
  NativePressableProps,
  'style' | 'onPressIn' | 'onPressOut'
> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a labelled button that shrinks and fades while it is pressed. */
export function Pressable({ style, disabled, ...props }: PressableProps) {
  const pressAmount = useSharedValue(0);
  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - pressAmount.get() * (1 - PRESSED_OPACITY),
    transform: [{ scale: 1 - pressAmount.get() * (1 - PRESSED_SCALE) }],
  }));
  return (
    <AnimatedPressable
      role="button"
      {...props}
      disabled={disabled}
      onPressIn={() => pressAmount.set(withSpring(1, springs.press))}
      onPressOut={() => pressAmount.set(withSpring(0, springs.press))}
      style={[style, feedbackStyle]}
    />
  );
}
