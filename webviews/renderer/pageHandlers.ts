import { hasErrorCode } from '../../src/core/errors';
import { joinWords } from '../../src/core/pageWords';
import { createSearchableText } from '../../src/core/searchText';
import type { PageCalls } from '../../src/services/renderer';
import type { DocumentHandlers } from './handlerTypes';
import type { PdfiumDocument } from './pdfium/document';
import { renderPage } from './pdfium/render';
import { readPageWords } from './pdfium/text';

/** A call costs more than reading a page, but a page image must not wait long for its turn. */
const BATCH_DURATION_MS = 60;

function readSearchableText(document: PdfiumDocument, pageIndex: number): string {
  try {
    return createSearchableText(document.withPage(pageIndex, readPageWords)).text;
  } catch (error) {
    if (hasErrorCode(error, 'damagedPdf')) return '';
    throw error;
  }
}

export const pageHandlers: DocumentHandlers<PageCalls> = {
  getPageSizes: (_params, { document }) => document.getPageSizes(),
  renderPage({ pageIndex, format, quality, ...options }, { document, encodeImage }) {
    const image = document.withPage(pageIndex, (page) => renderPage(page, options));
    return encodeImage(image, format, quality);
  },
  getPageWords: ({ pageIndex }, { document }) => document.withPage(pageIndex, readPageWords),
  getPageText: ({ pageIndex }, { document }) =>
    joinWords(document.withPage(pageIndex, readPageWords)),
  getSearchableTexts({ startIndex, endIndex }, { document }) {
    const texts: string[] = [];
    const endTime = Date.now() + BATCH_DURATION_MS;
    for (let pageIndex = startIndex; pageIndex < endIndex; pageIndex++) {
      texts.push(readSearchableText(document, pageIndex));
      if (Date.now() >= endTime) break;
    }
    return texts;
  },
};
