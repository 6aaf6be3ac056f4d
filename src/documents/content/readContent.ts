import { AppError, hasErrorCode } from '../../core/errors';
import { MAX_EDITABLE_PAGE_COUNT } from '../../core/limits';
import { createTask } from '../../core/task';
import type { FileSystem } from '../../services/fileSystem';
import type { RenderedDocument, Renderer } from '../../services/renderer';
import type { Catalog } from '../catalog';
import type { DocumentDirectory } from '../files/documentDirectory';
import { withPdf } from '../files/pdfAccess';
import type { Document } from '../model';
import type { DocumentContent } from './contentIndex';

const BACKGROUND_CALL = { priority: 'low' } as const;

export interface ReaderDependencies {
  fileSystem: FileSystem;
  renderer: Renderer;
  catalog: Catalog;
  directory: DocumentDirectory;
  passwords: ReadonlyMap<string, string>;
}

export interface ContentReading {
  /** The fields of the document that reading it has settled. */
  fields: Partial<Pick<Document, 'pageCount' | 'hasTextLayer' | 'isProtected'>>;
  /** Absent for a protected document. */
  content?: DocumentContent;
}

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

/** Stops early once `document` has changed, and at the first text of a protected document. */
async function readPages(renderedDocument: RenderedDocument, document: Document, catalog: Catalog) {
  const pageCount = renderedDocument.pageSizes.length;
  const pageTexts: string[] = [];
  for (let pageIndex = 0; pageIndex < Math.min(pageCount, MAX_EDITABLE_PAGE_COUNT); pageIndex++) {
    const text = await renderedDocument.getPageText(pageIndex, BACKGROUND_CALL);
    pageTexts.push(text);
    if (!catalog.isCurrent(document) || (document.isProtected && text)) break;
  }
  return { pageCount, pageTexts };
}

/** A PDF that can be displayed but not parsed for editing has no highlights to list. */
async function readFileHighlights(fileSystem: FileSystem, uri: string) {
  const { readHighlights } = await import('../../pdf/highlight/readHighlights');
  try {
    return await withPdf(fileSystem, uri, { task: createTask() }, readHighlights);
  } catch (error) {
    if (error instanceof AppError && error.code !== 'fileMissing') return [];
    throw error;
  }
}

/** Rejects only with failures that another attempt may not meet. */
export async function readContent(
  { fileSystem, renderer, catalog, directory, passwords }: ReaderDependencies,
  document: Document,
): Promise<ContentReading> {
  const uri = directory.getUri(document);
  try {
    const { pageCount, pageTexts } = await withRenderedDocument(
      renderer,
      uri,
      passwords.get(document.id),
      (renderedDocument) => readPages(renderedDocument, document, catalog),
    );
    const fields = {
      pageCount: document.pageCount || pageCount,
      hasTextLayer: pageTexts.some(Boolean),
    };
    if (document.isProtected) return { fields };
    return {
      fields,
      content: { pageTexts, highlights: await readFileHighlights(fileSystem, uri) },
    };
  } catch (error) {
    // The scan lists a file that it cannot parse as damaged, but the renderer may know better.
    if (hasErrorCode(error, 'passwordRequired')) return { fields: { isProtected: true } };
    if (!hasErrorCode(error, 'damagedPdf', 'notPdf', 'emptyFile')) throw error;
    return { fields: {}, content: { pageTexts: [], highlights: [] } };
  }
}
