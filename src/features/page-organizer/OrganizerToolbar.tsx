import Move from 'lucide-react-native/icons/move';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { Dispatch } from 'react';

import { showErrorToast } from '../../components/Toast';
import { Toolbar, ToolbarButton } from '../../components/Toolbar';
import { AppError } from '../../core/errors';
import { isEveryPageSelected, type OrganizerAction, type OrganizerState } from './organizerState';

interface OrganizerToolbarProps {
  state: OrganizerState;
  dispatch: Dispatch<OrganizerAction>;
  onMovePress: () => void;
}

export function OrganizerToolbar({ state, dispatch, onMovePress }: OrganizerToolbarProps) {
  const isSelectionEmpty = state.selection.size === 0;

  function deleteSelection() {
    if (isEveryPageSelected(state)) {
      showErrorToast(new AppError('noPagesLeft', 'selection holds every page'));
    } else {
      dispatch({ type: 'deleteSelection' });
    }
  }

  return (
    <Toolbar>
      <ToolbarButton
        icon={RotateCcw}
        label="Left"
        accessibilityLabel="Rotate left"
        disabled={isSelectionEmpty}
        onPress={() => dispatch({ type: 'rotateSelection', degrees: -90 })}
      />
      <ToolbarButton
        icon={RotateCw}
        label="Right"
        accessibilityLabel="Rotate right"
        disabled={isSelectionEmpty}
        onPress={() => dispatch({ type: 'rotateSelection', degrees: 90 })}
      />
      <ToolbarButton
        icon={Move}
        label="Move"
        disabled={isSelectionEmpty || isEveryPageSelected(state)}
        onPress={onMovePress}
      />
      <ToolbarButton
        icon={Trash2}
        label="Delete"
        isDestructive
        disabled={isSelectionEmpty}
        onPress={deleteSelection}
      />
      <ToolbarButton
        icon={Undo2}
        label="Undo"
        disabled={state.history.length === 0}
        onPress={() => dispatch({ type: 'undo' })}
      />
    </Toolbar>
  );
}
