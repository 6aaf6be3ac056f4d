import { StyleSheet } from 'react-native';

import { Text } from './Text';

/** The name above an input. It is stronger than the hint below the previous one. */
export function FieldLabel({ children }: { children: string }) {
  return (
    <Text variant="metadata" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { fontWeight: '700' } });
