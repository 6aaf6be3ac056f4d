import type { Task } from '../../core/task';
import { assemblePages, PRESENTATION_KEYS } from '../assemble/assemblePages';
import { indexSource } from '../assemble/sourceIndex';
import { type DeflateCache, deflateStreams } from '../compress/deflateStreams';
import { createPdf, type PdfFile } from '../pdfFile';

export type PageExtractor = (pageIndex: number) => Promise<PdfFile>;

/**
 * Returns a function that builds a file with one page of `pdf`, nothing of its other pages, and the
 * same encryption. `pdf` is indexed once, so extracting all of its pages takes linear time.
 */
export async function createPageExtractor(pdf: PdfFile, task: Task): Promise<PageExtractor> {
  const source = await indexSource(pdf, task);
  const deflateCache: DeflateCache = new Map();
  return async (pageIndex) => {
    const target = createPdf();
    target.security = pdf.security;
    target.usesObjectStreams = source.structure.root !== undefined || pdf.usesObjectStreams;
    const selection = { source, pageIndexes: [pageIndex], includesDocumentData: false };
    await assemblePages(target, [selection], { catalogKeys: PRESENTATION_KEYS, task });
    // Every file repeats the fonts and images that the pages share.
    await deflateStreams(target, task, deflateCache);
    return target;
  };
}
