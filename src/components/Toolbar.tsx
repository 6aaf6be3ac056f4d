import { type StyleProp, View, type ViewProps, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { Icon, type LucideIcon } from './Icon';
import { Pressable } from './Pressable';
import { useBottomInset } from './Screen';
import { Text } from './Text';

/** A row of controls across the bottom edge. It includes the bottom safe-area inset. */
export function Toolbar({ style, ...props }: ViewProps) {
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomInset(), spacing.xs);
  return <View {...props} style={[styles.toolbar, { paddingBottom }, style]} />;
}

interface ToolbarButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  isDestructive?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ToolbarButton({
  icon,
  label,
  accessibilityLabel = label,
  isDestructive,
  style,
  ...props
}: ToolbarButtonProps) {
  const styles = useStyles();
  const color = isDestructive ? 'danger' : 'text';
  return (
    <Pressable {...props} accessibilityLabel={accessibilityLabel} style={[styles.button, style]}>
      <Icon icon={icon} color={color} />
      <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  button: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.control,
  },
}));
