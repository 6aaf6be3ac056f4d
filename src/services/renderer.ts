import type { EncodedImage } from '../core/encodedImage';
import type { Rect, Size } from '../core/geometry';
import type { PageWord } from '../core/pageWords';
import type { ImageFormat } from './imageCodec';
import type { OcrDocumentCalls } from './ocrImageCalls';
import type { ScanImageCalls } from './scanImageCalls';

export interface RenderOptions {
  widthPx: number;
  format: ImageFormat;
  /** JPEG quality from 0 to 1. */
  quality?: number;
  /** Part of the page in displayed coordinates. Defaults to the whole page. */
  region?: Rect;
  /** Leaves out Highlight annotations, for a screen that draws them itself. */
  hidesHighlights?: boolean;
}

interface PageParams {
  pageIndex: number;
}

export interface PageCalls {
  getPageSizes(params: null): Size[];
  renderPage(params: PageParams & RenderOptions): EncodedImage;
  getPageWords(params: PageParams): PageWord[];
  getPageText(params: PageParams): string;
  /**
   * The `text` of `createSearchableText` for the pages from `startIndex` up to `endIndex`, exclusive.
   * Stops early, after at least one page, so that other calls can run. A damaged page is empty.
   */
  getSearchableTexts(params: { startIndex: number; endIndex: number }): string[];
}

/**
 * Functions that run in the renderer's worker on an open document. Parameters and results are
 * JSON. A call is repeated if the renderer restarts, so it must not depend on an earlier call.
 */
export type DocumentCalls = PageCalls & OcrDocumentCalls;

/** Like `DocumentCalls`, for functions that need no document. */
export type ImageCalls = ScanImageCalls;

export type CallParams<Call> = Call extends (params: infer Params) => unknown ? Params : never;
export type CallResult<Call> = Call extends (params: never) => infer Result
  ? Awaited<Result>
  : never;

/** The renderer runs one call at a time, the highest priority first. */
export type CallPriority = 'high' | 'normal' | 'low';

export interface CallOptions {
  /** `high` for what is on screen, `low` for background work. Defaults to `normal`. */
  priority?: CallPriority;
  /** Rejects the call with `cancelled`; a call that has not started never runs. */
  signal?: AbortSignal;
}

export type CallFunction<Calls> = <Name extends keyof Calls & string>(
  name: Name,
  params: CallParams<Calls[Name]>,
  options?: CallOptions,
) => Promise<CallResult<Calls[Name]>>;

export interface RenderedDocument {
  /** Displayed size of each page, in points. */
  readonly pageSizes: readonly Size[];
  renderPage(
    pageIndex: number,
    options: RenderOptions,
    callOptions?: CallOptions,
  ): Promise<EncodedImage>;
  /** Digital and recognized words in reading order. */
  getPageWords(pageIndex: number, callOptions?: CallOptions): Promise<PageWord[]>;
  /** `joinWords` of the page's words, without the cost of transferring their geometry. */
  getPageText(pageIndex: number, callOptions?: CallOptions): Promise<string>;
  call: CallFunction<DocumentCalls>;
  /** Rejects unfinished and later calls with `cancelled`. Never fails. */
  close(): Promise<void>;
}

export interface Renderer {
  /**
   * Fails with `passwordRequired`, `incorrectPassword`, `unsupportedEncryption`, `fileMissing`,
   * `damagedPdf` or `rendererUnavailable`.
   */
  openDocument(
    uri: string,
    password?: string,
    callOptions?: CallOptions,
  ): Promise<RenderedDocument>;
  call: CallFunction<ImageCalls>;
}
