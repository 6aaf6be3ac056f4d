import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Quad } from '../../../core/geometry';
import type { PageWord } from '../../../core/pageWords';
import { getQuadDegrees, getQuadHeight, getQuadWidth } from '../../../core/quads';
import type { RenderedDocument } from '../../../services/renderer';
import { usePageWords } from './usePageWords';

/** Positions a view on `quad`. Views cost no bitmap when the page is zoomed, unlike an SVG. */
export function getQuadStyle(quad: Quad, scale: number) {
  return {
    position: 'absolute',
    left: quad[0].x * scale,
    top: quad[0].y * scale,
    width: getQuadWidth(quad) * scale,
    height: getQuadHeight(quad) * scale,
    transformOrigin: 'left top',
    transform: [{ rotate: `${getQuadDegrees(quad).toFixed(3)}deg` }],
    pointerEvents: 'none',
  } as const;
}

interface QuadMarksProps {
  quads: readonly Quad[];
  scale: number;
  color: string;
  opacity?: number;
  testID: string;
}

/** Colours `quads` like a marker pen. Must be a direct part of a page's overlay to blend with it. */
export function QuadMarks({ quads, scale, color, opacity, testID }: QuadMarksProps) {
  return (
    <View testID={testID} style={[styles.layer, styles.blended, { opacity }]}>
      {quads.map((quad, index) => (
        <View key={index} style={[getQuadStyle(quad, scale), { backgroundColor: color }]} />
      ))}
    </View>
  );
}

interface WordLayerProps {
  renderedDocument: RenderedDocument;
  pageIndex: number;
  children?: (words: PageWord[]) => ReactNode;
}

/** Loads a page's words for as long as the page is mounted, so that gestures find them at once. */
export function WordLayer({ renderedDocument, pageIndex, children }: WordLayerProps) {
  const words = usePageWords(renderedDocument, pageIndex);
  if (!words) return null;
  return (
    <>
      <View testID={`page-words-${pageIndex}`} style={styles.layer} />
      {children?.(words)}
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  blended: { mixBlendMode: 'multiply' },
});
