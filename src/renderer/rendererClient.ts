import { AppError } from '../core/errors';
import type {
  CallFunction,
  CallOptions,
  DocumentCalls,
  RenderedDocument,
  Renderer,
} from '../services/renderer';
import type { WorkerFunctions, WorkerRequest } from '../services/rendererProtocol';
import { createCallQueue } from './callQueue';

/** Builds the `Renderer` interface on a worker, wherever that worker runs. */
export function createRendererClient(worker: WorkerFunctions): Renderer {
  const enqueue = createCallQueue();
  let nextDocumentId = 1;

  async function executeRequest<Result>(
    request: WorkerRequest,
    { priority = 'normal', signal }: CallOptions = {},
    closeSignal?: AbortSignal,
  ): Promise<Result> {
    const signals = [signal, closeSignal].filter((candidate) => candidate !== undefined);
    const response = await enqueue(() => worker.execute(request), priority, signals);
    if ('error' in response) {
      const { code, message } = response.error;
      throw code ? new AppError(code, message) : new Error(`${request.name} failed: ${message}`);
    }
    return response.result as Result;
  }

  async function openDocument(
    uri: string,
    password?: string,
    openOptions?: CallOptions,
  ): Promise<RenderedDocument> {
    const documentReference = { id: nextDocumentId++, uri, password };
    const closeController = new AbortController();
    const call: CallFunction<DocumentCalls> = (name, params, options) =>
      executeRequest({ name, params, documentReference }, options, closeController.signal);

    async function close() {
      closeController.abort();
      // Queued, so that a running call keeps its document. A worker that fails here is
      // restarted, which also frees the document.
      await enqueue(() => worker.closeDocument(documentReference.id), 'high', []).catch(() => {});
    }

    try {
      return {
        pageSizes: await call('getPageSizes', null, openOptions),
        renderPage: (pageIndex, options, callOptions) =>
          call('renderPage', { pageIndex, ...options }, callOptions),
        getPageWords: (pageIndex, options) => call('getPageWords', { pageIndex }, options),
        getPageText: (pageIndex, options) => call('getPageText', { pageIndex }, options),
        call,
        close,
      };
    } catch (error) {
      void close();
      throw error;
    }
  }

  return {
    openDocument,
    call: (name, params, options) => executeRequest({ name, params }, options),
  };
}
