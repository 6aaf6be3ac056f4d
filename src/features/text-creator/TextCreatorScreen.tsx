import Lock from 'lucide-react-native/icons/lock';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Type from 'lucide-react-native/icons/type';
import { useRef, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { OperationSheet } from '../../components/OperationSheet';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { showErrorToast, showToast } from '../../components/Toast';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { useIsSpaceTightAboveKeyboard } from '../../components/useVisibleHeight';
import { AppError } from '../../core/errors';
import { useLibrary } from '../../documents/hooks';
import { useOperation } from '../../documents/useOperation';
import { useServices } from '../../services/context';
import type { ScreenProps } from '../routes';
import { countBodyWords } from './draftBody';
import { isDraftEmpty, type SaveStatus } from './draftSession';
import type { ToolbarState } from './editorMessages';
import { exportDraft } from './exportDraft';
import { FormatToolbar } from './FormatToolbar';
import { PageOptions } from './PageOptions';
import { RichTextEditor, type RichTextEditorHandle } from './RichTextEditor';
import { TitleRow } from './TitleRow';
import { useDraftSession } from './useDraftSession';

const SUBTITLES: Record<SaveStatus, string> = {
  none: 'Saved as you type',
  saved: 'Draft saved',
  failed: 'Draft not saved',
};

export function TextCreatorScreen({ navigation, route }: ScreenProps<'TextCreator'>) {
  const library = useLibrary();
  const { assetLoader } = useServices();
  const operation = useOperation();
  const session = useDraftSession(route.params);
  const saveStatus = useStore(session.store, (state) => state.saveStatus);
  const isEmpty = useStore(session.store, isDraftEmpty);
  const editor = useRef<RichTextEditorHandle>(null);
  const [toolbarState, setToolbarState] = useState<ToolbarState | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const protectedDocumentId = route.params?.initialText?.protectedDocumentId;
  const isProtected = protectedDocumentId !== undefined;
  const isSpaceTight = useIsSpaceTightAboveKeyboard();
  const guard = useLeaveGuard(!isEmpty && (isProtected || saveStatus === 'failed'), {
    title: 'Discard this text?',
    message: isProtected
      ? 'Text from a protected PDF is not kept as a draft. Export it to keep it.'
      : 'Your latest changes could not be saved as a draft.',
  });

  function dismissKeyboard() {
    Keyboard.dismiss();
    editor.current?.send({ type: 'blur' });
  }

  async function exportPdf() {
    if (countBodyWords(session.store.getState().body) === 0) {
      showErrorToast(new AppError('emptyText', 'body has no words'));
      editor.current?.send({ type: 'focus' });
      return;
    }
    dismissKeyboard();
    const document = await operation.run('Creating the PDF', async (task) => {
      await session.flush();
      return exportDraft(session.getContent(), { library, assetLoader, protectedDocumentId }, task);
    });
    if (!document) return;
    session.discard().catch(showErrorToast);
    guard.allowLeave();
    showToast('PDF created');
    navigation.replace('Viewer', { documentId: document.id });
  }

  function discardDraft() {
    setIsConfirmingDiscard(false);
    session.discard().catch(showErrorToast);
    guard.allowLeave();
    navigation.goBack();
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Text to PDF"
          subtitle={isProtected ? 'Not kept as a draft' : SUBTITLES[saveStatus]}
          action={{ label: 'Export PDF', onPress: exportPdf }}
        />
      }
      toolbar={
        <FormatToolbar
          state={toolbarState}
          onCommand={(command) => editor.current?.send({ type: 'command', command })}
        />
      }
    >
      <PageOptions session={session} onOpenSheet={dismissKeyboard} />
      {isProtected && !isSpaceTight && (
        <Banner
          chip={{ icon: Lock, color: 'indigo' }}
          title="Text from a protected PDF"
          message="The new PDF gets the same password."
        />
      )}
      {saveStatus === 'failed' && (
        <Banner
          chip={{ icon: TriangleAlert, color: 'red' }}
          title="Draft not saved"
          message="The phone may be out of space."
          action={{ label: 'Try again', onPress: session.flush }}
        />
      )}
      <Card style={styles.card}>
        <TitleRow
          session={session}
          onSubmit={() => editor.current?.send({ type: 'focus' })}
          onDiscard={() => {
            dismissKeyboard();
            setIsConfirmingDiscard(true);
          }}
        />
        <RichTextEditor
          ref={editor}
          getHtml={() => session.getContent().bodyHtml}
          onChange={session.changeBody}
          onToolbarState={setToolbarState}
        />
      </Card>
      <ConfirmSheet
        isOpen={isConfirmingDiscard}
        title="Discard this draft?"
        chip={{ icon: Trash2, color: 'red' }}
        message="Its title and text will be deleted. This cannot be undone."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={discardDraft}
        onClose={() => setIsConfirmingDiscard(false)}
      />
      <OperationSheet operation={operation} chip={{ icon: Type, color: 'cyan' }} />
      {guard.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
