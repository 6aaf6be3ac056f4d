import * as fs from 'node:fs';
import * as os from 'node:os';
import * as path from 'node:path';

import { createNodeDatabaseOpener } from '../../dev/node/database';
import { createNodeFileSystem } from '../../dev/node/fileSystem';
import { createNodeRenderer } from '../../dev/node/renderer';
import { createDocumentLibrary, type DocumentLibrary } from '../../src/documents/library';
import type { Document } from '../../src/documents/model';
import type { DirectoryName } from '../../src/services/fileSystem';
import type { Renderer } from '../../src/services/renderer';
import { injectFaults } from './faultInjection';

interface TestLibraryOptions {
  /** The documents directory's content before the first launch, by file name. */
  files?: Record<string, Uint8Array>;
  /** Defaults to PDFium. */
  renderer?: Renderer;
}

const cleanups: (() => Promise<void>)[] = [];

afterEach(async () => {
  for (const cleanUp of cleanups.splice(0).reverse()) await cleanUp();
});

async function launchLibrary(rootDirectory: string, options: TestLibraryOptions) {
  const nodeFileSystem = createNodeFileSystem(rootDirectory);
  const openNodeDatabase = createNodeDatabaseOpener(path.join(rootDirectory, 'private'));
  const { fileSystem, openDatabase, faults } = injectFaults(
    nodeFileSystem,
    async (...parameters) => {
      const database = await openNodeDatabase(...parameters);
      // A few thousand open databases exhaust the memory of sql.js.
      cleanups.push(() => database.closeAsync());
      return database;
    },
  );
  const renderer = options.renderer ?? createNodeRenderer(nodeFileSystem);
  const library = await createDocumentLibrary({ fileSystem, openDatabase, renderer });
  const stop = () => Promise.race([library.waitUntilIdle(), faults.crashed]);
  cleanups.push(stop);
  await library.refresh();
  await library.waitUntilIdle();
  return { library, fileSystem, renderer, faults, stop };
}

/**
 * Launches a real library on a temporary directory, which is deleted after the test. It resolves
 * once the first scan and indexing are complete.
 */
export async function createTestLibrary(options: TestLibraryOptions = {}) {
  const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'sheaf-library-'));
  cleanups.push(async () => fs.rmSync(rootDirectory, { recursive: true, force: true }));
  const getPath = (directory: DirectoryName, fileName = '') =>
    path.join(rootDirectory, directory, fileName);
  fs.mkdirSync(getPath('documents'));
  for (const [fileName, bytes] of Object.entries(options.files ?? {})) {
    fs.writeFileSync(getPath('documents', fileName), bytes);
  }
  let launch = await launchLibrary(rootDirectory, options);

  function getDocument(name: string): Document {
    const document = launch.library.getDocuments().find((candidate) => candidate.name === name);
    if (!document) throw new Error(`no document has name ${name}`);
    return document;
  }

  return {
    ...launch,
    rootDirectory,
    getPath,
    getDocument,
    listFileNames: (directory: DirectoryName) => fs.readdirSync(getPath(directory)).sort(),
    /** Adds a file from outside the app and waits for it to be indexed. */
    async addPdf(name: string, bytes: Uint8Array): Promise<Document> {
      fs.writeFileSync(getPath('documents', `${name}.pdf`), bytes);
      await launch.library.refresh();
      await launch.library.waitUntilIdle();
      return getDocument(name);
    },
    readPdf(documentId: string): Uint8Array {
      const filePath = launch.library.getDocument(documentId)?.filePath;
      return new Uint8Array(fs.readFileSync(getPath('documents', filePath)));
    },
    /** Launches a new library on the same storage, after running `whileStopped`. */
    async restart(whileStopped?: () => void): Promise<DocumentLibrary> {
      await launch.stop();
      whileStopped?.();
      launch = await launchLibrary(rootDirectory, options);
      return launch.library;
    },
  };
}
