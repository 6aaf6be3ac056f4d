import {
  convertRectToQuad,
  getBoundingRect,
  getDistance,
  mapQuad,
  type Rect,
} from '../../../src/core/geometry';
import {
  IDENTITY_MATRIX,
  type Matrix,
  multiplyMatrices,
  transformPoint,
} from '../../../src/pdf/matrix';
import type { PageContent } from '../../../src/services/ocrImageCalls';
import type { PdfiumPage } from '../pdfium/document';
import { readValue, withMemory } from '../pdfium/library';
import { readPageWords } from '../pdfium/text';
import { isWatermarkObject } from '../pdfium/watermark';

const FPDF_PAGEOBJ_TEXT = 1;
const FPDF_PAGEOBJ_PATH = 2;
const FPDF_PAGEOBJ_IMAGE = 3;
const FPDF_PAGEOBJ_FORM = 5;
const FPDF_TEXTRENDERMODE_INVISIBLE = 3;
const UNIT_SQUARE = convertRectToQuad({ x: 0, y: 0, width: 1, height: 1 });

export interface PageImage {
  /** Displayed coordinates. They can extend beyond the page. */
  bounds: Rect;
  pixelsPerPoint: number;
}

export interface PageObjects {
  images: PageImage[];
  pathCount: number;
  /** FPDF_PAGEOBJECT handles. */
  textObjects: number[];
  watermarkObjects: number[];
}

function readMatrix({ pdfium }: PdfiumPage, object: number): Matrix {
  return withMemory(pdfium, 24, (output) => {
    pdfium.FPDFPageObj_GetMatrix(object, output);
    const readFloat = (index: number) => readValue(pdfium, output, 'float', index);
    return [readFloat(0), readFloat(1), readFloat(2), readFloat(3), readFloat(4), readFloat(5)];
  });
}

function describeImage(page: PdfiumPage, object: number, matrix: Matrix): PageImage {
  const { pdfium, convertToDisplayed } = page;
  const corners = mapQuad(UNIT_SQUARE, (point) =>
    convertToDisplayed(transformPoint(matrix, point)),
  );
  const pixelsPerPoint = withMemory(pdfium, 8, (output) => {
    pdfium.FPDFImageObj_GetImagePixelSize(object, output, output + 4);
    return Math.max(
      readValue(pdfium, output, 'i32', 0) / getDistance(corners[0], corners[1]),
      readValue(pdfium, output, 'i32', 1) / getDistance(corners[0], corners[3]),
    );
  });
  return { bounds: getBoundingRect(corners), pixelsPerPoint };
}

/** Includes the objects inside form XObjects. */
export function listPageObjects(page: PdfiumPage): PageObjects {
  const { pdfium, handle } = page;
  const objects: PageObjects = { images: [], pathCount: 0, textObjects: [], watermarkObjects: [] };

  function visitObject(object: number, parentMatrix: Matrix): void {
    const type = pdfium.FPDFPageObj_GetType(object);
    if (isWatermarkObject(pdfium, object)) objects.watermarkObjects.push(object);
    else if (type === FPDF_PAGEOBJ_TEXT) objects.textObjects.push(object);
    else if (type === FPDF_PAGEOBJ_PATH) objects.pathCount += 1;
    else if (type === FPDF_PAGEOBJ_IMAGE) {
      const image = describeImage(
        page,
        object,
        multiplyMatrices(readMatrix(page, object), parentMatrix),
      );
      if (getVisibleArea(page, image.bounds) > 0 && image.pixelsPerPoint > 0)
        objects.images.push(image);
    } else if (type === FPDF_PAGEOBJ_FORM) {
      const matrix = multiplyMatrices(readMatrix(page, object), parentMatrix);
      const childCount = pdfium.FPDFFormObj_CountObjects(object);
      for (let index = 0; index < childCount; index++) {
        visitObject(pdfium.FPDFFormObj_GetObject(object, index), matrix);
      }
    }
  }

  const objectCount = pdfium.FPDFPage_CountObjects(handle);
  for (let index = 0; index < objectCount; index++) {
    visitObject(pdfium.FPDFPage_GetObject(handle, index), IDENTITY_MATRIX);
  }
  return objects;
}

export function clipToPage({ size }: PdfiumPage, rect: Rect): Rect {
  const [x, y] = [Math.max(rect.x, 0), Math.max(rect.y, 0)];
  const width = Math.max(Math.min(rect.x + rect.width, size.width) - x, 0);
  const height = Math.max(Math.min(rect.y + rect.height, size.height) - y, 0);
  return { x, y, width, height };
}

export function getVisibleArea(page: PdfiumPage, rect: Rect): number {
  const { width, height } = clipToPage(page, rect);
  return width * height;
}

export function inspectPageContent(page: PdfiumPage): PageContent {
  const { images, pathCount, textObjects } = listPageObjects(page);
  const imageArea = images.reduce((sum, { bounds }) => sum + getVisibleArea(page, bounds), 0);
  const words = textObjects.length > 0 ? readPageWords(page) : [];
  const invisibleCount = textObjects.filter(
    (object) => page.pdfium.FPDFTextObj_GetTextRenderMode(object) === FPDF_TEXTRENDERMODE_INVISIBLE,
  ).length;
  return {
    imageCoverage: Math.min(imageArea / (page.size.width * page.size.height), 1),
    pathCount,
    distinctWordCount: new Set(words.map(({ text }) => text)).size,
    hasInvisibleText: invisibleCount > 0,
  };
}
