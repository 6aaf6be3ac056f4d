import type { Task } from '../core/task';
import type { PdfFile } from '../pdf/pdfFile';
import { getLayerSummary } from '../pdf/text-layer/textLayer';
import type { RenderedDocument } from '../services/renderer';
import { classifyPage } from './pageContent';

/**
 * - `scan`: needs recognition.
 * - `hasText`: has digital text, and is always skipped.
 * - `recognized`, `corrected`: has this app's text layer, without or with a person's corrections.
 * - `recognizedElsewhere`: has another tool's invisible text.
 */
export type PageStatus = 'scan' | 'hasText' | 'recognized' | 'corrected' | 'recognizedElsewhere';

/** `pdf` and `renderedDocument` are the same file. */
export async function planRecognition(
  pdf: PdfFile,
  renderedDocument: RenderedDocument,
  task: Task,
): Promise<PageStatus[]> {
  const pages = pdf.getPages();
  const statuses: PageStatus[] = [];
  for (const [pageIndex, page] of pages.entries()) {
    const layer = getLayerSummary(page);
    if (layer) {
      statuses.push(layer.hasCorrections ? 'corrected' : 'recognized');
    } else {
      const kind = classifyPage(
        await renderedDocument.call('inspectPageContent', { pageIndex }, { signal: task.signal }),
      );
      statuses.push(kind === 'hasInvisibleText' ? 'recognizedElsewhere' : kind);
    }
    task.reportProgress({ fraction: statuses.length / pages.length });
    await task.checkpoint();
  }
  return statuses;
}

/** Returns the indexes of the pages to recognize. */
export function selectPages(
  statuses: readonly PageStatus[],
  { isRedo }: { isRedo: boolean },
): number[] {
  return statuses.flatMap((status, pageIndex) =>
    status === 'scan' || (isRedo && status !== 'hasText') ? [pageIndex] : [],
  );
}
