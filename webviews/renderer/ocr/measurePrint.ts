import { maxBy } from 'es-toolkit/array';
import { range, sumBy } from 'es-toolkit/math';

import { convertToRadians, rotatePoint } from '../../../src/core/geometry';
import { getWeightedMedian } from '../../../src/core/weightedMedian';
import type { Imaging, Mat } from '../imaging/imaging';
import { dropTexture } from './dropTexture';
import { type Blob, findBlobs, getDensity, MIN_DOT_DENSITY } from './ink';

const MIN_GLYPH_SIDE_PX = 4;
const MAX_GLYPH_SIDE_SHARE = 0.15;
const MAX_GLYPH_ASPECT_RATIO = 12;
const MAX_DOT_ASPECT_RATIO = 1.6;
/** Multiples of the glyph size. */
const MIN_TEXT_LENGTH = 0.6;
const MAX_TEXT_THICKNESS = 4;

const MAX_WEIGHT_PX = 40;
const MAX_POINT_COUNT = 30_000;

/** Each search refines the angle of the one before. Cell sizes are multiples of the glyph size. */
const ANGLE_SEARCHES = [
  { spanDegrees: 90, stepDegrees: 3, cellLength: 9, cellHeight: 0.5 },
  { spanDegrees: 6, stepDegrees: 0.5, cellLength: 30, cellHeight: 0.25 },
  { spanDegrees: 1, stepDegrees: 0.1, cellLength: 120, cellHeight: 0.12 },
];
const EDGE_ROW_COUNT = 2;

export interface PrintMeasures {
  /** The typical shorter side of a letter in pixels, which is near the x-height. */
  glyphSize: number;
  /** The direction of the lines, clockwise from the x axis, from about -90 to 90. */
  angleDegrees: number;
}

const getShorterSide = ({ width, height }: Blob) => Math.min(width, height);
const getLongerSide = ({ width, height }: Blob) => Math.max(width, height);

/** Part of a leader, a halftone picture or a dot-matrix letter. */
const isDot = (blob: Blob) =>
  getDensity(blob) >= MIN_DOT_DENSITY &&
  getLongerSide(blob) <= MAX_DOT_ASPECT_RATIO * getShorterSide(blob);

/** Specks count for less than letters and words, and one large shape cannot outweigh them. */
const getWeight = (blob: Blob) => Math.min(getLongerSide(blob), MAX_WEIGHT_PX);

/** Returns x and y of an even sample of the pixels of `blobs`. */
function samplePoints(labels: Mat, blobs: readonly Blob[]): number[] {
  const selection = new Uint8Array(1 + (maxBy(blobs, ({ label }) => label)?.label ?? 0));
  for (const { label } of blobs) selection[label] = 1;
  const step = Math.ceil(sumBy(blobs, ({ area }) => area) / MAX_POINT_COUNT);
  const values: Int32Array = labels.data32S;
  const width = labels.cols;
  const points: number[] = [];
  for (let index = 0, count = 0; index < values.length; index++) {
    const label = values[index]!;
    if (label !== 0 && selection[label] === 1 && count++ % step === 0) {
      // The jitter keeps the pixel grid from favouring some angles.
      points.push(index % width, Math.floor(index / width) + ((index * 0.618) % 1));
    }
  }
  return points;
}

/** Cells of a grid that is turned to some angle, in pixels. */
interface Grid {
  columnDegrees: number;
  rowDegrees: number;
  cellLength: number;
  cellHeight: number;
  /** No point is further than this from the origin. */
  radius: number;
}

/** The ink count changes most from row to row when the rows lie along the lines of print. */
function scoreGrid(points: readonly number[], grid: Grid): number {
  const { cellLength, cellHeight, radius } = grid;
  const along = rotatePoint({ x: 1, y: 0 }, convertToRadians(grid.columnDegrees));
  const across = rotatePoint({ x: 0, y: 1 }, convertToRadians(grid.rowDegrees));
  const rowCount = Math.ceil((2 * radius) / cellHeight) + 1;
  const cells = new Int32Array(rowCount * (Math.ceil((2 * radius) / cellLength) + 1));
  const [columnsPerPixel, rowsPerPixel] = [1 / cellLength, 1 / cellHeight];
  for (let index = 0; index < points.length; index += 2) {
    const x = points[index]!;
    const y = points[index + 1]!;
    const column = ((radius + x * along.x + y * along.y) * columnsPerPixel) | 0;
    const row = ((radius + x * across.x + y * across.y) * rowsPerPixel) | 0;
    cells[column * rowCount + row]!++;
  }
  let score = 0;
  for (let index = EDGE_ROW_COUNT; index < cells.length; index++) {
    const change = cells[index]! - cells[index - EDGE_ROW_COUNT]!;
    score += change * change;
  }
  return score;
}

function findLineAngle(points: readonly number[], glyphSize: number, radius: number): number {
  let bestDegrees = 0;
  for (const { spanDegrees, stepDegrees, cellLength, cellHeight } of ANGLE_SEARCHES) {
    const centerDegrees = bestDegrees;
    const stepCount = Math.round(spanDegrees / stepDegrees);
    const angles = range(-stepCount, stepCount + 1).map(
      (step) => centerDegrees + step * stepDegrees,
    );
    const scoreAngle = (rowDegrees: number) =>
      scoreGrid(points, {
        // In a narrow search, moving the columns would change the score more than the rows do.
        columnDegrees: spanDegrees < 45 ? centerDegrees : rowDegrees,
        rowDegrees,
        cellLength: cellLength * glyphSize,
        cellHeight: cellHeight * glyphSize,
        radius,
      });
    bestDegrees = maxBy(angles, scoreAngle)!;
  }
  return bestDegrees;
}

/** Returns null if `inkMask` holds nothing of the size of a letter. */
export function measurePrint(imaging: Imaging, inkMask: Mat): PrintMeasures | null {
  const { blobs, labels } = findBlobs(imaging, inkMask);
  const printBlobs = dropTexture(blobs, inkMask.size());
  const radius = Math.hypot(inkMask.cols, inkMask.rows) + 1;
  const glyphs = printBlobs.filter(
    (blob) =>
      !isDot(blob) &&
      getShorterSide(blob) >= MIN_GLYPH_SIDE_PX &&
      getShorterSide(blob) <= MAX_GLYPH_SIDE_SHARE * radius &&
      getLongerSide(blob) <= MAX_GLYPH_ASPECT_RATIO * getShorterSide(blob),
  );
  if (glyphs.length === 0) return null;

  const glyphSize = getWeightedMedian(glyphs, getShorterSide, getWeight);
  const textBlobs = printBlobs.filter(
    (blob) =>
      getLongerSide(blob) >= MIN_TEXT_LENGTH * glyphSize &&
      getLongerSide(blob) <= MAX_GLYPH_ASPECT_RATIO * glyphSize &&
      getShorterSide(blob) <= MAX_TEXT_THICKNESS * glyphSize,
  );
  return {
    glyphSize,
    angleDegrees: findLineAngle(samplePoints(labels, textBlobs), glyphSize, radius),
  };
}
