import type { FontName } from '../../services/assetLoader';
import type { TextStyle } from './model';

export interface FontFamily {
  regular: FontName;
  bold?: FontName;
  italic?: FontName;
  boldItalic?: FontName;
}

const INTER: FontFamily = {
  regular: 'Inter-Regular',
  bold: 'Inter-Bold',
  italic: 'Inter-Italic',
  boldItalic: 'Inter-BoldItalic',
};
const ARABIC: FontFamily = { regular: 'NotoSansArabic-Regular', bold: 'NotoSansArabic-Bold' };
const HEBREW: FontFamily = { regular: 'NotoSansHebrew-Regular', bold: 'NotoSansHebrew-Bold' };
const THAI: FontFamily = { regular: 'NotoSansThai-Regular', bold: 'NotoSansThai-Bold' };
const DEVANAGARI: FontFamily = {
  regular: 'NotoSansDevanagari-Regular',
  bold: 'NotoSansDevanagari-Bold',
};
// The bold files of these families would add 24 MB to the app.
const NOTO_SANS: FontFamily = { regular: 'NotoSans-Regular' };
const EMOJI: FontFamily = { regular: 'NotoEmoji-Regular' };
const SYMBOLS: FontFamily = { regular: 'NotoSansSymbols2-Regular' };
const MATH: FontFamily = { regular: 'NotoSansMath-Regular' };
const CHINESE: FontFamily = { regular: 'NotoSansSC-Regular' };
const JAPANESE: FontFamily = { regular: 'NotoSansJP-Regular' };
const KOREAN: FontFamily = { regular: 'NotoSansKR-Regular' };

const KANA = /[\p{Script=Hiragana}\p{Script=Katakana}]/u;
const HANGUL = /\p{Script=Hangul}/u;
const CJK = /[\p{Script=Han}\p{Script=Bopomofo}\u3000-\u303f\u3200-\u33ff\uff00-\uffef]/u;
const SYMBOL = /\p{Script=Common}/u;
const EMOJI_PRESENTATION = /\p{Emoji_Presentation}|\ufe0f|\u20e3/u;

/** The first pattern that matches a grapheme gives its candidates. Smaller files come first. */
const FAMILIES_BY_PATTERN: [RegExp, FontFamily[]][] = [
  // Inter maps its alternate glyphs to private-use code points, which mean other things elsewhere.
  [/\p{Private_Use}/u, []],
  [EMOJI_PRESENTATION, [EMOJI, INTER]],
  [/[\u0600-\u06ff\p{Script=Arabic}\ufd3e\ufd3f]/u, [ARABIC]],
  [/\p{Script=Hebrew}/u, [HEBREW]],
  [/[\u0900-\u097f\p{Script=Devanagari}]/u, [DEVANAGARI]],
  [/\p{Script=Thai}/u, [THAI]],
  [/[\u3040-\u30ff\u31f0-\u31ff]/, [JAPANESE]],
  [HANGUL, [KOREAN]],
];

/** Han characters have regional forms, so the scripts around them decide their font. */
export function rankCjkFamilies(text: string): FontFamily[] {
  if (KANA.test(text)) return [JAPANESE, CHINESE, KOREAN];
  if (HANGUL.test(text)) return [KOREAN, CHINESE, JAPANESE];
  return [CHINESE, JAPANESE, KOREAN];
}

/** Returns the families that may cover `grapheme`, best first. */
export function listFamilies(grapheme: string, cjkFamilies: FontFamily[]): FontFamily[] {
  const match = FAMILIES_BY_PATTERN.find(([pattern]) => pattern.test(grapheme));
  if (match) return match[1];
  if (CJK.test(grapheme)) return cjkFamilies;
  return SYMBOL.test(grapheme)
    ? [INTER, NOTO_SANS, EMOJI, SYMBOLS, MATH, ...cjkFamilies]
    : [INTER, NOTO_SANS];
}

/** Returns the family's closest file and the effects needed to reach `style` from it. */
export function selectFont(family: FontFamily, { isBold = false, isItalic = false }: TextStyle) {
  const upright = isBold ? family.bold : family.regular;
  const italic = isBold ? family.boldItalic : family.italic;
  return {
    name: (isItalic ? italic : undefined) ?? upright ?? family.regular,
    hasSyntheticBold: isBold && !family.bold,
    hasSyntheticItalic: isItalic && !italic,
  };
}
