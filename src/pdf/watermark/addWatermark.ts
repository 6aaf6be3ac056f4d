import type { PDFContext, PDFRef } from '@cantoo/pdf-lib';

import type { PageRange } from '../../core/pageRange';
import type { Task } from '../../core/task';
import { createFormEntries } from '../formXObject';
import { formatMatrix, multiplyMatrices } from '../matrix';
import { addPageResource, appendPageContentInSteps } from '../pageContent';
import { getPageTransform } from '../pageTransform';
import type { PdfFile } from '../pdfFile';
import { runStepsInTask } from '../steps';
import type { TextShaper } from '../text/shaper';
import { TextPainter } from '../text/textPainter';
import {
  fitWatermark,
  type ShapedWatermark,
  shapeWatermark,
  WATERMARK_GRAY,
} from './watermarkLayout';

export interface Watermark extends PageRange {
  text: string;
  /** From 0.1 to 1. */
  opacity: number;
  /** Counterclockwise. */
  rotationDeg: number;
}

/**
 * The standard marking, which screen readers skip. PDFium cannot read name values of a mark, so
 * search, selection and recognition look for the added key.
 */
function markAsWatermark(content: string): string {
  return `/Artifact <</Type /Pagination /Subtype /Watermark /SheafWatermark 1>> BDC\n${content}\nEMC`;
}

function embedWatermarkForm(context: PDFContext, { line, outline }: ShapedWatermark): PDFRef {
  const painter = new TextPainter(context);
  const content = `${WATERMARK_GRAY} g ${WATERMARK_GRAY} G ${painter.drawLine(line, 0, 0)}`;
  painter.embedFonts();
  const { x, y, width, height } = outline.bounds;
  const padding = line.fontSize / 10;
  const form = context.flateStream(markAsWatermark(content), {
    ...createFormEntries({
      x: x - padding,
      y: y - padding,
      width: width + 2 * padding,
      height: height + 2 * padding,
    }),
    // Opacity applies to the group as a whole, so overlapping glyphs are no darker.
    Group: { S: 'Transparency' },
    Resources: { Font: painter.fontResources },
  });
  return context.register(form);
}

/** Draws the watermark over each page of its range. All pages share one copy of it. */
export async function addWatermark(
  pdf: PdfFile,
  { text, opacity, rotationDeg, pageFrom, pageTo }: Watermark,
  shaper: TextShaper,
  task: Task,
): Promise<void> {
  const { context } = pdf;
  const shapedWatermark = await shapeWatermark(shaper, text, task);
  const formRef = embedWatermarkForm(context, shapedWatermark);
  const opacityRef = context.register(context.obj({ Type: 'ExtGState', ca: opacity, CA: opacity }));

  for (let pageNumber = pageFrom; pageNumber <= pageTo; pageNumber++) {
    const page = pdf.getPage(pageNumber - 1);
    const { size, uprightToUser } = getPageTransform(page);
    const matrix = multiplyMatrices(
      fitWatermark(shapedWatermark, rotationDeg, size),
      uprightToUser,
    );
    const opacityName = addPageResource(page, 'ExtGState', opacityRef);
    const formName = addPageResource(page, 'XObject', formRef);
    const content = `${formatMatrix(matrix)} cm ${opacityName} gs ${formName} Do`;
    task.reportProgress({ fraction: (pageNumber - pageFrom) / (pageTo - pageFrom + 1) });
    await runStepsInTask(appendPageContentInSteps(page, markAsWatermark(content)), task);
  }
}
