import type { Point } from '../../../src/core/geometry';
import type { Imaging, Mat } from '../imaging/imaging';
import { applyMorphology, convertToGray } from '../imaging/operations';
import {
  type ColorField,
  getBrightness,
  getMedian,
  getMedianColor,
  isPaperColor,
  type LogColor,
} from './colorField';

/** The writing in a photo, in the coordinates of its `ColorField`. */
export interface Print {
  /** The centers of letters and of words whose letters run together. */
  marks: Point[];
  /** A point among the marks, and therefore on the page. */
  center: Point;
  paperColor: LogColor;
}

const STROKE_KERNEL_PX = 11;
/** Ink reflects less than this share of the light that the paper around it does. */
const MAX_INK_LEVEL = 0.78;
const MIN_MARK_AREA_PX = 5;
const MAX_MARK_SIDE_PX = 90;
/** Letters are strokes. The dots and chips of a patterned desk fill their bounding boxes. */
const MAX_MARK_FILL = 0.62;
const MIN_MARK_COUNT = 6;

function findMarks(imaging: Imaging, image: Mat): Point[] {
  const { cv, createMat } = imaging;
  const gray = convertToGray(imaging, image);
  const threshold = applyMorphology(imaging, gray, cv.MORPH_CLOSE, STROKE_KERNEL_PX);
  threshold.convertTo(threshold, -1, MAX_INK_LEVEL, -8);
  const [ink, statistics] = [createMat(), createMat()];
  cv.compare(gray, threshold, ink, cv.CMP_LT);
  const labelCount = cv.connectedComponentsWithStats(ink, createMat(), statistics, createMat());

  const marks: Point[] = [];
  const rows = statistics.data32S;
  for (let label = 1; label < labelCount; label++) {
    const [x = 0, y = 0, width = 0, height = 0, area = 0] = rows.subarray(label * 5, label * 5 + 5);
    const isMark =
      area >= MIN_MARK_AREA_PX &&
      area <= MAX_MARK_FILL * width * height &&
      Math.max(width, height) <= MAX_MARK_SIDE_PX;
    if (isMark) marks.push({ x: x + width / 2, y: y + height / 2 });
  }
  return marks;
}

/** `background` is a smaller copy of `image` without its ink. Null if there is no writing. */
export function findPrint(imaging: Imaging, image: Mat, background: ColorField): Print | null {
  const scale = background.width / image.cols;
  const candidates = findMarks(imaging, image).map(({ x, y }) => ({ x: x * scale, y: y * scale }));
  const colors = candidates.map((mark) => background.getColor(mark));
  // The grain of a desk also makes marks, but on a darker ground than paper.
  const brightColors = colors
    .sort((first, second) => getBrightness(second) - getBrightness(first))
    .slice(0, Math.min(colors.length / 2, 150));
  const paperColor = getMedianColor(brightColors);
  const marks = candidates.filter((mark) => isPaperColor(background.getColor(mark), paperColor));
  if (marks.length < MIN_MARK_COUNT) return null;
  const center = {
    x: getMedian(marks.map(({ x }) => x)),
    y: getMedian(marks.map(({ y }) => y)),
  };
  return { marks, center, paperColor };
}
