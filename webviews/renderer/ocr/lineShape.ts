import { chunk, maxBy, sortBy } from 'es-toolkit/array';
import { median, medianBy, percentile, range } from 'es-toolkit/math';

import { clamp } from '../../../src/core/geometry';
import type { ScanLine } from '../../../src/services/ocrImageCalls';
import type { Blob } from './ink';

const MIN_SLOPE_LETTER_COUNT = 8;
const BEND_SAMPLE_LETTER_COUNT = 9;
/** The share of a line's letters that is expected to have ascenders. */
const ASCENDER_PERCENTILE = 6;
/** Below the median, because a short line can have more letters with descenders than without. */
const BASELINE_PERCENTILE = 40;
/** Multiples of the line's height. */
const BASELINE_TOLERANCE = 0.1;
const MAX_BEND = 0.4;
const VERTICAL_PADDING = 0.1;
const HORIZONTAL_PADDING = 0.15;

/** Each y is where the sloping line would have it at x = 0. */
export interface LineShape {
  letters: Blob[];
  /** Accents and punctuation. */
  marks: Blob[];
  left: number;
  right: number;
  slope: number;
  top: number;
  bottom: number;
  /** Where most letters end. */
  baseline: number;
}

const getCenterX = ({ left, right }: { left: number; right: number }) => (left + right) / 2;

/** The median slope between letters half a line apart, which descenders do not disturb. */
function fitSlope(letters: readonly Blob[]): number {
  if (letters.length < MIN_SLOPE_LETTER_COUNT) return 0;
  const slopes = letters.slice(Math.floor(letters.length / 2)).map((letter, index) => {
    const other = letters[index]!;
    return (
      (letter.bottom - other.bottom) /
      Math.max(getCenterX(letter) - getCenterX(other), letter.height)
    );
  });
  const slope = median(slopes);
  // Pages are straightened, so a line slopes only if its letters then align better.
  return countAligned(letters, slope) > countAligned(letters, 0) + 1 ? slope : 0;
}

function countAligned(letters: readonly Blob[], slope: number): number {
  const bottoms = getEdges(letters, slope, 'bottom');
  const baseline = percentile(bottoms, BASELINE_PERCENTILE);
  const tolerance = BASELINE_TOLERANCE * medianBy(letters, ({ height }) => height);
  return bottoms.filter((bottom) => Math.abs(bottom - baseline) <= tolerance).length;
}

function getEdges(blobs: readonly Blob[], slope: number, edge: 'top' | 'bottom'): number[] {
  return blobs.map((blob) => blob[edge] - slope * getCenterX(blob));
}

export function createLineShape(unsortedLetters: readonly Blob[]): LineShape {
  const letters = sortBy(unsortedLetters, [({ left }) => left]);
  const slope = fitSlope(letters);
  const bottoms = getEdges(letters, slope, 'bottom');
  return {
    letters,
    marks: [],
    left: letters[0]!.left,
    right: Math.max(...letters.map(({ right }) => right)),
    slope,
    top: Math.min(...getEdges(letters, slope, 'top')),
    bottom: Math.max(...bottoms),
    baseline: percentile(bottoms, BASELINE_PERCENTILE),
  };
}

/** True if part of the line is off the straight baseline, as near the spine of a book. */
export function isBent({ letters, slope }: LineShape): boolean {
  if (letters.length < 2 * BEND_SAMPLE_LETTER_COUNT) return false;
  const baselines = chunk(
    getEdges(letters, slope, 'bottom'),
    Math.ceil(letters.length / Math.floor(letters.length / BEND_SAMPLE_LETTER_COUNT)),
  ).map((bottoms) => percentile(bottoms, BASELINE_PERCENTILE));
  return (
    Math.max(...baselines) - Math.min(...baselines) >
    MAX_BEND * medianBy(letters, ({ height }) => height)
  );
}

/** Splits a bent line at its widest spaces until each part is straight. */
export function splitBentLine(line: LineShape): LineShape[] {
  if (!isBent(line)) return [line];
  const { letters } = line;
  const quarter = Math.floor(letters.length / 4);
  const index = maxBy(
    range(quarter, 3 * quarter),
    (next) => letters[next]!.left - letters[next - 1]!.right,
  );
  return [letters.slice(0, index), letters.slice(index)]
    .map(createLineShape)
    .flatMap(splitBentLine);
}

export function mergeLineShapes(first: LineShape, second: LineShape): LineShape {
  return {
    ...createLineShape([...first.letters, ...second.letters]),
    marks: [...first.marks, ...second.marks],
    left: Math.min(first.left, second.left),
    right: Math.max(first.right, second.right),
  };
}

/** A cheap test that rules out most pairs before `compareLineShapes`. */
export function isNear(first: LineShape, second: LineShape): boolean {
  const reach = 2 * Math.max(first.bottom - first.top, second.bottom - second.top);
  if (first.left > second.right + reach || second.left > first.right + reach) return false;
  const x = Math.max(first.left, second.left);
  return Math.abs(first.baseline - second.baseline + (first.slope - second.slope) * x) <= reach;
}

/** Describes how `part` lies relative to `line`, in multiples of the height of `line`. */
export function compareLineShapes(line: LineShape, part: LineShape) {
  const height = line.bottom - line.top;
  const shift = (part.slope - line.slope) * clamp(getCenterX(line), part.left, part.right);
  const [top, bottom] = [part.top + shift, part.bottom + shift];
  return {
    gap: Math.max(part.left - line.right, line.left - part.right) / height,
    overlap: (Math.min(bottom, line.bottom) - Math.max(top, line.top)) / height,
    overhang: Math.max(line.top - top, bottom - line.bottom) / height,
    baselineOffset: Math.abs(part.baseline + shift - line.baseline) / height,
    partHeight: (bottom - top) / height,
  };
}

export function convertToScanLine(line: LineShape): ScanLine {
  const { letters, marks, slope, baseline } = line;
  const height = line.bottom - line.top;
  const left = line.left - HORIZONTAL_PADDING * height;
  const right = line.right + HORIZONTAL_PADDING * height;
  const top = Math.min(line.top, ...getEdges(marks, slope, 'top')) - VERTICAL_PADDING * height;
  const bottom =
    Math.max(line.bottom, ...getEdges(marks, slope, 'bottom')) + VERTICAL_PADDING * height;
  const getPoint = (x: number, y: number) => ({ x, y: y + slope * x });
  const [tops, bottoms] = [getEdges(letters, slope, 'top'), getEdges(letters, slope, 'bottom')];
  const flippedBaseline = percentile(tops, 100 - BASELINE_PERCENTILE);
  return {
    quad: [
      getPoint(left, top),
      getPoint(right, top),
      getPoint(right, bottom),
      getPoint(left, bottom),
    ],
    blobCount: letters.length,
    metrics: {
      baseline: baseline - top,
      letterHeight: baseline - percentile(tops, ASCENDER_PERCENTILE),
    },
    flippedMetrics: {
      baseline: bottom - flippedBaseline,
      letterHeight: percentile(bottoms, 100 - ASCENDER_PERCENTILE) - flippedBaseline,
    },
  };
}
