import type { PageContent } from '../services/ocrImageCalls';
import type { CallOptions, RenderedDocument } from '../services/renderer';

/** A receipt centred on an A4 page covers about this much; a logo covers less. */
const MIN_SCAN_COVERAGE = 0.15;
/** Enough for a page number, a fax header and a stamp together. */
const MAX_STAMP_WORD_COUNT = 40;
const MAX_PAGE_NUMBER_WORD_COUNT = 10;
const MIN_FULL_PAGE_COVERAGE = 0.6;

export type PageKind = 'scan' | 'hasText' | 'hasInvisibleText';

/** The less an image covers, the more likely it is an illustration beside real text. */
function getMaxStampWordCount(imageCoverage: number): number {
  if (imageCoverage >= MIN_FULL_PAGE_COVERAGE) return MAX_STAMP_WORD_COUNT;
  return imageCoverage >= MIN_SCAN_COVERAGE ? MAX_PAGE_NUMBER_WORD_COUNT : 0;
}

/** A page without any text counts as a scan, since its letters may be outlines. */
export function classifyPage({
  imageCoverage,
  distinctWordCount,
  hasInvisibleText,
}: PageContent): PageKind {
  if (hasInvisibleText && imageCoverage >= MIN_SCAN_COVERAGE) return 'hasInvisibleText';
  return distinctWordCount <= getMaxStampWordCount(imageCoverage) ? 'scan' : 'hasText';
}

/** Looks only at the page's objects, so it is cheap enough to call for each page that is shown. */
export async function isUnrecognizedScan(
  renderedDocument: RenderedDocument,
  pageIndex: number,
  callOptions?: CallOptions,
): Promise<boolean> {
  const content = await renderedDocument.call('inspectPageContent', { pageIndex }, callOptions);
  return content.imageCoverage >= MIN_SCAN_COVERAGE && classifyPage(content) === 'scan';
}
