import type { PageWord } from '../../src/core/pageWords';
import { openRenderedBytes } from '../viewer/renderedBytes';

/** Returns the first page's words as search and selection see them. */
export async function readViewerWords(bytes: Uint8Array): Promise<PageWord[]> {
  const renderedDocument = await openRenderedBytes(bytes);
  return renderedDocument.getPageWords(0).finally(() => renderedDocument.close());
}
