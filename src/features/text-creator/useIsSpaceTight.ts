import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

const SHORT_WINDOW_HEIGHT = 700;

/** True while the keyboard of a small phone would leave the body only a line or two. */
export function useIsSpaceTight(): boolean {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT && isKeyboardVisible;
}
