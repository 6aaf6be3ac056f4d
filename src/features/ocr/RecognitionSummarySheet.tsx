import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { formatCount, formatNumber } from '../../core/format';
import type { RecognitionResult } from '../../ocr/recognizeDocument';
import { createThemedStyles, radii, spacing } from '../../theme';

interface RecognitionSummarySheetProps {
  result: RecognitionResult | undefined;
  onReview: () => void;
  onChangeOptions: () => void;
  onClose: () => void;
}

function Statistic({ value, label }: { value: number; label: string }) {
  return (
    <View accessible style={useStyles().statistic}>
      <Text variant="title">{formatNumber(value)}</Text>
      <Text variant="metadata" color="textSecondary" isCentered>
        {label}
      </Text>
    </View>
  );
}

function Summary({
  result,
  onReview,
  onClose,
}: RecognitionSummarySheetProps & { result: RecognitionResult }) {
  const { pages, wordCount, uncertainWordCount, emptyPageCount } = result;
  const needsReview = uncertainWordCount > 0;
  return (
    <>
      <View style={useStyles().statistics}>
        <Statistic value={pages.length} label={pages.length === 1 ? 'page' : 'pages'} />
        <Statistic value={wordCount} label={wordCount === 1 ? 'word' : 'words'} />
        <Statistic value={uncertainWordCount} label="to check" />
      </View>
      {emptyPageCount > 0 && (
        <Text color="textSecondary">
          No text was found on {formatCount(emptyPageCount, 'page')}.
        </Text>
      )}
      <Button
        label={needsReview ? `Check ${formatCount(uncertainWordCount, 'word')}` : 'Review the text'}
        variant={needsReview ? 'primary' : 'secondary'}
        onPress={onReview}
      />
      <Button label="Done" variant={needsReview ? 'secondary' : 'primary'} onPress={onClose} />
    </>
  );
}

export function RecognitionSummarySheet(props: RecognitionSummarySheetProps) {
  const { result, onChangeOptions, onClose } = props;
  return (
    <>
      <Sheet
        isOpen={result !== undefined && result.wordCount > 0}
        title="Text recognised"
        subtitle="Saved, and ready to search"
        chip={{ icon: Check, color: 'green' }}
        hidesCloseButton
        onClose={onClose}
      >
        {result && <Summary {...props} result={result} />}
      </Sheet>
      <Sheet
        isOpen={result?.wordCount === 0}
        title="No text found"
        subtitle="The PDF is unchanged"
        chip={{ icon: SearchX, color: 'slate' }}
        hidesCloseButton
        onClose={onClose}
      >
        <Text color="textSecondary">
          Recognition works best on sharp, evenly lit pages of printed text. If the text is in
          another language, choose it and try again.
        </Text>
        <Button label="Choose a language" onPress={onChangeOptions} />
        <Button label="Close" variant="secondary" onPress={onClose} />
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  statistics: { flexDirection: 'row', gap: spacing.sm },
  statistic: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceMuted,
  },
}));
