import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Point } from '../../core/geometry';
import { fixedColors, radii, sizes } from '../../theme';

/** A touch that travels less than this is a tap. */
const MIN_DRAG_DISTANCE = 3;

interface CornerHandleProps {
  label: string;
  center: Point;
  color: string;
  isSelected: boolean;
  onSelect: () => void;
  /** `offset` is the finger's travel since it touched down. */
  onDrag: (offset: Point) => void;
  /** `offset` is null after a tap or an interrupted drag. */
  onRelease: (offset: Point | null) => void;
}

export function CornerHandle({
  label,
  center,
  color,
  isSelected,
  onSelect,
  onDrag,
  onRelease,
}: CornerHandleProps) {
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => onDrag({ x: 0, y: 0 }))
    .onUpdate(({ translationX: x, translationY: y }) => onDrag({ x, y }))
    .onFinalize(({ translationX: x, translationY: y }, isCompleted) => {
      const isTap = Math.hypot(x, y) < MIN_DRAG_DISTANCE;
      onRelease(isCompleted && !isTap ? { x, y } : null);
      if (isTap) onSelect();
    });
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
        accessibilityHint="Shows buttons that move it"
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={onSelect}
        style={[styles.target, position]}
      >
        {isSelected && <View style={[styles.halo, { backgroundColor: color }]} />}
        <View
          style={[
            styles.circle,
            isSelected
              ? { borderColor: fixedColors.paper, backgroundColor: color }
              : { borderColor: color, backgroundColor: fixedColors.paper },
          ]}
        />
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
  },
  halo: { ...StyleSheet.absoluteFill, borderRadius: radii.pill, opacity: 0.35 },
});
