import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { PageImage } from '../../components/page-list/PageImage';
import { Text } from '../../components/Text';
import { formatCount, formatNumber } from '../../core/format';
import { fitInside } from '../../core/geometry';
import type { RecognitionProgress } from '../../ocr/recognizeDocument';
import type { RenderedDocument } from '../../services/renderer';
import { chipColors, createThemedStyles, fixedColors, radii, spacing } from '../../theme';

const THUMBNAIL_SIZE = { width: 72, height: 100 };
const SWEEP_DURATION_MS = 1400;

function ScanLine() {
  const styles = useStyles();
  const position = useSharedValue(0);
  useEffect(() => {
    position.set(withRepeat(withTiming(1, { duration: SWEEP_DURATION_MS }), -1, true));
  }, [position]);
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (position.get() - 1) * THUMBNAIL_SIZE.height }],
  }));
  return <Animated.View style={[styles.scanLine, sweepStyle]} />;
}

interface RecognitionDetailsProps {
  renderedDocument: RenderedDocument | null;
  progress: RecognitionProgress | undefined;
}

/** The page that is being read, and the counts so far. */
export function RecognitionDetails({ renderedDocument, progress }: RecognitionDetailsProps) {
  const styles = useStyles();
  const pageSize = progress && renderedDocument?.pageSizes[progress.pageIndex];
  return (
    <View style={styles.details}>
      <View style={styles.thumbnail}>
        {renderedDocument && pageSize && (
          <PageImage
            renderedDocument={renderedDocument}
            pageIndex={progress.pageIndex}
            width={fitInside(pageSize, THUMBNAIL_SIZE).width}
          />
        )}
        <ScanLine />
      </View>
      <View aria-live="polite" style={styles.text}>
        <Text role="heading" variant="section">
          Recognising text
        </Text>
        <Text variant="strong">
          {progress
            ? `Page ${formatNumber(progress.completedPageCount + 1)} of ${formatNumber(progress.pageCount)}`
            : 'Getting ready'}
        </Text>
        <Text variant="metadata" color="textSecondary">
          {progress?.wordCount
            ? `${formatCount(progress.wordCount, 'word')} so far · on this phone`
            : 'On this phone'}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  thumbnail: {
    ...THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.page,
    backgroundColor: fixedColors.paper,
    overflow: 'hidden',
  },
  scanLine: {
    position: 'absolute',
    inset: 0,
    borderBottomWidth: 3,
    borderBottomColor: chipColors.violet,
    backgroundColor: fixedColors.selection,
  },
  text: { flex: 1, gap: 2 },
}));
