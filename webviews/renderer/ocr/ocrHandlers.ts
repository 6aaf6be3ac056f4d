import type { OcrDocumentCalls, ScanReference } from '../../../src/services/ocrImageCalls';
import type { DocumentHandlers } from '../handlerTypes';
import { encodeGrayPng } from '../imaging/encodeGrayPng';
import { runImaging } from '../imaging/imaging';
import type { PdfiumDocument } from '../pdfium/document';
import { inspectPageContent } from './pageObjects';
import { type PreparedScan, prepareScan } from './prepareScan';
import { renderMosaic } from './renderMosaic';
import { renderScan } from './renderScan';

/** The page being read and the one being prepared. */
const CACHED_SCAN_COUNT = 2;

/** The most recently used scan is last. */
const scansByDocument = new WeakMap<PdfiumDocument, { key: string; scan: PreparedScan }[]>();

async function getPreparedScan(
  document: PdfiumDocument,
  { pageIndex, mode }: ScanReference,
): Promise<PreparedScan> {
  const key = `${pageIndex} ${mode}`;
  const entries = scansByDocument.get(document) ?? [];
  const scan =
    entries.find((entry) => entry.key === key)?.scan ??
    (await runImaging((imaging) => {
      const rendered = document.withPage(pageIndex, (page) => renderScan(imaging, page));
      return prepareScan(imaging, rendered, mode);
    }));
  const others = entries.filter((entry) => entry.key !== key);
  scansByDocument.set(document, [...others, { key, scan }].slice(-CACHED_SCAN_COUNT));
  return scan;
}

export const ocrHandlers: DocumentHandlers<OcrDocumentCalls> = {
  inspectPageContent: ({ pageIndex }, { document }) =>
    document.withPage(pageIndex, inspectPageContent),
  analyzeScan: async (params, { document }) => (await getPreparedScan(document, params)).layout,
  async renderMosaic(params, { document }) {
    const scan = await getPreparedScan(document, params);
    return runImaging((imaging) => encodeGrayPng(renderMosaic(imaging, scan, params)));
  },
};
