import { v4 as createUuid } from 'uuid';

import { createEmitter } from '../../core/emitter';
import { normalizeSearchText, unwrapLines } from '../../core/searchText';
import { createTask, type Task } from '../../core/task';
import type { Database } from '../../services/database';
import type { Catalog } from '../catalog';
import type { Connection } from '../database/connection';
import { deleteRows, replaceRows, type Row } from '../database/statements';
import { type Document, getRevision, type Highlight } from '../model';

const CONTENT_TABLES = ['pageTexts', 'highlights', 'indexedRevisions'] as const;

export interface DocumentContent {
  pageTexts: string[];
  highlights: Omit<Highlight, 'id' | 'documentId'>[];
}

export interface PageMatch {
  documentId: string;
  /** The first page that matches. */
  pageIndex: number;
  pageText: string;
}

/** The text and highlights of the current revision of each unprotected document. */
export interface ContentIndex {
  /** Writes one transaction. Leaves out each document that has changed since it was read. */
  save(contents: ReadonlyMap<Document, DocumentContent>): Promise<void>;
  /** Erases what belongs to a changed or deleted document, and returns the ids that remain. */
  removeStale(): Promise<Set<string>>;
  listHighlights(documentId: string): Promise<Highlight[]>;
  findText(query: string): Promise<PageMatch[]>;
  /** Calls `listener` after each `save`. Returns the function that unsubscribes it. */
  subscribe(listener: () => void): () => void;
}

type HighlightRow = Omit<Highlight, 'quads'> & { quads: string };

async function deleteContent(database: Database, documentIds: readonly string[]): Promise<void> {
  for (const table of CONTENT_TABLES) await deleteRows(database, table, 'documentId', documentIds);
}

/** The rows of one document in each of `CONTENT_TABLES`. */
type ContentRows = Record<(typeof CONTENT_TABLES)[number], Row[]>;

async function createRows(
  document: Document,
  content: DocumentContent,
  task: Task,
): Promise<ContentRows> {
  const documentId = document.id;
  const pageRows: Row[] = [];
  for (const [pageIndex, pageText] of content.pageTexts.entries()) {
    const text = unwrapLines(pageText);
    const searchText = normalizeSearchText(text);
    if (searchText) pageRows.push({ documentId, pageIndex, searchText, text });
    if (task.isCheckpointDue()) await task.checkpoint();
  }
  const highlightRows = content.highlights.map(({ pageIndex, quads, text, colour }) => ({
    id: createUuid(),
    documentId,
    pageIndex,
    quads: JSON.stringify(quads),
    text,
    colour,
  }));
  const revisionRow = { documentId, revision: getRevision(document) };
  return { pageTexts: pageRows, highlights: highlightRows, indexedRevisions: [revisionRow] };
}

export function createContentIndex(connection: Connection, catalog: Catalog): ContentIndex {
  const saveEmitter = createEmitter();

  return {
    subscribe: saveEmitter.subscribe,

    async save(contents) {
      if (contents.size === 0) return;
      const task = createTask();
      const entries: { document: Document; rows: ContentRows }[] = [];
      for (const [document, content] of contents) {
        entries.push({ document, rows: await createRows(document, content, task) });
      }
      await connection.write(async (database) => {
        const currentEntries = entries.filter(({ document }) => catalog.isCurrent(document));
        await deleteContent(
          database,
          currentEntries.map(({ document }) => document.id),
        );
        for (const table of CONTENT_TABLES) {
          await replaceRows(
            database,
            table,
            currentEntries.flatMap(({ rows }) => rows[table]),
          );
        }
      });
      saveEmitter.emit();
    },

    async removeStale() {
      const rows = await connection.query<{ documentId: string; revision: string }>(
        'SELECT * FROM indexedRevisions',
      );
      const currentIds = new Set<string>();
      const staleIds: string[] = [];
      for (const { documentId, revision } of rows) {
        const document = catalog.find(documentId);
        if (document && getRevision(document) === revision) currentIds.add(documentId);
        else staleIds.push(documentId);
      }
      if (staleIds.length > 0) {
        await connection.write((database) => deleteContent(database, staleIds));
      }
      return currentIds;
    },

    async listHighlights(documentId) {
      const rows = await connection.query<HighlightRow>(
        'SELECT * FROM highlights WHERE documentId = ? ORDER BY pageIndex, rowid',
        [documentId],
      );
      return rows.map((row) => ({ ...row, quads: JSON.parse(row.quads) as number[][] }));
    },

    async findText(query) {
      const searchText = normalizeSearchText(query);
      if (!searchText) return [];
      // Beside min(), SQLite takes the other columns from the row that has the minimum.
      return connection.query<PageMatch>(
        `SELECT documentId, min(pageIndex) AS pageIndex, text AS pageText
         FROM pageTexts WHERE instr(searchText, ?) > 0 GROUP BY documentId`,
        [searchText],
      );
    },
  };
}
