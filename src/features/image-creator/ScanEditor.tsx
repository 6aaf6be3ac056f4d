import Crop from 'lucide-react-native/icons/crop';
import Eye from 'lucide-react-native/icons/eye';
import Maximize from 'lucide-react-native/icons/maximize';
import Move from 'lucide-react-native/icons/move';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { Toolbar, ToolbarButton } from '../../components/Toolbar';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { normalizeRotation, type Quad } from '../../core/geometry';
import { type EmbeddableImage, getUprightSize } from '../../pdf/images/embeddableImage';
import type { ScanSettings } from '../../services/scanImageCalls';
import { createThemedStyles, radii, spacing } from '../../theme';
import { MoveSheet } from '../page-organizer/MoveSheet';
import { useAppNavigation } from '../routes';
import { type BatchImage, getScanSettings } from './batchImage';
import { CornerEditor } from './CornerEditor';
import { areCornersValid, WHOLE_PHOTO_CORNERS } from './corners';
import { FilterPicker } from './FilterPicker';
import { PagePreview } from './PagePreview';
import { useImageBatch } from './useImageBatch';

type EditorView = 'corners' | 'preview';

export interface EditorSource {
  workingCopy: EmbeddableImage;
  detectedCorners: Quad | null;
}

export function ScanEditor({ image, source }: { image: BatchImage; source: EditorSource }) {
  const styles = useStyles();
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
  const guard = useLeaveGuard(Object.keys(changes).length > 0);
  const edits = { ...image.edits, ...changes };
  const settings = getScanSettings({ detectedCorners, edits }, isCleanupEnabled);
  const isValid = !settings.corners || areCornersValid(settings.corners);
  const isPreviewShown = view === 'preview' && isValid;

  function changeSettings(nextChanges: Partial<ScanSettings>, nextView: EditorView) {
    setChanges((current) => ({ ...current, ...nextChanges }));
    setView(nextView);
  }

  function applyDetectedCorners() {
    if (detectedCorners) changeSettings({ corners: detectedCorners }, 'corners');
    else showToast('No page found. Drag the corners to its edges.', 'error');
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
      subtitle={isPreviewShown ? 'Preview' : 'Drag the corners'}
      action={{ label: 'Done', disabled: !isValid, onPress: saveChanges }}
    />
  );
  const toolbar = (
    <Toolbar>
      <ToolbarButton icon={WandSparkles} label="Auto" onPress={applyDetectedCorners} />
      <ToolbarButton
        icon={Maximize}
        label="Whole photo"
        onPress={() => changeSettings({ corners: null }, 'corners')}
      />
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
      <View style={styles.stage}>
        {isPreviewShown ? (
          <PagePreview photo={image.photo} settings={settings} />
        ) : (
          <CornerEditor
            uri={workingCopy.uri}
            photoSize={getUprightSize(workingCopy)}
            corners={settings.corners ?? WHOLE_PHOTO_CORNERS}
            detectedCorners={detectedCorners}
            onChange={(corners) => changeSettings({ corners }, 'corners')}
          />
        )}
        {!isValid && (
          <Text
            role="alert"
            variant="metadata"
            color="dangerText"
            isCentered
            style={styles.problem}
          >
            The corners cross. Drag them apart.
          </Text>
        )}
      </View>
      <View style={styles.filters}>
        <View style={styles.filterHeading}>
          <Text variant="label" color="textSecondary">
            Filter
          </Text>
          {pageCount > 1 && (
            <Button
              label="Apply to all"
              variant="plain"
              size="small"
              disabled={!isValid}
              onPress={applyFilterToAll}
              style={styles.applyToAll}
            />
          )}
        </View>
        <FilterPicker
          photo={image.photo}
          settings={settings}
          onChange={(filter) => changeSettings({ filter }, 'preview')}
        />
      </View>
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

const useStyles = createThemedStyles((colors) => ({
  stage: {
    flex: 1,
    marginTop: spacing.md,
    marginHorizontal: spacing.gutter,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.viewerBackground,
  },
  problem: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    padding: spacing.xs,
    backgroundColor: colors.dangerMuted,
    pointerEvents: 'none',
  },
  filters: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  filterHeading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 36,
    paddingLeft: spacing.xs,
  },
  applyToAll: { paddingHorizontal: spacing.xs },
  viewButton: { minWidth: 52 },
}));
