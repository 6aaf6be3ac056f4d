import { useMemo, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { joinWords } from '../../core/pageWords';
import { unwrapLines } from '../../core/searchText';
import { applyHighlightEdits, type HighlightEdit } from '../../pdf/highlight/highlightEdits';
import type { PageHighlight } from '../../pdf/highlight/model';
import { highlightColors } from '../../theme';
import { getLineQuads, getSelectedWords, type WordSelection } from '../viewer/words/wordSelection';

/** The unsaved edits, the selected highlight and the colour of the next one. */
export function useHighlightEditor(savedHighlights: readonly PageHighlight[] | undefined) {
  const [edits, setEdits] = useState<readonly HighlightEdit[]>([]);
  const [selectedId, setSelectedId] = useState<string>();
  const [nextColor, setNextColor] = useState(highlightColors.Yellow);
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
      const words = getSelectedWords(selection);
      const highlight = {
        id: createUuid(),
        pageIndex: selection.pageIndex,
        quads: getLineQuads(words),
        text: unwrapLines(joinWords(words)),
        colour: nextColor,
      };
      addEdit({ type: 'add', highlight });
      setSelectedId(highlight.id);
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
