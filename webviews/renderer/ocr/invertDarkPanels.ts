import type { Imaging, Mat } from '../imaging/imaging';
import { findPercentileLevel, shrinkToFit } from '../imaging/operations';
import { maskInk } from './ink';

const SAMPLE_SIDE_PX = 800;
/** Wide enough that the median of a line of body text is its background. */
const MEDIAN_KERNEL_PX = 9;
const MAX_PANEL_LEVEL = 0.62;
const MIN_PANEL_SIDE_PX = 9;
const MIN_PANEL_LENGTH_PX = 40;
/** Excludes the letters of a bold heading, which are dark too. */
const MIN_RECTANGULARITY = 0.8;
const MIN_PRINT_CONTRAST = 45;
const MIN_PRINT_SHARE = 0.004;
const MAX_PRINT_SHARE = 0.35;

/** Light marks on a dark background. A shadow has dark marks, and a photographed desk has none. */
function hasLightPrint(sample: Mat, background: Mat, interior: Mat): boolean {
  const levels: Uint8Array = sample.data;
  const backgroundLevels: Uint8Array = background.data;
  const mask: Uint8Array = interior.data;
  const inside = backgroundLevels.filter((_, index) => mask[index]);
  const panelLevel = findPercentileLevel(inside, 0.5);
  let [lightCount, darkCount] = [0, 0];
  for (let index = 0; index < mask.length; index++) {
    if (!mask[index]) continue;
    if (levels[index]! > panelLevel + MIN_PRINT_CONTRAST) lightCount++;
    if (levels[index]! < backgroundLevels[index]! - MIN_PRINT_CONTRAST / 2) darkCount++;
  }
  const lightShare = lightCount / inside.length;
  const isEven =
    findPercentileLevel(inside, 0.7) - findPercentileLevel(inside, 0.1) < MIN_PRINT_CONTRAST;
  return (
    isEven &&
    lightShare > MIN_PRINT_SHARE &&
    lightShare < MAX_PRINT_SHARE &&
    lightCount > 2 * darkCount
  );
}

/** Turns banners, table headers and whole pages of light-on-dark print into dark-on-light. */
export function invertDarkPanels(imaging: Imaging, image: Mat): void {
  const { cv, own, createMat } = imaging;
  const sample = shrinkToFit(imaging, image, SAMPLE_SIDE_PX);
  const background = createMat();
  cv.medianBlur(sample, background, MEDIAN_KERNEL_PX);
  const darkMask = maskInk(
    imaging,
    background,
    MAX_PANEL_LEVEL * findPercentileLevel(sample.data, 0.999),
  );
  const contours = own(new cv.MatVector());
  cv.findContours(darkMask, contours, createMat(), cv.RETR_LIST, cv.CHAIN_APPROX_SIMPLE);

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
    if (hasLightPrint(sample, background, interior)) cv.fillConvexPoly(panels, hull, white);
  }
  if (cv.countNonZero(panels) === 0) return;
  cv.resize(panels, panels, image.size(), 0, 0, cv.INTER_NEAREST);
  cv.bitwise_not(image, image, panels);
}
