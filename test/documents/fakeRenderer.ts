import type { RenderedDocument, Renderer } from '../../src/services/renderer';

/** A renderer for tests of storage alone. Every file has three pages with the same text and image. */
export function createFakeRenderer(): Renderer {
  const rejectCall = () => Promise.reject(new Error('the fake renderer has no worker calls'));
  const renderedDocument: RenderedDocument = {
    pageSizes: Array.from({ length: 3 }, () => ({ width: 595, height: 842 })),
    renderPage: async (_, { format, widthPx }) => ({
      base64: Buffer.from('image').toString('base64'),
      format,
      widthPx,
      heightPx: widthPx,
    }),
    getPageWords: async () => [],
    getPageText: async () => 'text',
    call: rejectCall,
    close: async () => {},
  };
  return { openDocument: async () => renderedDocument, call: rejectCall };
}
