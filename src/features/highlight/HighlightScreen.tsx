import Highlighter from 'lucide-react-native/icons/highlighter';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { showToast } from '../../components/Toast';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import type { Task } from '../../core/task';
import { useDocumentData } from '../../documents/useDocumentData';
import { readPageHighlights } from '../../pdf/highlight/readHighlights';
import { writeHighlightEdits } from '../../pdf/highlight/writeHighlights';
import type { PdfFile } from '../../pdf/pdfFile';
import type { RenderedDocument } from '../../services/renderer';
import { spacing } from '../../theme';
import { OcrSheet } from '../ocr/OcrSheet';
import type { ScreenProps } from '../routes';
import { ToolStatus } from '../ToolStatus';
import { useDocumentEditor } from '../useDocumentEditor';
import { NoTextBanner } from '../viewer/words/NoTextBanner';
import { HighlightPages } from './HighlightPages';
import { HighlightToolbar } from './HighlightToolbar';
import { useHighlightEditor } from './useHighlightEditor';

function readSavedHighlights(pdf: PdfFile, _renderedDocument: RenderedDocument, task: Task) {
  return readPageHighlights(pdf, task);
}

export function HighlightScreen({ route }: ScreenProps<'Highlight'>) {
  const { documentId } = route.params;
  const { data: savedHighlights, ...openDocument } = useDocumentData(
    documentId,
    readSavedHighlights,
  );
  const { document, renderedDocument, error, pageIndex, setPageIndex, retry } = openDocument;
  const editor = useHighlightEditor(savedHighlights);
  const documentEditor = useDocumentEditor(documentId, {
    chip: { icon: Highlighter, color: 'orange' },
  });
  const hasChanges = editor.edits.length > 0;
  const leaveGuard = useLeaveGuard(hasChanges);
  const [isOcrOpen, setIsOcrOpen] = useState(false);
  const isReady = renderedDocument !== null && savedHighlights !== undefined;

  async function saveHighlights() {
    const savedDocument = await documentEditor.save('Saving highlights', {
      apply: (pdf, task) => writeHighlightEdits(pdf, editor.edits, task),
    });
    if (!savedDocument) return;
    leaveGuard.allowLeave();
    showToast('Highlights saved');
    documentEditor.showInViewer(savedDocument);
  }

  const hint = editor.selectedHighlight ? 'Pick a colour' : 'Drag across words';
  const header = (
    <ScreenHeader
      title="Highlight"
      subtitle={isReady ? hint : undefined}
      action={{ label: 'Save', disabled: !hasChanges, onPress: () => void saveHighlights() }}
    >
      <IconButton
        icon={Undo2}
        variant="accent"
        accessibilityLabel="Undo"
        disabled={!hasChanges}
        onPress={editor.undoEdit}
      />
    </ScreenHeader>
  );

  return (
    <Screen layout="fill" header={header} toolbar={isReady && <HighlightToolbar editor={editor} />}>
      {isReady ? (
        <View style={styles.pages}>
          <HighlightPages
            renderedDocument={renderedDocument}
            editor={editor}
            pageIndex={pageIndex}
            onPageChange={setPageIndex}
          />
          <NoTextBanner
            renderedDocument={renderedDocument}
            pageIndex={pageIndex}
            onRunOcr={() => setIsOcrOpen(true)}
          />
        </View>
      ) : (
        <ToolStatus error={error} onRetry={retry} />
      )}
      {document && (
        <OcrSheet document={document} isOpen={isOcrOpen} onClose={() => setIsOcrOpen(false)} />
      )}
      {documentEditor.sheets}
      {leaveGuard.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ pages: { flex: 1, marginTop: spacing.md } });
