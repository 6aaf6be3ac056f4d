import { createStore, type StoreApi } from 'zustand/vanilla';

import { AppError, hasErrorCode } from '../core/errors';
import { createTask, type Progress, type Task } from '../core/task';
import { describeError } from './errorMessages';

const PROGRESS_DELAY_MS = 1000;
const PROGRESS_INTERVAL_MS = 100;

export type OperationState = 'idle' | 'working' | 'done' | 'failed';

export interface OperationStatus {
  state: OperationState;
  title: string;
  progress: Progress;
  isProgressVisible: boolean;
  errorMessage: string;
  errorAdvice: string;
}

export interface OperationRunner {
  store: StoreApi<OperationStatus>;
  /**
   * Resolves to the result of `work`, or to undefined if it failed or was cancelled. A call made
   * while other work is running is ignored, so a double tap runs once.
   */
  run<Result>(title: string, work: (task: Task) => Promise<Result>): Promise<Result | undefined>;
  cancel(): void;
  /** Returns from `done` or `failed` to `idle`. */
  reset(): void;
}

const IDLE_STATUS: OperationStatus = {
  state: 'idle',
  title: '',
  progress: { fraction: 0 },
  isProgressVisible: false,
  errorMessage: '',
  errorAdvice: '',
};

export function createOperationRunner(): OperationRunner {
  const store = createStore(() => IDLE_STATUS);
  let controller: AbortController | undefined;

  function reportFailure(error: unknown) {
    if (!(error instanceof AppError)) console.error(error);
    const { message, advice } = describeError(error);
    store.setState({ state: 'failed', errorMessage: message, errorAdvice: advice });
  }

  async function run<Result>(title: string, work: (task: Task) => Promise<Result>) {
    if (controller) return undefined;
    controller = new AbortController();
    const { signal } = controller;
    const startTime = Date.now();
    let progress = IDLE_STATUS.progress;
    // Sampling keeps the cost of rendering independent of how often `work` reports.
    const timer = setInterval(() => {
      if (Date.now() - startTime < PROGRESS_DELAY_MS) return;
      store.setState({ progress, isProgressVisible: true });
    }, PROGRESS_INTERVAL_MS);
    store.setState({ ...IDLE_STATUS, state: 'working', title });
    try {
      const result = await work(createTask({ signal, onProgress: (next) => (progress = next) }));
      store.setState({ state: 'done' });
      return result;
    } catch (error) {
      if (signal.aborted || hasErrorCode(error, 'cancelled')) store.setState(IDLE_STATUS);
      else reportFailure(error);
      return undefined;
    } finally {
      clearInterval(timer);
      controller = undefined;
    }
  }

  return {
    store,
    run,
    cancel: () => controller?.abort(),
    reset: () => {
      if (!controller) store.setState(IDLE_STATUS);
    },
  };
}
