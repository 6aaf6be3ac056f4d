import type { FontName } from '../../../src/services/assetLoader';
import { allocateStruct, getHeap, type Pdfium } from './library';

/** By Windows charset: Shift JIS, Hangul, GB 2312 and Big5. The charset is the font's handle. */
const FONT_NAMES: Record<number, FontName | undefined> = {
  128: 'NotoSansJP-Regular',
  129: 'NotoSansKR-Regular',
  134: 'NotoSansSC-Regular',
  136: 'NotoSansSC-Regular',
};

const SYSTEM_FONT_INFO_VERSION = 1;
const WHOLE_FILE_TABLE = 0;

export interface FallbackFonts {
  /** Loads the fonts that PDFium asked for and lacked. Resolves to true if it now has a new one. */
  loadRequestedFonts(readFont: (name: FontName) => Promise<Uint8Array>): Promise<boolean>;
}

/**
 * Supplies fonts for CJK text that a PDF does not embed. PDFium asks synchronously and the fonts
 * are large, so the first request is only recorded, and the caller repeats its work.
 */
export function installFallbackFonts(pdfium: Pdfium): FallbackFonts {
  /** Null for a font that could not be read. */
  const fonts = new Map<FontName, Uint8Array | null>();
  const requestedNames = new Set<FontName>();

  function mapFont(_self: number, _weight: number, _isItalic: number, charset: number): number {
    const name = FONT_NAMES[charset];
    if (name && !fonts.has(name)) requestedNames.add(name);
    return name && fonts.get(name) ? charset : 0;
  }

  function getFontData(
    _self: number,
    charset: number,
    table: number,
    buffer: number,
    size: number,
  ) {
    const name = FONT_NAMES[charset];
    const bytes = name && fonts.get(name);
    if (!bytes || table !== WHOLE_FILE_TABLE) return 0;
    if (buffer && size >= bytes.length) getHeap(pdfium).set(bytes, buffer);
    return bytes.length;
  }

  const { addFunction } = pdfium.pdfium;
  // The fields of FPDF_SYSFONTINFO, in order. PDFium skips the callbacks that are null.
  const fields = {
    version: SYSTEM_FONT_INFO_VERSION,
    release: 0,
    enumFonts: 0,
    mapFont: addFunction(mapFont, 'iiiiiiii'),
    getFont: 0,
    getFontData: addFunction(getFontData, 'iiiiii'),
    getFaceName: 0,
    getFontCharset: 0,
    deleteFont: 0,
  };
  pdfium.FPDF_SetSystemFontInfo(allocateStruct(pdfium, Object.values(fields)));

  return {
    async loadRequestedFonts(readFont) {
      const names = [...requestedNames];
      requestedNames.clear();
      for (const name of names) fonts.set(name, await readFont(name).catch(() => null));
      return names.some((name) => fonts.get(name));
    },
  };
}
