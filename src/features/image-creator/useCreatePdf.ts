import { showToast } from '../../components/Toast';
import { formatCount, formatFileSize } from '../../core/format';
import { MAX_EDITABLE_BYTES } from '../../core/limits';
import { useLibrary } from '../../documents/hooks';
import { useOperation } from '../../documents/useOperation';
import type { ImagePageSize } from '../../pdf/images/pageLayout';
import { useServices } from '../../services/context';
import type { BatchImage } from './batchImage';
import { createImageDocument, type ImageDocumentResult } from './createImageDocument';
import { formatImageNames } from './imageNames';
import { useImageBatch } from './useImageBatch';

function describeResult(
  { skippedIndexes, isReduced }: ImageDocumentResult,
  images: readonly BatchImage[],
): string {
  return [
    skippedIndexes.length > 0
      ? `PDF created without ${formatCount(skippedIndexes.length, 'image')}`
      : 'PDF created',
    isReduced && `Large photos were reduced to fit ${formatFileSize(MAX_EDITABLE_BYTES)}`,
    skippedIndexes.length > 0 && `${formatImageNames(images, skippedIndexes)} could not be read`,
  ]
    .filter(Boolean)
    .join('. ');
}

export function useCreatePdf() {
  const services = useServices();
  const library = useLibrary();
  const batch = useImageBatch();
  const operation = useOperation();

  /** Resolves to undefined after a failure or Cancel, which leave the batch as it was. */
  async function createPdf(name: string, pageSize: ImagePageSize) {
    const { images, isCleanupEnabled } = batch.store.getState();
    const result = await operation.run('Creating PDF', (task) => {
      const request = { images, isCleanupEnabled, name, pageSize };
      batch.setPaused(true);
      return createImageDocument(request, services, library, task).finally(() =>
        batch.setPaused(false),
      );
    });
    if (result) showToast(describeResult(result, images));
    return result?.document;
  }

  return { operation, createPdf };
}
