import { ActivityIndicator, ScrollView, View } from 'react-native';

import { createThemedStyles, radii, spacing, useColors } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type LucideIcon } from './Icon';
import { Text } from './Text';
import { useIsSpaceTight } from './useVisibleHeight';

type Action = Pick<ButtonProps, 'label' | 'onPress' | 'icon'>;

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  isError?: boolean;
  action?: Action;
  secondaryAction?: Action;
}

/** Fills a screen that has nothing to show, or that failed, with the reason and the next step. */
export function EmptyState({
  icon,
  title,
  message,
  isError,
  action,
  secondaryAction,
}: EmptyStateProps) {
  const styles = useStyles();
  const isSpaceTight = useIsSpaceTight();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.container}>
      {!isSpaceTight && (
        <View style={[styles.badge, isError && styles.errorBadge]}>
          <Icon icon={icon} color={isError ? 'danger' : 'primary'} size={42} />
        </View>
      )}
      <Text role="heading" variant="section" isCentered>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" isCentered style={styles.message}>
          {message}
        </Text>
      ) : null}
      <View style={styles.actions}>
        {action && <Button {...action} style={styles.button} />}
        {secondaryAction && <Button {...secondaryAction} variant="plain" />}
      </View>
    </ScrollView>
  );
}

export function LoadingState({ label }: { label: string }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-busy style={styles.container}>
      <ActivityIndicator accessibilityLabel={label} size="large" color={colors.primary} />
      <Text variant="metadata" color="textSecondary" isCentered>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  badge: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.primaryMuted,
  },
  errorBadge: { backgroundColor: colors.dangerMuted },
  message: { maxWidth: 320 },
  actions: { marginTop: spacing.md, gap: spacing.xs },
  button: { paddingHorizontal: 28 },
}));
