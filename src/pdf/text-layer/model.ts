import type { Quad } from '../../core/geometry';
import { splitBetween } from '../../core/splitBetween';

/** The shares of a word's height above and below its baseline. */
export const ASCENT = 0.78;
export const DESCENT = 0.22;

export interface LayerWord {
  /** A correction may hold spaces. A word whose text is blank is not written. */
  text: string;
  /** Displayed coordinates. */
  quad: Quad;
  /** From 0 to 1, on the engine's own scale. */
  confidence: number;
  /** A person should check this word. */
  isUncertain: boolean;
  /** A person has changed or confirmed this word. */
  isCorrected: boolean;
  /** Both indexes count from the start of the page. */
  lineIndex: number;
  paragraphIndex: number;
}

export interface LayerSummary {
  wordCount: number;
  uncertainWordCount: number;
  /** A word has been corrected or deleted since the page was recognized. */
  hasCorrections: boolean;
}

/** `text` may equal the word's own, which confirms it. */
export function correctWord(word: LayerWord, text: string): LayerWord {
  return { ...word, text, isUncertain: false, isCorrected: true };
}

/** Splits `words` wherever the index named by `key` changes. */
export function groupWords<Key extends string, Word extends Record<Key, number>>(
  words: readonly Word[],
  key: Key,
): Word[][] {
  return splitBetween(words, (previous, next) => previous[key] !== next[key]);
}
