import { memo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import type { PagePlacement } from '../../pdf/organize/organizePages';
import type { RenderedDocument } from '../../services/renderer';
import { createThemedStyles, radii } from '../../theme';
import { getCellOrigin, type GridLayout } from './gridLayout';
import { PageThumbnail } from './PageThumbnail';

const SHIFT_ANIMATION = { duration: 180 };

interface PageCellProps {
  renderedDocument: RenderedDocument;
  layout: GridLayout;
  page: PagePlacement;
  cellIndex: number;
  isSelected: boolean;
  /** Shows the empty cell where the dragged page would land. */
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
  const styles = useStyles();
  const { page, isSelected } = props;
  const { x, y } = getCellOrigin(layout, cellIndex);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(x, SHIFT_ANIMATION) },
      { translateY: withTiming(y, SHIFT_ANIMATION) },
    ],
  }));
  return (
    <Animated.View style={[styles.cell, positionStyle]}>
      <Pressable
        role="checkbox"
        aria-checked={isSelected}
        accessibilityLabel={describePage(page, cellIndex)}
        onPress={() => onPress(page.sourceIndex)}
        style={styles.content}
      >
        {/* Unmounting or unflattening the view that a drag began on would end the drag. */}
        <View collapsable={false} style={isDropTarget && styles.hidden}>
          <PageThumbnail {...props} size={layout.thumbnail} />
        </View>
        {isDropTarget && <View style={[styles.dropTarget, layout.thumbnail]} />}
        <Text
          variant="metadata"
          color={isSelected || isDropTarget ? 'primary' : 'textSecondary'}
          maxFontSizeMultiplier={1.3}
          isCentered
        >
          {cellIndex + 1}
        </Text>
      </Pressable>
    </Animated.View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  cell: { position: 'absolute', top: 0, left: 0 },
  content: { gap: 4 },
  hidden: { opacity: 0 },
  dropTarget: {
    position: 'absolute',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: radii.control,
    backgroundColor: colors.primaryMuted,
  },
}));
