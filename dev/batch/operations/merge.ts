import { mergePdfs } from '../../../src/pdf/merge/mergePdfs';
import type { BatchOperation } from '../types';

/** Merges the file with itself. */
export const operation: BatchOperation = {
  run: async ({ openInput, task }) => mergePdfs([await openInput(), await openInput()], task),
};
