import type { Imaging, Mat } from './imaging';
import { applyMorphology, findPercentileLevel, shrinkToFit } from './operations';

export const SAMPLE_SIDE_PX = 800;
/** Wider than the strokes of a heading, in sample pixels. */
const STROKE_KERNEL_PX = 13;
/** Areas darker than this share of the lit paper are content, such as a picture, not shadow. */
const MIN_SHADOW_LEVEL = 0.3;
/** Paper that is at least this light everywhere has no shadow to remove. */
const MIN_WHITE_LEVEL = 252;

/** Returns a small image of what the paper of `image` would look like without its print. */
export function estimatePaper(imaging: Imaging, image: Mat): Mat {
  const { cv, createMat } = imaging;
  const sample = createMat();
  // Closing keeps local maxima, so noise is averaged out first.
  cv.blur(shrinkToFit(imaging, image, SAMPLE_SIDE_PX), sample, new cv.Size(2, 2));
  const paper = applyMorphology(imaging, sample, cv.MORPH_CLOSE, STROKE_KERNEL_PX);
  cv.blur(paper, paper, new cv.Size(3, 3));
  // Erring towards the dark side of a shadow's edge leaves no line there after the division.
  return applyMorphology(imaging, paper, cv.MORPH_ERODE, 3);
}

/** Divides `image` by the result of `estimatePaper`, channel by channel. */
export function divideByPaper({ cv, createMat }: Imaging, image: Mat, paper: Mat): Mat {
  const output = createMat();
  cv.resize(paper, output, image.size(), 0, 0, cv.INTER_LINEAR);
  cv.divide(image, output, output, 255);
  return output;
}

/**
 * Returns a copy of a gray, RGB or RGBA `image` whose paper is evenly white. A caller that has
 * already shrunk `image` to `SAMPLE_SIDE_PX` can pass that `sample`.
 */
export function flattenShadows(imaging: Imaging, image: Mat, sample = image): Mat {
  const paper = estimatePaper(imaging, sample);
  if (paper.data.every((level: number) => level >= MIN_WHITE_LEVEL)) {
    const copy = imaging.createMat();
    image.copyTo(copy);
    return copy;
  }
  const floorLevel = MIN_SHADOW_LEVEL * findPercentileLevel(paper.data, 0.7);
  paper.data.set(paper.data.map((level: number) => Math.max(level, floorLevel)));
  return divideByPaper(imaging, image, paper);
}
