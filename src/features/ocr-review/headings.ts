import { medianBy } from 'es-toolkit/math';

import { getQuadHeight } from '../../core/quads';
import { groupWords, type LayerWord } from '../../pdf/text-layer/model';

/** A heading's text height as a multiple of the page's. */
const MIN_HEADING_HEIGHT_RATIO = 1.15;
const MAX_HEADING_LINE_COUNT = 2;

/** The typical height of `words`, in points. */
export function getTextHeight(words: readonly LayerWord[]): number {
  return medianBy(words, ({ quad }) => getQuadHeight(quad));
}

export function isHeading(paragraph: readonly LayerWord[], pageTextHeight: number): boolean {
  return (
    groupWords(paragraph, 'lineIndex').length <= MAX_HEADING_LINE_COUNT &&
    getTextHeight(paragraph) >= MIN_HEADING_HEIGHT_RATIO * pageTextHeight
  );
}
