import { createBirpc } from 'birpc';

import type { HostFunctions, WorkerFunctions } from '../services/rendererProtocol';

/** How long a call may run, or the page may take to start, without sending any message. */
export const SILENCE_TIMEOUT_MS = 45_000;

/** The app's link to one instance of the renderer's page. */
export interface PageConnection {
  /** Waits for the page to start. Rejects if the page crashes, times out or is closed. */
  run<Result>(call: (worker: WorkerFunctions) => Promise<Result>): Promise<Result>;
  /** False until the page has started, and once it has failed. */
  isRunning(): boolean;
  /** Sets the function that delivers messages to the page. */
  attach(postMessage: (message: string) => void): void;
  receiveMessage(message: string): void;
  close(reason: string): void;
}

export function createPageConnection(
  readFileChunk: HostFunctions['readFileChunk'],
): PageConnection {
  let postMessage: ((message: string) => void) | undefined;
  let onMessage: ((message: string) => void) | undefined;
  let closeError: Error | undefined;
  let isReady = false;
  let activeCall: { start(): void; reject(error: Error): void } | undefined;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function close(reason: string) {
    closeError ??= new Error(reason);
    activeCall?.reject(closeError);
  }

  function restartTimeout() {
    clearTimeout(timeoutId);
    if (!activeCall) return;
    timeoutId = setTimeout(
      () => close(`page sent no message for ${SILENCE_TIMEOUT_MS} ms`),
      SILENCE_TIMEOUT_MS,
    );
  }

  const worker = createBirpc<WorkerFunctions, HostFunctions>(
    {
      reportReady() {
        // A page that reloaded has lost the call that it was running.
        isReady = true;
        activeCall?.start();
      },
      reportCrash: () => close('worker crashed'),
      readFileChunk,
    },
    {
      post: (message: string) => postMessage?.(message),
      on(listener) {
        onMessage = listener;
      },
      serialize: JSON.stringify,
      deserialize: JSON.parse,
      timeout: -1,
    },
  );

  return {
    async run(call) {
      if (closeError) throw closeError;
      try {
        return await new Promise((resolve, reject) => {
          activeCall = { start: () => void call(worker).then(resolve, reject), reject };
          restartTimeout();
          if (isReady) activeCall.start();
        });
      } finally {
        activeCall = undefined;
        clearTimeout(timeoutId);
      }
    },
    isRunning: () => isReady && !closeError,
    attach(post) {
      postMessage = post;
    },
    receiveMessage(message) {
      restartTimeout();
      onMessage?.(message);
    },
    close,
  };
}
