import { Mutex } from 'async-mutex';

import { reportBackgroundError } from '../backgroundErrors';
import { findLimitError } from '../documentLimits';
import { type Document, getRevision } from '../model';
import type { ContentIndex, DocumentContent } from './contentIndex';
import { type ContentReading, readContent, type ReaderDependencies } from './readContent';

/** A save sorts and renders the list and waits for the disk, so readings are saved in batches. */
const BATCH_DURATION_MS = 1000;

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

export function createContentIndexer(
  dependencies: ReaderDependencies,
  contentIndex: ContentIndex,
): ContentIndexer {
  const { catalog, passwords } = dependencies;
  const mutex = new Mutex();
  /** The last attempt at each document, whether it succeeded or failed. */
  const attemptKeys = new Map<string, string>();
  let indexedIds = new Set<string>();

  /** Includes the path, so that an attempt that a rename interrupted is repeated. */
  const getAttemptKey = (document: Document) => `${document.filePath}/${getRevision(document)}`;

  function isUnchanged(document: Document): boolean {
    return catalog.isCurrent(document) && catalog.get(document.id).filePath === document.filePath;
  }

  function isPending(document: Document): boolean {
    if (indexedIds.has(document.id) || findLimitError(document)) return false;
    if (attemptKeys.get(document.id) === getAttemptKey(document)) return false;
    return !document.isProtected || passwords.has(document.id);
  }

  async function readBatch(documents: readonly Document[]) {
    const readings = new Map<Document, ContentReading>();
    const endTime = Date.now() + BATCH_DURATION_MS;
    for (const document of documents) {
      attemptKeys.set(document.id, getAttemptKey(document));
      if (!isUnchanged(document)) continue;
      try {
        readings.set(document, await readContent(dependencies, document));
      } catch (error) {
        if (isUnchanged(document)) reportBackgroundError(error);
      }
      if (Date.now() >= endTime) break;
    }
    return readings;
  }

  async function saveBatch(readings: Map<Document, ContentReading>): Promise<void> {
    const saved = [...readings]
      .filter(([document]) => catalog.isCurrent(document))
      .map(([{ id }, { fields }]) => ({ ...catalog.get(id), ...fields }));
    await catalog.update({ saved });
    const contents = new Map<Document, DocumentContent>();
    for (const [document, { content }] of readings) {
      if (content) contents.set(document, content);
    }
    await contentIndex.save(contents).catch(reportBackgroundError);
  }

  async function indexPendingDocuments(): Promise<void> {
    for (;;) {
      const documents = catalog.state.getState().documents.filter(isPending);
      if (documents.length === 0) return;
      await saveBatch(await readBatch(documents));
    }
  }

  const schedule = () => void mutex.runExclusive(indexPendingDocuments);

  return {
    async update() {
      indexedIds = await contentIndex.removeStale();
      schedule();
    },
    schedule,
    clearFailures: () => attemptKeys.clear(),
    waitUntilIdle: () => mutex.waitForUnlock(),
  };
}
