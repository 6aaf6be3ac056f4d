import { formatCount, formatDate, formatFileSize } from '../../core/format';
import { type Document, isDamaged } from '../../documents/model';

export function describePages(document: Document): string {
  if (isDamaged(document)) return 'Damaged';
  return document.pageCount === 0 ? 'Locked' : formatCount(document.pageCount, 'page');
}

/** Such as "6 pages", "2.1 MB" and "Yesterday". */
export function listDetails(document: Document): string[] {
  const { sizeBytes, modifiedAt } = document;
  return [describePages(document), formatFileSize(sizeBytes), formatDate(modifiedAt)];
}

/** Typed and dictated documents always have text, so a badge would tell nothing about them. */
export function hasTextBadge({ hasTextLayer, source }: Document): boolean {
  return hasTextLayer && source !== 'text' && source !== 'voice';
}
