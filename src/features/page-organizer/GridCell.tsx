import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, radii } from '../../theme';
import { getCellOrigin, type GridLayout } from './gridLayout';

const SHIFT_ANIMATION = { duration: 180 };

interface GridCellProps {
  layout: GridLayout;
  cellIndex: number;
  children: ReactNode;
}

/** Positions `children` in the grid, and slides them when `cellIndex` changes. */
export function GridCell({ layout, cellIndex, children }: GridCellProps) {
  const styles = useStyles();
  const { x, y } = getCellOrigin(layout, cellIndex);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(x, SHIFT_ANIMATION) },
      { translateY: withTiming(y, SHIFT_ANIMATION) },
    ],
  }));
  return <Animated.View style={[styles.cell, positionStyle]}>{children}</Animated.View>;
}

interface CellThumbnailProps {
  layout: GridLayout;
  /** Shows the empty cell where the dragged item would land, in place of `children`. */
  isDropTarget: boolean;
  children: ReactNode;
}

export function CellThumbnail({ layout, isDropTarget, children }: CellThumbnailProps) {
  const styles = useStyles();
  return (
    <>
      {/* Unmounting or unflattening the view that a drag began on would end the drag. */}
      <View collapsable={false} style={[layout.thumbnail, isDropTarget && styles.hidden]}>
        {children}
      </View>
      {isDropTarget && <View style={[styles.dropTarget, layout.thumbnail]} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { position: 'absolute', top: 0, left: 0 },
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
