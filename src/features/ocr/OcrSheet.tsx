import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { Sheet } from '../../components/Sheet';
import type { Document } from '../../documents/model';
import { useAppNavigation } from '../routes';
import { OCR_CHIP } from './chip';
import { OcrOptions } from './OcrOptions';
import { RecognitionSummarySheet } from './RecognitionSummarySheet';
import { useRecognition } from './useRecognition';

interface OcrSheetProps {
  document: Document;
  isOpen: boolean;
  onClose: () => void;
  /** Starts with the default options as soon as the document is open. */
  shouldStart?: boolean;
}

export function OcrSheet({ document, isOpen, onClose, shouldStart }: OcrSheetProps) {
  const navigation = useAppNavigation();
  const recognition = useRecognition(
    document.id,
    shouldStart ? 'Keep the PDF without text' : undefined,
  );
  const [isReopened, setIsReopened] = useState(false);
  const hasStarted = useRef(false);

  const startWithDefaults = useEffectEvent(() => recognition.start({ shouldTurnUpright: true }));
  useEffect(() => {
    if (!shouldStart || !recognition.isReady || hasStarted.current) return;
    hasStarted.current = true;
    void startWithDefaults();
  }, [shouldStart, recognition.isReady]);

  function closeOptions() {
    setIsReopened(false);
    onClose();
  }

  function openReview() {
    const { id } = recognition.outcome?.savedDocument ?? document;
    closeOptions();
    recognition.clearOutcome();
    navigation.navigate('OcrReview', { documentId: id });
  }

  return (
    <>
      <Sheet
        isOpen={isOpen || isReopened}
        title="Recognise text"
        subtitle="Make a scan searchable"
        chip={OCR_CHIP}
        onClose={closeOptions}
      >
        <OcrOptions
          documentId={document.id}
          onStart={(request) => {
            closeOptions();
            void recognition.start(request);
          }}
          onReview={openReview}
        />
      </Sheet>
      {recognition.sheets}
      <RecognitionSummarySheet
        result={recognition.outcome?.result}
        onReview={openReview}
        onChangeOptions={() => {
          recognition.clearOutcome();
          setIsReopened(true);
        }}
        onClose={recognition.clearOutcome}
      />
    </>
  );
}
