import type { PDFContext, PDFRef } from '@cantoo/pdf-lib';

import type { FontName } from '../../services/assetLoader';
import { formatOperand, formatOperands } from '../numberFormat';
import { toName } from '../objects';
import { FontSubset } from './fontSubset';
import { type Cluster, type GlyphRun, type StyledFont, type TextLine, UNITS_PER_EM } from './model';
import type { Typeface } from './typeface';

/** Relative to the font size. */
export const SYNTHETIC_BOLD_STROKE_WIDTH = 0.035;
export const SYNTHETIC_ITALIC_SKEW = 0.17;
const FILL_AND_STROKE_MODE = 2;

/** Turns lines into content stream operators, and embeds the glyphs that they use in one PDF. */
export class TextPainter {
  /** The value for `/Font` in the resources of each stream that shows this painter's lines. */
  readonly fontResources: PDFRef;
  private readonly subsets = new Map<FontName, FontSubset>();
  private readonly encodedRuns = new WeakMap<GlyphRun, string>();
  private readonly encodedClusters = new WeakMap<Cluster, string>();

  constructor(private readonly context: PDFContext) {
    this.fontResources = context.nextRef();
  }

  /**
   * Returns operators that draw `line` with the left end of its baseline at `x`, `y` (y up).
   * Synthetic bold is stroked, so set the stroke color to the fill color.
   */
  drawLine({ runs, fontSize }: TextLine, x: number, y: number): string {
    let output = '';
    let offset = 0;
    let font: StyledFont | undefined;
    for (const run of runs) {
      if (run.font !== font) {
        if (font) output += ']TJ ET Q\n';
        font = run.font;
        output += this.beginText(font, fontSize, x + (offset * fontSize) / UNITS_PER_EM, y);
      }
      output += this.encodeRun(run);
      offset += run.width;
    }
    return font ? `${output}]TJ ET Q\n` : '';
  }

  /** Call once, after the last `drawLine`. */
  embedFonts(): void {
    const fonts = this.context.obj({});
    for (const subset of this.subsets.values()) {
      fonts.set(toName(subset.resourceName), this.context.register(subset.embed(this.context)));
    }
    this.context.assign(this.fontResources, fonts);
  }

  private beginText(font: StyledFont, fontSize: number, x: number, y: number): string {
    const skew = font.hasSyntheticItalic ? SYNTHETIC_ITALIC_SKEW * fontSize : 0;
    const stroke = font.hasSyntheticBold
      ? `${formatOperand(SYNTHETIC_BOLD_STROKE_WIDTH * fontSize)} w 1 j ${FILL_AND_STROKE_MODE} Tr `
      : '';
    const matrix = formatOperands([fontSize, 0, skew, fontSize, x, y]);
    return `q BT ${stroke}/${this.getSubset(font.typeface).resourceName} 1 Tf ${matrix} Tm[`;
  }

  private encodeRun(run: GlyphRun): string {
    let encodedRun = this.encodedRuns.get(run);
    if (encodedRun === undefined) {
      const subset = this.getSubset(run.font.typeface);
      const isRightToLeft = run.level % 2 === 1;
      const codes = run.clusters.map((cluster) => {
        const code =
          this.encodedClusters.get(cluster) ?? subset.encodeCluster(cluster, isRightToLeft);
        this.encodedClusters.set(cluster, code);
        return code;
      });
      encodedRun = (isRightToLeft ? codes.reverse() : codes).join('').replace(/></g, '');
      this.encodedRuns.set(run, encodedRun);
    }
    return encodedRun;
  }

  private getSubset(typeface: Typeface): FontSubset {
    let subset = this.subsets.get(typeface.name);
    if (!subset) {
      subset = new FontSubset(typeface, `F${this.subsets.size + 1}`);
      this.subsets.set(typeface.name, subset);
    }
    return subset;
  }
}
