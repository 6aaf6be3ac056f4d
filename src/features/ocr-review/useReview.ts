import { useCallback, useState } from 'react';

import type { Task } from '../../core/task';
import { useDocumentData } from '../../documents/useDocumentData';
import type { PdfFile } from '../../pdf/pdfFile';
import { readTextLayer } from '../../pdf/text-layer/textLayer';
import type { RenderedDocument } from '../../services/renderer';
import {
  createReviewState,
  reduceReview,
  type ReviewAction,
  type ReviewPage,
  type ReviewState,
} from './reviewState';

async function readReviewPages(
  pdf: PdfFile,
  _: RenderedDocument,
  task: Task,
): Promise<ReviewPage[]> {
  const pages: ReviewPage[] = [];
  for (const [pageIndex, page] of pdf.getPages().entries()) {
    const words = readTextLayer(page);
    if (words?.length) pages.push({ pageIndex, words });
    await task.checkpoint();
  }
  return pages;
}

/** The document's recognized text with the user's unsaved corrections. */
export function useReview(documentId: string) {
  const { data: savedPages, ...openDocument } = useDocumentData(documentId, readReviewPages);
  const [review, setReview] = useState<{ savedPages: ReviewPage[]; state: ReviewState }>();
  if (savedPages && savedPages !== review?.savedPages) {
    setReview({ savedPages, state: createReviewState(savedPages, openDocument.pageIndex) });
  }

  const dispatch = useCallback(
    (action: ReviewAction) => {
      setReview(
        (previous) => previous && { ...previous, state: reduceReview(previous.state, action) },
      );
    },
    [setReview],
  );

  const state = savedPages && review?.state;
  const changedPages =
    state?.pages.filter((page, index) => page !== review?.savedPages[index]) ?? [];

  return { ...openDocument, state, dispatch, hasChanges: changedPages.length > 0, changedPages };
}
