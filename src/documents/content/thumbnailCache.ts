import { Mutex } from 'async-mutex';

import { AppError } from '../../core/errors';
import { throwIfCancelled } from '../../core/task';
import { type FileSystem, writeAtomically } from '../../services/fileSystem';
import type { RenderedDocument, Renderer } from '../../services/renderer';
import type { Catalog } from '../catalog';
import type { DocumentDirectory } from '../files/documentDirectory';
import { type Document, getRevision } from '../model';
import { withRenderedDocument } from './readContent';

/** Sharp at the largest size shown, 120 points at three pixels per point. */
const THUMBNAIL_WIDTH_PX = 360;
/** Only the top of a longer page is rendered. */
const MAX_HEIGHT_TO_WIDTH_RATIO = 1.5;
const FILE_NAME_PREFIX = 'thumbnail-';

/** Images of first pages, kept in the cache directory. A protected document never has one. */
export interface ThumbnailCache {
  /** The URI of a thumbnail that is known to be cached. */
  peek(document: Document): string | undefined;
  /** Renders the thumbnail unless it is cached or `signal` aborts before its turn. */
  load(document: Document, signal: AbortSignal): Promise<string>;
  /** Deletes the thumbnails of changed and deleted documents. */
  removeStale(): Promise<void>;
}

function getFileName(document: Document): string {
  return `${FILE_NAME_PREFIX}${document.id}-${getRevision(document)}.jpg`;
}

function renderFirstPage(renderedDocument: RenderedDocument) {
  const [pageSize] = renderedDocument.pageSizes;
  if (!pageSize) throw new AppError('damagedPdf', 'pageCount is 0');
  const { width } = pageSize;
  const height = Math.min(pageSize.height, width * MAX_HEIGHT_TO_WIDTH_RATIO);
  const region = { x: 0, y: 0, width, height };
  return renderedDocument.renderPage(0, { widthPx: THUMBNAIL_WIDTH_PX, format: 'jpeg', region });
}

export function createThumbnailCache(
  fileSystem: FileSystem,
  renderer: Renderer,
  catalog: Catalog,
  directory: DocumentDirectory,
): ThumbnailCache {
  const renderLock = new Mutex();
  const storageLock = new Mutex();
  let cachedFileNames = new Set<string>();
  const getUri = (document: Document) => fileSystem.getUri('cache', getFileName(document));

  async function storeThumbnail(document: Document, base64: string): Promise<void> {
    // The document may have been protected while its page was being rendered.
    if (!catalog.isCurrent(document)) {
      throw new AppError('fileChanged', `documentId ${document.id} has a newer revision`);
    }
    await writeAtomically(fileSystem, getUri(document), (uri) =>
      fileSystem.writeBase64(uri, base64),
    );
  }

  async function renderThumbnail(document: Document, signal: AbortSignal): Promise<void> {
    throwIfCancelled(signal);
    if (await fileSystem.getInfo(getUri(document))) return;
    const pdfUri = directory.getUri(catalog.get(document.id));
    const { base64 } = await withRenderedDocument(renderer, pdfUri, undefined, renderFirstPage);
    await storageLock.runExclusive(() => storeThumbnail(document, base64));
  }

  async function removeStale(): Promise<void> {
    const files = await fileSystem.listFiles('cache');
    const currentFileNames = new Set(catalog.state.getState().documents.map(getFileName));
    const keptFileNames = new Set<string>();
    for (const { name, uri } of files) {
      if (currentFileNames.has(name)) keptFileNames.add(name);
      else if (name.startsWith(FILE_NAME_PREFIX)) await fileSystem.delete(uri);
    }
    cachedFileNames = keptFileNames;
  }

  return {
    peek: (document) => (cachedFileNames.has(getFileName(document)) ? getUri(document) : undefined),
    async load(document, signal) {
      if (!(await fileSystem.getInfo(getUri(document)))) {
        await renderLock.runExclusive(() => renderThumbnail(document, signal));
      }
      cachedFileNames.add(getFileName(document));
      return getUri(document);
    },
    removeStale: () => storageLock.runExclusive(removeStale),
  };
}
