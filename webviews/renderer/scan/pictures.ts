import type { Point } from '../../../src/core/geometry';
import type { Imaging, Mat } from '../imaging/imaging';
import { applyMorphology, shrinkToFit } from '../imaging/operations';
import {
  type ColorField,
  createColorField,
  createMask,
  estimatePaperColor,
  isPaperColor,
  type LogColor,
  sampleField,
} from './colorField';

const SAMPLE_SIDE_PX = 280;
/** Print changes faster than this between two neighbors; the light on paper rarely does. */
const SHARP_CONTRAST = 0.035;
/** Smaller gray areas are creases and the tips of shadows. */
const MIN_GRAY_PICTURE_SIDE_PX = 9;
const PENUMBRA_KERNEL_PX = 41;
const MIN_PICTURE_DARKNESS = 0.06;
const PICTURE_MARGIN_PX = 5;
const INPAINT_RADIUS_PX = 4;
/** The width of the page's border band, as a share of its side. Paper reaches into the band. */
const BORDER_SHARE = 0.03;

function isSmooth(field: ColorField, point: Point): boolean {
  const { x, y } = field.getGradient(point);
  return Math.hypot(x, y) < SHARP_CONTRAST;
}

/** Marks what is not bare paper: smooth, paper-colored and connected to the page's border. */
function findPrintedAreas(imaging: Imaging, field: ColorField): Mat {
  const { cv, createMat } = imaging;
  const { width, height } = field;
  const paperColor = estimatePaperColor(sampleField(field).map((point) => field.getColor(point)));
  const smooth = createMask(
    imaging,
    field,
    (point) => isSmooth(field, point) && isPaperColor(field.getColor(point), paperColor),
  );
  const labelImage = createMat();
  cv.connectedComponents(smooth, labelImage, 4, cv.CV_32S);
  const labels = labelImage.data32S.slice();

  const paperLabels = new Set<number>();
  labels.forEach((label, index) => {
    const [x, y] = [(index % width) / width, index / width / height];
    if (label > 0 && Math.min(x, y, 1 - x, 1 - y) < BORDER_SHARE) paperLabels.add(label);
  });
  return createMask(
    imaging,
    field,
    ({ x, y }) => !paperLabels.has(labels[Math.floor(y) * width + Math.floor(x)]!),
  );
}

/**
 * The penumbra of a shadow is not smooth either, but it is no darker than the paper on its shaded
 * side. Marks the printed areas that are darker than all paper nearby, or of another color.
 */
function findPictures(imaging: Imaging, sample: Mat): Mat {
  const { cv, createMat } = imaging;
  const field = createColorField(sample);
  const printed = findPrintedAreas(imaging, field);
  const barePaper = createMat();
  sample.copyTo(barePaper);
  barePaper.setTo(new cv.Scalar(255, 255, 255), printed);
  const nearbyPaper = createColorField(
    applyMorphology(imaging, barePaper, cv.MORPH_ERODE, PENUMBRA_KERNEL_PX),
  );
  const selectPrinted = (predicate: (color: LogColor, paperColor: LogColor) => boolean) => {
    const mask = createMask(imaging, field, (point) =>
      predicate(field.getColor(point), nearbyPaper.getColor(point)),
    );
    cv.bitwise_and(mask, printed, mask);
    return mask;
  };
  const darker = selectPrinted((color, paperColor) =>
    color.some((level, channel) => paperColor[channel]! - level > MIN_PICTURE_DARKNESS),
  );
  const pictures = applyMorphology(imaging, darker, cv.MORPH_OPEN, MIN_GRAY_PICTURE_SIDE_PX);
  const colored = selectPrinted((color, paperColor) => !isPaperColor(color, paperColor));
  cv.bitwise_or(pictures, colored, pictures);
  return pictures;
}

/** A pale part of a picture, such as its sky, can merge with the paper; the hull restores it. */
function fillConvexHulls({ cv, own, createMat }: Imaging, mask: Mat): void {
  const contours = own(new cv.MatVector());
  cv.findContours(mask, contours, createMat(), cv.RETR_EXTERNAL, cv.CHAIN_APPROX_SIMPLE);
  for (let index = 0; index < contours.size(); index++) {
    const contour = own(contours.get(index));
    const { x, y, width, height } = cv.boundingRect(contour);
    // A region at the border is the desk or a deep shadow, and can curve around the whole page.
    if (x === 0 || y === 0 || x + width === mask.cols || y + height === mask.rows) continue;
    const hull = createMat();
    cv.convexHull(contour, hull);
    cv.fillConvexPoly(mask, hull, new cv.Scalar(255));
  }
}

/**
 * `paper`, from `estimatePaper`, still shows pictures and colored boxes, which dividing by it would
 * erase. Returns a copy in which the surrounding paper is continued across them.
 */
export function removePictures(imaging: Imaging, paper: Mat): Mat {
  const { cv, createMat } = imaging;
  const sample = shrinkToFit(imaging, paper, SAMPLE_SIDE_PX);
  const pictures = findPictures(imaging, sample);
  fillConvexHulls(imaging, pictures);
  const mask = applyMorphology(imaging, pictures, cv.MORPH_DILATE, PICTURE_MARGIN_PX);

  const [continued, output] = [createMat(), createMat()];
  cv.inpaint(sample, mask, continued, INPAINT_RADIUS_PX, cv.INPAINT_NS);
  for (const image of [continued, mask]) cv.resize(image, image, paper.size());
  paper.copyTo(output);
  continued.copyTo(output, mask);
  // Paper is never darker than what is printed on it; a darker estimate would bleach the ink.
  cv.max(output, paper, output);
  return output;
}
