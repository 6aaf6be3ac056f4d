import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import type { PagePlacement } from '../../pdf/organize/organizePages';
import type { RenderedDocument } from '../../services/renderer';
import { CellThumbnail, GridCell } from './GridCell';
import type { GridLayout } from './gridLayout';
import { PageThumbnail } from './PageThumbnail';

interface PageCellProps {
  renderedDocument: RenderedDocument;
  layout: GridLayout;
  page: PagePlacement;
  cellIndex: number;
  isSelected: boolean;
  isDropTarget: boolean;
  onPress: (sourceIndex: number) => void;
}

function describePage({ sourceIndex, rotation }: PagePlacement, cellIndex: number): string {
  return [
    `Page ${cellIndex + 1}`,
    sourceIndex !== cellIndex && `was page ${sourceIndex + 1}`,
    rotation !== 0 && `rotated ${rotation} degrees`,
  ]
    .filter(Boolean)
    .join(', ');
}

export const PageCell = memo(function PageCell({
  layout,
  cellIndex,
  isDropTarget,
  onPress,
  ...props
}: PageCellProps) {
  const { page, isSelected } = props;
  return (
    <GridCell layout={layout} cellIndex={cellIndex}>
      <Pressable
        role="checkbox"
        aria-checked={isSelected}
        accessibilityLabel={describePage(page, cellIndex)}
        onPress={() => onPress(page.sourceIndex)}
        style={styles.content}
      >
        <CellThumbnail layout={layout} isDropTarget={isDropTarget}>
          <PageThumbnail {...props} size={layout.thumbnail} />
        </CellThumbnail>
        <Text
          variant="metadata"
          color={isSelected || isDropTarget ? 'primary' : 'textSecondary'}
          maxFontSizeMultiplier={1.3}
          isCentered
        >
          {cellIndex + 1}
        </Text>
      </Pressable>
    </GridCell>
  );
});

const styles = StyleSheet.create({ content: { gap: 4 } });
