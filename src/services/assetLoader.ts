export type FontName =
  | 'Inter-Regular'
  | 'Inter-Bold'
  | 'Inter-Italic'
  | 'Inter-BoldItalic'
  | 'NotoEmoji-Regular'
  | 'NotoSans-Regular'
  | 'NotoSansArabic-Regular'
  | 'NotoSansArabic-Bold'
  | 'NotoSansDevanagari-Regular'
  | 'NotoSansDevanagari-Bold'
  | 'NotoSansHebrew-Regular'
  | 'NotoSansHebrew-Bold'
  | 'NotoSansMath-Regular'
  | 'NotoSansSymbols2-Regular'
  | 'NotoSansThai-Regular'
  | 'NotoSansThai-Bold'
  | 'NotoSansJP-Regular'
  | 'NotoSansKR-Regular'
  | 'NotoSansSC-Regular';

/** Reads files that are bundled with the app. Results are not cached. */
export interface AssetLoader {
  /** Resolves to the bytes of a TrueType file. */
  loadFont(name: FontName): Promise<Uint8Array>;
}
