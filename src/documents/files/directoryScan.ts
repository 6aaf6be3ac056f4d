import type { Mutex } from 'async-mutex';

import { AppError, hasErrorCode } from '../../core/errors';
import { createTask } from '../../core/task';
import type { FileInfo, FileSystem } from '../../services/fileSystem';
import { reportBackgroundError } from '../backgroundErrors';
import type { Catalog, CatalogEntry } from '../catalog';
import { isPdfFileName } from '../fileNames';
import { createEntry, hasSameContent, type PdfSummary, renameEntry, reviseEntry } from './entries';
import { summarizePdf } from './pdfAccess';

/** New files join the list in groups of this size while a long scan is still running. */
const BATCH_SIZE = 50;
const DAMAGED_SUMMARY: PdfSummary = { pageCount: 0, isProtected: false };

interface DirectoryChanges {
  renamed: CatalogEntry[];
  removedIds: string[];
  /** New and changed files, most recently modified first. */
  filesToOpen: FileInfo[];
}

function indexByFilePath(entries: readonly CatalogEntry[]): Map<string, CatalogEntry> {
  return new Map(entries.map((entry) => [entry.filePath, entry]));
}

/** A file that disappeared and one that appeared with the same size and timestamp are a rename. */
function compareWithDirectory(
  entries: readonly CatalogEntry[],
  files: readonly FileInfo[],
): DirectoryChanges {
  const entriesByFilePath = indexByFilePath(entries);
  const fileNames = new Set(files.map(({ name }) => name));
  const missingEntries = entries.filter(({ filePath }) => !fileNames.has(filePath));
  const missingEntriesByStamp = new Map(
    missingEntries.map((entry) => [`${entry.sizeBytes}-${entry.fileModifiedAt}`, entry]),
  );
  const renamed: CatalogEntry[] = [];
  const filesToOpen: FileInfo[] = [];

  for (const file of files) {
    const entry = entriesByFilePath.get(file.name);
    if (entry && hasSameContent(entry, file)) continue;
    const stamp = `${file.sizeBytes}-${file.modifiedAt}`;
    const formerEntry = entry ? undefined : missingEntriesByStamp.get(stamp);
    if (formerEntry) {
      missingEntriesByStamp.delete(stamp);
      renamed.push(renameEntry(formerEntry, file.name));
    } else {
      filesToOpen.push(file);
    }
  }

  const renamedIds = new Set(renamed.map(({ id }) => id));
  return {
    renamed,
    removedIds: missingEntries.map(({ id }) => id).filter((id) => !renamedIds.has(id)),
    filesToOpen: filesToOpen.sort((first, second) => second.modifiedAt - first.modifiedAt),
  };
}

/** Resolves to null if the file has disappeared. A file that does not open is listed as damaged. */
async function summarizeFile(fileSystem: FileSystem, file: FileInfo): Promise<PdfSummary | null> {
  try {
    return await summarizePdf(fileSystem, file.uri);
  } catch (error) {
    if (hasErrorCode(error, 'fileMissing')) return null;
    if (!(error instanceof AppError)) reportBackgroundError(error);
    return { ...DAMAGED_SUMMARY, isProtected: hasErrorCode(error, 'unsupportedEncryption') };
  }
}

/**
 * Brings `catalog` in line with the documents directory, opening only new and changed files.
 * `directoryLock` is not held while files are opened, so saving does not wait for a long scan.
 */
export async function scanDirectory(
  fileSystem: FileSystem,
  catalog: Catalog,
  directoryLock: Mutex,
): Promise<void> {
  const filesToOpen = await directoryLock.runExclusive(async () => {
    const files = await fileSystem.listFiles('documents');
    const changes = compareWithDirectory(
      catalog.state.getState().documents,
      files.filter(({ name }) => isPdfFileName(name)),
    );
    await catalog.update({ saved: changes.renamed, removedIds: changes.removedIds });
    return changes.filesToOpen;
  });

  async function saveSummaries(summaries: Map<FileInfo, PdfSummary>): Promise<void> {
    const unchangedFiles = new Map(summaries);
    for (const file of summaries.keys()) {
      const currentFile = await fileSystem.getInfo(file.uri);
      if (currentFile?.modifiedAt !== file.modifiedAt) unchangedFiles.delete(file);
    }
    const entriesByFilePath = indexByFilePath(catalog.state.getState().documents);
    const saved = [...unchangedFiles].map(([file, summary]) => {
      const entry = entriesByFilePath.get(file.name);
      return entry
        ? reviseEntry(entry, file, summary)
        : createEntry(file, summary, 'import', file.modifiedAt);
    });
    await catalog.update({ saved });
  }

  const task = createTask();
  for (let start = 0; start < filesToOpen.length; start += BATCH_SIZE) {
    const summaries = new Map<FileInfo, PdfSummary>();
    for (const file of filesToOpen.slice(start, start + BATCH_SIZE)) {
      await task.checkpoint();
      const summary = await summarizeFile(fileSystem, file);
      if (summary) summaries.set(file, summary);
    }
    await directoryLock.runExclusive(() => saveSummaries(summaries));
  }
}
