import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { createThemedStyles, fixedColors, radii, sizes, spacing } from '../theme';
import { Icon, type LucideIcon } from './Icon';
import { Pressable } from './Pressable';
import { Text, type TextColor } from './Text';

/** `accent` is for the gradient header. */
type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'danger' | 'accent';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  disabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const CONTENT_COLORS: Record<ButtonVariant, TextColor> = {
  primary: 'onPrimary',
  secondary: 'primary',
  plain: 'primary',
  danger: 'onDanger',
  accent: 'onAccent',
};

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  accessibilityLabel = label,
  style,
  ...props
}: ButtonProps) {
  const variantStyles = useVariantStyles();
  const color = CONTENT_COLORS[variant];
  const isLarge = size === 'large';
  return (
    <Pressable
      {...props}
      accessibilityLabel={accessibilityLabel}
      style={[styles.button, styles[size], variantStyles[variant], style]}
    >
      {icon && <Icon icon={icon} color={color} size={isLarge ? 20 : 18} />}
      <Text variant={isLarge ? 'button' : 'strong'} color={color} isCentered style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  large: {
    minHeight: sizes.button,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
  },
  small: {
    minHeight: sizes.touchTarget,
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
});

const useVariantStyles = createThemedStyles((colors) => ({
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.primaryMuted },
  plain: {},
  danger: { backgroundColor: colors.danger },
  accent: { backgroundColor: fixedColors.accentControl },
}));
