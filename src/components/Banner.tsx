import { type StyleProp, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, spacing } from '../theme';
import { Button, type ButtonProps } from './Button';
import { type Chip, IconChip } from './IconChip';
import { Text } from './Text';

/** In a narrower window, measured in unscaled text, the chip gives its room to the text. */
const MIN_WIDTH_WITH_CHIP = 350;

interface BannerProps {
  chip: Chip;
  title: string;
  message?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'accessibilityLabel'>;
  style?: StyleProp<ViewStyle>;
}

/** An inline notice with an optional next step. */
export function Banner({ chip, title, message, action, style }: BannerProps) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const hasChip = !action || width / fontScale >= MIN_WIDTH_WITH_CHIP;
  return (
    <View aria-live="polite" style={[styles.banner, style]}>
      {hasChip && <IconChip {...chip} />}
      <View style={styles.text}>
        <Text variant="strong">{title}</Text>
        {message ? (
          <Text variant="metadata" color="textSecondary">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} variant="plain" size="small" style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
  action: { maxWidth: '36%', paddingHorizontal: spacing.xs },
}));
