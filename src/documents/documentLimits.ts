import { AppError } from '../core/errors';
import { MAX_EDITABLE_BYTES, MAX_EDITABLE_PAGE_COUNT } from '../core/limits';
import type { Document } from './model';

/** Returns the error for a document that is too large to make, edit or search, or else null. */
export function findLimitError({
  sizeBytes,
  pageCount,
}: Pick<Document, 'sizeBytes' | 'pageCount'>): AppError | null {
  if (sizeBytes > MAX_EDITABLE_BYTES) {
    return new AppError('fileTooLarge', `sizeBytes ${sizeBytes} exceeds ${MAX_EDITABLE_BYTES}`);
  }
  if (pageCount > MAX_EDITABLE_PAGE_COUNT) {
    const message = `pageCount ${pageCount} exceeds ${MAX_EDITABLE_PAGE_COUNT}`;
    return new AppError('tooManyPages', message);
  }
  return null;
}
