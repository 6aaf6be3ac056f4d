import { colorString, colorToComponents, type PDFRef } from '@cantoo/pdf-lib';

import { convertRectToQuad, getBoundingRect, type Rect } from '../../core/geometry';
import { isOverlapping } from '../../core/overlap';
import type { Task } from '../../core/task';
import { createSyntaxStream } from '../filters/deflate';
import { readPageWidgets } from '../forms/widgets';
import { createFormEntries } from '../formXObject';
import { formatMatrix, type Matrix, multiplyMatrices } from '../matrix';
import { formatOperands } from '../numberFormat';
import { addPageResource, appendPageContentInSteps } from '../pageContent';
import { getPageTransform } from '../pageTransform';
import type { PdfFile } from '../pdfFile';
import { runStepsInTask } from '../steps';
import { drawOverAnnotations } from './coveringAnnotations';
import { detachBackground, drawOverAppearance } from './coveringWidgets';
import { formatPdfPath, type Ink } from './ink';

export interface SignaturePlacement {
  ink: Ink;
  /** "#RRGGBB". */
  color: string;
  pageIndex: number;
  /** Where the bounds of `ink` go, in displayed coordinates. */
  rect: Rect;
}

function embedInk({ context }: PdfFile, { outlines, bounds }: Ink): PDFRef {
  // One fill each, because crossing outlines that wind in opposite directions would cancel out.
  const content = outlines.map((outline) => `${formatPdfPath(outline)} f`).join('\n');
  return context.register(
    createSyntaxStream(context, content, {
      ...createFormEntries(bounds),
      Resources: {},
    }),
  );
}

function getInkToDisplayedMatrix({ ink: { bounds }, rect }: SignaturePlacement): Matrix {
  const scale = rect.width / bounds.width;
  return [scale, 0, 0, scale, rect.x - bounds.x * scale, rect.y - bounds.y * scale];
}

/** Draws signatures into the content of their pages as vectors. Each `ink` is stored once. */
export async function drawSignatures(
  pdf: PdfFile,
  placements: readonly SignaturePlacement[],
  task: Task,
): Promise<void> {
  const inkRefs = new Map<Ink, PDFRef>();
  for (const placement of placements) {
    await task.checkpoint();
    const { ink, color, pageIndex } = placement;
    const page = pdf.getPage(pageIndex);
    const inkRef = inkRefs.get(ink) ?? embedInk(pdf, ink);
    inkRefs.set(ink, inkRef);
    const resourceName = addPageResource(page, 'XObject', inkRef);
    const { displayedToUser, toUserSpace } = getPageTransform(page);
    const matrix = multiplyMatrices(getInkToDisplayedMatrix(placement), displayedToUser);
    const components = formatOperands(colorToComponents(colorString(color).rgb));
    const inkState = `${formatMatrix(matrix)} cm ${components} rg`;

    const coveringWidgets = readPageWidgets(pdf, pageIndex).filter(
      ({ isVisible, location }) => isVisible && isOverlapping(location.rect, placement.rect),
    );
    const backgrounds = coveringWidgets.map(detachBackground).join('');
    const content = `${backgrounds}${inkState} ${resourceName} Do`;
    await runStepsInTask(appendPageContentInSteps(page, content), task);
    for (const widget of coveringWidgets) drawOverAppearance(widget, inkRef, inkState);
    const bounds = getBoundingRect(convertRectToQuad(placement.rect).map(toUserSpace));
    drawOverAnnotations(page, bounds, inkRef, inkState);
  }
}
