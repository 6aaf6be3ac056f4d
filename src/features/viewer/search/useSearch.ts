import { useEffect, useEffectEvent, useState } from 'react';

import { createTask } from '../../../core/task';
import type { RenderedDocument } from '../../../services/renderer';
import { countMatches, getMatchNumber, type MatchPosition, stepMatch } from './matches';
import { searchDocument, type SearchResults } from './searchDocument';

const TYPING_DELAY_MS = 200;

interface SearchState extends SearchResults {
  normalizedQuery: string;
  /** Set once the user has moved from the first match. */
  chosenMatch?: MatchPosition;
}

/** Searches whenever `normalizedQuery` changes, starting on the page that is then `pageIndex`. */
export function useSearch(
  renderedDocument: RenderedDocument,
  normalizedQuery: string,
  pageIndex: number,
) {
  const [lastState, setState] = useState<SearchState>();
  const [failure, setFailure] = useState<{ normalizedQuery: string; error: unknown }>();
  const [attemptCount, setAttemptCount] = useState(0);
  const pageCount = renderedDocument.pageSizes.length;

  const runSearch = useEffectEvent((signal: AbortSignal) => {
    setState(undefined);
    setFailure(undefined);
    searchDocument(
      renderedDocument,
      { normalizedQuery, startPageIndex: pageIndex },
      (results) => setState((previous) => ({ ...previous, ...results, normalizedQuery })),
      createTask({ signal }),
    ).catch((error: unknown) => signal.aborted || setFailure({ normalizedQuery, error }));
  });

  useEffect(() => {
    if (normalizedQuery === '') return undefined;
    const controller = new AbortController();
    const timeoutId = setTimeout(() => runSearch(controller.signal), TYPING_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      controller.abort();
    };
  }, [renderedDocument, normalizedQuery, attemptCount]);

  const state = lastState?.normalizedQuery === normalizedQuery ? lastState : undefined;
  const matchCounts = state?.matchCounts ?? [];
  const currentMatch = state?.chosenMatch ?? state?.firstMatch;
  const isComplete = state?.searchedPageCount === pageCount;
  return {
    matchCounts,
    currentMatch,
    matchCount: countMatches(matchCounts),
    matchNumber: currentMatch ? getMatchNumber(matchCounts, currentMatch) : 0,
    isComplete,
    /** Set if the search stopped before the last page. */
    error: failure?.normalizedQuery === normalizedQuery ? failure.error : undefined,
    retry: () => setAttemptCount((count) => count + 1),
    progressFraction: (state?.searchedPageCount ?? 0) / pageCount,
    stepToMatch(step: 1 | -1) {
      if (!state || !currentMatch) return;
      setState({ ...state, chosenMatch: stepMatch(matchCounts, currentMatch, step) });
    },
  };
}
