import { PDFDict, PDFName, PDFNumber, PDFRef, PDFStream } from '@cantoo/pdf-lib';

import { AppError } from '../../core/errors';
import type { Size } from '../../core/geometry';
import type { Task } from '../../core/task';
import { INVISIBLE_TEXT_MODE, parseContentStream, SHOW_TEXT_OPERATORS } from '../contentStream';
import { decodeStreamInSteps } from '../filters/decodeStream';
import { convertToMatrix, IDENTITY_MATRIX, type Matrix, multiplyMatrices } from '../matrix';
import { getDict, getItems, getName, getNumber, getNumbers } from '../objects';
import { readPageContentInSteps } from '../pageContent';
import type { PdfPage } from '../pdfFile';
import { runStepsInTask, type Steps } from '../steps';

/** Forms that draw each other many times would otherwise take exponential time. */
const MAX_DRAW_COUNT = 1_000_000;
const MAX_FORM_DEPTH = 64;
/** The draws of one content stream are held in memory together. */
const MAX_INVOCATION_COUNT = 250_000;

export interface ImageDraw {
  ref: PDFRef;
  stream: PDFStream;
  /** Lengths in points of the image's own horizontal and vertical edges. */
  size: Size;
}

interface ContentSummary {
  /** `matrix` is relative to the start of the content. */
  invocations: { category: 'XObject' | 'Pattern'; name: PDFName; matrix: Matrix }[];
  graphicsStateNames: Set<PDFName>;
  hasVisibleText: boolean;
}

async function summarizeContent(decoding: Steps<Uint8Array>, task: Task): Promise<ContentSummary> {
  const bytes = await runStepsInTask(decoding, task);
  const summary: ContentSummary = {
    invocations: [],
    graphicsStateNames: new Set(),
    hasVisibleText: false,
  };
  let state = { matrix: IDENTITY_MATRIX, textMode: 0 };
  const savedStates: (typeof state)[] = [];
  for (const { operator, operands } of parseContentStream(bytes)) {
    const lastOperand = operands[operands.length - 1];
    if (operator === 'q') savedStates.push(state);
    else if (operator === 'Q') state = savedStates.pop() ?? state;
    else if (operator === 'cm') {
      const numbers = operands.flatMap((item) =>
        item instanceof PDFNumber ? item.asNumber() : [],
      );
      state = { ...state, matrix: multiplyMatrices(convertToMatrix(numbers), state.matrix) };
    } else if (operator === 'Tr' && lastOperand instanceof PDFNumber) {
      state = { ...state, textMode: lastOperand.asNumber() };
    } else if (operator === 'gs' && lastOperand instanceof PDFName) {
      summary.graphicsStateNames.add(lastOperand);
    } else if (operator === 'Do' && lastOperand instanceof PDFName) {
      summary.invocations.push({ category: 'XObject', name: lastOperand, matrix: state.matrix });
    } else if ((operator === 'scn' || operator === 'SCN') && lastOperand instanceof PDFName) {
      // A pattern ignores the current matrix.
      summary.invocations.push({ category: 'Pattern', name: lastOperand, matrix: IDENTITY_MATRIX });
    } else if (SHOW_TEXT_OPERATORS.has(operator) && state.textMode !== INVISIBLE_TEXT_MODE) {
      summary.hasVisibleText = true;
    }
    if (summary.invocations.length > MAX_INVOCATION_COUNT) {
      throw new AppError('tooComplex', `invocation count exceeds ${MAX_INVOCATION_COUNT}`);
    }
    if (task.isCheckpointDue()) await task.checkpoint();
  }
  return summary;
}

function canDrawImages(resources: PDFDict | undefined): boolean {
  return ['XObject', 'Pattern'].some((category) => getDict(resources, category)?.keys().length);
}

/** A transfer function remaps samples, and can turn JPEG's small errors into other colors. */
function hasTransferFunction(resources: PDFDict | undefined, stateName: PDFName): boolean {
  const state = getDict(resources, 'ExtGState')?.lookup(stateName);
  if (!(state instanceof PDFDict)) return false;
  const functions = [...getItems(state, 'TR'), ...getItems(state, 'TR2')];
  return functions.some((item) => !(item instanceof PDFName));
}

/** Finds where pages draw images, directly or through nested forms and tiling patterns. */
export class ImageDrawFinder {
  private readonly summaries = new Map<PDFStream, ContentSummary>();
  private drawCount = 0;

  constructor(private readonly task: Task) {}

  /** `hasVisibleText` ignores text in forms, such as a watermark. */
  async scanPage(page: PdfPage): Promise<{ draws: ImageDraw[]; hasVisibleText: boolean }> {
    const resources = getDict(page.dict, 'Resources');
    const draws: ImageDraw[] = [];
    if (!canDrawImages(resources)) return { draws, hasVisibleText: false };
    const unit = getNumber(page.dict, 'UserUnit') ?? 1;
    const summary = await summarizeContent(readPageContentInSteps(page), this.task);
    await this.collectDraws(summary, resources, [unit, 0, 0, unit, 0, 0], [], draws);
    return { draws, hasVisibleText: summary.hasVisibleText };
  }

  private async collectDraws(
    { invocations, graphicsStateNames }: ContentSummary,
    resources: PDFDict | undefined,
    baseMatrix: Matrix,
    openForms: PDFStream[],
    draws: ImageDraw[],
  ): Promise<void> {
    if ([...graphicsStateNames].some((name) => hasTransferFunction(resources, name))) return;
    this.drawCount += invocations.length;
    if (this.drawCount > MAX_DRAW_COUNT || openForms.length > MAX_FORM_DEPTH) {
      throw new AppError('tooComplex', `drawCount ${this.drawCount} at depth ${openForms.length}`);
    }
    for (const invocation of invocations) {
      const ref = getDict(resources, invocation.category)?.get(invocation.name);
      const stream = resources?.context.lookup(ref);
      if (!(ref instanceof PDFRef && stream instanceof PDFStream)) continue;
      const matrix = multiplyMatrices(invocation.matrix, baseMatrix);
      if (getName(stream.dict, 'Subtype') === 'Image') {
        const [a, b, c, d] = matrix;
        draws.push({ ref, stream, size: { width: Math.hypot(a, b), height: Math.hypot(c, d) } });
        continue;
      }

      const formResources = getDict(stream.dict, 'Resources') ?? resources;
      if (openForms.includes(stream) || !canDrawImages(formResources)) continue;
      const summary =
        this.summaries.get(stream) ??
        (await summarizeContent(decodeStreamInSteps(stream), this.task));
      this.summaries.set(stream, summary);
      const formMatrix = multiplyMatrices(
        convertToMatrix(getNumbers(stream.dict, 'Matrix')),
        matrix,
      );
      await this.collectDraws(summary, formResources, formMatrix, [...openForms, stream], draws);
      if (this.task.isCheckpointDue()) await this.task.checkpoint();
    }
  }
}
