import { once } from 'es-toolkit/function';

import type { Imaging, Mat } from '../imaging/imaging';
import { applyMorphology, findPercentileLevel } from '../imaging/operations';
import { maskInk } from './ink';

/** Wide enough that the median of a line of body text is its background. */
const MEDIAN_KERNEL_PX = 9;
const MAX_PANEL_LEVEL = 0.62;
const MIN_PANEL_SIDE_PX = 9;
const MIN_PANEL_LENGTH_PX = 40;
/** Excludes the letters of a bold heading, which are dark too. */
const MIN_RECTANGULARITY = 0.8;
const OUTLINE_WIDTH_PX = 5;
const MIN_DARK_SHARE = 0.7;
const MIN_PRINT_CONTRAST = 35;
const MIN_PRINT_SHARE = 0.004;
const MIN_LIGHT_TO_DARK_RATIO = 1.5;

/** A panel's marks are lighter than their background. A shadow's are darker, and a desk has none. */
function hasLightPrint(sample: Mat, background: Mat, interior: Mat): boolean {
  const levels: Uint8Array = sample.data;
  const backgroundLevels: Uint8Array = background.data;
  const mask: Uint8Array = interior.data;
  let [pixelCount, lightCount, darkCount] = [0, 0, 0];
  for (let index = 0; index < mask.length; index++) {
    if (!mask[index]) continue;
    const difference = levels[index]! - backgroundLevels[index]!;
    pixelCount++;
    if (difference > MIN_PRINT_CONTRAST) lightCount++;
    if (difference < -MIN_PRINT_CONTRAST) darkCount++;
  }
  return (
    lightCount > MIN_PRINT_SHARE * pixelCount && lightCount > MIN_LIGHT_TO_DARK_RATIO * darkCount
  );
}

/** Masks the pixels whose median is dark, by a majority vote that is faster than the median. */
function maskDarkBackground(imaging: Imaging, sample: Mat): Mat {
  const { cv } = imaging;
  const mask = maskInk(imaging, sample, MAX_PANEL_LEVEL * findPercentileLevel(sample.data, 0.999));
  const kernelSize = new cv.Size(MEDIAN_KERNEL_PX, MEDIAN_KERNEL_PX);
  cv.blur(mask, mask, kernelSize, new cv.Point(-1, -1), cv.BORDER_REPLICATE);
  cv.threshold(mask, mask, 255 / 2, 255, cv.THRESH_BINARY);
  return mask;
}

/**
 * Turns banners, table headers and whole pages of light-on-dark print into dark-on-light.
 * `sample` is `image` shrunk to `SAMPLE_SIDE_PX`. Returns true if `image` has changed.
 */
export function invertDarkPanels(imaging: Imaging, image: Mat, sample: Mat): boolean {
  const { cv, own, createMat } = imaging;
  const darkMask = maskDarkBackground(imaging, sample);
  const contours = own(new cv.MatVector());
  cv.findContours(darkMask, contours, createMat(), cv.RETR_LIST, cv.CHAIN_APPROX_SIMPLE);
  const getBackground = once(() => {
    const background = createMat();
    cv.medianBlur(sample, background, MEDIAN_KERNEL_PX);
    return background;
  });

  const panels = own(cv.Mat.zeros(sample.rows, sample.cols, cv.CV_8UC1));
  const interior = createMat();
  const white = new cv.Scalar(255);
  for (let index = 0; index < contours.size(); index++) {
    const contour = own(contours.get(index));
    const { width, height } = cv.minAreaRect(contour).size;
    // The signed area of an outer contour is negative, and that of a hole positive.
    const isPanel =
      Math.min(width, height) >= MIN_PANEL_SIDE_PX &&
      Math.max(width, height) >= MIN_PANEL_LENGTH_PX &&
      -cv.contourArea(contour, true) >= MIN_RECTANGULARITY * width * height;
    if (!isPanel) continue;
    const hull = createMat();
    cv.convexHull(contour, hull);
    interior.create(sample.rows, sample.cols, cv.CV_8UC1);
    interior.setTo(new cv.Scalar(0));
    cv.fillConvexPoly(interior, hull, white);
    // A hull that is mostly light belongs to a dark border or a desk around the page.
    const isDark = cv.mean(darkMask, interior)[0]! >= 255 * MIN_DARK_SHARE;
    if (isDark && hasLightPrint(sample, getBackground(), interior))
      cv.fillConvexPoly(panels, hull, white);
  }
  if (cv.countNonZero(panels) === 0) return false;
  // The outline of a panel is inexact, and would leave dark slivers that look like letters.
  const outlines = applyMorphology(imaging, panels, cv.MORPH_GRADIENT, OUTLINE_WIDTH_PX);
  for (const mask of [panels, outlines])
    cv.resize(mask, mask, image.size(), 0, 0, cv.INTER_NEAREST);
  cv.bitwise_not(image, image, panels);
  image.setTo(white, outlines);
  return true;
}
