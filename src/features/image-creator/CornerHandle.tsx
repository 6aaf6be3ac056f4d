import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Point } from '../../core/geometry';
import { fixedColors, radii, sizes } from '../../theme';

const NUDGE_DISTANCE = 4;
/** The screen reader's alternative to dragging. */
const NUDGES = [
  { name: 'left', label: 'Move left', offset: { x: -NUDGE_DISTANCE, y: 0 } },
  { name: 'right', label: 'Move right', offset: { x: NUDGE_DISTANCE, y: 0 } },
  { name: 'up', label: 'Move up', offset: { x: 0, y: -NUDGE_DISTANCE } },
  { name: 'down', label: 'Move down', offset: { x: 0, y: NUDGE_DISTANCE } },
];

interface CornerHandleProps {
  label: string;
  center: Point;
  color: string;
  /** `offset` is the finger's travel since it touched down. */
  onDrag: (offset: Point) => void;
  /** `offset` is null if the drag never started or was interrupted. */
  onRelease: (offset: Point | null) => void;
}

export function CornerHandle({ label, center, color, onDrag, onRelease }: CornerHandleProps) {
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => onDrag({ x: 0, y: 0 }))
    .onUpdate(({ translationX: x, translationY: y }) => onDrag({ x, y }))
    .onFinalize(({ translationX: x, translationY: y }, isCompleted) =>
      onRelease(isCompleted ? { x, y } : null),
    );
  const position = {
    left: center.x - sizes.touchTarget / 2,
    top: center.y - sizes.touchTarget / 2,
  };
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        accessibilityLabel={label}
        accessibilityActions={NUDGES.map(({ name, label: actionLabel }) => ({
          name,
          label: actionLabel,
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          onRelease(NUDGES.find(({ name }) => name === nativeEvent.actionName)?.offset ?? null)
        }
        style={[styles.target, position]}
      >
        <View style={[styles.circle, { borderColor: color }]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 22,
    height: 22,
    borderWidth: 3,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.paper,
  },
});
