import {
  convertRectToQuad,
  convertToRadians,
  getBoundingRect,
  mapQuad,
  normalizeRotation,
  type Quad,
  rotatePoint,
  type Rotation,
  type Size,
} from '../../../src/core/geometry';
import { applyHomography, turnQuad } from '../../../src/core/quads';
import type { PreparationMode, ScanLayout } from '../../../src/services/ocrImageCalls';
import { flattenShadows, SAMPLE_SIDE_PX } from '../imaging/flattenShadows';
import type { Imaging, Mat } from '../imaging/imaging';
import {
  applyMorphology,
  findPercentileLevel,
  scaleImage,
  shrinkToFit,
} from '../imaging/operations';
import { detectPage } from '../scan/detectPage';
import { getFlatPageSize } from '../scan/pageProportions';
import { getHomography, warpPage } from '../scan/warpPage';
import { dropTexture } from './dropTexture';
import { eraseDottedRules } from './eraseDottedRules';
import { eraseRules } from './eraseRules';
import { findLines } from './findLines';
import { findBlobs, findInkThreshold, maskInk } from './ink';
import { invertDarkPanels } from './invertDarkPanels';
import { measurePrint } from './measurePrint';
import type { RenderedScan } from './renderScan';

const SURVEY_SIDE_PX = 1800;
const THUMBNAIL_SIDE_PX = 48;
/** A scan whose darkest parts are at least this share of its lightest shows no desk. */
const MIN_FLAT_SCAN_LEVEL = 0.75;
const TARGET_GLYPH_SIZE_PX = 16;
/** The widest gap inside a letter, as a share of the page's longer side. */
const FRAGMENT_GAP_SHARE = 0.0018;
const MAX_SCALE = 4;
const MIN_SCALE_CHANGE = 0.2;
/** A page of large print may also have small print, so it is not reduced further. */
const MIN_REDUCED_SIDE_PX = 1600;
const MAX_PIXEL_COUNT = 9_000_000;
/** Each line is straightened as it is cut out, so less skew is not worth resampling the page. */
const MIN_SKEW_DEGREES = 0.6;

export interface PreparedScan {
  /** Gray levels, row by row. */
  pixels: Uint8Array;
  layout: ScanLayout;
}

/** An image, and the displayed coordinates of its corners. */
interface PlacedImage {
  image: Mat;
  corners: Quad;
}

const getOutline = ({ width, height }: Size) => convertRectToQuad({ x: 0, y: 0, width, height });

function getDisplayHomography(imaging: Imaging, { image, corners }: PlacedImage): number[] {
  return [...getHomography(imaging, getOutline(image.size()), corners).data64F];
}

function cropToQuad(imaging: Imaging, source: PlacedImage, quad: Quad, size: Size): PlacedImage {
  const homography = getDisplayHomography(imaging, source);
  return {
    image: warpPage(imaging, source.image, quad, size),
    corners: mapQuad(quad, (point) => applyHomography(homography, point)),
  };
}

function correctPerspective(imaging: Imaging, photo: PlacedImage, sample: Mat): PlacedImage {
  const levels = shrinkToFit(imaging, sample, THUMBNAIL_SIDE_PX).data;
  const isFlatScan =
    findPercentileLevel(levels, 0.05) >= MIN_FLAT_SCAN_LEVEL * findPercentileLevel(levels, 0.95);
  const page = isFlatScan ? null : detectPage(imaging, photo.image);
  return page ? cropToQuad(imaging, photo, page, getFlatPageSize(page, photo.image.size())) : photo;
}

/** Returns the page of `scan` as dark print on evenly white paper. */
function normalizePage(imaging: Imaging, scan: RenderedScan): PlacedImage {
  // Shrinking reads every pixel, so the steps share one sample until the image changes.
  const createSample = ({ image }: PlacedImage) => shrinkToFit(imaging, image, SAMPLE_SIDE_PX);
  const photo = { image: scan.image, corners: convertRectToQuad(scan.region) };
  let sample = createSample(photo);
  const page = correctPerspective(imaging, photo, sample);
  if (page !== photo) sample = createSample(page);
  if (invertDarkPanels(imaging, page.image, sample)) sample = createSample(page);
  return { ...page, image: flattenShadows(imaging, page.image, sample) };
}

