import ScanText from 'lucide-react-native/icons/scan-text';
import { useCallback } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { showToast } from '../../components/Toast';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { useIsSpaceTightAboveKeyboard } from '../../components/useVisibleHeight';
import { formatNumber } from '../../core/format';
import { OCR_CHIP } from '../ocr/chip';
import type { ScreenProps } from '../routes';
import { ToolStatus } from '../ToolStatus';
import { useDocumentEditor } from '../useDocumentEditor';
import { createCorrectionEdit } from './correctionEdit';
import { ExportButtons } from './ExportButtons';
import { RecognizedText } from './RecognizedText';
import { ReviewControls } from './ReviewControls';
import { countUncertainWords, getSelectedWord } from './reviewState';
import { ScanExcerpt } from './ScanExcerpt';
import { useReview } from './useReview';

const TITLE = 'Recognised text';
/** Above a keyboard, the footer gives its room to the scan and the text. */
const MAX_HEIGHT_WITHOUT_FOOTER = 540;

function describePosition(
  pageIndex: number,
  pageCount: number,
  uncertainWordCount: number,
): string {
  const remainder =
    uncertainWordCount > 0 ? `${formatNumber(uncertainWordCount)} to check` : 'all checked';
  return `Page ${formatNumber(pageIndex + 1)}/${formatNumber(pageCount)} · ${remainder}`;
}

export function OcrReviewScreen({ navigation, route }: ScreenProps<'OcrReview'>) {
  const { documentId } = route.params;
  const review = useReview(documentId);
  const { document, renderedDocument, state, dispatch } = review;
  const editor = useDocumentEditor(documentId, { chip: OCR_CHIP });
  const guard = useLeaveGuard(review.hasChanges, {
    message: 'Your corrections have not been saved.',
  });
  const isFooterHidden = useIsSpaceTightAboveKeyboard(MAX_HEIGHT_WITHOUT_FOOTER);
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
            <ToolStatus error={review.error} onRetry={review.retry} />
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
        footer={!isFooterHidden && <ExportButtons document={document} pages={state.pages} />}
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
