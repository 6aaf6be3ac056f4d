import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef } from 'react';
import { BackHandler, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { createThemedStyles, radii, spacing } from '../theme';
import { useBottomInset } from './Screen';
import { useFocusReveal } from './useFocusReveal';
import { useVisibleHeight } from './useVisibleHeight';

export const SHEET_ANIMATION = { duration: 240, easing: Easing.out(Easing.cubic) };

/** Identifiers of the open sheets, topmost last. */
export const useOpenSheetIds = create<string[]>(() => []);

interface SheetFrameProps {
  id: string;
  accessibilityLabel: string;
  isOpen: boolean;
  onClose: (() => void) | undefined;
  children: ReactNode;
}

/** The backdrop, animation, keyboard and back-button behavior of a mounted `Sheet`. */
export function SheetFrame({ id, accessibilityLabel, isOpen, onClose, children }: SheetFrameProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomInset() + spacing.lg;
  // The sheet must not fill its container: after a resize the library ignores a move to position 0,
  // and leaves the sheet under the keyboard with its scrolling locked.
  const maxHeight = useVisibleHeight() - top - spacing.sm;
  const { scrollProps, contentProps } = useFocusReveal<BottomSheetScrollViewMethods>();
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const isTopmost = useOpenSheetIds((ids) => ids.at(-1) === id);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
  }));

  useEffect(() => {
    if (!isOpen) {
      sheetRef.current?.close();
      return undefined;
    }
    useOpenSheetIds.setState((ids) => [...ids, id], true);
    return () => useOpenSheetIds.setState((ids) => ids.filter((openId) => openId !== id), true);
  }, [id, isOpen]);

  useEffect(() => {
    if (!isTopmost) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose?.();
      return true;
    });
    return () => subscription.remove();
  }, [isTopmost, onClose]);

  return (
    <View
      // A flattened view would reattach its children when `aria-hidden` changes, and inputs would blur.
      collapsable={false}
      role="dialog"
      aria-modal
      aria-hidden={!isTopmost}
      accessibilityLabel={accessibilityLabel}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.inert]}
    >
      <Animated.View style={[styles.backdrop, backdropStyle]}>
        {onClose && (
          <Pressable
            role="button"
            accessibilityLabel="Dismiss"
            onPress={onClose}
            style={styles.fill}
          />
        )}
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, styles.passThrough]}>
        <View style={[styles.fill, styles.passThrough]}>
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            animatedIndex={animatedIndex}
            animationConfigs={SHEET_ANIMATION}
            maxDynamicContentSize={maxHeight}
            enablePanDownToClose={onClose !== undefined}
            enableOverDrag={false}
            onClose={isOpen ? onClose : undefined}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
          >
            <BottomSheetScrollView {...scrollProps} keyboardShouldPersistTaps="handled">
              <View {...contentProps} style={[styles.content, { paddingBottom }]}>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

function SheetBackground() {
  return <View style={useStyles().background} />;
}

function SheetHandle() {
  return <View testID="sheet-handle" style={useStyles().handle} />;
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  passThrough: { pointerEvents: 'box-none' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  background: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.md, paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
}));
