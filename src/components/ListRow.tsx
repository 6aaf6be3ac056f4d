import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Icon } from './Icon';
import { type Chip, IconChip } from './IconChip';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';

export interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'disabled'> {
  title: string;
  subtitle?: string;
  chip?: Chip;
  /** Shown in place of `chip`. */
  leading?: ReactNode;
  value?: string;
  /** Shown in place of the chevron; null shows nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  chip,
  leading = chip && <IconChip {...chip} size="small" />,
  value,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} color="textSecondary" size={18} />,
  isDestructive,
  ...props
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text color={isDestructive ? 'dangerText' : 'text'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="metadata" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="metadata" color="textSecondary" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      {...props}
      accessibilityLabel={[title, subtitle, value].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  value: { maxWidth: '38%', textAlign: 'right' },
});
