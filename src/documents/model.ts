import type { Point } from '../core/geometry';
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
  pageCount: number;
  sizeBytes: number;
  isProtected: boolean;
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
  margin: 'narrow' | 'normal' | 'wide';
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
  /** Relative to the private directory. */
  pngPath: string;
  createdAt: number;
}
