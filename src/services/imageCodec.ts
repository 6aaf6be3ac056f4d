export type ImageFormat = 'jpeg' | 'png';

export const DEFAULT_JPEG_QUALITY = 0.9;

export interface ImageFile {
  uri: string;
  widthPx: number;
  heightPx: number;
}

export interface TranscodeOptions {
  format: ImageFormat;
  /** JPEG quality from 0 to 1. Defaults to `DEFAULT_JPEG_QUALITY`. */
  quality?: number;
  /** Output width; the height keeps the proportions. Defaults to the upright source's width. */
  widthPx?: number;
}

export interface ImageCodec {
  /**
   * Writes an upright copy without metadata, which the caller deletes. Transparency is not
   * flattened, so keep images with alpha as PNG. Fails with `unreadableImage`.
   */
  transcode(uri: string, options: TranscodeOptions): Promise<ImageFile>;
}
