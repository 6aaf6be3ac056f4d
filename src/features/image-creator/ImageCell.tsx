import { memo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, radii, spacing } from '../../theme';
import { getCellOrigin, type GridLayout } from '../page-organizer/gridLayout';
import { useAppNavigation } from '../routes';
import type { BatchImage } from './batchImage';
import { ImageTile } from './ImageTile';

const SHIFT_ANIMATION = { duration: 180 };

interface ImageCellProps {
  image: BatchImage;
  layout: GridLayout;
  cellIndex: number;
  /** Shows the empty cell where the dragged image would land. */
  isDropTarget: boolean;
  onRemove: (image: BatchImage) => void;
}

export const ImageCell = memo(function ImageCell({
  image,
  layout,
  cellIndex,
  isDropTarget,
  onRemove,
}: ImageCellProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { x, y } = getCellOrigin(layout, cellIndex);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(x, SHIFT_ANIMATION) },
      { translateY: withTiming(y, SHIFT_ANIMATION) },
    ],
  }));
  return (
    <Animated.View style={[styles.cell, layout.thumbnail, positionStyle]}>
      {/* Unmounting or unflattening the view that a drag began on would end the drag. */}
      <View collapsable={false} style={isDropTarget && styles.hidden}>
        <ImageTile
          image={image}
          number={cellIndex + 1}
          onOpen={() => navigation.navigate('ScanEditor', { imageId: image.id })}
          onRemove={() => onRemove(image)}
        />
      </View>
      {isDropTarget && <View style={[styles.dropTarget, layout.thumbnail]} />}
    </Animated.View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  // A cell's origin includes the gutter, which the scrolled content has as its padding.
  cell: { position: 'absolute', top: 0, left: -spacing.gutter },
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
