import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { describeError } from '../documents/errorMessages';
import { createThemedStyles, floatingShadow, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATIONS_MS = { success: 3000, error: 5000 };

/** Clears the header, whose controls stay usable. */
const TOAST_TOP_OFFSET = 76;

interface Toast {
  message: string;
  kind: keyof typeof TOAST_DURATIONS_MS;
}

const useToast = create<Toast | null>(() => null);

export function showToast(message: string, kind: Toast['kind'] = 'success'): void {
  useToast.setState({ message, kind }, true);
  AccessibilityInfo.announceForAccessibility(message);
}

/** Reports the failure of an action that is too short for the operation runner. */
export function showErrorToast(error: unknown): void {
  showToast(describeError(error).message, 'error');
}

export function ToastHost() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const toast = useToast();

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => useToast.setState(null, true), TOAST_DURATIONS_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[styles.host, { top: top + TOAST_TOP_OFFSET }]}>
      <Animated.View key={toast.message} role="status" entering={FadeInUp} style={styles.toast}>
        <Icon
          icon={toast.kind === 'success' ? CircleCheck : CircleAlert}
          color="onInverseSurface"
          size={20}
        />
        <Text variant="strong" color="onInverseSurface" numberOfLines={4} style={styles.message}>
          {toast.message}
        </Text>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    ...floatingShadow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    // The dark theme's toast is nearly white, like the pages under it.
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.button,
    backgroundColor: colors.inverseSurface,
  },
  message: { flexShrink: 1 },
}));
