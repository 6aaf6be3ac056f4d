import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MAX_TIGHT_HEIGHT = 450;

/** The app's height above the keyboard. A phone's window keeps its size when that opens. */
export function useVisibleHeight(): number {
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  return useSafeAreaFrame().height - keyboardHeight;
}

/** True while the keyboard of a small phone leaves room only for what the user is typing in. */
export function useIsSpaceTight(): boolean {
  return useVisibleHeight() <= MAX_TIGHT_HEIGHT;
}
