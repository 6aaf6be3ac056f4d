import type { PDFContext, PDFDict } from '@cantoo/pdf-lib';
import type { Subset } from 'fontkit/core';

import { getBoundingRect } from '../../core/geometry';
import { embedCidFont, formatHex } from '../cidFont';
import { appendCompositeGlyphs, type CompositeGlyph } from './compositeGlyphs';
import { ASCENT, type Cluster, DESCENT, type PositionedGlyph, UNITS_PER_EM } from './model';
import type { Typeface } from './typeface';

const MAX_CID = 0xffff;
const MARK = /^\p{Mark}$/u;
/** Readers split a word at a mark that is much narrower or wider than this. */
const MARK_CELL_WIDTH = 110;
const SPACE_CODE_POINT = 0x20;

/** What one character code draws, is extracted as, and advances by. */
interface Cell {
  glyphs: PositionedGlyph[];
  text: string;
  width: number;
}

function getPlainGlyphId(glyphs: PositionedGlyph[]): number | undefined {
  const [glyph] = glyphs;
  return glyphs.length === 1 && glyph?.x === 0 && glyph.y === 0 ? glyph.id : undefined;
}

/** Shares a cluster's advance between its characters. */
function divideAdvance(advance: number, texts: string[]): number[] {
  const markCount = texts.filter((text) => MARK.test(text)).length;
  const evenWidth = Math.floor(advance / texts.length);
  const markWidth = Math.min(evenWidth, MARK_CELL_WIDTH);
  const letterWidth = Math.floor((advance - markCount * markWidth) / (texts.length - markCount));
  return texts.map((text) => (MARK.test(text) ? markWidth : letterWidth));
}

/** A subset's name starts with six capital letters that set it apart from other subsets. */
function createSubsetTag(cells: Cell[]): string {
  const hash = cells.reduce(
    (value, { glyphs }) => (value * 31 + (glyphs[0]?.id ?? 0)) % 26 ** 6,
    0,
  );
  const getLetter = (index: number) =>
    String.fromCharCode(65 + (Math.floor(hash / 26 ** index) % 26));
  return [0, 1, 2, 3, 4, 5].map(getLetter).join('');
}

/**
 * The part of a typeface that one PDF uses.
 *
 * A cluster of several glyphs, such as a Devanagari syllable or a letter with marks, is embedded as
 * one composite glyph. Every character code then has exactly one text in the ToUnicode map, which
 * all readers honor; ActualText is ignored by some and misplaced by PDFium.
 */
export class FontSubset {
  private readonly cells: Cell[] = [];
  private readonly codesByCell = new Map<string, string>();
  private readonly blankGlyphs: PositionedGlyph[];

  constructor(
    private readonly typeface: Typeface,
    readonly resourceName: string,
  ) {
    this.blankGlyphs = [{ id: typeface.font.glyphForCodePoint(SPACE_CODE_POINT).id, x: 0, y: 0 }];
  }

  /** Returns the elements of a TJ array that draw `cluster` and advance by its width. */
  encodeCluster({ text, width, glyphs }: Cluster, isRightToLeft: boolean): string {
    // Readers reverse right-to-left text by character, even within one code's text. So each
    // character gets a code, in visual order, and the first of them draws the whole cluster.
    const texts = isRightToLeft ? [...text].reverse() : [text];
    const glyphId = getPlainGlyphId(glyphs);
    const advance = glyphId === undefined ? Math.max(width, 0) : this.typeface.getAdvance(glyphId);
    const cellWidths = divideAdvance(advance, texts);
    const codes = texts.map((cellText, index) => {
      const cellGlyphs = index === 0 && glyphs.length > 0 ? glyphs : this.blankGlyphs;
      return this.encodeCell({ glyphs: cellGlyphs, text: cellText, width: cellWidths[index] ?? 0 });
    });
    const adjustment = cellWidths.reduce((sum, cellWidth) => sum + cellWidth, -width);
    return codes.join('') + (adjustment === 0 ? '' : adjustment);
  }

  embed(context: PDFContext): PDFDict {
    const { typeface, cells } = this;
    const subset = typeface.font.createSubset();
    const composites: CompositeGlyph[] = [];
    const references = cells.map((cell) => {
      const glyphId = getPlainGlyphId(cell.glyphs);
      return glyphId === undefined
        ? { isComposite: true, index: composites.push(this.createComposite(cell, subset)) - 1 }
        : { isComposite: false, index: subset.includeGlyph(glyphId) };
    });
    const { program, firstGlyphId } = appendCompositeGlyphs(subset.encode(), composites);
    const glyphIds = references.map(
      ({ isComposite, index }) => index + (isComposite ? firstGlyphId : 0),
    );

    const { capHeight, italicAngle } = typeface.font;
    // PDFium sizes selections by this box, and a whole CJK font's is three lines high.
    const [left, bottom, right, top] = this.getBounds(cells.flatMap((cell) => cell.glyphs));
    return embedCidFont(context, {
      name: `${createSubsetTag(cells)}+${typeface.name}`,
      program,
      glyphs: cells.map(({ text, width }, index) => ({
        text,
        width,
        glyphId: glyphIds[index] ?? 0,
      })),
      metrics: {
        FontBBox: [left, Math.min(bottom, -DESCENT), right, Math.max(top, ASCENT)],
        ItalicAngle: italicAngle,
        Ascent: ASCENT,
        Descent: -DESCENT,
        CapHeight: typeface.toGlyphSpace(capHeight),
      },
    });
  }

  private encodeCell(cell: Cell): string {
    const key = JSON.stringify(cell);
    let code = this.codesByCell.get(key);
    if (!code) {
      const cid = this.cells.push(cell);
      if (cid > MAX_CID) throw new RangeError(`${this.typeface.name} needs over ${MAX_CID} CIDs`);
      code = `<${formatHex(cid)}>`;
      this.codesByCell.set(key, code);
    }
    return code;
  }

  /** Returns the box around `glyphs` in glyph space. */
  private getBounds(glyphs: PositionedGlyph[]): CompositeGlyph['bounds'] {
    const { typeface } = this;
    const corners = glyphs.flatMap(({ id, x, y }) => {
      const { minX, minY, maxX, maxY } = typeface.font.getGlyph(id).cbox;
      if (!Number.isFinite(minX)) return [{ x, y }];
      return [
        { x: x + typeface.toGlyphSpace(minX), y: y + typeface.toGlyphSpace(minY) },
        { x: x + typeface.toGlyphSpace(maxX), y: y + typeface.toGlyphSpace(maxY) },
      ];
    });
    const { x, y, width, height } = getBoundingRect(corners);
    return [x, y, x + width, y + height];
  }

  private createComposite({ glyphs, width }: Cell, subset: Subset): CompositeGlyph {
    const { unitsPerEm } = this.typeface.font;
    const toFontUnits = (value: number) => Math.round((value * unitsPerEm) / UNITS_PER_EM);
    const [left, bottom, right, top] = this.getBounds(glyphs);
    return {
      advance: toFontUnits(width),
      bounds: [toFontUnits(left), toFontUnits(bottom), toFontUnits(right), toFontUnits(top)],
      components: glyphs.map(({ id, x, y }) => ({
        glyphId: subset.includeGlyph(id),
        x: toFontUnits(x),
        y: toFontUnits(y),
      })),
    };
  }
}
