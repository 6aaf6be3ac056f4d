import { maxBy } from 'es-toolkit/array';

import {
  convertRectToQuad,
  getBoundingRect,
  type Rect,
  type Size,
} from '../../../src/core/geometry';
import type { Imaging, Mat } from '../imaging/imaging';
import type { PdfiumPage } from '../pdfium/document';
import { getHeap, withMemory } from '../pdfium/library';
import { WHITE } from '../pdfium/render';
import {
  clipToPage,
  getVisibleArea,
  listPageObjects,
  type PageImage,
  type PageObjects,
} from './pageObjects';

const MAX_PIXEL_COUNT = 13_000_000;
const MAX_SIDE_PX = 12_000;
const VECTOR_PIXELS_PER_POINT = 300 / 72;
/** More paths than a frame or a signature has: they may be letters converted to outlines. */
const MAX_DECORATION_PATH_COUNT = 20;
/** PDFium rounds an image's bounds outwards, and would resample one that ended on a pixel edge. */
const EDGE_INSET_PX = 0.05;
const FPDF_BITMAP_GRAY = 1;

export interface RenderedScan {
  image: Mat;
  /** The part of the page that `image` shows, in displayed coordinates. */
  region: Rect;
}

/** Returns the area to read and the image whose pixel grid it is rendered on. */
function chooseRegion(page: PdfiumPage, { images, pathCount }: PageObjects) {
  const pageRect = { x: 0, y: 0, ...page.size };
  const largest = maxBy(images, ({ bounds }) => getVisibleArea(page, bounds));
  if (!largest || pathCount > MAX_DECORATION_PATH_COUNT) {
    return {
      region: pageRect,
      grid: { bounds: pageRect, pixelsPerPoint: VECTOR_PIXELS_PER_POINT },
    };
  }
  // A layered scan has a coarse background under sharper text, so the finest large image decides.
  const minArea = getVisibleArea(page, largest.bounds) / 4;
  const largeImages = images.filter(({ bounds }) => getVisibleArea(page, bounds) >= minArea);
  const corners = images.flatMap(({ bounds }) => convertRectToQuad(bounds));
  return {
    region: clipToPage(page, getBoundingRect(corners)),
    grid: maxBy(largeImages, ({ pixelsPerPoint }) => pixelsPerPoint) ?? largest,
  };
}

/** Snaps one axis of the region to the image's pixels. */
function snapAxis(
  start: number,
  length: number,
  gridStart: number,
  gridLength: number,
  scale: number,
) {
  const gridPixelCount = Math.max(1, Math.round(gridLength * scale));
  const pixelsPerPoint = (gridPixelCount - 2 * EDGE_INSET_PX) / gridLength;
  const skippedPx = Math.round((start - gridStart) * pixelsPerPoint);
  const pixelCount = Math.max(1, Math.round(length * scale));
  return {
    start: gridStart + (skippedPx - EDGE_INSET_PX) / pixelsPerPoint,
    length: pixelCount / pixelsPerPoint,
    pixelCount,
  };
}

function snapRegion(region: Rect, { bounds, pixelsPerPoint }: PageImage) {
  const scale = Math.min(
    pixelsPerPoint,
    Math.sqrt(MAX_PIXEL_COUNT / (region.width * region.height)),
    MAX_SIDE_PX / Math.max(region.width, region.height),
  );
  const x = snapAxis(region.x, region.width, bounds.x, bounds.width, scale);
  const y = snapAxis(region.y, region.height, bounds.y, bounds.height, scale);
  return {
    region: { x: x.start, y: y.start, width: x.length, height: y.length },
    size: { width: x.pixelCount, height: y.pixelCount },
  };
}

function renderGray(
  imaging: Imaging,
  page: PdfiumPage,
  region: Rect,
  { width, height }: Size,
): Mat {
  const { pdfium, handle } = page;
  const [scaleX, scaleY] = [width / region.width, height / region.height];
  const matrix = [scaleX, 0, 0, scaleY, -region.x * scaleX, -region.y * scaleY];
  const floats = [...matrix, 0, 0, width, height];
  const image = imaging.own(new imaging.cv.Mat(height, width, imaging.cv.CV_8UC1));
  withMemory(pdfium, 4 * floats.length + width * height, (structs) => {
    const pixels = structs + 4 * floats.length;
    floats.forEach((value, index) => pdfium.pdfium.setValue(structs + 4 * index, value, 'float'));
    const bitmap = pdfium.FPDFBitmap_CreateEx(width, height, FPDF_BITMAP_GRAY, pixels, width);
    pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
    pdfium.FPDF_RenderPageBitmapWithMatrix(bitmap, handle, structs, structs + 4 * matrix.length, 0);
    pdfium.FPDFBitmap_Destroy(bitmap);
    image.data.set(getHeap(pdfium).subarray(pixels, pixels + width * height));
  });
  return image;
}

/**
 * Renders the page's images in gray at their own resolution. Digital text, watermarks and
 * annotations are left out, so they are not recognized a second time.
 */
export function renderScan(imaging: Imaging, page: PdfiumPage): RenderedScan {
  const objects = listPageObjects(page);
  for (const object of [...objects.textObjects, ...objects.watermarkObjects]) {
    page.pdfium.FPDFPageObj_SetIsActive(object, false);
  }
  const choice = chooseRegion(page, objects);
  const { region, size } = snapRegion(choice.region, choice.grid);
  return { image: renderGray(imaging, page, region, size), region };
}
