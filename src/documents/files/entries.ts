import { v4 as createUuid } from 'uuid';

import type { FileInfo } from '../../services/fileSystem';
import type { CatalogEntry } from '../catalog';
import { getDocumentName } from '../fileNames';
import type { Document, DocumentSource } from '../model';

/** What opening a PDF tells about it. */
export type PdfSummary = Pick<Document, 'pageCount' | 'isProtected'>;

export function hasSameContent(entry: CatalogEntry, file: FileInfo): boolean {
  return entry.sizeBytes === file.sizeBytes && entry.fileModifiedAt === file.modifiedAt;
}

export function createEntry(
  file: FileInfo,
  { pageCount, isProtected }: PdfSummary,
  source: DocumentSource,
  createdAt: number,
): CatalogEntry {
  return {
    id: createUuid(),
    name: getDocumentName(file.name),
    filePath: file.name,
    pageCount,
    sizeBytes: file.sizeBytes,
    isProtected,
    hasTextLayer: false,
    source,
    createdAt,
    modifiedAt: createdAt,
    fileModifiedAt: file.modifiedAt,
  };
}

export function reviseEntry(
  entry: CatalogEntry,
  file: FileInfo,
  { pageCount, isProtected }: PdfSummary,
): CatalogEntry {
  return {
    ...entry,
    pageCount,
    isProtected,
    sizeBytes: file.sizeBytes,
    modifiedAt: Math.max(file.modifiedAt, entry.modifiedAt + 1),
    fileModifiedAt: file.modifiedAt,
  };
}

export function renameEntry(entry: CatalogEntry, fileName: string): CatalogEntry {
  return { ...entry, name: getDocumentName(fileName), filePath: fileName };
}
