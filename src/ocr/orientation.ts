import { maxBy, sortBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { normalizeRotation, type Rotation } from '../core/geometry';
import type { ScanLine } from '../services/ocrImageCalls';
import { flipLine, type ScanWord } from './mosaic';
import { getQuadDegrees, getQuadWidth, sliceQuad } from '../core/quads';

const SAMPLE_LINE_COUNT = 4;
/** A multiple of the letter height: about four words. */
const SAMPLE_LENGTH = 16;
const ROTATIONS: Rotation[] = [0, 90, 180, 270];

const getLength = ({ quad, letterHeight }: ScanLine) => getQuadWidth(quad) / letterHeight;

/**
 * Returns a few pieces of the longer lines, then the same pieces upside down. Tesseract is
 * confident only of the upright copies, and Vision reads both in the direction of the print.
 */
export function selectOrientationSample(lines: readonly ScanLine[]): ScanLine[] {
  const longLines = sortBy(lines, [(line) => -getLength(line)]).slice(
    0,
    Math.max(SAMPLE_LINE_COUNT, lines.length / 3),
  );
  const step = Math.ceil(longLines.length / SAMPLE_LINE_COUNT);
  const sample = longLines
    .filter((_, index) => index % step === 0)
    .map((line) => ({
      ...line,
      quad: sliceQuad(line.quad, 0, Math.min(1, SAMPLE_LENGTH / getLength(line))),
    }));
  return [...sample, ...sample.map(flipLine)];
}

/** Grows with the number of letters and digits, and steeply with the engine's confidence. */
export function weighEvidence(words: readonly ScanWord[]): number {
  return sumBy(
    words,
    ({ text, confidence }) => text.replace(/[^\p{L}\p{N}]/gu, '').length * confidence ** 3,
  );
}

/** Returns the direction in which most of the text is read. A tie goes to the smaller rotation. */
export function findReadingDirection(words: readonly ScanWord[]): Rotation {
  const weigh = (rotation: Rotation) =>
    weighEvidence(words.filter(({ quad }) => normalizeRotation(getQuadDegrees(quad)) === rotation));
  return maxBy(ROTATIONS, weigh) ?? 0;
}
