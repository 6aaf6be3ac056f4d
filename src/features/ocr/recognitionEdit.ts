import { AppError } from '../../core/errors';
import type { DocumentEdit } from '../../documents/types';
import { planRecognition, selectPages } from '../../ocr/plan';
import {
  applyRecognition,
  type RecognitionProgress,
  type RecognitionResult,
  recognizePages,
} from '../../ocr/recognizeDocument';
import type { Ocr } from '../../services/ocr';
import type { RenderedDocument } from '../../services/renderer';

export interface RecognitionRequest {
  /** Defaults to the scans that have no text yet. */
  pageIndexes?: number[];
  shouldTurnUpright: boolean;
}

interface RecognitionOptions {
  ocr: Ocr;
  /** Null makes the edit fail with `rendererUnavailable`. */
  renderedDocument: RenderedDocument | null;
  selectLanguages: (supportedLanguages: string[]) => string[];
  onProgress?: (progress: RecognitionProgress) => void;
  /** Called before anything is saved. */
  onResult?: (result: RecognitionResult) => void;
}

/** Returns the edit that recognizes pages and adds their text. Without a word, it is cancelled. */
export function createRecognitionEdit(
  request: RecognitionRequest,
  { ocr, renderedDocument, selectLanguages, onProgress, onResult }: RecognitionOptions,
): DocumentEdit {
  return {
    async apply(pdf, task) {
      if (!renderedDocument) throw new AppError('rendererUnavailable', 'renderedDocument is null');
      const pageIndexes =
        request.pageIndexes ??
        selectPages(await planRecognition(pdf, renderedDocument, task), { isRedo: false });
      const languages = selectLanguages(await ocr.listLanguages());
      const result = await recognizePages(
        { ocr, renderedDocument, pageIndexes, languages, onProgress },
        task,
      );
      onResult?.(result);
      if (result.wordCount === 0) throw new AppError('cancelled', 'wordCount is 0');
      await applyRecognition(pdf, result, request, task);
    },
  };
}
