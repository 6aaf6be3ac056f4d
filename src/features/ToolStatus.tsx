import { DocumentStatus } from '../components/page-list/DocumentStatus';
import { hasErrorCode } from '../core/errors';
import { useAppNavigation } from './routes';

/** `DocumentStatus` for a tool's screen. Without a file, "Go back" also closes the Viewer below. */
export function ToolStatus({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const navigation = useAppNavigation();
  const exitTool = () =>
    hasErrorCode(error, 'fileMissing') ? navigation.popToTop() : navigation.goBack();
  return (
    <DocumentStatus
      error={error}
      onRetry={onRetry}
      exitAction={{ label: 'Go back', onPress: exitTool }}
    />
  );
}
