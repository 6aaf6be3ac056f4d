import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { formatFileSize } from '../../core/format';
import { createThemedStyles, radii, spacing } from '../../theme';

interface SizeComparisonProps {
  originalSizeBytes: number;
  sizeBytes: number;
}

export function SizeComparison({ originalSizeBytes, sizeBytes }: SizeComparisonProps) {
  const styles = useStyles();
  const rows = [
    { label: 'Original', bytes: originalSizeBytes, barStyle: styles.originalBar },
    { label: 'Compressed copy', bytes: sizeBytes, barStyle: styles.copyBar },
  ];
  return (
    <Card style={styles.card}>
      {rows.map(({ label, bytes, barStyle }) => (
        <View key={label} style={styles.row}>
          <View accessible style={styles.labels}>
            <Text color="textSecondary">{label}</Text>
            <Text variant="header">{formatFileSize(bytes)}</Text>
          </View>
          <View style={styles.track}>
            <View
              style={[styles.bar, barStyle, { width: `${(100 * bytes) / originalSizeBytes}%` }]}
            />
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.lg, padding: spacing.lg },
  row: { gap: spacing.sm },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  track: { borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  bar: { minWidth: 10, height: 10, borderRadius: radii.pill },
  originalBar: { backgroundColor: colors.borderStrong },
  copyBar: { backgroundColor: colors.success },
}));
