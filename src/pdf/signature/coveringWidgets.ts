import { type PDFRef, PDFStream } from '@cantoo/pdf-lib';

import { convertRectToQuad, getBoundingRect, type Rect } from '../../core/geometry';
import { formatColor, formatRect } from '../forms/widgetGraphics';
import { FieldFlag, hasFieldFlag, type Widget } from '../forms/widgets';
import { readBackgroundColor } from '../forms/widgetStyle';
import { createFormEntries } from '../formXObject';
import { convertToMatrix, formatMatrix, type Matrix, transformPoint } from '../matrix';
import { getDict, getNumbers, setEntries, toName } from '../objects';

// Readers draw form widgets over the page's content, so an opaque one would hide a signature.

/**
 * Takes the background away from a widget, for when a reader redraws it, and returns the
 * operators that paint the same background on the page.
 */
export function detachBackground(widget: Widget): string {
  // A radio button's background is round, so a rectangle would show around it.
  if (hasFieldFlag(widget, FieldFlag.radio)) return '';
  const { dict, bounds } = widget;
  const color = readBackgroundColor(dict);
  // Other widgets may share the dictionary.
  const characteristics = getDict(dict, 'MK')?.clone();
  if (!color || !characteristics) return '';
  setEntries(characteristics, { BG: undefined });
  setEntries(dict, { MK: characteristics });
  return `${formatColor(color)} ${formatRect(bounds)} f\n`;
}

/** Returns the matrix with which readers fit `appearance` onto `bounds`. */
function getFittingMatrix({ dict }: PDFStream, bounds: Rect): Matrix | undefined {
  const [x = 0, y = 0, right = 0, top = 0] = getNumbers(dict, 'BBox') ?? [];
  const matrix = convertToMatrix(getNumbers(dict, 'Matrix'));
  const corners = convertRectToQuad({ x, y, width: right - x, height: top - y });
  const box = getBoundingRect(corners.map((corner) => transformPoint(matrix, corner)));
  if (box.width === 0 || box.height === 0) return undefined;
  const [scaleX, scaleY] = [bounds.width / box.width, bounds.height / box.height];
  return [scaleX, 0, 0, scaleY, bounds.x - box.x * scaleX, bounds.y - box.y * scaleY];
}

/** Draws `inkRef` over the widget's stored appearance. `inkState` sets its matrix and color. */
export function drawOverAppearance(
  { dict, bounds }: Widget,
  inkRef: PDFRef,
  inkState: string,
): void {
  const appearanceRef = getDict(dict, 'AP')?.get(toName('N'));
  const appearance = dict.context.lookup(appearanceRef);
  if (!(appearance instanceof PDFStream)) return;
  const matrix = getFittingMatrix(appearance, bounds);
  if (!matrix) return;
  setEntries(appearance.dict, { Subtype: 'Form' });
  const content = `/Tx BMC q ${formatMatrix(matrix)} cm /Field Do Q EMC q ${inkState} /Ink Do Q`;
  const stream = dict.context.stream(content, {
    ...createFormEntries(bounds),
    Resources: { XObject: { Field: appearanceRef, Ink: inkRef } },
  });
  setEntries(dict, { AP: { N: dict.context.register(stream) } });
}
