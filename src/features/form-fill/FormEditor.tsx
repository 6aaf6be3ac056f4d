import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { showToast } from '../../components/Toast';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { hasErrorCode } from '../../core/errors';
import { formatCount } from '../../core/format';
import type { Task } from '../../core/task';
import { useOpenDocument } from '../../documents/useOpenDocument';
import { writeForm } from '../../pdf/forms/writeForm';
import type { PdfFile } from '../../pdf/pdfFile';
import { useServices } from '../../services/context';
import { useDocumentEditor } from '../useDocumentEditor';
import { FieldList } from './FieldList';
import { FieldLocator } from './FieldLocator';
import { FieldStepper } from './FieldStepper';
import { createFormStore } from './formStore';
import type { LabeledForm } from './loadForm';

export const FORM_FILL_TITLE = 'Fill form';

/** The page view gives way to the fields when the keyboard leaves too little room for both. */
const MIN_LIST_HEIGHT = 200;
const MIN_LOCATOR_HEIGHT = 84;
const MAX_LOCATOR_HEIGHT = 150;

export function FormEditor({ documentId, form }: { documentId: string; form: LabeledForm }) {
  const { assetLoader } = useServices();
  const { renderedDocument, pageIndex, setPageIndex } = useOpenDocument(documentId);
  const editor = useDocumentEditor(documentId, { chip: { icon: TextCursorInput, color: 'cyan' } });
  const [store] = useState(() => createFormStore(form.fields, pageIndex));
  const changeCount = useStore(store, (state) => state.changes.size);
  const activeField = useStore(store, (state) => form.fields[state.activeIndex]);
  const guard = useLeaveGuard(changeCount > 0, { message: 'Your answers have not been saved.' });
  const [bodyHeight, setBodyHeight] = useState(0);
  const locatorHeight = Math.min(bodyHeight - MIN_LIST_HEIGHT, MAX_LOCATOR_HEIGHT);

  async function applyChanges(pdf: PdfFile, task: Task) {
    try {
      await writeForm(pdf, store.getState().changes, assetLoader, task);
    } catch (error) {
      if (hasErrorCode(error, 'unsupportedCharacters')) {
        store.getState().rejectCharacters(error.subject?.split(' ') ?? []);
      }
      throw error;
    }
  }

  async function saveForm() {
    const savedDocument = await editor.save('Saving form', { apply: applyChanges });
    if (!savedDocument) return;
    if (activeField) setPageIndex(activeField.location.pageIndex);
    guard.allowLeave();
    showToast('Form saved');
    editor.showInViewer(savedDocument);
  }

  const fieldCountText = formatCount(form.fields.length, 'field');
  return (
    <Screen
      layout="fill"
      header={
        <ScreenHeader
          title={FORM_FILL_TITLE}
          subtitle={changeCount > 0 ? `${fieldCountText} · ${changeCount} changed` : fieldCountText}
          action={{ label: 'Save', disabled: changeCount === 0, onPress: () => void saveForm() }}
        />
      }
      toolbar={<FieldStepper store={store} fieldCount={form.fields.length} />}
    >
      <View
        style={styles.body}
        onLayout={({ nativeEvent }) => setBodyHeight(nativeEvent.layout.height)}
      >
        {renderedDocument && activeField && locatorHeight >= MIN_LOCATOR_HEIGHT && (
          <FieldLocator
            renderedDocument={renderedDocument}
            field={activeField}
            height={locatorHeight}
          />
        )}
        {bodyHeight > 0 && <FieldList form={form} store={store} />}
      </View>
      {editor.sheets}
      {guard.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