/** Brings the print to the size at which its lines are found best. */
function chooseScale({ width, height }: Size, glyphSize: number): number {
  const minScale = Math.min(1, MIN_REDUCED_SIDE_PX / Math.max(width, height));
  const maxScale = Math.min(MAX_SCALE, Math.sqrt(MAX_PIXEL_COUNT / (width * height)));
  const scale = Math.max(TARGET_GLYPH_SIZE_PX / glyphSize, minScale);
  return Math.min(Math.abs(scale - 1) < MIN_SCALE_CHANGE ? 1 : scale, maxScale);
}

/** Like `deskewImage` for a multiple of 90 degrees, which needs no resampling. */
function turnImage(
  { cv, createMat }: Imaging,
  source: PlacedImage,
  rotation: Rotation,
): PlacedImage {
  if (rotation === 0) return source;
  const codes = {
    90: cv.ROTATE_90_COUNTERCLOCKWISE,
    180: cv.ROTATE_180,
    270: cv.ROTATE_90_CLOCKWISE,
  };
  const image = createMat();
  cv.rotate(source.image, image, codes[rotation]);
  return { image, corners: turnQuad(source.corners, rotation) };
}

/** Turns the image so that the direction `angleDegrees` becomes horizontal. */
function deskewImage(imaging: Imaging, source: PlacedImage, angleDegrees: number): PlacedImage {
  const skewDegrees = angleDegrees - 90 * Math.round(angleDegrees / 90);
  if (Math.abs(skewDegrees) < MIN_SKEW_DEGREES) {
    return turnImage(imaging, source, normalizeRotation(angleDegrees));
  }
  const angle = convertToRadians(angleDegrees);
  const bounds = getBoundingRect(
    getOutline(source.image.size()).map((point) => rotatePoint(point, -angle)),
  );
  const quad = mapQuad(convertRectToQuad(bounds), (point) => rotatePoint(point, angle));
  return cropToQuad(imaging, source, quad, {
    width: Math.round(bounds.width),
    height: Math.round(bounds.height),
  });
}

function joinFragments(imaging: Imaging, image: Mat): void {
  const { cv } = imaging;
  const kernelPx = Math.max(3, Math.max(image.cols, image.rows) * FRAGMENT_GAP_SHARE);
  const joined = applyMorphology(imaging, image, cv.MORPH_OPEN, kernelPx);
  cv.blur(joined, image, new cv.Size(3, 3));
}

/** Makes the copy of a scan that the engine reads from, and finds its lines. */
export function prepareScan(
  imaging: Imaging,
  scan: RenderedScan,
  mode: PreparationMode,
): PreparedScan {
  const { image: flattened, corners } = normalizePage(imaging, scan);
  if (mode === 'blurred') joinFragments(imaging, flattened);

  const survey = shrinkToFit(imaging, flattened, SURVEY_SIDE_PX);
  const inkThreshold = findInkThreshold(imaging, survey);
  const print = measurePrint(imaging, maskInk(imaging, survey, inkThreshold));
  const sourceGlyphSize = print
    ? (print.glyphSize * flattened.cols) / survey.cols
    : TARGET_GLYPH_SIZE_PX;
  const scale = chooseScale(flattened.size(), sourceGlyphSize);
  const glyphSize = sourceGlyphSize * scale;

  const scaled = { corners, image: scaleImage(imaging, flattened, scale) };
  const prepared = deskewImage(
    imaging,
    scaled,
    (print?.angleDegrees ?? 0) + (mode === 'crosswise' ? 90 : 0),
  );
  const inkMask = maskInk(imaging, prepared.image, inkThreshold);
  eraseRules(imaging, prepared.image, inkMask, glyphSize);
  const blobs = eraseDottedRules(
    imaging,
    prepared.image,
    dropTexture(findBlobs(imaging, inkMask).blobs, inkMask.size()),
    glyphSize,
  );
  const lines = print ? findLines(blobs, glyphSize) : [];
  return {
    pixels: new Uint8Array(prepared.image.data),
    layout: {
      size: { width: prepared.image.cols, height: prepared.image.rows },
      toDisplayed: getDisplayHomography(imaging, prepared),
      lines,
    },
  };
}
