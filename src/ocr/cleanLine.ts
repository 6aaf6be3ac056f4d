import { meanBy } from 'es-toolkit/math';

import type { ScanWord } from './mosaic';

const MIN_LINE_CONFIDENCE = 0.35;
const MIN_SHORT_LINE_CONFIDENCE = 0.6;
const MAX_SHORT_LINE_LENGTH = 3;
const MIN_SYMBOL_CONFIDENCE = 0.6;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** Without serifs, the English word "I" is a bare stroke, which engines take for a bar or an l. */
function restorePronoun(word: ScanWord, nextWord: ScanWord | undefined): ScanWord {
  const isPronoun = /^[“"‘(]?[|l]$/.test(word.text) && /^[a-z]{2}/.test(nextWord?.text ?? 'at');
  return isPronoun ? { ...word, text: `${word.text.slice(0, -1)}I` } : word;
}

/** What an engine makes of pictures, specks and rules has no word that it is confident of. */
function isNoise(readableWords: readonly ScanWord[]): boolean {
  const isShort = readableWords.map(({ text }) => text).join('').length <= MAX_SHORT_LINE_LENGTH;
  const confidence = meanBy(readableWords, (word) => word.confidence) || 0;
  return (
    readableWords.every(({ isUncertain }) => isUncertain) &&
    confidence < (isShort ? MIN_SHORT_LINE_CONFIDENCE : MIN_LINE_CONFIDENCE)
  );
}

/** Drops the noise among the words of one line. */
export function cleanLine(line: readonly ScanWord[], languages: readonly string[]): ScanWord[] {
  if (isNoise(line.filter(({ text }) => LETTER_OR_DIGIT.test(text)))) return [];
  const isEnglishProse =
    languages[0] === 'en' && line.filter(({ text }) => /^[a-z]{2}/.test(text)).length >= 2;
  return line
    .map((word, index) => (isEnglishProse ? restorePronoun(word, line[index + 1]) : word))
    .filter(
      ({ text, confidence, isUncertain }) =>
        LETTER_OR_DIGIT.test(text) || !isUncertain || confidence >= MIN_SYMBOL_CONFIDENCE,
    );
}
