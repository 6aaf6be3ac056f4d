import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';

import type { Keyboard } from '../services/keyboard';

/** The events at which `KeyboardController` updates its state. */
const EVENT_NAMES = ['keyboardWillShow', 'keyboardDidHide'] as const;

export function createDeviceKeyboard(): Keyboard {
  return {
    isVisible: () => KeyboardController.isVisible(),
    subscribe(listener) {
      const subscriptions = EVENT_NAMES.map((name) => KeyboardEvents.addListener(name, listener));
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
