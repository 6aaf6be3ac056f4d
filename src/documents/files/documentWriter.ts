import { Mutex } from 'async-mutex';

import { createSubtask, type Task, throwIfCancelled } from '../../core/task';
import type { PdfFile } from '../../pdf/pdfFile';
import type { FileSystem } from '../../services/fileSystem';
import type { Catalog } from '../catalog';
import type { DocumentEdit, DocumentWriter } from '../types';
import type { DocumentDirectory, NewFile } from './documentDirectory';
import { withPdf, withStagingArea } from './pdfAccess';

/** The share of an edit's progress that `apply` can report. Writing the file reports the rest. */
const APPLY_PROGRESS_SHARE = 0.8;

interface WriterDependencies {
  fileSystem: FileSystem;
  catalog: Catalog;
  directory: DocumentDirectory;
  passwords: Map<string, string>;
}

/** Returns the fraction of `task` that `edit.apply` reported. */
async function applyEdit(pdf: PdfFile, edit: DocumentEdit, task: Task): Promise<number> {
  let reportedFraction = 0;
  const observedTask: Task = {
    ...task,
    reportProgress(progress) {
      reportedFraction = progress.fraction;
      task.reportProgress(progress);
    },
  };
  await edit.apply(pdf, createSubtask(observedTask, 0, APPLY_PROGRESS_SHARE));
  return reportedFraction;
}

export function createDocumentWriter({
  fileSystem,
  catalog,
  directory,
  passwords,
}: WriterDependencies): DocumentWriter {
  const editLocks = new Map<string, Mutex>();

  function getEditLock(documentId: string): Mutex {
    const lock = editLocks.get(documentId) ?? new Mutex();
    editLocks.set(documentId, lock);
    return lock;
  }

  function storePassword(documentId: string, password: string | undefined): void {
    if (password === undefined) passwords.delete(documentId);
    else passwords.set(documentId, password);
  }

  async function addFiles(files: NewFile[], task: Task) {
    throwIfCancelled(task.signal);
    const documents = await directory.add(files);
    documents.forEach(({ id }, index) => storePassword(id, files[index]?.password));
    return documents;
  }

  const readDocument: DocumentWriter['readDocument'] = async (documentId, read, task) => {
    const uri = directory.getUri(catalog.get(documentId));
    return withPdf(fileSystem, uri, { password: passwords.get(documentId), task }, read);
  };

  const createDocuments: DocumentWriter['createDocuments'] = (count, buildDocument, task) =>
    withStagingArea(fileSystem, async ({ stagePdf }) => {
      const files = [];
      for (let index = 0; index < count; index += 1) {
        await task.checkpoint();
        const { name, source, pdf, password } = await buildDocument(index);
        const subtask = createSubtask(task, index / count, (index + 1) / count);
        files.push({ name, source, ...(await stagePdf(pdf, password, subtask)) });
      }
      return addFiles(files, task);
    });

  async function editDocument(documentId: string, edit: DocumentEdit, task: Task) {
    const original = catalog.get(documentId);
    await directory.checkUnchanged(original);
    const password =
      edit.newPassword === undefined ? passwords.get(documentId) : (edit.newPassword ?? undefined);

    return withStagingArea(fileSystem, async ({ stagePdf }) => {
      const stageEdit = async (pdf: PdfFile) => {
        const appliedFraction = await applyEdit(pdf, edit, task);
        return stagePdf(pdf, password, createSubtask(task, appliedFraction, 1));
      };
      const stagedFile = await readDocument(documentId, stageEdit, task);
      edit.verifySize?.(stagedFile.sizeBytes);
      if (edit.copy) {
        const [copy] = await addFiles([{ ...stagedFile, ...edit.copy }], task);
        return copy!;
      }
      throwIfCancelled(task.signal);
      // Observers reopen the document as soon as it changes, and need its new password by then.
      return directory.replace(original, stagedFile, () =>
        storePassword(documentId, stagedFile.password),
      );
    });
  }

  return {
    readDocument,
    createDocuments,
    async createDocument(newDocument, task) {
      const [document] = await createDocuments(1, async () => newDocument, task);
      return document!;
    },
    editDocument: (documentId, edit, task) =>
      getEditLock(documentId).runExclusive(() => editDocument(documentId, edit, task)),
  };
}
