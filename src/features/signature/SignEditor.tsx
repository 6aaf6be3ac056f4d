import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PageList } from '../../components/page-list/PageList';
import type { PagePosition } from '../../components/page-list/pageLayout';
import type { PageListHandle } from '../../components/page-list/types';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { showToast } from '../../components/Toast';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { formatCount } from '../../core/format';
import type { Size } from '../../core/geometry';
import { useLibrary, useSignatures } from '../../documents/hooks';
import type { Signature } from '../../documents/model';
import { useOpenDocument } from '../../documents/useOpenDocument';
import { drawSignatures } from '../../pdf/signature/drawSignatures';
import { spacing } from '../../theme';
import { useAppNavigation } from '../routes';
import { ToolStatus } from '../ToolStatus';
import { useDocumentEditor } from '../useDocumentEditor';
import { SIGN_CHIP } from './chip';
import { getInk } from './InkView';
import { PlacementOverlay } from './PlacementOverlay';
import { createPlacementStore } from './placementStore';
import { PlacementToolbar } from './PlacementToolbar';
import { SignatureTray } from './SignatureTray';

interface SignEditorProps {
  documentId: string;
  pageSizes: readonly Size[];
}

export function SignEditor({ documentId, pageSizes }: SignEditorProps) {
  const navigation = useAppNavigation();
  const { renderedDocument, error, retry, pageIndex, setPageIndex } = useOpenDocument(documentId);
  const editor = useDocumentEditor(documentId, { chip: SIGN_CHIP });
  const library = useLibrary();
  const signatures = useSignatures();
  const pageListRef = useRef<PageListHandle>(null);
  const [store] = useState(() => createPlacementStore(pageSizes));
  const { addPlacement, selectPlacement, tapPage, startDrag, continueDrag, endDrag } =
    store.getState();
  const placementCount = useStore(store, (state) => state.placements.length);
  const hasSelection = useStore(store, (state) => state.selectedId !== null);
  const guard = useLeaveGuard(placementCount > 0, {
    title: 'Leave without signing?',
    message: 'The PDF has not been signed yet. Your saved signatures are kept.',
  });

  function placeSignature({ strokes, colour }: Signature) {
    const center = pageListRef.current?.getVisibleCenter();
    if (center) addPlacement(getInk(strokes), colour, center);
  }

  // A signature that is added while this screen is open was drawn for this document.
  const placeNewSignature = useEffectEvent(placeSignature);
  useEffect(
    () =>
      library.signatures.state.subscribe(([newest], previous) => {
        if (newest && !previous.includes(newest)) placeNewSignature(newest);
      }),
    [library],
  );

  function handleTap(position: PagePosition | null, scale: number) {
    if (position) tapPage(position, scale);
    else selectPlacement(null);
  }

  async function saveSignatures() {
    const { placements } = store.getState();
    const savedDocument = await editor.save('Signing', {
      apply: (pdf, task) => drawSignatures(pdf, placements, task),
    });
    if (!savedDocument) return;
    guard.allowLeave();
    showToast('PDF signed');
    editor.showInViewer(savedDocument);
  }

  const subtitle = [
    `Page ${pageIndex + 1} of ${pageSizes.length}`,
    placementCount > 0 && formatCount(placementCount, 'signature'),
  ];
  const toolbar = hasSelection ? (
    <PlacementToolbar store={store} />
  ) : (
    <SignatureTray
      signatures={signatures}
      onChoose={placeSignature}
      onDraw={() => navigation.navigate('SignaturePad')}
    />
  );
  return (
    <Screen
      layout="fill"
      header={
        <ScreenHeader
          title="Sign"
          subtitle={subtitle.filter(Boolean).join(' · ')}
          action={{
            label: 'Save',
            disabled: placementCount === 0,
            onPress: () => void saveSignatures(),
          }}
        />
      }
      toolbar={!error && toolbar}
    >
      <View style={styles.pages}>
        {renderedDocument ? (
          <PageList
            ref={pageListRef}
            renderedDocument={renderedDocument}
            initialPageIndex={pageIndex}
            onPageChange={setPageIndex}
            onTap={handleTap}
            dragHandler={{ onStart: startDrag, onMove: continueDrag, onEnd: endDrag }}
            renderOverlay={(page) => <PlacementOverlay store={store} {...page} />}
          />
        ) : (
          <ToolStatus error={error} onRetry={retry} />
        )}
      </View>
      {editor.sheets}
      {guard.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ pages: { flex: 1, marginTop: spacing.md } });
