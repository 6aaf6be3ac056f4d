import { type PDFContext, type PDFRef, PDFString } from '@cantoo/pdf-lib';
import type { Subset } from 'fontkit/core';

import { ASCENT, DESCENT } from './model';
import type { Typeface } from './typeface';

const SYMBOLIC_FLAG = 4;
const STEM_WIDTH = 80;
const MAX_CMAP_BLOCK_LENGTH = 100;
const MAX_CID = 0xffff;
const SPACE_CODE_POINT = 0x20;

function formatHex(value: number): string {
  return value.toString(16).padStart(4, '0');
}

/** Returns `text` as the digits of a UTF-16BE hexadecimal string. */
export function encodeUtf16Hex(text: string): string {
  return text
    .split('')
    .map((codeUnit) => formatHex(codeUnit.charCodeAt(0)))
    .join('');
}

function buildToUnicodeCMap(texts: string[]): string {
  const entries = texts.map((text, index) => `<${formatHex(index + 1)}> <${encodeUtf16Hex(text)}>`);
  const blocks: string[] = [];
  for (let start = 0; start < entries.length; start += MAX_CMAP_BLOCK_LENGTH) {
    const block = entries.slice(start, start + MAX_CMAP_BLOCK_LENGTH);
    blocks.push(`${block.length} beginbfchar\n${block.join('\n')}\nendbfchar`);
  }
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...blocks,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

/** A subset's name starts with six capital letters that set it apart from other subsets. */
function createSubsetTag(glyphIds: number[]): string {
  const hash = glyphIds.reduce((value, glyphId) => (value * 31 + glyphId) % 26 ** 6, 0);
  const getLetter = (index: number) =>
    String.fromCharCode(65 + (Math.floor(hash / 26 ** index) % 26));
  return [0, 1, 2, 3, 4, 5].map(getLetter).join('');
}

/**
 * The part of a typeface that one PDF uses. Each combination of glyph, text and width has its own
 * CID, so a glyph that stands for several different characters is always extracted correctly.
 */
export class FontSubset {
  readonly blankGlyphId: number;
  private readonly codes = new Map<string, string>();
  /** CID 0 is reserved, so the entry at `index` has CID `index + 1`. */
  private readonly entries: { glyphId: number; text: string; width: number }[] = [];

  constructor(
    readonly typeface: Typeface,
    readonly resourceName: string,
    readonly ref: PDFRef,
  ) {
    this.blankGlyphId = typeface.font.glyphForCodePoint(SPACE_CODE_POINT).id;
  }

  /** Returns the hexadecimal string that draws the glyph, reads as `text` and advances `width`. */
  encodeGlyph(glyphId: number, text: string, width: number): string {
    const key = `${glyphId} ${width} ${text}`;
    let code = this.codes.get(key);
    if (!code) {
      const cid = this.entries.push({ glyphId, text, width });
      if (cid > MAX_CID) throw new RangeError(`${this.typeface.name} needs over ${MAX_CID} CIDs`);
      code = `<${formatHex(cid)}>`;
      this.codes.set(key, code);
    }
    return code;
  }

  embed(context: PDFContext): void {
    const { entries } = this;
    const subset = this.typeface.font.createSubset();
    const cidToGid = new DataView(new ArrayBuffer(2 * (entries.length + 1)));
    entries.forEach(({ glyphId }, index) => {
      cidToGid.setUint16(2 * (index + 1), subset.includeGlyph(glyphId));
    });
    const name = `${createSubsetTag(entries.map((entry) => entry.glyphId))}+${this.typeface.name}`;
    const cidFont = context.obj({
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont: name,
      CIDSystemInfo: {
        Registry: PDFString.of('Adobe'),
        Ordering: PDFString.of('Identity'),
        Supplement: 0,
      },
      FontDescriptor: this.embedDescriptor(context, name, subset),
      W: [1, entries.map((entry) => entry.width)],
      CIDToGIDMap: context.register(context.flateStream(new Uint8Array(cidToGid.buffer))),
    });
    const toUnicode = buildToUnicodeCMap(entries.map((entry) => entry.text));
    const font = context.obj({
      Type: 'Font',
      Subtype: 'Type0',
      BaseFont: name,
      Encoding: 'Identity-H',
      DescendantFonts: [context.register(cidFont)],
      ToUnicode: context.register(context.flateStream(toUnicode)),
    });
    context.assign(this.ref, font);
  }

  private embedDescriptor(context: PDFContext, name: string, subset: Subset): PDFRef {
    const { typeface } = this;
    const { bbox, capHeight, italicAngle } = typeface.font;
    const program = subset.encode();
    const corners = [bbox.minX, bbox.minY, bbox.maxX, bbox.maxY];
    const descriptor = context.obj({
      Type: 'FontDescriptor',
      FontName: name,
      Flags: SYMBOLIC_FLAG,
      FontBBox: corners.map((value) => typeface.toGlyphSpace(value)),
      ItalicAngle: italicAngle,
      Ascent: ASCENT,
      Descent: -DESCENT,
      CapHeight: typeface.toGlyphSpace(capHeight),
      StemV: STEM_WIDTH,
      FontFile2: context.register(context.flateStream(program, { Length1: program.length })),
    });
    return context.register(descriptor);
  }
}
