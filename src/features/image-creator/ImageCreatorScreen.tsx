import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { OperationSheet } from '../../components/OperationSheet';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { formatFullDate } from '../../core/format';
import { MAX_BATCH_IMAGE_COUNT } from '../../core/limits';
import { useSettings } from '../../documents/settings';
import type { ImagePageSize } from '../../pdf/images/pageLayout';
import { spacing } from '../../theme';
import type { ScreenProps } from '../routes';
import { isPending, isReadable } from './batchImage';
import { BatchNotices, CleanupOffer } from './BatchNotices';
import type { BatchState } from './imageBatch';
import { ImageGrid } from './ImageGrid';
import { ImageOptions } from './ImageOptions';
import { useCreatePdf } from './useCreatePdf';
import { useImageBatch } from './useImageBatch';
import { usePhotoPicker } from './usePhotoPicker';

/** With more images than this, the options below the grid can be out of view. */
const MAX_VISIBLE_IMAGE_COUNT = 3;

function describeBatch({ images, isCleanupEnabled }: BatchState): string {
  const count = `${images.length} of ${MAX_BATCH_IMAGE_COUNT}`;
  const pendingCount = images.filter((image) => isPending(image, isCleanupEnabled)).length;
  if (images.length === 0) return 'One page for each image';
  if (pendingCount > 0) return `${count} · preparing ${pendingCount}`;
  return `${count} · ${images.length === 1 ? 'tap to edit' : 'hold to reorder'}`;
}

interface BatchHeaderProps {
  isPicking: boolean;
  onShowOptions?: () => void;
}

function BatchHeader({ isPicking, onShowOptions }: BatchHeaderProps) {
  const description = useStore(useImageBatch().store, describeBatch);
  return (
    <ScreenHeader
      title="Images to PDF"
      subtitle={isPicking ? 'Waiting for your photos' : description}
    >
      {onShowOptions && (
        <IconButton
          icon={SlidersHorizontal}
          variant="accent"
          accessibilityLabel="Show options"
          onPress={onShowOptions}
        />
      )}
    </ScreenHeader>
  );
}

export function ImageCreatorScreen({ navigation }: ScreenProps<'ImageCreator'>) {
  const batch = useImageBatch();
  const imageCount = useStore(batch.store, ({ images }) => images.length);
  const hasReadableImage = useStore(batch.store, ({ images }) => images.some(isReadable));
  const hasCameraShot = useStore(batch.store, ({ images }) =>
    images.some((image) => image.isCameraShot),
  );
  const { defaultPageSize, isScanCleanupEnabled, isRecognitionEnabled } = useSettings();
  useEffect(() => batch.setCleanupEnabled(isScanCleanupEnabled), [batch, isScanCleanupEnabled]);
  useEffect(() => () => void batch.clear(), [batch]);

  const [defaultName] = useState(() => `Images ${formatFullDate(Date.now())}`);
  const [name, setName] = useState('');
  const [pageSize, setPageSize] = useState<ImagePageSize>(defaultPageSize);
  const { pickPhotos, isPicking } = usePhotoPicker();
  const { operation, createPdf } = useCreatePdf();
  const guard = useLeaveGuard(imageCount > 0, {
    title: 'Discard these images?',
    message: hasCameraShot
      ? 'Shots taken with the camera here are not saved anywhere else.'
      : 'No PDF has been made yet. The originals stay in your photos.',
  });

  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const optionsTop = useRef(0);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const showName = () => scrollRef.current?.scrollTo({ y: optionsTop.current - spacing.md });
  const showOptions = () => scrollRef.current?.scrollToEnd();

  async function createAndOpenPdf() {
    const document = await createPdf(name.trim() || defaultName, pageSize);
    if (!document) return;
    guard.allowLeave();
    navigation.replace('Viewer', {
      documentId: document.id,
      shouldRecognize: isRecognitionEnabled,
    });
  }

  const canAdd = imageCount < MAX_BATCH_IMAGE_COUNT && !isPicking;
  const footer = !isKeyboardVisible && (
    <>
      <CleanupOffer />
      <Button
        label="Create PDF"
        disabled={!hasReadableImage || isPicking}
        onPress={() => void createAndOpenPdf()}
      />
    </>
  );
  return (
    <Screen
      layout="fill"
      header={
        <BatchHeader
          isPicking={isPicking}
          onShowOptions={imageCount > MAX_VISIBLE_IMAGE_COUNT ? showOptions : undefined}
        />
      }
      footer={footer}
    >
      <ImageGrid
        scrollRef={scrollRef}
        // The keyboard shrinks this view, and the name is its only input.
        onResize={() => isKeyboardVisible && showName()}
        header={
          <>
            <View style={styles.sources}>
              <Button
                label="Photos"
                icon={Images}
                variant="secondary"
                disabled={!canAdd}
                onPress={() => void pickPhotos()}
                style={styles.source}
              />
              <Button
                label="Camera"
                icon={Camera}
                variant="secondary"
                disabled={!canAdd}
                onPress={() => navigation.navigate('Camera')}
                style={styles.source}
              />
            </View>
            {imageCount > 0 && <BatchNotices />}
          </>
        }
      >
        {isPicking && <LoadingState label="Adding photos" />}
        {imageCount === 0 && !isPicking && (
          <EmptyState
            icon={Images}
            title="No images yet"
            message="Choose photos, or photograph pages with the camera."
          />
        )}
        <ImageOptions
          name={name}
          defaultName={defaultName}
          pageSize={pageSize}
          onChangeName={setName}
          onChangePageSize={setPageSize}
          onLayout={({ nativeEvent }) => (optionsTop.current = nativeEvent.layout.y)}
        />
      </ImageGrid>
      <OperationSheet operation={operation} chip={{ icon: Images, color: 'violet' }} />
      {guard.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', gap: spacing.md },
  source: { flex: 1 },
});
