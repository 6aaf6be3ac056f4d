import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import type { Point, Rect, Size } from '../../core/geometry';
import { fixedColors, floatingShadow, spacing } from '../../theme';

const DIAMETER = 108;
const RIM_WIDTH = 3;
const RADIUS = DIAMETER / 2 - RIM_WIDTH;
const ZOOM = 2.5;

interface MagnifierProps {
  uri: string;
  /** Like the points, in the coordinates of the stage. */
  photoRect: Rect;
  /** The dragged or selected corner, between its two neighbors. */
  path: readonly [Point, Point, Point];
  stageSize: Size;
  isDragging: boolean;
}

/** The lens avoids the finger during a drag. Otherwise it is centered, where it hides no handle. */
function getLensPosition(focus: Point, { width, height }: Size, isDragging: boolean) {
  const isCenterFree = Math.hypot(focus.x - width / 2, focus.y - height / 2) > 0.75 * DIAMETER;
  if (!isDragging && isCenterFree) {
    return { left: (width - DIAMETER) / 2, top: (height - DIAMETER) / 2 };
  }
  const left = focus.x < width / 2 ? width - DIAMETER - spacing.md : spacing.md;
  return { left, top: spacing.md };
}

export function Magnifier({ uri, photoRect, path, stageSize, isDragging }: MagnifierProps) {
  const [, focus] = path;
  const magnifyPoint = ({ x, y }: Point) => ({
    x: RADIUS + (x - focus.x) * ZOOM,
    y: RADIUS + (y - focus.y) * ZOOM,
  });
  const origin = magnifyPoint(photoRect);
  return (
    <View testID="magnifier" style={[styles.lens, getLensPosition(focus, stageSize, isDragging)]}>
      <Image
        accessibilityLabel=""
        source={{ uri }}
        contentFit="fill"
        cachePolicy="memory"
        style={{
          position: 'absolute',
          left: origin.x,
          top: origin.y,
          width: photoRect.width * ZOOM,
          height: photoRect.height * ZOOM,
        }}
      />
      <Svg width={2 * RADIUS} height={2 * RADIUS} style={styles.guides}>
        <Polyline
          points={path.map(magnifyPoint).flatMap(({ x, y }) => [x, y])}
          fill="none"
          stroke={fixedColors.pageAccent}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  lens: {
    ...floatingShadow,
    position: 'absolute',
    width: DIAMETER,
    height: DIAMETER,
    overflow: 'hidden',
    borderWidth: RIM_WIDTH,
    borderColor: fixedColors.paper,
    borderRadius: DIAMETER / 2,
    backgroundColor: fixedColors.camera,
    pointerEvents: 'none',
  },
  guides: { position: 'absolute' },
});
