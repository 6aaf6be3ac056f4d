import type { RenderedDocument } from '../../services/renderer';

/** What the Viewer gives to a mode that replaces its reading view. */
export interface ModeProps {
  renderedDocument: RenderedDocument;
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  onRunOcr: () => void;
  onClose: () => void;
}
