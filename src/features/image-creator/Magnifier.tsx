import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import type { Point, Rect } from '../../core/geometry';
import { fixedColors, floatingShadow, spacing } from '../../theme';

const DIAMETER = 108;
const RIM_WIDTH = 3;
const RADIUS = DIAMETER / 2 - RIM_WIDTH;
const ZOOM = 2.5;

interface MagnifierProps {
  uri: string;
  /** Like the points, in the coordinates of the stage. */
  photoRect: Rect;
  /** The dragged corner, between its two neighbors. */
  path: readonly [Point, Point, Point];
  stageWidth: number;
}

/** Shows what is under the finger, on the side of the stage that the finger is not on. */
export function Magnifier({ uri, photoRect, path, stageWidth }: MagnifierProps) {
  const [, focus] = path;
  const magnify = ({ x, y }: Point) => ({
    x: RADIUS + (x - focus.x) * ZOOM,
    y: RADIUS + (y - focus.y) * ZOOM,
  });
  const origin = magnify(photoRect);
  const side = focus.x < stageWidth / 2 ? { right: spacing.md } : { left: spacing.md };
  return (
    <View testID="magnifier" style={[styles.lens, side]}>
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
          points={path.map(magnify).flatMap(({ x, y }) => [x, y])}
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
    top: spacing.md,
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
