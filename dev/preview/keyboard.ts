import type { Keyboard } from '../../src/services/keyboard';

/** A window that has become shorter since the launch stands for an open keyboard. */
export function createPreviewKeyboard(): Keyboard {
  const launchHeight = window.innerHeight;
  return {
    isVisible: () => window.innerHeight < launchHeight,
    subscribe(listener) {
      window.addEventListener('resize', listener);
      return () => window.removeEventListener('resize', listener);
    },
  };
}
