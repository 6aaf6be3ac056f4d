import { joinWords } from '../../src/core/pageWords';
import { createSearchableText } from '../../src/core/searchText';
import type { PageCalls } from '../../src/services/renderer';
import type { DocumentHandlers } from './handlerTypes';
import { renderPage } from './pdfium/render';
import { readPageWords } from './pdfium/text';

export const pageHandlers: DocumentHandlers<PageCalls> = {
  getPageSizes: (_params, { document }) => document.getPageSizes(),
  renderPage({ pageIndex, format, quality, ...options }, { document, encodeImage }) {
    const image = document.withPage(pageIndex, (page) => renderPage(page, options));
    return encodeImage(image, format, quality);
  },
  getPageWords: ({ pageIndex }, { document }) => document.withPage(pageIndex, readPageWords),
  getPageText: ({ pageIndex }, { document }) =>
    joinWords(document.withPage(pageIndex, readPageWords)),
  getSearchableText: ({ pageIndex }, { document }) =>
    createSearchableText(document.withPage(pageIndex, readPageWords)).text,
};
