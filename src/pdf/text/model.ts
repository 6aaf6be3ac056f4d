import type { Typeface } from './typeface';

/** Glyph measurements are integers in PDF glyph space: thousandths of the font size, y up. */
export const UNITS_PER_EM = 1000;

/** Inter's vertical metrics. Fallback fonts share them, so lines and selections have one height. */
export const ASCENT = 969;
export const DESCENT = 241;

export interface TextStyle {
  isBold?: boolean;
  isItalic?: boolean;
}

export interface TextSpan extends TextStyle {
  text: string;
}

export interface PositionedGlyph {
  id: number;
  /** Offset from the left end of the cluster's baseline. */
  x: number;
  y: number;
}

/** The smallest piece of text that has glyphs of its own, such as a letter, ligature or syllable. */
export interface Cluster {
  text: string;
  /** Includes kerning with the next cluster. */
  width: number;
  glyphs: PositionedGlyph[];
}

/** A typeface and the effects that stand in for styles that its family lacks. */
export interface StyledFont {
  typeface: Typeface;
  hasSyntheticBold: boolean;
  hasSyntheticItalic: boolean;
}

/** Shaped text in one font and direction. Equal words share one run. */
export interface GlyphRun {
  font: StyledFont;
  /** Bidi embedding level; odd levels read right to left. */
  level: number;
  /** In logical order. */
  clusters: Cluster[];
  width: number;
}

/** Measurements are in points. */
export interface TextLine {
  /** From left to right. */
  runs: GlyphRun[];
  fontSize: number;
  width: number;
  ascent: number;
  /** Positive distance below the baseline. */
  descent: number;
  /** The direction of the line's paragraph. */
  isRightToLeft: boolean;
}

export function sumWidths(items: readonly { width: number }[]): number {
  let width = 0;
  for (const item of items) width += item.width;
  return width;
}

export function createRun(font: StyledFont, level: number, clusters: Cluster[]): GlyphRun {
  return { font, level, clusters, width: sumWidths(clusters) };
}
