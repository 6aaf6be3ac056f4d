import MoveDiagonal2 from 'lucide-react-native/icons/move-diagonal-2';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Icon } from '../../components/Icon';
import { fixedColors, floatingShadow, radii } from '../../theme';
import { InkView } from './InkView';
import type { PlacementStore } from './placementStore';

const FRAME_OUTSET = 5;
const HANDLE_SIZE = 24;
const MAX_SVG_LENGTH = 600;

/** Android draws an SVG into a bitmap of its layout size, so at high zoom it is scaled up instead. */
function getInkStyle(width: number, height: number): ViewStyle {
  const scale = Math.max(width / MAX_SVG_LENGTH, height / MAX_SVG_LENGTH, 1);
  return {
    width: width / scale,
    height: height / scale,
    transformOrigin: 'left top',
    transform: [{ scale }],
  };
}

interface PlacementOverlayProps {
  store: PlacementStore;
  pageIndex: number;
  /** Pixels per point. */
  scale: number;
}

/** The unsaved signatures on one page. */
export function PlacementOverlay({ store, pageIndex, scale }: PlacementOverlayProps) {
  const selectedId = useStore(store, (state) => state.selectedId);
  const placements = useStore(
    store,
    useShallow((state) => state.placements.filter((item) => item.pageIndex === pageIndex)),
  );
  return placements.map(({ id, ink, color, rect }, index) => {
    const isSelected = id === selectedId;
    return (
      <Pressable
        key={id}
        role="button"
        accessibilityLabel={`Signature ${index + 1} on page ${pageIndex + 1}`}
        onPress={() => store.getState().selectPlacement(id)}
        style={{
          position: 'absolute',
          left: rect.x * scale,
          top: rect.y * scale,
          width: rect.width * scale,
          height: rect.height * scale,
        }}
      >
        <View style={getInkStyle(rect.width * scale, rect.height * scale)}>
          <InkView ink={ink} color={color} />
        </View>
        <View style={[styles.frame, !isSelected && styles.idleFrame]} />
        {isSelected && (
          <View style={styles.handle}>
            <Icon icon={MoveDiagonal2} color="onAccent" size={14} />
          </View>
        )}
      </Pressable>
    );
  });
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    inset: -FRAME_OUTSET,
    borderWidth: 1.5,
    borderColor: fixedColors.pageAccent,
    borderRadius: radii.page,
  },
  idleFrame: { borderWidth: 1, borderStyle: 'dashed', opacity: 0.45 },
  handle: {
    ...floatingShadow,
    position: 'absolute',
    right: -FRAME_OUTSET - HANDLE_SIZE / 2,
    bottom: -FRAME_OUTSET - HANDLE_SIZE / 2,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: fixedColors.pageAccent,
  },
});
