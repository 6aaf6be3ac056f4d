import { memo, useEffect, useRef, useState } from 'react';
import { ScrollView, Text as NativeText, type LayoutRectangle } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { needsSpaceBetween } from '../../core/scripts';
import { groupParagraphs } from '../../ocr/paragraphs';
import type { LayerWord } from '../../pdf/text-layer/model';
import { createThemedStyles, spacing } from '../../theme';
import { getTextHeight, isHeading } from './headings';

interface WordProps {
  word: LayerWord;
  wordIndex: number;
  isSelected: boolean;
  onSelect: (wordIndex: number) => void;
}

const Word = memo(function Word({ word, wordIndex, isSelected, onSelect }: WordProps) {
  const styles = useStyles();
  const isRemoved = word.text.trim() === '';
  return (
    <NativeText
      role={word.isUncertain ? 'button' : undefined}
      accessibilityLabel={word.isUncertain ? `Check ${word.text}` : undefined}
      onPress={() => onSelect(wordIndex)}
      style={[
        word.isCorrected && styles.corrected,
        word.isUncertain && styles.uncertain,
        isRemoved && styles.removed,
        isSelected && styles.selected,
      ]}
    >
      {isRemoved ? 'removed' : word.text}
    </NativeText>
  );
});

interface RecognizedTextProps {
  words: LayerWord[];
  selectedWord: LayerWord | undefined;
  onSelect: (wordIndex: number) => void;
}

/** One page's text, in which every word can be tapped. */
export function RecognizedText({ words, selectedWord, onSelect }: RecognizedTextProps) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const [layouts, setLayouts] = useState<Record<number, LayoutRectangle>>({});
  const [viewportHeight, setViewportHeight] = useState(0);
  const paragraphs = groupParagraphs(words);
  const textHeight = getTextHeight(words);
  const wordIndexes = new Map(words.map((word, index) => [word, index]));

  // Nested text has no layout of its own, so the word's position is estimated within its paragraph.
  const selectionY = paragraphs.flatMap((paragraph, index) => {
    const position = selectedWord ? paragraph.indexOf(selectedWord) : -1;
    const layout = layouts[index];
    return position >= 0 && layout ? layout.y + (layout.height * position) / paragraph.length : [];
  })[0];
  useEffect(() => {
    if (selectionY !== undefined)
      scrollRef.current?.scrollTo({ y: Math.max(0, selectionY - viewportHeight / 2) });
  }, [selectionY, viewportHeight]);

  return (
    <Card
      style={styles.card}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
    >
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.content}
      >
        {paragraphs.map((paragraph, paragraphIndex) => (
          <Text
            key={paragraphIndex}
            variant={isHeading(paragraph, textHeight) ? 'header' : 'reading'}
            style={styles.paragraph}
            onLayout={({ nativeEvent: { layout } }) =>
              setLayouts((previous) => ({ ...previous, [paragraphIndex]: layout }))
            }
          >
            {paragraph.flatMap((word, position) => {
              const nextWord = paragraph[position + 1];
              return [
                <Word
                  key={position}
                  word={word}
                  wordIndex={wordIndexes.get(word) ?? 0}
                  isSelected={word === selectedWord}
                  onSelect={onSelect}
                />,
                nextWord && needsSpaceBetween(word.text, nextWord.text) ? ' ' : '',
              ];
            })}
          </Text>
        ))}
      </ScrollView>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flex: 3 },
  content: { gap: spacing.md, padding: spacing.lg },
  paragraph: { lineHeight: 29 },
  uncertain: {
    color: colors.warningText,
    backgroundColor: colors.warningMuted,
    textDecorationLine: 'underline',
  },
  corrected: { color: colors.primary, fontWeight: '600' },
  removed: { color: colors.textSecondary, textDecorationLine: 'line-through' },
  selected: { color: colors.onPrimary, backgroundColor: colors.primary },
}));
