import type { Task } from '../../core/task';
import { findLimitError } from '../../documents/documentLimits';
import type { DocumentLibrary } from '../../documents/library';
import type { Document } from '../../documents/model';
import { mergePdfs } from '../../pdf/merge/mergePdfs';
import type { PdfFile } from '../../pdf/pdfFile';
import { createSecurity } from '../../pdf/security/security';

export interface MergeRequest {
  documents: readonly Document[];
  name: string;
  /** Gives the result the password of the first protected document, if there is one. */
  keepsProtection: boolean;
}

export function sumDocuments(documents: readonly Document[]) {
  return {
    pageCount: documents.reduce((total, { pageCount }) => total + pageCount, 0),
    sizeBytes: documents.reduce((total, { sizeBytes }) => total + sizeBytes, 0),
  };
}

/** Saves the documents, which must be unlocked, as one new document. */
export async function mergeDocuments(
  library: DocumentLibrary,
  { documents, name, keepsProtection }: MergeRequest,
  task: Task,
): Promise<Document> {
  if (documents.length < 2) throw new RangeError(`documents has length ${documents.length}`);
  const limitError = findLimitError(sumDocuments(documents));
  if (limitError) throw limitError;

  async function saveMerged(pdfs: PdfFile[]) {
    const pdf = await mergePdfs(pdfs, task);
    // The library may have forgotten a password by now, but an open source still has it.
    const security = pdfs.find((source) => source.security?.needsPassword)?.security;
    if (keepsProtection && security) {
      pdf.security = await createSecurity(security.acceptedPassword, task);
    }
    const acceptedPassword = pdf.security?.acceptedPassword;
    return library.createDocument({ name, source: 'merge', pdf, password: acceptedPassword }, task);
  }

  // Every source stays open until the result has been written.
  function openRemaining(openPdfs: PdfFile[]): Promise<Document> {
    const document = documents[openPdfs.length];
    if (!document) return saveMerged(openPdfs);
    task.reportProgress({ fraction: 0, label: `Reading ${document.name}` });
    return library.readDocument(document.id, (pdf) => openRemaining([...openPdfs, pdf]), task);
  }

  return openRemaining([]);
}
