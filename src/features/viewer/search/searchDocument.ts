import { hasErrorCode } from '../../../core/errors';
import type { Task } from '../../../core/task';
import type { RenderedDocument } from '../../../services/renderer';
import { findMatchOffsets, type MatchCounts, type MatchPosition } from './matches';

const REPORT_INTERVAL_MS = 150;

export interface SearchResults {
  matchCounts: MatchCounts;
  /** The first match at or after the page where the search started. */
  firstMatch: MatchPosition | undefined;
  searchedPageCount: number;
}

const searchableTexts = new WeakMap<RenderedDocument, string[]>();

/** A page that cannot be loaded counts as empty, so that the other pages are still searched. */
async function readSearchableText(
  renderedDocument: RenderedDocument,
  pageIndex: number,
  signal: AbortSignal,
): Promise<string> {
  try {
    return await renderedDocument.call('getSearchableText', { pageIndex }, { signal });
  } catch (error) {
    if (hasErrorCode(error, 'damagedPdf')) return '';
    throw error;
  }
}

/** Searches from `startPageIndex` around the document, reporting results as they accumulate. */
export async function searchDocument(
  renderedDocument: RenderedDocument,
  { normalizedQuery, startPageIndex }: { normalizedQuery: string; startPageIndex: number },
  onResults: (results: SearchResults) => void,
  task: Task,
): Promise<void> {
  const texts = searchableTexts.get(renderedDocument) ?? [];
  searchableTexts.set(renderedDocument, texts);
  const pageCount = renderedDocument.pageSizes.length;
  const matchCounts = Array<number>(pageCount).fill(0);
  let firstMatch: MatchPosition | undefined;
  let reportTime = Date.now();

  for (let searchedPageCount = 1; searchedPageCount <= pageCount; searchedPageCount++) {
    const pageIndex = (startPageIndex + searchedPageCount - 1) % pageCount;
    const text = (texts[pageIndex] ??= await readSearchableText(
      renderedDocument,
      pageIndex,
      task.signal,
    ));
    if (task.isCheckpointDue()) await task.checkpoint();
    const matchCount = findMatchOffsets(text, normalizedQuery).length;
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
