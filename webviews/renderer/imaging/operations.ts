import type { Imaging, Mat } from './imaging';

/** Rows of 8-bit RGBA pixels without padding, like the DOM's `ImageData`. */
export interface RgbaPixels {
  data: Uint8Array | Uint8ClampedArray;
  width: number;
  height: number;
}

export function convertPixelsToMat({ cv, own }: Imaging, { data, width, height }: RgbaPixels): Mat {
  const image = own(new cv.Mat(height, width, cv.CV_8UC4));
  image.data.set(data);
  return image;
}

/** Copies a gray, RGB or RGBA matrix out of OpenCV's heap. */
export function convertMatToPixels({ cv, createMat }: Imaging, image: Mat) {
  const rgba = createMat();
  if (image.channels() === 4) image.copyTo(rgba);
  else cv.cvtColor(image, rgba, image.channels() === 1 ? cv.COLOR_GRAY2RGBA : cv.COLOR_RGB2RGBA);
  return { data: new Uint8ClampedArray(rgba.data), width: rgba.cols, height: rgba.rows };
}

/** Returns `image` itself if it is gray already. */
export function convertToGray({ cv, createMat }: Imaging, image: Mat): Mat {
  if (image.channels() === 1) return image;
  const gray = createMat();
  cv.cvtColor(image, gray, image.channels() === 4 ? cv.COLOR_RGBA2GRAY : cv.COLOR_RGB2GRAY);
  return gray;
}

export function scaleImage({ cv, createMat }: Imaging, image: Mat, scale: number): Mat {
  const scaleSide = (side: number) => Math.max(1, Math.round(side * scale));
  const output = createMat();
  const size = new cv.Size(scaleSide(image.cols), scaleSide(image.rows));
  cv.resize(image, output, size, 0, 0, scale < 1 ? cv.INTER_AREA : cv.INTER_CUBIC);
  return output;
}

/** Returns `image` itself if neither side exceeds `maxSidePx`. */
export function shrinkToFit(imaging: Imaging, image: Mat, maxSidePx: number): Mat {
  const scale = maxSidePx / Math.max(image.cols, image.rows);
  return scale < 1 ? scaleImage(imaging, image, scale) : image;
}

/** Applies `operation`, such as `cv.MORPH_CLOSE`, with a rectangular kernel of odd size. */
export function applyMorphology(
  { cv, own, createMat }: Imaging,
  image: Mat,
  operation: number,
  widthPx: number,
  heightPx = widthPx,
): Mat {
  const size = new cv.Size(Math.round(widthPx) | 1, Math.round(heightPx) | 1);
  const output = createMat();
  cv.morphologyEx(image, output, operation, own(cv.getStructuringElement(cv.MORPH_RECT, size)));
  return output;
}

/** Returns the level at or below which `fraction` of the 8-bit `levels` lie. */
export function findPercentileLevel(levels: Uint8Array, fraction: number): number {
  const histogram = new Uint32Array(256);
  for (let index = 0; index < levels.length; index++) histogram[levels[index]!]!++;
  let count = 0;
  return histogram.findIndex((binCount) => (count += binCount) >= fraction * levels.length);
}
