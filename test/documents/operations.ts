import * as fs from 'node:fs';

import { createFakeOcr } from '../../dev/fakes/ocr';
import { createNodeAssetLoader } from '../../dev/node/assetLoader';
import { createNodeImageCodec } from '../../dev/node/imageCodec';
import { convertRectToQuad } from '../../src/core/geometry';
import type { Task } from '../../src/core/task';
import type { DocumentLibrary } from '../../src/documents/library';
import type { Document } from '../../src/documents/model';
import type { DocumentEdit } from '../../src/documents/types';
import { compressDocument } from '../../src/features/compress/compressDocument';
import { createImageDocument } from '../../src/features/image-creator/createImageDocument';
import { createPhoto } from '../../src/features/image-creator/photo';
import { mergeDocuments } from '../../src/features/merge/mergeDocuments';
import { createCorrectionEdit } from '../../src/features/ocr-review/correctionEdit';
import { createRecognitionEdit } from '../../src/features/ocr/recognitionEdit';
import { createPageEdit } from '../../src/features/page-organizer/pageEdit';
import { splitDocument } from '../../src/features/page-organizer/splitDocument';
import { createPasswordEdit } from '../../src/features/protect/passwordEdit';
import { exportPageImages } from '../../src/features/share/pageImages';
import { createPrintCopy } from '../../src/features/share/printCopy';
import { exportDraft } from '../../src/features/text-creator/exportDraft';
import { writeForm } from '../../src/pdf/forms/writeForm';
import { writeHighlightEdits } from '../../src/pdf/highlight/writeHighlights';
import { drawSignatures } from '../../src/pdf/signature/drawSignatures';
import { traceInk } from '../../src/pdf/signature/ink';
import { TextShaper } from '../../src/pdf/text/shaper';
import { addWatermark } from '../../src/pdf/watermark/addWatermark';
import type { FileSystem } from '../../src/services/fileSystem';
import type { RenderedDocument, Renderer } from '../../src/services/renderer';
import { typesetLine } from '../ocr/words';
import { DRAFT, type Inputs, NEW_PASSWORD, SIGNATURE } from './operationInputs';

export interface OperationContext {
  library: DocumentLibrary;
  fileSystem: FileSystem;
  renderer: Renderer;
  inputs: Inputs;
  /** The document named `Input`, unlocked. */
  document: Document;
  /** The same document, open as in the Viewer. */
  renderedDocument: RenderedDocument;
  task: Task;
}

export interface Operation {
  /** The content of the document named `Input`. Defaults to `plainPdf`. */
  input?: keyof Inputs;
  /** What success changes, as `listChanges` reports it. */
  changes: string[];
  run(context: OperationContext): Promise<unknown>;
}

const RECT = { x: 20, y: 20, width: 60, height: 12 };
const QUAD = convertRectToQuad(RECT);
const HIGHLIGHT = { id: 'new', pageIndex: 0, quads: [QUAD], text: 'one', colour: '#FFD600' };
const PLACEMENT = { ink: traceInk([[...QUAD]]), color: '#000000', pageIndex: 0, rect: RECT };
const WATERMARK = { text: 'DRAFT', opacity: 0.3, rotationDeg: 0, pageFrom: 1, pageTo: 2 };
const PAGES = [
  { sourceIndex: 1, rotation: 90 },
  { sourceIndex: 0, rotation: 0 },
] as const;

const assetLoader = createNodeAssetLoader();
const shaper = new TextShaper(assetLoader);

function createEditOperation(edit: DocumentEdit, input?: keyof Inputs): Operation {
  return {
    input,
    changes: ['rewrote Input.pdf'],
    run: ({ library, document, task }) => library.editDocument(document.id, edit, task),
  };
}

function createImageServices({ fileSystem, renderer }: OperationContext) {
  return { fileSystem, renderer, imageCodec: createNodeImageCodec(fileSystem) };
}

/** The system's picker writes this copy, so it is not one of the operation's steps. */
function pickFile({ fileSystem }: OperationContext, name: string, bytes: Uint8Array) {
  const uri = fileSystem.getUri('temporary', name);
  fs.writeFileSync(new URL(uri), bytes);
  return { name, uri };
}

async function createPdfFromImages(context: OperationContext) {
  const { inputs, library, task } = context;
  const services = createImageServices(context);
  const pickImage = (name: string, bytes: Uint8Array, edits = {}) => {
    const photo = createPhoto(pickFile(context, name, bytes).uri, services);
    return { id: name, photo, edits, sizeBytes: bytes.length };
  };
  // One image is converted by the codec, and one is filtered by the renderer.
  const images = [
    pickImage('first.webp', inputs.webp),
    pickImage('second.jpeg', inputs.jpeg, { filter: 'blackAndWhite' }),
  ];
  try {
    const request = { images, name: 'Photos', pageSize: 'fit', isCleanupEnabled: false } as const;
    await createImageDocument(request, services, library, task);
  } finally {
    for (const { photo } of images) await photo.dispose();
  }
}

