import {
  PDFArray,
  PDFName,
  PDFNumber,
  type PDFObject,
  type PDFRef,
  PDFStream,
} from '@cantoo/pdf-lib';

import { hasErrorCode } from '../../core/errors';
import type { Size } from '../../core/geometry';
import { PAGE_SIZES } from '../../core/pageSizes';
import type { Task } from '../../core/task';
import { getFilterNames } from '../filters/decodeStream';
import { MAX_PAGE_SIDE } from '../images/pageLayout';
import { getNumber, getStream, getValue, toName } from '../objects';
import { getPageTransform } from '../pageTransform';
import type { PdfFile, PdfPage } from '../pdfFile';
import { type ImageDraw, ImageDrawFinder } from './imageDraws';

const POINTS_PER_INCH = 72;
/** Below this size, JPEG's own tables outweigh the saving. */
const MIN_IMAGE_BYTES = 4096;
const SIZE_TOLERANCE = 1.01;

/** A smaller palette belongs to a graphic, which JPEG would blur. */
const MIN_PHOTO_PALETTE_SIZE = 128;

const COMPONENT_COUNTS: Record<string, number> = {
  DeviceGray: 1,
  CalGray: 1,
  DeviceRGB: 3,
  CalRGB: 3,
  DeviceCMYK: 4,
};

export interface CompressibleImage {
  ref: PDFRef;
  stream: PDFStream;
  sizePx: Size;
  /** The width at which its largest use has 1 dpi. */
  widthPxPerDpi: number;
}

function listColorSpaceItems(colorSpace: PDFObject | undefined): (PDFObject | undefined)[] {
  if (!(colorSpace instanceof PDFArray)) return [colorSpace];
  return colorSpace.asArray().map((_, index) => colorSpace.lookup(index));
}

/** Returns 1 for gray, 3 for RGB, 4 for CMYK, and undefined for any other color space. */
export function getComponentCount(colorSpace: PDFObject | undefined): number | undefined {
  const [family, parameters] = listColorSpaceItems(colorSpace);
  if (!(family instanceof PDFName)) return undefined;
  const isIcc = family.decodeText() === 'ICCBased' && parameters instanceof PDFStream;
  return isIcc ? getNumber(parameters.dict, 'N') : COMPONENT_COUNTS[family.decodeText()];
}

/** Spot colors are not converted, since they have no exact RGB equivalent. */
function hasPhotographicColors({ dict }: PDFStream): boolean {
  const colorSpace = getValue(dict, 'ColorSpace');
  const [family, baseSpace, highestIndex] = listColorSpaceItems(colorSpace);
  if (family !== toName('Indexed')) return getComponentCount(colorSpace) !== undefined;
  const paletteSize = highestIndex instanceof PDFNumber ? highestIndex.asNumber() + 1 : 0;
  return paletteSize >= MIN_PHOTO_PALETTE_SIZE && getComponentCount(baseSpace) !== undefined;
}

/** Color-key and premultiplied transparency depend on exact sample values. */
function canBecomeJpeg(stream: PDFStream): boolean {
  const { dict } = stream;
  // A JPEG 2000 image can declare its depth and color space in its own data.
  const isJpeg2000 = getFilterNames(stream).includes('JPXDecode');
  const bitDepth = getNumber(dict, 'BitsPerComponent') ?? (isJpeg2000 ? 8 : 1);
  return (
    stream.getContentsSize() >= MIN_IMAGE_BYTES &&
    bitDepth >= 8 &&
    (getValue(dict, 'ColorSpace') ? hasPhotographicColors(stream) : isJpeg2000) &&
    !(getValue(dict, 'Mask') instanceof PDFArray) &&
    !getNumber(dict, 'SMaskInData') &&
    !getValue(getStream(dict, 'SMask')?.dict, 'Matte')
  );
}

function getArea({ width, height }: Size): number {
  return width * height;
}

/** Whether the page took its size from the image, at 72 dpi or at the largest size that PDF allows. */
function isFittedToImage(page: PdfPage, { size }: ImageDraw, sizePx: Size): boolean {
  const areaRatio = getArea(size) / getArea(getPageTransform(page).size);
  const coversPage = areaRatio < SIZE_TOLERANCE && areaRatio > 1 / SIZE_TOLERANCE;
  const isAtPageLimit = Math.max(size.width, size.height) * SIZE_TOLERANCE > MAX_PAGE_SIDE;
  return coversPage && (sizePx.width < size.width * SIZE_TOLERANCE || isAtPageLimit);
}

/** A page whose content is damaged gives no drawn sizes, so its own images are left as they are. */
async function scanPage(finder: ImageDrawFinder, page: PdfPage) {
  try {
    return await finder.scanPage(page);
  } catch (error) {
    if (!hasErrorCode(error, 'damagedPdf')) throw error;
    return { draws: [], hasVisibleText: false };
  }
}

/** Lists the images that pages draw and that can be re-encoded without changing how they look. */
export async function listCompressibleImages(
  pdf: PdfFile,
  task: Task,
): Promise<CompressibleImage[]> {
  const finder = new ImageDrawFinder(task);
  const images = new Map<PDFRef, CompressibleImage>();
  for (const page of pdf.getPages()) {
    const { draws, hasVisibleText } = await scanPage(finder, page);
    for (const draw of draws) {
      const { ref, stream, size } = draw;
      const sizePx = {
        width: getNumber(stream.dict, 'Width') ?? 0,
        height: getNumber(stream.dict, 'Height') ?? 0,
      };
      if (sizePx.width < 1 || sizePx.height < 1 || !canBecomeJpeg(stream)) continue;

      // A stretched image keeps its proportions, and the resolution of its more stretched side.
      let width = Math.max(size.width, (size.height * sizePx.width) / sizePx.height);
      if (draws.length === 1 && !hasVisibleText && isFittedToImage(page, draw, sizePx)) {
        width *= Math.min(1, Math.sqrt(getArea(PAGE_SIZES.A4) / getArea(size)));
      }
      const widthPxPerDpi = Math.max(width / POINTS_PER_INCH, images.get(ref)?.widthPxPerDpi ?? 0);
      images.set(ref, { ref, stream, sizePx, widthPxPerDpi });
    }
    if (task.isCheckpointDue()) await task.checkpoint();
  }
  return [...images.values()];
}

export function getTargetWidth(
  { sizePx, widthPxPerDpi }: CompressibleImage,
  maxDpi: number,
): number {
  // The lower limit leaves the image at least one pixel high.
  const minWidth = Math.ceil(sizePx.width / sizePx.height);
  return Math.min(sizePx.width, Math.max(minWidth, Math.floor(widthPxPerDpi * maxDpi)));
}
