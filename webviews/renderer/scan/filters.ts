import { clamp } from '../../../src/core/geometry';
import type { ScanFilter } from '../../../src/services/scanImageCalls';
import { divideByPaper, estimatePaper, flattenShadows } from '../imaging/flattenShadows';
import type { Imaging, Mat } from '../imaging/imaging';
import { convertToGray } from '../imaging/operations';
import { removePictures } from './pictures';

/** Levels relative to the paper. Everything above the white point is paper grain and noise. */
const WHITE_POINT = 0.92;
const BLACK_POINT = 0.1;
const INK_GAMMA = 1.25;
const TONE_CURVE = Uint8Array.from({ length: 256 }, (_, level) => {
  const stretched = clamp((level / 255 - BLACK_POINT) / (WHITE_POINT - BLACK_POINT), 0, 1);
  return Math.round(255 * stretched ** INK_GAMMA);
});
const BILEVEL_THRESHOLD = 0.76 * 255;

function whitenPaper(imaging: Imaging, page: Mat): Mat {
  const paper = removePictures(imaging, estimatePaper(imaging, page));
  const output = divideByPaper(imaging, page, paper);
  const levels = output.data;
  for (let index = 0; index < levels.length; index++) levels[index] = TONE_CURVE[levels[index]!]!;
  return output;
}

/** Pictures are flattened like paper here, which keeps their outlines instead of a black patch. */
function convertToBilevel(imaging: Imaging, page: Mat): Mat {
  const output = flattenShadows(imaging, convertToGray(imaging, page));
  imaging.cv.threshold(output, output, BILEVEL_THRESHOLD, 255, imaging.cv.THRESH_BINARY);
  return output;
}

/** `page` is RGB. The result is RGB or gray. */
export function applyFilter(imaging: Imaging, page: Mat, filter: ScanFilter): Mat {
  switch (filter) {
    case 'original':
      return page;
    case 'color':
      return whitenPaper(imaging, page);
    case 'grayscale':
      return convertToGray(imaging, whitenPaper(imaging, page));
    case 'blackAndWhite':
      return convertToBilevel(imaging, page);
  }
}
