import type { Point, Rect } from '../../../src/core/geometry';
import type { Imaging, Mat } from '../imaging/imaging';
import { applyMorphology, convertToGray } from '../imaging/operations';
import {
  type ColorField,
  estimatePaperColor,
  getContrast,
  getMedian,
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
const GROUND_RADIUS_PX = 3;
const MAX_GROUND_CONTRAST = 0.2;
const MIN_REACH_PX = 3;
const REACH_SHARE = 0.3;
const MIN_GROUP_SIZE = 3;
const MIN_MARK_COUNT = 3;

function findInkBoxes(imaging: Imaging, image: Mat): Rect[] {
  const { cv, createMat } = imaging;
  const gray = convertToGray(imaging, image);
  const threshold = applyMorphology(imaging, gray, cv.MORPH_CLOSE, STROKE_KERNEL_PX);
  threshold.convertTo(threshold, -1, MAX_INK_LEVEL, -8);
  const [ink, statistics] = [createMat(), createMat()];
  cv.compare(gray, threshold, ink, cv.CMP_LT);
  const labelCount = cv.connectedComponentsWithStats(ink, createMat(), statistics, createMat());

  const boxes: Rect[] = [];
  const rows = statistics.data32S;
  for (let label = 1; label < labelCount; label++) {
    const [x = 0, y = 0, width = 0, height = 0, area = 0] = rows.subarray(label * 5, label * 5 + 5);
    const isMark =
      area >= MIN_MARK_AREA_PX &&
      area <= MAX_MARK_FILL * width * height &&
      Math.max(width, height) <= MAX_MARK_SIDE_PX;
    if (isMark) boxes.push({ x, y, width, height });
  }
  return boxes;
}

/** Letters come in groups: keeps the boxes that nearly touch at least two others in a chain. */
function selectGrouped(imaging: Imaging, image: Mat, boxes: readonly Rect[]): Rect[] {
  const { cv, own, createMat } = imaging;
  const mask = own(new cv.Mat(image.rows, image.cols, cv.CV_8UC1, new cv.Scalar(0)));
  for (const { x, y, width, height } of boxes) {
    const reach = Math.max(MIN_REACH_PX, Math.round(Math.min(width, height) * REACH_SHARE));
    const end = new cv.Point(x + width + reach - 1, y + height + reach - 1);
    cv.rectangle(mask, new cv.Point(x - reach, y - reach), end, new cv.Scalar(255), cv.FILLED);
  }
  const labelImage = createMat();
  const groupSizes = new Uint32Array(cv.connectedComponents(mask, labelImage, 4, cv.CV_32S));
  const labels = labelImage.data32S;
  const getGroup = ({ x, y }: Rect) => labels[y * image.cols + x]!;
  for (const box of boxes) groupSizes[getGroup(box)]!++;
  return boxes.filter((box) => groupSizes[getGroup(box)]! >= MIN_GROUP_SIZE);
}

/** Ink vanishes from `background`. The tip of a larger dark shape leaves the shape beside it. */
function hasEvenGround(background: ColorField, { x, y }: Point): boolean {
  const color = background.getColor({ x, y });
  return [-GROUND_RADIUS_PX, GROUND_RADIUS_PX]
    .flatMap((offset) => [
      { x: x + offset, y },
      { x, y: y + offset },
    ])
    .every((point) => getContrast(background.getColor(point), color) < MAX_GROUND_CONTRAST);
}

/** `background` is a smaller copy of `image` without its ink. Null if there is no writing. */
export function findPrint(imaging: Imaging, image: Mat, background: ColorField): Print | null {
  const scale = background.width / image.cols;
  const getCenter = ({ x, y, width, height }: Rect) => ({
    x: (x + width / 2) * scale,
    y: (y + height / 2) * scale,
  });
  const boxes = findInkBoxes(imaging, image).filter((box) =>
    hasEvenGround(background, getCenter(box)),
  );
  const candidates = selectGrouped(imaging, image, boxes).map(getCenter);
  // The grain of a desk also makes marks, but on a darker ground than paper.
  const paperColor = estimatePaperColor(candidates.map((mark) => background.getColor(mark)));
  const marks = candidates.filter((mark) => isPaperColor(background.getColor(mark), paperColor));
  if (marks.length < MIN_MARK_COUNT) return null;
  const center = {
    x: getMedian(marks.map(({ x }) => x)),
    y: getMedian(marks.map(({ y }) => y)),
  };
  return { marks, center, paperColor };
}
