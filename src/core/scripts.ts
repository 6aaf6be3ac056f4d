/** Han, kana and full-width forms, which are written without spaces. Hangul has spaces. */
export const CJK_CHARACTER =
  /[\u2e80-\u312f\u3190-\u9fff\uf900-\ufaff\uff00-\uff9f\u{20000}-\u{3ffff}]/u;

/** Hebrew and Arabic letters. Arabic-Indic digits run from left to right. */
export const RIGHT_TO_LEFT_CHARACTER =
  /[\u05d0-\u065f\u066e-\u06ef\u06fa-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Thai, kana, Han and their punctuation. */
const UNSPACED_CHARACTER = /[\u0e00-\u0e7f\u3001-\u30ff\u3400-\u9fff\uf900-\ufaff\uff01-\uff9f]/;

/** True if two lines or segments meet in a script that has no spaces between its words. */
export function isUnspacedBoundary(text: string, nextText: string): boolean {
  return UNSPACED_CHARACTER.test(text.slice(-1)) && UNSPACED_CHARACTER.test(nextText.charAt(0));
}

/** False where both words meet with a CJK character, and after either end of the text. */
export function needsSpaceBetween(text: string, nextText: string): boolean {
  const [last, first] = [Array.from(text).pop(), Array.from(nextText)[0]];
  return !!last && !!first && !(CJK_CHARACTER.test(last) && CJK_CHARACTER.test(first));
}

export function joinWordTexts(words: readonly { text: string }[]): string {
  return words.reduce(
    (joined, { text }) => joined + (needsSpaceBetween(joined.slice(-2), text) ? ' ' : '') + text,
    '',
  );
}
