import type { EncodedImage } from '../../src/core/encodedImage';
import type { ImageFormat } from '../../src/services/imageCodec';
import type { CallParams, CallResult } from '../../src/services/renderer';
import type { PdfiumDocument } from './pdfium/document';

/** Four bytes per pixel, rows from the top, alpha not premultiplied. */
export interface RgbaImage {
  data: Uint8ClampedArray<ArrayBuffer>;
  width: number;
  height: number;
}

/** What differs between the WebView's worker and Node. */
export interface WorkerContext {
  /** Reads any URI that the app's `FileSystem` reads. Fails with `fileMissing`. */
  readFile(uri: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Resolves to null if the file would have to cross the bridge as base64. */
  readFileDirectly(uri: string): Promise<ArrayBuffer | null>;
  /**
   * Applies the EXIF orientation, and scales the image down if its longer side exceeds
   * `maxSidePx`. Fails with `unreadableImage`.
   */
  decodeImage(bytes: Uint8Array<ArrayBuffer>, maxSidePx?: number): Promise<RgbaImage>;
  /** `quality`, from 0 to 1, applies to JPEG. */
  encodeImage(image: RgbaImage, format: ImageFormat, quality?: number): Promise<EncodedImage>;
}

export interface DocumentContext extends WorkerContext {
  document: PdfiumDocument;
}

type Handlers<Calls, Context> = {
  [Name in keyof Calls]: (
    params: CallParams<Calls[Name]>,
    context: Context,
  ) => CallResult<Calls[Name]> | Promise<CallResult<Calls[Name]>>;
};

export type DocumentHandlers<Calls> = Handlers<Calls, DocumentContext>;
export type ImageHandlers<Calls> = Handlers<Calls, WorkerContext>;
