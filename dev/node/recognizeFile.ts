import type { Task } from '../../src/core/task';
import { planRecognition, selectPages } from '../../src/ocr/plan';
import {
  applyRecognition,
  recognizePages,
  type RecognitionRequest,
  type RecognitionResult,
} from '../../src/ocr/recognizeDocument';
import type { PdfFile } from '../../src/pdf/pdfFile';
import type { Renderer } from '../../src/services/renderer';
import { createNodeRenderer } from './renderer';

export interface FileRecognitionOptions extends Pick<
  RecognitionRequest,
  'ocr' | 'languages' | 'onProgress'
> {
  /** The file from which `pdf` was opened. */
  uri: string;
  renderer?: Renderer;
  isRedo?: boolean;
  shouldTurnUpright?: boolean;
}

/** Does to `pdf` what the OCR sheet does, with the sheet's defaults. */
export async function recognizeFile(
  pdf: PdfFile,
  {
    uri,
    renderer = createNodeRenderer(),
    isRedo = false,
    shouldTurnUpright = true,
    ...request
  }: FileRecognitionOptions,
  task: Task,
): Promise<RecognitionResult> {
  const renderedDocument = await renderer.openDocument(uri);
  try {
    const pageIndexes = selectPages(await planRecognition(pdf, renderedDocument, task), { isRedo });
    const result = await recognizePages({ ...request, renderedDocument, pageIndexes }, task);
    await applyRecognition(pdf, result, { shouldTurnUpright }, task);
    return result;
  } finally {
    await renderedDocument.close();
  }
}
