import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

interface LeaveGuardText {
  title?: string;
  message?: string;
}

/**
 * Asks before the screen is left by button, swipe or Android back while `hasChanges` is true.
 * Render `sheet`, and call `allowLeave` before navigating away after a save.
 */
export function useLeaveGuard(
  hasChanges: boolean,
  {
    title = 'Discard changes?',
    message = 'Your changes have not been saved.',
  }: LeaveGuardText = {},
) {
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isLeaveAllowed.current) navigation.dispatch(action);
    else setPendingAction(action);
  });

  function allowLeave() {
    isLeaveAllowed.current = true;
  }

  function discardChanges() {
    setPendingAction(null);
    if (pendingAction) navigation.dispatch(pendingAction);
  }

  const sheet = (
    <ConfirmSheet
      isOpen={pendingAction !== null}
      title={title}
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={discardChanges}
      onClose={() => setPendingAction(null)}
    />
  );
  return { sheet, allowLeave };
}
