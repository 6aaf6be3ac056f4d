import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Move from 'lucide-react-native/icons/move';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useStore } from 'zustand';

import { ToolbarButton } from '../../components/Toolbar';
import { moveRect, scaleRect } from './placement';
import type { PlacementStore } from './placementStore';
import { SignPanel } from './SignPanel';

const SCALE_STEP = 1.15;
const MOVE_STEP_POINTS = 4;
const DIRECTIONS = [
  { label: 'Left', icon: ArrowLeft, offset: { x: -MOVE_STEP_POINTS, y: 0 } },
  { label: 'Up', icon: ArrowUp, offset: { x: 0, y: -MOVE_STEP_POINTS } },
  { label: 'Down', icon: ArrowDown, offset: { x: 0, y: MOVE_STEP_POINTS } },
  { label: 'Right', icon: ArrowRight, offset: { x: MOVE_STEP_POINTS, y: 0 } },
];

/** The actions on the selected signature, which stand in for dragging it. */
export function PlacementToolbar({ store }: { store: PlacementStore }) {
  const isMoving = useStore(store, (state) => state.isMoving);
  const { transformSelected, removeSelected, selectPlacement, startMoving } = store.getState();
  const scaleSelected = (factor: number) =>
    transformSelected((rect, pageSize) => scaleRect(rect, factor, pageSize));

  if (isMoving) {
    return (
      <SignPanel hint="Tap any page to move it there, or use the arrows">
        {DIRECTIONS.map(({ label, icon, offset }) => (
          <ToolbarButton
            key={label}
            icon={icon}
            label={label}
            accessibilityLabel={`Move ${label.toLowerCase()}`}
            onPress={() => transformSelected((rect, pageSize) => moveRect(rect, offset, pageSize))}
          />
        ))}
        <ToolbarButton icon={Check} label="Done" onPress={() => selectPlacement(null)} />
      </SignPanel>
    );
  }
  return (
    <SignPanel hint="Drag to move, or drag the corner to resize">
      <ToolbarButton icon={Move} label="Move" onPress={startMoving} />
      <ToolbarButton icon={Minus} label="Smaller" onPress={() => scaleSelected(1 / SCALE_STEP)} />
      <ToolbarButton icon={Plus} label="Larger" onPress={() => scaleSelected(SCALE_STEP)} />
      <ToolbarButton icon={Trash2} label="Remove" isDestructive onPress={removeSelected} />
      <ToolbarButton icon={Check} label="Done" onPress={() => selectPlacement(null)} />
    </SignPanel>
  );
}
