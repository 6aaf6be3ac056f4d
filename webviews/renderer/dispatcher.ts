import { AppError } from '../../src/core/errors';
import type {
  DocumentReference,
  WorkerFunctions,
  WorkerRequest,
} from '../../src/services/rendererProtocol';
import { documentHandlers, imageHandlers } from './handlers';
import type { WorkerContext } from './handlerTypes';
import { openPdfiumDocument, type PdfiumDocument } from './pdfium/document';
import type { Pdfium } from './pdfium/library';

type Handler = (params: unknown, context: WorkerContext & { document?: PdfiumDocument }) => unknown;

const handlers = { ...documentHandlers, ...imageHandlers } as Record<string, Handler | undefined>;

/** Runs requests against the handlers, and keeps documents open between requests. */
export function createDispatcher(
  pdfiumPromise: Promise<Pdfium>,
  context: WorkerContext,
): WorkerFunctions {
  const documents = new Map<number, PdfiumDocument>();

  async function getDocument({ id, uri, password }: DocumentReference): Promise<PdfiumDocument> {
    const document =
      documents.get(id) ??
      openPdfiumDocument(await pdfiumPromise, await context.readFile(uri), password);
    documents.set(id, document);
    return document;
  }

  async function runHandler({ name, params, documentReference }: WorkerRequest) {
    const handler = handlers[name];
    if (!handler) throw new Error(`no handler for name ${name}`);
    const document = documentReference && (await getDocument(documentReference));
    return handler(params, { ...context, document });
  }

  return {
    async execute(request) {
      try {
        return { result: await runHandler(request) };
      } catch (error) {
        // A trap leaves the WebAssembly heap in an unknown state; rejecting restarts the worker.
        if (error instanceof WebAssembly.RuntimeError) throw error;
        const code = error instanceof AppError ? error.code : undefined;
        return { error: { code, message: error instanceof Error ? error.message : String(error) } };
      }
    },
    async closeDocument(documentId) {
      documents.get(documentId)?.close();
      documents.delete(documentId);
    },
  };
}
