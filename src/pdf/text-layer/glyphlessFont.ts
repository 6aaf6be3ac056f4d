import type { PDFContext, PDFRef } from '@cantoo/pdf-lib';

import { embedCidFont } from '../cidFont';
import { ASCENT, DESCENT } from './model';

const FONT_NAME = 'SheafGlyphless';
const UNITS_PER_EM = 1000;
const GLYPH_WIDTH = 500;
const SPACE_WIDTH = 200;
const TOP = Math.round(ASCENT * UNITS_PER_EM);
const BOTTOM = -Math.round(DESCENT * UNITS_PER_EM);
const BOUNDS = [0, BOTTOM, GLYPH_WIDTH, TOP];
const CHECKSUM_TOTAL = 0xb1b0afba;

const createZeros = (count: number) => new Array<number>(count).fill(0);
const encodeTag = (tag: string) =>
  [0, 2].map((i) => (tag.charCodeAt(i) << 8) | tag.charCodeAt(i + 1));

/**
 * One contour of two points. It encloses no area, but has the bounds without which PDFium
 * ignores a word of one character.
 */
const OUTLINE = [1, ...BOUNDS, 1, 0, 0x0101, 0, GLYPH_WIDTH, BOTTOM, TOP - BOTTOM];

/** The tables that PDF requires of a TrueType font, as 16-bit fields. Glyph 0 is empty. */
// prettier-ignore
const TABLES: Record<string, number[]> = {
  glyf: OUTLINE,
  // Version, revision, checksum adjustment, magic number, flags, em size, dates, bounds, style,
  // smallest size, direction, offset format, glyph format.
  head: [1, 0, 1, 0, 0, 0, 0x5f0f, 0x3cf5, 3, UNITS_PER_EM, ...createZeros(8), ...BOUNDS, 0, 8, 2, 0, 0],
  // Version, vertical metrics, horizontal extremes, caret, reserved fields, metric count.
  hhea: [1, 0, TOP, BOTTOM, 0, GLYPH_WIDTH, 0, 0, GLYPH_WIDTH, 1, 0, 0, ...createZeros(5), 2],
  hmtx: [GLYPH_WIDTH, 0, GLYPH_WIDTH, 0],
  loca: [0, 0, OUTLINE.length],
  // Version, glyph count, points, contours, composite limits, zones, hinting limits.
  maxp: [1, 0, 2, 2, 1, 0, 0, 1, ...createZeros(8)],
};

function computeChecksum(fields: readonly number[]): number {
  return fields.reduce(
    (sum, field, i) => (sum + (field & 0xffff) * (i % 2 ? 1 : 0x10000)) >>> 0,
    0,
  );
}

function buildGlyphlessProgram(): Uint8Array {
  const tables = Object.entries(TABLES);
  // Version, table count and the three binary search parameters for that count.
  const directory = [1, 0, tables.length, 64, 2, 32];
  const bodyStart = directory.length + 8 * tables.length;
  const body: number[] = [];
  let headOffset = 0;
  for (const [tag, table] of tables) {
    const [offset, checksum] = [2 * (bodyStart + body.length), computeChecksum(table)];
    if (tag === 'head') headOffset = offset;
    directory.push(...encodeTag(tag), checksum >>> 16, checksum, 0, offset, 0, 2 * table.length);
    body.push(...table, ...createZeros(table.length % 2));
  }
  const fields = [...directory, ...body];
  const program = new DataView(new ArrayBuffer(2 * fields.length));
  fields.forEach((field, index) => program.setUint16(2 * index, field));
  program.setUint32(headOffset + 8, CHECKSUM_TOTAL - computeChecksum(fields));
  return new Uint8Array(program.buffer);
}

function getCharacterWidth(character: string): number {
  return character === ' ' ? SPACE_WIDTH : GLYPH_WIDTH;
}

/** Returns the width of `text` as a multiple of the font size. */
export function measureText(text: string): number {
  const widths = Array.from(text, getCharacterWidth);
  return widths.reduce((sum, width) => sum + width, 0) / UNITS_PER_EM;
}

/** Embeds a font that draws nothing, in which `characters[index]` has CID `index + 1`. */
export function embedGlyphlessFont(context: PDFContext, characters: readonly string[]): PDFRef {
  const font = embedCidFont(context, {
    name: FONT_NAME,
    program: buildGlyphlessProgram(),
    glyphs: characters.map((text) => ({ glyphId: 1, text, width: getCharacterWidth(text) })),
    metrics: { FontBBox: BOUNDS, ItalicAngle: 0, Ascent: TOP, Descent: BOTTOM, CapHeight: TOP },
  });
  return context.register(font);
}
