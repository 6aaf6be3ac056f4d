import { range } from 'es-toolkit/math';

import type { Imaging, Mat } from '../imaging/imaging';
import { scaleImage } from '../imaging/operations';
import { type Blob, findBlobs, getDensity, maskInk } from './ink';

/** Outlines are traced on an enlarged copy, because the waist of an 8 is about a pixel deep. */
const ENLARGEMENT = 3;
const INK_LEVEL = 140;
const MIN_HEIGHT_SHARE = 0.5;
const MIN_ASPECT_RATIO = 0.4;
const MAX_ASPECT_RATIO = 0.95;
const MAX_DENSITY = 0.85;
/** Multiples of the glyph's width. An 8 is dented on both sides, and a 6, 9 or B on one. */
const MAX_SHALLOWER_DENT = 0.04;
const MAX_DEEPER_DENT = 0.1;
const STROKE_WIDTH = 0.26;

/** Returns the depth of the hollow in a side, given the side's inset on each row. */
function measureDent(insets: readonly number[]): number {
  const depths = insets.map(
    (inset, row) =>
      inset - Math.max(Math.min(...insets.slice(0, row + 1)), Math.min(...insets.slice(row))),
  );
  return Math.max(...depths);
}

/** True for a rounded outline without dents that has ink in its middle. */
function isFilledOval(blob: Blob, labels: Mat): boolean {
  const { label, left, top, right, bottom, width, height } = blob;
  const values: Int32Array = labels.data32S;
  const rows = range(top, bottom).map((y) =>
    values.subarray(y * labels.cols + left, y * labels.cols + right),
  );
  const leftInsets = rows.map((row) => row.indexOf(label));
  const rightInsets = rows.map((row) => width - 1 - row.lastIndexOf(label));
  const dents = [leftInsets, rightInsets].map((insets) => measureDent(insets) / width);
  const middle = Math.floor(height / 2);
  const isRounded = [leftInsets, rightInsets].every(
    (insets) => Math.min(insets[0]!, insets.at(-1)!) > insets[middle]! + width / 10,
  );
  const hasInkInMiddle = rows
    .slice(middle - ENLARGEMENT, middle + ENLARGEMENT)
    .some((row) => row[Math.floor(width / 2)]);
  return (
    isRounded &&
    hasInkInMiddle &&
    Math.min(...dents) <= MAX_SHALLOWER_DENT &&
    Math.max(...dents) <= MAX_DEEPER_DENT
  );
}

/**
 * Erases the slash or dot inside each zero of `tile`. Receipts print zeros that way, and Tesseract
 * reads them as 8 or 6.
 */
export function openZeros(imaging: Imaging, tile: Mat): void {
  const { cv } = imaging;
  const enlarged = scaleImage(imaging, tile, ENLARGEMENT);
  const { blobs, labels } = findBlobs(imaging, maskInk(imaging, enlarged, INK_LEVEL));
  const zeros = blobs.filter(
    (blob) =>
      blob.height >= MIN_HEIGHT_SHARE * enlarged.rows &&
      blob.width >= MIN_ASPECT_RATIO * blob.height &&
      blob.width <= MAX_ASPECT_RATIO * blob.height &&
      getDensity(blob) <= MAX_DENSITY &&
      isFilledOval(blob, labels),
  );
  for (const { left, top, width, height } of zeros) {
    const stroke = STROKE_WIDTH * width;
    const center = new cv.Point(Math.round(left + width / 2), Math.round(top + height / 2));
    const radii = new cv.Size(Math.round(width / 2 - stroke), Math.round(height / 2 - stroke));
    cv.ellipse(enlarged, center, radii, 0, 0, 360, new cv.Scalar(255), cv.FILLED);
  }
  if (zeros.length > 0) cv.resize(enlarged, tile, tile.size(), 0, 0, cv.INTER_AREA);
}
