import { maxBy, sortBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { normalizeRotation, type Rotation } from '../core/geometry';
import { getQuadDegrees, sliceQuad } from '../core/quads';
import type { ScanLine } from '../services/ocrImageCalls';
import type { ScanWord } from './mosaic';
import { createStrips, getStripLength, type Strip } from './strips';

const SAMPLE_LINE_COUNT = 4;
/** A multiple of the letter height: about four words. */
const SAMPLE_LENGTH = 16;
const MIN_LEGIBLE_LETTER_COUNT = 6;
const ROTATIONS: Rotation[] = [0, 90, 180, 270];

export function selectLongestLines(lines: readonly ScanLine[], count: number): ScanLine[] {
  return sortBy(lines, [({ blobCount }) => -blobCount]).slice(0, count);
}

/** Keeps the left end of the scan's line, whichever way up the strip is. */
function shortenStrip(strip: Strip, isFlipped: boolean): Strip {
  const share = Math.min(1, SAMPLE_LENGTH / getStripLength(strip));
  return {
    ...strip,
    quad: isFlipped ? sliceQuad(strip.quad, 1 - share, 1) : sliceQuad(strip.quad, 0, share),
  };
}

/**
 * Returns pieces of a few of the longer lines, then the same pieces upside down. Tesseract is
 * confident only of the upright copies, and Vision reads both in the direction of the print.
 */
export function selectOrientationSample(lines: readonly ScanLine[]): Strip[] {
  const longLines = selectLongestLines(lines, Math.max(SAMPLE_LINE_COUNT, lines.length / 3));
  const step = Math.ceil(longLines.length / SAMPLE_LINE_COUNT);
  const indexes = longLines
    .filter((_, index) => index % step === 0)
    .map((line) => lines.indexOf(line));
  return [false, true].flatMap((isFlipped) => {
    const strips = createStrips(lines, isFlipped);
    return indexes.map((index) => shortenStrip(strips[index]!, isFlipped));
  });
}

function countLetters({ text }: ScanWord): number {
  return text.replace(/[^\p{L}\p{N}]/gu, '').length;
}

export function hasLegibleWords(words: readonly ScanWord[]): boolean {
  const certainWords = words.filter((word) => !word.isUncertain && countLetters(word) > 1);
  return sumBy(certainWords, countLetters) >= MIN_LEGIBLE_LETTER_COUNT;
}

/** Returns the direction in which most text is read confidently. A tie goes to the smaller one. */
export function findReadingDirection(words: readonly ScanWord[]): Rotation {
  const weighEvidence = (rotation: Rotation) =>
    sumBy(
      words.filter(({ quad }) => normalizeRotation(getQuadDegrees(quad)) === rotation),
      (word) => countLetters(word) * word.confidence ** 3,
    );
  return maxBy(ROTATIONS, weighEvidence) ?? 0;
}
