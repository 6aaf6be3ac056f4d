import type { Point } from '../core/geometry';
import type { MarginName } from '../core/margins';
import type { PageSizeName } from '../core/pageSizes';

// Dates are milliseconds since the epoch.

export type DocumentSource =
  'text' | 'voice' | 'images' | 'import' | 'merge' | 'split' | 'compress';

export interface Document {
  id: string;
  /** The file name without its extension. */
  name: string;
  /** Relative to the documents directory, whose location can change between launches. */
  filePath: string;
  /** 0 if the file is damaged, or locked in a way that hides the count. */
  pageCount: number;
  sizeBytes: number;
  /** The file needs a password to open. */
  isProtected: boolean;
  /** At least one page has digital or recognized text. */
  hasTextLayer: boolean;
  source: DocumentSource;
  createdAt: number;
  modifiedAt: number;
}

export interface TextDraft {
  id: string;
  title: string;
  bodyHtml: string;
  pageSize: PageSizeName;
  margin: MarginName;
  origin: 'typed' | 'dictated';
  updatedAt: number;
}

export interface Highlight {
  id: string;
  documentId: string;
  pageIndex: number;
  /** One entry of eight numbers per line. */
  quads: number[][];
  text: string;
  colour: string;
}

export interface Signature {
  id: string;
  strokes: Point[][];
  colour: string;
  /** Relative to the private directory. */
  pngPath: string;
  createdAt: number;
}

/** Changes whenever the document's content changes. A rename keeps it. */
export function getRevision({ modifiedAt, sizeBytes }: Document): string {
  return `${modifiedAt}-${sizeBytes}`;
}

export function isDamaged({ pageCount, isProtected }: Document): boolean {
  return pageCount === 0 && !isProtected;
}
