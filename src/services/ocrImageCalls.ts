import type { EncodedImage } from '../core/encodedImage';
import type { Quad, Rect, Size } from '../core/geometry';

/** What a page is made of. Watermarks and annotations are left out. */
export interface PageContent {
  /** The share of the page that images cover, from 0 to 1. */
  imageCoverage: number;
  pathCount: number;
  /** Different words of digital text, whether visible or not. */
  distinctWordCount: number;
  hasInvisibleText: boolean;
}

/**
 * The other modes are for a scan that is illegible in the `normal` one.
 * - `crosswise`: a quarter turn from the direction in which its lines appear to run.
 * - `blurred`: joins the dots of dot-matrix print and the fragments of worn print.
 */
export type PreparationMode = 'normal' | 'crosswise' | 'blurred';

export interface ScanReference {
  pageIndex: number;
  mode: PreparationMode;
}

export interface LineMetrics {
  /** The distance from the top of the line's quad. */
  baseline: number;
  /** The height of capitals and ascenders. */
  letterHeight: number;
}

/** A line of print, or the part of one between wide gaps. */
export interface ScanLine {
  quad: Quad;
  /** Letters that touch count as one. */
  blobCount: number;
  metrics: LineMetrics;
  /** They apply instead if the line is upside down. */
  flippedMetrics: LineMetrics;
}

/**
 * The prepared scan is a flat, evenly lit copy of the page's image in which lines are horizontal.
 * Sizes and quads are in its pixels.
 */
export interface ScanLayout {
  size: Size;
  /** The 3x3 homography, row by row, from the prepared scan to displayed coordinates. */
  toDisplayed: number[];
  lines: ScanLine[];
}

/** All but `none` also stretch the contrast of a line of print. */
export type TileFilter = 'none' | 'contrast' | 'smooth' | 'sharpen';

/** A part of the prepared scan, and its position on the image that the engine reads. */
export interface Tile {
  source: Quad;
  target: Rect;
  filter: TileFilter;
  /** Erases the slash or dot inside zeros. */
  opensZeros?: boolean;
}

export interface Mosaic {
  size: Size;
  tiles: Tile[];
}

export interface OcrDocumentCalls {
  inspectPageContent(params: { pageIndex: number }): PageContent;
  analyzeScan(params: ScanReference): ScanLayout;
  renderMosaic(params: ScanReference & Mosaic): EncodedImage;
}
