import { useEffect, useMemo, useState } from 'react';

import { reportBackgroundError } from '../../documents/backgroundErrors';
import type { PageMatch } from '../../documents/content/contentIndex';
import { combineSearchResults, type SearchResult } from '../../documents/content/search';
import { useDocuments, useLibrary } from '../../documents/hooks';

const TYPING_DELAY_MS = 120;
/** How often a search is repeated while documents are still being indexed. */
const REINDEX_DELAY_MS = 1000;

interface SearchResults {
  /** The query that `results` belong to, which trails the typed one. */
  query: string;
  results: SearchResult[];
  /** False while only names have been searched. */
  isComplete: boolean;
}

export function useSearchResults(query: string): SearchResults {
  const { content } = useLibrary();
  const documents = useDocuments();
  const [textSearch, setTextSearch] = useState<{ query: string; pageMatches: PageMatch[] }>();

  useEffect(() => {
    let isCurrent = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    async function searchText() {
      timer = undefined;
      const pageMatches = await content.findText(query).catch(reportBackgroundError);
      if (isCurrent) setTextSearch({ query, pageMatches: pageMatches ?? [] });
    }
    timer = setTimeout(searchText, TYPING_DELAY_MS);
    const unsubscribe = content.subscribe(() => {
      timer ??= setTimeout(searchText, REINDEX_DELAY_MS);
    });
    return () => {
      isCurrent = false;
      clearTimeout(timer);
      unsubscribe();
    };
  }, [content, query]);

  const shownQuery = textSearch?.query ?? query;
  return useMemo(
    () => ({
      query: shownQuery,
      results: combineSearchResults(documents, shownQuery, textSearch?.pageMatches ?? []),
      isComplete: textSearch !== undefined,
    }),
    [documents, shownQuery, textSearch],
  );
}
