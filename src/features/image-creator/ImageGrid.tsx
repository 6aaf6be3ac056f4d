import { memo, useState } from 'react';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { spacing } from '../../theme';
import { useAppNavigation } from '../routes';
import { HOLD_DURATION_MS, ImageTile } from './ImageTile';
import { useImageBatch } from './useImageBatch';

const COLUMN_COUNT = 3;

/** Each tile follows its own image, so a new thumbnail does not render the whole grid. */
function GridCell({ imageId }: { imageId: string }) {
  const batch = useImageBatch();
  const navigation = useAppNavigation();
  const index = useStore(batch.store, ({ images }) => images.findIndex(({ id }) => id === imageId));
  const image = useStore(batch.store, ({ images }) => images.find(({ id }) => id === imageId));
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  if (!image) return null;
  const removeImage = () => void batch.remove([imageId]);
  return (
    <>
      <ImageTile
        image={image}
        number={index + 1}
        onOpen={() => navigation.navigate('ScanEditor', { imageId })}
        onRemove={image.isCameraShot ? () => setIsConfirmingRemoval(true) : removeImage}
      />
      <ConfirmSheet
        isOpen={isConfirmingRemoval}
        title={`Remove image ${index + 1}?`}
        message="This shot is not saved anywhere else."
        confirmLabel="Remove"
        isDestructive
        onConfirm={removeImage}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </>
  );
}

const renderCell: SortableGridRenderItem<string> = ({ item }) => <GridCell imageId={item} />;

interface ImageGridProps {
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

export const ImageGrid = memo(function ImageGrid({ scrollRef }: ImageGridProps) {
  const batch = useImageBatch();
  const imageIds = useStore(
    batch.store,
    useShallow(({ images }) => images.map(({ id }) => id)),
  );
  return (
    <Sortable.Grid
      data={imageIds}
      renderItem={renderCell}
      columns={COLUMN_COUNT}
      rowGap={spacing.md}
      columnGap={spacing.md}
      scrollableRef={scrollRef}
      dragActivationDelay={HOLD_DURATION_MS}
      activeItemScale={1.06}
      inactiveItemOpacity={1}
      itemEntering={null}
      itemExiting={null}
      hapticsEnabled
      onDragEnd={({ fromIndex, toIndex }) => batch.move(imageIds[fromIndex]!, toIndex)}
    />
  );
});
