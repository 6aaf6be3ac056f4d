import type { Quad, Rect, Size } from '../core/geometry';
import type { ImageFormat } from './imageCodec';

export interface PageWord {
  text: string;
  /** Displayed coordinates. */
  quad: Quad;
  /** Index of the word's line on its page. */
  lineIndex: number;
  /** False between adjacent CJK characters, which are separate words. */
  hasSpaceAfter: boolean;
}

export interface RenderOptions {
  widthPx: number;
  format: ImageFormat;
  /** Part of the page in displayed coordinates. Defaults to the whole page. */
  region?: Rect;
}

export interface EncodedImage {
  base64: string;
  format: ImageFormat;
  widthPx: number;
  heightPx: number;
}

export interface RenderedDocument {
  /** Displayed size of each page, in points. */
  readonly pageSizes: readonly Size[];
  renderPage(pageIndex: number, options: RenderOptions): Promise<EncodedImage>;
  /** Digital and recognized words in reading order. */
  getPageWords(pageIndex: number): Promise<PageWord[]>;
  close(): Promise<void>;
}

export interface Renderer {
  /** Fails with `passwordRequired`, `incorrectPassword`, `damagedPdf` or `rendererUnavailable`. */
  openDocument(uri: string, password?: string): Promise<RenderedDocument>;
}