async function importFile(context: OperationContext) {
  const file = pickFile(context, 'Picked.pdf', context.inputs.formPdf);
  const [failure] = (await context.library.importFiles([file], context.task)).failures;
  if (failure) throw failure.error;
}

function recognizeText({ library, document, renderedDocument, task }: OperationContext) {
  const options = { ocr: createFakeOcr(), renderedDocument, selectLanguages: () => ['en'] };
  const edit = createRecognitionEdit({ shouldTurnUpright: true }, options);
  return library.editDocument(document.id, edit, task);
}

async function exportImages(context: OperationContext, pageIndexes: number[]) {
  const { fileSystem, renderedDocument, task } = context;
  const request = { renderedDocument, documentName: 'Input', pageIndexes, format: 'png' } as const;
  await fileSystem.delete((await exportPageImages(fileSystem, request, task)).uri);
}

async function printDocument({ library, fileSystem, document, task }: OperationContext) {
  await fileSystem.delete(await createPrintCopy(library, fileSystem, document, task));
}

/** Everything in the app that writes a file or user data, called as its screen calls it. */
export const OPERATIONS = {
  'export text': {
    changes: ['added Letter.pdf'],
    run: ({ library, task }) => exportDraft(DRAFT, { library, assetLoader }, task),
  },
  'create a PDF from images': { changes: ['added Photos.pdf'], run: createPdfFromImages },
  import: { changes: ['added Picked.pdf'], run: importFile },
  merge: {
    changes: ['added Merged.pdf'],
    run({ library, task }) {
      const request = { documents: library.getDocuments(), name: 'Merged', keepsProtection: true };
      return mergeDocuments(library, request, task);
    },
  },
  split: {
    changes: ['added Input page 1.pdf', 'added Input page 2.pdf'],
    run: ({ library, document, task }) => splitDocument(library, document, PAGES, task),
  },
  'organize pages': createEditOperation(createPageEdit(PAGES, 2)),
  'organize a protected file': createEditOperation(createPageEdit(PAGES, 2), 'lockedPdf'),
  'organize into a copy': {
    ...createEditOperation({
      ...createPageEdit(PAGES, 2),
      copy: { name: 'Input', source: 'import' },
    }),
    changes: ['added Input (2).pdf'],
  },
  highlight: createEditOperation({
    apply: (pdf) => writeHighlightEdits(pdf, [{ type: 'add', highlight: HIGHLIGHT }]),
  }),
  sign: createEditOperation({ apply: (pdf, task) => drawSignatures(pdf, [PLACEMENT], task) }),
  'fill a form': createEditOperation(
    { apply: (pdf, task) => writeForm(pdf, new Map([['name', 'Dvořák']]), assetLoader, task) },
    'formPdf',
  ),
  watermark: createEditOperation({
    apply: (pdf, task) => addWatermark(pdf, WATERMARK, shaper, task),
  }),
  protect: createEditOperation(createPasswordEdit(NEW_PASSWORD)),
  'change the password': createEditOperation(createPasswordEdit(NEW_PASSWORD), 'lockedPdf'),
  'remove the password': createEditOperation(createPasswordEdit(null), 'lockedPdf'),
  compress: {
    input: 'photoPdf',
    changes: ['added Input compressed.pdf'],
    run(context) {
      const { library, document, task } = context;
      return compressDocument(library, createImageServices(context), document, 'high', task);
    },
  },
  'recognize text': { input: 'scanPdf', changes: ['rewrote Input.pdf'], run: recognizeText },
  'correct recognized text': createEditOperation(
    createCorrectionEdit([{ pageIndex: 0, words: typesetLine('corrected words', 50, 50) }]),
    'scanPdf',
  ),
  'export one page as an image': { changes: [], run: (context) => exportImages(context, [0]) },
  'export pages as images': { changes: [], run: (context) => exportImages(context, [0, 1]) },
  print: { changes: [], run: printDocument },
  'print a protected file': { input: 'lockedPdf', changes: [], run: printDocument },
  rename: {
    changes: ['added Renamed.pdf', 'removed Input.pdf'],
    run: ({ library, document }) => library.renameDocument(document.id, 'Renamed'),
  },
  delete: {
    changes: ['removed Input.pdf'],
    run: ({ library, document }) => library.deleteDocuments([document.id]),
  },
  'save a draft': {
    changes: ['rewrote draft'],
    run: ({ library }) => library.drafts.save({ ...DRAFT, bodyHtml: '<p>Changed</p>' }),
  },
  'discard a draft': {
    changes: ['removed draft'],
    run: ({ library }) => library.drafts.delete(DRAFT.id),
  },
  'save a signature': {
    changes: ['added signature #0000FF'],
    run: ({ library }) => library.signatures.add({ ...SIGNATURE, colour: '#0000FF' }),
  },
  'delete a signature': {
    changes: ['removed signature #000000'],
    run: ({ library }) => library.signatures.delete(library.signatures.state.getState()[0]!.id),
  },
} satisfies Record<string, Operation>;
