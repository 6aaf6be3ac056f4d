import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type OverlayInfo, PageList, type PagePosition } from '../../components/page-list/PageList';
import { HIGHLIGHT_OPACITY, type PageHighlight } from '../../pdf/highlight/model';
import type { RenderedDocument } from '../../services/renderer';
import { fixedColors } from '../../theme';
import { ExtendButton } from '../viewer/words/ExtendButton';
import { findLowestCost } from '../viewer/words/findLowestCost';
import { getQuadDistance } from '../viewer/words/quads';
import { selectWordAt, useWordDrag } from '../viewer/words/useWordDrag';
import { getQuadStyle, QuadMarks, WordLayer } from '../viewer/words/WordLayer';
import { getLineQuads, getSelectedWords, type WordSelection } from '../viewer/words/wordSelection';
import type { HighlightEditor } from './useHighlightEditor';

/** Smaller than a word's tolerance, so that a tap can still reach the word next to a highlight. */
const HIGHLIGHT_TAP_TOLERANCE = 4;

function findHighlightAt(
  highlights: readonly PageHighlight[],
  { pageIndex, point }: PagePosition,
  scale: number,
): PageHighlight | undefined {
  return findLowestCost(
    highlights.filter((highlight) => highlight.pageIndex === pageIndex),
    ({ quads }) => Math.min(...quads.map((quad) => getQuadDistance(quad, point))),
    HIGHLIGHT_TAP_TOLERANCE / scale,
  );
}

interface HighlightPagesProps {
  renderedDocument: RenderedDocument;
  editor: HighlightEditor;
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
}

export function HighlightPages({
  renderedDocument,
  editor,
  pageIndex,
  onPageChange,
}: HighlightPagesProps) {
  const { highlights, selectedHighlight, nextColor } = editor;
  const [draggedSelection, setDraggedSelection] = useState<WordSelection>();
  const [extendingId, setExtendingId] = useState<string>();
  const isExtending = editor.canExtend && extendingId === selectedHighlight?.id;
  const dragHandler = useWordDrag(renderedDocument, {
    onChange(selection) {
      editor.selectHighlight(undefined);
      setDraggedSelection(selection);
    },
    onEnd(selection) {
      setDraggedSelection(undefined);
      editor.addHighlight(selection);
    },
  });

  function extendHighlight(position: PagePosition | null, scale: number) {
    const target = position && selectWordAt(renderedDocument, position, scale);
    if (!target) return;
    editor.extendHighlight(target);
    setExtendingId(undefined);
  }

  /** A tap selects a highlight, or clears that selection, or else highlights one word. */
  function handleTap(position: PagePosition | null, scale: number) {
    const highlight = position ? findHighlightAt(highlights, position, scale) : undefined;
    if (!position || highlight || selectedHighlight) return editor.selectHighlight(highlight);
    const selection = selectWordAt(renderedDocument, position, scale);
    if (selection) editor.addHighlight(selection);
  }

  function renderOverlay(page: OverlayInfo) {
    const markProps = { testID: 'highlight', scale: page.scale, opacity: HIGHLIGHT_OPACITY };
    return (
      <>
        <WordLayer renderedDocument={renderedDocument} pageIndex={page.pageIndex} />
        {highlights
          .filter((highlight) => highlight.pageIndex === page.pageIndex)
          .map(({ id, quads, colour }) => (
            <QuadMarks key={id} {...markProps} quads={quads} color={colour} />
          ))}
        {draggedSelection?.pageIndex === page.pageIndex && (
          <QuadMarks
            {...markProps}
            quads={getLineQuads(getSelectedWords(draggedSelection))}
            color={nextColor}
          />
        )}
        {selectedHighlight?.pageIndex === page.pageIndex &&
          selectedHighlight.quads.map((quad, index) => (
            <View key={index} style={[getQuadStyle(quad, page.scale), styles.outline]} />
          ))}
      </>
    );
  }

  return (
    <>
      <PageList
        renderedDocument={renderedDocument}
        initialPageIndex={pageIndex}
        hidesHighlights
        dragHandler={dragHandler}
        renderOverlay={renderOverlay}
        onPageChange={onPageChange}
        onTap={isExtending ? extendHighlight : handleTap}
      />
      {editor.canExtend && (
        <ExtendButton
          isExtending={isExtending}
          onChange={(isOn) => setExtendingId(isOn ? selectedHighlight?.id : undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: 2, boxShadow: `0 0 0 1.5px ${fixedColors.pageAccent}` },
});
