import { AppError } from '../../core/errors';
import { createSubtask, type Task } from '../../core/task';
import type { DocumentLibrary } from '../../documents/library';
import type { Document } from '../../documents/model';
import type { AssetLoader } from '../../services/assetLoader';
import type { DraftContent } from './draftSession';

const TYPESETTING_SHARE = 0.9;

interface ExportOptions {
  library: DocumentLibrary;
  assetLoader: AssetLoader;
  /** The document whose password the PDF gets. */
  protectedDocumentId?: string;
}

export async function exportDraft(
  draft: DraftContent,
  { library, assetLoader, protectedDocumentId }: ExportOptions,
  task: Task,
): Promise<Document> {
  const password = protectedDocumentId ? library.getPassword(protectedDocumentId) : undefined;
  if (protectedDocumentId && password === undefined) {
    throw new AppError('passwordRequired', `documentId ${protectedDocumentId} is locked`);
  }
  // Loaded here so that the editor opens without waiting for the font engine.
  const { createTextPdf } = await import('../../pdf/text/createTextPdf');
  const title = draft.title.trim();
  const typesettingTask = createSubtask(task, 0, TYPESETTING_SHARE);
  const pdf = await createTextPdf({ ...draft, title }, assetLoader, typesettingTask);
  if (password !== undefined) {
    const { createSecurity } = await import('../../pdf/security/security');
    pdf.security = await createSecurity(password, task);
  }
  const source = draft.origin === 'dictated' ? 'voice' : 'text';
  return library.createDocument(
    { name: title, source, pdf, password },
    createSubtask(task, TYPESETTING_SHARE, 1),
  );
}
