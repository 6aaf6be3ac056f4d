import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { Toolbar } from '../../components/Toolbar';
import { spacing } from '../../theme';

export const PANEL_ROW_HEIGHT = 60;

/** The bar below the pages. Its height is the same in every mode, so the pages never shift. */
export function SignPanel({ hint, children }: { hint: string; children: ReactNode }) {
  return (
    <Toolbar style={styles.panel}>
      <Text variant="metadata" color="textSecondary" isCentered aria-live="polite">
        {hint}
      </Text>
      <View style={styles.row}>{children}</View>
    </Toolbar>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'column', alignItems: 'stretch', gap: spacing.sm, paddingTop: 10 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: PANEL_ROW_HEIGHT,
    marginBottom: spacing.xs,
  },
});
