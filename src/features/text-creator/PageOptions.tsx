import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { OptionSheet } from '../../components/OptionSheet';
import { Text } from '../../components/Text';
import { useIsSpaceTightAboveKeyboard } from '../../components/useVisibleHeight';
import { formatCount } from '../../core/format';
import { MAX_WORD_COUNT } from '../../core/limits';
import { MARGIN_NAMES, type MarginName, MARGINS_MM } from '../../core/margins';
import { spacing } from '../../theme';
import { countBodyWords } from './draftBody';
import type { DraftSession } from './draftSession';

const PAGE_SIZE_OPTIONS = [
  { value: 'A4', label: 'A4', description: '210 × 297 mm' },
  { value: 'Letter', label: 'Letter', description: '8.5 × 11 in' },
] as const;

const MARGIN_LABELS: Record<MarginName, string> = {
  narrow: 'Narrow',
  normal: 'Normal',
  wide: 'Wide',
};

const MARGIN_OPTIONS = MARGIN_NAMES.map((value) => ({
  value,
  label: MARGIN_LABELS[value],
  description: `${MARGINS_MM[value]} mm on every side`,
}));

interface PageOptionsProps {
  session: DraftSession;
  onOpenSheet: () => void;
}

/** The page size, the margin and the word count. */
export function PageOptions({ session, onOpenSheet }: PageOptionsProps) {
  const pageSize = useStore(session.store, (state) => state.pageSize);
  const margin = useStore(session.store, (state) => state.margin);
  const wordCount = useStore(session.store, (state) => countBodyWords(state.body));
  const [openSheet, setOpenSheet] = useState<'pageSize' | 'margin' | null>(null);
  const isHidden = useIsSpaceTightAboveKeyboard();

  function showSheet(name: typeof openSheet) {
    onOpenSheet();
    setOpenSheet(name);
  }

  return (
    <View style={[styles.row, isHidden && styles.hidden]}>
      <Button
        label={pageSize}
        accessibilityLabel={`Page size, ${pageSize}`}
        variant="secondary"
        size="small"
        trailingIcon={ChevronDown}
        onPress={() => showSheet('pageSize')}
      />
      <Button
        label={`${MARGIN_LABELS[margin]} margin`}
        variant="secondary"
        size="small"
        trailingIcon={ChevronDown}
        style={styles.shrinking}
        onPress={() => showSheet('margin')}
      />
      <Text
        variant="metadata"
        color={wordCount > MAX_WORD_COUNT ? 'dangerText' : 'textSecondary'}
        maxFontSizeMultiplier={1.3}
        style={styles.wordCount}
      >
        {formatCount(wordCount, 'word')}
      </Text>
      <OptionSheet
        isOpen={openSheet === 'pageSize'}
        title="Page size"
        options={PAGE_SIZE_OPTIONS}
        value={pageSize}
        onChange={(value) => session.update({ pageSize: value })}
        onClose={() => setOpenSheet(null)}
      />
      <OptionSheet
        isOpen={openSheet === 'margin'}
        title="Margin"
        options={MARGIN_OPTIONS}
        value={margin}
        onChange={(value) => session.update({ margin: value })}
        onClose={() => setOpenSheet(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  hidden: { display: 'none' },
  shrinking: { flexShrink: 1 },
  wordCount: { flex: 1, minWidth: 56, textAlign: 'right' },
});
