import { Mutex } from 'async-mutex';

import { AppError } from '../../core/errors';
import type { FileInfo, FileSystem } from '../../services/fileSystem';
import type { Catalog, CatalogEntry } from '../catalog';
import { createFileNameAllocator, describeNameProblem } from '../fileNames';
import type { Document, DocumentSource } from '../model';
import { moveBatch } from './batchMove';
import { scanDirectory } from './directoryScan';
import { createEntry, hasSameContent, renameEntry, reviseEntry } from './entries';
import type { StagedFile } from './pdfAccess';

export interface NewFile extends StagedFile {
  name: string;
  source: DocumentSource;
}

/** Every change to the documents directory, each applied to the files and the catalog as one step. */
export interface DocumentDirectory {
  getUri(document: Document): string;
  scan(): Promise<void>;
  /** Fails with `fileMissing` or `fileChanged` unless the file still has `document`'s content. */
  checkUnchanged(document: Document): Promise<void>;
  add(newFiles: readonly NewFile[]): Promise<Document[]>;
  /**
   * Replaces the content that `original` describes, and no other. `onReplaced` runs before the
   * catalog's observers hear of the change.
   */
  replace(original: Document, stagedFile: StagedFile, onReplaced: () => void): Promise<Document>;
  rename(documentId: string, name: string): Promise<Document>;
  delete(documentIds: readonly string[]): Promise<void>;
}

export function createDocumentDirectory(
  fileSystem: FileSystem,
  catalog: Catalog,
): DocumentDirectory {
  const lock = new Mutex();
  const getUri = ({ filePath }: Document) => fileSystem.getUri('documents', filePath);

  async function getFile(uri: string): Promise<FileInfo> {
    const file = await fileSystem.getInfo(uri);
    if (!file) throw new AppError('fileMissing', `uri ${uri} does not exist`);
    return file;
  }

  async function listFileNames(): Promise<string[]> {
    return (await fileSystem.listFiles('documents')).map(({ name }) => name);
  }

  async function checkUnchanged(document: Document): Promise<void> {
    const entry = catalog.get(document.id);
    if (!catalog.isCurrent(document) || !hasSameContent(entry, await getFile(getUri(entry)))) {
      throw new AppError('fileChanged', `filePath ${entry.filePath} was changed by another app`);
    }
  }

  async function addFiles(newFiles: readonly NewFile[]): Promise<CatalogEntry[]> {
    const allocateFileName = createFileNameAllocator(await listFileNames());
    const createdAt = Date.now();
    const moves: FileInfo[] = [];
    const saved: CatalogEntry[] = [];
    for (const newFile of newFiles) {
      // A move keeps the file's size and timestamp.
      const file = { ...(await getFile(newFile.uri)), name: allocateFileName(newFile.name) };
      moves.push(file);
      saved.push(createEntry(file, newFile, newFile.source, createdAt));
    }
    await moveBatch(fileSystem, moves);
    await catalog.update({ saved });
    return saved;
  }

  async function replaceFile(original: Document, stagedFile: StagedFile, onReplaced: () => void) {
    const file = await getFile(stagedFile.uri);
    await checkUnchanged(original);
    await fileSystem.replace(stagedFile.uri, getUri(catalog.get(original.id)));
    onReplaced();
    const entry = reviseEntry(catalog.get(original.id), file, stagedFile);
    await catalog.update({ saved: [entry] });
    return entry;
  }

  async function renameFile(documentId: string, name: string): Promise<CatalogEntry> {
    const problem = describeNameProblem(name);
    if (problem) throw new AppError('invalidName', `name is invalid: ${problem}`);
    const { filePath } = catalog.get(documentId);
    const otherFileNames = (await listFileNames()).filter((fileName) => fileName !== filePath);
    const fileName = createFileNameAllocator(otherFileNames)(name);
    if (fileName !== filePath) {
      await fileSystem.replace(
        fileSystem.getUri('documents', filePath),
        fileSystem.getUri('documents', fileName),
      );
    }
    const entry = renameEntry(catalog.get(documentId), fileName);
    await catalog.update({ saved: [entry] });
    return entry;
  }

  async function deleteDocuments(documentIds: readonly string[]): Promise<void> {
    const removedIds: string[] = [];
    try {
      for (const entry of documentIds.flatMap((id) => catalog.find(id) ?? [])) {
        await fileSystem.delete(getUri(entry));
        removedIds.push(entry.id);
      }
    } finally {
      await catalog.update({ removedIds });
    }
  }

  return {
    getUri,
    checkUnchanged,
    scan: () => scanDirectory(fileSystem, catalog, lock),
    add: (newFiles) => lock.runExclusive(() => addFiles(newFiles)),
    replace: (...parameters) => lock.runExclusive(() => replaceFile(...parameters)),
    rename: (documentId, name) => lock.runExclusive(() => renameFile(documentId, name)),
    delete: (documentIds) => lock.runExclusive(() => deleteDocuments(documentIds)),
  };
}
