import type { Task } from '../core/task';
import type { PdfFile } from '../pdf/pdfFile';
import type { Document, DocumentSource } from './model';

export interface NewDocument {
  /** Cleaned and made unique when the file is saved. */
  name: string;
  source: DocumentSource;
  pdf: PdfFile;
  /** Required if `pdf` needs a password to open. The new document starts unlocked. */
  password?: string;
}

export interface DocumentEdit {
  /** Changes `pdf` in memory. */
  apply(pdf: PdfFile, task: Task): void | Promise<void>;
  /** Saves the result as a new document and leaves the original unchanged. */
  copy?: { name: string; source: DocumentSource };
  /** Set when `apply` changes the password; null when it removes the password. */
  newPassword?: string | null;
  /** Receives the size of the written file. Throwing discards that file. */
  verifySize?(sizeBytes: number): void;
}

/** The one save path. Every method leaves no partial output if it fails or is cancelled. */
export interface DocumentWriter {
  createDocument(newDocument: NewDocument, task: Task): Promise<Document>;
  /** Saves all of the documents or none. */
  createDocuments(
    count: number,
    buildDocument: (index: number) => Promise<NewDocument>,
    task: Task,
  ): Promise<Document[]>;
  editDocument(documentId: string, edit: DocumentEdit, task: Task): Promise<Document>;
  /** Opens the document with its password for the duration of `read`. Changes are discarded. */
  readDocument<Result>(
    documentId: string,
    read: (pdf: PdfFile) => Result | Promise<Result>,
    task: Task,
  ): Promise<Result>;
}
