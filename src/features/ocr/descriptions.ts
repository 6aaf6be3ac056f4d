import { formatCount } from '../../core/format';
import type { PageStatus } from '../../ocr/plan';

const formatPages = (count: number) => formatCount(count, 'page');

/** Says which pages will be read, and why the others are skipped. */
export function describePlan(
  statuses: readonly PageStatus[],
  pageIndexes: readonly number[],
): string {
  const textPageCount = statuses.filter((status) => status === 'hasText').length;
  const recognizedPageCount = statuses.length - textPageCount - pageIndexes.length;
  if (pageIndexes.length === 0) {
    return recognizedPageCount === 0
      ? 'There is nothing to recognise. You can already search and select the text in this PDF.'
      : 'The text in this PDF has been recognised, so you can search and select it.';
  }
  return [
    `${formatPages(pageIndexes.length)} will be read.`,
    textPageCount > 0 && `Skipping ${formatPages(textPageCount)} with real text.`,
    recognizedPageCount > 0 && `Skipping ${formatPages(recognizedPageCount)} recognised earlier.`,
  ]
    .filter(Boolean)
    .join(' ');
}
