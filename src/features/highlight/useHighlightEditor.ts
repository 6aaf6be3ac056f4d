import { useMemo, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { joinWords } from '../../core/pageWords';
import { unwrapLines } from '../../core/searchText';
import { applyHighlightEdits, type HighlightEdit } from '../../pdf/highlight/highlightEdits';
import type { PageHighlight } from '../../pdf/highlight/model';
import { highlightColors } from '../../theme';
import {
  extendSelection,
  getLineQuads,
  getSelectedWords,
  type WordSelection,
} from '../viewer/words/wordSelection';

function createHighlight(id: string, selection: WordSelection, colour: string): PageHighlight {
  const words = getSelectedWords(selection);
  const text = unwrapLines(joinWords(words));
  return { id, pageIndex: selection.pageIndex, quads: getLineQuads(words), text, colour };
}

/** The unsaved edits, the selected highlight and the colour of the next one. */
export function useHighlightEditor(savedHighlights: readonly PageHighlight[] | undefined) {
  const [edits, setEdits] = useState<readonly HighlightEdit[]>([]);
  const [selectedId, setSelectedId] = useState<string>();
  const [nextColor, setNextColor] = useState(highlightColors.Yellow);
  const [lastAdded, setLastAdded] = useState<{ id: string; selection: WordSelection }>();
  const highlights = useMemo(
    () => applyHighlightEdits(savedHighlights ?? [], edits),
    [savedHighlights, edits],
  );
  const selectedHighlight = highlights.find(({ id }) => id === selectedId);
  const addEdit = (edit: HighlightEdit) => setEdits((previous) => [...previous, edit]);

  return {
    edits,
    highlights,
    selectedHighlight,
    nextColor,
    selectHighlight: (highlight: PageHighlight | undefined) => setSelectedId(highlight?.id),
    addHighlight(selection: WordSelection) {
      const id = createUuid();
      addEdit({ type: 'add', highlight: createHighlight(id, selection, nextColor) });
      setSelectedId(id);
      setLastAdded({ id, selection });
    },
    /** Only the highlight that was added last still has its word indexes. */
    canExtend: selectedHighlight !== undefined && selectedHighlight.id === lastAdded?.id,
    extendHighlight(target: WordSelection) {
      if (!selectedHighlight || selectedHighlight.id !== lastAdded?.id) return;
      const { id, colour } = selectedHighlight;
      const selection = extendSelection(lastAdded.selection, target);
      setEdits((previous) => previous.filter(({ highlight }) => highlight.id !== id));
      addEdit({ type: 'add', highlight: createHighlight(id, selection, colour) });
      setLastAdded({ id, selection });
    },
    chooseColor(colour: string) {
      setNextColor(colour);
      if (selectedHighlight && selectedHighlight.colour !== colour) {
        addEdit({ type: 'recolor', highlight: { ...selectedHighlight, colour } });
      }
    },
    removeSelectedHighlight() {
      if (selectedHighlight) addEdit({ type: 'remove', highlight: selectedHighlight });
    },
    undoEdit: () => setEdits((previous) => previous.slice(0, -1)),
  };
}

export type HighlightEditor = ReturnType<typeof useHighlightEditor>;
