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
  onStrokeStart: (point: Point) => void;
  onStrokeExtend: (point: Point) => void;
}

const StrokePath = memo(function StrokePath({ stroke, color }: { stroke: Point[]; color: string }) {
  return <Path d={formatSvgPath(traceStroke(stroke))} fill={color} />;
});

/** A sheet of paper with a signing line. It reports points in its own pixels. */
export function DrawingPad({
  inkLayerRef,
  strokes,
  color,
  onStrokeStart,
  onStrokeExtend,
}: DrawingPadProps) {
  const styles = useStyles();
  const [size, setSize] = useState({ width: 0, height: 0 });

  const gesture = useMemo(() => {
    // A finger that leaves the pad follows its edge, so no ink is saved unseen.
    const clampToPad = ({ x, y }: Point) => ({
      x: clamp(x, 0, size.width),
      y: clamp(y, 0, size.height),
    });
    return Gesture.Pan()
      .withTestId('signature-pad')
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin((event) => onStrokeStart(clampToPad(event)))
      .onUpdate((event) => onStrokeExtend(clampToPad(event)));
  }, [size, onStrokeStart, onStrokeExtend]);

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
  guide: {
    position: 'absolute',
    top: '64%',
    left: spacing.xl,
    right: spacing.xl,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colorSchemes.light.borderStrong,
    pointerEvents: 'none',
  },
  guideText: {
    ...typography.metadata,
    textAlign: 'center',
    color: colorSchemes.light.textSecondary,
  },
  ink: { position: 'absolute', inset: 0, pointerEvents: 'none' },
}));
