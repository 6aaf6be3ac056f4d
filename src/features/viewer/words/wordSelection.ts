import type { Point, Quad } from '../../../core/geometry';
import type { PageWord } from '../../../core/pageWords';
import { getQuadHeight } from '../../../core/quads';
import { splitBetween } from '../../../core/splitBetween';
import { findLowestCost } from './findLowestCost';
import { getQuadDistance, getQuadGap, mergeQuads } from './quads';

/** Moving off a line counts for more than moving past its end. */
const ACROSS_WEIGHT = 2;
/** In line heights: how far away a neighbouring line still marks the width of the column. */
const MAX_NEIGHBOR_GAP = 3;

/** Consecutive words of one page. `focusIndex` follows the finger, and may precede the anchor. */
export interface WordSelection {
  pageIndex: number;
  /** Every word of the page. */
  words: readonly PageWord[];
  anchorIndex: number;
  focusIndex: number;
}

export interface TextLine {
  quad: Quad;
  words: { index: number; quad: Quad }[];
}

export function groupLines(words: readonly Pick<PageWord, 'quad' | 'lineIndex'>[]): TextLine[] {
  const wordsByLine = splitBetween(
    words.map(({ quad, lineIndex }, index) => ({ index, quad, lineIndex })),
    (previous, next) => previous.lineIndex !== next.lineIndex,
  );
  return wordsByLine.map((lineWords) => ({
    quad: mergeQuads(lineWords.map(({ quad }) => quad)),
    words: lineWords,
  }));
}

export function getLineQuads(words: readonly Pick<PageWord, 'quad' | 'lineIndex'>[]): Quad[] {
  return groupLines(words).map(({ quad }) => quad);
}

export function getSelectedWords({ words, anchorIndex, focusIndex }: WordSelection): PageWord[] {
  return words.slice(Math.min(anchorIndex, focusIndex), Math.max(anchorIndex, focusIndex) + 1);
}

/**
 * Moves the end of `selection` to the word that `target` selects, or its start if that word precedes
 * it. A selection stays on one page, so a word of another page changes nothing.
 */
export function extendSelection(selection: WordSelection, target: WordSelection): WordSelection {
  if (target.pageIndex !== selection.pageIndex) return selection;
  const startIndex = Math.min(selection.anchorIndex, selection.focusIndex);
  const endIndex = Math.max(selection.anchorIndex, selection.focusIndex);
  const anchorIndex = target.focusIndex < startIndex ? endIndex : startIndex;
  return { ...selection, anchorIndex, focusIndex: target.focusIndex };
}

/** Returns the index of the nearest word within `tolerance` points of `point`. */
export function findWordIndexAt(
  words: readonly PageWord[],
  point: Point,
  tolerance: number,
): number | undefined {
  const word = findLowestCost(words, ({ quad }) => getQuadDistance(quad, point), tolerance);
  return word && words.indexOf(word);
}

/**
 * Returns the index of the word that a drag to `point` reaches. A short line counts as wide as its
 * neighbours, so that the space after a paragraph's last word belongs to that word.
 */
export function findDragTargetIndex(lines: readonly TextLine[], point: Point): number | undefined {
  const line = findLowestCost(lines, ({ quad }, index) => {
    const { along, across } = getQuadGap(quad, point);
    const neighborGaps = lines
      .slice(Math.max(0, index - 1), index + 2)
      .map((neighbor) => getQuadGap(neighbor.quad, point))
      .filter((gap) => gap.across <= getQuadHeight(quad) * MAX_NEIGHBOR_GAP);
    const columnGap = Math.min(along, ...neighborGaps.map((gap) => gap.along));
    // The last term separates table cells, which are neighbours on one baseline.
    return across * ACROSS_WEIGHT + columnGap + along / 1000;
  });
  return findLowestCost(line?.words ?? [], ({ quad }) => getQuadGap(quad, point).along)?.index;
}
