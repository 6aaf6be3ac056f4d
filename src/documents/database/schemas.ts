export interface Schema {
  fileName: string;
  /** Entry N upgrades `user_version` N to N + 1. Append; never edit a released entry. */
  migrations: readonly string[];
  /** Tables whose readable rows are carried over when a corrupt file is rebuilt. */
  salvagedTables: readonly string[];
}

/** Everything here can be derived again from the PDF files. */
export const INDEX_SCHEMA: Schema = {
  fileName: 'index.db',
  salvagedTables: ['documents'],
  migrations: [
    `CREATE TABLE documents (
       id TEXT PRIMARY KEY,
       name TEXT NOT NULL,
       filePath TEXT NOT NULL UNIQUE,
       pageCount INTEGER NOT NULL,
       sizeBytes INTEGER NOT NULL,
       isProtected INTEGER NOT NULL,
       hasTextLayer INTEGER NOT NULL,
       source TEXT NOT NULL,
       createdAt INTEGER NOT NULL,
       modifiedAt INTEGER NOT NULL,
       fileModifiedAt INTEGER NOT NULL
     );
     CREATE TABLE indexedRevisions (
       documentId TEXT PRIMARY KEY,
       revision TEXT NOT NULL
     );
     CREATE TABLE pageTexts (
       documentId TEXT NOT NULL,
       pageIndex INTEGER NOT NULL,
       searchText TEXT NOT NULL,
       text TEXT NOT NULL,
       PRIMARY KEY (documentId, pageIndex)
     );
     CREATE TABLE highlights (
       id TEXT PRIMARY KEY,
       documentId TEXT NOT NULL,
       pageIndex INTEGER NOT NULL,
       quads TEXT NOT NULL,
       text TEXT NOT NULL,
       colour TEXT NOT NULL
     );
     CREATE INDEX highlightsByDocument ON highlights (documentId);`,
  ],
};

/** Data that exists nowhere else. It has its own file, so a corrupt index cannot affect it. */
export const USER_DATA_SCHEMA: Schema = {
  fileName: 'user-data.db',
  salvagedTables: ['drafts', 'signatures'],
  migrations: [
    `CREATE TABLE drafts (
       id TEXT PRIMARY KEY,
       title TEXT NOT NULL,
       bodyHtml TEXT NOT NULL,
       pageSize TEXT NOT NULL,
       margin TEXT NOT NULL,
       origin TEXT NOT NULL,
       updatedAt INTEGER NOT NULL
     );
     CREATE TABLE signatures (
       id TEXT PRIMARY KEY,
       strokes TEXT NOT NULL,
       colour TEXT NOT NULL,
       pngPath TEXT NOT NULL,
       createdAt INTEGER NOT NULL
     );`,
  ],
};
