import { AppError } from '../../core/errors';
import { MAX_EDITABLE_PAGE_COUNT } from '../../core/limits';
import type { Task } from '../../core/task';
import { assemblePages, PRESENTATION_KEYS } from '../assemble/assemblePages';
import { indexSource, type SourcePages } from '../assemble/sourceIndex';
import { createPdf, type PdfFile } from '../pdfFile';

const KEPT_CATALOG_KEYS = [...PRESENTATION_KEYS, 'OutputIntents', 'PageMode'];

/**
 * Returns an unencrypted file with the pages of `pdfs` in order. The sources are not changed, and
 * must stay open until the result is written.
 */
export async function mergePdfs(pdfs: readonly PdfFile[], task: Task): Promise<PdfFile> {
  const pageCount = pdfs.reduce((count, pdf) => count + pdf.getPages().length, 0);
  if (pageCount > MAX_EDITABLE_PAGE_COUNT) {
    throw new AppError('tooManyPages', `pageCount ${pageCount} exceeds ${MAX_EDITABLE_PAGE_COUNT}`);
  }

  const selections: SourcePages[] = [];
  for (const pdf of pdfs) {
    const pageIndexes = pdf.getPages().map((_, pageIndex) => pageIndex);
    selections.push({
      source: await indexSource(pdf, task),
      pageIndexes,
      includesDocumentData: true,
    });
  }
  const target = createPdf();
  target.usesObjectStreams = pdfs.some((pdf) => pdf.usesObjectStreams);
  await assemblePages(target, selections, { catalogKeys: KEPT_CATALOG_KEYS, task });
  return target;
}
