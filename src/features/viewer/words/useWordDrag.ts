import { selectionAsync } from 'expo-haptics';
import { useRef } from 'react';

import type { DragHandler, DragStart, PagePosition } from '../../../components/page-list/PageList';
import { type Point, rotatePoint } from '../../../core/geometry';
import { getTextAngle } from '../../../core/quads';
import type { RenderedDocument } from '../../../services/renderer';
import { peekPageWords } from './usePageWords';
import {
  findDragTargetIndex,
  findWordIndexAt,
  getSelectedWords,
  groupLines,
  type TextLine,
  type WordSelection,
} from './wordSelection';

/** How far from a word a finger may land, in density-independent pixels. */
const TOUCH_TOLERANCE = 14;
/** A drag that leaves the line more steeply than this scrolls. */
const MAX_SELECTION_SLOPE = 1.5;

export interface SelectionDrag {
  selection: WordSelection;
  /** From the finger to the point that selects, for a finger that holds a handle. */
  offset: Point;
}

interface WordDragOptions {
  /** Lets a drag continue an existing selection instead of starting one. */
  findHandleDragAt?: (position: PagePosition, scale: number) => SelectionDrag | undefined;
  onChange: (selection: WordSelection) => void;
  onEnd?: (selection: WordSelection) => void;
}

/** Returns a selection of the word under the finger. */
export function selectWordAt(
  renderedDocument: RenderedDocument,
  { pageIndex, point }: PagePosition,
  scale: number,
): WordSelection | undefined {
  const words = peekPageWords(renderedDocument, pageIndex) ?? [];
  const index = findWordIndexAt(words, point, TOUCH_TOLERANCE / scale);
  return index === undefined
    ? undefined
    : { pageIndex, words, anchorIndex: index, focusIndex: index };
}

function isSelectionDrag(selection: WordSelection, { direction, isAfterHold }: DragStart): boolean {
  const angle = getTextAngle(getSelectedWords(selection).map(({ quad }) => quad));
  const { x, y } = rotatePoint(direction, -angle);
  return isAfterHold || Math.abs(y) <= Math.abs(x) * MAX_SELECTION_SLOPE;
}

/** Selects whole words with a drag that starts along a line of text, or after a hold on a word. */
export function useWordDrag(
  renderedDocument: RenderedDocument,
  { findHandleDragAt, onChange, onEnd }: WordDragOptions,
): DragHandler {
  const activeDrag = useRef<SelectionDrag & { lines: TextLine[] }>(undefined);

  function startSelection(position: PagePosition, scale: number, start: DragStart) {
    const selection = selectWordAt(renderedDocument, position, scale);
    if (!selection || !isSelectionDrag(selection, start)) return undefined;
    return { selection, offset: { x: 0, y: 0 } };
  }

  return {
    onStart(position, scale, start) {
      const drag = findHandleDragAt?.(position, scale) ?? startSelection(position, scale, start);
      activeDrag.current = drag && { ...drag, lines: groupLines(drag.selection.words) };
      if (drag) onChange(drag.selection);
      return drag !== undefined;
    },
    onMove({ point }) {
      const drag = activeDrag.current;
      if (!drag) return;
      const target = { x: point.x + drag.offset.x, y: point.y + drag.offset.y };
      const focusIndex = findDragTargetIndex(drag.lines, target);
      if (focusIndex === undefined || focusIndex === drag.selection.focusIndex) return;
      drag.selection = { ...drag.selection, focusIndex };
      void selectionAsync();
      onChange(drag.selection);
    },
    onEnd() {
      if (activeDrag.current) onEnd?.(activeDrag.current.selection);
      activeDrag.current = undefined;
    },
  };
}
