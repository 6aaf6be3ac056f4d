import { maxBy } from 'es-toolkit/array';
import { range, sumBy } from 'es-toolkit/math';

import type { Imaging, Mat } from '../imaging/imaging';
import { type Blob, findBlobs } from './ink';

const MIN_GLYPH_SIDE_PX = 4;
const MAX_GLYPH_SIDE_SHARE = 0.15;
const MAX_GLYPH_ASPECT_RATIO = 12;
const MAX_POINT_COUNT = 30_000;

/** Each search refines the angle of the one before, with a longer window along the lines. */
const ANGLE_SEARCHES = [
  { spanDegrees: 90, stepDegrees: 3, windowGlyphs: 8 },
  { spanDegrees: 4, stepDegrees: 0.5, windowGlyphs: 25 },
  { spanDegrees: 0.5, stepDegrees: 0.1, windowGlyphs: 50 },
];

export interface PrintMeasures {
  /** The typical shorter side of a letter in pixels, which is near the x-height. */
  glyphSize: number;
  /** The direction of the lines, clockwise from the x axis, from about -90 to 90. */
  angleDegrees: number;
}

const getShorterSide = ({ width, height }: Blob) => Math.min(width, height);
const getLongerSide = ({ width, height }: Blob) => Math.max(width, height);

/** Weighs each blob by its length, so that specks count for less than letters and words. */
function findTypicalSize(glyphs: readonly Blob[]): number {
  const sorted = [...glyphs].sort(
    (first, second) => getShorterSide(first) - getShorterSide(second),
  );
  let remainingWeight = sumBy(sorted, getLongerSide) / 2;
  return getShorterSide(sorted.find((blob) => (remainingWeight -= getLongerSide(blob)) <= 0)!);
}

/** Returns x and y of an even sample of the pixels of the selected blobs. */
function samplePoints(labels: Mat, blobs: readonly Blob[], isSelected: (blob: Blob) => boolean) {
  const selection = [false, ...blobs.map(isSelected)];
  const step = Math.ceil(sumBy(blobs.filter(isSelected), ({ area }) => area) / MAX_POINT_COUNT);
  const values: Int32Array = labels.data32S;
  const width = labels.cols;
  const points: number[] = [];
  for (let index = 0, count = 0; index < values.length; index++) {
    if (selection[values[index]!] && count++ % step === 0) {
      // The jitter keeps the pixel grid from favouring some angles.
      points.push(index % width, Math.floor(index / width) + ((index * 0.618) % 1));
    }
  }
  return points;
}

/** Ink is concentrated in few cells, and the score high, when the cells lie along the lines. */
function scoreAngle(
  points: number[],
  angleDegrees: number,
  cellLength: number,
  cellHeight: number,
  radius: number,
) {
  const angle = (angleDegrees * Math.PI) / 180;
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const rowCount = Math.ceil((2 * radius) / cellHeight) + 1;
  const cells = new Uint32Array(rowCount * (Math.ceil((2 * radius) / cellLength) + 1));
  let score = 0;
  for (let index = 0; index < points.length; index += 2) {
    const x = points[index]!;
    const y = points[index + 1]!;
    const column = Math.floor((radius + x * cosine + y * sine) / cellLength);
    const row = Math.floor((radius + y * cosine - x * sine) / cellHeight);
    score += cells[column * rowCount + row]!++;
  }
  return score;
}

/** Returns null if `inkMask` holds nothing of the size of a letter. */
export function measurePrint(imaging: Imaging, inkMask: Mat): PrintMeasures | null {
  const { blobs, labels } = findBlobs(imaging, inkMask);
  const radius = Math.hypot(inkMask.cols, inkMask.rows) + 1;
  const isGlyph = (blob: Blob) =>
    getShorterSide(blob) >= MIN_GLYPH_SIDE_PX &&
    getShorterSide(blob) <= MAX_GLYPH_SIDE_SHARE * radius &&
    getLongerSide(blob) <= MAX_GLYPH_ASPECT_RATIO * getShorterSide(blob);
  if (!blobs.some(isGlyph)) return null;

  const glyphSize = findTypicalSize(blobs.filter(isGlyph));
  const points = samplePoints(labels, blobs, (blob) => {
    const length = getLongerSide(blob);
    return (
      length >= 0.6 * glyphSize &&
      length <= MAX_GLYPH_ASPECT_RATIO * glyphSize &&
      getShorterSide(blob) <= 4 * glyphSize
    );
  });
  let angleDegrees = 0;
  for (const { spanDegrees, stepDegrees, windowGlyphs } of ANGLE_SEARCHES) {
    const stepCount = Math.round(spanDegrees / stepDegrees);
    const angles = range(-stepCount, stepCount + 1).map(
      (step) => angleDegrees + step * stepDegrees,
    );
    angleDegrees = maxBy(angles, (angle) =>
      scoreAngle(points, angle, windowGlyphs * glyphSize, glyphSize / 3, radius),
    )!;
  }
  return { glyphSize, angleDegrees };
}
