import ScanText from 'lucide-react-native/icons/scan-text';
import { useCallback } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { EmptyState } from '../../components/EmptyState';
import { DocumentStatus } from '../../components/page-list/DocumentStatus';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { showToast } from '../../components/Toast';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { formatCount, formatNumber } from '../../core/format';
import type { ScreenProps } from '../routes';
import { useDocumentEditor } from '../useDocumentEditor';
import { createCorrectionEdit } from './correctionEdit';
import { ExportButtons } from './ExportButtons';
import { RecognizedText } from './RecognizedText';
import { ReviewControls } from './ReviewControls';
import { countUncertainWords, getSelectedWord } from './reviewState';
import { ScanExcerpt } from './ScanExcerpt';
import { useReview } from './useReview';

const TITLE = 'Recognised text';

function describePosition(
  pageIndex: number,
  pageCount: number,
  uncertainWordCount: number,
): string {
  const remainder = uncertainWordCount > 0 ? formatCount(uncertainWordCount, 'word') : 'nothing';
  return `Page ${formatNumber(pageIndex + 1)} of ${formatNumber(pageCount)} · ${remainder} to check`;
}

export function OcrReviewScreen({ navigation, route }: ScreenProps<'OcrReview'>) {
  const { documentId } = route.params;
  const review = useReview(documentId);
  const { document, renderedDocument, state, dispatch } = review;
  const editor = useDocumentEditor(documentId);
  const guard = useLeaveGuard(review.hasChanges, {
    message: 'Your corrections have not been saved.',
  });
  const isKeyboardOpen = useKeyboardState((keyboard) => keyboard.isVisible);
  const selectWord = useCallback(
    (wordIndex: number) => dispatch({ type: 'selectWord', wordIndex }),
    [dispatch],
  );
  const page = state?.pages[state.listIndex];

  async function saveCorrections() {
    const edit = createCorrectionEdit(review.changedPages);
    const savedDocument = await editor.save('Saving corrections', edit);
    if (!savedDocument) return;
    guard.allowLeave();
    showToast('Corrections saved');
    if (savedDocument.id === documentId) navigation.goBack();
    else editor.showInViewer(savedDocument);
  }

  function renderScreen() {
    if (!document || !renderedDocument || !state || !page) {
      const backAction = { label: 'Back to the PDF', onPress: () => navigation.goBack() };
      return (
        <Screen header={<ScreenHeader title={TITLE} />}>
          {state ? (
            <EmptyState
              icon={ScanText}
              title="Nothing to review"
              message="Run OCR on this PDF first."
              action={backAction}
            />
          ) : (
            <DocumentStatus error={review.error} onRetry={review.retry} exitAction={backAction} />
          )}
        </Screen>
      );
    }
    const selectedWord = getSelectedWord(state);
    return (
      <Screen
        header={
          <ScreenHeader
            title={TITLE}
            subtitle={describePosition(
              page.pageIndex,
              renderedDocument.pageSizes.length,
              countUncertainWords(state.pages),
            )}
            action={{
              label: 'Save',
              disabled: !review.hasChanges,
              onPress: () => void saveCorrections(),
            }}
          />
        }
        footer={!isKeyboardOpen && <ExportButtons document={document} pages={state.pages} />}
      >
        <ScanExcerpt
          renderedDocument={renderedDocument}
          pageIndex={page.pageIndex}
          words={page.words}
          selectedWord={selectedWord}
        />
        <RecognizedText
          key={page.pageIndex}
          words={page.words}
          selectedWord={selectedWord}
          onSelect={selectWord}
        />
        <ReviewControls state={state} dispatch={dispatch} />
      </Screen>
    );
  }

  return (
    <>
      {renderScreen()}
      {editor.sheets}
      {guard.sheet}
    </>
  );
}
