import { useState } from 'react';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useOpenDocument } from '../../documents/useOpenDocument';
import type { ScreenProps } from '../routes';
import { ToolStatus } from '../ToolStatus';
import { SignEditor } from './SignEditor';

export function SignScreen({ route }: ScreenProps<'Sign'>) {
  const { documentId } = route.params;
  const { renderedDocument, error, retry } = useOpenDocument(documentId);
  // The editor stays mounted, with its unsaved signatures, while the document is reopened.
  const [pageSizes, setPageSizes] = useState(renderedDocument?.pageSizes);
  if (!pageSizes && renderedDocument) setPageSizes(renderedDocument.pageSizes);

  if (pageSizes) return <SignEditor documentId={documentId} pageSizes={pageSizes} />;
  return (
    <Screen header={<ScreenHeader title="Sign" />}>
      <ToolStatus error={error} onRetry={retry} />
    </Screen>
  );
}
