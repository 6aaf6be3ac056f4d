import type { Imaging, Mat } from '../imaging/imaging';
import { findPercentileLevel } from '../imaging/operations';

/** Moves the threshold from Otsu's level towards the paper, so that faint print counts as ink. */
const FAINT_INK_BIAS = 0.25;
/** Keeps the grain of a blank page from counting as ink. */
const MIN_INK_CONTRAST = 35;
const STATISTIC_COUNT = 5;

/** A connected piece of ink. `right` and `bottom` are exclusive. */
export interface Blob {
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

/** In `labels`, the pixels of `blobs[index]` have the value `index + 1`. */
export function findBlobs({ cv, createMat }: Imaging, mask: Mat): { blobs: Blob[]; labels: Mat } {
  const [labels, statistics] = [createMat(), createMat()];
  const labelCount = cv.connectedComponentsWithStats(mask, labels, statistics, createMat());
  const values: Int32Array = statistics.data32S;
  const blobs = Array.from({ length: labelCount - 1 }, (_, index) => {
    const offset = (index + 1) * STATISTIC_COUNT;
    const [left = 0, top = 0, width = 0, height = 0, area = 0] = values.subarray(
      offset,
      offset + STATISTIC_COUNT,
    );
    return { left, top, right: left + width, bottom: top + height, width, height, area };
  });
  return { blobs, labels };
}
