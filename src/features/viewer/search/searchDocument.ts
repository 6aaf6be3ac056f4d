import type { Task } from '../../../core/task';
import type { RenderedDocument } from '../../../services/renderer';
import { findMatchOffsets, type MatchCounts, type MatchPosition } from './matches';

const REPORT_INTERVAL_MS = 150;
const MAX_BATCH_PAGE_COUNT = 100;

export interface SearchResults {
  matchCounts: MatchCounts;
  /** The first match at or after the page where the search started. */
  firstMatch: MatchPosition | undefined;
  searchedPageCount: number;
}

/** The texts that have been read, by page index. */
const searchableTexts = new WeakMap<RenderedDocument, Map<number, string>>();

/** Adds the page at `startIndex` to `texts`, with the unread pages that the same call returns. */
async function readMoreTexts(
  renderedDocument: RenderedDocument,
  texts: Map<number, string>,
  startIndex: number,
  signal: AbortSignal,
): Promise<void> {
  const maxEndIndex = Math.min(
    startIndex + MAX_BATCH_PAGE_COUNT,
    renderedDocument.pageSizes.length,
  );
  let endIndex = startIndex + 1;
  while (endIndex < maxEndIndex && !texts.has(endIndex)) endIndex++;
  const batch = await renderedDocument.call(
    'getSearchableTexts',
    { startIndex, endIndex },
    { signal },
  );
  batch.forEach((text, offset) => texts.set(startIndex + offset, text));
}

/** Searches from `startPageIndex` around the document, reporting results as they accumulate. */
export async function searchDocument(
  renderedDocument: RenderedDocument,
  { normalizedQuery, startPageIndex }: { normalizedQuery: string; startPageIndex: number },
  onResults: (results: SearchResults) => void,
  task: Task,
): Promise<void> {
  const texts = searchableTexts.get(renderedDocument) ?? new Map<number, string>();
  searchableTexts.set(renderedDocument, texts);
  const pageCount = renderedDocument.pageSizes.length;
  const matchCounts = Array<number>(pageCount).fill(0);
  let firstMatch: MatchPosition | undefined;
  let reportTime = Date.now();

  for (let searchedPageCount = 1; searchedPageCount <= pageCount; searchedPageCount++) {
    const pageIndex = (startPageIndex + searchedPageCount - 1) % pageCount;
    if (!texts.has(pageIndex)) await readMoreTexts(renderedDocument, texts, pageIndex, task.signal);
    if (task.isCheckpointDue()) await task.checkpoint();
    const matchCount = findMatchOffsets(texts.get(pageIndex) ?? '', normalizedQuery).length;
    const isFirstMatch = matchCount > 0 && !firstMatch;
    matchCounts[pageIndex] = matchCount;
    if (isFirstMatch) firstMatch = { pageIndex, matchIndex: 0 };
    const isLastPage = searchedPageCount === pageCount;
    if (isFirstMatch || isLastPage || Date.now() - reportTime >= REPORT_INTERVAL_MS) {
      reportTime = Date.now();
      onResults({ matchCounts: [...matchCounts], firstMatch, searchedPageCount });
    }
  }
}
