import { medianBy } from 'es-toolkit/math';

import { getQuadHeight } from '../../core/quads';
import { listParagraphs } from '../../ocr/paragraphs';
import { groupWords, type LayerWord } from '../../pdf/text-layer/model';
import type { InitialParagraph } from '../routes';

/** A heading's text height as a multiple of the page's. */
const MIN_HEADING_HEIGHT_RATIO = 1.15;
const MIN_TOP_HEADING_HEIGHT_RATIO = 1.5;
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

/** Returns the paragraphs of `pages` for the editor, with the headings that the review shows. */
export function listEditableParagraphs(
  pages: readonly (readonly LayerWord[])[],
): InitialParagraph[] {
  const textHeights = pages.map(getTextHeight);
  return listParagraphs(pages).map(({ text, listIndex, words }) => {
    const pageTextHeight = textHeights[listIndex]!;
    if (!isHeading(words, pageTextHeight)) return { text };
    const isTopLevel = getTextHeight(words) >= MIN_TOP_HEADING_HEIGHT_RATIO * pageTextHeight;
    return { text, headingLevel: isTopLevel ? 1 : 2 };
  });
}
