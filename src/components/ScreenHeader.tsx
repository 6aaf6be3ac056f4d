import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Gradient } from './Gradient';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** A tab's header has a large title and no back button. */
  isTab?: boolean;
  /** Shown in place of the back button. */
  leading?: ReactNode;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'disabled' | 'accessibilityLabel'>;
  /** Further controls, shown before `action`. */
  children?: ReactNode;
}

function BackButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      variant="accent"
      accessibilityLabel="Back"
      onPress={() => navigation.goBack()}
    />
  );
}

export function ScreenHeader({
  title,
  subtitle,
  isTab,
  leading = !isTab && <BackButton />,
  action,
  children,
}: ScreenHeaderProps) {
  return (
    <Gradient style={[headerCardStyle, styles.row]}>
      {leading}
      <View style={[styles.titles, !leading && styles.indented]}>
        <Text
          role="heading"
          variant={isTab ? 'title' : 'header'}
          color="onAccent"
          numberOfLines={2}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="onAccent" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
      {action && <Button {...action} variant="accent" size="small" />}
    </Gradient>
  );
}

export const headerCardStyle = {
  marginHorizontal: spacing.gutter,
  marginTop: spacing.xs,
  borderRadius: radii.card,
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: 64, padding: 10 },
  titles: { flex: 1 },
  indented: { paddingLeft: spacing.sm },
});
