import { getDocumentAsync } from 'expo-document-picker';
import Download from 'lucide-react-native/icons/download';
import { useRef, useState } from 'react';

import { OperationSheet } from '../../components/OperationSheet';
import { showErrorToast, showToast } from '../../components/Toast';
import { formatCount } from '../../core/format';
import type { ImportResult } from '../../documents/files/importFiles';
import { useLibrary } from '../../documents/hooks';
import type { Document } from '../../documents/model';
import { useOperation } from '../../documents/useOperation';
import type { ExternalFile } from '../../services/incomingFiles';
import { ImportFailureSheet } from './ImportFailureSheet';

function describeImport(documents: readonly Document[]): string {
  if (documents.length === 1) return `Imported “${documents[0]?.name}”`;
  return `Imported ${formatCount(documents.length, 'PDF')}`;
}

/** Imports files and tells the user the outcome. The caller renders `sheets`. */
export function useImport() {
  const library = useLibrary();
  const operation = useOperation();
  const [failedResult, setFailedResult] = useState<ImportResult>();
  // The picker rejects a second request while it is open.
  const isPickingRef = useRef(false);

  async function importFiles(files: readonly ExternalFile[]): Promise<Document[]> {
    const result = await operation.run('Importing', (task) => library.importFiles(files, task));
    if (!result) return [];
    if (result.failures.length > 0) setFailedResult(result);
    else showToast(describeImport(result.documents));
    return result.documents;
  }

  async function pickFiles() {
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    const result = await getDocumentAsync({ type: 'application/pdf', multiple: true }).catch(
      showErrorToast,
    );
    isPickingRef.current = false;
    if (result?.assets) await importFiles(result.assets);
  }

  const sheets = (
    <>
      <OperationSheet operation={operation} chip={{ icon: Download, color: 'indigo' }} />
      <ImportFailureSheet result={failedResult} onClose={() => setFailedResult(undefined)} />
    </>
  );
  return { importFiles, pickFiles, sheets };
}
