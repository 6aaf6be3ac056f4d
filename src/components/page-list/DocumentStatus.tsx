import FileX from 'lucide-react-native/icons/file-x';

import { AppError } from '../../core/errors';
import { describeError } from '../../documents/errorMessages';
import type { ButtonProps } from '../Button';
import { EmptyState, LoadingState } from '../EmptyState';

interface DocumentStatusProps {
  error: unknown;
  onRetry: () => void;
  /** The next step when trying again cannot help. */
  exitAction?: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** Stands in for the pages while a document opens, and after it failed to open. */
export function DocumentStatus({ error, onRetry, exitAction }: DocumentStatusProps) {
  if (!error) return <LoadingState label="Opening PDF" />;
  const { message, advice } = describeError(error);
  const isTransient = !(error instanceof AppError) || error.code === 'rendererUnavailable';
  return (
    <EmptyState
      isError
      icon={FileX}
      title={message}
      message={advice}
      action={isTransient ? { label: 'Try again', onPress: onRetry } : exitAction}
    />
  );
}
