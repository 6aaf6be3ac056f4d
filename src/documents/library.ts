import { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand/vanilla';

import { hasErrorCode } from '../core/errors';
import type { Task } from '../core/task';
import type { Services } from '../services';
import type { ExternalFile } from '../services/incomingFiles';
import { reportBackgroundError } from './backgroundErrors';
import { type CatalogState, loadCatalog } from './catalog';
import { type ContentIndex, createContentIndex } from './content/contentIndex';
import { createContentIndexer } from './content/contentIndexer';
import { createThumbnailCache, type ThumbnailCache } from './content/thumbnailCache';
import { openConnection } from './database/connection';
import { INDEX_SCHEMA, USER_DATA_SCHEMA } from './database/schemas';
import { createDraftStore, type DraftStore } from './draftStore';
import { undoInterruptedBatch } from './files/batchMove';
import { createDocumentDirectory } from './files/documentDirectory';
import { createDocumentWriter } from './files/documentWriter';
import { importFiles, type ImportResult } from './files/importFiles';
import { summarizePdf } from './files/pdfAccess';
import type { Document } from './model';
import { createSignatureStore, type SignatureStore } from './signatureStore';
import type { DocumentWriter } from './types';

export type LibraryServices = Pick<Services, 'fileSystem' | 'openDatabase' | 'renderer'>;

/** Everything that the app stores, except settings. */
export interface DocumentLibrary extends DocumentWriter {
  readonly state: StoreApi<CatalogState>;
  readonly drafts: DraftStore;
  readonly signatures: SignatureStore;
  readonly content: Pick<ContentIndex, 'findText' | 'listHighlights' | 'subscribe'>;
  readonly thumbnails: Pick<ThumbnailCache, 'peek' | 'load'>;

  /** Most recently modified first. */
  getDocuments(): readonly Document[];
  getDocument(documentId: string): Document | undefined;
  getUri(document: Document): string;

  /** Picks up files that were added, renamed, changed or removed from outside. Never fails. */
  refresh(): Promise<void>;
  importFiles(files: readonly ExternalFile[], task: Task): Promise<ImportResult>;
  /** A name that is taken gets " (2)". Fails with `invalidName`. */
  renameDocument(documentId: string, name: string): Promise<Document>;
  deleteDocuments(documentIds: readonly string[]): Promise<void>;

  /** Passwords are held in memory only. */
  getPassword(documentId: string): string | undefined;
  /** Fails with `incorrectPassword`. */
  unlockDocument(documentId: string, password: string): Promise<void>;
  forgetPassword(documentId: string): void;
  forgetAllPasswords(): void;

  /** Resolves when no scan or indexing is under way. */
  waitUntilIdle(): Promise<void>;
}

/** Resolves with the list as the index last saw it. Call `refresh` to reconcile it. */
export async function createDocumentLibrary(services: LibraryServices): Promise<DocumentLibrary> {
  const { fileSystem, openDatabase, renderer } = services;
  await fileSystem.clearTemporaryFiles().catch(reportBackgroundError);
  await undoInterruptedBatch(fileSystem).catch(reportBackgroundError);

  const indexConnection = await openConnection(openDatabase, INDEX_SCHEMA);
  const userDataConnection = await openConnection(openDatabase, USER_DATA_SCHEMA);
  const catalog = await loadCatalog(indexConnection);
  const passwords = new Map<string, string>();
  const directory = createDocumentDirectory(fileSystem, catalog);
  const contentIndex = createContentIndex(indexConnection, catalog);
  const thumbnails = createThumbnailCache(fileSystem, renderer, catalog, directory);
  const dependencies = { fileSystem, renderer, catalog, directory, passwords };
  const writer = createDocumentWriter(dependencies);
  const indexer = createContentIndexer(dependencies, contentIndex);
  const scanLock = new Mutex();

  /** Erases the text and thumbnails of old revisions, and starts indexing the new ones. */
  async function updateDerivedData(): Promise<void> {
    await indexer.update().catch(reportBackgroundError);
    await thumbnails.removeStale().catch(reportBackgroundError);
  }

  function refresh(): Promise<void> {
    return scanLock.runExclusive(async () => {
      await directory.scan().catch(reportBackgroundError);
      catalog.state.setState({ hasScanned: true });
      indexer.clearFailures();
      await updateDerivedData();
    });
  }

  /** An operation that finds its file missing or altered has found the list out of date. */
  async function refreshIfOutdated(error: unknown): Promise<never> {
    if (hasErrorCode(error, 'fileMissing', 'fileChanged')) await refresh();
    throw error;
  }

  function completeChange<Result>(change: Promise<Result>): Promise<Result> {
    return change.catch(refreshIfOutdated).finally(updateDerivedData);
  }

  return {
    state: catalog.state,
    drafts: await createDraftStore(userDataConnection),
    signatures: await createSignatureStore(userDataConnection, fileSystem),
    content: contentIndex,
    thumbnails,
    getDocuments: () => catalog.state.getState().documents,
    getDocument: catalog.find,
    getUri: directory.getUri,
    refresh,
    readDocument: (...parameters) => writer.readDocument(...parameters).catch(refreshIfOutdated),
    createDocument: (...parameters) => completeChange(writer.createDocument(...parameters)),
    createDocuments: (...parameters) => completeChange(writer.createDocuments(...parameters)),
    editDocument: (...parameters) => completeChange(writer.editDocument(...parameters)),
    importFiles: (files, task) => completeChange(importFiles(fileSystem, directory, files, task)),
    renameDocument: (documentId, name) => completeChange(directory.rename(documentId, name)),
    deleteDocuments: (documentIds) => completeChange(directory.delete(documentIds)),
    getPassword: (documentId) => passwords.get(documentId),
    async unlockDocument(documentId, password) {
      const uri = directory.getUri(catalog.get(documentId));
      const summary = await summarizePdf(fileSystem, uri, password);
      if (summary.password !== undefined) passwords.set(documentId, summary.password);
      indexer.schedule();
    },
    forgetPassword: (documentId) => void passwords.delete(documentId),
    forgetAllPasswords: () => passwords.clear(),
    async waitUntilIdle() {
      await scanLock.waitForUnlock();
      await indexer.waitUntilIdle();
    },
  };
}
