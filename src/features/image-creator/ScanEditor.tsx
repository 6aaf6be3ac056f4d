import Crop from 'lucide-react-native/icons/crop';
import Eye from 'lucide-react-native/icons/eye';
import Maximize from 'lucide-react-native/icons/maximize';
import Move from 'lucide-react-native/icons/move';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { showToast } from '../../components/Toast';
import { Toolbar, ToolbarButton } from '../../components/Toolbar';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { normalizeRotation, type Quad } from '../../core/geometry';
import { type EmbeddableImage, getUprightSize } from '../../pdf/images/embeddableImage';
import type { ScanSettings } from '../../services/scanImageCalls';
import { MoveSheet } from '../page-organizer/MoveSheet';
import { useAppNavigation } from '../routes';
import { type BatchImage, getScanSettings } from './batchImage';
import { CornerButtons } from './CornerButtons';
import { CornerEditor } from './CornerEditor';
import { areCornersValid, WHOLE_PHOTO_CORNERS } from './corners';
import { EditorPanel } from './EditorPanel';
import { EditorStage } from './EditorStage';
import { FilterPicker } from './FilterPicker';
import { PagePreview } from './PagePreview';
import { useImageBatch } from './useImageBatch';

type EditorView = 'corners' | 'preview';

export interface EditorSource {
  workingCopy: EmbeddableImage;
  detectedCorners: Quad | null;
}

export function ScanEditor({ image, source }: { image: BatchImage; source: EditorSource }) {
  const navigation = useAppNavigation();
  const batch = useImageBatch();
  const { pageIndex, pageCount, isCleanupEnabled } = useStore(
    batch.store,
    useShallow((state) => ({
      pageIndex: state.images.findIndex(({ id }) => id === image.id),
      pageCount: state.images.length,
      isCleanupEnabled: state.isCleanupEnabled,
    })),
  );
  const { workingCopy, detectedCorners } = source;

  const [changes, setChanges] = useState<Partial<ScanSettings>>({});
  const [view, setView] = useState<EditorView>('corners');
  const [isMoveOpen, setIsMoveOpen] = useState(false);
  const [selectedCornerIndex, setSelectedCornerIndex] = useState<number | null>(null);
  const [hasAutoFailed, setHasAutoFailed] = useState(false);
  const guard = useLeaveGuard(Object.keys(changes).length > 0);
  const edits = { ...image.edits, ...changes };
  const settings = getScanSettings({ detectedCorners, edits }, isCleanupEnabled);
  const isValid = !settings.corners || areCornersValid(settings.corners);
  const isPreviewShown = view === 'preview' && isValid;
  const isCornerSelected = selectedCornerIndex !== null && !isPreviewShown;
  const corners = settings.corners ?? WHOLE_PHOTO_CORNERS;

  function changeSettings(nextChanges: Partial<ScanSettings>, nextView: EditorView) {
    setChanges((current) => ({ ...current, ...nextChanges }));
    setView(nextView);
    setHasAutoFailed(false);
  }

  function changeCorners(nextCorners: Quad | null) {
    changeSettings({ corners: nextCorners }, 'corners');
  }

  function applyDetectedCorners() {
    if (detectedCorners) {
      changeCorners(detectedCorners);
    } else {
      setView('corners');
      setHasAutoFailed(true);
    }
  }

  function describeProblem() {
    if (!isValid) return 'The corners cross. Move them apart.';
    return hasAutoFailed && !isPreviewShown ? 'No page found. Move the corners.' : undefined;
  }

  function saveChanges() {
    batch.edit(image.id, changes);
    guard.allowLeave();
    navigation.goBack();
  }

  function applyFilterToAll() {
    batch.setFilterOfAll(settings.filter);
    showToast(`Filter applied to all ${pageCount} images`);
    saveChanges();
  }

  const header = (
    <ScreenHeader
      title={`Page ${pageIndex + 1} of ${pageCount}`}
      subtitle={isPreviewShown ? 'Preview' : 'Drag or tap a corner'}
      action={{ label: 'Done', disabled: !isValid, onPress: saveChanges }}
    />
  );
  const toolbar = (
    <Toolbar>
      <ToolbarButton icon={WandSparkles} label="Auto" onPress={applyDetectedCorners} />
      <ToolbarButton icon={Maximize} label="Whole photo" onPress={() => changeCorners(null)} />
      <ToolbarButton
        icon={RotateCw}
        label="Rotate"
        disabled={!isValid}
        onPress={() =>
          changeSettings({ rotation: normalizeRotation(settings.rotation + 90) }, 'preview')
        }
      />
      {pageCount > 1 && (
        <ToolbarButton icon={Move} label="Move" onPress={() => setIsMoveOpen(true)} />
      )}
      <ToolbarButton
        icon={isPreviewShown ? Crop : Eye}
        label={isPreviewShown ? 'Corners' : 'Preview'}
        disabled={!isValid}
        onPress={() => setView(isPreviewShown ? 'corners' : 'preview')}
        style={styles.viewButton}
      />
    </Toolbar>
  );
  return (
    <Screen layout="fill" header={header} toolbar={toolbar}>
      <EditorStage problem={describeProblem()}>
        {isPreviewShown ? (
          <PagePreview photo={image.photo} settings={settings} />
        ) : (
          <CornerEditor
            uri={workingCopy.uri}
            photoSize={getUprightSize(workingCopy)}
            corners={corners}
            detectedCorners={detectedCorners}
            selectedIndex={selectedCornerIndex}
            onSelect={setSelectedCornerIndex}
            onChange={changeCorners}
          />
        )}
      </EditorStage>
      {isCornerSelected ? (
        <CornerButtons
          corners={corners}
          detectedCorners={detectedCorners}
          cornerIndex={selectedCornerIndex}
          onSelect={setSelectedCornerIndex}
          onChange={changeCorners}
        />
      ) : (
        <EditorPanel
          title="Filter"
          actions={
            pageCount > 1
              ? [{ label: 'Apply to all', disabled: !isValid, onPress: applyFilterToAll }]
              : []
          }
        >
          <FilterPicker
            photo={image.photo}
            settings={settings}
            onChange={(filter) => changeSettings({ filter }, 'preview')}
          />
        </EditorPanel>
      )}
      <MoveSheet
        isOpen={isMoveOpen}
        pageCount={pageCount}
        selectedCount={1}
        onClose={() => setIsMoveOpen(false)}
        onMove={(toIndex) => {
          batch.move(image.id, toIndex);
          setIsMoveOpen(false);
        }}
      />
      {guard.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ viewButton: { minWidth: 52 } });
