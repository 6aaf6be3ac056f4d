import type { PDFArray } from '@cantoo/pdf-lib';

import { AppError } from '../core/errors';

/** Optimizers merge equal arrays, so nodes of a valid tree can share short ones. */
const MAX_IGNORED_LENGTH = 32;
const MAX_REPEATED_ITEM_COUNT = 100_000;

/**
 * Returns a function to call with each array that one traversal reads. Nodes that all share a long
 * array make a traversal quadratic, so the function fails with `tooComplex`.
 */
export function createSharedArrayCheck(): (array: PDFArray | undefined) => void {
  const arrays = new Set<PDFArray>();
  let repeatedItemCount = 0;
  return (array) => {
    if (!array || array.size() <= MAX_IGNORED_LENGTH) return;
    if (arrays.has(array)) repeatedItemCount += array.size();
    arrays.add(array);
    if (repeatedItemCount > MAX_REPEATED_ITEM_COUNT) {
      throw new AppError('tooComplex', `repeatedItemCount exceeds ${MAX_REPEATED_ITEM_COUNT}`);
    }
  };
}
