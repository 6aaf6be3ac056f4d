import type { PagePosition } from '../../../components/page-list/PageList';
import { getDistance, interpolatePoint, type Quad } from '../../../core/geometry';
import { getQuadCenter, getQuadHeight, sliceQuad } from '../../../core/quads';
import { findLowestCost } from '../words/findLowestCost';
import type { SelectionDrag } from '../words/useWordDrag';
import type { WordSelection } from '../words/wordSelection';

// In density-independent pixels.
export const HANDLE_RADIUS = 7;
const HIT_RADIUS = 22;

export interface SelectionHandle {
  /** The start handle is above the line, and the end handle below it. */
  side: 'start' | 'end';
  wordIndex: number;
  wordQuad: Quad;
  /** The word's outer edge, as a quad without width. */
  edge: Quad;
}

export function getSelectionHandles({ words, anchorIndex, focusIndex }: WordSelection) {
  const createHandle = (side: SelectionHandle['side'], wordIndex: number): SelectionHandle[] => {
    const word = words[wordIndex];
    if (!word) return [];
    const isRightToLeft = word.characterEdges?.at(-1) === 0;
    const fraction = (side === 'end') === isRightToLeft ? 0 : 1;
    return [
      { side, wordIndex, wordQuad: word.quad, edge: sliceQuad(word.quad, fraction, fraction) },
    ];
  };
  return [
    ...createHandle('start', Math.min(anchorIndex, focusIndex)),
    ...createHandle('end', Math.max(anchorIndex, focusIndex)),
  ];
}

/** Returns the centre of the handle's circle, in displayed coordinates. */
export function getHandleCenter({ side, edge }: SelectionHandle, scale: number) {
  const overhang = HANDLE_RADIUS / scale / (getQuadHeight(edge) || 1);
  return interpolatePoint(edge[0], edge[3], side === 'start' ? -overhang : 1 + overhang);
}

/** For a finger on a handle, returns the selection anchored at the other handle. */
export function findHandleDrag(
  selection: WordSelection,
  { pageIndex, point }: PagePosition,
  scale: number,
): SelectionDrag | undefined {
  if (pageIndex !== selection.pageIndex) return undefined;
  const handles = getSelectionHandles(selection);
  const getCost = (handle: SelectionHandle) => getDistance(getHandleCenter(handle, scale), point);
  const handle = findLowestCost(handles, getCost, HIT_RADIUS / scale);
  const otherHandle = handles.find((candidate) => candidate !== handle);
  if (!handle || !otherHandle) return undefined;
  // Slightly inside the word, so that a small movement does not yet reach its neighbour.
  const target = interpolatePoint(getQuadCenter(handle.edge), getQuadCenter(handle.wordQuad), 0.3);
  return {
    selection: { ...selection, anchorIndex: otherHandle.wordIndex, focusIndex: handle.wordIndex },
    offset: { x: target.x - point.x, y: target.y - point.y },
  };
}
