import { fitInside, type Rect, type Size } from '../../core/geometry';
import { PAGE_SIZES, type PageSizeName } from '../../core/pageSizes';

export type ImagePageSize = 'fit' | PageSizeName;

/** The page size limits of ISO 32000-1, annex C, in points. */
const MIN_PAGE_SIDE = 3;
export const MAX_PAGE_SIDE = 14_400;

function getFittedPageSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_PAGE_SIDE / Math.max(width, height));
  return {
    width: Math.max(MIN_PAGE_SIDE, width * scale),
    height: Math.max(MIN_PAGE_SIDE, height * scale),
  };
}

/** Returns the page's size and the centred image's rectangle on it, in points. */
export function layOutImagePage(
  imageSize: Size,
  pageSize: ImagePageSize,
): { size: Size; imageRect: Rect } {
  const size = pageSize === 'fit' ? getFittedPageSize(imageSize) : PAGE_SIZES[pageSize];
  return { size, imageRect: fitInside(imageSize, size) };
}
