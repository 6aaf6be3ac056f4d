PRAGMA user_version = 1;

CREATE TABLE documents (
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
INSERT INTO documents VALUES ('00b68152-8f4f-4126-8cf7-9d22eecd3253', 'Lease', 'Lease.pdf', 2, 3610, 0, 1, 'merge', 1799578286275, 1799578286275, 1799578286258);

CREATE TABLE indexedRevisions (
  documentId TEXT PRIMARY KEY,
  revision TEXT NOT NULL
);
INSERT INTO indexedRevisions VALUES ('00b68152-8f4f-4126-8cf7-9d22eecd3253', '1799578286275-3610');

CREATE TABLE pageTexts (
  documentId TEXT NOT NULL,
  pageIndex INTEGER NOT NULL,
  searchText TEXT NOT NULL,
  text TEXT NOT NULL,
  PRIMARY KEY (documentId, pageIndex)
);
INSERT INTO pageTexts VALUES ('00b68152-8f4f-4126-8cf7-9d22eecd3253', 0, 'cafe lease', 'Café lease');
INSERT INTO pageTexts VALUES ('00b68152-8f4f-4126-8cf7-9d22eecd3253', 1, 'deposit paid', 'Deposit paid');

CREATE TABLE highlights (
  id TEXT PRIMARY KEY,
  documentId TEXT NOT NULL,
  pageIndex INTEGER NOT NULL,
  quads TEXT NOT NULL,
  text TEXT NOT NULL,
  colour TEXT NOT NULL
);
INSERT INTO highlights VALUES ('86609c81-02fa-42ba-8f70-b9f5aafe5715', '00b68152-8f4f-4126-8cf7-9d22eecd3253', 0, '[[72,60,102,60,102,76,72,76]]', 'Café', '#FFD600');

CREATE INDEX highlightsByDocument ON highlights (documentId);
