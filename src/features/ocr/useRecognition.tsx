import { useState } from 'react';

import { Button } from '../../components/Button';
import type { Document } from '../../documents/model';
import { useSettings } from '../../documents/settings';
import { useOpenDocument } from '../../documents/useOpenDocument';
import type { RecognitionProgress, RecognitionResult } from '../../ocr/recognizeDocument';
import { useServices } from '../../services/context';
import { useDocumentEditor } from '../useDocumentEditor';
import { RecognitionDetails } from './RecognitionDetails';
import { createRecognitionEdit, type RecognitionRequest } from './recognitionEdit';
import { resolveScanLanguages } from './scanLanguages';
import { useRecognizingDocumentId } from './useRecognizingDocumentId';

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

  async function start(request: RecognitionRequest): Promise<void> {
    setLastRequest(request);
    setProgress(undefined);
    let result: RecognitionResult | undefined;
    const edit = createRecognitionEdit(request, {
      ocr,
      renderedDocument,
      selectLanguages: (supportedLanguages) =>
        resolveScanLanguages(useSettings.getState().scanLanguage, supportedLanguages),
      onProgress: setProgress,
      onResult: (recognized) => (result = recognized),
    });
    useRecognizingDocumentId.setState(documentId, true);
    const savedDocument = await editor.save('Recognising text', edit);
    useRecognizingDocumentId.setState(null, true);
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
