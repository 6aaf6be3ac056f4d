import type { Imaging, Mat } from '../imaging/imaging';
import { applyMorphology } from '../imaging/operations';

/** Lengths are multiples of the glyph size. */
const MIN_HORIZONTAL_LENGTH = 4;
/** Longer than the stems of a tall, light heading. */
const MIN_VERTICAL_LENGTH = 7;
/** Applies to a rule that meets another, like the side of a cell. */
const MIN_JOINED_LENGTH = 2;
const MAX_THICKNESS = 0.45;
/** The serifs of a blurred word also form a long run, but stems stand on much of it. */
const MIN_THIN_SHARE = 0.75;
const THIN = 255;
const CROSSING = 1;

/** Rows or columns of an image: `count` of them, `stride` apart, with pixels `step` apart. */
interface Axis {
  count: number;
  stride: number;
  length: number;
  step: number;
}

/** Marks the long, thin runs of `ink` along `axis`, except where a letter touches them. */
function markRules(
  ink: Uint8Array,
  marks: Uint8Array,
  axis: Axis,
  minLength: number,
  glyphSize: number,
) {
  const maxThickness = MAX_THICKNESS * glyphSize;
  const { count, stride, length, step } = axis;

  function isThin(index: number): boolean {
    let thickness = 1;
    for (let next = index + stride; ink[next] && thickness <= maxThickness; next += stride)
      thickness++;
    for (let next = index - stride; ink[next] && thickness <= maxThickness; next -= stride)
      thickness++;
    return thickness <= maxThickness;
  }

  function markRun(start: number, runLength: number): void {
    const indexes = Array.from({ length: runLength }, (_, position) => start + position * step);
    if (runLength < minLength * glyphSize && !indexes.some((index) => marks[index])) return;
    const thinness = indexes.map(isThin);
    if (thinness.filter(Boolean).length < MIN_THIN_SHARE * runLength) return;
    // A thick pixel that both axes mark is where two rules meet.
    indexes.forEach(
      (index, position) => (marks[index] = thinness[position] || marks[index] ? THIN : CROSSING),
    );
  }

  for (let track = 0; track < count; track++) {
    let runLength = 0;
    for (let position = 0, index = track * stride; position <= length; position++, index += step) {
      if (position < length && ink[index]) {
        runLength++;
      } else {
        if (runLength >= MIN_JOINED_LENGTH * glyphSize)
          markRun(index - runLength * step, runLength);
        runLength = 0;
      }
    }
  }
}

/** Erases table rules, frames and underlines from `image` and from its `inkMask`. */
export function eraseRules(imaging: Imaging, image: Mat, inkMask: Mat, glyphSize: number): void {
  const { cv, own } = imaging;
  const { cols: width, rows: height } = image;
  const marks = own(cv.Mat.zeros(height, width, cv.CV_8UC1));
  const rows = { count: height, stride: width, length: width, step: 1 };
  const columns = { count: width, stride: 1, length: height, step: width };
  markRules(inkMask.data, marks.data, rows, MIN_HORIZONTAL_LENGTH, glyphSize);
  markRules(inkMask.data, marks.data, columns, MIN_VERTICAL_LENGTH, glyphSize);
  if (cv.countNonZero(marks) === 0) return;
  cv.threshold(marks, marks, CROSSING, 255, cv.THRESH_BINARY);
  // The blurred edges of a rule are lighter than ink, but would still be read.
  const rules = applyMorphology(imaging, marks, cv.MORPH_DILATE, 3);
  image.setTo(new cv.Scalar(255), rules);
  inkMask.setTo(new cv.Scalar(0), rules);
}
