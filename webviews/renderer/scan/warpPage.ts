import { convertRectToQuad, mapQuad, type Quad, type Size } from '../../../src/core/geometry';
import type { Imaging, Mat } from '../imaging/imaging';

/** Returns the 3x3 matrix of the perspective transform that maps `from` onto `to`. */
export function getHomography({ cv, own }: Imaging, from: Quad, to: Quad): Mat {
  const convertToMat = (quad: Quad) => {
    const coordinates = quad.flatMap(({ x, y }) => [x, y]);
    return own(cv.matFromArray(4, 1, cv.CV_32FC2, coordinates));
  };
  return own(cv.getPerspectiveTransform(convertToMat(from), convertToMat(to)));
}

/** Stretches the part of `photo` within `corners` to `size`. Parts outside the photo are white. */
export function warpPage(imaging: Imaging, photo: Mat, corners: Quad, size: Size): Mat {
  const { cv, createMat } = imaging;
  const page = createMat();
  // OpenCV puts whole coordinates at the centers of pixels, not at their corners.
  const shiftQuad = (quad: Quad) => mapQuad(quad, ({ x, y }) => ({ x: x - 0.5, y: y - 0.5 }));
  cv.warpPerspective(
    photo,
    page,
    getHomography(
      imaging,
      shiftQuad(corners),
      shiftQuad(convertRectToQuad({ x: 0, y: 0, ...size })),
    ),
    new cv.Size(size.width, size.height),
    cv.INTER_LINEAR,
    cv.BORDER_CONSTANT,
    new cv.Scalar(255, 255, 255, 255),
  );
  return page;
}
