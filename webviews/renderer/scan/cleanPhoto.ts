import {
  convertRectToQuad,
  interpolatePoint,
  mapQuad,
  normalizeRotation,
  type Quad,
  type Rotation,
} from '../../../src/core/geometry';
import { turnQuad } from '../../../src/core/quads';
import type { ScanSettings } from '../../../src/services/scanImageCalls';
import type { RgbaImage } from '../handlerTypes';
import type { Imaging } from '../imaging/imaging';
import { convertMatToPixels, convertPixelsToMat, shrinkToFit } from '../imaging/operations';
import { applyFilter } from './filters';
import { getFlatPageSize } from './pageProportions';
import { warpPage } from './warpPage';

/** The share of each diagonal trimmed at both ends, so that no sliver of the desk remains. */
const TRIM_SHARE = 0.005;

function trimCorners([topLeft, topRight, bottomRight, bottomLeft]: Quad): Quad {
  return [
    interpolatePoint(topLeft, bottomRight, TRIM_SHARE),
    interpolatePoint(topRight, bottomLeft, TRIM_SHARE),
    interpolatePoint(bottomRight, topLeft, TRIM_SHARE),
    interpolatePoint(bottomLeft, topRight, TRIM_SHARE),
  ];
}

/** Reorders the corners so that the page comes out turned clockwise by `rotation`. */
function rotateCorners(corners: Quad, rotation: Rotation): Quad {
  return turnQuad(corners, normalizeRotation(-rotation));
}

export function cleanPhoto(
  imaging: Imaging,
  pixels: RgbaImage,
  { corners, rotation, filter }: ScanSettings,
  maxSidePx: number,
): RgbaImage {
  const { width, height } = pixels;
  const area = corners
    ? trimCorners(mapQuad(corners, ({ x, y }) => ({ x: x * width, y: y * height })))
    : convertRectToQuad({ x: 0, y: 0, width, height });
  const pageCorners = rotateCorners(area, rotation);
  const photo = convertPixelsToMat(imaging, pixels);
  const page = warpPage(imaging, photo, pageCorners, getFlatPageSize(pageCorners, pixels));
  imaging.cv.cvtColor(page, page, imaging.cv.COLOR_RGBA2RGB);
  const filtered = applyFilter(imaging, page, filter);
  return convertMatToPixels(imaging, shrinkToFit(imaging, filtered, maxSidePx));
}
