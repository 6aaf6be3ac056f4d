import { normalizeRotation, type Point, type Rotation, type Size } from '../core/geometry';
import { PAGE_SIZES } from '../core/pageSizes';
import { invertMatrix, multiplyMatrices, transformPoint, type Matrix } from './matrix';
import { getNumber, getNumbers } from './objects';
import type { PdfPage } from './pdfFile';

export interface PageTransform {
  /** The size of the page as displayed: the CropBox after /Rotate. */
  size: Size;
  rotation: Rotation;
  /** From displayed coordinates: the origin is at the top left and y grows downwards. */
  displayedToUser: Matrix;
  /** From the displayed page with its origin at the bottom left, so that text is drawn upright. */
  uprightToUser: Matrix;
  toUserSpace(point: Point): Point;
  toDisplayed(point: Point): Point;
}

interface Box {
  left: number;
  bottom: number;
  right: number;
  top: number;
}

/** What readers assume for a page without a valid MediaBox. */
const DEFAULT_MEDIA_BOX: Box = {
  left: 0,
  bottom: 0,
  right: PAGE_SIZES.Letter.width,
  top: PAGE_SIZES.Letter.height,
};

function hasArea(box: Box): boolean {
  return box.right > box.left && box.top > box.bottom;
}

function readBox(page: PdfPage, key: string): Box | undefined {
  const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = getNumbers(page.dict, key) ?? [];
  const box = {
    left: Math.min(x1, x2),
    bottom: Math.min(y1, y2),
    right: Math.max(x1, x2),
    top: Math.max(y1, y2),
  };
  return hasArea(box) ? box : undefined;
}

function getVisibleBox(page: PdfPage): Box {
  const mediaBox = readBox(page, 'MediaBox') ?? DEFAULT_MEDIA_BOX;
  const cropBox = readBox(page, 'CropBox') ?? mediaBox;
  const intersection = {
    left: Math.max(mediaBox.left, cropBox.left),
    bottom: Math.max(mediaBox.bottom, cropBox.bottom),
    right: Math.min(mediaBox.right, cropBox.right),
    top: Math.min(mediaBox.top, cropBox.top),
  };
  return hasArea(intersection) ? intersection : mediaBox;
}

export function getPageTransform(page: PdfPage): PageTransform {
  const { left, bottom, right, top } = getVisibleBox(page);
  const rotation = normalizeRotation(getNumber(page.dict, 'Rotate') ?? 0);
  const size =
    rotation % 180 === 0
      ? { width: right - left, height: top - bottom }
      : { width: top - bottom, height: right - left };
  const matricesByRotation: Record<Rotation, Matrix> = {
    0: [1, 0, 0, 1, left, bottom],
    90: [0, 1, -1, 0, right, bottom],
    180: [-1, 0, 0, -1, right, top],
    270: [0, -1, 1, 0, left, top],
  };
  const uprightToUser = matricesByRotation[rotation];
  const displayedToUser = multiplyMatrices([1, 0, 0, -1, 0, size.height], uprightToUser);
  const userToDisplayed = invertMatrix(displayedToUser);
  return {
    size,
    rotation,
    displayedToUser,
    uprightToUser,
    toUserSpace: (point) => transformPoint(displayedToUser, point),
    toDisplayed: (point) => transformPoint(userToDisplayed, point),
  };
}
