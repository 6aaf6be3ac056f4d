import type { Font, Glyph, GlyphPosition } from 'fontkit/core';

import type { FontName } from '../../services/assetLoader';
import { getMirroredText } from './bidi';
import { removeInvisible } from './characters';
import { type Cluster, type PositionedGlyph, UNITS_PER_EM } from './model';
import { openFont } from './openFont';

const NOTDEF_GLYPH_ID = 0;

/** Latin, Greek and Cyrillic letters, punctuation and currency signs, without combining marks. */
const SIMPLE_TEXT =
  /^[\x20-\u02af\u0370-\u0482\u048a-\u052f\u1e00-\u1fff\u2010-\u2027\u20a0-\u20bf]*$/;

/** Inter has no standard ligatures, and its contextual forms would turn "->" into an arrow. */
const INTER_FEATURES = { calt: false };
const KERNING_ONLY = { calt: false, ccmp: false, locl: false, mark: false, mkmk: false };

/** Shaping composes and decomposes characters; this length is the same before and after. */
function getDecomposedLength(text: string): number {
  return text.normalize('NFKD').length;
}

/** One font file, which turns graphemes into clusters. */
export class Typeface {
  readonly font: Font;
  private readonly isInter: boolean;
  private readonly clustersByPair = new Map<string, Cluster>();

  constructor(
    readonly name: FontName,
    bytes: Uint8Array,
  ) {
    this.font = openFont(bytes);
    this.isInter = name.startsWith('Inter-');
  }

  covers(text: string): boolean {
    return [...removeInvisible(text)].every((character) =>
      this.font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
    );
  }

  toGlyphSpace(fontUnits: number): number {
    return Math.round((fontUnits * UNITS_PER_EM) / this.font.unitsPerEm);
  }

  getAdvance(glyphId: number): number {
    return this.toGlyphSpace(this.font.getGlyph(glyphId).advanceWidth);
  }

  /** Returns clusters in logical order. */
  shape(graphemes: string[], isRightToLeft: boolean): Cluster[] {
    const text = graphemes.join('');
    if (this.isInter && !isRightToLeft && SIMPLE_TEXT.test(text)) {
      return graphemes.map((grapheme, index) => this.shapePair(grapheme, graphemes[index + 1]));
    }
    const { glyphs, positions } = this.font.layout(
      isRightToLeft ? getMirroredText(text) : text,
      this.isInter ? INTER_FEATURES : {},
      null,
      null,
      isRightToLeft ? 'rtl' : 'ltr',
    );
    return this.groupClusters(graphemes, glyphs, positions, isRightToLeft);
  }

  /**
   * In simple text a glyph depends on nothing but the next character. A document has a few
   * hundred distinct pairs, so caching them avoids nearly all of fontkit's slow layout calls.
   */
  private shapePair(character: string, nextCharacter = ''): Cluster {
    const pair = character + nextCharacter;
    let cluster = this.clustersByPair.get(pair);
    if (!cluster) {
      const { glyphs, positions } = this.font.layout(pair, KERNING_ONLY, 'latn');
      cluster = this.createCluster(character, glyphs.slice(0, 1), positions.slice(0, 1));
      this.clustersByPair.set(pair, cluster);
    }
    return cluster;
  }

  /** Ends a cluster wherever a grapheme and a glyph end at the same offset in the text. */
  private groupClusters(
    graphemes: string[],
    visualGlyphs: Glyph[],
    positions: GlyphPosition[],
    isRightToLeft: boolean,
  ): Cluster[] {
    const glyphCount = visualGlyphs.length;
    const glyphLengths = visualGlyphs.map(({ codePoints }) =>
      getDecomposedLength(String.fromCodePoint(...codePoints)),
    );
    if (isRightToLeft) glyphLengths.reverse();

    const clusters: Cluster[] = [];
    let [text, unmatchedLength, start, end] = ['', 0, 0, 0];
    graphemes.forEach((grapheme, index) => {
      const isLast = index === graphemes.length - 1;
      text += grapheme;
      unmatchedLength += getDecomposedLength(grapheme);
      while (end < glyphCount && (isLast || unmatchedLength > 0 || glyphLengths[end] === 0)) {
        unmatchedLength -= glyphLengths[end++] ?? 0;
      }
      if (unmatchedLength !== 0 && !isLast) return;
      const range = isRightToLeft ? [glyphCount - end, glyphCount - start] : [start, end];
      clusters.push(
        this.createCluster(text, visualGlyphs.slice(...range), positions.slice(...range)),
      );
      [text, start] = ['', end];
    });
    return clusters;
  }

  private createCluster(text: string, glyphs: Glyph[], positions: GlyphPosition[]): Cluster {
    const positionedGlyphs: PositionedGlyph[] = [];
    let advance = 0;
    positions.forEach(({ xAdvance, xOffset, yOffset }, index) => {
      const glyph = glyphs[index];
      const isInvisible = !glyph || glyph.id === NOTDEF_GLYPH_ID;
      if (isInvisible) return;
      const x = this.toGlyphSpace(advance + xOffset);
      positionedGlyphs.push({ id: glyph.id, x, y: this.toGlyphSpace(yOffset) });
      advance += xAdvance;
    });
    return { text, width: this.toGlyphSpace(advance), glyphs: positionedGlyphs };
  }
}
