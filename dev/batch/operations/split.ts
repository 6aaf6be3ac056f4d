import { createPageExtractor } from '../../../src/pdf/organize/splitPages';
import type { BatchOperation } from '../types';

/** Splits the file and keeps its first page. */
export const operation: BatchOperation = {
  async run({ openInput, task }) {
    const extractPage = await createPageExtractor(await openInput(), task);
    return extractPage(0);
  },
};
