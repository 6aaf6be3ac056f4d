import { Mutex } from 'async-mutex';

import { hasErrorCode } from '../../core/errors';
import type { FileSystem } from '../../services/fileSystem';
import type { Renderer } from '../../services/renderer';
import { reportBackgroundError } from '../backgroundErrors';
import type { Catalog } from '../catalog';
import { findLimitError } from '../documentLimits';
import type { DocumentDirectory } from '../files/documentDirectory';
import { type Document, getRevision } from '../model';
import type { ContentIndex } from './contentIndex';
import { readFileHighlights, readPageTexts, withRenderedDocument } from './readContent';

interface IndexerDependencies {
  fileSystem: FileSystem;
  renderer: Renderer;
  catalog: Catalog;
  directory: DocumentDirectory;
  contentIndex: ContentIndex;
  passwords: ReadonlyMap<string, string>;
}

/** Reads new and changed documents in the background, one at a time, most recent first. */
export interface ContentIndexer {
  /** Erases stale content, then schedules the documents that are not indexed. */
  update(): Promise<void>;
  /** Starts on the documents that `update` found unindexed, or that have been unlocked since. */
  schedule(): void;
  /** Lets the next `update` try again the documents whose indexing failed. */
  clearFailures(): void;
  waitUntilIdle(): Promise<void>;
}

export function createContentIndexer(dependencies: IndexerDependencies): ContentIndexer {
  const { fileSystem, renderer, catalog, directory, contentIndex, passwords } = dependencies;
  const mutex = new Mutex();
  /** The revision of each document that has been read, or has failed, since launch. */
  const attemptedRevisions = new Map<string, string>();
  let indexedIds = new Set<string>();

  function isPending(document: Document): boolean {
    if (indexedIds.has(document.id) || findLimitError(document)) return false;
    if (attemptedRevisions.get(document.id) === getRevision(document)) return false;
    return !document.isProtected || passwords.has(document.id);
  }

  /** Of a protected document, only the page count and whether it has any text are kept. */
  async function indexDocument(document: Document): Promise<void> {
    const uri = directory.getUri(document);
    const shouldContinue = (pageTexts: readonly string[]) =>
      catalog.isCurrent(document) && !(document.isProtected && pageTexts.at(-1));
    const { pageCount, pageTexts } = await withRenderedDocument(
      renderer,
      uri,
      passwords.get(document.id),
      async (renderedDocument) => ({
        pageCount: renderedDocument.pageSizes.length,
        pageTexts: await readPageTexts(renderedDocument, shouldContinue),
      }),
    );
    if (!catalog.isCurrent(document)) return;

    const entry = catalog.get(document.id);
    const hasTextLayer = pageTexts.some(Boolean);
    if (entry.hasTextLayer !== hasTextLayer || entry.pageCount === 0) {
      const saved = [{ ...entry, hasTextLayer, pageCount: entry.pageCount || pageCount }];
      await catalog.update({ saved });
    }
    if (document.isProtected) return;
    const highlights = await readFileHighlights(fileSystem, uri);
    await contentIndex.save(document, { pageTexts, highlights });
  }

  async function handleFailure(document: Document, error: unknown): Promise<void> {
    if (hasErrorCode(error, 'damagedPdf', 'notPdf', 'emptyFile')) {
      await contentIndex.save(document, { pageTexts: [], highlights: [] });
    } else if (hasErrorCode(error, 'fileMissing')) {
      const wasRenamed = catalog.find(document.id)?.filePath !== document.filePath;
      if (wasRenamed) attemptedRevisions.delete(document.id);
    } else {
      throw error;
    }
  }

  async function indexPendingDocuments(): Promise<void> {
    for (;;) {
      const document = catalog.state.getState().documents.find(isPending);
      if (!document) return;
      attemptedRevisions.set(document.id, getRevision(document));
      await indexDocument(document)
        .catch((error: unknown) => handleFailure(document, error))
        .catch(reportBackgroundError);
    }
  }

  const schedule = () => void mutex.runExclusive(indexPendingDocuments);

  return {
    async update() {
      indexedIds = await contentIndex.removeStale();
      schedule();
    },
    schedule,
    clearFailures: () => attemptedRevisions.clear(),
    waitUntilIdle: () => mutex.waitForUnlock(),
  };
}
