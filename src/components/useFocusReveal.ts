import { useCallback, useEffect, useRef } from 'react';
import type { FocusEvent, LayoutChangeEvent, ScrollView, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/** Room for the input's frame and its error message. */
const MARGIN_BELOW_INPUT = 44;

/**
 * Scrolls to the focused input when the keyboard shrinks a scroll view, which iOS does not do.
 * `contentProps` belong on a view that wraps the whole content.
 */
export function useFocusReveal<Scrollable extends Pick<ScrollView, 'scrollTo'>>() {
  const scrollRef = useRef<Scrollable>(null);
  const contentRef = useRef<View>(null);
  const focusedInput = useRef<FocusEvent['target']>(undefined);
  const viewportHeight = useRef(0);

  const revealInput = useCallback(() => {
    if (!contentRef.current) return;
    focusedInput.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = Math.max(0, top + height + MARGIN_BELOW_INPUT - viewportHeight.current);
      scrollRef.current?.scrollTo({ y, animated: false });
    });
  }, []);

  // A bottom sheet undoes any scrolling while it is still moving with the keyboard.
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', revealInput);
    return () => subscription.remove();
  }, [revealInput]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const hasShrunk = layout.height < viewportHeight.current;
    viewportHeight.current = layout.height;
    if (hasShrunk) revealInput();
  }

  return {
    scrollProps: { ref: scrollRef, onLayout: handleLayout },
    contentProps: {
      ref: contentRef,
      collapsable: false,
      // Focus events bubble.
      onFocus: ({ target }: FocusEvent) => void (focusedInput.current = target),
      onBlur: () => void (focusedInput.current = undefined),
    },
  };
}
