import { organizePages } from '../../../src/pdf/organize/organizePages';
import type { BatchOperation } from '../types';

/** Rotates every page 90 degrees clockwise. */
export const operation: BatchOperation = {
  async run({ openInput, task }) {
    const pdf = await openInput();
    const pages = pdf.getPages().map((_, sourceIndex) => ({ sourceIndex, rotation: 90 as const }));
    await organizePages(pdf, pages, task);
    return pdf;
  },
};
