import type { EncodedImage } from '../core/encodedImage';
import type { Quad, Rotation } from '../core/geometry';
import type { ImageFormat } from './imageCodec';

export const SCAN_FILTERS = ['original', 'color', 'grayscale', 'blackAndWhite'] as const;

export type ScanFilter = (typeof SCAN_FILTERS)[number];

/** How a photo becomes a page. */
export interface ScanSettings {
  /** Fractions of the upright photo's width and height. Null keeps the whole photo. */
  corners: Quad | null;
  /** Applied after cropping. */
  rotation: Rotation;
  filter: ScanFilter;
}

export const UNCHANGED_SETTINGS: ScanSettings = { corners: null, rotation: 0, filter: 'original' };

/** True if `settings` does more than rotate the photo. */
export function changesPixels({ corners, filter }: ScanSettings): boolean {
  return corners !== null || filter !== 'original';
}

export interface RenderScanParams {
  uri: string;
  settings: ScanSettings;
  format: ImageFormat;
  /** Limits the longer side of the result. */
  maxSidePx?: number;
}

/** Each call fails with `unreadableImage`. */
export interface ScanImageCalls {
  /** Returns `ScanSettings.corners`: null unless a page is found with confidence. */
  detectPage(params: { uri: string }): Quad | null;
  /**
   * Returns the offset at which each scan of a JPEG ends. Returns null if the WebView cannot read
   * the file directly, because sending it over the bridge costs more than the search.
   */
  findJpegScanEnds(params: { uri: string }): number[] | null;
  /** The result is opaque, with white behind the photo's transparency. */
  renderScan(params: RenderScanParams): EncodedImage;
  /** Checks the checksums and the compressed rows. Platform decoders accept some damaged files. */
  verifyPng(params: { uri: string }): void;
}
