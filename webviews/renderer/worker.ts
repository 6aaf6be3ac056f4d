import wasmBytes from '@embedpdf/pdfium/pdfium.wasm';
import { createBirpc } from 'birpc';

import { AppError } from '../../src/core/errors';
import type { WorkerFunctions } from '../../src/services/rendererProtocol';
import { decodeImage, encodeImage } from './canvasCodec';
import { createDispatcher, loadPdfEngine } from './dispatcher';
import type { PageFunctions } from './workerProtocol';

async function readFile(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  const buffer = await page.readFile(uri);
  if (!buffer) throw new AppError('fileMissing', `cannot read uri ${uri}`);
  return new Uint8Array(buffer);
}

const page: PageFunctions = createBirpc<PageFunctions, WorkerFunctions>(
  createDispatcher(loadPdfEngine(wasmBytes.buffer), {
    readFile,
    readFileDirectly: (uri) => page.readFileDirectly(uri),
    decodeImage,
    encodeImage,
  }),
  {
    post: (message) => self.postMessage(message),
    on: (onMessage) => self.addEventListener('message', (event) => onMessage(event.data)),
    timeout: -1,
  },
);
