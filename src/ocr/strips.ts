import { sortBy } from 'es-toolkit/array';
import { median, sumBy } from 'es-toolkit/math';

import { clamp, getDistance, type Quad } from '../core/geometry';
import { getQuadCenter, getQuadHeight, getQuadPoint, getQuadWidth, turnQuad } from '../core/quads';
import { CJK_CHARACTER } from '../core/scripts';
import { splitBetween } from '../core/splitBetween';
import { getWeightedMedian } from '../core/weightedMedian';
import { ASCENT, DESCENT } from '../pdf/text-layer/model';
import type { ScanLine, Tile } from '../services/ocrImageCalls';
import type { ScanWord } from './mosaic';

/** A line's own measure is unreliable, since it may have no ascenders or may have brackets. */
const MIN_BODY_HEIGHT_RATIO = 0.62;
const MAX_BODY_HEIGHT_RATIO = 1.3;
const MIN_X_HEIGHT_RATIO = 0.52;
const MAX_SHORT_LETTER_RUN = 16;
const LETTER_HEIGHT_PER_FONT_SIZE = 0.72;
const SHORT_LETTERS = /^[acegm-su-z.,:;-]+$/;
const MAX_DOUBTFUL_BLOB_COUNT = 2;
const MAX_BASELINE_OFFSET = 0.35;

/** The widths to which letters are stretched, relative to the height of a capital. */
const ORDINARY_LETTER_WIDTH = 0.68;
const PROSE_LETTER_WIDTH = 0.52;
/** In multiples of the letter height. */
const MIN_PROSE_STRIP_LENGTH = 15;
const MIN_DENSE_PAGE_LENGTH = 700;
const PROSE_SCALE = 0.75;
const MIN_PROSE_STRETCH = 0.62;
const MIN_STRETCH = 0.8;
const MAX_STRETCH = 1.4;
const MIN_MEASURED_WORD_COUNT = 3;
const MIN_MEASURED_CONFIDENCE = 0.5;

/** A line of the prepared scan, the right way up, and how to draw it for the engine. */
export interface Strip extends Pick<Tile, 'filter' | 'opensZeros'> {
  quad: Quad;
  /** The distance from the quad's top. */
  baseline: number;
  letterHeight: number;
  /** Scales the width relative to the height. */
  stretch: number;
  /** Scales the standard size of letters. */
  scale?: number;
  /** It may be a speck or part of a drawing. */
  isDoubtful: boolean;
}

/** The strip's width as a multiple of its letter height. */
export function getStripLength({ quad, letterHeight }: Strip): number {
  return getQuadWidth(quad) / letterHeight;
}

/** The distance from the strip's start to the point at `fraction` of the word's width. */
export function getWordOffset(strip: Strip, word: ScanWord, fraction: number): number {
  return getDistance(
    getQuadPoint(strip.quad, { x: 0, y: 0.5 }),
    getQuadPoint(word.quad, { x: fraction, y: 0.5 }),
  );
}

/** The engine underestimates the size of a line without tall letters, which the strip knows. */
export function correctHeights(strip: Strip, words: readonly ScanWord[]): readonly ScanWord[] {
  if (!words.every(({ text }) => SHORT_LETTERS.test(text))) return words;
  const fontSize = strip.letterHeight / LETTER_HEIGHT_PER_FONT_SIZE;
  return words.map((word) => {
    const getPoint = (fraction: number, rise: number) =>
      getQuadPoint(strip.quad, {
        x: getWordOffset(strip, word, fraction) / getQuadWidth(strip.quad),
        y: (strip.baseline - rise * fontSize) / getQuadHeight(strip.quad),
      });
    return {
      ...word,
      quad: [
        getPoint(0, ASCENT),
        getPoint(1, ASCENT),
        getPoint(1, -DESCENT),
        getPoint(0, -DESCENT),
      ],
    };
  });
}

