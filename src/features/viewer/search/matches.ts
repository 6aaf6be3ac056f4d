import type { Quad } from '../../../core/geometry';
import type { PageWord } from '../../../core/pageWords';
import { sliceQuad } from '../../../core/quads';
import { createSearchableText, normalizeSearchText } from '../../../core/searchText';
import { getLineQuads } from '../words/wordSelection';

/** Identifies a match by its page and its rank on that page. */
export interface MatchPosition {
  pageIndex: number;
  matchIndex: number;
}

/** The number of matches on each page; 0 for pages that have not been read yet. */
export type MatchCounts = readonly number[];

/** Returns where each match starts. Matches do not overlap. Both texts are normalized. */
export function findMatchOffsets(searchableText: string, normalizedQuery: string): number[] {
  const offsets: number[] = [];
  let offset = normalizedQuery === '' ? -1 : searchableText.indexOf(normalizedQuery);
  while (offset !== -1) {
    offsets.push(offset);
    offset = searchableText.indexOf(normalizedQuery, offset + normalizedQuery.length);
  }
  return offsets;
}

/** Returns the part of `word` that covers the offsets `start` to `end` of its normalized text. */
function sliceWord({ text, quad, characterEdges }: PageWord, start: number, end: number): Quad {
  const prefixLengths = Array.from(
    { length: text.length + 1 },
    (_, length) => normalizeSearchText(text.slice(0, length)).length,
  );
  const getEdge = (index: number) => characterEdges?.[index] ?? index / text.length;
  const startIndex = prefixLengths.findIndex((length) => length > start) - 1;
  const endIndex = prefixLengths.findIndex((length) => length >= end);
  const edges = [getEdge(startIndex), getEdge(endIndex)];
  return sliceQuad(quad, Math.min(...edges), Math.max(...edges));
}

/** Returns the quads of each match on a page, one per line. */
export function findMatchQuads(words: readonly PageWord[], normalizedQuery: string): Quad[][] {
  const { text, wordRanges } = createSearchableText(words);
  let firstWordIndex = 0;
  return findMatchOffsets(text, normalizedQuery).map((matchStart) => {
    const matchEnd = matchStart + normalizedQuery.length;
    const parts: PageWord[] = [];
    for (let index = firstWordIndex; index < words.length; index++) {
      const [word, range] = [words[index], wordRanges[index]];
      if (!word || !range || range.start >= matchEnd) break;
      const start = Math.max(matchStart, range.start) - range.start;
      const end = Math.min(matchEnd, range.end) - range.start;
      if (start >= end) continue;
      const isWholeWord = end - start === range.end - range.start;
      parts.push(isWholeWord ? word : { ...word, quad: sliceWord(word, start, end) });
      firstWordIndex = index;
    }
    return getLineQuads(parts);
  });
}

export function countMatches(matchCounts: MatchCounts): number {
  return matchCounts.reduce((total, count) => total + count, 0);
}

/** The 1-based rank of a match in the whole document. */
export function getMatchNumber(matchCounts: MatchCounts, match: MatchPosition): number {
  return countMatches(matchCounts.slice(0, match.pageIndex)) + match.matchIndex + 1;
}

/** Returns the next or previous match, wrapping around at the ends of the document. */
export function stepMatch(
  matchCounts: MatchCounts,
  match: MatchPosition,
  step: 1 | -1,
): MatchPosition {
  const total = countMatches(matchCounts);
  let matchIndex = (getMatchNumber(matchCounts, match) - 1 + step + total) % total;
  for (const [pageIndex, count] of matchCounts.entries()) {
    if (matchIndex < count) return { pageIndex, matchIndex };
    matchIndex -= count;
  }
  return match;
}
