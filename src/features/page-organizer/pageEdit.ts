import { AppError } from '../../core/errors';
import type { DocumentEdit } from '../../documents/types';
import { organizePages, type PagePlacement } from '../../pdf/organize/organizePages';

/**
 * The renderer trusts the page tree's /Count. Where that is wrong, applying `placements` would
 * delete pages that the user was never shown, so the edit fails with `damagedPdf`.
 */
export function createPageEdit(
  placements: readonly PagePlacement[],
  displayedPageCount: number,
): DocumentEdit {
  return {
    async apply(pdf, task) {
      const pageCount = pdf.getPages().length;
      if (pageCount !== displayedPageCount) {
        const message = `pageCount ${pageCount} differs from displayedPageCount ${displayedPageCount}`;
        throw new AppError('damagedPdf', message);
      }
      await organizePages(pdf, placements, task);
    },
  };
}
