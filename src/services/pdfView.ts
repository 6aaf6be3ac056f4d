import type { ComponentType } from 'react';

/** The reading view of a PDF. It fills its parent; give it a new key when the file changes. */
export interface PdfViewProps {
  uri: string;
  password?: string;
  /** The view scrolls to this page whenever it differs from the last one reported. */
  pageIndex: number;
  /** The view draws the buttons itself, because only it knows the zoom. */
  hidesZoomButtons: boolean;
  onPageChange: (pageIndex: number) => void;
  onTap: () => void;
  /** The file cannot be shown. */
  onError: (error: unknown) => void;
}

export type PdfView = ComponentType<PdfViewProps>;
