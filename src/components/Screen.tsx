import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '../theme';

interface ScreenProps {
  header?: ReactNode;
  /**
   * - `scroll`: padded content that scrolls and keeps the focused input above the keyboard.
   * - `padded`: padded content of fixed height, which shrinks when the keyboard opens.
   * - `fill`: the same without padding, for lists and pages.
   */
  layout?: 'scroll' | 'padded' | 'fill';
  /** Buttons below the content. */
  footer?: ReactNode;
  /** A bar across the bottom edge; see `Toolbar`. */
  toolbar?: ReactNode;
  /** The tab bar covers the bottom inset of a tab screen. */
  isTab?: boolean;
  children: ReactNode;
}

/** The bottom safe-area inset, which the keyboard covers while it is open. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useKeyboardState((state) => state.isVisible) ? 0 : bottom;
}

export function Screen({
  header,
  layout = 'padded',
  footer,
  toolbar,
  isTab,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isScrollable = layout === 'scroll';
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // A tab changes its layout while searching, and a disabled view would keep its last padding.
      enabled={isTab || !isScrollable}
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={2 * spacing.xl}
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          contentContainerStyle={[styles.scrollContent, styles.padded]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.body, layout === 'padded' && styles.padded]}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
      {toolbar || (!isTab && <View style={{ height: bottomInset }} />)}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  padded: { padding: spacing.gutter, gap: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
}));
