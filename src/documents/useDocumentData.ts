import { useEffect, useState } from 'react';

import { createTask, type Task } from '../core/task';
import type { PdfFile } from '../pdf/pdfFile';
import type { RenderedDocument } from '../services/renderer';
import { useLibrary } from './hooks';
import { useOpenDocument } from './useOpenDocument';

type ReadData<Data> = (
  pdf: PdfFile,
  renderedDocument: RenderedDocument,
  task: Task,
) => Data | Promise<Data>;

interface Result<Data> {
  renderedDocument: RenderedDocument;
  data?: Data;
  error?: unknown;
}

/** Reads `data` from an open document, and again whenever its file changes. `read` must be stable. */
export function useDocumentData<Data>(documentId: string, read: ReadData<Data>) {
  const library = useLibrary();
  const openDocument = useOpenDocument(documentId);
  const { renderedDocument } = openDocument;
  const [result, setResult] = useState<Result<Data>>();

  useEffect(() => {
    if (!renderedDocument) return undefined;
    const controller = new AbortController();
    const task = createTask({ signal: controller.signal });
    const publishOutcome = (outcome: Omit<Result<Data>, 'renderedDocument'>) => {
      if (!controller.signal.aborted) setResult({ renderedDocument, ...outcome });
    };
    library
      .readDocument(documentId, (pdf) => read(pdf, renderedDocument, task), task)
      .then(
        (data) => publishOutcome({ data }),
        (error: unknown) => publishOutcome({ error }),
      );
    return () => controller.abort();
  }, [library, documentId, renderedDocument, read]);

  const currentResult = result?.renderedDocument === renderedDocument ? result : undefined;
  return {
    ...openDocument,
    data: currentResult?.data,
    error: openDocument.error ?? currentResult?.error,
  };
}
