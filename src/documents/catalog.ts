import { createStore, type StoreApi } from 'zustand/vanilla';

import { AppError } from '../core/errors';
import { reportBackgroundError } from './backgroundErrors';
import type { Connection } from './database/connection';
import { deleteRows, replaceRows } from './database/statements';
import { type Document, getRevision } from './model';

export interface CatalogEntry extends Document {
  /**
   * The file's own timestamp, which detects changes from outside. `modifiedAt` can be later,
   * because it advances on every save even where the file system's clock is coarse.
   */
  fileModifiedAt: number;
}

export interface CatalogState {
  /** Most recently modified first. */
  documents: readonly CatalogEntry[];
  documentsById: ReadonlyMap<string, CatalogEntry>;
  /** False until the documents directory has been scanned once since launch. */
  hasScanned: boolean;
}

interface CatalogChanges {
  saved?: readonly CatalogEntry[];
  removedIds?: readonly string[];
}

/** The list of documents, held in memory and mirrored in the `documents` table. */
export interface Catalog {
  readonly state: StoreApi<CatalogState>;
  find(documentId: string): CatalogEntry | undefined;
  /** Fails with `fileMissing` if the document is not listed. */
  get(documentId: string): CatalogEntry;
  /** Whether `document` is still listed with the same content. */
  isCurrent(document: Document): boolean;
  /** Takes effect in memory at once and never fails: the next launch repairs a stale table. */
  update(changes: CatalogChanges): Promise<void>;
}

type CatalogRow = Omit<CatalogEntry, 'isProtected' | 'hasTextLayer'> & {
  isProtected: number;
  hasTextLayer: number;
};

function parseRow(row: CatalogRow): CatalogEntry {
  return { ...row, isProtected: row.isProtected === 1, hasTextLayer: row.hasTextLayer === 1 };
}

function formatRow(entry: CatalogEntry): CatalogRow {
  const { isProtected, hasTextLayer } = entry;
  return { ...entry, isProtected: Number(isProtected), hasTextLayer: Number(hasTextLayer) };
}

function createLists(documentsById: Map<string, CatalogEntry>) {
  const documents = [...documentsById.values()].sort(
    (first, second) => second.modifiedAt - first.modifiedAt,
  );
  return { documents, documentsById };
}

export async function loadCatalog(connection: Connection): Promise<Catalog> {
  const rows = await connection.query<CatalogRow>('SELECT * FROM documents');
  const state = createStore<CatalogState>(() => ({
    ...createLists(new Map(rows.map((row) => [row.id, parseRow(row)]))),
    hasScanned: false,
  }));
  const find = (documentId: string) => state.getState().documentsById.get(documentId);

  return {
    state,
    find,
    get(documentId) {
      const entry = find(documentId);
      if (!entry) throw new AppError('fileMissing', `documentId ${documentId} is not listed`);
      return entry;
    },
    isCurrent(document) {
      const entry = find(document.id);
      return entry !== undefined && getRevision(entry) === getRevision(document);
    },
    async update({ saved = [], removedIds = [] }) {
      if (saved.length + removedIds.length === 0) return;
      const documentsById = new Map(state.getState().documentsById);
      for (const id of removedIds) documentsById.delete(id);
      for (const entry of saved) documentsById.set(entry.id, entry);
      state.setState(createLists(documentsById));
      await connection
        .write(async (database) => {
          await deleteRows(database, 'documents', 'id', removedIds);
          await replaceRows(database, 'documents', saved.map(formatRow));
        })
        .catch(reportBackgroundError);
    },
  };
}
