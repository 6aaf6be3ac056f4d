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
const STROKE_THRESHOLD = 0.76 * 255;
/** Paler tones stay white, which keeps text on a tinted box legible. */
const MAX_HALFTONE_LEVEL = 0.7 * 255;
/** A 4x4 Bayer matrix. */
const HALFTONE_THRESHOLDS = [0, 8, 2, 10, 12, 4, 14, 6, 3, 11, 1, 9, 15, 7, 13, 5].map(
  (rank) => ((rank + 1) / 16) * MAX_HALFTONE_LEVEL,
);

function whitenPaper(imaging: Imaging, page: Mat): Mat {
  const paper = removePictures(imaging, estimatePaper(imaging, page));
  const output = divideByPaper(imaging, page, paper);
  const levels = output.data;
  for (let index = 0; index < levels.length; index++) levels[index] = TONE_CURVE[levels[index]!]!;
  return output;
}

/** Strokes become solid black, and the tones of pictures become a halftone. */
function convertToBilevel(imaging: Imaging, page: Mat): Mat {
  const toneImage = convertToGray(imaging, whitenPaper(imaging, page));
  const output = flattenShadows(imaging, convertToGray(imaging, page));
  const [levels, tones, width] = [output.data, toneImage.data, output.cols];
  for (let index = 0; index < levels.length; index++) {
    const cell = (Math.floor(index / width) % 4) * 4 + ((index % width) % 4);
    const isInk = levels[index]! < STROKE_THRESHOLD || tones[index]! < HALFTONE_THRESHOLDS[cell]!;
    levels[index] = isInk ? 0 : 255;
  }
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
