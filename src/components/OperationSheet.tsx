import { Portal } from '@gorhom/portal';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Operation } from '../documents/useOperation';
import { Button } from './Button';
import type { Chip } from './IconChip';
import { ProgressBar } from './ProgressBar';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface OperationSheetProps {
  operation: Operation;
  chip?: Chip;
  /** Shown above the progress bar in place of the title. */
  details?: ReactNode;
  /** Further next steps after a failure. */
  failureActions?: ReactNode;
  failureCloseLabel?: string;
}

/** Blocks input while `operation` works, shows its progress after 1 s, and shows its failure. */
export function OperationSheet({
  operation,
  chip,
  details,
  failureActions,
  failureCloseLabel = 'Close',
}: OperationSheetProps) {
  const { state, title, progress, isProgressVisible, errorMessage, errorAdvice } = useStore(
    operation.store,
  );
  const isWorking = state === 'working';
  return (
    <>
      {isWorking && !isProgressVisible && (
        <Portal>
          {/* A view without content is flattened on a phone, and would let touches through. */}
          <View collapsable={false} style={StyleSheet.absoluteFill} />
        </Portal>
      )}
      <Sheet
        isOpen={isWorking && isProgressVisible}
        title={title}
        subtitle={progress.label}
        chip={chip}
        isTitleHidden={details !== undefined}
      >
        {details}
        <ProgressBar fraction={progress.fraction} label={title} />
        <Button label="Cancel" variant="secondary" onPress={operation.cancel} />
      </Sheet>
      <Sheet
        isOpen={state === 'failed'}
        title={errorMessage}
        chip={{ icon: TriangleAlert, color: 'red' }}
        hidesCloseButton
        onClose={operation.reset}
      >
        <Text color="textSecondary">{errorAdvice}</Text>
        {failureActions}
        <Button label={failureCloseLabel} variant="secondary" onPress={operation.reset} />
      </Sheet>
    </>
  );
}
