import { AppError } from '../../core/errors';
import { MAX_EDITABLE_PAGE_COUNT } from '../../core/limits';
import { createTask } from '../../core/task';
import type { FileSystem } from '../../services/fileSystem';
import type { RenderedDocument, Renderer } from '../../services/renderer';
import { withPdf } from '../files/pdfAccess';
import type { DocumentContent } from './contentIndex';

export const BACKGROUND_CALL = { priority: 'low' } as const;

/** Opens the PDF at `uri` in the renderer, behind any call that the user is waiting for. */
export async function withRenderedDocument<Result>(
  renderer: Renderer,
  uri: string,
  password: string | undefined,
  read: (renderedDocument: RenderedDocument) => Promise<Result>,
): Promise<Result> {
  const renderedDocument = await renderer.openDocument(uri, password, BACKGROUND_CALL);
  try {
    return await read(renderedDocument);
  } finally {
    await renderedDocument.close();
  }
}

/** Reads the pages in order for as long as `shouldContinue` holds for the texts read so far. */
export async function readPageTexts(
  renderedDocument: RenderedDocument,
  shouldContinue: (pageTexts: readonly string[]) => boolean,
): Promise<string[]> {
  const pageCount = Math.min(renderedDocument.pageSizes.length, MAX_EDITABLE_PAGE_COUNT);
  const pageTexts: string[] = [];
  while (pageTexts.length < pageCount && shouldContinue(pageTexts)) {
    pageTexts.push(await renderedDocument.getPageText(pageTexts.length, BACKGROUND_CALL));
  }
  return pageTexts;
}

/** A PDF that can be displayed but not parsed for editing has no highlights to list. */
export async function readFileHighlights(
  fileSystem: FileSystem,
  uri: string,
): Promise<DocumentContent['highlights']> {
  const { readHighlights } = await import('../../pdf/highlight/readHighlights');
  try {
    return await withPdf(fileSystem, uri, { task: createTask() }, readHighlights);
  } catch (error) {
    if (error instanceof AppError) return [];
    throw error;
  }
}
