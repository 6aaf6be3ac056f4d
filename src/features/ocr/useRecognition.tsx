import { useState } from 'react';

import { Button } from '../../components/Button';
import { AppError } from '../../core/errors';
import type { Task } from '../../core/task';
import type { Document } from '../../documents/model';
import { useSettings } from '../../documents/settings';
import { useOpenDocument } from '../../documents/useOpenDocument';
import { planRecognition, selectPages } from '../../ocr/plan';
import {
  applyRecognition,
  type RecognitionProgress,
  type RecognitionResult,
  recognizePages,
} from '../../ocr/recognizeDocument';
import type { PdfFile } from '../../pdf/pdfFile';
import { useServices } from '../../services/context';
import { useDocumentEditor } from '../useDocumentEditor';
import { RecognitionDetails } from './RecognitionDetails';
import { resolveScanLanguages } from './scanLanguages';

export interface RecognitionRequest {
  /** Defaults to the scans that have no text yet. */
  pageIndexes?: number[];
  shouldTurnUpright: boolean;
}

interface Outcome {
  result: RecognitionResult;
  /** Absent if no text was found, because nothing is saved then. */
  savedDocument?: Document;
}

/** Recognizes pages and saves their text layer as one operation. Render `sheets`. */
export function useRecognition(documentId: string, failureCloseLabel: string | undefined) {
  const { ocr } = useServices();
  const { renderedDocument } = useOpenDocument(documentId);
  const [lastRequest, setLastRequest] = useState<RecognitionRequest>();
  const [progress, setProgress] = useState<RecognitionProgress>();
  const [outcome, setOutcome] = useState<Outcome>();
  const editor = useDocumentEditor(documentId, {
    details: <RecognitionDetails renderedDocument={renderedDocument} progress={progress} />,
    failureActions: lastRequest && (
      <Button label="Try again" onPress={() => void start(lastRequest)} />
    ),
    failureCloseLabel,
  });

  async function recognizeRequestedPages(pdf: PdfFile, request: RecognitionRequest, task: Task) {
    if (!renderedDocument) {
      throw new AppError(
        'rendererUnavailable',
        `documentId ${documentId} is not open in the renderer`,
      );
    }
    const pageIndexes =
      request.pageIndexes ??
      selectPages(await planRecognition(pdf, renderedDocument, task), { isRedo: false });
    const languages = resolveScanLanguages(
      useSettings.getState().scanLanguage,
      await ocr.listLanguages(),
    );
    return recognizePages(
      { ocr, renderedDocument, pageIndexes, languages, onProgress: setProgress },
      task,
    );
  }

  async function start(request: RecognitionRequest): Promise<void> {
    setLastRequest(request);
    setProgress(undefined);
    let result: RecognitionResult | undefined;
    const savedDocument = await editor.save('Recognising text', {
      async apply(pdf, task) {
        result = await recognizeRequestedPages(pdf, request, task);
        if (result.wordCount === 0)
          throw new AppError('cancelled', 'wordCount is 0, so nothing is saved');
        await applyRecognition(pdf, result, request, task);
      },
    });
    if (result && (savedDocument || result.wordCount === 0)) setOutcome({ result, savedDocument });
  }

  /** Closes the summary. If the text went into a copy, the Viewer moves to that copy. */
  function clearOutcome() {
    const savedDocument = outcome?.savedDocument;
    if (savedDocument && savedDocument.id !== documentId) editor.showInViewer(savedDocument);
    setOutcome(undefined);
  }

  return {
    isReady: renderedDocument !== null,
    start,
    outcome,
    clearOutcome,
    sheets: editor.sheets,
  };
}
