import { useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { PageImage } from '../../components/page-list/PageImage';
import { clamp, getBoundingRect, type Size } from '../../core/geometry';
import type { LayerWord } from '../../pdf/text-layer/model';
import type { RenderedDocument } from '../../services/renderer';
import { fixedColors, spacing } from '../../theme';
import { getTextHeight } from './headings';

/** Height on screen of a typical line of the scan. */
const LINE_HEIGHT = 14;
const MAX_PAGE_WIDTH = 1000;
const OUTLINE_MARGIN = 3;

interface ScanExcerptProps {
  renderedDocument: RenderedDocument;
  pageIndex: number;
  words: readonly LayerWord[];
  selectedWord: LayerWord | undefined;
}

/** The scan at reading size, scrolled to the selected word. */
export function ScanExcerpt({
  renderedDocument,
  pageIndex,
  words,
  selectedWord,
}: ScanExcerptProps) {
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const verticalRef = useRef<ScrollView>(null);
  const horizontalRef = useRef<ScrollView>(null);
  const lineHeight = useMemo(() => getTextHeight(words), [words]);
  const textLeft = useMemo(() => Math.min(...words.map(({ quad }) => quad[0].x)), [words]);
  const pageWidth = renderedDocument.pageSizes[pageIndex]?.width ?? 1;
  const width = Math.round(
    clamp((pageWidth * LINE_HEIGHT) / lineHeight, viewport.width, MAX_PAGE_WIDTH),
  );
  const scale = width / pageWidth;
  const bounds = getBoundingRect((selectedWord ?? words[0])?.quad ?? [{ x: 0, y: 0 }]);
  // The starts of the lines stay in view if the word fits beside them.
  const lineStartX = textLeft * scale - spacing.md;
  const fitsFromLineStart =
    (bounds.x + bounds.width) * scale + spacing.xl <= lineStartX + viewport.width;
  const centeredX = (bounds.x + bounds.width / 2) * scale - viewport.width / 2;
  const scrollX = Math.max(0, fitsFromLineStart ? lineStartX : centeredX);
  const scrollY = Math.max(0, (bounds.y + bounds.height / 2) * scale - viewport.height / 2);

  const isMeasured = viewport.height > 0;
  useEffect(() => {
    if (!isMeasured) return;
    horizontalRef.current?.scrollTo({ x: scrollX });
    verticalRef.current?.scrollTo({ y: scrollY });
  }, [isMeasured, scrollX, scrollY]);

  const outline = {
    left: bounds.x * scale - OUTLINE_MARGIN,
    top: bounds.y * scale - OUTLINE_MARGIN,
    width: bounds.width * scale + 2 * OUTLINE_MARGIN,
    height: bounds.height * scale + 2 * OUTLINE_MARGIN,
  };
  return (
    <Card style={styles.card} onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}>
      <ScrollView ref={verticalRef} nestedScrollEnabled keyboardShouldPersistTaps="always">
        <ScrollView ref={horizontalRef} horizontal keyboardShouldPersistTaps="always">
          <View accessible role="img" accessibilityLabel={`Scan of page ${pageIndex + 1}`}>
            <PageImage renderedDocument={renderedDocument} pageIndex={pageIndex} width={width} />
            {selectedWord && <View style={[styles.outline, outline]} />}
          </View>
        </ScrollView>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 2, minHeight: 56, backgroundColor: fixedColors.paper },
  outline: {
    position: 'absolute',
    borderWidth: 2,
    borderRadius: 5,
    borderColor: fixedColors.pageAccent,
  },
});
