import { memo, type Ref, useMemo, useState } from 'react';
import { Text, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { clamp, type Point } from '../../core/geometry';
import { formatSvgPath, traceStroke } from '../../pdf/signature/ink';
import {
  colorSchemes,
  createThemedStyles,
  fixedColors,
  radii,
  spacing,
  typography,
} from '../../theme';

interface DrawingPadProps {
  /** The view that holds only the ink. */
  inkLayerRef: Ref<View>;
  strokes: Point[][];
  color: string;
  /** Turns the paper a quarter turn clockwise, for signing along the phone's longer side. */
  isSideways: boolean;
  onStrokeStart: (point: Point) => void;
  onStrokeExtend: (point: Point) => void;
}

const StrokePath = memo(function StrokePath({ stroke, color }: { stroke: Point[]; color: string }) {
  return <Path d={formatSvgPath(traceStroke(stroke))} fill={color} />;
});

/** A sheet of paper with a signing line. It reports points in the paper's upright pixels. */
export function DrawingPad({
  inkLayerRef,
  strokes,
  color,
  isSideways,
  onStrokeStart,
  onStrokeExtend,
}: DrawingPadProps) {
  const styles = useStyles();
  const [size, setSize] = useState({ width: 0, height: 0 });

  const gesture = useMemo(() => {
    function convertToPaper(touch: Point): Point {
      // A finger that leaves the pad follows its edge, so no ink is saved unseen.
      const x = clamp(touch.x, 0, size.width);
      const y = clamp(touch.y, 0, size.height);
      return isSideways ? { x: y, y: size.width - x } : { x, y };
    }
    return Gesture.Pan()
      .withTestId('signature-pad')
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin((event) => onStrokeStart(convertToPaper(event)))
      .onUpdate((event) => onStrokeExtend(convertToPaper(event)));
  }, [size, isSideways, onStrokeStart, onStrokeExtend]);

  const sidewaysStyle = {
    width: size.height,
    height: size.width,
    transformOrigin: 'left top',
    transform: [{ translateX: size.width }, { rotate: '90deg' }],
  };
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        accessibilityLabel="Signature pad"
        accessibilityHint="Draw your signature with one finger"
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        style={styles.paper}
      >
        <View style={[styles.content, isSideways && sidewaysStyle]}>
          <View style={styles.guide}>
            <Text style={styles.guideText}>{strokes.length === 0 && 'Sign above the line'}</Text>
          </View>
          <View ref={inkLayerRef} collapsable={false} style={styles.ink}>
            <Svg width="100%" height="100%">
              {strokes.map((stroke, index) => (
                <StrokePath key={index} stroke={stroke} color={color} />
              ))}
            </Svg>
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}

// Paper is white in both themes, so what is printed on it takes the light theme's colors.
const useStyles = createThemedStyles((colors) => ({
  paper: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: fixedColors.paper,
  },
  content: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
  guide: {
    position: 'absolute',
    top: '64%',
    left: spacing.xl,
    right: spacing.xl,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colorSchemes.light.borderStrong,
  },
  guideText: {
    ...typography.metadata,
    textAlign: 'center',
    color: colorSchemes.light.textSecondary,
  },
  ink: { position: 'absolute', inset: 0 },
}));
