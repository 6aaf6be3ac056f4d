import { type Task, throwIfCancelled } from '../../core/task';
import { createFileName } from '../../documents/fileNames';
import { writePdfFile } from '../../documents/files/pdfAccess';
import type { DocumentLibrary } from '../../documents/library';
import type { Document } from '../../documents/model';
import { type FileSystem, writeOrDiscard } from '../../services/fileSystem';

/**
 * Writes an unencrypted temporary copy, which the caller deletes, and returns its URI. A file with
 * only an owner password is encrypted too, although it is not listed as protected.
 */
export async function createPrintCopy(
  library: DocumentLibrary,
  fileSystem: FileSystem,
  document: Document,
  task: Task,
): Promise<string> {
  const uri = fileSystem.getUri('temporary', createFileName(document.name, '', '.pdf'));
  await writeOrDiscard(fileSystem, uri, async () => {
    await library.readDocument(
      document.id,
      (pdf) => {
        if (!pdf.security) return fileSystem.copy(library.getUri(document), uri);
        pdf.security = null;
        return writePdfFile(fileSystem, uri, pdf, task);
      },
      task,
    );
    throwIfCancelled(task.signal);
  });
  return uri;
}
