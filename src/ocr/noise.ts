import { meanBy } from 'es-toolkit/math';

import type { ScanWord } from './mosaic';

const MIN_LINE_CONFIDENCE = 0.35;
const MIN_SHORT_LINE_CONFIDENCE = 0.55;
const MAX_SHORT_LINE_LENGTH = 3;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** Drops what the engine made of pictures, specks and rules. `words` is one line. */
export function dropNoise(words: readonly ScanWord[]): ScanWord[] {
  const readable = words.filter(({ text }) => LETTER_OR_DIGIT.test(text));
  const isShort = readable.map(({ text }) => text).join('').length <= MAX_SHORT_LINE_LENGTH;
  const isDoubtful =
    readable.every(({ isUncertain }) => isUncertain) &&
    meanBy(readable, ({ confidence }) => confidence) <
      (isShort ? MIN_SHORT_LINE_CONFIDENCE : MIN_LINE_CONFIDENCE);
  if (isDoubtful) return [];
  return words.filter((word) => readable.includes(word) || !word.isUncertain);
}
