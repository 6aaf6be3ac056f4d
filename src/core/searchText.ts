import type { PageWord } from './pageWords';
import { isUnspacedBoundary } from './scripts';

export type SearchableWord = Pick<PageWord, 'text' | 'lineIndex' | 'hasSpaceAfter'>;

export interface SearchableText {
  /** The page's words in the form that `normalizeSearchText` gives to a query. */
  text: string;
  /** The half-open range of each word in `text`. */
  wordRanges: { start: number; end: number }[];
}

/** Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. */
const OPTIONAL_MARKS = '\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f\u0670';
const INVISIBLE_CHARACTERS = '\u0640\u200b-\u200f\u2060\ufeff';
const HYPHENS = '\\-\u00ad\u2010\u2011';
const IGNORED_CHARACTERS = new RegExp(`[${OPTIONAL_MARKS}${INVISIBLE_CHARACTERS}${HYPHENS}]`, 'g');
/** Leaves out single spaces, because replacing each of them by itself is slow on Hermes. */
const IRREGULAR_SPACE = /\s{2,}|[^\S ]/g;
const TRAILING_HYPHEN = /\S[-\u00ad\u2010\u2011]$/;
/** Printable ASCII without spaces or hyphens, in which only the case can change. */
const ASCII_WORD = /^[!-,.-~]*$/;

/** Characters that Unicode normalization does not reduce to what people type for them. */
const SUBSTITUTES: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const SUBSTITUTED_CHARACTERS = new RegExp(`[${Object.keys(SUBSTITUTES).join('')}]`, 'g');

/** Removes case, accents, ligatures, hyphens and repeated white space. */
export function normalizeSearchText(text: string): string {
  if (ASCII_WORD.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(SUBSTITUTED_CHARACTERS, (character) => SUBSTITUTES[character] ?? character)
    .normalize('NFC')
    .replace(IRREGULAR_SPACE, ' ')
    .trim();
}

function isLineBreakSpace(textBefore: string, textAfter: string): boolean {
  return !TRAILING_HYPHEN.test(textBefore.slice(-2)) && !isUnspacedBoundary(textBefore, textAfter);
}

function isFollowedBySpace(word: SearchableWord, nextWord: SearchableWord | undefined): boolean {
  if (!nextWord) return false;
  if (nextWord.lineIndex === word.lineIndex) return word.hasSpaceAfter;
  return isLineBreakSpace(word.text, nextWord.text);
}

/** Returns `text` as one line, rejoining the words that a line break splits. */
export function unwrapLines(text: string): string {
  return text
    .split('\n')
    .map((line, index, lines) => {
      const nextLine = lines[index + 1];
      return nextLine !== undefined && isLineBreakSpace(line, nextLine) ? `${line} ` : line;
    })
    .join('');
}

export function createSearchableText(words: readonly SearchableWord[]): SearchableText {
  let text = '';
  let isSpacePending = false;
  const wordRanges = words.map((word, index) => {
    const normalizedWord = normalizeSearchText(word.text);
    if (normalizedWord) {
      if (isSpacePending && text) text += ' ';
      isSpacePending = false;
    }
    const start = text.length;
    text += normalizedWord;
    isSpacePending ||= isFollowedBySpace(word, words[index + 1]);
    return { start, end: text.length };
  });
  return { text, wordRanges };
}
