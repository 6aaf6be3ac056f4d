import { useEffect, useState } from 'react';

import { hasErrorCode } from '../../core/errors';
import { createTask } from '../../core/task';
import { useLibrary } from '../../documents/hooks';
import type { PageHighlight } from '../../pdf/highlight/model';
import { readPageHighlights } from '../../pdf/highlight/readHighlights';
import type { RenderedDocument } from '../../services/renderer';

interface SavedHighlights {
  highlights?: PageHighlight[];
  error?: unknown;
}

/** Reads the highlights from the file that `renderedDocument` shows; empty until they are read. */
export function useSavedHighlights(
  documentId: string,
  renderedDocument: RenderedDocument | null,
): SavedHighlights {
  const library = useLibrary();
  const [result, setResult] = useState<SavedHighlights & { renderedDocument: RenderedDocument }>();

  useEffect(() => {
    if (!renderedDocument) return undefined;
    const controller = new AbortController();
    library
      .readDocument(documentId, readPageHighlights, createTask({ signal: controller.signal }))
      .then(
        (highlights) => controller.signal.aborted || setResult({ renderedDocument, highlights }),
        (error: unknown) =>
          hasErrorCode(error, 'cancelled') || setResult({ renderedDocument, error }),
      );
    return () => controller.abort();
  }, [library, documentId, renderedDocument]);

  return result?.renderedDocument === renderedDocument ? result : {};
}
