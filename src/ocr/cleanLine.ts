import { sumBy } from 'es-toolkit/math';

import type { ScanWord } from './mosaic';

const MAX_SHORT_LINE_LENGTH = 3;
const MIN_SHORT_LINE_CONFIDENCE = 0.6;
const MIN_SYMBOL_CONFIDENCE = 0.6;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const LOWERCASE_WORD = /^[a-z]{2}/;

const countCharacters = (words: readonly ScanWord[]) => sumBy(words, ({ text }) => text.length);

/** The mean over characters, or 0 if there are none. */
export function getMeanConfidence(words: readonly ScanWord[]): number {
  return (
    sumBy(words, ({ text, confidence }) => text.length * confidence) / countCharacters(words) || 0
  );
}

/** Drops what the engine made of pictures, specks and rules. */
export function dropNoise(line: readonly ScanWord[], minConfidence: number): ScanWord[] {
  const readable = line.filter(({ text }) => LETTER_OR_DIGIT.test(text));
  const confidence = getMeanConfidence(readable);
  const isSpeck =
    countCharacters(readable) <= MAX_SHORT_LINE_LENGTH &&
    confidence < MIN_SHORT_LINE_CONFIDENCE &&
    readable.every(({ isUncertain }) => isUncertain);
  if (isSpeck || confidence < minConfidence) return [];
  return line.filter(
    (word) =>
      readable.includes(word) || !word.isUncertain || word.confidence >= MIN_SYMBOL_CONFIDENCE,
  );
}

/** Without serifs, the English word "I" is a bare stroke, which is read as a bar or an l. */
export function restorePronouns(line: readonly ScanWord[]): readonly ScanWord[] {
  if (line.filter(({ text }) => LOWERCASE_WORD.test(text)).length < 2) return line;
  return line.map((word, index) => {
    const next = line[index + 1];
    const isPronoun =
      /^[“"‘(]?[|l[\]]$/.test(word.text) && (!next || LOWERCASE_WORD.test(next.text));
    // A lone l after a figure is a litre.
    const isUnit = /\d$/.test(line[index - 1]?.text ?? '') && word.text === 'l';
    return isPronoun && !isUnit ? { ...word, text: `${word.text.slice(0, -1)}I` } : word;
  });
}
