import { useIsFocused } from '@react-navigation/native';
import { type ComponentType, useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { Text } from '../../components/Text';
import { useSettings } from '../../documents/settings';
import { useServices } from '../../services/context';
import { createThemedStyles, spacing } from '../../theme';

function useIsKeyboardOpen(): boolean {
  const [isOpen, setIsOpen] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    // Android has no "will" events.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', () => setIsOpen(true)),
      Keyboard.addListener('keyboardDidShow', () => setIsOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsOpen(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isOpen;
}

/** Requests a banner while it is mounted, and takes no space until one has loaded. */
function AdSlot() {
  const styles = useStyles();
  const { adProvider } = useServices();
  const consent = useSettings((settings) => settings.adConsent);
  const [ad, setAd] = useState<{ Banner: ComponentType }>();

  useEffect(() => {
    const unsubscribers = [
      adProvider.onLoaded((Banner) => setAd({ Banner })),
      adProvider.onFailed(() => setAd(undefined)),
    ];
    adProvider.load(consent);
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      adProvider.hide();
      setAd(undefined);
    };
  }, [adProvider, consent]);

  if (!ad) return null;
  return (
    <View testID="ad-strip" style={styles.strip}>
      <Text variant="caption" color="primary" style={styles.label}>
        Ad
      </Text>
      <View style={styles.banner}>
        <ad.Banner />
      </View>
    </View>
  );
}

/** The one banner, in its own row above the tab bar. It shows on the tabs, with the keyboard closed. */
export function AdStrip() {
  const isFocused = useIsFocused();
  const isKeyboardOpen = useIsKeyboardOpen();
  return isFocused && !isKeyboardOpen ? <AdSlot /> : null;
}

const useStyles = createThemedStyles((colors) => ({
  strip: {
    height: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
  label: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 6,
    backgroundColor: colors.primaryMuted,
  },
  banner: { flex: 1 },
}));
