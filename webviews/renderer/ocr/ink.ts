import type { Imaging, Mat } from '../imaging/imaging';
import { findPercentileLevel } from '../imaging/operations';

/** Moves the threshold from Otsu's level towards the paper, so that faint print counts as ink. */
const FAINT_INK_BIAS = 0.25;
/** Keeps the grain of a blank page from counting as ink. */
const MIN_INK_CONTRAST = 35;
const MIN_BLOB_AREA_PX = 3;
const STATISTIC_COUNT = 5;
/** Dots and dashes are solid, unlike the letters of very small print. */
export const MIN_DOT_DENSITY = 0.68;

/** A connected piece of ink. `right` and `bottom` are exclusive. */
export interface Blob {
  /** The value of its pixels in the `labels` of `findBlobs`. */
  label: number;
  left: number;
  top: number;
  right: number;
  bottom: number;
  width: number;
  height: number;
  area: number;
}

/** The share of its box that a blob fills. */
export const getDensity = ({ area, width, height }: Blob) => area / (width * height);

/** Returns the level below which a pixel of an evenly lit image is ink. */
export function findInkThreshold({ cv, createMat }: Imaging, image: Mat): number {
  const otsuLevel = cv.threshold(image, createMat(), 0, 255, cv.THRESH_OTSU);
  const paperLevel = findPercentileLevel(image.data, 0.7);
  return Math.min(
    otsuLevel + FAINT_INK_BIAS * (paperLevel - otsuLevel),
    paperLevel - MIN_INK_CONTRAST,
  );
}

/** Returns a mask that is 255 where `image` has ink. */
export function maskInk({ cv, createMat }: Imaging, image: Mat, threshold: number): Mat {
  const mask = createMat();
  cv.threshold(image, mask, threshold, 255, cv.THRESH_BINARY_INV);
  return mask;
}

/** Leaves out single specks, of which a dithered picture has a million. */
export function findBlobs({ cv, createMat }: Imaging, mask: Mat): { blobs: Blob[]; labels: Mat } {
  const [labels, statistics] = [createMat(), createMat()];
  const labelCount = cv.connectedComponentsWithStats(mask, labels, statistics, createMat());
  const values: Int32Array = statistics.data32S;
  const blobs: Blob[] = [];
  for (let label = 1; label < labelCount; label++) {
    const offset = label * STATISTIC_COUNT;
    const area = values[offset + 4]!;
    if (area < MIN_BLOB_AREA_PX) continue;
    const [left, top] = [values[offset]!, values[offset + 1]!];
    const [width, height] = [values[offset + 2]!, values[offset + 3]!];
    blobs.push({
      label,
      left,
      top,
      right: left + width,
      bottom: top + height,
      width,
      height,
      area,
    });
  }
  return { blobs, labels };
}
