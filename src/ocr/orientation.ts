import { maxBy, sortBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { normalizeRotation, type Rotation } from '../core/geometry';
import { getQuadDegrees, sliceQuad } from '../core/quads';
import type { ScanLine } from '../services/ocrImageCalls';
import { arrangeStrips, type ScanWord } from './mosaic';
import { openScan, type RecognitionContext, type Scan } from './scan';
import { createStrips, getStripLength, measureLetterWidth, type Strip } from './strips';

const SAMPLE_LINE_COUNT = 3;
const LARGE_SAMPLE_LINE_COUNT = 12;
const FALLBACK_MODES = ['crosswise', 'blurred'] as const;
/** A multiple of the letter height: about four words. */
const SAMPLE_LENGTH = 16;
const MIN_LEGIBLE_LETTER_COUNT = 6;
const MIN_CONCLUSIVE_LETTER_COUNT = 30;
const MIN_CONCLUSIVE_SHARE = 0.7;
const ROTATIONS: Rotation[] = [0, 90, 180, 270];

/** What a few words of a scan show about the rest. */
export interface ScanSample {
  scan: Scan;
  /** The reading direction on the prepared scan. */
  direction: Rotation;
  letterWidth: number | null;
  isLegible: boolean;
}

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

/** Returns pieces of a few of the longer lines. */
function selectSample(lines: readonly ScanLine[], lineCount: number, isFlipped: boolean): Strip[] {
  const longLines = selectLongestLines(lines, Math.max(lineCount, lines.length / 3));
  const step = Math.ceil(longLines.length / lineCount);
  const indexes = longLines
    .filter((_, index) => index % step === 0)
    .map((line) => lines.indexOf(line));
  const strips = createStrips(lines, isFlipped);
  return indexes.map((index) => shortenStrip(strips[index]!, isFlipped));
}

function countLetters({ text }: ScanWord): number {
  return text.replace(/[^\p{L}\p{N}]/gu, '').length;
}

export function hasLegibleWords(words: readonly ScanWord[]): boolean {
  let legibleCount = 0;
  return words.some((word) => {
    if (!word.isUncertain && countLetters(word) > 1) legibleCount += countLetters(word);
    return legibleCount >= MIN_LEGIBLE_LETTER_COUNT;
  });
}

/** Returns the direction in which most text is read confidently. A tie goes to the smaller one. */
export function findReadingDirection(words: readonly ScanWord[]): Rotation {
  const evidence = { 0: 0, 90: 0, 180: 0, 270: 0 };
  for (const word of words) {
    evidence[normalizeRotation(getQuadDegrees(word.quad))] +=
      countLetters(word) * word.confidence ** 3;
  }
  return maxBy(ROTATIONS, (rotation) => evidence[rotation]) ?? 0;
}

/** Inverted print never gives this many certain words. Figures can, so they do not count. */
function isConclusive(words: readonly ScanWord[]): boolean {
  const certainWords = words.filter(({ text, isUncertain }) => !isUncertain && !/\d/.test(text));
  return (
    sumBy(certainWords, countLetters) >=
    Math.max(MIN_CONCLUSIVE_LETTER_COUNT, MIN_CONCLUSIVE_SHARE * sumBy(words, countLetters))
  );
}

/**
 * Reads the sample as it lies and, unless that is conclusive, upside down. Tesseract is confident
 * only of the upright copy, and Vision reads both in the direction of the print.
 */
async function sampleScan(scan: Scan, lineCount = SAMPLE_LINE_COUNT): Promise<ScanSample> {
  const strips: Strip[] = [];
  const wordsByStrip: ScanWord[][] = [];
  for (const isFlipped of [false, true]) {
    const sampleStrips = selectSample(scan.layout.lines, lineCount, isFlipped);
    strips.push(...sampleStrips);
    wordsByStrip.push(...(await scan.readMosaics(arrangeStrips(sampleStrips))));
    if (isConclusive(wordsByStrip.flat())) break;
  }
  const words = wordsByStrip.flat();
  return {
    scan,
    direction: findReadingDirection(words),
    letterWidth: measureLetterWidth(strips, wordsByStrip),
    isLegible: hasLegibleWords(words),
  };
}

/** Tries more lines and then other preparations until a sample is legible, or else keeps `scan`. */
export async function findLegibleSample(
  context: RecognitionContext,
  scan: Scan,
): Promise<ScanSample> {
  const lineCount = scan.layout.lines.length;
  let sample = await sampleScan(scan);
  if (!sample.isLegible && lineCount > SAMPLE_LINE_COUNT)
    sample = await sampleScan(scan, LARGE_SAMPLE_LINE_COUNT);
  if (sample.isLegible || lineCount === 0) return sample;
  for (const mode of FALLBACK_MODES) {
    const otherSample = await sampleScan(
      await openScan(context, { pageIndex: scan.pageIndex, mode }),
    );
    if (otherSample.isLegible) return otherSample;
  }
  return sample;
}
