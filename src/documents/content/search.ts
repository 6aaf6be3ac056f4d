import { normalizeSearchText } from '../../core/searchText';
import type { Document } from '../model';
import type { PageMatch } from './contentIndex';

const CONTEXT_BEFORE_LENGTH = 24;
const CONTEXT_AFTER_LENGTH = 100;

export interface SearchResult {
  document: Document;
  /** Absent if only the name matches. */
  pageMatch?: PageMatch;
}

/** The match, as the page spells it, and the text around it. */
export interface Snippet {
  before: string;
  match: string;
  after: string;
}

/** Catalog entries are immutable, so each name is normalized once rather than at every key press. */
const searchNames = new WeakMap<Document, string>();

function getSearchName(document: Document): string {
  const searchName = searchNames.get(document) ?? normalizeSearchText(document.name);
  searchNames.set(document, searchName);
  return searchName;
}

/** Returns the documents whose name has every word of `query`, then the rest of `pageMatches`. */
export function combineSearchResults(
  documents: readonly Document[],
  query: string,
  pageMatches: readonly PageMatch[],
): SearchResult[] {
  const searchQuery = normalizeSearchText(query);
  const queryWords = searchQuery.split(' ');
  const matchesName = (document: Document) =>
    searchQuery === ''
      ? document.name.includes(query)
      : queryWords.every((word) => getSearchName(document).includes(word));
  const pageMatchesById = new Map(pageMatches.map((match) => [match.documentId, match]));
  const nameResults: SearchResult[] = [];
  const textResults: SearchResult[] = [];
  for (const document of documents) {
    const pageMatch = document.isProtected ? undefined : pageMatchesById.get(document.id);
    if (matchesName(document)) nameResults.push({ document, pageMatch });
    else if (pageMatch) textResults.push({ document, pageMatch });
  }
  return [...nameResults, ...textResults];
}

/** Returns the length of the shortest prefix of `text` that normalizes to `minimumLength` or more. */
function findPrefixLength(text: string, minimumLength: number): number {
  let [low, high] = [0, text.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (normalizeSearchText(text.slice(0, middle)).length >= minimumLength) high = middle;
    else low = middle + 1;
  }
  return low;
}

export function createSnippet(pageText: string, query: string): Snippet | null {
  const searchQuery = normalizeSearchText(query);
  const offset = normalizeSearchText(pageText).indexOf(searchQuery);
  if (offset === -1 || !searchQuery) return null;
  const start = findPrefixLength(pageText, offset + 1) - 1;
  const end = findPrefixLength(pageText, offset + searchQuery.length);
  const context = pageText.slice(Math.max(0, start - CONTEXT_BEFORE_LENGTH), start);
  const isShortened = start > CONTEXT_BEFORE_LENGTH;
  return {
    before: isShortened ? `…${context.slice(context.indexOf(' ') + 1)}` : context,
    match: pageText.slice(start, end),
    after: pageText.slice(end, end + CONTEXT_AFTER_LENGTH),
  };
}
