import type { DocumentEdit } from '../../documents/types';
import { writeTextLayer } from '../../pdf/text-layer/textLayer';
import type { ReviewPage } from './reviewState';

/** Returns the edit that replaces the text layer of each of `correctedPages`. */
export function createCorrectionEdit(correctedPages: readonly ReviewPage[]): DocumentEdit {
  return {
    async apply(pdf, task) {
      for (const { pageIndex, words } of correctedPages) {
        writeTextLayer(pdf.getPage(pageIndex), words);
        await task.checkpoint();
      }
    },
  };
}
