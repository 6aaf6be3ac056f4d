import { useSyncExternalStore } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useServices } from '../services/context';

const MAX_TIGHT_HEIGHT = 450;

/** The app's height above the keyboard. A phone's window keeps its size when that opens. */
export function useVisibleHeight(): number {
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  return useSafeAreaFrame().height - keyboardHeight;
}

/** For hiding decoration: true above the keyboard of a small phone, and in a split screen. */
export function useIsSpaceTight(): boolean {
  return useVisibleHeight() <= MAX_TIGHT_HEIGHT;
}

/** For hiding controls, which closing the keyboard must bring back even in a split screen. */
export function useIsSpaceTightAboveKeyboard(maxHeight = MAX_TIGHT_HEIGHT): boolean {
  const { keyboard } = useServices();
  const isKeyboardVisible = useSyncExternalStore(keyboard.subscribe, keyboard.isVisible);
  return useVisibleHeight() <= maxHeight && isKeyboardVisible;
}
