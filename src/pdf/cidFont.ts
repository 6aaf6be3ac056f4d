import { type PDFContext, type PDFDict, PDFString } from '@cantoo/pdf-lib';

const SYMBOLIC_FLAG = 4;
const STEM_WIDTH = 80;
const MAX_CMAP_BLOCK_LENGTH = 100;

/** A TrueType font for two-byte character codes. Metrics are in thousandths of the font size. */
export interface CidFont {
  name: string;
  program: Uint8Array;
  /** CID 0 is reserved, so the glyph at `index` has CID `index + 1`. */
  glyphs: readonly { glyphId: number; text: string; width: number }[];
  metrics: {
    FontBBox: number[];
    ItalicAngle: number;
    Ascent: number;
    Descent: number;
    CapHeight: number;
  };
}

/** Returns the four hexadecimal digits of a CID or a UTF-16 code unit. */
export function formatHex(value: number): string {
  return value.toString(16).padStart(4, '0');
}

/** Returns `text` as the digits of a UTF-16BE hexadecimal string. */
function encodeUtf16Hex(text: string): string {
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

/** Returns the Type 0 font dictionary, which the caller registers. */
export function embedCidFont(
  context: PDFContext,
  { name, program, glyphs, metrics }: CidFont,
): PDFDict {
  const cidToGid = new DataView(new ArrayBuffer(2 * (glyphs.length + 1)));
  glyphs.forEach(({ glyphId }, index) => cidToGid.setUint16(2 * (index + 1), glyphId));
  const descriptor = context.obj({
    Type: 'FontDescriptor',
    FontName: name,
    Flags: SYMBOLIC_FLAG,
    ...metrics,
    StemV: STEM_WIDTH,
    FontFile2: context.register(context.flateStream(program, { Length1: program.length })),
  });
  const descendant = context.obj({
    Type: 'Font',
    Subtype: 'CIDFontType2',
    BaseFont: name,
    CIDSystemInfo: {
      Registry: PDFString.of('Adobe'),
      Ordering: PDFString.of('Identity'),
      Supplement: 0,
    },
    FontDescriptor: context.register(descriptor),
    W: [1, glyphs.map(({ width }) => width)],
    CIDToGIDMap: context.register(context.flateStream(new Uint8Array(cidToGid.buffer))),
  });
  const toUnicode = buildToUnicodeCMap(glyphs.map(({ text }) => text));
  return context.obj({
    Type: 'Font',
    Subtype: 'Type0',
    BaseFont: name,
    Encoding: 'Identity-H',
    DescendantFonts: [context.register(descendant)],
    ToUnicode: context.register(context.flateStream(toUnicode)),
  });
}
