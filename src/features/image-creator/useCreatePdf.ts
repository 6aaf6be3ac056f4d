import { showToast } from '../../components/Toast';
import { formatCount, formatFileSize } from '../../core/format';
import { MAX_EDITABLE_BYTES } from '../../core/limits';
import { useLibrary } from '../../documents/hooks';
import { useOperation } from '../../documents/useOperation';
import type { ImagePageSize } from '../../pdf/images/pageLayout';
import { useServices } from '../../services/context';
import { createImageDocument, type ImageDocumentResult } from './createImageDocument';
import { useImageBatch } from './useImageBatch';

function describeResult({ skippedCount, isReduced }: ImageDocumentResult): string {
  return [
    'PDF created',
    isReduced && `Large photos were reduced to fit ${formatFileSize(MAX_EDITABLE_BYTES)}`,
    skippedCount > 0 && `Left out ${formatCount(skippedCount, 'unreadable image')}`,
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
    const result = await operation.run('Creating PDF', (task) => {
      const { images, isCleanupEnabled } = batch.store.getState();
      const request = { images, isCleanupEnabled, name, pageSize };
      batch.setPaused(true);
      return createImageDocument(request, services, library, task).finally(() =>
        batch.setPaused(false),
      );
    });
    if (result) showToast(describeResult(result));
    return result?.document;
  }

  return { operation, createPdf };
}
