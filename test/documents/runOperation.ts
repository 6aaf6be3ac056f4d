import * as fs from 'node:fs';

import { createNodeRenderer } from '../../dev/node/renderer';
import { createTask } from '../../src/core/task';
import type { DocumentLibrary } from '../../src/documents/library';
import type { Renderer } from '../../src/services/renderer';
import { checkPdf, readPageTexts } from '../pdf/readers';
import { createFakeRenderer } from './fakeRenderer';
import type { Faults } from './faultInjection';
import {
  buildInputs,
  DRAFT,
  type Inputs,
  NEW_PASSWORD,
  PASSWORD,
  SIGNATURE,
} from './operationInputs';
import type { Operation } from './operations';
import { createTestLibrary } from './testLibrary';

type TestLibrary = Awaited<ReturnType<typeof createTestLibrary>>;

export interface FaultControls {
  faults: Faults;
  controller: AbortController;
  /** The path of the document that the operation works on. */
  inputPath: string;
}

interface RunOptions {
  /** Runs just before the operation. */
  prepare?: (controls: FaultControls) => void;
  /** The operation's renderer. Indexing always has a fake. */
  renderer?: Renderer;
}

/** What differs between two runs that write the same PDF. */
const FILE_ID_OR_DATE = /\/ID ?\[[^\]]*\]|\(D:\d{14}Z?\)/g;

const descriptionsByContent = new Map<string, string>();
let inputsPromise: Promise<Inputs> | undefined;

/** Recognizes an input byte for byte. Any other file has to satisfy qpdf and poppler. */
function describePdf(bytes: Buffer, inputs: Inputs): string {
  const inputName = Object.entries(inputs).find(([, input]) => bytes.equals(input))?.[0];
  if (inputName) return inputName;
  const key = bytes.toString('latin1').replace(FILE_ID_OR_DATE, '');
  if (!descriptionsByContent.has(key)) {
    const options = { password: key.includes('/AESV3') ? NEW_PASSWORD : PASSWORD };
    checkPdf(bytes, options);
    descriptionsByContent.set(key, `valid PDF: ${JSON.stringify(readPageTexts(bytes, options))}`);
  }
  return descriptionsByContent.get(key)!;
}

function readStorage(testLibrary: TestLibrary, library: DocumentLibrary, inputs: Inputs) {
  const { getPath, listFileNames } = testLibrary;
  const contents: Record<string, string> = {};
  for (const name of listFileNames('documents')) {
    contents[name] = describePdf(fs.readFileSync(getPath('documents', name)), inputs);
  }
  for (const { id, bodyHtml } of library.drafts.state.getState()) contents[id] = bodyHtml;
  for (const { colour, pngPath } of library.signatures.state.getState()) {
    contents[`signature ${colour}`] = fs.readFileSync(getPath('private', pngPath), 'hex');
  }
  return {
    contents,
    listed: library
      .getDocuments()
      .map(({ filePath, pageCount, isProtected }) => [filePath, pageCount, isProtected])
      .sort(),
    privateFileCount: listFileNames('private').length,
    temporaryFiles: listFileNames('temporary'),
  };
}

type Storage = ReturnType<typeof readStorage>;

/** Returns entries such as "added Letter.pdf", "removed draft" and "rewrote Input.pdf", sorted. */
export function listChanges({ contents: before }: Storage, { contents: after }: Storage): string[] {
  const getVerb = (name: string) => {
    if (!(name in before)) return 'added';
    return name in after ? 'rewrote' : 'removed';
  };
  return Object.keys({ ...before, ...after })
    .filter((name) => before[name] !== after[name])
    .map((name) => `${getVerb(name)} ${name}`)
    .sort();
}

/** Runs `operation` in a library of two documents, a draft and a signature, then restarts it. */
export async function runOperation(operation: Operation, options: RunOptions = {}) {
  const { prepare, renderer = createNodeRenderer() } = options;
  const inputs = await (inputsPromise ??= buildInputs());
  const testLibrary = await createTestLibrary({
    files: { 'Input.pdf': inputs[operation.input ?? 'plainPdf'], 'Other.pdf': inputs.plainPdf },
    renderer: createFakeRenderer(),
  });
  const { library, fileSystem, faults } = testLibrary;
  const document = testLibrary.getDocument('Input');
  if (document.isProtected) await library.unlockDocument(document.id, PASSWORD);
  await library.drafts.save(DRAFT);
  await library.signatures.add(SIGNATURE);
  await library.waitUntilIdle();
  const renderedDocument = await renderer.openDocument(
    library.getUri(document),
    library.getPassword(document.id),
  );
  const before = readStorage(testLibrary, library, inputs);

  const controller = new AbortController();
  prepare?.({ faults, controller, inputPath: testLibrary.getPath('documents', 'Input.pdf') });
  const task = createTask({ signal: controller.signal });
  const outcome = await Promise.race([
    operation.run({ library, fileSystem, renderer, inputs, document, renderedDocument, task }).then(
      () => ({ status: 'done', temporaryFiles: testLibrary.listFileNames('temporary') }),
      (error) => ({ status: 'failed', error, after: readStorage(testLibrary, library, inputs) }),
    ),
    faults.crashed.then(() => ({ status: 'crashed' })),
  ]);
  await renderedDocument.close();
  const afterRestart = readStorage(testLibrary, await testLibrary.restart(), inputs);
  return { ...outcome, before, afterRestart };
}
