import { AppError } from '../../core/errors';
import type { Task } from '../../core/task';
import type { FileSystem } from '../../services/fileSystem';
import type { ExternalFile } from '../../services/incomingFiles';
import type { Document } from '../model';
import type { DocumentDirectory, NewFile } from './documentDirectory';
import { type StagingArea, withStagingArea } from './pdfAccess';

export interface ImportFailure {
  name: string;
  error: unknown;
}

export interface ImportResult {
  documents: Document[];
  failures: ImportFailure[];
}

async function stageFile({ name, uri }: ExternalFile, stagingArea: StagingArea): Promise<NewFile> {
  if (uri === null) throw new AppError('fileUnreadable', `name ${name} could not be copied`);
  return { ...(await stagingArea.stageCopy(uri)), name, source: 'import' };
}

/**
 * Adds each readable PDF byte for byte, and reports the others. Cancelling adds none. The copies
 * that `files` refer to are deleted in every case.
 */
export async function importFiles(
  fileSystem: FileSystem,
  directory: DocumentDirectory,
  files: readonly ExternalFile[],
  task: Task,
): Promise<ImportResult> {
  try {
    return await withStagingArea(fileSystem, async (stagingArea) => {
      const newFiles: NewFile[] = [];
      const failures: ImportFailure[] = [];
      for (const [index, file] of files.entries()) {
        const label = `File ${index + 1} of ${files.length}`;
        task.reportProgress({ fraction: index / files.length, label });
        try {
          newFiles.push(await stageFile(file, stagingArea));
        } catch (error) {
          failures.push({ name: file.name, error });
        }
        await task.checkpoint();
      }
      return { documents: await directory.add(newFiles), failures };
    });
  } finally {
    for (const { uri } of files) if (uri !== null) await fileSystem.delete(uri);
  }
}
