import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, type ButtonProps } from '../../components/Button';
import { Text } from '../../components/Text';
import { sizes, spacing } from '../../theme';

const TILE_SHARE_OF_WINDOW = 0.075;

/** The panels' tiles have one height, so that the photo stays in place when the panel changes. */
export function usePanelTileHeight(): number {
  return Math.max(sizes.touchTarget, useWindowDimensions().height * TILE_SHARE_OF_WINDOW);
}

interface EditorPanelProps {
  title: string;
  actions: Pick<ButtonProps, 'label' | 'accessibilityLabel' | 'disabled' | 'onPress'>[];
  children: ReactNode;
}

/** The controls between the page editor's photo and its toolbar. */
export function EditorPanel({ title, actions, children }: EditorPanelProps) {
  return (
    <View style={styles.panel}>
      <View style={styles.heading}>
        <Text role="heading" variant="label" color="textSecondary" style={styles.title}>
          {title}
        </Text>
        {actions.map((action) => (
          <Button
            key={action.label}
            {...action}
            variant="plain"
            size="small"
            style={styles.action}
          />
        ))}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.xs,
  },
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget, paddingHorizontal: spacing.xs },
});
