import { AppError } from '../../src/core/errors';
import {
  type DocumentReference,
  FONT_URI_PREFIX,
  type WorkerFunctions,
  type WorkerRequest,
} from '../../src/services/rendererProtocol';
import { documentHandlers, imageHandlers } from './handlers';
import type { WorkerContext } from './handlerTypes';
import { openPdfiumDocument, type PdfiumDocument } from './pdfium/document';
import { type FallbackFonts, installFallbackFonts } from './pdfium/fallbackFonts';
import { loadPdfium, type Pdfium } from './pdfium/library';

type Handler = (params: unknown, context: WorkerContext & { document?: PdfiumDocument }) => unknown;

const handlers = { ...documentHandlers, ...imageHandlers } as Record<string, Handler | undefined>;

export interface PdfEngine {
  pdfium: Pdfium;
  fallbackFonts: FallbackFonts;
}

export async function loadPdfEngine(wasmBinary: ArrayBuffer): Promise<PdfEngine> {
  const pdfium = await loadPdfium(wasmBinary);
  return { pdfium, fallbackFonts: installFallbackFonts(pdfium) };
}

/** Runs requests against the handlers, and keeps documents open between requests. */
export function createDispatcher(
  enginePromise: Promise<PdfEngine>,
  context: WorkerContext,
): WorkerFunctions {
  const documents = new Map<number, PdfiumDocument>();

  async function getDocument({ id, uri, password }: DocumentReference): Promise<PdfiumDocument> {
    const document =
      documents.get(id) ??
      openPdfiumDocument((await enginePromise).pdfium, await context.readFile(uri), password);
    documents.set(id, document);
    return document;
  }

  async function closeDocument(documentId: number) {
    documents.get(documentId)?.close();
    documents.delete(documentId);
  }

  async function runHandler(request: WorkerRequest): Promise<unknown> {
    const { name, params, documentReference } = request;
    const handler = handlers[name];
    if (!handler) throw new Error(`no handler for name ${name}`);
    if (!documentReference) return handler(params, context);

    const result = await handler(params, {
      ...context,
      document: await getDocument(documentReference),
    });
    const { fallbackFonts } = await enginePromise;
    const hasNewFonts = await fallbackFonts.loadRequestedFonts((fontName) =>
      context.readFile(FONT_URI_PREFIX + fontName),
    );
    if (!hasNewFonts) return result;
    // An open document keeps the substitutes that it was given.
    await closeDocument(documentReference.id);
    return runHandler(request);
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
    closeDocument,
  };
}
