import { launchImageLibraryAsync } from 'expo-image-picker';
import { useState } from 'react';

import { showToast } from '../../components/Toast';
import { formatCount } from '../../core/format';
import { MAX_BATCH_IMAGE_COUNT } from '../../core/limits';
import { useImageBatch } from './useImageBatch';

/** The system's picker needs no permission. It copies the chosen photos before it resolves. */
export function usePhotoPicker() {
  const batch = useImageBatch();
  const [isPicking, setIsPicking] = useState(false);

  async function addPickedPhotos() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      // Android refuses a limit above its own, so the batch enforces ours.
      selectionLimit: 0,
    });
    const refusedCount = batch.add(assets ?? []);
    if (refusedCount > 0) {
      const limit = `The limit is ${MAX_BATCH_IMAGE_COUNT} images per PDF.`;
      showToast(
        `${limit} ${formatCount(refusedCount, 'photo was', 'photos were')} not added.`,
        'error',
      );
    }
  }

  /** Never rejects. */
  function pickPhotos(): Promise<void> {
    setIsPicking(true);
    return addPickedPhotos()
      .catch(() => showToast('The photos could not be added. Try fewer at a time.', 'error'))
      .finally(() => setIsPicking(false));
  }

  return { pickPhotos, isPicking };
}
