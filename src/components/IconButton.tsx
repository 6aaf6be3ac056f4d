import type { StyleProp, ViewStyle } from 'react-native';

import { createThemedStyles, fixedColors, radii, sizes } from '../theme';
import { Icon, type LucideIcon } from './Icon';
import { Pressable } from './Pressable';
import type { TextColor } from './Text';

/** `accent` is for the gradient header, and `scrim` for photos and pages. */
type IconButtonVariant = 'plain' | 'muted' | 'secondary' | 'danger' | 'accent' | 'scrim';

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  /** Makes the button a toggle. */
  isActive?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const ICON_COLORS: Record<IconButtonVariant, TextColor> = {
  plain: 'text',
  muted: 'textSecondary',
  secondary: 'primary',
  danger: 'danger',
  accent: 'onAccent',
  scrim: 'onAccent',
};

export function IconButton({
  icon,
  variant = 'plain',
  isActive,
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  const shownVariant = isActive ? 'secondary' : variant;
  return (
    <Pressable
      {...props}
      role={isActive === undefined ? 'button' : 'switch'}
      aria-checked={isActive}
      style={[styles.button, styles[shownVariant], style]}
    >
      <Icon icon={icon} color={ICON_COLORS[shownVariant]} />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  plain: {},
  muted: {},
  danger: {},
  secondary: { backgroundColor: colors.primaryMuted },
  accent: { backgroundColor: fixedColors.accentControl },
  scrim: { backgroundColor: fixedColors.scrim, borderRadius: radii.pill },
}));
