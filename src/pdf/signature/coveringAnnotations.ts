import { PDFDict, type PDFObject, type PDFRef, PDFString } from '@cantoo/pdf-lib';

import { getBoundingRect, type Rect } from '../../core/geometry';
import { isOverlapping } from '../../core/overlap';
import { convertRectToArray, createFormEntries } from '../formXObject';
import { getArray, getItems, getName, getNumbers, setEntries } from '../objects';
import type { PdfPage } from '../pdfFile';

// Readers draw annotations over the page's content, so an opaque one would hide a signature.

/** The annotations that can fill an area with opaque paint. Widgets are drawn above all of them. */
const OPAQUE_SUBTYPES = new Set<string | undefined>([
  'Circle',
  'FreeText',
  'Ink',
  'Polygon',
  'Square',
  'Stamp',
  'Watermark',
]);
/** The Print, ReadOnly and Locked bits of an annotation's /F. */
const FIXED_STAMP_FLAGS = (1 << 2) | (1 << 6) | (1 << 7);

function canCover(annotation: PDFObject, bounds: Rect): boolean {
  if (!(annotation instanceof PDFDict)) return false;
  if (!OPAQUE_SUBTYPES.has(getName(annotation, 'Subtype'))) return false;
  const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = getNumbers(annotation, 'Rect') ?? [];
  const corners = [
    { x: x1, y: y1 },
    { x: x2, y: y2 },
  ];
  return isOverlapping(getBoundingRect(corners), bounds);
}

/**
 * If an annotation can cover `bounds`, in user space, repeats `inkRef` in a stamp above it.
 * `inkState` sets the ink's matrix and color.
 */
export function drawOverAnnotations(
  page: PdfPage,
  bounds: Rect,
  inkRef: PDFRef,
  inkState: string,
): void {
  const { context } = page.dict;
  if (!getItems(page.dict, 'Annots').some((annotation) => canCover(annotation, bounds))) return;
  const appearance = context.stream(`${inkState} /Ink Do`, {
    ...createFormEntries(bounds),
    Resources: { XObject: { Ink: inkRef } },
  });
  const stamp = context.obj({
    Type: 'Annot',
    Subtype: 'Stamp',
    Contents: PDFString.of('Signature'),
    F: FIXED_STAMP_FLAGS,
    P: page.ref,
    Rect: convertRectToArray(bounds),
    AP: { N: context.register(appearance) },
  });
  // A new array, because pages can share one.
  const annotations = getArray(page.dict, 'Annots')?.asArray() ?? [];
  setEntries(page.dict, { Annots: [...annotations, context.register(stamp)] });
}
