import Languages from 'lucide-react-native/icons/languages';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { LoadingState } from '../../components/EmptyState';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { describeError } from '../../documents/errorMessages';
import { useDocumentData } from '../../documents/useDocumentData';
import { planRecognition, selectPages } from '../../ocr/plan';
import { describePlan } from './descriptions';
import { ScanLanguageRow } from './ScanLanguageRow';
import type { RecognitionRequest } from './recognitionEdit';

interface OcrOptionsProps {
  documentId: string;
  onStart: (request: RecognitionRequest) => void;
  onReview: () => void;
}

export function OcrOptions({ documentId, onStart, onReview }: OcrOptionsProps) {
  const { data: statuses, error } = useDocumentData(documentId, planRecognition);
  const [shouldTurnUpright, setShouldTurnUpright] = useState(true);
  const [isRedo, setIsRedo] = useState(false);
  const [isConfirmingRedo, setIsConfirmingRedo] = useState(false);

  if (error) {
    const { message, advice } = describeError(error);
    return (
      <>
        <Text role="alert" variant="header" color="dangerText">
          {message}
        </Text>
        <Text color="textSecondary">{advice}</Text>
      </>
    );
  }
  if (!statuses) return <LoadingState label="Checking the pages" />;

  const pageIndexes = selectPages(statuses, { isRedo });
  const hasCorrections = statuses.includes('corrected');
  const canReview = hasCorrections || statuses.includes('recognized');
  const canRedo = canReview || statuses.includes('recognizedElsewhere');
  const hasWork = pageIndexes.length > 0;
  const startRecognition = () => onStart({ pageIndexes, shouldTurnUpright });
  return (
    <>
      <Text color="textSecondary">{describePlan(statuses, pageIndexes)}</Text>
      {(hasWork || canRedo) && (
        <Card hasDividers>
          {hasWork && (
            <ScanLanguageRow title="Language" chip={{ icon: Languages, color: 'cyan' }} />
          )}
          {hasWork && (
            <SwitchRow
              chip={{ icon: RotateCw, color: 'blue' }}
              title="Turn pages upright"
              value={shouldTurnUpright}
              onChange={setShouldTurnUpright}
            />
          )}
          {canRedo && (
            <SwitchRow
              chip={{ icon: RefreshCw, color: 'orange' }}
              title="Redo"
              subtitle="Replace text that was recognised earlier"
              value={isRedo}
              onChange={setIsRedo}
            />
          )}
        </Card>
      )}
      {hasWork && (
        <Button
          label="Recognise and save to this file"
          onPress={isRedo && hasCorrections ? () => setIsConfirmingRedo(true) : startRecognition}
        />
      )}
      {canReview && (
        <Button
          label="Review recognised text"
          variant={hasWork ? 'secondary' : 'primary'}
          onPress={onReview}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirmingRedo}
        title="Replace your corrections?"
        message="You have corrected words in this PDF. Redo reads the pages again, and those corrections are lost."
        confirmLabel="Redo anyway"
        isDestructive
        onConfirm={() => {
          setIsConfirmingRedo(false);
          startRecognition();
        }}
        onClose={() => setIsConfirmingRedo(false)}
      />
    </>
  );
}