/** Returns a strip for each of `lines`, in the same order. */
export function createStrips(lines: readonly ScanLine[], isFlipped: boolean): Strip[] {
  const strips = lines.map(({ quad, blobCount, metrics, flippedMetrics }): Strip => ({
    quad: isFlipped ? turnQuad(quad, 180) : quad,
    ...(isFlipped ? flippedMetrics : metrics),
    stretch: 1,
    filter: 'contrast',
    isDoubtful: blobCount <= MAX_DOUBTFUL_BLOB_COUNT,
  }));
  const bodyHeight = getWeightedMedian(strips, ({ letterHeight }) => letterHeight, getStripLength);
  return strips.map((strip, index) => {
    const mayLackAscenders = lines[index]!.blobCount <= MAX_SHORT_LETTER_RUN;
    const minRatio = mayLackAscenders ? MIN_X_HEIGHT_RATIO : MIN_BODY_HEIGHT_RATIO;
    const ratio = strip.letterHeight / bodyHeight;
    const isBodyText = ratio >= minRatio && ratio <= MAX_BODY_HEIGHT_RATIO;
    return isBodyText ? { ...strip, letterHeight: bodyHeight } : strip;
  });
}

function isAligned(strip: Strip, other: Strip): boolean {
  const getBaselineY = ({ quad, baseline }: Strip) =>
    getQuadPoint(quad, { x: 0.5, y: baseline / getQuadHeight(quad) }).y;
  return (
    strip.letterHeight === other.letterHeight &&
    Math.abs(getBaselineY(strip) - getBaselineY(other)) <= MAX_BASELINE_OFFSET * other.letterHeight
  );
}

/** Sorts row by row, which keeps related words together, with the doubtful strips last. */
export function sortStrips(strips: readonly Strip[], isFlipped: boolean): Strip[] {
  const getPosition = ({ quad }: Strip, axis: 'x' | 'y') =>
    (isFlipped ? -1 : 1) * getQuadCenter(quad)[axis];
  const rows = splitBetween(
    sortBy(strips, [(strip) => getPosition(strip, 'y')]),
    (previous, next) => getPosition(next, 'y') - getPosition(previous, 'y') > next.letterHeight / 2,
  );
  const sorted = rows.flatMap((row) => {
    const solidStrips = row.filter(({ isDoubtful }) => !isDoubtful);
    // A short strip that matches the text of its row is a table's cell, and needs its context.
    const isCell = (strip: Strip) => solidStrips.some((other) => isAligned(strip, other));
    return sortBy(row, [(strip) => getPosition(strip, 'x')]).map((strip) => ({
      ...strip,
      isDoubtful: strip.isDoubtful && !isCell(strip),
    }));
  });
  return sortBy(sorted, [({ isDoubtful }) => Number(isDoubtful)]);
}

/** Returns a letter's typical width in letter heights, given the words read from `strips`. */
export function measureLetterWidth(
  strips: readonly Strip[],
  wordsByStrip: readonly ScanWord[][],
): number | null {
  const letterWidths = strips.flatMap(({ letterHeight }, index) =>
    (wordsByStrip[index] ?? [])
      .filter(
        ({ text, confidence }) =>
          text.length >= 3 && confidence > MIN_MEASURED_CONFIDENCE && !CJK_CHARACTER.test(text),
      )
      .map(({ text, quad }) => getQuadWidth(quad) / text.length / letterHeight),
  );
  return letterWidths.length >= MIN_MEASURED_WORD_COUNT ? median(letterWidths) : null;
}

/** Gives condensed and wide print ordinary proportions. */
export function normalizeWidths(strips: readonly Strip[], letterWidth: number | null): Strip[] {
  const stretch = letterWidth
    ? clamp(ORDINARY_LETTER_WIDTH / letterWidth, MIN_STRETCH, MAX_STRETCH)
    : 1;
  return strips.map((strip) => ({ ...strip, stretch }));
}

/**
 * The engine's time grows with the size of its input, and it reads sentences just as well when they
 * are smaller and narrower. It would lose the decimal points of figures, so short strips are kept.
 */
export function shrinkProse(
  strips: readonly Strip[],
  letterWidth: number | null,
): readonly Strip[] {
  if (!letterWidth || sumBy(strips, getStripLength) < MIN_DENSE_PAGE_LENGTH) return strips;
  const stretch = clamp(PROSE_LETTER_WIDTH / letterWidth, MIN_PROSE_STRETCH, 1);
  return strips.map((strip) =>
    getStripLength(strip) >= MIN_PROSE_STRIP_LENGTH
      ? { ...strip, stretch, scale: PROSE_SCALE }
      : strip,
  );
}
