import { StackActions } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Split from 'lucide-react-native/icons/split';
import { useCallback, useReducer, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { showToast } from '../../components/Toast';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { formatCount, formatNumber } from '../../core/format';
import { useLibrary } from '../../documents/hooks';
import { getRevision } from '../../documents/model';
import { useOpenDocument } from '../../documents/useOpenDocument';
import { spacing } from '../../theme';
import type { ScreenProps } from '../routes';
import { ToolStatus } from '../ToolStatus';
import { useDocumentEditor } from '../useDocumentEditor';
import { useSignedCopyWarning } from '../useSignedCopyWarning';
import type { GridMove } from './gridLayout';
import { MoveSheet } from './MoveSheet';
import {
  createOrganizerState,
  hasChanges,
  isEveryPageSelected,
  type OrganizerState,
  reduceOrganizer,
} from './organizerState';
import { OrganizerToolbar } from './OrganizerToolbar';
import { createPageEdit } from './pageEdit';
import { PageGrid, type PageGridHandle } from './PageGrid';
import { splitDocument } from './splitDocument';

function describeSelection({ pages, selection }: OrganizerState): string {
  const count =
    selection.size > 0
      ? `${formatNumber(selection.size)} selected`
      : formatCount(pages.length, 'page');
  return `${count} · hold to reorder`;
}

function describeSplit(state: OrganizerState, isProtected: boolean): string {
  return [
    `This makes ${formatCount(state.pages.length, 'new PDF')} in Files, one for each page`,
    hasChanges(state) ? ' as shown here. ' : '. ',
    isProtected ? 'They keep the password. ' : '',
    'The original is not changed.',
  ].join('');
}

export function PageOrganizerScreen({ route, navigation }: ScreenProps<'PageOrganizer'>) {
  const { documentId } = route.params;
  const library = useLibrary();
  const { document, renderedDocument, error, retry, pageIndex, setPageIndex } =
    useOpenDocument(documentId);
  const editor = useDocumentEditor(documentId, { chip: { icon: LayoutGrid, color: 'blue' } });
  const signedWarning = useSignedCopyWarning(editor.operation, {
    resultName: 'the new PDFs',
    confirmLabel: 'Split anyway',
  });
  const gridRef = useRef<PageGridHandle>(null);
  const [openSheet, setOpenSheet] = useState<'move' | 'split' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const [state, dispatch] = useReducer(reduceOrganizer, 0, createOrganizerState);
  const { pages, selection } = state;
  // Pending edits refer to one version of the file, so they end when another replaces it.
  const [editedRevision, setEditedRevision] = useState<string>();
  if (document && renderedDocument && getRevision(document) !== editedRevision) {
    setEditedRevision(getRevision(document));
    dispatch({ type: 'reset', pageCount: renderedDocument.pageSizes.length });
  }
  const guard = useLeaveGuard(document !== undefined && hasChanges(state));

  const togglePage = useCallback(
    (sourceIndex: number) => dispatch({ type: 'toggleSelection', sourceIndex }),
    [],
  );
  const movePage = useCallback((move: GridMove) => dispatch({ type: 'movePage', ...move }), []);

  function moveSelection(toIndex: number) {
    closeSheet();
    dispatch({ type: 'moveSelection', toIndex });
    gridRef.current?.revealCell(toIndex);
  }

  async function applyChanges() {
    if (!renderedDocument) return;
    const edit = createPageEdit(pages, renderedDocument.pageSizes.length);
    const saved = await editor.save('Saving pages', edit);
    if (!saved) return;
    const currentIndex = pages.findIndex((page) => page.sourceIndex === pageIndex);
    setPageIndex(currentIndex >= 0 ? currentIndex : Math.min(pageIndex, pages.length - 1));
    guard.allowLeave();
    showToast('Pages saved');
    editor.showInViewer(saved);
  }

  async function splitIntoPages() {
    closeSheet();
    if (!document) return;
    const created = await signedWarning.run('Splitting', [document], (task) =>
      splitDocument(library, document, pages, task),
    );
    if (!created) return;
    guard.allowLeave();
    showToast(`Split into ${formatCount(created.length, 'PDF')}`);
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Files' }));
  }

  const isReady = renderedDocument !== null && pages.length > 0;
  return (
    <Screen
      layout="fill"
      header={
        <ScreenHeader
          title="Pages"
          subtitle={isReady ? describeSelection(state) : undefined}
          action={{
            label: 'Apply',
            disabled: !isReady || !hasChanges(state),
            onPress: applyChanges,
          }}
        />
      }
      toolbar={
        isReady && (
          <OrganizerToolbar
            state={state}
            dispatch={dispatch}
            onMovePress={() => setOpenSheet('move')}
          />
        )
      }
    >
      {isReady ? (
        <>
          <View style={styles.actions}>
            <Button
              label={isEveryPageSelected(state) ? 'Deselect' : 'Select all'}
              variant="secondary"
              size="small"
              onPress={() => dispatch({ type: 'toggleSelectAll' })}
            />
            <Button
              label="Split to single pages"
              icon={Split}
              variant="secondary"
              size="small"
              disabled={pages.length < 2}
              onPress={() => setOpenSheet('split')}
              style={styles.splitButton}
            />
          </View>
          <PageGrid
            ref={gridRef}
            renderedDocument={renderedDocument}
            pages={pages}
            selection={selection}
            initialIndex={pageIndex}
            onToggle={togglePage}
            onMove={movePage}
          />
        </>
      ) : (
        <ToolStatus error={error} onRetry={retry} />
      )}
      <MoveSheet
        isOpen={openSheet === 'move'}
        onClose={closeSheet}
        pageCount={pages.length}
        selectedCount={selection.size}
        onMove={moveSelection}
      />
      <ConfirmSheet
        isOpen={openSheet === 'split'}
        title="Split to single pages?"
        chip={{ icon: Split, color: 'blue' }}
        message={describeSplit(state, document?.isProtected ?? false)}
        confirmLabel={`Make ${formatCount(pages.length, 'PDF')}`}
        onConfirm={splitIntoPages}
        onClose={closeSheet}
      />
      {editor.sheets}
      {signedWarning.sheet}
      {guard.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm, padding: spacing.gutter },
  splitButton: { flex: 1 },
});
