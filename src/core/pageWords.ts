import type { Quad } from './geometry';

export interface PageWord {
  text: string;
  /** Displayed coordinates. */
  quad: Quad;
  /** Index of the word's line on its page. */
  lineIndex: number;
  /** False between adjacent CJK characters, which are separate words. */
  hasSpaceAfter: boolean;
  /**
   * Where each UTF-16 unit of `text` starts, then where the last one ends, as fractions of the
   * distance from the quad's left edge to its right. Descending for right-to-left text.
   */
  characterEdges?: number[];
}

/** Returns what follows `word` in running text: a newline, a space or nothing. */
function getWordSeparator(word: PageWord, nextWord: PageWord | undefined): string {
  if (!nextWord) return '';
  if (nextWord.lineIndex !== word.lineIndex) return '\n';
  return word.hasSpaceAfter ? ' ' : '';
}

export function joinWords(words: readonly PageWord[]): string {
  return words.map((word, index) => word.text + getWordSeparator(word, words[index + 1])).join('');
}
