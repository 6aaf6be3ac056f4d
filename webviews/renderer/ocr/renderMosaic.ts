import { getQuadHeight, getQuadWidth } from '../../../src/core/quads';
import type { Mosaic, Tile } from '../../../src/services/ocrImageCalls';
import type { Imaging, Mat } from '../imaging/imaging';
import { findPercentileLevel } from '../imaging/operations';
import { warpPage } from '../scan/warpPage';
import { openZeros } from './openZeros';
import type { PreparedScan } from './prepareScan';

const INK_FRACTION = 0.02;
/** Makes the weak parts of worn letters as black as the rest. */
const WORN_INK_FRACTION = 0.1;
const PAPER_FRACTION = 0.6;
/** Limits the gain, so that the grain of an empty tile is not made into ink. */
const MIN_LEVEL_RANGE = 70;
const SMOOTHING_SIGMA_PX = 1.2;
const SHARPENING_SIGMA_PX = 2;
const SHARPENING_AMOUNT = 1.2;

/** Gives faint and bold lines the same contrast. */
function stretchContrast(tile: Mat, inkFraction = INK_FRACTION): void {
  const paperLevel = findPercentileLevel(tile.data, PAPER_FRACTION);
  const range = Math.max(paperLevel - findPercentileLevel(tile.data, inkFraction), MIN_LEVEL_RANGE);
  tile.convertTo(tile, -1, 255 / range, 255 - (255 * paperLevel) / range);
}

function renderTile(
  imaging: Imaging,
  scan: Mat,
  { source, target, filter, opensZeros }: Tile,
): Mat {
  const { cv, createMat } = imaging;
  // Warping only interpolates, so large print is warped at its own size and then averaged down.
  const getWarpedLength = (sourceLength: number, length: number) =>
    length * Math.max(1, Math.round(sourceLength / length));
  const tile = warpPage(imaging, scan, source, {
    width: getWarpedLength(getQuadWidth(source), target.width),
    height: getWarpedLength(getQuadHeight(source), target.height),
  });
  cv.resize(tile, tile, new cv.Size(target.width, target.height), 0, 0, cv.INTER_AREA);
  if (filter === 'none') return tile;
  stretchContrast(tile);
  if (opensZeros) openZeros(imaging, tile);
  if (filter === 'smooth') cv.GaussianBlur(tile, tile, new cv.Size(0, 0), SMOOTHING_SIGMA_PX);
  if (filter === 'sharpen') {
    const blurred = createMat();
    cv.GaussianBlur(tile, blurred, new cv.Size(0, 0), SHARPENING_SIGMA_PX);
    cv.addWeighted(tile, 1 + SHARPENING_AMOUNT, blurred, -SHARPENING_AMOUNT, 0, tile);
  }
  if (filter !== 'contrast')
    stretchContrast(tile, filter === 'smooth' ? WORN_INK_FRACTION : INK_FRACTION);
  return tile;
}

/** Draws the tiles on white. Their targets must be whole pixels inside the mosaic. */
export function renderMosaic(
  imaging: Imaging,
  { pixels, layout }: PreparedScan,
  { size, tiles }: Mosaic,
): Mat {
  const { cv, own } = imaging;
  const scan = own(cv.matFromArray(layout.size.height, layout.size.width, cv.CV_8UC1, pixels));
  const mosaic = own(new cv.Mat(size.height, size.width, cv.CV_8UC1, new cv.Scalar(255)));
  for (const tile of tiles) {
    const { x, y, width, height } = tile.target;
    renderTile(imaging, scan, tile).copyTo(own(mosaic.roi(new cv.Rect(x, y, width, height))));
  }
  return mosaic;
}
