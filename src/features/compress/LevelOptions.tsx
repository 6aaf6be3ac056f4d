import { ActivityIndicator, View } from 'react-native';

import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import { formatFileSize } from '../../core/format';
import { isSmaller } from '../../pdf/compress/compressPdf';
import { COMPRESSION_LEVELS, type CompressionLevel } from '../../pdf/compress/levels';
import { createThemedStyles, radii, spacing, useColors } from '../../theme';
import type { SizeEstimates } from './useSizeEstimates';

const LEVEL_TEXTS: Record<CompressionLevel, { title: string; purpose: string }> = {
  low: { title: 'Low', purpose: 'Best for printing' },
  medium: { title: 'Medium', purpose: 'Good for e-mail' },
  high: { title: 'High', purpose: 'Smallest, for messages' },
};

function describeEstimate(sizeBytes: number, originalSizeBytes: number): string {
  if (!isSmaller(sizeBytes, originalSizeBytes)) return 'about the same';
  return `about ${formatFileSize(Number(sizeBytes.toPrecision(2)))}`;
}

interface LevelOptionsProps {
  value: CompressionLevel;
  onChange: (level: CompressionLevel) => void;
  estimates: SizeEstimates;
  originalSizeBytes: number;
}

export function LevelOptions({ value, onChange, estimates, originalSizeBytes }: LevelOptionsProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role="radiogroup" accessibilityLabel="Compression level" style={styles.group}>
      {COMPRESSION_LEVELS.map((level) => {
        const { title, purpose } = LEVEL_TEXTS[level];
        const sizeBytes = estimates.sizes[level];
        const estimate = sizeBytes !== undefined && describeEstimate(sizeBytes, originalSizeBytes);
        return (
          <Pressable
            key={level}
            role="radio"
            aria-checked={level === value}
            accessibilityLabel={[title, purpose, estimate].filter(Boolean).join(', ')}
            onPress={() => onChange(level)}
            style={[styles.option, level === value && styles.selectedOption]}
          >
            <View style={styles.text}>
              <Text variant="button">{title}</Text>
              <Text variant="metadata" color="textSecondary">
                {purpose}
              </Text>
            </View>
            {estimate && <Text variant="strong">{estimate}</Text>}
            {!estimate && !estimates.hasFailed && (
              <ActivityIndicator aria-hidden color={colors.textSecondary} />
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: spacing.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 62,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
  },
  // The padding gives up what the border gains, so that the text does not move.
  selectedOption: {
    paddingHorizontal: 13,
    paddingVertical: spacing.sm - 1,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryMuted,
  },
  text: { flex: 1 },
}));
