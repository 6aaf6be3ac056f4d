/** The renderer's page relays calls between the app and the worker, and reads files for it. */
import { createBirpc } from 'birpc';

import type { HostFunctions, WorkerFunctions } from '../../src/services/rendererProtocol';
import { listenToHost, sendToHost } from '../bridge';
import { readFile, readFileDirectly } from './fileReader';
import type { PageFunctions } from './workerProtocol';

const host = createBirpc<HostFunctions, WorkerFunctions>(
  {
    execute: (request) => worker.execute(request),
    closeDocument: (documentId) => worker.closeDocument(documentId),
  },
  {
    post: sendToHost,
    on: listenToHost,
    serialize: JSON.stringify,
    deserialize: JSON.parse,
    timeout: -1,
  },
);

// An uncaught error, such as a worker that cannot be created, would leave the app to its timeout.
const reportCrash = () => void host.reportCrash.asEvent();
window.addEventListener('error', reportCrash);

// Only a classic worker from a blob starts under every origin that a WebView gives this page.
const workerSource = document.getElementById('worker-source')?.textContent ?? '';
const workerThread = new Worker(
  URL.createObjectURL(new Blob([workerSource], { type: 'text/javascript' })),
);

const worker: WorkerFunctions = createBirpc<WorkerFunctions, PageFunctions>(
  { readFile: (uri) => readFile(uri, host), readFileDirectly },
  {
    // Buffers among the message's fields are transferred instead of copied.
    post: (message: object) =>
      workerThread.postMessage(
        message,
        Object.values(message).filter((value) => value instanceof ArrayBuffer),
      ),
    on: (onMessage) => workerThread.addEventListener('message', (event) => onMessage(event.data)),
    timeout: -1,
  },
);

workerThread.addEventListener('error', reportCrash);
void host.reportReady.asEvent();
