import { hasErrorCode } from '../../core/errors';
import type { Task } from '../../core/task';
import { createFileName } from '../../documents/fileNames';
import type { DocumentLibrary } from '../../documents/library';
import type { Document } from '../../documents/model';
import type { DocumentEdit } from '../../documents/types';
import { assertSmaller, compressPdf } from '../../pdf/compress/compressPdf';
import { withImageEncoder } from '../../pdf/compress/imageEncoder';
import type { JpegCache } from '../../pdf/compress/jpegCache';
import type { CompressionLevel } from '../../pdf/compress/levels';
import type { ImageServices } from '../../services/imageServices';

/** Saves a compressed copy with the same password. Resolves to null if it would not be smaller. */
export async function compressDocument(
  library: DocumentLibrary,
  services: ImageServices,
  document: Document,
  level: CompressionLevel,
  task: Task,
  cache?: JpegCache,
): Promise<Document | null> {
  try {
    return await withImageEncoder(
      services,
      (encoder) => {
        const edit: DocumentEdit = {
          apply: (pdf, applyTask) => compressPdf(pdf, level, encoder, applyTask),
          copy: { name: createFileName(document.name, ' compressed', '.pdf'), source: 'compress' },
          verifySize: (sizeBytes) => assertSmaller(sizeBytes, document.sizeBytes),
        };
        return library.editDocument(document.id, edit, task);
      },
      cache,
    );
  } catch (error) {
    if (hasErrorCode(error, 'alreadyOptimized')) return null;
    throw error;
  }
}
