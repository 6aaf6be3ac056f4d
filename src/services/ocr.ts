import type { EncodedImage } from '../core/encodedImage';
import type { Quad, Rect } from '../core/geometry';

export interface OcrWord {
  text: string;
  /** The bounds of `quad`. */
  box: Rect;
  /** In image pixels. It spans the word's width and its line's height, like a text selection. */
  quad: Quad;
  /** From 0 to 1, on the engine's own scale. */
  confidence: number;
  /** The engine's `confidence` is low enough that a person should check the word. */
  isUncertain: boolean;
  /** The words of a line are consecutive. The order of lines is unspecified. */
  lineIndex: number;
}

export interface OcrResult {
  text: string;
  words: OcrWord[];
}

export interface OcrOptions {
  /** Entries of `listLanguages`, the main language first. */
  languages: readonly string[];
  signal: AbortSignal;
}

/** An on-device text recognition engine. */
export interface Ocr {
  /**
   * - `page`: the engine finds the text anywhere on a page.
   * - `lines`: the engine reads best from one column of evenly sized lines.
   */
  readonly inputLayout: 'page' | 'lines';
  /** BCP 47 tags without a region, such as `de` and `zh-Hans`. */
  listLanguages(): Promise<string[]>;
  /** Reads one image at a time. Fails with `cancelled` or `recognitionFailed`. */
  recognize(pageImage: EncodedImage, options: OcrOptions): Promise<OcrResult>;
}
