import ImageOff from 'lucide-react-native/icons/image-off';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { formatFileSize } from '../../core/format';
import { MAX_EDITABLE_BYTES } from '../../core/limits';
import { updateSettings } from '../../documents/settings';
import { MAX_IMAGE_DATA_BYTES } from '../../pdf/images/sizeLimit';
import { createThemedStyles, floatingShadow } from '../../theme';
import { isReadable } from './batchImage';
import { formatImageNames } from './imageNames';
import { useImageBatch } from './useImageBatch';

export function BatchNotices() {
  const batch = useImageBatch();
  const images = useStore(batch.store, (state) => state.images);
  const unreadableIndexes = images.flatMap((image, index) => (isReadable(image) ? [] : [index]));
  const unreadableIds = unreadableIndexes.map((index) => images[index]!.id);
  const sizeBytes = images.filter(isReadable).reduce((sum, image) => sum + image.sizeBytes, 0);
  return (
    <>
      {unreadableIds.length > 0 && (
        <Banner
          chip={{ icon: ImageOff, color: 'red' }}
          title={`${formatImageNames(images, unreadableIndexes)} cannot be read`}
          message={
            unreadableIds.length < images.length
              ? 'The PDF will have only the others.'
              : 'Choose another photo.'
          }
          action={{
            label: 'Remove',
            accessibilityLabel: 'Remove unreadable images',
            onPress: () => void batch.remove(unreadableIds),
          }}
        />
      )}
      {sizeBytes > MAX_IMAGE_DATA_BYTES && (
        <Banner
          chip={{ icon: Minimize2, color: 'orange' }}
          title="Large photos will be reduced"
          message={`This keeps the PDF under ${formatFileSize(MAX_EDITABLE_BYTES)}, so that you can still edit it.`}
        />
      )}
    </>
  );
}

/** Sits above the main button, so that the grid does not move when a page is detected. */
export function CleanupOffer() {
  const styles = useStyles();
  const isOffered = useStore(
    useImageBatch().store,
    ({ images, isCleanupEnabled }) =>
      !isCleanupEnabled && images.some((image) => image.detectedCorners),
  );
  if (!isOffered) return null;
  return (
    <Banner
      chip={{ icon: WandSparkles, color: 'blue' }}
      title="Page detected"
      message="Crop and brighten it"
      action={{ label: 'Clean up', onPress: () => updateSettings({ isScanCleanupEnabled: true }) }}
      style={styles.offer}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  offer: { ...floatingShadow, borderColor: colors.primary, backgroundColor: colors.primaryMuted },
}));
